"""The columns of a voter that derive from their entries."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    and_,
    bindparam,
    case,
    func,
    select,
    update,
)
from sqlalchemy.orm import Session

from kinvass.outreach.models import Outreach
from kinvass.voters.models import Voter

IS_COUNTED_ENTRY = and_(Outreach.voter_id == Voter.id, Outreach.voided_at.is_(None))


def _select_latest_value(
    value: SQLColumnExpression[Any], *conditions: ColumnElement[bool]
) -> ColumnElement[Any]:
    return (
        select(value)
        .where(IS_COUNTED_ENTRY, *conditions)
        .order_by(Outreach.occurred_at.desc(), Outreach.created_at.desc())
        .limit(1)
        .scalar_subquery()
    )


RECOMPUTE_VOTER = (
    update(Voter)
    .where(Voter.id == bindparam("voter_id"))
    .values(
        contact_count=select(func.count()).where(IS_COUNTED_ENTRY).scalar_subquery(),
        outreach_support_level=_select_latest_value(
            Outreach.support_level, Outreach.support_level.is_not(None)
        ),
        last_contact_at=_select_latest_value(Outreach.occurred_at),
        last_result=_select_latest_value(Outreach.result),
        follow_up_date=_select_latest_value(Outreach.follow_up_date),
        follow_up_user_id=_select_latest_value(
            case((Outreach.follow_up_date.is_not(None), Outreach.user_id))
        ),
    )
)


def recompute_voter(session: Session, *, voter_id: UUID) -> None:
    """Read all of the locked voter's entries, so that their arrival order has no effect.

    A Voter object that the session has already loaded keeps its earlier values.
    """
    session.flush()
    session.connection().execute(RECOMPUTE_VOTER, {"voter_id": voter_id})
