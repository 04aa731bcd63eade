"""Route dependencies that authenticate the caller."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kinvass.accounts.credentials import PasswordVerifier
from kinvass.accounts.models import UserSession
from kinvass.accounts.sessions import authenticate_token
from kinvass.config import SettingsDependency
from kinvass.database import SessionDependency
from kinvass.errors import UnauthorizedError
from kinvass.events.publisher import set_event_origin
from kinvass.rate_limits import RateLimiterDependency

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_user_session(
    session: SessionDependency, settings: SettingsDependency, credentials: Credentials
) -> UserSession:
    if credentials is None:
        raise UnauthorizedError("Sign in to continue.")
    user_session = authenticate_token(session, token=credentials.credentials, settings=settings)
    set_event_origin(session, user_session_id=user_session.id)
    return user_session


CurrentUserSession = Annotated[UserSession, Depends(get_user_session)]


async def get_user_id(user_session: CurrentUserSession) -> UUID:
    return user_session.user_id


CurrentUserId = Annotated[UUID, Depends(get_user_id)]


async def get_password_verifier(
    request: Request, rate_limiter: RateLimiterDependency
) -> PasswordVerifier:
    return PasswordVerifier(rate_limiter, request.client.host if request.client else None)


PasswordVerifierDependency = Annotated[PasswordVerifier, Depends(get_password_verifier)]
