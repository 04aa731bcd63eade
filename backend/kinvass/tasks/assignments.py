"""Changes to one assignment, and the task status that follows from them."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from kinvass.access import ElectionAccess
from kinvass.clock import get_now
from kinvass.elections.models import ElectionStatus
from kinvass.errors import ForbiddenError, InvalidInputError, NotFoundError
from kinvass.tasks.access import (
    find_assignment,
    lock_task,
    lock_task_for_assignee,
    lock_task_for_manager,
    require_active_members,
    require_uncancelled_task,
)
from kinvass.tasks.events import notify_assignees, publish_task_event
from kinvass.tasks.models import AssignmentStatus, Task, TaskAssignment, TaskStatus
from kinvass.tasks.progress import build_task_response
from kinvass.tasks.schemas import TaskHandoverRequest, TaskResponse
from kinvass.tasks.voter_lists import (
    end_list_permissions,
    list_unfinished_assignee_ids,
    transfer_voters,
)

SELECT_HAS_OPEN_ASSIGNMENT = select(
    Task.assignments.any(user_id=bindparam("user_id"), status=AssignmentStatus.OPEN)
).where(Task.id == bindparam("task_id"), Task.election_id == bindparam("election_id"))


def start_assignment(session: Session, *, user_id: UUID, task_id: UUID) -> TaskResponse:
    access, task = lock_task_for_assignee(session, user_id=user_id, task_id=task_id)
    require_uncancelled_task(task)
    _start_open_assignment(session, task, _get_own_assignment(task, user_id))
    return build_task_response(session, access, task.id)


def start_assignment_for_outreach(
    session: Session, *, access: ElectionAccess, task_id: UUID
) -> None:
    """Start the caller's open assignment. Raise NotFoundError for another election's task."""
    parameters = {"task_id": task_id, "user_id": access.user_id, "election_id": access.election.id}
    has_open_assignment = session.scalar(SELECT_HAS_OPEN_ASSIGNMENT, parameters)
    if has_open_assignment is None:
        raise NotFoundError
    # Only the first entry takes the lock, so that assignees of one task do not block each other.
    if not has_open_assignment or access.election.status == ElectionStatus.CLOSED:
        return
    task = lock_task(session, task_id)
    assignment = find_assignment(task, access.user_id)
    if assignment is not None and not task.is_finished:
        _start_open_assignment(session, task, assignment)


def complete_assignment(session: Session, *, user_id: UUID, task_id: UUID) -> TaskResponse:
    access, task = lock_task_for_assignee(session, user_id=user_id, task_id=task_id)
    require_uncancelled_task(task)
    assignment = _get_own_assignment(task, user_id)
    if assignment.status != AssignmentStatus.DONE:
        assignment.status = AssignmentStatus.DONE
        assignment.completed_at = get_now()
        recompute_task_status(task)
        publish_task_event(session, task=task)
    return build_task_response(session, access, task.id)


def hand_over_assignment(
    session: Session, *, user_id: UUID, task_id: UUID, body: TaskHandoverRequest
) -> TaskResponse:
    """Move one assignee's uncompleted voters to another member, who becomes an assignee."""
    access, task = lock_task_for_manager(session, user_id=user_id, task_id=task_id)
    require_uncancelled_task(task)
    source = find_assignment(task, body.from_user_id)
    if source is None:
        raise NotFoundError("This person is no longer on the task.", field_name="fromUserId")
    if body.to_user_id == body.from_user_id:
        raise InvalidInputError("Choose someone else.", field_name="toUserId")
    require_active_members(
        session, campaign_id=task.campaign_id, user_ids=[body.to_user_id], field_name="toUserId"
    )

    end_list_permissions(session, task=task, user_ids=[source.user_id])
    transfer_voters(session, task=task, from_user_id=source.user_id, to_user_ids=[body.to_user_id])
    if source.status != AssignmentStatus.DONE:
        task.assignments.remove(source)
    target = find_assignment(task, body.to_user_id)
    if target is None:
        task.assignments.append(
            TaskAssignment(user_id=body.to_user_id, status=AssignmentStatus.OPEN)
        )
    elif target.status == AssignmentStatus.DONE:
        target.status = AssignmentStatus.IN_PROGRESS
        target.completed_at = None
    recompute_task_status(task)

    title = "New task" if target is None else "More voters in your task"
    notify_assignees(session, access=access, task=task, user_ids=[body.to_user_id], title=title)
    publish_task_event(session, task=task, former_assignee_ids=[source.user_id])
    return build_task_response(session, access, task.id)


def remove_member_assignments(session: Session, *, campaign_id: UUID, user_id: UUID) -> None:
    """Delete the user's unfinished assignments. Their voters go to the assignees still working."""
    task_ids = session.scalars(
        select(Task.id)
        .join(TaskAssignment)
        .where(
            Task.campaign_id == campaign_id,
            TaskAssignment.user_id == user_id,
            TaskAssignment.status != AssignmentStatus.DONE,
        )
        .order_by(Task.id)
    ).all()
    for task_id in task_ids:
        task = lock_task(session, task_id)
        end_list_permissions(session, task=task, user_ids=[user_id])
        task.assignments = [row for row in task.assignments if row.user_id != user_id]
        recompute_task_status(task)
        recipient_ids = list_unfinished_assignee_ids(session, task=task)
        transfer_voters(session, task=task, from_user_id=user_id, to_user_ids=recipient_ids)
        publish_task_event(session, task=task, former_assignee_ids=[user_id])


def recompute_task_status(task: Task) -> None:
    if task.status == TaskStatus.CANCELLED:
        return
    statuses = {assignment.status for assignment in task.assignments}
    if statuses <= {AssignmentStatus.OPEN}:
        task.status = TaskStatus.OPEN
    elif statuses == {AssignmentStatus.DONE}:
        task.status = TaskStatus.DONE
    else:
        task.status = TaskStatus.IN_PROGRESS


def _get_own_assignment(task: Task, user_id: UUID) -> TaskAssignment:
    assignment = find_assignment(task, user_id)
    if assignment is None:
        raise ForbiddenError("This task isn't assigned to you.", error_code="not_assigned")
    return assignment


def _start_open_assignment(session: Session, task: Task, assignment: TaskAssignment) -> None:
    if assignment.status == AssignmentStatus.OPEN:
        assignment.status = AssignmentStatus.IN_PROGRESS
        recompute_task_status(task)
        publish_task_event(session, task=task)
