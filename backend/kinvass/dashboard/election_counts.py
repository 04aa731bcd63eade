"""One election's figures. Each uses the condition of the list that its tile opens."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kinvass.dashboard.schemas import ElectionCounts
from kinvass.elections.models import Election
from kinvass.pagination import count_rows
from kinvass.restrictions.queries import select_pending_wrong_numbers
from kinvass.tasks.models import Task, TaskStatus
from kinvass.tasks.queries import IS_TASK_UNFINISHED, build_overdue_condition
from kinvass.voters.filters import IS_CLAIMED, IS_CONTACTED
from kinvass.voters.models import Voter

SUPPORTER_LEVELS = (4, 5)


def get_election_counts(session: Session, *, election: Election, time_zone: str) -> ElectionCounts:
    level_rows = session.execute(
        select(
            Voter.support_level,
            func.count().label("voter_count"),
            func.count().filter(IS_CLAIMED).label("claimed_count"),
            func.count().filter(Voter.is_claim_stale.expression).label("stale_count"),
            func.count().filter(IS_CONTACTED).label("contacted_count"),
            func.count().filter(Voter.has_voted).label("voted_count"),
        )
        .where(Voter.election_id == election.id)
        .group_by(Voter.support_level)
    ).all()
    supporter_rows = [row for row in level_rows if row.support_level in SUPPORTER_LEVELS]
    open_task_count, overdue_task_count, done_task_count = session.execute(
        select(
            func.count().filter(IS_TASK_UNFINISHED),
            func.count().filter(build_overdue_condition(time_zone)),
            func.count().filter(Task.status == TaskStatus.DONE),
        ).where(Task.election_id == election.id)
    ).one()

    return ElectionCounts(
        election_id=election.id,
        voter_count=sum(row.voter_count for row in level_rows),
        claimed_count=sum(row.claimed_count for row in level_rows),
        stale_claim_count=sum(row.stale_count for row in level_rows),
        contacted_count=sum(row.contacted_count for row in level_rows),
        voted_count=sum(row.voted_count for row in level_rows),
        supporter_count=sum(row.voter_count for row in supporter_rows),
        unvoted_supporter_count=sum(row.voter_count - row.voted_count for row in supporter_rows),
        voter_count_by_support_level={
            row.support_level: row.voter_count for row in level_rows if row.support_level
        },
        wrong_number_count=count_rows(session, select_pending_wrong_numbers(election.id)),
        open_task_count=open_task_count,
        overdue_task_count=overdue_task_count,
        done_task_count=done_task_count,
    )
