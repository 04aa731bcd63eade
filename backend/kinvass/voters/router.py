from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from kinvass.accounts.dependencies import CurrentUserId
from kinvass.database import SessionDependency
from kinvass.rate_limits import RateLimiterDependency
from kinvass.voters import bulk, claims, editing, listing
from kinvass.voters.details import build_voter_response, read_voter
from kinvass.voters.models import Voter
from kinvass.voters.schemas import (
    BulkActionRequest,
    BulkActionResponse,
    BulkPreviewQuery,
    BulkPreviewResponse,
    PrecinctListResponse,
    VoterCreationRequest,
    VoterFlagsRequest,
    VoterListQuery,
    VoterPage,
    VoterResponse,
    VoterUpdateRequest,
)

router = APIRouter(tags=["voters"])


def get_rate_limited_voter(
    session: SessionDependency,
    user_id: CurrentUserId,
    rate_limiter: RateLimiterDependency,
    voter_id: UUID,
) -> Voter:
    return read_voter(session, user_id=user_id, voter_id=voter_id, rate_limiter=rate_limiter)


# Every route that returns a phone number to a volunteer counts against the daily limit.
RateLimitedVoter = Annotated[Voter, Depends(get_rate_limited_voter)]


@router.get("/voters")
def list_voters(
    session: SessionDependency, user_id: CurrentUserId, query: Annotated[VoterListQuery, Query()]
) -> VoterPage:
    return listing.list_voters(session, user_id=user_id, query=query)


@router.post("/voters", status_code=HTTPStatus.CREATED)
def create_voter(
    session: SessionDependency, user_id: CurrentUserId, body: VoterCreationRequest
) -> VoterResponse:
    voter = editing.create_voter(session, user_id=user_id, body=body)
    return build_voter_response(session, user_id=user_id, voter=voter)


@router.get("/voters/precincts")
def list_precincts(
    session: SessionDependency,
    user_id: CurrentUserId,
    election_id: Annotated[UUID, Query(alias="electionId")],
) -> PrecinctListResponse:
    return listing.list_precincts(session, user_id=user_id, election_id=election_id)


@router.get("/voters/bulk-preview")
def preview_bulk_action(
    session: SessionDependency, user_id: CurrentUserId, query: Annotated[BulkPreviewQuery, Query()]
) -> BulkPreviewResponse:
    return bulk.preview_bulk_action(session, user_id=user_id, query=query)


@router.post("/voters/bulk")
def run_bulk_action(
    session: SessionDependency, user_id: CurrentUserId, body: BulkActionRequest
) -> BulkActionResponse:
    return bulk.run_bulk_action(session, user_id=user_id, body=body)


@router.get("/voters/{voter_id}")
def get_voter(
    session: SessionDependency, user_id: CurrentUserId, voter: RateLimitedVoter
) -> VoterResponse:
    return build_voter_response(session, user_id=user_id, voter=voter)


@router.put("/voters/{voter_id}")
def update_voter(
    session: SessionDependency, user_id: CurrentUserId, voter_id: UUID, body: VoterUpdateRequest
) -> VoterResponse:
    voter = editing.update_voter(session, user_id=user_id, voter_id=voter_id, body=body)
    return build_voter_response(session, user_id=user_id, voter=voter)


@router.patch("/voters/{voter_id}")
def update_voter_flags(
    session: SessionDependency, user_id: CurrentUserId, voter_id: UUID, body: VoterFlagsRequest
) -> VoterResponse:
    voter = editing.update_voter_flags(session, user_id=user_id, voter_id=voter_id, body=body)
    return build_voter_response(session, user_id=user_id, voter=voter)


@router.delete("/voters/{voter_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_voter(session: SessionDependency, user_id: CurrentUserId, voter_id: UUID) -> None:
    editing.delete_voter(session, user_id=user_id, voter_id=voter_id)


@router.post("/voters/{voter_id}/claim")
def claim_voter(
    session: SessionDependency, user_id: CurrentUserId, voter: RateLimitedVoter
) -> VoterResponse:
    claimed_voter = claims.claim_voter(session, user_id=user_id, voter_id=voter.id)
    return build_voter_response(session, user_id=user_id, voter=claimed_voter)


@router.post("/voters/{voter_id}/release")
def release_voter(
    session: SessionDependency, user_id: CurrentUserId, voter: RateLimitedVoter
) -> VoterResponse:
    released_voter = claims.release_voter(session, user_id=user_id, voter_id=voter.id)
    return build_voter_response(session, user_id=user_id, voter=released_voter)
