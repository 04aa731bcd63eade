"""Creation of notifications, for the other domains to call."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinvass.campaigns.models import Membership, MembershipStatus
from kinvass.elections.models import Election
from kinvass.events.publisher import publish_notification_event
from kinvass.notifications.models import MutedNotificationType, Notification, NotificationType


def notify_users(
    session: Session,
    *,
    user_ids: Iterable[UUID],
    election: Election,
    notification_type: NotificationType,
    title: str,
    body: str,
    ref_id: UUID,
    idempotency_key: str | None = None,
) -> None:
    """Notify the active members among `user_ids` who have not muted `notification_type`.

    `title` and `body` appear on a locked phone, so they must not name a voter. A user receives at
    most one notification per `idempotency_key`.
    """
    recipient_ids = session.scalars(
        select(Membership.user_id)
        .where(
            Membership.campaign_id == election.campaign_id,
            Membership.user_id.in_(list(user_ids)),
            build_recipient_condition(notification_type),
        )
        # Concurrent inserts of one `idempotency_key` deadlock unless their row order is equal.
        .order_by(Membership.user_id)
    ).all()
    if not recipient_ids:
        return
    values = {
        "campaign_id": election.campaign_id,
        "election_id": election.id,
        "type": notification_type,
        "title": title,
        "body": body,
        "ref_id": ref_id,
        "idempotency_key": idempotency_key,
    }
    notified_ids = session.scalars(
        insert(Notification).on_conflict_do_nothing().returning(Notification.user_id),
        [values | {"user_id": user_id} for user_id in recipient_ids],
    ).all()
    if notified_ids:
        publish_notification_event(session, user_ids=notified_ids)


def build_recipient_condition(notification_type: NotificationType) -> ColumnElement[bool]:
    """Match the Membership rows that are active and have not muted `notification_type`."""
    is_muted = exists().where(
        MutedNotificationType.user_id == Membership.user_id,
        MutedNotificationType.type == notification_type,
    )
    return (Membership.status == MembershipStatus.ACTIVE) & ~is_muted
