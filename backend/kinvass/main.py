"""The application factory: `uvicorn kinvass.main:create_app --factory`."""

import gc
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from kinvass.accounts.router import router as accounts_router
from kinvass.campaigns.router import router as campaigns_router
from kinvass.config import Settings
from kinvass.dashboard.router import router as dashboard_router
from kinvass.database import Database
from kinvass.elections.router import router as elections_router
from kinvass.error_responses import ErrorResponse, register_error_handlers
from kinvass.events.router import router as events_router
from kinvass.exports.router import router as exports_router
from kinvass.health import router as health_router
from kinvass.imports.router import router as imports_router
from kinvass.matches.router import router as matches_router
from kinvass.members.router import router as members_router
from kinvass.middleware import BodyLimitMiddleware, NoStoreMiddleware
from kinvass.notifications.router import router as notifications_router
from kinvass.outreach.router import router as outreach_router
from kinvass.rate_limits import RateLimiter
from kinvass.restrictions.router import router as restrictions_router
from kinvass.tasks.router import router as tasks_router
from kinvass.voters.router import router as voters_router
from kinvass.working_set.router import router as working_set_router

ROUTERS = [
    accounts_router,
    campaigns_router,
    members_router,
    elections_router,
    # /voters/import and /voters/export must precede /voters/{voter_id}.
    imports_router,
    exports_router,
    voters_router,
    restrictions_router,
    tasks_router,
    outreach_router,
    working_set_router,
    matches_router,
    notifications_router,
    dashboard_router,
    events_router,
    health_router,
]


@asynccontextmanager
async def dispose_database_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.database.engine.dispose()


def create_unconfigured_app() -> FastAPI:
    """Return the routes without settings, which is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="Kinvass",
        version=version("kinvass"),
        lifespan=dispose_database_on_shutdown,
        responses={code: {"model": ErrorResponse} for code in ("4XX", "5XX")},
        # The app's generated hook names derive from the operation IDs.
        generate_unique_id_function=lambda route: route.name,
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=2000, compresslevel=1)
    app.add_middleware(NoStoreMiddleware)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    app = create_unconfigured_app()
    app.state.settings = settings
    app.state.database = Database(settings.database_url)
    app.state.rate_limiter = RateLimiter(settings.rate_limit_storage_url)
    _tune_interpreter()
    return app


def _tune_interpreter() -> None:
    # Exclude the loaded modules from full collections, each of which otherwise takes over 100 ms.
    gc.freeze()
    # At the default of 700 allocations, collections repeatedly traverse the rows of an import.
    gc.set_threshold(50_000)
    # While an import parses, other requests wait this long for the GIL after each database call.
    sys.setswitchinterval(0.0005)
