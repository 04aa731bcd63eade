"""Claiming and releasing voters."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, literal, select, update
from sqlalchemy.orm import Session

from kinvass.access import (
    ElectionAccess,
    lock_election_access,
    require_manager,
    require_unclosed_election,
)
from kinvass.clock import get_now
from kinvass.elections.models import Election, ElectionStatus
from kinvass.errors import ConflictError
from kinvass.events.publisher import publish_campaign_event
from kinvass.events.schemas import EventTopic
from kinvass.notifications.delivery import notify_users
from kinvass.notifications.models import NotificationType
from kinvass.outreach.ended_permissions import record_ended_permissions
from kinvass.statements import match_any_id
from kinvass.voters.access import get_voter_election_id, load_voter, lock_voter_access
from kinvass.voters.events import publish_voter_event
from kinvass.voters.filters import IS_CLAIMED
from kinvass.voters.models import Voter

MAX_ACTIVE_CLAIMS = 200


def claim_voter(session: Session, *, user_id: UUID, voter_id: UUID) -> Voter:
    # Lock the membership row first: concurrent claims must not exceed MAX_ACTIVE_CLAIMS.
    election_id = get_voter_election_id(session, voter_id=voter_id)
    access = lock_election_access(session, user_id=user_id, election_id=election_id)
    require_unclosed_election(access.election)
    _require_claim_capacity(session, access=access, voter_id=voter_id)

    session.execute(
        update(Voter)
        .where(Voter.id == voter_id, Voter.claimed_by.is_(None))
        .values(claimed_by=user_id, claimed_at=get_now())
        .execution_options(synchronize_session=False)
    )
    voter = load_voter(session, voter_id=voter_id)
    if voter.claimed_by != user_id:
        raise ConflictError("Already claimed by another volunteer", error_code="already_claimed")
    publish_voter_event(session, voter=voter)
    return voter


def release_voter(session: Session, *, user_id: UUID, voter_id: UUID) -> Voter:
    """Releasing an unclaimed voter changes nothing, so that a retry succeeds."""
    access, voter = lock_voter_access(session, user_id=user_id, voter_id=voter_id)
    require_unclosed_election(access.election)
    if voter.claimed_by is None:
        return voter
    if voter.claimed_by != user_id:
        require_manager(access)

    # The event is built first because it must address the claim's holder.
    publish_voter_event(session, voter=voter)
    release_claims(session, access=access, condition=Voter.id == voter_id)
    return load_voter(session, voter_id=voter_id)


def release_claims(
    session: Session, *, access: ElectionAccess, condition: ColumnElement[bool]
) -> int:
    """Release the matching claims, notify each other holder once, and return the claim count."""
    voter_ids_by_holder = _clear_claims(session, condition)
    for holder_id, voter_ids in voter_ids_by_holder.items():
        if holder_id != access.user_id:
            _notify_holder(session, access=access, holder_id=holder_id, voter_ids=voter_ids)
    return sum(len(voter_ids) for voter_ids in voter_ids_by_holder.values())


def release_member_claims(session: Session, *, campaign_id: UUID, user_id: UUID) -> None:
    """Release a departing member's claims, in closed elections too."""
    condition = and_(Voter.campaign_id == campaign_id, Voter.claimed_by == user_id)
    if voter_ids := _clear_claims(session, condition).get(user_id):
        publish_campaign_event(
            session, campaign_id=campaign_id, topic=EventTopic.VOTERS, ids=voter_ids
        )


def _require_claim_capacity(session: Session, *, access: ElectionAccess, voter_id: UUID) -> None:
    other_claim_count = session.scalars(
        select(func.count())
        .join_from(Voter, Election)
        .where(
            Voter.claimed_by == access.user_id,
            Voter.id != voter_id,
            Election.campaign_id == access.campaign.id,
            Election.status != ElectionStatus.CLOSED,
        )
    ).one()
    if other_claim_count >= MAX_ACTIVE_CLAIMS:
        raise ConflictError(
            f"You can hold {MAX_ACTIVE_CLAIMS} claims at a time. Release one to claim another.",
            error_code="claim_limit_reached",
        )


def _clear_claims(session: Session, condition: ColumnElement[bool]) -> dict[UUID, list[UUID]]:
    """Return the released voter IDs by the ID of the user who held them."""
    claims = select(Voter.claimed_by, Voter.id)
    rows = session.execute(
        claims.where(condition, IS_CLAIMED).with_for_update(key_share=True)
    ).all()
    is_locked = match_any_id(Voter.id, [row.id for row in rows])
    voter_ids_by_holder = defaultdict(list)
    for row in rows:
        voter_ids_by_holder[row.claimed_by].append(row.id)

    record_ended_permissions(session, claims.add_columns(literal(get_now())).where(is_locked))
    session.execute(
        update(Voter)
        .where(is_locked)
        .values(claimed_by=None, claimed_at=None)
        .execution_options(synchronize_session=False)
    )
    return voter_ids_by_holder


def _notify_holder(
    session: Session, *, access: ElectionAccess, holder_id: UUID, voter_ids: list[UUID]
) -> None:
    is_single_claim = len(voter_ids) == 1
    notify_users(
        session,
        user_ids=[holder_id],
        election=access.election,
        notification_type=NotificationType.CLAIM_RELEASED,
        title="Claim released" if is_single_claim else "Claims released",
        body=f"A manager released {len(voter_ids)} of your claims in {access.election.name}.",
        ref_id=voter_ids[0] if is_single_claim else access.election.id,
    )
