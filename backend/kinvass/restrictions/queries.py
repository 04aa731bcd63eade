"""Restriction statements that other domains build on."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select

from kinvass.elections.models import Election
from kinvass.restrictions.models import WrongNumber
from kinvass.voters.models import Voter


def select_pending_wrong_numbers(election_id: UUID) -> Select[WrongNumber]:
    """Select the unreviewed reports about numbers that voters of the election still have."""
    has_reported_number = and_(
        Voter.campaign_id == WrongNumber.campaign_id,
        Voter.person_key == WrongNumber.person_key,
        Voter.phone_e164 == WrongNumber.phone_e164,
    )
    return (
        select(WrongNumber)
        .join(Voter, has_reported_number)
        .where(Voter.election_id == election_id, ~WrongNumber.is_confirmed)
    )


def build_person_condition(campaign_id: UUID, person_key: str) -> ColumnElement[bool]:
    """Match one person's voter rows in every election, through the index on election and key."""
    election_ids = select(Election.id).where(Election.campaign_id == campaign_id)
    return and_(Voter.election_id.in_(election_ids), Voter.person_key == person_key)
