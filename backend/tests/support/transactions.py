from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from tests.support.concurrency import wait_until

IS_BLOCKING_ANOTHER_SESSION = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def send_during_transaction(builder, *, write, send_request):
    """Call `write(session)`, commit once `send_request()` waits for it, and return the response."""
    with ThreadPoolExecutor(1) as executor:
        with builder.begin_session() as session:
            write(session)
            session.flush()
            response = executor.submit(send_request)
            wait_until(lambda: response.done() or session.scalar(IS_BLOCKING_ANOTHER_SESSION))
        return response.result()
