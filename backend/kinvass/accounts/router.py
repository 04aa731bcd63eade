from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from kinvass import offboarding
from kinvass.accounts import password_reset, service, sessions
from kinvass.accounts.dependencies import (
    CurrentUserId,
    CurrentUserSession,
    PasswordVerifierDependency,
)
from kinvass.accounts.schemas import (
    AccountUpdateRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
    ResetCodeRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
    SoleManagerCampaignListResponse,
    UserResponse,
)
from kinvass.config import SettingsDependency
from kinvass.database import DatabaseDependency, SessionDependency
from kinvass.rate_limits import RateLimiterDependency

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup", status_code=HTTPStatus.CREATED)
def sign_up(
    session: SessionDependency, settings: SettingsDependency, body: SignUpRequest
) -> SessionResponse:
    return service.sign_up(session, body=body, settings=settings)


@router.post("/auth/login")
def sign_in(
    session: SessionDependency,
    settings: SettingsDependency,
    verifier: PasswordVerifierDependency,
    body: SignInRequest,
) -> SessionResponse:
    return service.sign_in(session, body=body, verifier=verifier, settings=settings)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(session: SessionDependency, user_session: CurrentUserSession) -> None:
    sessions.revoke_session(session, user_session=user_session)


@router.post("/auth/reset-request", status_code=HTTPStatus.NO_CONTENT)
def request_reset_code(
    database: DatabaseDependency,
    settings: SettingsDependency,
    rate_limiter: RateLimiterDependency,
    background_tasks: BackgroundTasks,
    body: ResetCodeRequest,
) -> None:
    rate_limiter.consume_quota(password_reset.RESET_REQUESTS_PER_ACCOUNT, body.email)
    background_tasks.add_task(
        password_reset.send_reset_code, database, email=body.email, settings=settings
    )


@router.post("/auth/reset")
def reset_password(
    session: SessionDependency, settings: SettingsDependency, body: PasswordResetRequest
) -> SessionResponse:
    return password_reset.reset_password(session, body=body, settings=settings)


@router.get("/account")
def get_account(session: SessionDependency, user_id: CurrentUserId) -> UserResponse:
    return service.get_account(session, user_id=user_id)


@router.patch("/account")
def update_account(
    session: SessionDependency, user_id: CurrentUserId, body: AccountUpdateRequest
) -> UserResponse:
    return service.change_display_name(session, user_id=user_id, display_name=body.display_name)


@router.put("/account/password", status_code=HTTPStatus.NO_CONTENT)
def change_password(
    session: SessionDependency,
    user_session: CurrentUserSession,
    verifier: PasswordVerifierDependency,
    body: PasswordChangeRequest,
) -> None:
    service.change_password(session, user_session=user_session, body=body, verifier=verifier)


@router.get("/account/sole-manager-campaigns", tags=["campaigns"])
def list_sole_manager_campaigns(
    session: SessionDependency, user_id: CurrentUserId
) -> SoleManagerCampaignListResponse:
    """List the campaigns that block the deletion of the caller's account."""
    campaigns = offboarding.list_sole_manager_campaigns(session, user_id=user_id)
    return SoleManagerCampaignListResponse.model_validate({"items": campaigns})


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(session: SessionDependency, user_id: CurrentUserId) -> None:
    offboarding.delete_account(session, user_id=user_id)
