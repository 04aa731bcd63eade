"""The WebSocket protocol. The client sends its token, and from then on only the server sends."""

import asyncio
import time
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.orm import Session

from kinvass.accounts.models import UserSession
from kinvass.accounts.sessions import authenticate_token
from kinvass.campaigns.models import Membership, MembershipStatus, Role
from kinvass.config import Settings
from kinvass.database import Database
from kinvass.events.hub import EventHub, Subscriber
from kinvass.events.schemas import AuthenticationMessage, EventsMessage, ReadyMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10
# Events that arrive within this interval share a message.
FLUSH_INTERVAL_SECONDS = 0.25
# JavaScript cannot observe WebSocket pings, so the app needs messages to detect a dead socket.
HEARTBEAT_INTERVAL_SECONDS = 20


@dataclass
class EventStream:
    websocket: WebSocket
    hub: EventHub
    database: Database
    settings: Settings

    async def serve_client(self) -> None:
        """Send events until the client disconnects, or raise UnauthorizedError."""
        token = await self._receive_token()
        async with self.database.begin_session() as session:
            user_session = await run_in_threadpool(self._get_user_session, session, token)
        subscriber = Subscriber(user_session.user_id, user_session.id)
        # Roles are loaded after subscribing, so that a concurrent removal is not missed.
        self.hub.add_subscriber(subscriber)
        disconnection = asyncio.create_task(self.websocket.receive())
        disconnection.add_done_callback(lambda _: subscriber.wakeup.set())
        try:
            await self._send_messages(subscriber, token, disconnection)
        finally:
            disconnection.cancel()
            self.hub.remove_subscriber(subscriber)

    async def _receive_token(self) -> str:
        message = await asyncio.wait_for(self.websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return AuthenticationMessage.model_validate_json(message.get("text") or "").token

    async def _send_messages(
        self, subscriber: Subscriber, token: str, disconnection: asyncio.Task[object]
    ) -> None:
        last_sent_at = time.monotonic()
        while not disconnection.done():
            subscriber.wakeup.clear()
            while subscriber.needs_authorization:
                await self._authorize_subscriber(subscriber, token)

            now = time.monotonic()
            events = subscriber.pop_permitted_events(now)
            if subscriber.ready_at is not None and subscriber.ready_at <= now:
                subscriber.ready_at = None
                await self._send_message(ReadyMessage())
            if events or now - last_sent_at >= HEARTBEAT_INTERVAL_SECONDS:
                last_sent_at = now
                await self._send_message(EventsMessage(events=events))
            if subscriber.is_idle:
                heartbeat_delay = last_sent_at + HEARTBEAT_INTERVAL_SECONDS - now
                with suppress(TimeoutError):
                    async with asyncio.timeout(heartbeat_delay):
                        await subscriber.wakeup.wait()
            await asyncio.sleep(FLUSH_INTERVAL_SECONDS)

    async def _send_message(self, message: ReadyMessage | EventsMessage) -> None:
        await self.websocket.send_text(message.model_dump_json(by_alias=True))

    async def _authorize_subscriber(self, subscriber: Subscriber, token: str) -> None:
        # Cleared first: an event that arrives during the query must cause another query.
        subscriber.needs_authorization = False
        async with self.database.begin_session() as session:
            roles_by_campaign_id = await run_in_threadpool(self._load_roles, session, token)
        self.hub.set_roles(subscriber, roles_by_campaign_id)

    def _get_user_session(self, session: Session, token: str) -> UserSession:
        return authenticate_token(session, token=token, settings=self.settings)

    def _load_roles(self, session: Session, token: str) -> dict[UUID, Role]:
        memberships = session.execute(
            select(Membership.campaign_id, Membership.role).where(
                Membership.user_id == self._get_user_session(session, token).user_id,
                Membership.status == MembershipStatus.ACTIVE,
            )
        )
        return {membership.campaign_id: membership.role for membership in memberships}
