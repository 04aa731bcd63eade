from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Bundle, Session

from kinvass.pagination import fetch_page
from kinvass.working_set.items import build_items
from kinvass.working_set.queries import SOURCES, count_omitted_voters, select_version
from kinvass.working_set.schemas import WorkingSetPage, WorkingSetQuery

# Paging these IDs needs no join. With poor statistics, a join can rebuild SOURCES for every voter.
RANKED_VOTERS = (
    select(SOURCES.c.voter_id, func.min(SOURCES.c.rank).label("rank"))
    .group_by(SOURCES.c.voter_id)
    .subquery()
)
SELECT_RANKED_VOTERS = select(Bundle[Any]("ranked_voter", *RANKED_VOTERS.c))


def get_working_set(session: Session, *, user_id: UUID, query: WorkingSetQuery) -> WorkingSetPage:
    if query.cursor or query.voter_id:
        return _fetch_voter_page(session, user_id, query)

    # The version is read first: a change during the download then causes another download.
    version = session.scalars(select_version(), {"user_id": user_id}).one()
    if version == query.known_version:
        page = WorkingSetPage(items=[], next_cursor=None, total_count=None, is_unchanged=True)
    else:
        page = _fetch_voter_page(session, user_id, query)
    page.version = version
    page.omitted_voter_count = count_omitted_voters(session, user_id=user_id)
    return page


def _fetch_voter_page(session: Session, user_id: UUID, query: WorkingSetQuery) -> WorkingSetPage:
    statement = SELECT_RANKED_VOTERS.params(user_id=user_id)
    if query.voter_id:
        statement = statement.where(RANKED_VOTERS.c.voter_id.in_(query.voter_id))
    page = fetch_page(
        session,
        statement,
        sort_columns=[RANKED_VOTERS.c.voter_id],
        query=query,
        has_sort_index=False,
    )
    return WorkingSetPage(
        items=build_items(session, user_id=user_id, ranks_by_voter_id=dict(page.items)),
        next_cursor=page.next_cursor,
        total_count=page.total_count,
    )
