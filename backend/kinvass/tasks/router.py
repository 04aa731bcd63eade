from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kinvass.accounts.dependencies import CurrentUserId
from kinvass.database import SessionDependency
from kinvass.tasks import assignments, listing, service, voter_selection
from kinvass.tasks.schemas import (
    MyTasksResponse,
    TaskCreateRequest,
    TaskHandoverRequest,
    TaskListQuery,
    TaskPage,
    TaskResponse,
    TaskUpdateRequest,
    TaskVoterIdsResponse,
    TaskVoterListQuery,
    TaskVoterPage,
    TaskVoterPreviewRequest,
    TaskVoterPreviewResponse,
)

router = APIRouter(tags=["tasks"])


@router.get("/tasks")
def list_tasks(
    session: SessionDependency, user_id: CurrentUserId, query: Annotated[TaskListQuery, Query()]
) -> TaskPage:
    return listing.list_tasks(session, user_id=user_id, query=query)


@router.post("/tasks", status_code=HTTPStatus.CREATED)
def create_task(
    session: SessionDependency, user_id: CurrentUserId, body: TaskCreateRequest
) -> TaskResponse:
    return service.create_task(session, user_id=user_id, body=body)


@router.get("/tasks/mine")
def list_my_tasks(
    session: SessionDependency,
    user_id: CurrentUserId,
    campaign_id: Annotated[UUID, Query(alias="campaignId")],
) -> MyTasksResponse:
    return listing.list_my_tasks(session, user_id=user_id, campaign_id=campaign_id)


@router.post("/tasks/voter-preview")
def preview_task_voters(
    session: SessionDependency, user_id: CurrentUserId, body: TaskVoterPreviewRequest
) -> TaskVoterPreviewResponse:
    """Count the voters that a task would have. Nothing is written."""
    return voter_selection.preview_task_voters(session, user_id=user_id, body=body)


@router.get("/tasks/{task_id}")
def get_task(session: SessionDependency, user_id: CurrentUserId, task_id: UUID) -> TaskResponse:
    return listing.get_task(session, user_id=user_id, task_id=task_id)


@router.put("/tasks/{task_id}")
def update_task(
    session: SessionDependency, user_id: CurrentUserId, task_id: UUID, body: TaskUpdateRequest
) -> TaskResponse:
    return service.update_task(session, user_id=user_id, task_id=task_id, body=body)


@router.get("/tasks/{task_id}/voters")
def list_task_voters(
    session: SessionDependency,
    user_id: CurrentUserId,
    task_id: UUID,
    query: Annotated[TaskVoterListQuery, Query()],
) -> TaskVoterPage:
    return listing.list_task_voters(session, user_id=user_id, task_id=task_id, query=query)


@router.get("/tasks/{task_id}/voter-ids")
def list_task_voter_ids(
    session: SessionDependency, user_id: CurrentUserId, task_id: UUID
) -> TaskVoterIdsResponse:
    return listing.list_task_voter_ids(session, user_id=user_id, task_id=task_id)


@router.post("/tasks/{task_id}/start")
def start_task(session: SessionDependency, user_id: CurrentUserId, task_id: UUID) -> TaskResponse:
    return assignments.start_assignment(session, user_id=user_id, task_id=task_id)


@router.post("/tasks/{task_id}/done")
def complete_task(
    session: SessionDependency, user_id: CurrentUserId, task_id: UUID
) -> TaskResponse:
    return assignments.complete_assignment(session, user_id=user_id, task_id=task_id)


@router.post("/tasks/{task_id}/cancel")
def cancel_task(session: SessionDependency, user_id: CurrentUserId, task_id: UUID) -> TaskResponse:
    return service.cancel_task(session, user_id=user_id, task_id=task_id)


@router.post("/tasks/{task_id}/handover")
def hand_over_task(
    session: SessionDependency, user_id: CurrentUserId, task_id: UUID, body: TaskHandoverRequest
) -> TaskResponse:
    return assignments.hand_over_assignment(session, user_id=user_id, task_id=task_id, body=body)
