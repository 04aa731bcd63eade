"""Live events about individual voters."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import CompoundSelect, bindparam, select, union
from sqlalchemy.orm import Session

from kinvass.events.publisher import publish_campaign_event
from kinvass.events.schemas import EventTopic
from kinvass.matches.models import ContactMatch
from kinvass.tasks.models import TaskAssignment, TaskVoter
from kinvass.tasks.queries import IS_ASSIGNMENT_UNFINISHED, select_assigned_voters
from kinvass.voters.models import Voter

MAX_INDIVIDUAL_EVENTS = 20
SELECT_HOLDER_IDS: CompoundSelect[UUID | None] = union(
    select(Voter.claimed_by).where(Voter.id == bindparam("voter_id")),
    select(Voter.follow_up_user_id).where(Voter.id == bindparam("voter_id")),
    select_assigned_voters()
    .with_only_columns(TaskAssignment.user_id)
    .where(TaskVoter.voter_id == bindparam("voter_id"), IS_ASSIGNMENT_UNFINISHED),
    select(ContactMatch.user_id).where(ContactMatch.voter_id == bindparam("voter_id")),
)


def publish_voter_event(
    session: Session,
    *,
    voter: Voter,
    user_id: UUID | None = None,
    topic: EventTopic = EventTopic.VOTERS,
) -> None:
    """Address the managers, `user_id`, and each volunteer whose working set holds `voter`."""
    holder_ids = session.scalars(SELECT_HOLDER_IDS, {"voter_id": voter.id})
    publish_campaign_event(
        session,
        campaign_id=voter.campaign_id,
        topic=topic,
        ids=[voter.id],
        volunteer_ids=set(filter(None, [user_id, *holder_ids])),
    )


def publish_voter_events(session: Session, *, campaign_id: UUID, voters: Sequence[Voter]) -> None:
    if len(voters) > MAX_INDIVIDUAL_EVENTS:
        publish_campaign_event(session, campaign_id=campaign_id, topic=EventTopic.VOTERS)
        return
    for voter in voters:
        publish_voter_event(session, voter=voter)
