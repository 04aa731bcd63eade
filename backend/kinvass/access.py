"""Membership and role checks.

Readers call `get_*_access`. Writers call `lock_*_access`, which returns the state as it is under
the lock. Locks are taken in the order campaign, membership, election, task, voter.

Exclusive locks use `key_share=True` (FOR NO KEY UPDATE), which does not block foreign key checks.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session

from kinvass.campaigns.models import Campaign, Membership, MembershipStatus, Role
from kinvass.database import EXTEND_STATEMENT_TIMEOUT
from kinvass.elections.models import Election, ElectionStatus
from kinvass.errors import ConflictError, ForbiddenError, NotFoundError

SELECT_CAMPAIGN_ACCESS = (
    select(Campaign, Membership)
    .join(Membership)
    .where(Campaign.id == bindparam("campaign_id"), Membership.user_id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)
SELECT_ELECTION_ACCESS = (
    select(Campaign, Membership, Election)
    .join_from(Campaign, Membership)
    .join_from(Campaign, Election)
    .where(Election.id == bindparam("election_id"), Membership.user_id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)
LOCK_CAMPAIGN = (
    select(Campaign.id)
    .where(Campaign.id == bindparam("campaign_id"))
    .with_for_update(key_share=True)
)
LOCK_MEMBERSHIP = SELECT_ELECTION_ACCESS.with_for_update(of=Membership, key_share=True)
LOCK_ELECTION_FOR_SHARE = (
    select(Election)
    .where(Election.id == bindparam("election_id"))
    .with_for_update(read=True)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class CampaignAccess:
    campaign: Campaign
    membership: Membership

    @property
    def user_id(self) -> UUID:
        return self.membership.user_id

    @property
    def is_manager(self) -> bool:
        return self.membership.role == Role.MANAGER


@dataclass(frozen=True)
class ElectionAccess(CampaignAccess):
    election: Election


def get_campaign_access(session: Session, *, user_id: UUID, campaign_id: UUID) -> CampaignAccess:
    parameters = {"user_id": user_id, "campaign_id": campaign_id}
    row = session.execute(SELECT_CAMPAIGN_ACCESS, parameters).one_or_none()
    if row is None:
        raise NotFoundError
    access = CampaignAccess(*row)
    require_active_membership(access.membership)
    return access


def lock_campaign_access(session: Session, *, user_id: UUID, campaign_id: UUID) -> CampaignAccess:
    """Serialize the campaign's bulk writers and all changes to its members and elections."""
    get_campaign_access(session, user_id=user_id, campaign_id=campaign_id)
    _lock_campaign(session, campaign_id)
    return get_campaign_access(session, user_id=user_id, campaign_id=campaign_id)


def lock_manager_access(session: Session, *, user_id: UUID, campaign_id: UUID) -> CampaignAccess:
    """Refuse a volunteer without waiting for the campaign lock, and recheck the role under it."""
    require_manager(get_campaign_access(session, user_id=user_id, campaign_id=campaign_id))
    access = lock_campaign_access(session, user_id=user_id, campaign_id=campaign_id)
    require_manager(access)
    return access


def get_election_access(session: Session, *, user_id: UUID, election_id: UUID) -> ElectionAccess:
    return _load_election_access(session, SELECT_ELECTION_ACCESS, user_id, election_id)


def lock_election_access(session: Session, *, user_id: UUID, election_id: UUID) -> ElectionAccess:
    """Serialize the member's writes, and block their removal and a change of election status."""
    access = _load_election_access(session, LOCK_MEMBERSHIP, user_id, election_id)
    # This refreshes `access.election`.
    session.execute(LOCK_ELECTION_FOR_SHARE, {"election_id": election_id}).one()
    return access


def lock_bulk_access(session: Session, *, user_id: UUID, election_id: UUID) -> ElectionAccess:
    """Admit a manager who writes many rows of an unclosed election, one at a time per campaign."""
    access = get_election_access(session, user_id=user_id, election_id=election_id)
    require_manager(access)
    _lock_campaign(session, access.campaign.id)
    access = get_election_access(session, user_id=user_id, election_id=election_id)
    require_manager(access)
    require_unclosed_election(access.election)
    return access


def require_active_membership(membership: Membership) -> None:
    if membership.status == MembershipStatus.REMOVED:
        raise ForbiddenError("You were removed from this campaign", error_code="member_removed")


def require_manager(access: CampaignAccess) -> None:
    if not access.is_manager:
        raise ForbiddenError("Only a manager can do this.", error_code="manager_required")


def require_unclosed_election(election: Election) -> None:
    if election.status == ElectionStatus.CLOSED:
        raise ConflictError(
            "This election is closed, so it can't be changed.", error_code="election_closed"
        )


def _lock_campaign(session: Session, campaign_id: UUID) -> None:
    # The holder can copy or delete every voter of the campaign in one statement.
    session.execute(EXTEND_STATEMENT_TIMEOUT)
    session.execute(LOCK_CAMPAIGN, {"campaign_id": campaign_id})


def _load_election_access(
    session: Session,
    statement: Select[Campaign, Membership, Election],
    user_id: UUID,
    election_id: UUID,
) -> ElectionAccess:
    row = session.execute(statement, {"user_id": user_id, "election_id": election_id}).one_or_none()
    if row is None:
        raise NotFoundError
    access = ElectionAccess(*row)
    require_active_membership(access.membership)
    return access
