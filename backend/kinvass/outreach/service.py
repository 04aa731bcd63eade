"""Creating and voiding entries."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, immediateload

from kinvass.access import lock_election_access, require_manager, require_unclosed_election
from kinvass.clock import get_now
from kinvass.errors import NotFoundError
from kinvass.events.schemas import EventTopic
from kinvass.outreach.models import Outreach
from kinvass.outreach.permissions import require_outreach_permission
from kinvass.outreach.schemas import OutreachRequest
from kinvass.outreach.voter_figures import recompute_voter
from kinvass.restrictions.service import (
    remove_entry_restrictions,
    report_wrong_number,
    set_do_not_contact,
)
from kinvass.tasks.assignments import start_assignment_for_outreach
from kinvass.voters.access import load_voter, lock_voter, lock_voter_row
from kinvass.voters.events import publish_voter_event
from kinvass.voters.models import OutreachResult, Voter

MAX_REQUEST_LATENCY = timedelta(seconds=30)

SELECT_ENTRY = (
    select(Outreach)
    .filter_by(user_id=bindparam("user_id"), client_id=bindparam("client_id"))
    .options(immediateload(Outreach.voter))
)
# The membership lock does not cover a concurrent use of `client_id` in another campaign.
INSERT_ENTRY = insert(Outreach).on_conflict_do_nothing()


def create_outreach(session: Session, *, user_id: UUID, body: OutreachRequest) -> Outreach:
    """Store the entry, or return the stored one if `body.client_id` is a replay."""
    now = get_now()
    voter = load_voter(session, voter_id=body.voter_id)
    # The membership lock makes a concurrent replay wait, and then find the stored entry.
    access = lock_election_access(session, user_id=user_id, election_id=voter.election_id)
    entry_key = {"user_id": user_id, "client_id": body.client_id}
    if stored_entry := session.scalar(SELECT_ENTRY, entry_key):
        return stored_entry

    occurred_at = _correct_occurred_at(body, now)
    earliest_occurred_at = occurred_at - _estimate_latency(body, now)
    require_outreach_permission(
        session, access=access, voter=voter, occurred_at=earliest_occurred_at, now=now
    )
    if body.task_id:
        start_assignment_for_outreach(session, access=access, task_id=body.task_id)

    lock_voter_row(session, voter_id=voter.id)
    values = body.model_dump(exclude={"sent_at"}) | {
        "campaign_id": voter.campaign_id,
        "election_id": voter.election_id,
        "user_id": user_id,
        "note": (body.note or "").strip(),
        "occurred_at": occurred_at,
    }
    session.connection().execute(INSERT_ENTRY, values)
    entry = session.scalars(SELECT_ENTRY, entry_key).one()
    if entry.voter_id == voter.id:
        _apply_entry(session, entry=entry, voter=voter, user_id=user_id)
    return entry


def void_outreach(session: Session, *, user_id: UUID, outreach_id: UUID) -> Outreach:
    entry = session.get(Outreach, outreach_id)
    if entry is None:
        raise NotFoundError
    access = lock_election_access(session, user_id=user_id, election_id=entry.election_id)
    if entry.user_id != user_id:
        require_manager(access)
    require_unclosed_election(access.election)

    voter = lock_voter(session, voter_id=entry.voter_id)
    entry.voided_at = entry.voided_at or get_now()
    remove_entry_restrictions(session, outreach_id=entry.id)
    recompute_voter(session, voter_id=voter.id)
    publish_voter_event(
        session, voter=voter, user_id=entry.user_id or user_id, topic=EventTopic.OUTREACH
    )
    return entry


def _correct_occurred_at(body: OutreachRequest, now: datetime) -> datetime:
    """Convert `occurred_at` from the device's clock to the server's, capped at `now`."""
    if body.occurred_at is None:
        return now
    entry_age = (body.sent_at or now) - body.occurred_at
    return now - max(entry_age, timedelta(0))


def _estimate_latency(body: OutreachRequest, now: datetime) -> timedelta:
    """Return the part of the clock correction that can be network latency instead of skew."""
    delay = now - (body.sent_at or now)
    return delay if timedelta(0) <= delay <= MAX_REQUEST_LATENCY else timedelta(0)


def _apply_entry(session: Session, *, entry: Outreach, voter: Voter, user_id: UUID) -> None:
    is_wrong_number = entry.result == OutreachResult.WRONG_NUMBER
    if entry.do_not_contact_reason or is_wrong_number:
        # A restriction needs the phone number as it is under the lock.
        voter = load_voter(session, voter_id=voter.id)
    if entry.do_not_contact_reason:
        set_do_not_contact(
            session, voter=voter, reason=entry.do_not_contact_reason, outreach_id=entry.id
        )
    if is_wrong_number:
        report_wrong_number(session, voter=voter, outreach_id=entry.id)
    # Publish first, so that the recipients include the owner of a follow-up that `entry` clears.
    publish_voter_event(session, voter=voter, user_id=user_id, topic=EventTopic.OUTREACH)
    recompute_voter(session, voter_id=voter.id)
