from contextlib import AbstractContextManager

from sqlalchemy import Connection
from sqlalchemy.orm import Session


def begin_autonomous_transaction(session: Session) -> AbstractContextManager[Connection]:
    """Begin a transaction that commits independently of `session`, on a second connection.

    The connection can come from the pool's overflow, so keep the transaction short. It must not
    wait for a row that `session` has locked.
    """
    return session.get_bind().engine.begin()
