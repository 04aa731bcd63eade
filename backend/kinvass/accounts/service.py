from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinvass.accounts.credentials import PasswordVerifier, hash_password
from kinvass.accounts.models import User, UserSession
from kinvass.accounts.password_reset import replace_password
from kinvass.accounts.schemas import (
    PasswordChangeRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
    UserResponse,
)
from kinvass.accounts.sessions import INVALID_SESSION_MESSAGE, revoke_other_sessions, start_session
from kinvass.campaigns.models import Membership
from kinvass.config import Settings
from kinvass.errors import ConflictError, InvalidInputError, UnauthorizedError
from kinvass.events.publisher import publish_campaign_event, publish_user_event
from kinvass.events.schemas import EventTopic


def sign_up(session: Session, *, body: SignUpRequest, settings: Settings) -> SessionResponse:
    password_hash = hash_password(body.password)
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
    return start_session(session, user=user, settings=settings)


def sign_in(
    session: Session, *, body: SignInRequest, verifier: PasswordVerifier, settings: Settings
) -> SessionResponse:
    user = verifier.authenticate_user(session, email=body.email, password=body.password)
    if user is None:
        raise UnauthorizedError(
            "That e-mail and password don't match.",
            error_code="invalid_credentials",
            field_name="password",
        )
    return start_session(session, user=user, settings=settings)


def get_account(session: Session, *, user_id: UUID) -> UserResponse:
    return UserResponse.model_validate(_require_user(session.get(User, user_id)))


def change_display_name(session: Session, *, user_id: UUID, display_name: str) -> UserResponse:
    statement = update(User).where(User.id == user_id).values(display_name=display_name)
    user = _require_user(session.scalar(statement.returning(User)))
    publish_user_event(session, user_id=user_id, topic=EventTopic.ACCOUNTS)
    for campaign_id in session.scalars(select(Membership.campaign_id).filter_by(user_id=user_id)):
        publish_campaign_event(
            session, campaign_id=campaign_id, topic=EventTopic.MEMBERS, volunteer_ids=[]
        )
    return UserResponse.model_validate(user)


def change_password(
    session: Session,
    *,
    user_session: UserSession,
    body: PasswordChangeRequest,
    verifier: PasswordVerifier,
) -> None:
    email = get_account(session, user_id=user_session.user_id).email
    user = verifier.authenticate_user(session, email=email, password=body.current_password)
    if user is None:
        # Not a 401, which would tell the client that its session has ended.
        raise InvalidInputError(
            "That isn't your current password.",
            error_code="invalid_credentials",
            field_name="currentPassword",
        )
    replace_password(session, user=user, password=body.new_password)
    revoke_other_sessions(session, user_session=user_session)


def _require_user(user: User | None) -> User:
    """`user` is None if the account was deleted after the request was authenticated."""
    if user is None:
        raise UnauthorizedError(INVALID_SESSION_MESSAGE)
    return user
