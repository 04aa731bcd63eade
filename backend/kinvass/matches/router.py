from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kinvass.accounts.dependencies import CurrentUserId
from kinvass.database import SessionDependency
from kinvass.matches import lookup, service
from kinvass.matches.models import MatchStatus
from kinvass.matches.schemas import (
    MatchListQuery,
    MatchLookupRequest,
    MatchLookupResponse,
    MatchPage,
    MatchResponse,
    MatchSummary,
    MatchSummaryQuery,
)
from kinvass.rate_limits import RateLimiterDependency

router = APIRouter(tags=["matches"])


@router.post("/matches/lookup")
def look_up_matches(
    session: SessionDependency,
    user_id: CurrentUserId,
    rate_limiter: RateLimiterDependency,
    body: MatchLookupRequest,
) -> MatchLookupResponse:
    return lookup.look_up_matches(session, user_id=user_id, body=body, rate_limiter=rate_limiter)


@router.get("/matches")
def list_matches(
    session: SessionDependency, user_id: CurrentUserId, query: Annotated[MatchListQuery, Query()]
) -> MatchPage:
    return service.list_matches(session, user_id=user_id, query=query)


@router.get("/matches/summary")
def get_match_summary(
    session: SessionDependency, user_id: CurrentUserId, query: Annotated[MatchSummaryQuery, Query()]
) -> MatchSummary:
    return service.get_match_summary(session, user_id=user_id, election_id=query.election_id)


@router.post("/matches/{match_id}/confirm")
def confirm_match(
    session: SessionDependency, user_id: CurrentUserId, match_id: UUID
) -> MatchResponse:
    return service.set_match_status(
        session, user_id=user_id, match_id=match_id, status=MatchStatus.CONFIRMED
    )


@router.post("/matches/{match_id}/dismiss")
def dismiss_match(
    session: SessionDependency, user_id: CurrentUserId, match_id: UUID
) -> MatchResponse:
    return service.set_match_status(
        session, user_id=user_id, match_id=match_id, status=MatchStatus.DISMISSED
    )


@router.post("/matches/{match_id}/restore")
def restore_match(
    session: SessionDependency, user_id: CurrentUserId, match_id: UUID
) -> MatchResponse:
    return service.set_match_status(
        session, user_id=user_id, match_id=match_id, status=MatchStatus.SUGGESTED
    )


@router.delete("/matches", status_code=HTTPStatus.NO_CONTENT)
def delete_matches(session: SessionDependency, user_id: CurrentUserId) -> None:
    service.delete_matches(session, user_id=user_id)
