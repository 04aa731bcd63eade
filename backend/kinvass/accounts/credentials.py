"""Password hashing, and password verification under the limits on failed attempts."""

from dataclasses import dataclass

from limits import RateLimitItemPerHour, RateLimitItemPerMinute
from passlib.context import CryptContext
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kinvass.accounts.models import User
from kinvass.rate_limits import RateLimiter, RateLimitRule

PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt"])

FAILURES_PER_CLIENT = RateLimitRule(
    "password_failures_per_client",
    RateLimitItemPerMinute(10, multiples=15),
    "That's 10 wrong passwords in 15 minutes. Try again later, or reset your password.",
)
FAILURES_PER_ACCOUNT = RateLimitRule(
    "password_failures_per_account",
    RateLimitItemPerHour(100),
    "This account had 100 wrong passwords in an hour. Try again later, or reset your password.",
)


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(password)


def lock_credentials(session: Session, *, email: str) -> User | None:
    """Serialize the password checks and changes for `email`, and block its user's deletion.

    The lock is advisory so that it also applies to an address without an account.
    """
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))
    return session.scalar(
        select(User)
        .where(User.email == email)
        .with_for_update(read=True, key_share=True)
        .execution_options(populate_existing=True)
    )


@dataclass(frozen=True)
class PasswordVerifier:
    rate_limiter: RateLimiter
    client_address: str | None

    def authenticate_user(self, session: Session, *, email: str, password: str) -> User | None:
        """Return the user with these credentials, or count a failure and return None."""
        quotas = [
            (FAILURES_PER_CLIENT, f"{email}/{self.client_address}"),
            (FAILURES_PER_ACCOUNT, email),
        ]
        # Lock first: concurrent attempts must not all pass the check before one is counted.
        user = lock_credentials(session, email=email)
        for rule, key in quotas:
            self.rate_limiter.require_quota(rule, key)

        # With hash=None, passlib verifies a dummy hash, so an unknown address takes as long.
        if PASSWORD_CONTEXT.verify(password, user.password_hash if user else None):
            return user

        for rule, key in quotas:
            self.rate_limiter.consume_quota(rule, key)
        return None
