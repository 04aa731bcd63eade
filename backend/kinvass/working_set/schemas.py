from datetime import date
from uuid import UUID

from pydantic import Field

from kinvass.matches.models import MatchStatus
from kinvass.outreach.schemas import OutreachSummary
from kinvass.pagination import Page, PageQuery
from kinvass.schema_base import ResponseModel
from kinvass.tasks.models import StreetSide
from kinvass.voters.schemas import VoterDetail


class WorkingSetQuery(PageQuery):
    limit: int = Field(default=500, ge=1, le=500)
    voter_id: list[UUID] = Field(
        default=[], max_length=100, description="Restricts the response to these voters."
    )
    known_version: str | None = Field(default=None, max_length=32)


class TaskSlot(ResponseModel):
    """A voter's position on the caller's list in one unfinished task."""

    task_id: UUID
    sort_index: int
    door_index: int
    street_side: StreetSide | None
    is_completed: bool


class WorkingSetVoter(VoterDetail):
    follow_up_date: date | None = Field(description="The caller's own follow-up.")
    latest_entry: OutreachSummary | None = None
    match_status: MatchStatus | None = None
    task_slots: list[TaskSlot] = Field(default_factory=list)
    storage_rank: int = Field(
        default=0, description="A device that lacks space omits the highest ranks first."
    )


class WorkingSetPage(Page[WorkingSetVoter]):
    """The fields below are set on the first page of a request without `voterId`."""

    version: str | None = None
    is_unchanged: bool = Field(
        default=False, description="`version` equals `knownVersion`, so `items` is empty."
    )
    omitted_voter_count: int = Field(default=0, description="Task voters above the limit.")
