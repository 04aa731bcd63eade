from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from kinvass.elections.models import ElectionStatus
from kinvass.schema_base import CalendarDate, Name, RequestModel, ResponseModel


class ElectionListQuery(RequestModel):
    campaign_id: UUID


class ElectionUpdateRequest(RequestModel):
    name: Name
    election_date: CalendarDate
    status: ElectionStatus
    source_election_id: UUID | None = Field(
        default=None, description="Another election of the campaign whose voters are copied."
    )


class ElectionCreateRequest(ElectionUpdateRequest):
    campaign_id: UUID


class ElectionResponse(ResponseModel):
    id: UUID
    campaign_id: UUID
    name: str
    election_date: date
    status: ElectionStatus
    voters_added_at: datetime | None


class ElectionListResponse(ResponseModel):
    items: list[ElectionResponse]
