"""Signed-in staff fixtures."""
