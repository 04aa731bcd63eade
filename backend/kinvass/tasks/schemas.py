from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, ValidationInfo, field_validator

from kinvass.pagination import Page, PageQuery
from kinvass.schema_base import CalendarDate, ClientId, Name, RequestModel, ResponseModel
from kinvass.tasks.models import AssignmentStatus, TaskStatus, TaskType
from kinvass.voters.models import OutreachResult
from kinvass.voters.schemas import VoterFilter, VoterSummary

MAX_TASK_VOTERS = 5000
MAX_TASK_ASSIGNEES = 500

LongText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000)]


class TaskStatusFilter(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    DONE = auto()
    CANCELLED = auto()
    UNFINISHED = auto()
    OVERDUE = auto()


class TaskVoterSelection(RequestModel):
    assignee_ids: list[UUID] = Field(default=[], max_length=MAX_TASK_ASSIGNEES)
    voter_ids: list[UUID] | None = Field(default=None, max_length=MAX_TASK_VOTERS)
    voter_filter: VoterFilter | None = None
    includes_reserved_voters: bool = Field(
        default=False,
        description="Whether voterFilter also selects voters who are in another unfinished task"
        " or claimed by someone other than the assignees.",
    )

    @field_validator("voter_filter")
    @classmethod
    def reject_filter_with_ids(
        cls, voter_filter: VoterFilter | None, info: ValidationInfo
    ) -> VoterFilter | None:
        if voter_filter is not None and info.data.get("voter_ids"):
            raise ValueError("Choose voters with a filter or by hand, not both.")
        return voter_filter


class TaskUpdateRequest(TaskVoterSelection):
    """Without voterIds and voterFilter, the task's voters are unchanged."""

    title: Name
    type: TaskType
    description: LongText | None = None
    script: LongText | None = None
    due_date: CalendarDate | None = None
    is_split: bool = Field(
        default=True, description="Whether each voter is on the list of only one assignee."
    )


class TaskCreateRequest(TaskUpdateRequest):
    """A repeated clientId updates the task that its first request created."""

    client_id: ClientId | None = None
    election_id: UUID


class TaskVoterPreviewRequest(TaskVoterSelection):
    election_id: UUID
    task_id: UUID | None = Field(default=None, description="The task that is being edited.")


class TaskHandoverRequest(RequestModel):
    from_user_id: UUID
    to_user_id: UUID


class TaskListQuery(PageQuery):
    election_id: UUID
    status_filter: TaskStatusFilter | None = Field(
        default=None, description="For a volunteer, this applies to their own assignment."
    )
    type: TaskType | None = None
    assignee_id: UUID | None = None


class TaskVoterListQuery(PageQuery):
    assignee_id: UUID | None = Field(default=None, description="Ignored for a volunteer.")
    is_completed: bool | None = None


class AssignmentResponse(ResponseModel):
    user_id: UUID
    display_name: str
    status: AssignmentStatus
    completed_at: datetime | None
    voter_count: int
    completed_count: int


class TaskFields(ResponseModel):
    id: UUID
    campaign_id: UUID
    election_id: UUID
    title: str
    type: TaskType
    description: str | None
    script: str | None
    due_date: date | None
    status: TaskStatus
    is_split: bool
    created_by: UUID | None
    created_at: datetime


class TaskResponse(TaskFields):
    is_overdue: bool
    voter_count: int
    completed_count: int
    assignments: list[AssignmentResponse]


class TaskPage(Page[TaskResponse]):
    pass


class MyTasksResponse(ResponseModel):
    items: list[TaskResponse]


class TaskVoterResponse(ResponseModel):
    voter: VoterSummary
    assignee_id: UUID | None = Field(description="Null when every assignee has the voter.")
    result: OutreachResult | None = Field(description="Of the voter's latest entry in this task.")


class TaskVoterPage(Page[TaskVoterResponse]):
    pass


class TaskVoterIdsResponse(ResponseModel):
    voter_ids: list[UUID]


class TaskVoterPreviewResponse(ResponseModel):
    voter_count: int = Field(description="The voters that the task would have.")
    reserved_count: int = Field(description="Excluded unless includesReservedVoters is set.")
    uncontactable_count: int = Field(description="Excluded: voted or do not contact.")
    max_voter_count: int
