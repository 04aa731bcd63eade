"""Task statements that other domains build on."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, or_, select

from kinvass.clock import get_today
from kinvass.tasks.models import (
    UNFINISHED_TASK_STATUSES,
    AssignmentStatus,
    Task,
    TaskAssignment,
    TaskVoter,
)

IS_TASK_UNFINISHED = Task.status.in_(UNFINISHED_TASK_STATUSES)
IS_ASSIGNMENT_UNFINISHED = and_(IS_TASK_UNFINISHED, TaskAssignment.status != AssignmentStatus.DONE)


def build_overdue_condition(time_zone: str) -> ColumnElement[bool]:
    return and_(IS_TASK_UNFINISHED, Task.due_date < get_today(time_zone))


def build_assignment_end(now: datetime | ColumnElement[datetime]) -> ColumnElement[datetime]:
    """Return when the assignment was completed or cancelled, or `now` if it is unfinished."""
    return func.least(Task.cancelled_at, TaskAssignment.completed_at, now)


def select_assigned_voters() -> Select[UUID, UUID]:
    """Select (user_id, voter_id) for each voter on an assignee's list, in tasks of any status."""
    return (
        select(TaskAssignment.user_id, TaskVoter.voter_id)
        .join_from(TaskAssignment, Task)
        .join_from(Task, TaskVoter)
        .where(
            or_(TaskVoter.assignee_id.is_(None), TaskVoter.assignee_id == TaskAssignment.user_id)
        )
    )
