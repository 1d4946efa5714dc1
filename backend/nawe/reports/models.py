"""The reports tables."""
