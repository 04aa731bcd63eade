"""The LISTEN connection through which this process receives the events of all processes."""

import asyncio
import logging

import psycopg
from pydantic import ValidationError
from sqlalchemy import URL

from kinvass.events.hub import EventHub
from kinvass.events.publisher import EVENT_CHANNEL
from kinvass.events.schemas import EventEnvelope

RECONNECT_DELAY_SECONDS = 1
LISTENER_APPLICATION_NAME = "kinvass_event_listener"

logger = logging.getLogger(__name__)


async def listen_for_events(hub: EventHub, database_url: URL) -> None:
    """Run until cancelled, and reconnect after every database error."""
    while True:
        try:
            await _forward_events(hub, database_url)
        except psycopg.Error as error:
            logger.warning("LISTEN connection failed, reconnecting: %s", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _forward_events(hub: EventHub, database_url: URL) -> None:
    connection = await psycopg.AsyncConnection.connect(
        database_url.set(drivername="postgresql").render_as_string(hide_password=False),
        autocommit=True,
        application_name=LISTENER_APPLICATION_NAME,
        connect_timeout=10,
        # The connection only receives, so TCP keepalives must detect an unreachable server.
        keepalives_idle=15,
        keepalives_interval=5,
        keepalives_count=3,
    )
    async with connection:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")
        hub.resynchronize_subscribers()
        async for notify in connection.notifies():
            try:
                hub.route_envelope(EventEnvelope.model_validate_json(notify.payload))
            except ValidationError as error:
                # During a rolling deployment, a newer process can publish an unknown topic.
                logger.warning("Ignored an invalid event payload: %s", error)
