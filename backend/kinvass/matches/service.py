"""Review of a user's own matches. No function reads or writes another user's."""

from collections import Counter
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.orm import Session, selectinload

from kinvass.access import get_election_access, lock_election_access, require_unclosed_election
from kinvass.errors import NotFoundError
from kinvass.events.publisher import publish_user_event
from kinvass.events.schemas import EventTopic
from kinvass.matches.models import ContactMatch, MatchStatus
from kinvass.matches.queries import select_matches
from kinvass.matches.schemas import MatchListQuery, MatchPage, MatchResponse, MatchSummary
from kinvass.pagination import fetch_page
from kinvass.voters.claims import claim_voter
from kinvass.voters.models import Voter


def list_matches(session: Session, *, user_id: UUID, query: MatchListQuery) -> MatchPage:
    get_election_access(session, user_id=user_id, election_id=query.election_id)
    statement = select_matches(user_id=user_id, election_id=query.election_id)
    if query.status:
        statement = statement.where(ContactMatch.status == query.status)
    row_page = fetch_page(
        session,
        statement.options(selectinload(ContactMatch.voter)),
        sort_columns=[ContactMatch.sort_key, ContactMatch.id],
        query=query,
        has_sort_index=False,
    )
    return MatchPage.model_validate(row_page)


def get_match_summary(session: Session, *, user_id: UUID, election_id: UUID) -> MatchSummary:
    get_election_access(session, user_id=user_id, election_id=election_id)
    status_counts = session.execute(
        select_matches(user_id=user_id, election_id=election_id)
        .with_only_columns(ContactMatch.status, func.count())
        .group_by(ContactMatch.status)
    )
    counts_by_status = Counter(dict(status_counts.all()))
    voter_exists = exists().where(Voter.election_id == election_id)
    has_voters, has_phone_numbers = session.execute(
        select(voter_exists, voter_exists.where(Voter.phone_hash.is_not(None)))
    ).one()
    return MatchSummary(
        suggested_count=counts_by_status[MatchStatus.SUGGESTED],
        confirmed_count=counts_by_status[MatchStatus.CONFIRMED],
        dismissed_count=counts_by_status[MatchStatus.DISMISSED],
        has_voters=has_voters,
        has_phone_numbers=has_phone_numbers,
    )


def set_match_status(
    session: Session, *, user_id: UUID, match_id: UUID, status: MatchStatus
) -> MatchResponse:
    """CONFIRMED claims the voter, or raises and changes nothing. No status releases a claim."""
    match = _lock_match(session, user_id=user_id, match_id=match_id)
    if status == MatchStatus.CONFIRMED:
        claim_voter(session, user_id=user_id, voter_id=match.voter_id)
    match.status = status
    publish_match_event(session, user_id=user_id, campaign_id=match.campaign_id)
    return MatchResponse.model_validate(match)


def delete_matches(session: Session, *, user_id: UUID) -> None:
    """Delete the user's matches in every campaign, closed elections included. Claims are kept."""
    campaign_ids = session.scalars(
        delete(ContactMatch)
        .where(ContactMatch.user_id == user_id)
        .returning(ContactMatch.campaign_id)
    )
    for campaign_id in set(campaign_ids):
        publish_match_event(session, user_id=user_id, campaign_id=campaign_id)


def publish_match_event(session: Session, *, user_id: UUID, campaign_id: UUID) -> None:
    publish_user_event(session, user_id=user_id, topic=EventTopic.MATCHES, campaign_id=campaign_id)


def _lock_match(session: Session, *, user_id: UUID, match_id: UUID) -> ContactMatch:
    election_id = session.scalar(
        select(Voter.election_id).join(ContactMatch).where(ContactMatch.id == match_id)
    )
    if election_id is None:
        raise NotFoundError
    access = lock_election_access(session, user_id=user_id, election_id=election_id)
    match = session.scalar(
        select(ContactMatch)
        .where(ContactMatch.id == match_id, ContactMatch.user_id == user_id)
        .with_for_update(of=ContactMatch)
    )
    if match is None:
        raise NotFoundError
    require_unclosed_election(access.election)
    return match
