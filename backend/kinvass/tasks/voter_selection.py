"""The voters that a request selects for a task."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, func, or_, select, text
from sqlalchemy.orm import Session

from kinvass.access import ElectionAccess, get_election_access, require_manager
from kinvass.errors import InvalidInputError, NotFoundError
from kinvass.outreach.models import Outreach
from kinvass.pagination import count_rows
from kinvass.tasks.access import get_visible_task, require_active_members
from kinvass.tasks.models import Task, TaskVoter
from kinvass.tasks.queries import IS_TASK_UNFINISHED
from kinvass.tasks.schemas import (
    MAX_TASK_VOTERS,
    TaskVoterPreviewRequest,
    TaskVoterPreviewResponse,
    TaskVoterSelection,
)
from kinvass.voters.filters import IS_CLAIMED, IS_CONTACTABLE, build_voter_condition
from kinvass.voters.models import Voter

# PostgreSQL hashes the voters of other tasks only if it expects them to fit in work_mem. Otherwise
# it rereads all of them for each voter, which takes hours in a large election.
RAISE_WORK_MEM = text("SET LOCAL work_mem = '512MB'")


def preview_task_voters(
    session: Session, *, user_id: UUID, body: TaskVoterPreviewRequest
) -> TaskVoterPreviewResponse:
    access = get_election_access(session, user_id=user_id, election_id=body.election_id)
    require_manager(access)
    added_assignee_ids = set(body.assignee_ids)
    if body.task_id:
        _, task = get_visible_task(session, user_id=user_id, task_id=body.task_id)
        added_assignee_ids -= {assignment.user_id for assignment in task.assignments}
    require_active_members(
        session,
        campaign_id=access.campaign.id,
        user_ids=added_assignee_ids,
        field_name="assigneeIds",
    )
    _require_voters_in_election(session, access, body)

    session.execute(RAISE_WORK_MEM)
    is_reserved = _build_reserved_condition(access, body, body.task_id)
    is_listed = _build_listed_condition(body.task_id)
    is_match = _build_match_condition(access, body)
    match_count = count_rows(session, select(Voter.id).where(is_match))
    listed_count, reserved_count = session.execute(
        select(func.count(), func.count().filter(is_reserved)).where(is_match, is_listed)
    ).one()
    excluded_count = 0 if body.includes_reserved_voters else reserved_count
    return TaskVoterPreviewResponse(
        voter_count=listed_count - excluded_count,
        reserved_count=reserved_count,
        uncontactable_count=match_count - listed_count,
        max_voter_count=MAX_TASK_VOTERS,
    )


def resolve_voter_ids(
    session: Session, *, access: ElectionAccess, selection: TaskVoterSelection, task_id: UUID
) -> set[UUID]:
    _require_voters_in_election(session, access, selection)
    statement = select(Voter.id).where(
        _build_match_condition(access, selection), _build_listed_condition(task_id)
    )
    if not selection.includes_reserved_voters:
        session.execute(RAISE_WORK_MEM)
        statement = statement.where(~_build_reserved_condition(access, selection, task_id))
    voter_ids = set(session.scalars(statement.limit(MAX_TASK_VOTERS + 1)))

    if len(voter_ids) > MAX_TASK_VOTERS:
        raise InvalidInputError(
            f"A task can have up to {MAX_TASK_VOTERS:,} voters. Narrow the filter.",
            error_code="too_many_voters",
            field_name="voterFilter",
        )
    if selection.voter_filter is not None and not voter_ids:
        raise InvalidInputError(
            "No available voters match this filter.",
            error_code="no_matching_voters",
            field_name="voterFilter",
        )
    return voter_ids


def _require_voters_in_election(
    session: Session, access: ElectionAccess, selection: TaskVoterSelection
) -> None:
    if not selection.voter_ids:
        return
    statement = select(Voter.id).where(_build_match_condition(access, selection))
    if count_rows(session, statement) != len(set(selection.voter_ids)):
        raise NotFoundError("A voter you chose isn't in this election.", field_name="voterIds")


def _build_match_condition(
    access: ElectionAccess, selection: TaskVoterSelection
) -> ColumnElement[bool]:
    if selection.voter_filter is not None:
        return build_voter_condition(access, selection.voter_filter)
    return and_(Voter.election_id == access.election.id, Voter.id.in_(selection.voter_ids or []))


def _build_listed_condition(task_id: UUID | None) -> ColumnElement[bool]:
    """A voter who was completed in the task stays in it, contactable or not."""
    if task_id is None:
        return IS_CONTACTABLE
    completed_ids = select(Outreach.voter_id).filter_by(task_id=task_id, voided_at=None)
    return or_(IS_CONTACTABLE, Voter.id.in_(completed_ids))


def _build_reserved_condition(
    access: ElectionAccess, selection: TaskVoterSelection, task_id: UUID | None
) -> ColumnElement[bool]:
    """Match voters that someone else works on. Voters selected by ID are never reserved."""
    if selection.voter_filter is None:
        return false()
    voter_ids_of_other_tasks = (
        select(TaskVoter.voter_id)
        .join(Task)
        .where(
            Task.election_id == access.election.id,
            Task.id.is_distinct_from(task_id),
            IS_TASK_UNFINISHED,
        )
    )
    return or_(
        and_(IS_CLAIMED, Voter.claimed_by.not_in(selection.assignee_ids)),
        Voter.id.in_(voter_ids_of_other_tasks),
    )
