"""Progress through a task's voters, and the responses that report it."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam, case, exists, false, func, or_, select, true
from sqlalchemy.orm import Session

from kinvass.access import CampaignAccess
from kinvass.clock import get_today
from kinvass.elections.models import Election
from kinvass.outreach.models import Outreach
from kinvass.restrictions.models import DoNotContact
from kinvass.tasks.access import select_tasks
from kinvass.tasks.models import Task, TaskVoter
from kinvass.tasks.schemas import AssignmentResponse, TaskFields, TaskResponse
from kinvass.voters.filters import IS_DO_NOT_CONTACT
from kinvass.voters.models import Voter

SELECT_COMPLETING_ENTRIES = select(Outreach.voter_id).filter_by(
    task_id=TaskVoter.task_id, voter_id=TaskVoter.voter_id, voided_at=None
)
# OFFSET 0 forces an index lookup per voter. Otherwise PostgreSQL may hash every campaign's entries.
IS_VOTER_COMPLETED = SELECT_COMPLETING_ENTRIES.offset(0).exists()
# A restriction follows the person, but must not change the totals of an election that had closed.
IS_ELECTION_CLOSED_EARLIER = (
    exists()
    .where(Election.id == Voter.election_id, Election.closed_at < DoNotContact.created_at)
    .correlate_except(Election)
)
# With a join instead of this subquery, PostgreSQL hashes the whole voters table.
IS_VOTER_CONTACTABLE = (
    select(and_(~Voter.has_voted, ~IS_DO_NOT_CONTACT.where(~IS_ELECTION_CLOSED_EARLIER)))
    .where(Voter.id == TaskVoter.voter_id)
    .scalar_subquery()
)
# A voter who has voted or must not be contacted leaves the list, unless already completed.
IS_VOTER_LISTED = or_(IS_VOTER_COMPLETED, IS_VOTER_CONTACTABLE)

TASK_IDS = bindparam("task_ids", type_=Uuid())
# True if completed, false if remaining, and NULL if not listed. Naming the tasks lets PostgreSQL
# hash their entries, which is faster than a lookup per voter.
COMPLETION = case(
    (SELECT_COMPLETING_ENTRIES.where(Outreach.task_id.in_(TASK_IDS)).exists(), true()),
    (IS_VOTER_CONTACTABLE, false()),
).label("completion")
SELECT_PROGRESS = (
    select(TaskVoter.task_id, TaskVoter.assignee_id, COMPLETION, func.count())
    .where(TaskVoter.task_id.in_(TASK_IDS))
    .group_by(TaskVoter.task_id, TaskVoter.assignee_id, "completion")
)

# The key None counts the voters that are on every assignee's list.
CountsByAssignee = Counter[UUID | None]


def build_task_response(session: Session, access: CampaignAccess, task_id: UUID) -> TaskResponse:
    task = session.scalars(select_tasks().where(Task.id == task_id)).one()
    return build_task_responses(session, access, [task])[0]


def build_task_responses(
    session: Session, access: CampaignAccess, tasks: Sequence[Task]
) -> list[TaskResponse]:
    voter_counts = {task.id: CountsByAssignee() for task in tasks}
    completed_counts = {task.id: CountsByAssignee() for task in tasks}
    rows = session.execute(SELECT_PROGRESS, {"task_ids": list(voter_counts)})
    for task_id, assignee_id, is_completed, voter_count in rows:
        if is_completed is not None:
            voter_counts[task_id][assignee_id] += voter_count
        if is_completed:
            completed_counts[task_id][assignee_id] = voter_count

    today = get_today(access.campaign.time_zone)
    return [
        TaskResponse(
            **dict(TaskFields.model_validate(task)),
            is_overdue=not task.is_finished and task.due_date is not None and task.due_date < today,
            voter_count=voter_counts[task.id].total(),
            completed_count=completed_counts[task.id].total(),
            assignments=_build_assignments(task, voter_counts[task.id], completed_counts[task.id]),
        )
        for task in tasks
    ]


def _build_assignments(
    task: Task, voter_counts: CountsByAssignee, completed_counts: CountsByAssignee
) -> list[AssignmentResponse]:
    return [
        AssignmentResponse(
            user_id=assignment.user_id,
            display_name=assignment.user.display_name,
            status=assignment.status,
            completed_at=assignment.completed_at,
            voter_count=voter_counts[assignment.user_id] + voter_counts[None],
            completed_count=completed_counts[assignment.user_id] + completed_counts[None],
        )
        for assignment in sorted(task.assignments, key=lambda row: row.user.display_name.casefold())
    ]
