from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from kinvass.random_codes import normalize_code
from kinvass.schema_base import Name, RequestModel, ResponseModel

# bcrypt's input limit.
MAX_PASSWORD_BYTES = 72


def _normalize_email(text: str) -> str:
    try:
        return validate_email(text.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise ValueError("Enter a valid e-mail address.") from error


def _reject_long_password(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(
            f"Use at most {MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji."
        )
    return password


Email = Annotated[str, Field(min_length=1, max_length=254), AfterValidator(_normalize_email)]
Password = Annotated[str, Field(min_length=1), AfterValidator(_reject_long_password)]
NewPassword = Annotated[str, Field(min_length=8), AfterValidator(_reject_long_password)]
ResetCode = Annotated[str, Field(min_length=1, max_length=20), AfterValidator(normalize_code)]


class SignUpRequest(RequestModel):
    email: Email
    password: NewPassword
    display_name: Name


class SignInRequest(RequestModel):
    email: Email
    password: Password


class ResetCodeRequest(RequestModel):
    email: Email


class PasswordResetRequest(RequestModel):
    email: Email
    reset_code: ResetCode
    password: NewPassword


class AccountUpdateRequest(RequestModel):
    display_name: Name


class PasswordChangeRequest(RequestModel):
    current_password: Password
    new_password: NewPassword


class UserResponse(ResponseModel):
    id: UUID
    email: str
    display_name: str
    created_at: datetime


class SessionResponse(ResponseModel):
    token: str
    user: UserResponse


class SoleManagerCampaignResponse(ResponseModel):
    id: UUID
    name: str


class SoleManagerCampaignListResponse(ResponseModel):
    items: list[SoleManagerCampaignResponse]
