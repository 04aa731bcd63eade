"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url, text

BACKEND_DIRECTORY = Path(__file__).parents[2]
SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))


def create_alembic_config(database_url):
    return Config(BACKEND_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


@contextmanager
def create_temporary_database(revision="head"):
    """Yield the URL of a new database at `revision`, and drop it afterwards."""
    database_name = f"kinvass_test_{uuid4().hex}"
    _execute_on_server(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        database_url = SERVER_URL.set(database=database_name).render_as_string(hide_password=False)
        command.upgrade(create_alembic_config(database_url), revision)
        yield database_url
    finally:
        _execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")


def _execute_on_server(statement):
    engine = create_engine(
        SERVER_URL.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(statement))
