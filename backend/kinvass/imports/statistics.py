"""Planner statistics. Until they are refreshed, PostgreSQL plans for an election with no voters."""

import logging

from sqlalchemy import text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from kinvass.database import Database

LARGE_IMPORT_ROW_COUNT = 1000

logger = logging.getLogger(__name__)


def analyze_election_sizes(session: Session) -> None:
    """Refresh the statistics that matter most. They become visible together with the new rows."""
    session.execute(text("ANALYZE (SKIP_LOCKED) voters (campaign_id, election_id)"))


def analyze_voters(database: Database) -> None:
    """Refresh the statistics of all columns, which is too slow to precede the response."""
    try:
        with database.engine.begin() as connection:
            connection.execute(text("ANALYZE voters, do_not_contact"))
    except OperationalError as error:
        logger.warning("ANALYZE failed and is left to autovacuum: %s", error.orig)
