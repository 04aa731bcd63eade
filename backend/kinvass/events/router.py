from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from kinvass.config import SettingsDependency
from kinvass.database import DatabaseDependency
from kinvass.errors import UnauthorizedError
from kinvass.events.background import run_in_background
from kinvass.events.hub import EventHub
from kinvass.events.listener import listen_for_events
from kinvass.events.stream import EventStream

INVALID_SESSION_CLOSE_CODE = 4401


@asynccontextmanager
async def run_event_listener(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.event_hub = EventHub()
    async with run_in_background(listen_for_events(hub, app.state.database.engine.url)):
        yield


router = APIRouter(tags=["events"], lifespan=run_event_listener)


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, database: DatabaseDependency, settings: SettingsDependency
) -> None:
    stream = EventStream(websocket, websocket.app.state.event_hub, database, settings)
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            await stream.serve_client()
        except UnauthorizedError:
            await websocket.close(INVALID_SESSION_CLOSE_CODE)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, 'Expected {"token": "..."}')
        except OperationalError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
