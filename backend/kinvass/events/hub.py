"""Routing of events to this process's WebSockets. Times are `time.monotonic` values."""

import asyncio
import random
import time
from dataclasses import dataclass, field
from uuid import UUID

from kinvass.campaigns.models import Role
from kinvass.events.buffer import EventBuffer
from kinvass.events.schemas import ClientEvent, EventEnvelope, EventTopic

# A client answers a message with several requests, so a large audience is told at this rate.
CLIENTS_PER_SECOND = 10
MAX_SPREAD_SECONDS = 60
AUTHORIZATION_TOPICS = (EventTopic.ACCOUNTS, EventTopic.CAMPAIGNS)

# A user ID, or a campaign ID with a role.
Address = UUID | tuple[UUID, Role]


@dataclass(eq=False)
class Subscriber:
    """The state of one authenticated WebSocket."""

    user_id: UUID
    user_session_id: UUID
    roles_by_campaign_id: dict[UUID, Role] = field(default_factory=dict)
    needs_authorization: bool = True
    # When to send a ReadyMessage; None if none is pending.
    ready_at: float | None = None
    buffer: EventBuffer = field(default_factory=EventBuffer)
    # Set whenever the subscriber gains work, so that an idle socket needs no polling.
    wakeup: asyncio.Event = field(default_factory=asyncio.Event)

    @property
    def is_idle(self) -> bool:
        return self.buffer.is_empty and self.ready_at is None and not self.needs_authorization

    def get_addresses(self) -> list[Address]:
        return [self.user_id, *self.roles_by_campaign_id.items()]

    def enqueue_event(self, envelope: EventEnvelope, *, due_at: float) -> None:
        is_own = envelope.origin_session_id == self.user_session_id
        self.buffer.add_event(envelope.event, due_at=due_at, is_own=is_own)
        self.wakeup.set()

    def pop_permitted_events(self, now: float) -> list[ClientEvent]:
        """A former member receives only the CAMPAIGNS event that reports the end of access."""
        return [
            event
            for event in self.buffer.pop_due_events(now)
            if event.campaign_id is None
            or event.campaign_id in self.roles_by_campaign_id
            or event.topic == EventTopic.CAMPAIGNS
        ]


class EventHub:
    """Not thread-safe: call it from the event loop only."""

    def __init__(self) -> None:
        self._subscribers_by_address: dict[Address, set[Subscriber]] = {}
        self._next_ready_at = 0.0

    def add_subscriber(self, subscriber: Subscriber) -> None:
        self._index_subscriber(subscriber)
        self._schedule_ready_message(subscriber)

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        for address in subscriber.get_addresses():
            self._subscribers_by_address[address].remove(subscriber)
            if not self._subscribers_by_address[address]:
                del self._subscribers_by_address[address]

    def set_roles(self, subscriber: Subscriber, roles_by_campaign_id: dict[UUID, Role]) -> None:
        self.remove_subscriber(subscriber)
        subscriber.roles_by_campaign_id = roles_by_campaign_id
        self._index_subscriber(subscriber)

    def route_envelope(self, envelope: EventEnvelope) -> None:
        event, now = envelope.event, time.monotonic()
        if envelope.includes_managers and event.campaign_id:
            for manager in self._find_subscribers([(event.campaign_id, Role.MANAGER)]):
                manager.enqueue_event(envelope, due_at=now)

        recipients = self._find_recipients(envelope)
        spread_seconds = _get_spread_seconds(max(len(recipients), envelope.addressed_user_count))
        for recipient in recipients:
            recipient.enqueue_event(envelope, due_at=now + random.uniform(0, spread_seconds))
            if event.topic in AUTHORIZATION_TOPICS and envelope.user_ids:
                recipient.needs_authorization = True

    def resynchronize_subscribers(self) -> None:
        """Recover from lost events, which may include a sign-out or a removal."""
        for subscriber in self._find_subscribers(list(self._subscribers_by_address)):
            subscriber.needs_authorization = True
            self._schedule_ready_message(subscriber)

    def _index_subscriber(self, subscriber: Subscriber) -> None:
        for address in subscriber.get_addresses():
            self._subscribers_by_address.setdefault(address, set()).add(subscriber)

    def _schedule_ready_message(self, subscriber: Subscriber) -> None:
        now = time.monotonic()
        subscriber.ready_at = min(max(now, self._next_ready_at), now + MAX_SPREAD_SECONDS)
        subscriber.wakeup.set()
        self._next_ready_at = subscriber.ready_at + 1 / CLIENTS_PER_SECOND

    def _find_recipients(self, envelope: EventEnvelope) -> set[Subscriber]:
        campaign_id = envelope.event.campaign_id
        if envelope.user_ids is None and campaign_id:
            return self._find_subscribers([(campaign_id, Role.VOLUNTEER)])
        return self._find_subscribers(list(envelope.user_ids or []))

    def _find_subscribers(self, addresses: list[Address]) -> set[Subscriber]:
        return {
            subscriber
            for address in addresses
            for subscriber in self._subscribers_by_address.get(address, ())
        }


def _get_spread_seconds(recipient_count: int) -> float:
    """An audience of up to CLIENTS_PER_SECOND is not delayed."""
    return min(max(recipient_count / CLIENTS_PER_SECOND - 1, 0), MAX_SPREAD_SECONDS)
