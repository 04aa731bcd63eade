"""Queries over matches that other domains share."""

from uuid import UUID

from sqlalchemy import Select, or_, select

from kinvass.matches.models import ContactMatch, MatchStatus
from kinvass.voters.filters import IS_CONTACTABLE
from kinvass.voters.models import Voter

# Suggestions are a work list, so they omit voters who are not contactable.
IS_MATCH_LISTED = or_(ContactMatch.status != MatchStatus.SUGGESTED, IS_CONTACTABLE)


def select_matches(*, user_id: UUID, election_id: UUID) -> Select[ContactMatch]:
    return (
        select(ContactMatch)
        .join(ContactMatch.voter)
        .where(ContactMatch.user_id == user_id, Voter.election_id == election_id, IS_MATCH_LISTED)
    )
