"""Password reset with a code that is sent by mail."""

import hmac
from datetime import timedelta

from fastapi.concurrency import run_in_threadpool
from limits import RateLimitItemPerHour
from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from kinvass.accounts.autonomous_transaction import begin_autonomous_transaction
from kinvass.accounts.credentials import hash_password, lock_credentials
from kinvass.accounts.mail import send_mail
from kinvass.accounts.models import PasswordReset, User
from kinvass.accounts.schemas import PasswordResetRequest, SessionResponse
from kinvass.accounts.sessions import revoke_all_sessions, start_session
from kinvass.clock import get_now
from kinvass.config import Settings
from kinvass.database import Database
from kinvass.errors import InvalidInputError
from kinvass.random_codes import generate_code
from kinvass.rate_limits import RateLimitRule

RESET_CODE_LENGTH = 8
RESET_CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPTS = 5

RESET_REQUESTS_PER_ACCOUNT = RateLimitRule(
    "reset_requests_per_account",
    RateLimitItemPerHour(5),
    "You can ask for 5 codes an hour. Use the latest one, or try again later.",
)

MAIL_SUBJECT = "Reset your Kinvass password"
MAIL_TEMPLATE = """\
Enter this code in Kinvass to choose a new password:

    {reset_code}

It works once, for {lifetime_minutes} minutes. Don't share it with anyone.

If you didn't ask for it, ignore this e-mail. Your password hasn't changed.
"""


async def send_reset_code(database: Database, *, email: str, settings: Settings) -> None:
    """Mail a new code if `email` has an account.

    Run it after the response, whose duration must not reveal whether the account exists.
    """
    async with database.begin_session() as session:
        reset_code = await run_in_threadpool(_replace_reset_code, session, email, settings)
    if reset_code is None:
        return
    text = MAIL_TEMPLATE.format(reset_code=reset_code, lifetime_minutes=RESET_CODE_LIFETIME_MINUTES)
    await send_mail(recipient=email, subject=MAIL_SUBJECT, text=text, settings=settings)


def reset_password(
    session: Session, *, body: PasswordResetRequest, settings: Settings
) -> SessionResponse:
    """Set the password, revoke every session, and start a new one for the caller."""
    user = lock_credentials(session, email=body.email)
    stored_hash = _consume_attempt(session, body.email)
    submitted_hash = _hash_reset_code(body.reset_code, settings)
    if user is None or stored_hash is None or not hmac.compare_digest(stored_hash, submitted_hash):
        raise InvalidInputError(
            "That code is wrong or has expired. Check it, or ask for a new one.",
            error_code="invalid_reset_code",
            field_name="resetCode",
        )
    replace_password(session, user=user, password=body.password)
    revoke_all_sessions(session, user_id=user.id)
    return start_session(session, user=user, settings=settings)


def replace_password(session: Session, *, user: User, password: str) -> None:
    """Store the hash of `password`, and invalidate the user's reset code."""
    user.password_hash = hash_password(password)
    session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))


def _replace_reset_code(session: Session, email: str, settings: Settings) -> str | None:
    user = lock_credentials(session, email=email)
    if user is None:
        return None
    reset_code = generate_code(RESET_CODE_LENGTH)
    session.merge(
        PasswordReset(
            user_id=user.id,
            code_hash=_hash_reset_code(reset_code, settings),
            expires_at=get_now() + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES),
            failed_attempt_count=0,
        )
    )
    return reset_code


def _consume_attempt(session: Session, email: str) -> str | None:
    """Count an attempt as failed in advance. Return the code's hash if it is still usable."""
    # A wrong code raises, which rolls back the request's own transaction.
    with begin_autonomous_transaction(session) as connection:
        return connection.scalar(
            update(PasswordReset)
            .where(
                PasswordReset.user_id == User.id,
                User.email == email,
                PasswordReset.expires_at > get_now(),
                PasswordReset.failed_attempt_count < MAX_FAILED_ATTEMPTS,
            )
            .values(failed_attempt_count=PasswordReset.failed_attempt_count + 1)
            .returning(PasswordReset.code_hash)
        )


def _hash_reset_code(reset_code: str, settings: Settings) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"reset_code:{reset_code}".encode(), "sha256").hexdigest()
