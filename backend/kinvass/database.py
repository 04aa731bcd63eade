"""The connection pool and the per-request transaction."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy import create_engine, text
from sqlalchemy.orm import Session, sessionmaker

POOL_SIZE = 15
LOCK_TIMEOUT_MS = 8000
# Retries of a query with a bad plan would otherwise occupy every connection indefinitely.
STATEMENT_TIMEOUT_MS = 30_000
EXTEND_STATEMENT_TIMEOUT = text("SET LOCAL statement_timeout = '30min'")
# The default random_page_cost assumes a spinning disk, and prefers table scans to index lookups.
PLANNER_OPTIONS = "-c random_page_cost=1.1 -c jit=off"


class Database:
    def __init__(self, database_url: str) -> None:
        timeouts = f"-c lock_timeout={LOCK_TIMEOUT_MS} -c statement_timeout={STATEMENT_TIMEOUT_MS}"
        self.engine = create_engine(
            database_url,
            pool_size=POOL_SIZE,
            pool_pre_ping=True,
            # Bound parameters hold voter data and phone hashes, which must not reach the log.
            hide_parameters=True,
            connect_args={"options": f"{timeouts} -c timezone=UTC {PLANNER_OPTIONS}"},
        )
        self.session_factory = sessionmaker(self.engine, expire_on_commit=False)
        # Without the semaphore, requests that wait for a connection occupy every worker thread
        # while the requests that hold a connection wait for a thread.
        self._semaphore = asyncio.Semaphore(POOL_SIZE)

    @asynccontextmanager
    async def begin_session(self) -> AsyncIterator[Session]:
        """Yield a session that commits on success and rolls back on an exception."""
        transaction = contextmanager_in_threadpool(self.session_factory.begin())
        async with self._semaphore, transaction as session:
            yield session


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


DatabaseDependency = Annotated[Database, Depends(get_database)]


async def provide_session(database: DatabaseDependency) -> AsyncIterator[Session]:
    async with database.begin_session() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is never a 2xx.
SessionDependency = Annotated[Session, Depends(provide_session, scope="function")]
