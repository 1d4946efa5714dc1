"""Alembic's entry point. The database is DATABASE_URL unless the caller passes another."""

from typing import Literal

from alembic import context
from sqlalchemy import NullPool, create_engine

from nawe.encryption import EncryptedColumn
from nawe.models import metadata
from nawe.settings import DatabaseSettings, load_settings


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Keep generated migrations independent of the application's column types."""
    return "sa.LargeBinary()" if kind == "type" and isinstance(item, EncryptedColumn) else False


database_url = context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
