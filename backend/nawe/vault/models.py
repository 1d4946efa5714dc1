"""The vault tables."""
