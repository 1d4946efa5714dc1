from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from nawe.migrations import create_alembic_config, migrate_database
from tests.support.database import create_temporary_database


def test_migrations_match_the_models(database_url):
    command.check(create_alembic_config(database_url))


def test_migrations_can_be_reverted():
    with create_temporary_database() as url:
        migrate_database(url)

        command.downgrade(create_alembic_config(url), "base")

        assert inspect(create_engine(url, poolclass=NullPool)).get_table_names() == ["alembic_version"]
