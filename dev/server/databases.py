"""Creation and migration of the database that DATABASE_URL names."""

import sys
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "backend" / "alembic.ini"


def prepare_database(database_url: str, *, should_recreate: bool = False) -> None:
    database_name = make_url(database_url).database or ""
    with _connect_to_server(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(database_name)
        if should_recreate:
            connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
        if database_name not in connection.scalars(text("SELECT datname FROM pg_database")).all():
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")


def _connect_to_server(database_url: str) -> Connection:
    url = make_url(database_url)
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    )
    try:
        return engine.connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot connect to PostgreSQL with DATABASE_URL={url}: {reason}")
