"""Joining by invite code, and the manager's controls over it."""

from uuid import UUID

from limits import RateLimitItemPerHour
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinvass.access import CampaignAccess, lock_manager_access
from kinvass.campaigns.invite_codes import generate_invite_code
from kinvass.campaigns.locks import lock_user_against_deletion
from kinvass.campaigns.models import Campaign, Membership, MembershipStatus, Role
from kinvass.errors import ForbiddenError, NotFoundError
from kinvass.events.publisher import publish_campaign_event
from kinvass.events.schemas import EventTopic
from kinvass.members.events import publish_membership_events
from kinvass.rate_limits import RateLimiter, RateLimitRule

USER_FAILURE_RULE = RateLimitRule(
    name="invite_code_failures_per_user",
    limit=RateLimitItemPerHour(10),
    message="You've reached the limit of 10 wrong codes an hour. Try again later.",
)
ADDRESS_FAILURE_RULE = RateLimitRule(
    name="invite_code_failures_per_address",
    limit=RateLimitItemPerHour(200),
    message="This network has reached the limit of 200 wrong codes an hour. Try mobile data.",
)


def join_campaign(
    session: Session,
    *,
    user_id: UUID,
    invite_code: str,
    client_address: str | None,
    rate_limiter: RateLimiter,
) -> CampaignAccess:
    """Only unknown codes consume quota, so any number of users can join from one address."""
    rate_limiter.require_quota(USER_FAILURE_RULE, user_id)
    rate_limiter.require_quota(ADDRESS_FAILURE_RULE, client_address)
    # FOR KEY SHARE blocks the campaign's deletion, but does not wait for a running import.
    campaign = session.scalar(
        select(Campaign)
        .where(Campaign.invite_code == invite_code)
        .with_for_update(read=True, key_share=True)
    )
    if campaign is None:
        rate_limiter.consume_quota(USER_FAILURE_RULE, user_id)
        rate_limiter.consume_quota(ADDRESS_FAILURE_RULE, client_address)
        raise NotFoundError(
            "No campaign has that code. Ask your manager for the current one.",
            field_name="inviteCode",
        )

    if campaign.is_joining_open:
        _insert_missing_membership(session, campaign_id=campaign.id, user_id=user_id)
    membership = session.scalar(
        select(Membership).filter_by(campaign_id=campaign.id, user_id=user_id)
    )
    if membership is None:
        raise ForbiddenError(
            "This campaign isn't taking new volunteers right now.",
            error_code="joining_closed",
            field_name="inviteCode",
        )
    if membership.status == MembershipStatus.REMOVED:
        raise ForbiddenError(
            "You were removed from this campaign. Ask a manager to restore you.",
            error_code="member_removed",
            field_name="inviteCode",
        )
    return CampaignAccess(campaign, membership)


def regenerate_invite_code(session: Session, *, user_id: UUID, campaign_id: UUID) -> CampaignAccess:
    access = lock_manager_access(session, user_id=user_id, campaign_id=campaign_id)
    access.campaign.invite_code = generate_invite_code(session)
    _publish_to_managers(session, campaign_id=campaign_id)
    return access


def set_joining(
    session: Session, *, user_id: UUID, campaign_id: UUID, is_joining_open: bool
) -> CampaignAccess:
    access = lock_manager_access(session, user_id=user_id, campaign_id=campaign_id)
    access.campaign.is_joining_open = is_joining_open
    _publish_to_managers(session, campaign_id=campaign_id)
    return access


def _insert_missing_membership(session: Session, *, campaign_id: UUID, user_id: UUID) -> None:
    lock_user_against_deletion(session, user_id=user_id)
    inserted_id = session.scalar(
        insert(Membership)
        .values(campaign_id=campaign_id, user_id=user_id, role=Role.VOLUNTEER)
        .on_conflict_do_nothing()
        .returning(Membership.id)
    )
    if inserted_id:
        publish_membership_events(session, campaign_id=campaign_id, user_id=user_id)


def _publish_to_managers(session: Session, *, campaign_id: UUID) -> None:
    publish_campaign_event(
        session, campaign_id=campaign_id, topic=EventTopic.CAMPAIGNS, volunteer_ids=[]
    )
