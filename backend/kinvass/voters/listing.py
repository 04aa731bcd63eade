"""The voter list and its precincts."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kinvass.access import get_election_access
from kinvass.pagination import fetch_page
from kinvass.voters.filters import build_voter_condition
from kinvass.voters.models import Voter
from kinvass.voters.schemas import PrecinctListResponse, PrecinctSummary, VoterListQuery, VoterPage

# A wrong column mapping can give every voter a precinct of their own.
MAX_PRECINCTS = 5000


def list_voters(session: Session, *, user_id: UUID, query: VoterListQuery) -> VoterPage:
    access = get_election_access(session, user_id=user_id, election_id=query.election_id)
    statement = select(Voter).where(build_voter_condition(access, query))
    page = fetch_page(session, statement, sort_columns=[Voter.sort_name, Voter.id], query=query)
    return VoterPage.model_validate(page)


def list_precincts(session: Session, *, user_id: UUID, election_id: UUID) -> PrecinctListResponse:
    get_election_access(session, user_id=user_id, election_id=election_id)
    rows = session.execute(
        select(Voter.precinct.label("name"), func.count().label("voter_count"))
        .where(Voter.election_id == election_id, Voter.precinct.is_not(None))
        .group_by(Voter.precinct)
        .order_by(Voter.precinct)
        .limit(MAX_PRECINCTS + 1)
    ).all()
    return PrecinctListResponse(
        items=[PrecinctSummary.model_validate(row) for row in rows[:MAX_PRECINCTS]],
        is_truncated=len(rows) > MAX_PRECINCTS,
    )
