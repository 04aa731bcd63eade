"""The events that wait to be sent on one WebSocket. Times are `time.monotonic` values."""

from dataclasses import dataclass
from uuid import UUID

from kinvass.events.schemas import ClientEvent, Event, EventTopic

MAX_IDS_PER_EVENT = 200


@dataclass
class _PendingEvent:
    due_at: float
    # Empty means any number of rows.
    ids: set[UUID]
    is_own: bool


class EventBuffer:
    """Coalesces the events of each topic and campaign, which bounds the buffer's size."""

    def __init__(self) -> None:
        self._pending_events: dict[tuple[EventTopic, UUID | None], _PendingEvent] = {}

    @property
    def is_empty(self) -> bool:
        return not self._pending_events

    def add_event(self, event: Event, *, due_at: float, is_own: bool) -> None:
        key = (event.topic, event.campaign_id)
        pending = self._pending_events.get(key)
        if pending is None:
            self._pending_events[key] = _PendingEvent(due_at, set(event.ids), is_own)
            return
        pending.due_at = min(pending.due_at, due_at)
        pending.is_own = pending.is_own and is_own
        if pending.ids and event.ids and len(pending.ids) + len(event.ids) <= MAX_IDS_PER_EVENT:
            pending.ids.update(event.ids)
        else:
            pending.ids.clear()

    def pop_due_events(self, now: float) -> list[ClientEvent]:
        events = []
        for (topic, campaign_id), pending in list(self._pending_events.items()):
            if pending.due_at <= now:
                del self._pending_events[topic, campaign_id]
                events.append(
                    ClientEvent(
                        topic=topic,
                        campaign_id=campaign_id,
                        ids=list(pending.ids),
                        is_own=pending.is_own,
                    )
                )
        return events
