from passlib.hash import bcrypt
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinvass.accounts.models import User
from kinvass.accounts.schemas import SessionResponse, SignInRequest, SignUpRequest, UserResponse
from kinvass.accounts.sessions import create_session_token
from kinvass.config import Settings
from kinvass.errors import ConflictError, UnauthorizedError


def sign_up(session: Session, *, body: SignUpRequest, settings: Settings) -> SessionResponse:
    password_hash = bcrypt.hash(body.password)
    user = session.scalar(
        insert(User)
        .values(email=body.email, display_name=body.display_name, password_hash=password_hash)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ConflictError(
            "That e-mail already has an account.", error_code="email_taken", field_name="email"
        )
    return _start_session(session, user=user, settings=settings)


def sign_in(session: Session, *, body: SignInRequest, settings: Settings) -> SessionResponse:
    user = session.scalar(select(User).where(User.email == body.email))
    if user is None or not bcrypt.verify(body.password, user.password_hash):
        raise UnauthorizedError(
            "That e-mail and password don't match.",
            error_code="invalid_credentials",
            field_name="password",
        )
    return _start_session(session, user=user, settings=settings)


def _start_session(session: Session, *, user: User, settings: Settings) -> SessionResponse:
    token = create_session_token(session, user_id=user.id, settings=settings)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))
