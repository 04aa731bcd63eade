"""Setting and removing contact restrictions."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinvass.access import require_manager
from kinvass.outreach.models import Outreach
from kinvass.restrictions.models import DoNotContact, DoNotContactReason, WrongNumber
from kinvass.restrictions.queries import build_person_condition
from kinvass.restrictions.writes import upsert_do_not_contact
from kinvass.voters.access import lock_voter_access
from kinvass.voters.events import publish_voter_events
from kinvass.voters.models import OutreachResult, Voter


def mark_do_not_contact(
    session: Session, *, user_id: UUID, voter_id: UUID, reason: DoNotContactReason
) -> None:
    """A closed election permits this, because the restriction belongs to the person."""
    _, voter = lock_voter_access(session, user_id=user_id, voter_id=voter_id)
    set_do_not_contact(session, voter=voter, reason=reason)


def remove_do_not_contact(session: Session, *, user_id: UUID, voter_id: UUID) -> None:
    access, voter = lock_voter_access(session, user_id=user_id, voter_id=voter_id)
    require_manager(access)
    session.execute(delete(DoNotContact).filter_by(**_get_person_columns(voter)))
    _publish_restriction_events(session, voter)


def set_do_not_contact(
    session: Session, *, voter: Voter, reason: DoNotContactReason, outreach_id: UUID | None = None
) -> None:
    values = {"reason": reason, "phone_e164": voter.phone_e164, "outreach_id": outreach_id}
    upsert_do_not_contact(session, [_get_person_columns(voter) | values])
    _publish_restriction_events(session, voter)


def report_wrong_number(session: Session, *, voter: Voter, outreach_id: UUID) -> None:
    """Block the voter's number until a manager reviews it. Without a number, do nothing."""
    if voter.phone_e164 is None:
        return
    session.execute(
        insert(WrongNumber)
        .values(**_get_person_columns(voter), phone_e164=voter.phone_e164, outreach_id=outreach_id)
        .on_conflict_do_nothing()
    )
    _publish_restriction_events(session, voter)


def clear_wrong_number(session: Session, *, voter: Voter, phone_e164: str) -> None:
    session.execute(
        delete(WrongNumber).filter_by(**_get_person_columns(voter), phone_e164=phone_e164)
    )


def remove_entry_restrictions(session: Session, *, outreach_id: UUID) -> None:
    """Undo the restrictions that a voided entry set. A confirmed wrong number remains."""
    do_not_contact = session.scalar(
        select(DoNotContact).filter_by(outreach_id=outreach_id).with_for_update()
    )
    if do_not_contact:
        _withdraw_restriction(session, do_not_contact, Outreach.do_not_contact_reason.is_not(None))
    report = session.scalar(
        select(WrongNumber).filter_by(outreach_id=outreach_id, is_confirmed=False).with_for_update()
    )
    if report:
        _withdraw_restriction(session, report, Outreach.result == OutreachResult.WRONG_NUMBER)


def _withdraw_restriction(
    session: Session, restriction: DoNotContact | WrongNumber, sets_restriction: ColumnElement[bool]
) -> None:
    """Delete `restriction`, or attach it to a later entry that matches `sets_restriction`."""
    voter = session.scalars(
        select(Voter).join(Outreach).where(Outreach.id == restriction.outreach_id)
    ).one()
    later_entry_id = session.scalar(
        select(Outreach.id)
        .join(Voter)
        .where(
            build_person_condition(voter.campaign_id, voter.person_key),
            sets_restriction,
            Outreach.id != restriction.outreach_id,
            Outreach.created_at >= restriction.created_at,
            Outreach.voided_at.is_(None),
        )
        .order_by(Outreach.created_at)
        .limit(1)
    )
    if later_entry_id:
        restriction.outreach_id = later_entry_id
    else:
        session.delete(restriction)
    _publish_restriction_events(session, voter)


def _get_person_columns(voter: Voter) -> dict[str, object]:
    return {"campaign_id": voter.campaign_id, "person_key": voter.person_key}


def _publish_restriction_events(session: Session, voter: Voter) -> None:
    """A restriction shows on the person in every election, and on those who share the number."""
    id_statements = [
        select(Voter.id).where(build_person_condition(voter.campaign_id, voter.person_key))
    ]
    if voter.phone_hash:
        id_statements.append(
            select(Voter.id).filter_by(campaign_id=voter.campaign_id, phone_hash=voter.phone_hash)
        )
    voters = session.scalars(select(Voter).where(Voter.id.in_(union(*id_statements)))).all()
    publish_voter_events(session, campaign_id=voter.campaign_id, voters=voters)
