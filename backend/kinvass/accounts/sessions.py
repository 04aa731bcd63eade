"""Session tokens: JWTs that refer to a revocable session row."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.orm import Session

from kinvass.accounts.autonomous_transaction import begin_autonomous_transaction
from kinvass.accounts.models import User, UserSession
from kinvass.accounts.schemas import SessionResponse, UserResponse
from kinvass.clock import get_now
from kinvass.config import Settings
from kinvass.errors import UnauthorizedError
from kinvass.events.publisher import publish_user_event
from kinvass.events.schemas import EventTopic

JWT_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=30)
# Limits the writes to `last_used_at` to one per interval.
LAST_USED_UPDATE_INTERVAL = timedelta(hours=1)
INVALID_SESSION_MESSAGE = "You were signed out. Sign in again."
SELECT_USER_SESSION = select(UserSession).where(UserSession.id == bindparam("session_id"))


def start_session(session: Session, *, user: User, settings: Settings) -> SessionResponse:
    """Create a session for `user`, and delete their expired ones."""
    is_expired = UserSession.last_used_at < get_now() - SESSION_IDLE_TIMEOUT
    session.execute(delete(UserSession).where(UserSession.user_id == user.id, is_expired))
    token = create_session_token(session, user_id=user.id, settings=settings)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


def create_session_token(session: Session, *, user_id: UUID, settings: Settings) -> str:
    user_session = UserSession(user_id=user_id)
    session.add(user_session)
    session.flush()
    claims = {"sid": str(user_session.id)}
    return jwt.encode(claims, _load_signing_key(settings), JWT_ALGORITHM)


def authenticate_token(session: Session, *, token: str, settings: Settings) -> UserSession:
    try:
        claims = jwt.decode(token, _load_signing_key(settings), [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(INVALID_SESSION_MESSAGE) from error

    now = get_now()
    user_session = session.scalar(SELECT_USER_SESSION, {"session_id": UUID(claims["sid"])})
    if user_session is None or now - user_session.last_used_at > SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError(INVALID_SESSION_MESSAGE)
    if now - user_session.last_used_at > LAST_USED_UPDATE_INTERVAL:
        _update_last_used_at(session, user_session)
    return user_session


def revoke_session(session: Session, *, user_session: UserSession) -> None:
    _revoke_sessions(session, user_session.user_id, UserSession.id == user_session.id)


def revoke_other_sessions(session: Session, *, user_session: UserSession) -> None:
    _revoke_sessions(session, user_session.user_id, UserSession.id != user_session.id)


def revoke_all_sessions(session: Session, *, user_id: UUID) -> None:
    _revoke_sessions(session, user_id)


def _revoke_sessions(session: Session, user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    session.execute(delete(UserSession).where(UserSession.user_id == user_id, *conditions))
    publish_user_event(session, user_id=user_id, topic=EventTopic.ACCOUNTS)


def _update_last_used_at(session: Session, user_session: UserSession) -> None:
    # SKIP LOCKED: a locked row is being revoked or updated by another request.
    unlocked_id = (
        select(UserSession.id)
        .where(UserSession.id == user_session.id)
        .with_for_update(skip_locked=True)
        .scalar_subquery()
    )
    # In the request's own transaction, the row lock would block a sign-out for a whole import.
    with begin_autonomous_transaction(session) as connection:
        connection.execute(
            update(UserSession).where(UserSession.id == unlocked_id).values(last_used_at=get_now())
        )


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), JWT_ALGORITHM)
