from http import HTTPStatus

from fastapi import APIRouter

from kinvass.accounts.dependencies import CurrentUserId
from kinvass.database import SessionDependency
from kinvass.elections import service
from kinvass.elections.schemas import ElectionCreateRequest, ElectionResponse

router = APIRouter(tags=["elections"])


@router.post("/elections", status_code=HTTPStatus.CREATED)
def create_election(
    session: SessionDependency, user_id: CurrentUserId, body: ElectionCreateRequest
) -> ElectionResponse:
    election = service.create_election(session, user_id=user_id, body=body)
    return ElectionResponse.model_validate(election)
