from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import except_, exists, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from kinvass.matches.models import ContactMatch, MatchStatus
from kinvass.outreach.models import Outreach
from kinvass.outreach.schemas import OutreachSummary
from kinvass.pagination import fetch_page
from kinvass.tasks.models import TaskVoter
from kinvass.voters.models import Voter
from kinvass.working_set.queries import (
    build_sources_subquery,
    select_matches,
    select_task_voters,
    select_version,
)
from kinvass.working_set.schemas import TaskSlot, WorkingSetPage, WorkingSetQuery, WorkingSetVoter


def get_working_set(session: Session, *, user_id: UUID, query: WorkingSetQuery) -> WorkingSetPage:
    if query.cursor or query.voter_id:
        return _fetch_voter_page(session, user_id, query)

    # The version is read first: a change during the download then causes another download.
    version = session.scalars(select_version(user_id)).one()
    if version == query.known_version:
        page = WorkingSetPage(items=[], next_cursor=None, total_count=None, is_unchanged=True)
    else:
        page = _fetch_voter_page(session, user_id, query)
    page.version = version
    page.omitted_voter_count = _count_omitted_voters(session, user_id)
    return page


def _fetch_voter_page(session: Session, user_id: UUID, query: WorkingSetQuery) -> WorkingSetPage:
    sources = build_sources_subquery(user_id)
    statement = select(Voter).where(Voter.id.in_(select(sources.c.voter_id)))
    if query.voter_id:
        statement = statement.where(Voter.id.in_(query.voter_id))
    page = fetch_page(session, statement, sort_columns=[Voter.id], query=query)
    return WorkingSetPage(
        items=_build_items(session, user_id, page.items),
        next_cursor=page.next_cursor,
        total_count=page.total_count,
    )


def _build_items(session: Session, user_id: UUID, voters: Sequence[Voter]) -> list[WorkingSetVoter]:
    voter_ids = [voter.id for voter in voters]
    latest_entries = _fetch_latest_entries(session, voter_ids)
    match_statuses = _fetch_match_statuses(session, user_id, voter_ids)
    task_slots = _fetch_task_slots(session, user_id, voter_ids)
    storage_ranks = _fetch_storage_ranks(session, user_id, voter_ids)
    return [
        WorkingSetVoter.model_validate(voter).model_copy(
            update={
                "follow_up_date": (
                    voter.follow_up_date if voter.follow_up_user_id == user_id else None
                ),
                "latest_entry": latest_entries.get(voter.id),
                "match_status": match_statuses.get(voter.id),
                "task_slots": task_slots[voter.id],
                "storage_rank": storage_ranks.get(voter.id, 0),
            }
        )
        for voter in voters
    ]


def _fetch_latest_entries(session: Session, voter_ids: list[UUID]) -> dict[UUID, OutreachSummary]:
    entries = session.scalars(
        select(Outreach)
        .ext(distinct_on(Outreach.voter_id))
        .where(Outreach.voter_id.in_(voter_ids), Outreach.voided_at.is_(None))
        .order_by(Outreach.voter_id, Outreach.occurred_at.desc(), Outreach.created_at.desc())
    )
    return {entry.voter_id: OutreachSummary.model_validate(entry) for entry in entries}


def _fetch_match_statuses(
    session: Session, user_id: UUID, voter_ids: list[UUID]
) -> dict[UUID, MatchStatus]:
    rows = session.execute(
        select_matches(user_id)
        .add_columns(ContactMatch.status)
        .where(ContactMatch.voter_id.in_(voter_ids))
    )
    return {row.voter_id: row.status for row in rows}


def _fetch_task_slots(
    session: Session, user_id: UUID, voter_ids: list[UUID]
) -> defaultdict[UUID, list[TaskSlot]]:
    is_completed = exists().where(
        Outreach.task_id == TaskVoter.task_id,
        Outreach.voter_id == TaskVoter.voter_id,
        Outreach.voided_at.is_(None),
    )
    rows = session.execute(
        select_task_voters(user_id)
        .add_columns(
            TaskVoter.task_id,
            TaskVoter.sort_index,
            TaskVoter.door_index,
            TaskVoter.street_side,
            is_completed.label("is_completed"),
        )
        .where(TaskVoter.voter_id.in_(voter_ids))
    )
    task_slots = defaultdict(list)
    for row in rows:
        task_slots[row.voter_id].append(TaskSlot.model_validate(row._asdict()))
    return task_slots


def _fetch_storage_ranks(session: Session, user_id: UUID, voter_ids: list[UUID]) -> dict[UUID, int]:
    sources = build_sources_subquery(user_id)
    rows = session.execute(
        select(sources.c.voter_id, func.min(sources.c.rank).label("rank"))
        .where(sources.c.voter_id.in_(voter_ids))
        .group_by(sources.c.voter_id)
    )
    return {row.voter_id: row.rank for row in rows}


def _count_omitted_voters(session: Session, user_id: UUID) -> int:
    included_ids = select(build_sources_subquery(user_id).c.voter_id)
    omitted_ids = except_(select_task_voters(user_id), included_ids).subquery()
    return session.scalars(select(func.count()).select_from(omitted_ids)).one()
