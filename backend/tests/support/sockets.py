"""WebSocket clients of a server process."""

import json
from contextlib import contextmanager

from websockets.sync.client import connect

RECEIVE_TIMEOUT_SECONDS = 15


def open_socket(server):
    return connect(f"{server.url.replace('http', 'ws', 1)}/events", proxy=None)


@contextmanager
def open_authenticated_socket(server, actor):
    with open_socket(server) as socket:
        socket.send(json.dumps({"token": actor.token}))
        assert receive_message(socket) == {"type": "ready"}
        yield socket


def receive_message(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_events_until(socket, topic):
    """Return the events by topic, up to and including the first message that has `topic`."""
    events_by_topic = {}
    while topic not in events_by_topic:
        events = receive_message(socket).get("events", [])
        events_by_topic |= {event["topic"]: event for event in events}
    return events_by_topic
