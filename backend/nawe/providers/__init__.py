"""Interfaces to external services, and their production implementations."""
