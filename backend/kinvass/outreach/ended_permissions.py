"""Records that let an entry made offline be accepted after its permission was deleted."""

from typing import Any

from sqlalchemy import Select, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinvass.outreach.models import EndedPermission


def record_ended_permissions(session: Session, permissions: Select[*tuple[Any, ...]]) -> None:
    """`permissions` selects (user_id, voter_id, ended_at). Call this before deleting its rows."""
    statement = insert(EndedPermission).from_select(
        ["user_id", "voter_id", "ended_at"], permissions
    )
    latest_end = func.greatest(EndedPermission.ended_at, statement.excluded.ended_at)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=["voter_id", "user_id"], set_={"ended_at": latest_end}
        )
    )
