"""Replaces the database that DATABASE_URL names with an empty, migrated one."""

from dev.server.databases import prepare_database
from kinvass.config import DatabaseSettings

if __name__ == "__main__":
    prepare_database(DatabaseSettings().database_url, should_recreate=True)
