"""Publication of live events. PostgreSQL delivers them when the transaction commits."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from kinvass.events.schemas import Event, EventEnvelope, EventTopic

EVENT_CHANNEL = "kinvass_events"
# Two lists of this many UUIDs fit in NOTIFY's payload limit of 8,000 bytes.
MAX_IDS_PER_LIST = 90
ORIGIN_INFO_KEY = "origin_session_id"
NOTIFY = select(func.pg_notify(EVENT_CHANNEL, bindparam("payload")))


def set_event_origin(session: Session, *, user_session_id: UUID) -> None:
    """Attribute the transaction's events to a sign-in, whose app then does not refetch twice."""
    session.info[ORIGIN_INFO_KEY] = user_session_id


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
    if volunteer_ids is None:
        _send_envelope(session, EventEnvelope(event=event, user_ids=None, includes_managers=True))
    else:
        _send_to_users(session, event, user_ids=list(volunteer_ids), includes_managers=True)


def publish_user_event(
    session: Session, *, user_id: UUID, topic: EventTopic, campaign_id: UUID | None = None
) -> None:
    """Address one user. Topics ACCOUNTS and CAMPAIGNS also reauthorize the user's WebSockets."""
    event = Event(topic=topic, campaign_id=campaign_id, ids=[])
    _send_to_users(session, event, user_ids=[user_id], includes_managers=False)


def publish_notification_event(session: Session, *, user_ids: Collection[UUID]) -> None:
    """Tell `user_ids` that their notifications or notification settings changed."""
    event = Event(topic=EventTopic.NOTIFICATIONS, campaign_id=None, ids=[])
    _send_to_users(session, event, user_ids=list(user_ids), includes_managers=False)


def _send_to_users(
    session: Session, event: Event, *, user_ids: list[UUID], includes_managers: bool
) -> None:
    # Empty `user_ids` still needs one envelope, for the managers.
    for start_index in range(0, max(len(user_ids), 1), MAX_IDS_PER_LIST):
        envelope = EventEnvelope(
            event=event,
            user_ids=user_ids[start_index : start_index + MAX_IDS_PER_LIST],
            includes_managers=includes_managers,
            addressed_user_count=len(user_ids),
        )
        _send_envelope(session, envelope)


def _send_envelope(session: Session, envelope: EventEnvelope) -> None:
    envelope.origin_session_id = session.info.get(ORIGIN_INFO_KEY)
    session.execute(NOTIFY, {"payload": envelope.model_dump_json()})
