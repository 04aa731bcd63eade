"""Alerts on a task's due date: notification rows, and the reminders that a phone schedules."""

from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, exists, func, select
from sqlalchemy.orm import Session

from kinvass.campaigns.models import Campaign, Membership
from kinvass.clock import get_now
from kinvass.elections.models import Election, ElectionStatus
from kinvass.notifications.delivery import build_recipient_condition, notify_users
from kinvass.notifications.models import Notification, NotificationType
from kinvass.notifications.schemas import ReminderListResponse, ReminderResponse
from kinvass.tasks.models import Task, TaskAssignment
from kinvass.tasks.queries import IS_ASSIGNMENT_UNFINISHED

# Both times are in the campaign's time zone.
ALERT_START_TIME = time(9)
ALERT_END_TIME = time(21)
# iOS keeps no more pending notifications than this.
MAX_REMINDER_COUNT = 64
ALERT_TITLE = "Task due today"
# The key contains the due date, so a rescheduled task alerts again.
ALERT_KEY = func.concat("task_due:", Task.id, ":", func.to_char(Task.due_date, "YYYY-MM-DD"))
# The date in any time zone is within this distance of the UTC date.
MAX_DATE_OFFSET = timedelta(days=1)


def notify_due_tasks(session: Session) -> None:
    """Notify the unfinished assignees of tasks due today. Every process may call it at any time."""
    now = get_now()
    is_notified = exists().where(
        Notification.user_id == TaskAssignment.user_id, Notification.idempotency_key == ALERT_KEY
    )
    rows = session.execute(
        _select_unfinished_assignments()
        .add_columns(func.array_agg(TaskAssignment.user_id))
        .where(Task.due_date.between(now.date() - MAX_DATE_OFFSET, now.date() + MAX_DATE_OFFSET))
        .where(~is_notified)
        .group_by(Task.id, Election.id, Campaign.id)
    )
    for task, election, time_zone, alert_key, user_ids in rows.all():
        local_now = now.astimezone(ZoneInfo(time_zone))
        is_daytime = ALERT_START_TIME <= local_now.time() < ALERT_END_TIME
        if is_daytime and task.due_date == local_now.date():
            notify_users(
                session,
                user_ids=user_ids,
                election=election,
                notification_type=NotificationType.TASK_DUE,
                title=ALERT_TITLE,
                body=task.title,
                ref_id=task.id,
                idempotency_key=alert_key,
            )


def list_reminders(session: Session, *, user_id: UUID) -> ReminderListResponse:
    """List the user's future due-date alerts in all campaigns, nearest first."""
    now = get_now()
    rows = session.execute(
        _select_unfinished_assignments().where(
            TaskAssignment.user_id == user_id, Task.due_date >= now.date() - MAX_DATE_OFFSET
        )
    )
    reminders = [
        ReminderResponse(
            alert_id=alert_key,
            type=NotificationType.TASK_DUE,
            title=ALERT_TITLE,
            body=task.title,
            campaign_id=task.campaign_id,
            election_id=election.id,
            ref_id=task.id,
            trigger_at=_get_alert_start(task.due_date, time_zone),
        )
        for task, election, time_zone, alert_key in rows
        if task.due_date and _get_alert_start(task.due_date, time_zone) > now
    ]
    return ReminderListResponse(items=reminders[:MAX_REMINDER_COUNT])


def is_alert_expired(notification: Notification) -> bool:
    """A phone that fetches a due task after ALERT_END_TIME of its day must not alert at night."""
    if notification.type != NotificationType.TASK_DUE:
        return False
    time_zone = ZoneInfo(notification.campaign.time_zone)
    due_date = notification.created_at.astimezone(time_zone).date()
    return get_now() >= datetime.combine(due_date, ALERT_END_TIME, time_zone)


def _get_alert_start(due_date: date, time_zone: str) -> datetime:
    return datetime.combine(due_date, ALERT_START_TIME, ZoneInfo(time_zone))


def _select_unfinished_assignments() -> Select[Task, Election, str, str]:
    return (
        select(Task, Election, Campaign.time_zone, ALERT_KEY)
        .join_from(Task, Election)
        .join_from(Task, Campaign, Task.campaign_id == Campaign.id)
        .join_from(Task, TaskAssignment)
        .join_from(Campaign, Membership)
        .where(
            Membership.user_id == TaskAssignment.user_id,
            build_recipient_condition(NotificationType.TASK_DUE),
            IS_ASSIGNMENT_UNFINISHED,
            Election.status != ElectionStatus.CLOSED,
        )
        .order_by(Task.due_date, Task.id)
    )
