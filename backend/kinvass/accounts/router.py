from http import HTTPStatus

from fastapi import APIRouter

from kinvass.accounts import service, sessions
from kinvass.accounts.dependencies import CurrentUserSession
from kinvass.accounts.schemas import SessionResponse, SignInRequest, SignUpRequest
from kinvass.config import SettingsDependency
from kinvass.database import SessionDependency

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup", status_code=HTTPStatus.CREATED)
def sign_up(
    session: SessionDependency, settings: SettingsDependency, body: SignUpRequest
) -> SessionResponse:
    return service.sign_up(session, body=body, settings=settings)


@router.post("/auth/login")
def sign_in(
    session: SessionDependency, settings: SettingsDependency, body: SignInRequest
) -> SessionResponse:
    return service.sign_in(session, body=body, settings=settings)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(session: SessionDependency, user_session: CurrentUserSession) -> None:
    sessions.revoke_session(session, user_session=user_session)
