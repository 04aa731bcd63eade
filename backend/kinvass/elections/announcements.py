"""The election_update notifications."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kinvass.campaigns.models import Membership, MembershipStatus
from kinvass.elections.models import Election, ElectionStatus
from kinvass.notifications.delivery import notify_users
from kinvass.notifications.models import NotificationType


def announce_election(session: Session, *, election: Election, author_id: UUID, title: str) -> None:
    """Notify every active member of the campaign except `author_id`."""
    member_ids = session.scalars(
        select(Membership.user_id).where(
            Membership.campaign_id == election.campaign_id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.user_id != author_id,
        )
    ).all()
    notify_users(
        session,
        user_ids=member_ids,
        election=election,
        notification_type=NotificationType.ELECTION_UPDATE,
        title=title,
        body=_describe_election(election),
        ref_id=election.id,
    )


def _describe_election(election: Election) -> str:
    if election.status == ElectionStatus.CLOSED:
        return "Its tasks and claims are now read-only."
    election_date = election.election_date
    return f"Election day is {election_date:%A, %B} {election_date.day}, {election_date.year}."
