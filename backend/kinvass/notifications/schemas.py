from datetime import datetime
from uuid import UUID

from pydantic import Field

from kinvass.notifications.models import NotificationType
from kinvass.pagination import Page
from kinvass.schema_base import RequestModel, ResponseModel


class AlertContent(ResponseModel):
    alert_id: str = Field(
        description="Equal for a reminder and its notification, so that a phone alerts once."
    )
    type: NotificationType
    title: str
    body: str
    campaign_id: UUID
    election_id: UUID
    ref_id: UUID = Field(description="The task or voter to open; otherwise equal to electionId.")


class NotificationResponse(AlertContent):
    id: UUID
    campaign_name: str
    should_alert: bool = Field(
        description="False once it is read, and for a due task after that day's evening."
    )
    read_at: datetime | None
    created_at: datetime


class NotificationPage(Page[NotificationResponse]):
    unread_count: int


class ReminderResponse(AlertContent):
    trigger_at: datetime


class ReminderListResponse(ResponseModel):
    items: list[ReminderResponse]


class NotificationSettingRequest(RequestModel):
    type: NotificationType
    is_enabled: bool


class NotificationSettingsResponse(ResponseModel):
    muted_types: list[NotificationType]


class PushTokenRequest(RequestModel):
    push_token: str | None = Field(min_length=1, max_length=4096)
