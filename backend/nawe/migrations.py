"""Runs the Alembic migrations from Python."""

from functools import cache
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, NullPool, create_engine

from nawe.service_directory.helplines import sync_helplines

_MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(_MIGRATIONS_DIRECTORY))
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
    with create_engine(database_url, poolclass=NullPool).begin() as connection:
        sync_helplines(connection)


@cache
def _list_revisions() -> list[str]:
    """Newest first."""
    return [script.revision for script in ScriptDirectory(_MIGRATIONS_DIRECTORY).walk_revisions()]


def has_pending_migrations(connection: Connection) -> bool:
    """An unknown revision is a newer one, as an old process sees during an upgrade."""
    revision = MigrationContext.configure(connection).get_current_revision()
    return revision is None or revision in _list_revisions()[1:]
