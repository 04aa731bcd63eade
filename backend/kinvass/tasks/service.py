"""A manager's changes to a task."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kinvass.access import ElectionAccess, lock_bulk_access
from kinvass.clock import get_now
from kinvass.errors import ConflictError
from kinvass.tasks.access import (
    lock_task_for_manager,
    require_active_members,
    require_uncancelled_task,
)
from kinvass.tasks.assignments import recompute_task_status
from kinvass.tasks.events import notify_assignees, publish_task_event
from kinvass.tasks.models import AssignmentStatus, Task, TaskAssignment, TaskStatus
from kinvass.tasks.progress import build_task_response
from kinvass.tasks.schemas import TaskCreateRequest, TaskResponse, TaskUpdateRequest
from kinvass.tasks.voter_lists import distribute_voters, end_list_permissions, replace_voters
from kinvass.tasks.voter_selection import resolve_voter_ids


def create_task(session: Session, *, user_id: UUID, body: TaskCreateRequest) -> TaskResponse:
    access = lock_bulk_access(session, user_id=user_id, election_id=body.election_id)
    replayed_task_id = body.client_id and session.scalar(
        select(Task.id).filter_by(client_id=body.client_id, election_id=body.election_id)
    )
    if replayed_task_id:
        return update_task(session, user_id=user_id, task_id=replayed_task_id, body=body)

    task = Task(
        client_id=body.client_id,
        campaign_id=access.campaign.id,
        election_id=access.election.id,
        title=body.title,
        type=body.type,
        created_by=user_id,
        assignments=[],
    )
    session.add(task)
    session.flush()
    _apply_request(session, access, task, body)
    return build_task_response(session, access, task.id)


def update_task(
    session: Session, *, user_id: UUID, task_id: UUID, body: TaskUpdateRequest
) -> TaskResponse:
    access, task = lock_task_for_manager(session, user_id=user_id, task_id=task_id)
    require_uncancelled_task(task)
    _apply_request(session, access, task, body)
    return build_task_response(session, access, task.id)


def cancel_task(session: Session, *, user_id: UUID, task_id: UUID) -> TaskResponse:
    access, task = lock_task_for_manager(session, user_id=user_id, task_id=task_id)
    if task.status == TaskStatus.DONE:
        raise ConflictError("This task is already done.", error_code="task_done")
    if task.status != TaskStatus.CANCELLED:
        task.status = TaskStatus.CANCELLED
        task.cancelled_at = get_now()
        publish_task_event(session, task=task)
    return build_task_response(session, access, task.id)


def _apply_request(
    session: Session, access: ElectionAccess, task: Task, body: TaskUpdateRequest
) -> None:
    previous_ids = {assignment.user_id for assignment in task.assignments}
    added_ids = set(body.assignee_ids) - previous_ids
    removed_ids = previous_ids - set(body.assignee_ids)
    require_active_members(
        session, campaign_id=task.campaign_id, user_ids=added_ids, field_name="assigneeIds"
    )
    voter_ids = None
    if body.voter_ids is not None or body.voter_filter is not None:
        voter_ids = resolve_voter_ids(session, access=access, selection=body, task_id=task.id)

    task.title = body.title
    task.type = body.type
    task.description = body.description or None
    task.script = body.script or None
    task.due_date = body.due_date

    # An edit of the fields above must not move voters between lists that are being worked.
    if added_ids or removed_ids or voter_ids is not None or body.is_split != task.is_split:
        can_lists_shrink = body.is_split or voter_ids is not None
        end_list_permissions(
            session, task=task, user_ids=previous_ids if can_lists_shrink else removed_ids
        )
        task.is_split = body.is_split
        task.assignments = [
            *(row for row in task.assignments if row.user_id not in removed_ids),
            *(
                TaskAssignment(user_id=user_id, status=AssignmentStatus.OPEN)
                for user_id in added_ids
            ),
        ]
        recompute_task_status(task)
        if voter_ids is not None:
            replace_voters(session, task=task, voter_ids=voter_ids)
        distribute_voters(session, task=task)

    notify_assignees(session, access=access, task=task, user_ids=added_ids, title="New task")
    publish_task_event(session, task=task, former_assignee_ids=removed_ids)
