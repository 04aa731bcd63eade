from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import bindparam, exists, func, or_, select
from sqlalchemy.orm import Session

from kinvass.access import CampaignAccess, get_election_access, lock_manager_access
from kinvass.accounts.models import User
from kinvass.clock import get_now
from kinvass.elections.announcements import announce_election
from kinvass.elections.models import Election, ElectionStatus
from kinvass.elections.schemas import ElectionCreateRequest, ElectionUpdateRequest
from kinvass.elections.voter_copy import copy_voters
from kinvass.errors import ConflictError, NotFoundError
from kinvass.events.publisher import publish_campaign_event
from kinvass.events.schemas import EventTopic
from kinvass.voters.claims import MAX_ACTIVE_CLAIMS
from kinvass.voters.models import Voter

SELECT_ELECTIONS = (
    select(Election)
    .where(Election.campaign_id == bindparam("campaign_id"))
    .order_by(Election.election_date, Election.name)
)


def list_elections(session: Session, *, access: CampaignAccess) -> Sequence[Election]:
    return session.scalars(SELECT_ELECTIONS, {"campaign_id": access.campaign.id}).all()


def create_election(session: Session, *, user_id: UUID, body: ElectionCreateRequest) -> Election:
    lock_manager_access(session, user_id=user_id, campaign_id=body.campaign_id)
    election = Election(id=uuid4(), campaign_id=body.campaign_id)
    _save_election(session, election=election, body=body)
    if election.status != ElectionStatus.CLOSED:
        title = f"New election: {election.name}"
        announce_election(session, election=election, author_id=user_id, title=title)
    return election


def update_election(
    session: Session, *, user_id: UUID, election_id: UUID, body: ElectionUpdateRequest
) -> Election:
    election = get_election_access(session, user_id=user_id, election_id=election_id).election
    lock_manager_access(session, user_id=user_id, campaign_id=election.campaign_id)
    session.refresh(election, with_for_update={"key_share": True})
    if election.status == ElectionStatus.CLOSED and body.status != ElectionStatus.CLOSED:
        _require_claims_within_limit(session, reopened_election=election)

    title = _describe_change(election, body)
    _save_election(session, election=election, body=body)
    if title:
        announce_election(session, election=election, author_id=user_id, title=title)
    return election


def _save_election(session: Session, *, election: Election, body: ElectionUpdateRequest) -> None:
    _require_unique_name_and_date(session, election=election, body=body)
    if body.source_election_id:
        _require_valid_copy(session, election=election, body=body)

    if body.status != election.status:
        election.closed_at = get_now() if body.status == ElectionStatus.CLOSED else None
    election.name = body.name
    election.election_date = body.election_date
    election.status = body.status
    session.add(election)
    session.flush()
    if body.source_election_id:
        copy_voters(session, source_election_id=body.source_election_id, election=election)
    publish_campaign_event(session, campaign_id=election.campaign_id, topic=EventTopic.ELECTIONS)


def _describe_change(election: Election, body: ElectionUpdateRequest) -> str | None:
    """Return the notification title, or None if the change needs no notification."""
    if body.status != election.status:
        return f"{body.name} is now {body.status}"
    if body.election_date != election.election_date and body.status != ElectionStatus.CLOSED:
        return f"{body.name} has a new date"
    return None


def _require_unique_name_and_date(
    session: Session, *, election: Election, body: ElectionUpdateRequest
) -> None:
    """A retry after a lost response must not create a second election."""
    is_duplicate = exists().where(
        Election.campaign_id == election.campaign_id,
        Election.id != election.id,
        Election.name == body.name,
        Election.election_date == body.election_date,
    )
    if session.scalar(select(is_duplicate)):
        raise ConflictError(
            "There's already an election with this name and date.",
            error_code="duplicate_election",
            field_name="name",
        )


def _require_valid_copy(
    session: Session, *, election: Election, body: ElectionUpdateRequest
) -> None:
    source_election = session.get(Election, body.source_election_id)
    if source_election is None or source_election.campaign_id != election.campaign_id:
        raise NotFoundError(field_name="sourceElectionId")
    if body.status == ElectionStatus.CLOSED:
        raise ConflictError(
            "Voters can't be added to a closed election.",
            error_code="election_closed",
            field_name="sourceElectionId",
        )


def _require_claims_within_limit(session: Session, *, reopened_election: Election) -> None:
    """The frozen claims of `reopened_election` count toward MAX_ACTIVE_CLAIMS again."""
    member_name = session.scalar(
        select(User.display_name)
        .join(Voter, Voter.claimed_by == User.id)
        .join(Election, Election.id == Voter.election_id)
        .where(
            Election.campaign_id == reopened_election.campaign_id,
            or_(Election.status != ElectionStatus.CLOSED, Election.id == reopened_election.id),
        )
        .group_by(User.id)
        .having(func.count() > MAX_ACTIVE_CLAIMS)
        .limit(1)
    )
    if member_name:
        raise ConflictError(
            f"Reopening would give {member_name} more than {MAX_ACTIVE_CLAIMS} claims. "
            "Release some of their claims in other elections first.",
            error_code="claim_limit_reached",
            field_name="status",
        )
