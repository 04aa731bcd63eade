from uuid import UUID
from zlib import crc32

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from kinvass.access import CampaignAccess, lock_manager_access
from kinvass.campaigns.invite_codes import generate_invite_code
from kinvass.campaigns.locks import lock_user_against_deletion
from kinvass.campaigns.models import Campaign, Membership, MembershipStatus, Role
from kinvass.campaigns.schemas import (
    CampaignCreateRequest,
    CampaignListResponse,
    CampaignRequest,
    CampaignResponse,
    RemovedCampaign,
)
from kinvass.elections.schemas import ElectionResponse
from kinvass.elections.service import list_elections
from kinvass.errors import InvalidInputError
from kinvass.events.publisher import publish_campaign_event, publish_user_event
from kinvass.events.schemas import EventTopic
from kinvass.voters.identity import normalize_text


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


def create_campaign(
    session: Session, *, user_id: UUID, body: CampaignCreateRequest
) -> CampaignAccess:
    # A concurrent replay waits here and then finds the campaign. Locking the user's row instead
    # would reverse the lock order of an account deletion.
    session.execute(select(func.pg_advisory_xact_lock(crc32(user_id.bytes))))
    replayed_campaign_id = body.client_id and session.scalar(
        select(Membership.campaign_id).filter_by(user_id=user_id, client_id=body.client_id)
    )
    if replayed_campaign_id:
        return update_campaign(
            session, user_id=user_id, campaign_id=replayed_campaign_id, body=body
        )

    lock_user_against_deletion(session, user_id=user_id)
    campaign = Campaign(
        **body.model_dump(exclude={"client_id"}),
        invite_code=generate_invite_code(session),
        created_by=user_id,
    )
    session.add(campaign)
    session.flush()
    membership = Membership(
        campaign_id=campaign.id, user_id=user_id, role=Role.MANAGER, client_id=body.client_id
    )
    session.add(membership)
    publish_user_event(session, user_id=user_id, topic=EventTopic.CAMPAIGNS)
    return CampaignAccess(campaign, membership)


def update_campaign(
    session: Session, *, user_id: UUID, campaign_id: UUID, body: CampaignRequest
) -> CampaignAccess:
    access = lock_manager_access(session, user_id=user_id, campaign_id=campaign_id)
    access.campaign.name = body.name
    access.campaign.region_code = body.region_code
    access.campaign.time_zone = body.time_zone
    publish_campaign_event(session, campaign_id=campaign_id, topic=EventTopic.CAMPAIGNS)
    return access


def delete_campaign(session: Session, *, user_id: UUID, campaign_id: UUID, name: str) -> None:
    access = lock_manager_access(session, user_id=user_id, campaign_id=campaign_id)
    # Keyboards differ in their capitalization and apostrophes.
    if normalize_text(name) != normalize_text(access.campaign.name):
        raise InvalidInputError("That isn't the campaign's name.", field_name="name")

    # Deleting the memberships first waits for the members' running writes and refuses later ones.
    member_ids = session.scalars(
        delete(Membership)
        .where(Membership.campaign_id == campaign_id)
        .returning(Membership.user_id)
    ).all()
    session.execute(delete(Campaign).where(Campaign.id == campaign_id))
    for member_id in member_ids:
        publish_user_event(session, user_id=member_id, topic=EventTopic.CAMPAIGNS)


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
