"""Translation of a VoterFilter to SQL."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func

from kinvass.access import ElectionAccess
from kinvass.clock import get_day_start
from kinvass.restrictions.models import DoNotContact
from kinvass.voters.models import Voter
from kinvass.voters.schemas import UNKNOWN_SUPPORT_LEVEL, ClaimStatus, VoterFilter
from kinvass.voters.search import build_search_condition

IS_CLAIMED = Voter.claimed_by.is_not(None)
IS_CONTACTED = Voter.contact_count > 0
IS_DO_NOT_CONTACT = exists().where(
    DoNotContact.campaign_id == Voter.campaign_id, DoNotContact.person_key == Voter.person_key
)
# Only contactable voters appear on work lists.
IS_CONTACTABLE = and_(~Voter.has_voted, ~IS_DO_NOT_CONTACT)


def build_voter_condition(access: ElectionAccess, voter_filter: VoterFilter) -> ColumnElement[bool]:
    """Return the WHERE condition for the voters of `access.election` that match `voter_filter`."""
    return and_(
        Voter.election_id == access.election.id, *_generate_conditions(access, voter_filter)
    )


def _generate_conditions(
    access: ElectionAccess, voter_filter: VoterFilter
) -> Iterator[ColumnElement[bool]]:
    yield build_search_condition(voter_filter.search, access.campaign.region_code)
    if voter_filter.precinct:
        yield Voter.precinct.in_(voter_filter.precinct)
    if voter_filter.support_level:
        support_level = func.coalesce(Voter.support_level, UNKNOWN_SUPPORT_LEVEL)
        yield support_level.in_(voter_filter.support_level)
    if voter_filter.claim_status:
        yield _build_claim_condition(voter_filter.claim_status, access.user_id)
    if voter_filter.last_result:
        yield Voter.last_result == voter_filter.last_result
    if voter_filter.last_contact_before:
        day_start = get_day_start(voter_filter.last_contact_before, access.campaign.time_zone)
        yield Voter.last_contact_at < day_start

    boolean_filters: list[tuple[bool | None, ColumnElement[bool]]] = [
        (voter_filter.is_contacted, IS_CONTACTED),
        (voter_filter.has_phone, Voter.phone_e164.is_not(None)),
        (voter_filter.is_priority, Voter.is_priority.expression),
        (voter_filter.has_voted, Voter.has_voted.expression),
        (voter_filter.is_do_not_contact, IS_DO_NOT_CONTACT),
    ]
    for expected_value, condition in boolean_filters:
        if expected_value is not None:
            yield condition if expected_value else ~condition


def _build_claim_condition(claim_status: ClaimStatus, user_id: UUID) -> ColumnElement[bool]:
    match claim_status:
        case ClaimStatus.UNCLAIMED:
            return ~IS_CLAIMED
        case ClaimStatus.CLAIMED:
            return IS_CLAIMED
        case ClaimStatus.MINE:
            return Voter.claimed_by == user_id
        case ClaimStatus.STALE:
            return Voter.is_claim_stale.expression
