from datetime import datetime
from uuid import UUID

from kinvass.pagination import Page, PageQuery
from kinvass.restrictions.models import DoNotContactReason
from kinvass.schema_base import RequestModel, ResponseModel
from kinvass.voters.schemas import VoterSummary


class DoNotContactRequest(RequestModel):
    reason: DoNotContactReason


class WrongNumberListQuery(PageQuery):
    election_id: UUID


class WrongNumberReport(ResponseModel):
    id: UUID
    phone_e164: str
    voter: VoterSummary
    reported_by_name: str
    reported_at: datetime
    note: str


class WrongNumberPage(Page[WrongNumberReport]):
    pass
