"""Publication of live events. PostgreSQL delivers them when the transaction commits."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kinvass.events.schemas import Event, EventEnvelope, EventTopic

EVENT_CHANNEL = "kinvass_events"
# Two lists of this many UUIDs fit in NOTIFY's payload limit of 8,000 bytes.
MAX_IDS_PER_LIST = 90


def publish_campaign_event(
    session: Session,
    *,
    campaign_id: UUID,
    topic: EventTopic,
    ids: Collection[UUID] = (),
    volunteer_ids: Collection[UUID] | None = None,
) -> None:
    """Address the managers and `volunteer_ids`, or every member when that is None."""
    event = Event(
        topic=topic, campaign_id=campaign_id, ids=list(ids) if len(ids) <= MAX_IDS_PER_LIST else []
    )
    user_ids = None
    if volunteer_ids is not None and len(volunteer_ids) <= MAX_IDS_PER_LIST:
        user_ids = list(volunteer_ids)
    _send_envelope(session, EventEnvelope(event=event, user_ids=user_ids, includes_managers=True))


def publish_user_event(
    session: Session, *, user_id: UUID, topic: EventTopic, campaign_id: UUID | None = None
) -> None:
    """Address one user. Topics ACCOUNTS and CAMPAIGNS also reauthorize the user's WebSockets."""
    event = Event(topic=topic, campaign_id=campaign_id, ids=[])
    _send_envelope(session, EventEnvelope(event=event, user_ids=[user_id], includes_managers=False))


def _send_envelope(session: Session, envelope: EventEnvelope) -> None:
    session.execute(select(func.pg_notify(EVENT_CHANNEL, envelope.model_dump_json())))
