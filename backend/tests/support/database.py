"""Temporary databases on the PostgreSQL server of DATABASE_URL."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from sqlalchemy import NullPool, create_engine, make_url, select, text, update
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.orm import InstrumentedAttribute

from nawe.models import metadata
from nawe.settings import DatabaseSettings
from nawe_dev.instance import DEFAULT_DATABASE_URL


@contextmanager
def create_temporary_database() -> Iterator[str]:
    settings = DatabaseSettings(database_url=os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    server_url = make_url(settings.database_url).set(database="postgres")
    name = f"nawe_test_{secrets.token_hex(6)}"
    engine = create_engine(server_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
    try:
        yield server_url.set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


async def _list_tables(engine: AsyncEngine) -> list[str]:
    query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'alembic_version'"
    async with engine.connect() as connection:
        return list(await connection.scalars(text(query)))


async def delete_all_rows(engine: AsyncEngine) -> None:
    """DELETE is much faster than TRUNCATE on tables this small."""
    existing_tables = await _list_tables(engine)
    async with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            if table.name in existing_tables:
                await connection.execute(table.delete())


async def dump_database(engine: AsyncEngine) -> dict[str, list[str]]:
    """Return each table's rows as stored, in PostgreSQL's text form: bytea appears as hex."""
    table_names = await _list_tables(engine)
    async with engine.connect() as connection:
        return {
            name: list(
                await connection.scalars(
                    select(text("stored_row::text")).select_from(text(f"{name} stored_row"))
                )
            )
            for name in table_names
        }


async def move_to_past(engine: AsyncEngine, column: InstrumentedAttribute, duration: timedelta) -> None:
    """Subtract `duration` from `column` in every row, as if that much time had passed."""
    async with engine.begin() as connection:
        await connection.execute(update(column.class_).values({column: column - duration}))
