from uuid import UUID

from sqlalchemy.orm import Session

from kinvass.events.publisher import publish_campaign_event, publish_user_event
from kinvass.events.schemas import EventTopic


def publish_membership_events(session: Session, *, campaign_id: UUID, user_id: UUID) -> None:
    """Address the member, which reauthorizes their WebSockets, and the campaign's managers."""
    publish_user_event(session, user_id=user_id, topic=EventTopic.CAMPAIGNS)
    publish_campaign_event(
        session, campaign_id=campaign_id, topic=EventTopic.MEMBERS, volunteer_ids=[]
    )
