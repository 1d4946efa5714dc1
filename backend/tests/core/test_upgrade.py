"""`nawe migrate` on a database that release 1.0.0 filled, with a row in every table."""

from pathlib import Path

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, inspect, select, text

from nawe.accounts.authentication import create_session_token
from nawe.accounts.models import UserSession
from nawe.migrations import create_alembic_config, migrate_database
from nawe.models import metadata
from nawe.secret_values import generate_secrets
from nawe_dev.instance import derive_secret
from tests.support.database import create_temporary_database
from tests.support.instances import open_instance, replace_settings
from tests.support.scenario import PRIVATE_TEXT

RELEASED_REVISION = "0007"
RELEASED_ROWS_PATH = Path(__file__).parent / "fixtures" / "release-1.0.0.sql"


@pytest.fixture
def released_url():
    with create_temporary_database() as url:
        command.upgrade(create_alembic_config(url), RELEASED_REVISION)
        with create_engine(url, poolclass=NullPool).begin() as connection:
            connection.exec_driver_sql(RELEASED_ROWS_PATH.read_text())
        yield url


@pytest.fixture
async def upgraded_instance(released_url, settings, sms_gateway):
    migrate_database(released_url)
    keys = {variable.lower(): derive_secret(variable) for variable in generate_secrets()}
    upgraded_settings = replace_settings(settings, database_url=released_url, **keys)
    async with open_instance(upgraded_settings, sms_gateway) as instance:
        yield instance


def read_rows(url):
    """Return each table's rows as dictionaries, without the helplines, which every upgrade refreshes."""
    with create_engine(url, poolclass=NullPool).connect() as connection:
        return {
            name: [
                row
                for row in connection.scalars(text(f"SELECT to_jsonb(stored_row) FROM {name} stored_row"))
                if row.get("kind") != "helpline"
            ]
            for name in inspect(connection).get_table_names()
            if name != "alembic_version"
        }


def test_the_fixture_fills_every_released_table(released_url):
    assert [name for name, rows in read_rows(released_url).items() if not rows] == []


def test_the_upgrade_keeps_every_value(released_url):
    released_rows = read_rows(released_url)

    migrate_database(released_url)

    upgraded_rows = read_rows(released_url)
    changed_rows = [
        (name, row)
        for name, rows in released_rows.items()
        for row in rows
        if not any(row.items() <= upgraded_row.items() for upgraded_row in upgraded_rows[name])
    ]
    assert changed_rows == []


async def test_every_column_decrypts_and_parses_after_the_upgrade(upgraded_instance):
    _, runtime = upgraded_instance

    async with runtime.sessions() as db:
        rows = [row for table in metadata.sorted_tables for row in await db.execute(select(table))]

    assert PRIVATE_TEXT in repr(rows)


async def test_a_released_session_exports_its_account_after_the_upgrade(upgraded_instance):
    client, runtime = upgraded_instance
    async with runtime.sessions() as db:
        token = create_session_token(runtime, await db.scalar(select(UserSession.id)))

    response = await client.get("/account/export", headers={"Authorization": f"Bearer {token}"})

    assert PRIVATE_TEXT in response.raise_for_status().text
