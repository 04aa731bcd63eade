"""Row locks that precede a change to a campaign, its members or its elections."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kinvass.access import (
    CampaignAccess,
    get_campaign_access,
    lock_campaign_access,
    require_manager,
)
from kinvass.accounts.models import User
from kinvass.accounts.sessions import INVALID_SESSION_MESSAGE
from kinvass.errors import UnauthorizedError


def lock_manager_access(session: Session, *, user_id: UUID, campaign_id: UUID) -> CampaignAccess:
    """Refuse a volunteer without waiting for the campaign lock, and recheck the role under it."""
    require_manager(get_campaign_access(session, user_id=user_id, campaign_id=campaign_id))
    access = lock_campaign_access(session, user_id=user_id, campaign_id=campaign_id)
    require_manager(access)
    return access


def lock_user_against_deletion(session: Session, *, user_id: UUID) -> None:
    """Call this before inserting a membership, so that an account deletion cannot miss it."""
    statement = select(User.id).where(User.id == user_id).with_for_update(read=True, key_share=True)
    if session.scalar(statement) is None:
        raise UnauthorizedError(INVALID_SESSION_MESSAGE)
