from datetime import date
from uuid import UUID

from pydantic import Field

from kinvass.schema_base import RequestModel, ResponseModel


class DashboardQuery(RequestModel):
    campaign_id: UUID


class PersonalCounts(ResponseModel):
    open_task_count: int
    claim_count_by_election_id: dict[UUID, int]
    suggested_match_count_by_election_id: dict[UUID, int]
    week_start_date: date = Field(description="Monday of this week in the campaign's time zone.")
    week_outreach_count: int


class ElectionCounts(ResponseModel):
    election_id: UUID
    voter_count: int
    claimed_count: int
    stale_claim_count: int
    contacted_count: int
    voted_count: int
    supporter_count: int
    unvoted_supporter_count: int
    voter_count_by_support_level: dict[int, int]
    wrong_number_count: int
    open_task_count: int
    overdue_task_count: int
    done_task_count: int


class DailyOutreach(ResponseModel):
    day: date
    outreach_count: int


class LeaderboardRow(ResponseModel):
    user_id: UUID
    display_name: str
    outreach_count: int


class RecentActivity(ResponseModel):
    days: list[DailyOutreach] = Field(description="The last 7 days, oldest first.")
    leaderboard: list[LeaderboardRow]


class SetupProgress(ResponseModel):
    has_voters: bool
    has_other_members: bool
    has_tasks: bool


class ManagerOverview(ResponseModel):
    elections: list[ElectionCounts] = Field(
        description="The active elections or, if there is none, the upcoming ones."
    )
    activity: RecentActivity
    setup: SetupProgress


class DashboardResponse(ResponseModel):
    personal: PersonalCounts
    overview: ManagerOverview | None = Field(description="Null for volunteers.")
