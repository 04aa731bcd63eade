"""What a phone saves with each voter."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from kinvass.matches.models import ContactMatch
from kinvass.outreach.models import Outreach
from kinvass.outreach.schemas import OutreachSummary
from kinvass.statements import ANY_VOTER_ID, list_response_columns
from kinvass.tasks.models import TaskVoter
from kinvass.tasks.progress import IS_VOTER_COMPLETED
from kinvass.voters.models import Voter
from kinvass.voters.schemas import VoterDetail
from kinvass.working_set.queries import SELECT_MATCHES, SELECT_TASK_VOTERS, USER_ID
from kinvass.working_set.schemas import WorkingSetVoter

OWN_FOLLOW_UP_DATE = case((Voter.follow_up_user_id == USER_ID, Voter.follow_up_date))
SELECT_VOTERS = (
    select(*list_response_columns(Voter, VoterDetail), OWN_FOLLOW_UP_DATE.label("follow_up_date"))
    .where(Voter.id == ANY_VOTER_ID)
    .order_by(Voter.id)
)
SELECT_LATEST_ENTRIES = (
    select(Outreach.voter_id, *list_response_columns(Outreach, OutreachSummary))
    .ext(distinct_on(Outreach.voter_id))
    .where(Outreach.voter_id == ANY_VOTER_ID, Outreach.voided_at.is_(None))
    .order_by(Outreach.voter_id, Outreach.occurred_at.desc(), Outreach.created_at.desc())
)
SELECT_MATCH_STATUSES = SELECT_MATCHES.add_columns(ContactMatch.status).where(
    ContactMatch.voter_id == ANY_VOTER_ID
)
SELECT_TASK_SLOTS = SELECT_TASK_VOTERS.add_columns(
    TaskVoter.task_id,
    TaskVoter.sort_index,
    TaskVoter.door_index,
    TaskVoter.street_side,
    IS_VOTER_COMPLETED.label("is_completed"),
).where(TaskVoter.voter_id == ANY_VOTER_ID)


def build_items(
    session: Session, *, user_id: UUID, ranks_by_voter_id: dict[UUID, int]
) -> list[WorkingSetVoter]:
    parameters = {"user_id": user_id, "voter_ids": list(ranks_by_voter_id)}
    voters = session.execute(SELECT_VOTERS, parameters).all()
    entries = {row.voter_id: row for row in session.execute(SELECT_LATEST_ENTRIES, parameters)}
    matches = session.execute(SELECT_MATCH_STATUSES, parameters)
    match_statuses = {match.voter_id: match.status for match in matches}
    task_slots = defaultdict(list)
    for slot in session.execute(SELECT_TASK_SLOTS, parameters):
        task_slots[slot.voter_id].append(slot)

    return [
        WorkingSetVoter(
            **voter._asdict(),
            latest_entry=entries.get(voter.id),
            match_status=match_statuses.get(voter.id),
            task_slots=task_slots[voter.id],
            storage_rank=ranks_by_voter_id[voter.id],
        )
        for voter in voters
    ]
