from http import HTTPStatus

from fastapi import APIRouter

from kinvass.accounts.dependencies import CurrentUserId
from kinvass.campaigns import service
from kinvass.campaigns.schemas import (
    CampaignListResponse,
    CampaignRequest,
    CampaignResponse,
    JoinRequest,
)
from kinvass.database import SessionDependency

router = APIRouter(tags=["campaigns"])


@router.get("/campaigns")
def list_campaigns(session: SessionDependency, user_id: CurrentUserId) -> CampaignListResponse:
    return service.list_campaigns(session, user_id=user_id)


@router.post("/campaigns", status_code=HTTPStatus.CREATED)
def create_campaign(
    session: SessionDependency, user_id: CurrentUserId, body: CampaignRequest
) -> CampaignResponse:
    return service.create_campaign(session, user_id=user_id, body=body)


@router.post("/campaigns/join")
def join_campaign(
    session: SessionDependency, user_id: CurrentUserId, body: JoinRequest
) -> CampaignResponse:
    return service.join_campaign(session, user_id=user_id, invite_code=body.invite_code)
