"""Live events and notifications about a task."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Session

from kinvass.access import ElectionAccess
from kinvass.events.publisher import publish_campaign_event
from kinvass.events.schemas import EventTopic
from kinvass.notifications.delivery import notify_users
from kinvass.notifications.models import NotificationType
from kinvass.tasks.models import Task


def publish_task_event(
    session: Session, *, task: Task, former_assignee_ids: Collection[UUID] = ()
) -> None:
    publish_campaign_event(
        session,
        campaign_id=task.campaign_id,
        topic=EventTopic.TASKS,
        ids=[task.id],
        volunteer_ids={*former_assignee_ids, *(row.user_id for row in task.assignments)},
    )


def notify_assignees(
    session: Session, *, access: ElectionAccess, task: Task, user_ids: Collection[UUID], title: str
) -> None:
    """Send a task_assigned notification to each of `user_ids` except the caller."""
    due_text = f" · due {task.due_date:%b} {task.due_date.day}" if task.due_date else ""
    notify_users(
        session,
        user_ids=[user_id for user_id in user_ids if user_id != access.user_id],
        election=access.election,
        notification_type=NotificationType.TASK_ASSIGNED,
        title=title,
        body=f"{task.title}{due_text}",
        ref_id=task.id,
    )
