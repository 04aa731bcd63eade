"""The rule for who may log outreach, including entries that arrive after a permission ended."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.orm import Session

from kinvass.access import ElectionAccess, require_unclosed_election
from kinvass.errors import ForbiddenError
from kinvass.outreach.models import EndedPermission
from kinvass.tasks.models import Task, TaskAssignment, TaskVoter
from kinvass.tasks.queries import IS_ASSIGNMENT_UNFINISHED, select_assigned_voters
from kinvass.voters.models import Voter

GRACE_PERIOD = timedelta(days=14)


def require_outreach_permission(
    session: Session, *, access: ElectionAccess, voter: Voter, occurred_at: datetime, now: datetime
) -> None:
    def is_accepted(ended_at: datetime | None) -> bool:
        return ended_at is not None and occurred_at <= ended_at and now <= ended_at + GRACE_PERIOD

    if not is_accepted(access.election.closed_at):
        require_unclosed_election(access.election)
    if voter.claimed_by == access.user_id:
        return

    ended_at = _find_permission_end(session, user_id=access.user_id, voter_id=voter.id, now=now)
    if ended_at is None or ended_at < occurred_at:
        raise ForbiddenError(
            "This voter isn't claimed by you or in one of your tasks.", error_code="claim_required"
        )
    if not is_accepted(ended_at):
        raise ForbiddenError(
            f"Your claim or task for this voter ended more than {GRACE_PERIOD.days} days ago.",
            error_code="grace_period_expired",
        )


def _find_permission_end(
    session: Session, *, user_id: UUID, voter_id: UUID, now: datetime
) -> datetime | None:
    """Return when the last task or claim ended: `now` for an unfinished task, None if none."""
    assignment_end = case(
        (IS_ASSIGNMENT_UNFINISHED, now),
        else_=func.least(Task.cancelled_at, TaskAssignment.completed_at),
    )
    last_assignment_end = (
        select_assigned_voters()
        .with_only_columns(func.max(assignment_end))
        .where(TaskAssignment.user_id == user_id, TaskVoter.voter_id == voter_id)
    )
    recorded_end = select(EndedPermission.ended_at).filter_by(user_id=user_id, voter_id=voter_id)
    ended_at: datetime | None = session.scalar(
        select(func.greatest(last_assignment_end.scalar_subquery(), recorded_end.scalar_subquery()))
    )
    return ended_at
