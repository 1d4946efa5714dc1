"""Backups: a directory per run, with a dump of the database and a copy of the media directory."""

import fcntl
import os
import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from pathlib import Path

from sqlalchemy import make_url

from nawe.providers.media import sync_path
from nawe.settings import Settings

# With the 14 days before an account's purge, deleted data is gone within 30 days.
BACKUP_RETENTION = timedelta(days=14)

_NAME_FORMAT = "nawe-%Y%m%dT%H%M%SZ"
_NAME_PATTERN = "nawe-????????T??????Z"
_PARTIAL_SUFFIX = ".partial"
_DUMP_NAME = "database.dump"
_MEDIA_NAME = "media"
_DIRECTORY_MODE = 0o700
# Change times come from the file server's clock.
_MAX_CLOCK_SKEW = timedelta(minutes=1)


class BackupError(Exception):
    """The message tells the operator what to correct."""


def _run_postgresql_client(settings: Settings, program: str, *arguments: str) -> None:
    url = make_url(settings.database_url)
    # Other users of the host can read a command line, so the password goes into the environment.
    environment = os.environ | ({"PGPASSWORD": url.password} if url.password else {})
    address = url._replace(drivername="postgresql", password=None).render_as_string()
    command = [program, "--no-password", f"--dbname={address}", *arguments]
    try:
        subprocess.run(command, env=environment, check=True)  # noqa: S603 - no shell, and no user's input
    except FileNotFoundError as error:
        raise BackupError(f"{program} is not on PATH; install PostgreSQL's client programs") from error
    except subprocess.CalledProcessError as error:
        raise BackupError(f"{program} failed with exit_code={error.returncode}") from error


def _parse_start_time(backup: Path) -> datetime:
    return datetime.strptime(backup.stem, _NAME_FORMAT).replace(tzinfo=UTC)


def _list_files(directory: Path) -> list[Path]:
    """Unlike `Path.rglob`, fail on a directory that cannot be read."""

    def raise_unless_deleted(error: OSError) -> None:
        if not isinstance(error, FileNotFoundError):
            raise error

    return [
        Path(parent, name).relative_to(directory)
        for parent, _, names in os.walk(directory, onerror=raise_unless_deleted)
        for name in names
    ]


def _sync_tree(directory: Path) -> None:
    for path in (*directory.rglob("*"), directory):
        sync_path(path)


def _is_unchanged(source: Path, previous_backup: Path, name: Path) -> bool:
    """Compare the change time, because report attachments keep a fixed modification time."""
    unchanged_before = _parse_start_time(previous_backup) - _MAX_CLOCK_SKEW
    return (
        source.stat().st_ctime < unchanged_before.timestamp()
        and (previous_backup / _MEDIA_NAME / name).exists()
    )


def _copy_media(media_directory: Path, backup: Path, previous_backup: Path | None) -> None:
    for name in _list_files(media_directory):
        source, target = media_directory / name, backup / _MEDIA_NAME / name
        target.parent.mkdir(parents=True, exist_ok=True)
        try:
            if previous_backup is not None and _is_unchanged(source, previous_backup, name):
                target.hardlink_to(previous_backup / _MEDIA_NAME / name)
            else:
                shutil.copy2(source, target)
        except FileNotFoundError:
            # A purge may delete a file after it was listed.
            if source.exists():
                raise


@contextmanager
def _lock_directory(directory: Path) -> Iterator[None]:
    directory.mkdir(_DIRECTORY_MODE, parents=True, exist_ok=True)
    with (directory / ".lock").open("w") as lock_file:
        try:
            fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError as error:
            raise BackupError(f"another backup is running in directory={directory}") from error
        yield


def create_backup(settings: Settings, backups_directory: Path, now: datetime) -> Path:
    """Add a backup, then delete the expired and the interrupted ones."""
    if not settings.media_directory.is_dir():
        raise BackupError(f"MEDIA_DIRECTORY={settings.media_directory} is not a directory")
    if backups_directory.resolve().is_relative_to(settings.media_directory.resolve()):
        raise BackupError(f"directory={backups_directory} is inside MEDIA_DIRECTORY")
    with _lock_directory(backups_directory):
        return _add_backup(settings, backups_directory, now)


def _add_backup(settings: Settings, backups_directory: Path, now: datetime) -> Path:
    backup = backups_directory / now.astimezone(UTC).strftime(_NAME_FORMAT)
    if backup.exists():
        raise BackupError(f"backup={backup} already exists")
    earlier_backups = sorted(backups_directory.glob(_NAME_PATTERN))
    for interrupted_backup in backups_directory.glob(_NAME_PATTERN + _PARTIAL_SUFFIX):
        shutil.rmtree(interrupted_backup)
    partial_backup = backup.with_suffix(_PARTIAL_SUFFIX)
    partial_backup.mkdir(_DIRECTORY_MODE)
    # The dump comes first: a row is committed after its bytes, so the copy holds every file that it names.
    _run_postgresql_client(settings, "pg_dump", "--format=custom", f"--file={partial_backup / _DUMP_NAME}")
    _copy_media(settings.media_directory, partial_backup, earlier_backups[-1] if earlier_backups else None)
    _sync_tree(partial_backup)
    partial_backup.rename(backup)
    sync_path(backups_directory)
    for earlier_backup in earlier_backups:
        if _parse_start_time(earlier_backup) <= now - BACKUP_RETENTION:
            shutil.rmtree(earlier_backup)
    return backup


def require_complete_backup(backup: Path) -> None:
    if backup.suffix == _PARTIAL_SUFFIX or not (backup / _DUMP_NAME).is_file():
        raise BackupError(f"backup={backup} is not a complete backup, such as nawe-20270110T223000Z")


def restore_media(settings: Settings, backup: Path) -> None:
    """Copy the files that are missing or shorter. A file that survived is at least as new as its copy."""
    settings.media_directory.mkdir(_DIRECTORY_MODE, parents=True, exist_ok=True)
    for name in _list_files(backup / _MEDIA_NAME):
        source, target = backup / _MEDIA_NAME / name, settings.media_directory / name
        if not target.exists() or target.stat().st_size < source.stat().st_size:
            target.parent.mkdir(_DIRECTORY_MODE, parents=True, exist_ok=True)
            shutil.copy2(source, target)
    _sync_tree(settings.media_directory)


def restore_database(settings: Settings, backup: Path) -> None:
    options = ("--single-transaction", "--no-owner", "--no-privileges")
    _run_postgresql_client(settings, "pg_restore", *options, str(backup / _DUMP_NAME))
