from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from kinvass import offboarding
from kinvass.accounts.dependencies import CurrentUserId
from kinvass.campaigns import invitations, service
from kinvass.campaigns.schemas import (
    CampaignCreateRequest,
    CampaignDeletionQuery,
    CampaignListResponse,
    CampaignRequest,
    CampaignResponse,
    JoiningRequest,
    JoinRequest,
)
from kinvass.database import SessionDependency
from kinvass.rate_limits import RateLimiterDependency

router = APIRouter(tags=["campaigns"])


@router.get("/campaigns")
def list_campaigns(session: SessionDependency, user_id: CurrentUserId) -> CampaignListResponse:
    return service.list_campaigns(session, user_id=user_id)


@router.post("/campaigns", status_code=HTTPStatus.CREATED)
def create_campaign(
    session: SessionDependency, user_id: CurrentUserId, body: CampaignCreateRequest
) -> CampaignResponse:
    """A replayed `clientId` updates and returns the campaign that it created."""
    access = service.create_campaign(session, user_id=user_id, body=body)
    return service.build_campaign_response(session, access)


@router.post("/campaigns/join")
def join_campaign(
    session: SessionDependency,
    user_id: CurrentUserId,
    request: Request,
    rate_limiter: RateLimiterDependency,
    body: JoinRequest,
) -> CampaignResponse:
    access = invitations.join_campaign(
        session,
        user_id=user_id,
        invite_code=body.invite_code,
        client_address=request.client.host if request.client else None,
        rate_limiter=rate_limiter,
    )
    return service.build_campaign_response(session, access)


@router.put("/campaigns/{campaign_id}")
def update_campaign(
    session: SessionDependency, user_id: CurrentUserId, campaign_id: UUID, body: CampaignRequest
) -> CampaignResponse:
    access = service.update_campaign(session, user_id=user_id, campaign_id=campaign_id, body=body)
    return service.build_campaign_response(session, access)


@router.delete("/campaigns/{campaign_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_campaign(
    session: SessionDependency,
    user_id: CurrentUserId,
    campaign_id: UUID,
    query: Annotated[CampaignDeletionQuery, Query()],
) -> None:
    service.delete_campaign(session, user_id=user_id, campaign_id=campaign_id, name=query.name)


@router.post("/campaigns/{campaign_id}/invite-code")
def regenerate_invite_code(
    session: SessionDependency, user_id: CurrentUserId, campaign_id: UUID
) -> CampaignResponse:
    access = invitations.regenerate_invite_code(session, user_id=user_id, campaign_id=campaign_id)
    return service.build_campaign_response(session, access)


@router.put("/campaigns/{campaign_id}/joining")
def set_joining(
    session: SessionDependency, user_id: CurrentUserId, campaign_id: UUID, body: JoiningRequest
) -> CampaignResponse:
    access = invitations.set_joining(
        session, user_id=user_id, campaign_id=campaign_id, is_joining_open=body.is_joining_open
    )
    return service.build_campaign_response(session, access)


@router.post("/campaigns/{campaign_id}/leave", status_code=HTTPStatus.NO_CONTENT)
def leave_campaign(session: SessionDependency, user_id: CurrentUserId, campaign_id: UUID) -> None:
    offboarding.leave_campaign(session, user_id=user_id, campaign_id=campaign_id)
