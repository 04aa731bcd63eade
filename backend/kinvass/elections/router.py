from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kinvass.access import get_campaign_access
from kinvass.accounts.dependencies import CurrentUserId
from kinvass.database import SessionDependency
from kinvass.elections import service
from kinvass.elections.schemas import (
    ElectionCreateRequest,
    ElectionListQuery,
    ElectionListResponse,
    ElectionResponse,
    ElectionUpdateRequest,
)

router = APIRouter(tags=["elections"])


@router.get("/elections")
def list_elections(
    session: SessionDependency, user_id: CurrentUserId, query: Annotated[ElectionListQuery, Query()]
) -> ElectionListResponse:
    access = get_campaign_access(session, user_id=user_id, campaign_id=query.campaign_id)
    elections = service.list_elections(session, access=access)
    return ElectionListResponse.model_validate({"items": elections})


@router.post("/elections", status_code=HTTPStatus.CREATED)
def create_election(
    session: SessionDependency, user_id: CurrentUserId, body: ElectionCreateRequest
) -> ElectionResponse:
    election = service.create_election(session, user_id=user_id, body=body)
    return ElectionResponse.model_validate(election)


@router.put("/elections/{election_id}")
def update_election(
    session: SessionDependency,
    user_id: CurrentUserId,
    election_id: UUID,
    body: ElectionUpdateRequest,
) -> ElectionResponse:
    election = service.update_election(session, user_id=user_id, election_id=election_id, body=body)
    return ElectionResponse.model_validate(election)
