"""Runs the Alembic migrations from Python."""

from pathlib import Path

from alembic import command
from alembic.config import Config

_MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(_MIGRATIONS_DIRECTORY))
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
