"""The lock that precedes a new membership."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kinvass.accounts.models import User
from kinvass.accounts.sessions import INVALID_SESSION_MESSAGE
from kinvass.errors import UnauthorizedError


def lock_user_against_deletion(session: Session, *, user_id: UUID) -> None:
    """Call this before inserting a membership, so that an account deletion cannot miss it."""
    statement = select(User.id).where(User.id == user_id).with_for_update(read=True, key_share=True)
    if session.scalar(statement) is None:
        raise UnauthorizedError(INVALID_SESSION_MESSAGE)
