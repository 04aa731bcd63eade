"""Writes to a task's voter list. Callers hold the task's lock."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, insert, select, true, update
from sqlalchemy.orm import Session

from kinvass.clock import get_now
from kinvass.outreach.ended_permissions import record_ended_permissions
from kinvass.statements import match_any_id
from kinvass.tasks.addresses import parse_address
from kinvass.tasks.doors import Door, group_into_doors, split_doors
from kinvass.tasks.models import AssignmentStatus, Task, TaskAssignment, TaskVoter
from kinvass.tasks.progress import IS_VOTER_COMPLETED
from kinvass.tasks.queries import build_assignment_end, select_assigned_voters
from kinvass.voters.models import Voter


def end_list_permissions(session: Session, *, task: Task, user_ids: Collection[UUID]) -> None:
    """Call this before voters leave the lists of `user_ids`, so that queued entries stay valid."""
    record_ended_permissions(
        session,
        select_assigned_voters()
        .add_columns(build_assignment_end(get_now()))
        .where(Task.id == task.id, TaskAssignment.user_id.in_(user_ids)),
    )


def replace_voters(session: Session, *, task: Task, voter_ids: Collection[UUID]) -> None:
    """Store `voter_ids` in walking order. A voter who stays in the task keeps their assignee."""
    deleted_rows = session.execute(
        delete(TaskVoter)
        .where(TaskVoter.task_id == task.id)
        .returning(TaskVoter.voter_id, TaskVoter.assignee_id)
    )
    previous_assignee_ids = {row.voter_id: row.assignee_id for row in deleted_rows}
    rows: list[dict[str, object]] = []
    for door_index, door in enumerate(_load_doors(session, match_any_id(Voter.id, voter_ids))):
        for voter_id in door.voter_ids:
            rows.append(
                {
                    "task_id": task.id,
                    "voter_id": voter_id,
                    "assignee_id": previous_assignee_ids.get(voter_id),
                    "sort_index": len(rows),
                    "door_index": door_index,
                    "street_side": door.address.street_side if door.address else None,
                }
            )
    if rows:
        session.connection().execute(insert(TaskVoter), rows)


def distribute_voters(session: Session, *, task: Task) -> None:
    """Split the uncompleted voters among the unfinished assignees, or share the whole list."""
    if task.is_split:
        recipient_ids = list_unfinished_assignee_ids(session, task=task)
        _split_uncompleted_voters(session, task, true(), recipient_ids)
    else:
        _set_assignee(session, task, true(), assignee_id=None)


def transfer_voters(
    session: Session, *, task: Task, from_user_id: UUID, to_user_ids: Sequence[UUID]
) -> None:
    """Split the uncompleted voters of `from_user_id` among `to_user_ids`."""
    _split_uncompleted_voters(session, task, TaskVoter.assignee_id == from_user_id, to_user_ids)


def list_unfinished_assignee_ids(session: Session, *, task: Task) -> Sequence[UUID]:
    """Order assignees by their position in the list, so that a new split moves few voters."""
    first_sort_index = (
        select(func.min(TaskVoter.sort_index))
        .where(TaskVoter.task_id == task.id, TaskVoter.assignee_id == TaskAssignment.user_id)
        .scalar_subquery()
    )
    return session.scalars(
        select(TaskAssignment.user_id)
        .where(TaskAssignment.task_id == task.id, TaskAssignment.status != AssignmentStatus.DONE)
        .order_by(first_sort_index, TaskAssignment.user_id)
    ).all()


def _split_uncompleted_voters(
    session: Session, task: Task, condition: ColumnElement[bool], assignee_ids: Sequence[UUID]
) -> None:
    """A door with a voter claimed by an assignee goes to that assignee, before the even split."""
    is_selected = Voter.id.in_(
        select(TaskVoter.voter_id).where(
            TaskVoter.task_id == task.id, condition, ~IS_VOTER_COMPLETED
        )
    )
    claims = session.execute(
        select(Voter.id, Voter.claimed_by).where(is_selected, Voter.claimed_by.in_(assignee_ids))
    )
    claimant_ids = {claim.id: claim.claimed_by for claim in claims}

    doors_by_assignee: dict[UUID, list[Door]] = {user_id: [] for user_id in assignee_ids}
    unclaimed_doors = []
    for door in _load_doors(session, is_selected):
        claimed_voter_ids = [voter_id for voter_id in door.voter_ids if voter_id in claimant_ids]
        if claimed_voter_ids:
            doors_by_assignee[claimant_ids[claimed_voter_ids[0]]].append(door)
        else:
            unclaimed_doors.append(door)

    door_lists = split_doors(unclaimed_doors, len(assignee_ids))
    for assignee_id, door_list in zip(assignee_ids, door_lists, strict=True):
        doors = [*doors_by_assignee[assignee_id], *door_list]
        voter_ids = [voter_id for door in doors for voter_id in door.voter_ids]
        _set_assignee(
            session, task, match_any_id(TaskVoter.voter_id, voter_ids), assignee_id=assignee_id
        )


def _load_doors(session: Session, condition: ColumnElement[bool]) -> list[Door]:
    rows = session.execute(
        select(Voter.id, Voter.address_line, Voter.city, Voter.postal_code)
        .where(condition)
        .order_by(Voter.sort_name, Voter.id)
    )
    return group_into_doors(
        (row.id, parse_address(row.address_line, row.city, row.postal_code)) for row in rows
    )


def _set_assignee(
    session: Session, task: Task, condition: ColumnElement[bool], *, assignee_id: UUID | None
) -> None:
    session.execute(
        update(TaskVoter)
        .where(TaskVoter.task_id == task.id, condition)
        .values(assignee_id=assignee_id)
        .execution_options(synchronize_session=False)
    )
