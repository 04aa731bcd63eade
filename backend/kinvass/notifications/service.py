from uuid import UUID

from sqlalchemy import Select, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinvass.accounts.models import UserSession
from kinvass.campaigns.models import Membership, MembershipStatus
from kinvass.clock import get_now
from kinvass.errors import NotFoundError
from kinvass.events.publisher import publish_notification_event
from kinvass.notifications.due_tasks import is_alert_expired
from kinvass.notifications.models import MutedNotificationType, Notification
from kinvass.notifications.schemas import (
    NotificationPage,
    NotificationResponse,
    NotificationSettingRequest,
    NotificationSettingsResponse,
)
from kinvass.pagination import PageQuery, count_rows, fetch_page

IS_UNREAD = Notification.read_at.is_(None)


def list_notifications(session: Session, *, user_id: UUID, query: PageQuery) -> NotificationPage:
    statement = _select_visible_notifications(user_id)
    page = fetch_page(
        session,
        statement,
        sort_columns=[Notification.created_at, Notification.id],
        query=query,
        is_descending=True,
    )
    return NotificationPage(
        items=[_build_notification_response(notification) for notification in page.items],
        next_cursor=page.next_cursor,
        total_count=page.total_count,
        unread_count=count_rows(session, statement.where(IS_UNREAD)),
    )


def mark_notification_read(session: Session, *, user_id: UUID, notification_id: UUID) -> None:
    notification = session.scalar(
        _select_visible_notifications(user_id)
        .where(Notification.id == notification_id)
        .with_for_update()
    )
    if notification is None:
        raise NotFoundError
    notification.read_at = notification.read_at or get_now()
    publish_notification_event(session, user_ids=[user_id])


def mark_all_notifications_read(session: Session, *, user_id: UUID) -> None:
    session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, IS_UNREAD)
        .values(read_at=get_now())
    )
    publish_notification_event(session, user_ids=[user_id])


def get_notification_settings(session: Session, *, user_id: UUID) -> NotificationSettingsResponse:
    muted_types = session.scalars(select(MutedNotificationType.type).filter_by(user_id=user_id))
    return NotificationSettingsResponse(muted_types=sorted(muted_types))


def update_notification_setting(
    session: Session, *, user_id: UUID, body: NotificationSettingRequest
) -> NotificationSettingsResponse:
    key = {"user_id": user_id, "type": body.type}
    if body.is_enabled:
        session.execute(delete(MutedNotificationType).filter_by(**key))
    else:
        session.execute(insert(MutedNotificationType).values(key).on_conflict_do_nothing())
    publish_notification_event(session, user_ids=[user_id])
    return get_notification_settings(session, user_id=user_id)


def set_push_token(session: Session, *, user_session: UserSession, push_token: str | None) -> None:
    """A token identifies a device, so it is removed from that device's earlier sessions."""
    if push_token and push_token != user_session.push_token:
        session.execute(
            update(UserSession).filter_by(push_token=push_token).values(push_token=None)
        )
    # Unlike an attribute assignment, this tolerates a concurrent sign-out.
    session.execute(update(UserSession).filter_by(id=user_session.id).values(push_token=push_token))


def _build_notification_response(notification: Notification) -> NotificationResponse:
    return NotificationResponse(
        id=notification.id,
        alert_id=notification.idempotency_key or str(notification.id),
        should_alert=notification.read_at is None and not is_alert_expired(notification),
        type=notification.type,
        title=notification.title,
        body=notification.body,
        campaign_id=notification.campaign_id,
        campaign_name=notification.campaign.name,
        election_id=notification.election_id,
        ref_id=notification.ref_id,
        read_at=notification.read_at,
        created_at=notification.created_at,
    )


def _select_visible_notifications(user_id: UUID) -> Select[Notification]:
    campaign_ids = select(Membership.campaign_id).where(
        Membership.user_id == user_id, Membership.status == MembershipStatus.ACTIVE
    )
    return select(Notification).where(
        Notification.user_id == user_id, Notification.campaign_id.in_(campaign_ids)
    )
