"""Runs the `nawe` command as `python -m nawe`."""

from nawe.cli import main

main()
