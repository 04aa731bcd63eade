"""Creates and migrates the database, and seeds the demo campaign once."""

import argparse

from dev.server.databases import prepare_database
from kinvass.config import DatabaseSettings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--recreate", action="store_true", help="drop the database first")
    prepare_database(DatabaseSettings().database_url, should_recreate=parser.parse_args().recreate)


if __name__ == "__main__":
    main()
