from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel

from kinvass.schema_base import ResponseModel


class EventTopic(StrEnum):
    """The values equal the OpenAPI tags, which are the app's cache tags."""

    ACCOUNTS = auto()
    CAMPAIGNS = auto()
    MEMBERS = auto()
    ELECTIONS = auto()
    IMPORTS = auto()
    VOTERS = auto()
    TASKS = auto()
    OUTREACH = auto()
    MATCHES = auto()
    NOTIFICATIONS = auto()


class Event(ResponseModel):
    topic: EventTopic
    campaign_id: UUID | None
    # Voter IDs for VOTERS and OUTREACH, task IDs for TASKS. Empty means any number of rows.
    ids: list[UUID]


class EventEnvelope(BaseModel):
    """An event and its recipients: the payload of a PostgreSQL NOTIFY."""

    event: Event
    # None addresses every member of the campaign.
    user_ids: list[UUID] | None
    includes_managers: bool
