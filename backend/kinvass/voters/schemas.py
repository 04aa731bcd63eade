from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kinvass.restrictions.models import DoNotContactReason, PhoneRestriction
from kinvass.schema_base import CalendarDate, RequestModel, ResponseModel
from kinvass.voters.models import OutreachResult

UNKNOWN_SUPPORT_LEVEL = 0


class ClaimStatus(StrEnum):
    UNCLAIMED = auto()
    CLAIMED = auto()
    MINE = auto()
    STALE = auto()


class VoterFilter(RequestModel):
    """The one filter of the list, dashboard tiles, task creation, bulk actions and export."""

    search: str = Field(default="", max_length=100)
    precinct: list[str] = Field(default=[], max_length=1000)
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
