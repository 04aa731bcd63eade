"""Records that let an entry made offline be accepted after its permission was deleted."""

from typing import Any

from sqlalchemy import Select, literal
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinvass.clock import get_now
from kinvass.outreach.models import EndedPermission


def record_ended_permissions(session: Session, user_voter_pairs: Select[Any, Any]) -> None:
    """Call this before deleting the rows from which `user_voter_pairs` selects."""
    statement = insert(EndedPermission).from_select(
        ["user_id", "voter_id", "ended_at"],
        user_voter_pairs.add_columns(literal(get_now())).distinct(),
    )
    session.execute(
        statement.on_conflict_do_update(
            index_elements=["voter_id", "user_id"], set_={"ended_at": statement.excluded.ended_at}
        )
    )
