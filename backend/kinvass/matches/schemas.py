from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from kinvass.matches.models import MatchStatus
from kinvass.pagination import Page, PageQuery
from kinvass.schema_base import RequestModel, ResponseModel
from kinvass.voters.schemas import VoterSummary

MAX_HASHES_PER_REQUEST = 5000

Sha256Hex = Annotated[str, StringConstraints(pattern=r"^[0-9a-fA-F]{64}$")]


class MatchLookupRequest(RequestModel):
    election_id: UUID
    phone_hashes: list[Sha256Hex] = Field(
        max_length=MAX_HASHES_PER_REQUEST, description="SHA-256 digests of E.164 numbers."
    )
    should_notify: bool = Field(
        default=True, description="Whether new matches produce a match_found notification."
    )


class MatchLookupResponse(ResponseModel):
    voter_ids: list[list[UUID]] = Field(description="One list per submitted hash, in order.")


class MatchSummaryQuery(RequestModel):
    election_id: UUID


class MatchSummary(ResponseModel):
    suggested_count: int
    confirmed_count: int
    dismissed_count: int
    has_voters: bool
    has_phone_numbers: bool


class MatchListQuery(PageQuery):
    election_id: UUID
    status: MatchStatus | None = None


class MatchResponse(ResponseModel):
    id: UUID
    voter_id: UUID
    status: MatchStatus
    created_at: datetime
    voter: VoterSummary


class MatchPage(Page[MatchResponse]):
    pass
