"""The periodic check for due tasks, which every server process runs."""

import asyncio
import logging

from fastapi.concurrency import run_in_threadpool

from kinvass.database import Database
from kinvass.notifications.due_tasks import notify_due_tasks

CHECK_INTERVAL_SECONDS = 60

logger = logging.getLogger(__name__)


async def check_due_tasks_periodically(database: Database) -> None:
    """Run until cancelled. A failed check is repeated after CHECK_INTERVAL_SECONDS."""
    while True:
        try:
            await run_in_threadpool(_check_due_tasks, database)
        except Exception:
            logger.exception("The due task check failed")
        await asyncio.sleep(CHECK_INTERVAL_SECONDS)


def _check_due_tasks(database: Database) -> None:
    with database.session_factory.begin() as session:
        notify_due_tasks(session)
