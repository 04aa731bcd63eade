import psycopg
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from kinvass.model_base import Base
from tests.support.databases import create_alembic_config, create_temporary_database
from tests.support.imports import FIXTURE_DIRECTORY

# One statement per table, each of which names the columns that the table has now.
SELECT_READ_STATEMENTS = """
    SELECT format('SELECT %s FROM %I', string_agg(quote_ident(column_name), ', '), table_name)
    FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name != 'alembic_version'
    GROUP BY table_name
"""


def read_tables(connection, statements):
    return [set(connection.execute(statement)) for statement in statements]


def test_migrated_schema_equals_the_models(builder):
    with builder.begin_session() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, Base.metadata) == []


def test_upgrade_keeps_every_value_of_revision_0001():
    with (
        create_temporary_database(revision="0001") as database_url,
        psycopg.connect(database_url, autocommit=True) as connection,
    ):
        connection.execute((FIXTURE_DIRECTORY / "database_revision_0001.sql").read_bytes())
        statements = [statement for [statement] in connection.execute(SELECT_READ_STATEMENTS)]
        expected_tables = read_tables(connection, statements)

        command.upgrade(create_alembic_config(database_url), "head")

        assert all(expected_tables)
        assert read_tables(connection, statements) == expected_tables
