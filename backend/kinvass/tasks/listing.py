"""Reads of tasks and of their voters."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, or_, select
from sqlalchemy.orm import Session, selectinload

from kinvass.access import ElectionAccess, get_campaign_access, get_election_access, require_manager
from kinvass.elections.models import Election, ElectionStatus
from kinvass.outreach.models import Outreach
from kinvass.pagination import fetch_page
from kinvass.tasks.access import get_visible_task, select_tasks
from kinvass.tasks.models import AssignmentStatus, Task, TaskAssignment, TaskStatus, TaskVoter
from kinvass.tasks.progress import IS_VOTER_COMPLETED, IS_VOTER_LISTED, build_task_responses
from kinvass.tasks.queries import (
    IS_ASSIGNMENT_UNFINISHED,
    IS_TASK_UNFINISHED,
    build_overdue_condition,
)
from kinvass.tasks.schemas import (
    MyTasksResponse,
    TaskListQuery,
    TaskPage,
    TaskResponse,
    TaskStatusFilter,
    TaskVoterIdsResponse,
    TaskVoterListQuery,
    TaskVoterPage,
    TaskVoterResponse,
)
from kinvass.voters.schemas import VoterSummary

TASK_SORT_COLUMNS = (Task.is_finished, Task.sort_value, Task.created_at, Task.id)
SELECT_MY_TASKS = (
    select_tasks()
    .join(TaskAssignment)
    .join_from(Task, Election)
    .where(
        Task.campaign_id == bindparam("campaign_id"),
        TaskAssignment.user_id == bindparam("user_id"),
        IS_ASSIGNMENT_UNFINISHED,
        Election.status != ElectionStatus.CLOSED,
    )
    .order_by(*TASK_SORT_COLUMNS)
)


def get_task(session: Session, *, user_id: UUID, task_id: UUID) -> TaskResponse:
    access, task = get_visible_task(session, user_id=user_id, task_id=task_id)
    return build_task_responses(session, access, [task])[0]


def list_tasks(session: Session, *, user_id: UUID, query: TaskListQuery) -> TaskPage:
    """A manager gets every task of the election, and a volunteer their own."""
    access = get_election_access(session, user_id=user_id, election_id=query.election_id)
    statement = select_tasks().where(Task.election_id == query.election_id)
    if not access.is_manager:
        statement = statement.join(TaskAssignment).where(TaskAssignment.user_id == user_id)
    if query.status_filter:
        statement = statement.where(_build_status_condition(access, query.status_filter))
    if query.type:
        statement = statement.where(Task.type == query.type)
    if query.assignee_id:
        statement = statement.where(Task.assignments.any(user_id=query.assignee_id))

    page = fetch_page(
        session, statement, sort_columns=TASK_SORT_COLUMNS, query=query, has_sort_index=False
    )
    return TaskPage(
        items=build_task_responses(session, access, page.items),
        next_cursor=page.next_cursor,
        total_count=page.total_count,
    )


def list_my_tasks(session: Session, *, user_id: UUID, campaign_id: UUID) -> MyTasksResponse:
    """Return the tasks of the user's unfinished assignments in unclosed elections."""
    access = get_campaign_access(session, user_id=user_id, campaign_id=campaign_id)
    tasks = session.scalars(SELECT_MY_TASKS, {"campaign_id": campaign_id, "user_id": user_id}).all()
    return MyTasksResponse(items=build_task_responses(session, access, tasks))


def list_task_voters(
    session: Session, *, user_id: UUID, task_id: UUID, query: TaskVoterListQuery
) -> TaskVoterPage:
    access, _ = get_visible_task(session, user_id=user_id, task_id=task_id)
    statement = (
        select(TaskVoter)
        .where(TaskVoter.task_id == task_id, IS_VOTER_LISTED)
        .options(selectinload(TaskVoter.voter))
    )
    assignee_id = query.assignee_id if access.is_manager else user_id
    if assignee_id:
        statement = statement.where(
            or_(TaskVoter.assignee_id.is_(None), TaskVoter.assignee_id == assignee_id)
        )
    if query.is_completed is not None:
        statement = statement.where(
            IS_VOTER_COMPLETED if query.is_completed else ~IS_VOTER_COMPLETED
        )
    page = fetch_page(session, statement, sort_columns=[TaskVoter.sort_index], query=query)

    entries = session.execute(
        select(Outreach.voter_id, Outreach.result)
        .where(
            Outreach.task_id == task_id,
            Outreach.voter_id.in_([row.voter_id for row in page.items]),
            Outreach.voided_at.is_(None),
        )
        .order_by(Outreach.occurred_at)
    )
    latest_results = {entry.voter_id: entry.result for entry in entries}
    items = [
        TaskVoterResponse(
            voter=VoterSummary.model_validate(row.voter),
            assignee_id=row.assignee_id,
            result=latest_results.get(row.voter_id),
        )
        for row in page.items
    ]
    return TaskVoterPage(items=items, next_cursor=page.next_cursor, total_count=page.total_count)


def list_task_voter_ids(session: Session, *, user_id: UUID, task_id: UUID) -> TaskVoterIdsResponse:
    access, _ = get_visible_task(session, user_id=user_id, task_id=task_id)
    require_manager(access)
    voter_ids = session.scalars(select(TaskVoter.voter_id).where(TaskVoter.task_id == task_id))
    return TaskVoterIdsResponse(voter_ids=list(voter_ids))


def _build_status_condition(
    access: ElectionAccess, status_filter: TaskStatusFilter
) -> ColumnElement[bool]:
    is_unfinished = IS_TASK_UNFINISHED if access.is_manager else IS_ASSIGNMENT_UNFINISHED
    if status_filter == TaskStatusFilter.UNFINISHED:
        return is_unfinished
    if status_filter == TaskStatusFilter.OVERDUE:
        return and_(is_unfinished, build_overdue_condition(access.campaign.time_zone))
    if access.is_manager or status_filter == TaskStatusFilter.CANCELLED:
        return Task.status == TaskStatus(status_filter)
    return and_(
        Task.status != TaskStatus.CANCELLED,
        TaskAssignment.status == AssignmentStatus(status_filter),
    )
