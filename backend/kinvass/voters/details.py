"""A voter's details, and the daily limit on reading them."""

from uuid import UUID

from limits import RateLimitItemPerDay
from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from kinvass.rate_limits import RateLimiter, RateLimitRule
from kinvass.tasks.models import Task, TaskAssignment, TaskVoter
from kinvass.tasks.queries import IS_ASSIGNMENT_UNFINISHED, select_assigned_voters
from kinvass.voters.access import get_voter_access
from kinvass.voters.models import Voter
from kinvass.voters.schemas import VoterDetail, VoterResponse
from kinvass.working_set.queries import is_in_working_set

MAX_DAILY_DETAIL_READS = 2000
DETAIL_READ_RULE = RateLimitRule(
    name="voter_detail_reads",
    limit=RateLimitItemPerDay(MAX_DAILY_DETAIL_READS),
    message=(
        f"You can open {MAX_DAILY_DETAIL_READS:,} voters a day outside your own claims and tasks. "
        "Try again tomorrow."
    ),
)
SELECT_ASSIGNED_TASK_ID = (
    select_assigned_voters()
    .with_only_columns(Task.id)
    .where(
        TaskAssignment.user_id == bindparam("user_id"),
        TaskVoter.voter_id == bindparam("voter_id"),
        IS_ASSIGNMENT_UNFINISHED,
    )
    .order_by(Task.due_date, Task.created_at)
    .limit(1)
)


def read_voter(
    session: Session, *, user_id: UUID, voter_id: UUID, rate_limiter: RateLimiter
) -> Voter:
    """Return the voter, and count the read against a volunteer's daily limit."""
    access, voter = get_voter_access(session, user_id=user_id, voter_id=voter_id)
    if not access.is_manager and not is_in_working_set(session, user_id=user_id, voter=voter):
        rate_limiter.consume_quota(DETAIL_READ_RULE, user_id)
    return voter


def build_voter_response(session: Session, *, user_id: UUID, voter: Voter) -> VoterResponse:
    parameters = {"user_id": user_id, "voter_id": voter.id}
    assigned_task_id = session.scalar(SELECT_ASSIGNED_TASK_ID, parameters)
    detail = VoterDetail.model_validate(voter)
    return VoterResponse(**detail.model_dump(), assigned_task_id=assigned_task_id)
