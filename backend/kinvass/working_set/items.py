"""What a phone saves with each voter."""

from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from kinvass.matches.models import ContactMatch
from kinvass.outreach.models import Outreach
from kinvass.outreach.schemas import OutreachSummary
from kinvass.tasks.models import TaskVoter
from kinvass.tasks.progress import IS_VOTER_COMPLETED
from kinvass.voters.models import Voter
from kinvass.working_set.queries import SELECT_MATCHES, SELECT_TASK_VOTERS
from kinvass.working_set.schemas import TaskSlot, WorkingSetVoter

ANY_VOTER_ID = any_(bindparam("voter_ids", type_=ARRAY(Uuid)))
SELECT_VOTERS = select(Voter).where(Voter.id == ANY_VOTER_ID).order_by(Voter.id)
SELECT_LATEST_ENTRIES = (
    select(Outreach)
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
    voters = session.scalars(SELECT_VOTERS, {"voter_ids": list(ranks_by_voter_id)}).all()
    items = {voter.id: WorkingSetVoter.model_validate(voter) for voter in voters}
    for voter in voters:
        items[voter.id].storage_rank = ranks_by_voter_id[voter.id]
        if voter.follow_up_user_id != user_id:
            items[voter.id].follow_up_date = None

    parameters = {"user_id": user_id, "voter_ids": list(items)}
    for entry in session.scalars(SELECT_LATEST_ENTRIES, parameters):
        items[entry.voter_id].latest_entry = OutreachSummary.model_validate(entry)
    for match in session.execute(SELECT_MATCH_STATUSES, parameters):
        items[match.voter_id].match_status = match.status
    for slot in session.execute(SELECT_TASK_SLOTS, parameters):
        items[slot.voter_id].task_slots.append(TaskSlot.model_validate(slot._asdict()))
    return list(items.values())
