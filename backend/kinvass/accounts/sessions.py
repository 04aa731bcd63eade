"""Session tokens: JWTs that refer to a revocable session row."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy.orm import Session

from kinvass.accounts.models import UserSession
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
    user_session = session.get(UserSession, UUID(claims["sid"]))
    if user_session is None or now - user_session.last_used_at > SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError(INVALID_SESSION_MESSAGE)
    if now - user_session.last_used_at > LAST_USED_UPDATE_INTERVAL:
        user_session.last_used_at = now
    return user_session


def revoke_session(session: Session, *, user_session: UserSession) -> None:
    session.delete(user_session)
    publish_user_event(session, user_id=user_session.user_id, topic=EventTopic.ACCOUNTS)


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), JWT_ALGORITHM)
