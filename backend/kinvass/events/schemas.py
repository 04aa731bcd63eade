from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from kinvass.schema_base import RequestModel, ResponseModel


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


class ClientEvent(Event):
    # True if the receiving session caused every change that the event covers.
    is_own: bool


class EventEnvelope(BaseModel):
    """An event and its recipients: the payload of a PostgreSQL NOTIFY."""

    event: Event
    # None addresses every member of the campaign.
    user_ids: list[UUID] | None
    includes_managers: bool
    # The length of `user_ids` before it was split over several envelopes.
    addressed_user_count: int = 0
    # The UserSession whose request published the event.
    origin_session_id: UUID | None = None


class AuthenticationMessage(RequestModel):
    """The only message that a client sends."""

    token: str = Field(max_length=2000)


class ReadyMessage(ResponseModel):
    """Earlier events may have been missed, so the client refetches its data."""

    type: Literal["ready"] = "ready"


class EventsMessage(ResponseModel):
    """With empty `events`, it is a heartbeat."""

    type: Literal["events"] = "events"
    events: list[ClientEvent]
