from datetime import date, datetime
from uuid import UUID

from kinvass.elections.models import ElectionStatus
from kinvass.schema_base import CalendarDate, Name, RequestModel, ResponseModel


class ElectionUpdateRequest(RequestModel):
    name: Name
    election_date: CalendarDate
    status: ElectionStatus


class ElectionCreateRequest(ElectionUpdateRequest):
    campaign_id: UUID


class ElectionResponse(ResponseModel):
    id: UUID
    campaign_id: UUID
    name: str
    election_date: date
    status: ElectionStatus
    voters_added_at: datetime | None
