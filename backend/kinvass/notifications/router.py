from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, FastAPI, Query

from kinvass.accounts.dependencies import CurrentUserId, CurrentUserSession
from kinvass.database import SessionDependency
from kinvass.events.background import run_in_background
from kinvass.notifications import due_tasks, service
from kinvass.notifications.scheduler import check_due_tasks_periodically
from kinvass.notifications.schemas import (
    NotificationPage,
    NotificationSettingRequest,
    NotificationSettingsResponse,
    PushTokenRequest,
    ReminderListResponse,
)
from kinvass.pagination import PageQuery


@asynccontextmanager
async def run_due_task_scheduler(app: FastAPI) -> AsyncIterator[None]:
    async with run_in_background(check_due_tasks_periodically(app.state.database)):
        yield


# Tags are the app's cache tags. They differ per route here, to avoid needless refetches.
router = APIRouter(prefix="/notifications", lifespan=run_due_task_scheduler)


@router.get("", tags=["notifications"])
def list_notifications(
    session: SessionDependency, user_id: CurrentUserId, query: Annotated[PageQuery, Query()]
) -> NotificationPage:
    """List the caller's notifications from all their campaigns, newest first."""
    return service.list_notifications(session, user_id=user_id, query=query)


@router.post("/read", status_code=HTTPStatus.NO_CONTENT, tags=["notifications"])
def mark_all_notifications_read(session: SessionDependency, user_id: CurrentUserId) -> None:
    service.mark_all_notifications_read(session, user_id=user_id)


@router.post("/{notification_id}/read", status_code=HTTPStatus.NO_CONTENT, tags=["notifications"])
def mark_notification_read(
    session: SessionDependency, user_id: CurrentUserId, notification_id: UUID
) -> None:
    service.mark_notification_read(session, user_id=user_id, notification_id=notification_id)


@router.get("/settings", tags=["notifications"])
def get_notification_settings(
    session: SessionDependency, user_id: CurrentUserId
) -> NotificationSettingsResponse:
    return service.get_notification_settings(session, user_id=user_id)


@router.patch("/settings", tags=["notifications"])
def update_notification_setting(
    session: SessionDependency, user_id: CurrentUserId, body: NotificationSettingRequest
) -> NotificationSettingsResponse:
    return service.update_notification_setting(session, user_id=user_id, body=body)


@router.get("/reminders", tags=["reminders"])
def list_reminders(session: SessionDependency, user_id: CurrentUserId) -> ReminderListResponse:
    """List the alerts that the phone schedules, so that they appear with the app closed."""
    return due_tasks.list_reminders(session, user_id=user_id)


@router.put("/push-token", status_code=HTTPStatus.NO_CONTENT, tags=["devices"])
def set_push_token(
    session: SessionDependency, user_session: CurrentUserSession, body: PushTokenRequest
) -> None:
    service.set_push_token(session, user_session=user_session, push_token=body.push_token)
