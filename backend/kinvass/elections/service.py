from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kinvass.access import CampaignAccess, lock_campaign_access, require_manager
from kinvass.clock import get_now
from kinvass.elections.models import Election, ElectionStatus
from kinvass.elections.schemas import ElectionCreateRequest
from kinvass.events.publisher import publish_campaign_event
from kinvass.events.schemas import EventTopic


def list_elections(session: Session, *, access: CampaignAccess) -> Sequence[Election]:
    return session.scalars(
        select(Election)
        .where(Election.campaign_id == access.campaign.id)
        .order_by(Election.election_date, Election.name)
    ).all()


def create_election(session: Session, *, user_id: UUID, body: ElectionCreateRequest) -> Election:
    require_manager(lock_campaign_access(session, user_id=user_id, campaign_id=body.campaign_id))
    election = Election(
        campaign_id=body.campaign_id,
        name=body.name,
        election_date=body.election_date,
        status=body.status,
        closed_at=get_now() if body.status == ElectionStatus.CLOSED else None,
    )
    session.add(election)
    session.flush()
    publish_campaign_event(session, campaign_id=body.campaign_id, topic=EventTopic.ELECTIONS)
    return election
