"""A manager's actions on members. `member_id` is the member's user ID."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kinvass.access import get_campaign_access, lock_manager_access, require_manager
from kinvass.campaigns.invite_codes import generate_invite_code
from kinvass.campaigns.models import Membership, MembershipStatus, Role
from kinvass.errors import ConflictError, NotFoundError
from kinvass.members.events import publish_membership_events
from kinvass.members.queries import select_members_with_counts
from kinvass.members.schemas import MemberListResponse, MemberResponse
from kinvass.offboarding import release_member_data, require_another_manager


def list_members(session: Session, *, user_id: UUID, campaign_id: UUID) -> MemberListResponse:
    require_manager(get_campaign_access(session, user_id=user_id, campaign_id=campaign_id))
    rows = session.execute(select_members_with_counts(campaign_id))
    return MemberListResponse(items=[MemberResponse.model_validate(row) for row in rows])


def set_member_role(
    session: Session, *, user_id: UUID, campaign_id: UUID, member_id: UUID, role: Role
) -> None:
    access = lock_manager_access(session, user_id=user_id, campaign_id=campaign_id)
    membership = _lock_membership(session, campaign_id=campaign_id, member_id=member_id)
    if membership.status == MembershipStatus.REMOVED:
        raise ConflictError("Restore this member first.", error_code="member_inactive")
    if member_id == user_id and role == Role.VOLUNTEER:
        require_another_manager(session, access=access)

    membership.role = role
    publish_membership_events(session, campaign_id=campaign_id, user_id=member_id)


def remove_member(session: Session, *, user_id: UUID, campaign_id: UUID, member_id: UUID) -> None:
    access = lock_manager_access(session, user_id=user_id, campaign_id=campaign_id)
    if member_id == user_id:
        raise ConflictError("To remove yourself, leave the campaign.", error_code="self_removal")
    membership = _lock_membership(session, campaign_id=campaign_id, member_id=member_id)
    if membership.status == MembershipStatus.REMOVED:
        return

    release_member_data(session, membership=membership)
    membership.status = MembershipStatus.REMOVED
    membership.role = Role.VOLUNTEER
    # The member knows the current code, and could join again with another account.
    access.campaign.invite_code = generate_invite_code(session)
    publish_membership_events(session, campaign_id=campaign_id, user_id=member_id)


def restore_member(session: Session, *, user_id: UUID, campaign_id: UUID, member_id: UUID) -> None:
    lock_manager_access(session, user_id=user_id, campaign_id=campaign_id)
    membership = _lock_membership(session, campaign_id=campaign_id, member_id=member_id)
    membership.status = MembershipStatus.ACTIVE
    publish_membership_events(session, campaign_id=campaign_id, user_id=member_id)


def _lock_membership(session: Session, *, campaign_id: UUID, member_id: UUID) -> Membership:
    membership = session.scalar(
        select(Membership)
        .filter_by(campaign_id=campaign_id, user_id=member_id)
        .with_for_update(key_share=True)
    )
    if membership is None:
        raise NotFoundError("This person is no longer in the campaign.")
    return membership
