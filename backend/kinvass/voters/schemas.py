from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from kinvass.pagination import Page, PageQuery
from kinvass.restrictions.models import DoNotContactReason, PhoneRestriction
from kinvass.schema_base import CalendarDate, RequestModel, ResponseModel
from kinvass.voters.models import OutreachResult

UNKNOWN_SUPPORT_LEVEL = 0

FieldText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)]


class ClaimStatus(StrEnum):
    UNCLAIMED = auto()
    CLAIMED = auto()
    MINE = auto()
    STALE = auto()


class VoterFilter(RequestModel):
    """The one filter of the list, dashboard tiles, task creation, bulk actions and export."""

    search: str = Field(default="", max_length=100)
    precinct: list[FieldText] = Field(default=[], max_length=1000)
    support_level: list[Annotated[int, Field(ge=UNKNOWN_SUPPORT_LEVEL, le=5)]] = Field(
        default=[], max_length=6, description="0 matches voters without a support level."
    )
    claim_status: ClaimStatus | None = None
    is_contacted: bool | None = None
    last_result: OutreachResult | None = None
    last_contact_before: CalendarDate | None = None
    has_phone: bool | None = None
    is_priority: bool | None = None
    has_voted: bool | None = None
    is_do_not_contact: bool | None = None


class VoterSummary(ResponseModel):
    """A list row. It carries no phone number."""

    id: UUID
    election_id: UUID
    first_name: str
    last_name: str
    address_line: str | None
    precinct: str | None
    support_level: int | None
    claimed_by: UUID | None
    claimed_by_name: str | None
    claimed_at: datetime | None
    is_claim_stale: bool
    contact_count: int
    last_contact_at: datetime | None
    last_result: OutreachResult | None
    is_priority: bool
    has_voted: bool
    do_not_contact_reason: DoNotContactReason | None


class VoterDetail(VoterSummary):
    campaign_id: UUID
    external_id: str | None
    phone_e164: str | None
    phone_restriction: PhoneRestriction | None
    city: str | None
    postal_code: str | None


class VoterResponse(VoterDetail):
    assigned_task_id: UUID | None = Field(
        description="An unfinished task of the caller's that lists the voter."
    )


class VoterListQuery(VoterFilter, PageQuery):
    election_id: UUID


class VoterPage(Page[VoterSummary]):
    pass


class PrecinctSummary(ResponseModel):
    name: str
    voter_count: int


class PrecinctListResponse(ResponseModel):
    items: list[PrecinctSummary]
    is_truncated: bool


class VoterUpdateRequest(RequestModel):
    """Empty text clears a field."""

    first_name: FieldText = ""
    last_name: FieldText = Field(min_length=1)
    phone: FieldText = ""
    address_line: FieldText = ""
    city: FieldText = ""
    postal_code: FieldText = ""
    precinct: FieldText = ""


class VoterCreationRequest(VoterUpdateRequest):
    election_id: UUID
    external_id: FieldText = ""


class VoterFlagsRequest(RequestModel):
    """An omitted flag keeps its value."""

    is_priority: bool | None = None
    has_voted: bool | None = None


class BulkAction(StrEnum):
    MARK_PRIORITY = auto()
    CLEAR_PRIORITY = auto()
    MARK_VOTED = auto()
    CLEAR_VOTED = auto()
    RELEASE_CLAIMS = auto()
    DELETE = auto()


class BulkPreviewQuery(VoterFilter):
    election_id: UUID
    action: BulkAction


class BulkPreviewResponse(ResponseModel):
    matched_count: int
    affected_count: int


class BulkActionRequest(RequestModel):
    election_id: UUID
    action: BulkAction
    voter_filter: VoterFilter
    confirmed_count: int | None = Field(
        default=None, ge=0, description="The action is refused if it would change more voters."
    )


class BulkActionResponse(ResponseModel):
    affected_count: int
