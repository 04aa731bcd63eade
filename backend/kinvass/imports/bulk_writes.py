"""Writes of many voters through PostgreSQL's COPY."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any, cast

import psycopg
from sqlalchemy import text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from kinvass.elections.models import Election
from kinvass.imports.stored_voters import lock_stored_voters
from kinvass.imports.voter_rows import VoterFields
from kinvass.voters.identity import DerivedColumns, derive_columns

VALUE_COLUMNS = [*VoterFields._fields, *DerivedColumns.__annotations__]
COLUMN_LIST = ", ".join(["campaign_id", "election_id", "person_key", *VALUE_COLUMNS])
CREATE_STAGING_TABLE = text(f"""
    CREATE TEMPORARY TABLE staged_voters ON COMMIT DROP
    AS SELECT {COLUMN_LIST} FROM voters WITH NO DATA
""")
UPDATE_FROM_STAGING_TABLE = text(f"""
    UPDATE voters SET {", ".join(f"{column} = staged.{column}" for column in VALUE_COLUMNS)}
    FROM staged_voters AS staged
    WHERE voters.election_id = staged.election_id AND voters.person_key = staged.person_key
""")


def insert_voters(
    session: Session, *, election: Election, fields_by_key: Mapping[str, VoterFields]
) -> None:
    _copy_records(session, "voters", _generate_records(election, fields_by_key))


def update_voters(
    session: Session, *, election: Election, changes_by_key: Mapping[str, dict[str, Any]]
) -> None:
    """Apply the changes to the voters as they are under a lock, so that no other edit is lost."""
    voters = lock_stored_voters(session, election_id=election.id, person_keys=changes_by_key)
    fields_by_key = {
        voter.person_key: voter.fields._replace(**changes_by_key[voter.person_key])
        for voter in voters
    }
    session.execute(CREATE_STAGING_TABLE)
    _copy_records(session, "staged_voters", _generate_records(election, fields_by_key))
    session.execute(UPDATE_FROM_STAGING_TABLE)


def _generate_records(
    election: Election, fields_by_key: Mapping[str, VoterFields]
) -> Iterable[Sequence[object]]:
    campaign_id, election_id = str(election.campaign_id), str(election.id)
    for person_key, fields in fields_by_key.items():
        derived_columns = derive_columns(
            first_name=fields.first_name,
            last_name=fields.last_name,
            address_line=fields.address_line,
            phone_e164=fields.phone_e164,
        )
        yield (campaign_id, election_id, person_key, *fields, *derived_columns.values())


def _copy_records(session: Session, table_name: str, records: Iterable[Sequence[object]]) -> None:
    """PostgreSQL inserts the first records while later ones are still being generated."""
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    statement = f"COPY {table_name} ({COLUMN_LIST}) FROM STDIN"
    try:
        with connection.cursor() as cursor, cursor.copy(statement) as copy:
            for record in records:
                copy.write_row(record)
    except psycopg.OperationalError as error:
        # SQLAlchemy's exception is the one that the API reports as a 503.
        raise OperationalError(statement, None, error) from error
