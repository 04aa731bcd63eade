from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from kinvass.outreach.models import OutreachMethod
from kinvass.pagination import Page, PageQuery
from kinvass.restrictions.models import DoNotContactReason
from kinvass.schema_base import CalendarDate, ClientId, RequestModel, ResponseModel
from kinvass.voters.models import OutreachResult

# The range admits a device whose clock was reset to the epoch.
DeviceTime = Annotated[
    AwareDatetime, Field(ge=datetime(1969, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC))
]


class OutreachRequest(RequestModel):
    client_id: ClientId
    voter_id: UUID
    task_id: UUID | None = None
    method: OutreachMethod
    result: OutreachResult
    support_level: int | None = Field(default=None, ge=1, le=5)
    note: str | None = Field(default=None, max_length=500)
    follow_up_date: CalendarDate | None = None
    do_not_contact_reason: DoNotContactReason | None = None
    occurred_at: DeviceTime | None = Field(default=None, description="Defaults to the present.")
    sent_at: DeviceTime | None = Field(
        default=None, description="The device's time at this attempt, which reveals clock skew."
    )


class OutreachQuery(PageQuery):
    """Either `voter_id` or `campaign_id` is required."""

    voter_id: UUID | None = None
    campaign_id: UUID | None = None
    user_id: UUID | None = None
    since: CalendarDate | None = Field(default=None, description="In the campaign's time zone.")


class OutreachSummary(ResponseModel):
    id: UUID
    client_id: str
    user_id: UUID | None
    user_name: str
    method: OutreachMethod
    result: OutreachResult
    support_level: int | None
    note: str
    follow_up_date: date | None
    do_not_contact_reason: DoNotContactReason | None
    occurred_at: datetime


class OutreachVoterName(ResponseModel):
    first_name: str
    last_name: str


class OutreachResponse(OutreachSummary):
    election_id: UUID
    voter_id: UUID
    voter: OutreachVoterName
    task_id: UUID | None
    created_at: datetime
    voided_at: datetime | None


class OutreachPage(Page[OutreachResponse]):
    pass
