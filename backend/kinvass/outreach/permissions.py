"""The rule for who may log outreach, including entries that arrive after a permission ended."""

from datetime import datetime, timedelta

from sqlalchemy import DateTime, bindparam, func, select
from sqlalchemy.orm import Session

from kinvass.access import ElectionAccess, require_unclosed_election
from kinvass.errors import ForbiddenError
from kinvass.outreach.models import EndedPermission
from kinvass.tasks.models import TaskAssignment, TaskVoter
from kinvass.tasks.queries import build_assignment_end, select_assigned_voters
from kinvass.voters.models import Voter

GRACE_PERIOD = timedelta(days=14)

ASSIGNMENT_END = build_assignment_end(bindparam("now", type_=DateTime(timezone=True)))
SELECT_LAST_ASSIGNMENT_END = (
    select_assigned_voters()
    .with_only_columns(func.max(ASSIGNMENT_END))
    .where(TaskAssignment.user_id == bindparam("user_id"))
    .where(TaskVoter.voter_id == bindparam("voter_id"))
)
SELECT_RECORDED_END = select(EndedPermission.ended_at).filter_by(
    user_id=bindparam("user_id"), voter_id=bindparam("voter_id")
)
# When the last task or claim ended: `now` for an unfinished task, NULL if there was none.
SELECT_PERMISSION_END = select(
    func.greatest(
        SELECT_LAST_ASSIGNMENT_END.scalar_subquery(), SELECT_RECORDED_END.scalar_subquery()
    )
)


def require_outreach_permission(
    session: Session, *, access: ElectionAccess, voter: Voter, occurred_at: datetime, now: datetime
) -> None:
    def is_accepted(ended_at: datetime | None) -> bool:
        return ended_at is not None and occurred_at <= ended_at and now <= ended_at + GRACE_PERIOD

    if not is_accepted(access.election.closed_at):
        require_unclosed_election(access.election)
    if voter.claimed_by == access.user_id:
        return

    parameters = {"user_id": access.user_id, "voter_id": voter.id, "now": now}
    ended_at = session.scalar(SELECT_PERMISSION_END, parameters)
    if ended_at is None or ended_at < occurred_at:
        raise ForbiddenError(
            "This voter isn't claimed by you or in one of your tasks.", error_code="claim_required"
        )
    if not is_accepted(ended_at):
        raise ForbiddenError(
            f"Your claim or task for this voter ended more than {GRACE_PERIOD.days} days ago.",
            error_code="grace_period_expired",
        )
