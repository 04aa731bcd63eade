"""The end of a membership or of an account, under the last-manager rule."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from kinvass.access import CampaignAccess, lock_campaign_access
from kinvass.accounts.models import User
from kinvass.campaigns.models import Campaign, Membership
from kinvass.errors import ConflictError
from kinvass.events.publisher import publish_user_event
from kinvass.events.schemas import EventTopic
from kinvass.matches.models import ContactMatch
from kinvass.members.events import publish_membership_events
from kinvass.members.queries import IS_SOLE_MANAGER
from kinvass.notifications.models import Notification
from kinvass.tasks.assignments import remove_member_assignments
from kinvass.voters.claims import release_member_claims


def leave_campaign(session: Session, *, user_id: UUID, campaign_id: UUID) -> None:
    access = lock_campaign_access(session, user_id=user_id, campaign_id=campaign_id)
    require_another_manager(session, access=access)
    _delete_membership(session, membership=access.membership)


def delete_account(session: Session, *, user_id: UUID) -> None:
    """Delete the user. Foreign keys delete their sessions and anonymize their outreach."""
    _leave_all_campaigns(session, user_id=user_id)
    # The user row is locked last, because a running write of the user holds its membership lock
    # while it references that row. The second pass covers a campaign joined in the meantime.
    session.execute(select(User.id).where(User.id == user_id).with_for_update())
    _leave_all_campaigns(session, user_id=user_id)
    session.execute(delete(User).where(User.id == user_id))
    publish_user_event(session, user_id=user_id, topic=EventTopic.ACCOUNTS)


def list_sole_manager_campaigns(session: Session, *, user_id: UUID) -> Sequence[Campaign]:
    return session.scalars(
        select(Campaign)
        .join(Membership)
        .where(Membership.user_id == user_id, IS_SOLE_MANAGER)
        .order_by(Campaign.name)
    ).all()


def require_another_manager(session: Session, *, access: CampaignAccess) -> None:
    """Raise ConflictError if `access` is the only manager's. Requires the campaign lock."""
    statement = select(Membership.id).where(Membership.id == access.membership.id, IS_SOLE_MANAGER)
    if session.scalar(statement):
        raise ConflictError(
            f"You're the only manager of {access.campaign.name}. "
            "Promote another member to manager first, or delete the campaign.",
            error_code="last_manager",
        )


def release_member_data(session: Session, *, membership: Membership) -> None:
    """Release the member's claims and delete their open assignments, matches and notifications.

    Requires the campaign lock and the membership lock.
    """
    campaign_id, user_id = membership.campaign_id, membership.user_id
    remove_member_assignments(session, campaign_id=campaign_id, user_id=user_id)
    release_member_claims(session, campaign_id=campaign_id, user_id=user_id)
    session.execute(delete(ContactMatch).filter_by(campaign_id=campaign_id, user_id=user_id))
    session.execute(delete(Notification).filter_by(campaign_id=campaign_id, user_id=user_id))


def _leave_all_campaigns(session: Session, *, user_id: UUID) -> None:
    # The ID order prevents a deadlock between two deletions that share several campaigns.
    campaigns = session.scalars(
        select(Campaign)
        .join(Membership)
        .where(Membership.user_id == user_id)
        .order_by(Campaign.id)
        .with_for_update(of=Campaign, key_share=True)
    ).all()
    # A separate statement reads the memberships as they are under the locks.
    rows = session.execute(
        select(Campaign, Membership)
        .join(Membership)
        .where(
            Membership.user_id == user_id, Campaign.id.in_([campaign.id for campaign in campaigns])
        )
    )
    accesses = [CampaignAccess(*row) for row in rows]
    for access in accesses:
        require_another_manager(session, access=access)
    for access in accesses:
        _delete_membership(session, membership=access.membership)


def _delete_membership(session: Session, *, membership: Membership) -> None:
    # The DELETE takes the membership lock, so a running claim commits before claims are released.
    session.delete(membership)
    session.flush()
    release_member_data(session, membership=membership)
    publish_membership_events(
        session, campaign_id=membership.campaign_id, user_id=membership.user_id
    )
