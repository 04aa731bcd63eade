from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinvass.access import CampaignAccess, get_campaign_access
from kinvass.campaigns.invite_codes import generate_invite_code, normalize_invite_code
from kinvass.campaigns.models import Campaign, Membership, MembershipStatus, Role
from kinvass.campaigns.schemas import (
    CampaignListResponse,
    CampaignRequest,
    CampaignResponse,
    RemovedCampaign,
)
from kinvass.elections.schemas import ElectionResponse
from kinvass.elections.service import list_elections
from kinvass.errors import NotFoundError
from kinvass.events.publisher import publish_campaign_event, publish_user_event
from kinvass.events.schemas import EventTopic


def list_campaigns(session: Session, *, user_id: UUID) -> CampaignListResponse:
    rows = session.execute(
        select(Campaign, Membership)
        .join(Membership)
        .where(Membership.user_id == user_id)
        .order_by(Membership.joined_at)
    )
    response = CampaignListResponse(items=[], removed_campaigns=[])
    for campaign, membership in rows.all():
        if membership.status == MembershipStatus.ACTIVE:
            access = CampaignAccess(campaign, membership)
            response.items.append(build_campaign_response(session, access))
        else:
            response.removed_campaigns.append(RemovedCampaign.model_validate(campaign))
    return response


def create_campaign(session: Session, *, user_id: UUID, body: CampaignRequest) -> CampaignResponse:
    campaign = Campaign(
        **body.model_dump(), invite_code=generate_invite_code(session), created_by=user_id
    )
    session.add(campaign)
    session.flush()
    membership = Membership(campaign_id=campaign.id, user_id=user_id, role=Role.MANAGER)
    session.add(membership)
    publish_user_event(session, user_id=user_id, topic=EventTopic.CAMPAIGNS)
    return build_campaign_response(session, CampaignAccess(campaign, membership))


def join_campaign(session: Session, *, user_id: UUID, invite_code: str) -> CampaignResponse:
    campaign = session.scalar(
        select(Campaign).where(Campaign.invite_code == normalize_invite_code(invite_code))
    )
    if campaign is None:
        raise NotFoundError("No campaign has that code.", field_name="inviteCode")
    session.execute(
        insert(Membership)
        .values(campaign_id=campaign.id, user_id=user_id, role=Role.VOLUNTEER)
        .on_conflict_do_nothing()
    )
    access = get_campaign_access(session, user_id=user_id, campaign_id=campaign.id)
    publish_user_event(session, user_id=user_id, topic=EventTopic.CAMPAIGNS)
    publish_campaign_event(
        session, campaign_id=campaign.id, topic=EventTopic.MEMBERS, volunteer_ids=[]
    )
    return build_campaign_response(session, access)


def build_campaign_response(session: Session, access: CampaignAccess) -> CampaignResponse:
    campaign = access.campaign
    elections = list_elections(session, access=access)
    return CampaignResponse(
        id=campaign.id,
        name=campaign.name,
        region_code=campaign.region_code,
        time_zone=campaign.time_zone,
        role=access.membership.role,
        invite_code=campaign.invite_code if access.is_manager else None,
        is_joining_open=campaign.is_joining_open,
        elections=[ElectionResponse.model_validate(election) for election in elections],
    )
