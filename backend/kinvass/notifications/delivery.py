"""Creation of notifications, for the other domains to call."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from kinvass.elections.models import Election
from kinvass.events.publisher import publish_user_event
from kinvass.events.schemas import EventTopic
from kinvass.notifications.models import Notification, NotificationType


def notify_users(
    session: Session,
    *,
    user_ids: Iterable[UUID],
    election: Election,
    notification_type: NotificationType,
    title: str,
    body: str,
    ref_id: UUID,
) -> None:
    """`title` and `body` appear on a locked phone, so they must not name a voter."""
    for user_id in user_ids:
        session.add(
            Notification(
                user_id=user_id,
                campaign_id=election.campaign_id,
                election_id=election.id,
                type=notification_type,
                title=title,
                body=body,
                ref_id=ref_id,
            )
        )
        publish_user_event(session, user_id=user_id, topic=EventTopic.NOTIFICATIONS)
