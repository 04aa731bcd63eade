import random
import time
from uuid import uuid4

import pytest

from kinvass.campaigns.models import Role
from kinvass.events.buffer import MAX_IDS_PER_EVENT
from kinvass.events.hub import CLIENTS_PER_SECOND, MAX_SPREAD_SECONDS, EventHub, Subscriber
from kinvass.events.schemas import Event, EventEnvelope, EventTopic

CAMPAIGN_ID = uuid4()


@pytest.fixture
def hub():
    random.seed(1)
    return EventHub()


def add_subscriber(hub, role=Role.VOLUNTEER):
    subscriber = Subscriber(uuid4(), uuid4(), {CAMPAIGN_ID: role})
    hub.add_subscriber(subscriber)
    return subscriber


def route_event(hub, *, ids=(), user_ids=None, **values):
    event = Event(topic=EventTopic.VOTERS, campaign_id=CAMPAIGN_ID, ids=ids)
    hub.route_envelope(
        EventEnvelope(event=event, user_ids=user_ids, includes_managers=True, **values)
    )


def pop_events(subscriber):
    return subscriber.pop_permitted_events(time.monotonic())


def count_recipients_per_second(subscribers):
    start_time = time.monotonic()
    return [
        sum(len(subscriber.pop_permitted_events(start_time + second)) for subscriber in subscribers)
        for second in range(MAX_SPREAD_SECONDS + 1)
    ]


def test_events_of_one_topic_are_coalesced(hub):
    manager = add_subscriber(hub, Role.MANAGER)
    voter_ids = {uuid4() for _ in range(50)}

    for voter_id in voter_ids:
        route_event(hub, ids=[voter_id])

    [event] = pop_events(manager)
    assert set(event.ids) == voter_ids


def test_coalesced_event_has_no_ids_above_the_limit(hub):
    manager = add_subscriber(hub, Role.MANAGER)

    for _ in range(MAX_IDS_PER_EVENT + 5):
        route_event(hub, ids=[uuid4()])

    assert [event.ids for event in pop_events(manager)] == [[]]


@pytest.mark.parametrize("id_counts", [(0, 1), (1, 0)])
def test_coalesced_event_has_no_ids_if_one_part_has_none(hub, id_counts):
    manager = add_subscriber(hub, Role.MANAGER)

    for id_count in id_counts:
        route_event(hub, ids=[uuid4()] * id_count)

    assert [event.ids for event in pop_events(manager)] == [[]]


def test_coalesced_event_is_not_own_if_another_session_contributed(hub):
    volunteer = add_subscriber(hub)

    route_event(hub, origin_session_id=uuid4())
    route_event(hub, origin_session_id=volunteer.user_session_id)

    assert [event.is_own for event in pop_events(volunteer)] == [False]


def test_small_audience_is_not_delayed(hub):
    volunteers = [add_subscriber(hub) for _ in range(CLIENTS_PER_SECOND)]

    route_event(hub)

    assert count_recipients_per_second(volunteers)[0] == CLIENTS_PER_SECOND


def test_campaign_wide_event_is_spread_over_500_volunteers(hub):
    volunteers = [add_subscriber(hub) for _ in range(500)]

    route_event(hub)

    recipient_counts = count_recipients_per_second(volunteers)
    assert sum(recipient_counts) == 500
    assert max(recipient_counts) <= 2 * CLIENTS_PER_SECOND


def test_manager_is_not_delayed_by_a_large_audience(hub):
    manager = add_subscriber(hub, Role.MANAGER)
    for _ in range(500):
        add_subscriber(hub)

    route_event(hub)

    assert len(pop_events(manager)) == 1


def test_ready_messages_of_simultaneous_connections_are_spread(hub):
    subscribers = [add_subscriber(hub) for _ in range(10 * CLIENTS_PER_SECOND + 1)]

    assert subscribers[-1].ready_at - subscribers[0].ready_at == pytest.approx(10, abs=1)


def test_promoted_subscriber_receives_manager_events(hub):
    subscriber = add_subscriber(hub)
    hub.set_roles(subscriber, {CAMPAIGN_ID: Role.MANAGER})

    route_event(hub, user_ids=[])

    assert len(pop_events(subscriber)) == 1


def test_removed_subscriber_receives_nothing(hub):
    subscriber = add_subscriber(hub)
    hub.remove_subscriber(subscriber)

    route_event(hub)

    assert pop_events(subscriber) == []
