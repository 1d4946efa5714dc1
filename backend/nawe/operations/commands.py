"""The `nawe backup`, `nawe restore` and `nawe rotate-keys` commands."""

from pathlib import Path
from typing import Annotated

import typer

from nawe.clock import get_current_time
from nawe.command_errors import exit_on_error
from nawe.encryption import DecryptionError
from nawe.operations.backups import BackupError, create_backup
from nawe.operations.key_rotation import MissingKeyError, rotate_keys
from nawe.operations.restoration import restore_backup
from nawe.runtime import run_command
from nawe.settings import Settings, load_settings

commands = typer.Typer()

_EXPECTED_ERRORS = (BackupError, DecryptionError, MissingKeyError, OSError)


@commands.command("backup")
def back_up_data(directory: Annotated[Path, typer.Argument(help="Holds all backups.")]) -> None:
    """Back up the database and the media directory, and delete backups that are 14 days old."""
    with exit_on_error(*_EXPECTED_ERRORS):
        typer.echo(create_backup(load_settings(Settings), directory, get_current_time()))


@commands.command("restore")
def restore_data(backup: Annotated[Path, typer.Argument(help="One backup's directory.")]) -> None:
    """Restore a backup into an empty database. Stop the API and worker processes first."""
    with exit_on_error(*_EXPECTED_ERRORS):
        open_alert_count = run_command(lambda runtime, _db: restore_backup(runtime, backup))
    typer.echo(f"Restored {backup.name}. Open alerts for a dispatcher to check: {open_alert_count}.")


@commands.command("rotate-keys")
def rotate_encryption_keys() -> None:
    """Re-encrypt every column and file under the first of ENCRYPTION_KEYS."""
    with exit_on_error(*_EXPECTED_ERRORS):
        result = run_command(lambda runtime, _db: rotate_keys(runtime))
    typer.echo(f"Re-encrypted values: {result.rotated_value_count}.")
    if result.stale_value_count or result.failed_file_count:
        typer.echo(
            f"Keep the old keys: stale_value_count={result.stale_value_count}, "
            f"failed_file_count={result.failed_file_count}. Check that every process has restarted "
            "with the new key first, then run this again.",
            err=True,
        )
        raise typer.Exit(1)
    typer.echo("All data is under the first key. Keep the old keys until the last backup with them expires.")
