"""Who may read and change a task."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session, selectinload

from kinvass.access import (
    ElectionAccess,
    get_election_access,
    lock_bulk_access,
    lock_election_access,
    require_unclosed_election,
)
from kinvass.campaigns.models import Membership, MembershipStatus
from kinvass.errors import ConflictError, NotFoundError
from kinvass.tasks.models import Task, TaskAssignment, TaskStatus


def select_tasks() -> Select[Task]:
    """Select the current state of tasks, with their assignments and assignees."""
    return (
        select(Task)
        .options(selectinload(Task.assignments).joinedload(TaskAssignment.user))
        .execution_options(populate_existing=True)
    )


def lock_task(session: Session, task_id: UUID) -> Task:
    statement = select_tasks().where(Task.id == task_id).with_for_update(key_share=True)
    return session.scalars(statement).one()


def find_assignment(task: Task, user_id: UUID) -> TaskAssignment | None:
    return next((row for row in task.assignments if row.user_id == user_id), None)


def get_visible_task(
    session: Session, *, user_id: UUID, task_id: UUID
) -> tuple[ElectionAccess, Task]:
    election_id = _get_election_id(session, task_id)
    access = get_election_access(session, user_id=user_id, election_id=election_id)
    task = session.scalars(select_tasks().where(Task.id == task_id)).one()
    _require_visible_task(access, task)
    return access, task


def lock_task_for_assignee(
    session: Session, *, user_id: UUID, task_id: UUID
) -> tuple[ElectionAccess, Task]:
    election_id = _get_election_id(session, task_id)
    access = lock_election_access(session, user_id=user_id, election_id=election_id)
    task = lock_task(session, task_id)
    _require_visible_task(access, task)
    require_unclosed_election(access.election)
    return access, task


def lock_task_for_manager(
    session: Session, *, user_id: UUID, task_id: UUID
) -> tuple[ElectionAccess, Task]:
    election_id = _get_election_id(session, task_id)
    access = lock_bulk_access(session, user_id=user_id, election_id=election_id)
    return access, lock_task(session, task_id)


def require_uncancelled_task(task: Task) -> None:
    if task.status == TaskStatus.CANCELLED:
        raise ConflictError("This task was cancelled.", error_code="task_cancelled")


def require_active_members(
    session: Session, *, campaign_id: UUID, user_ids: Collection[UUID], field_name: str
) -> None:
    member_count = session.scalar(
        select(func.count()).where(
            Membership.campaign_id == campaign_id,
            Membership.user_id.in_(user_ids),
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    if member_count != len(user_ids):
        raise NotFoundError("Someone you chose isn't in this campaign.", field_name=field_name)


def _get_election_id(session: Session, task_id: UUID) -> UUID:
    election_id = session.scalar(select(Task.election_id).where(Task.id == task_id))
    if election_id is None:
        raise NotFoundError
    return election_id


def _require_visible_task(access: ElectionAccess, task: Task) -> None:
    if not access.is_manager and find_assignment(task, access.user_id) is None:
        raise NotFoundError("This task isn't assigned to you.")
