"""Which voters belong to a user's working set, in the unclosed elections of all their campaigns.

Every statement takes the parameter `user_id`.
"""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, except_, func, literal, null, or_, select, union_all
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from kinvass.campaigns.models import Membership, MembershipStatus
from kinvass.elections.models import Election, ElectionStatus
from kinvass.matches.models import ContactMatch, MatchStatus
from kinvass.outreach.models import Outreach
from kinvass.tasks.models import Task, TaskAssignment, TaskVoter
from kinvass.tasks.queries import IS_ASSIGNMENT_UNFINISHED, select_assigned_voters
from kinvass.voters.models import Voter

MAX_TASK_VOTERS = 5000
CLAIM_RANK = -1
MATCH_RANK = 0

USER_ID = bindparam("user_id", type_=Uuid())
SELECT_ELECTION_IDS = (
    select(Election.id)
    .join(Membership, Membership.campaign_id == Election.campaign_id)
    .where(
        Membership.user_id == USER_ID,
        Membership.status == MembershipStatus.ACTIVE,
        Election.status != ElectionStatus.CLOSED,
    )
)
SELECT_CLAIMS_AND_FOLLOW_UPS = select(Voter.id).where(
    or_(Voter.claimed_by == USER_ID, Voter.follow_up_user_id == USER_ID),
    Voter.election_id.in_(SELECT_ELECTION_IDS),
)
SELECT_MATCHES = (
    select(ContactMatch.voter_id)
    .join(Voter)
    .where(
        ContactMatch.user_id == USER_ID,
        ContactMatch.status != MatchStatus.DISMISSED,
        Voter.election_id.in_(SELECT_ELECTION_IDS),
    )
)
SELECT_TASK_VOTERS = (
    select_assigned_voters()
    .with_only_columns(TaskVoter.voter_id)
    .where(
        TaskAssignment.user_id == USER_ID,
        IS_ASSIGNMENT_UNFINISHED,
        Task.election_id.in_(SELECT_ELECTION_IDS),
    )
)
SELECT_IS_MATCHED_OR_ASSIGNED = select(
    or_(
        SELECT_MATCHES.where(ContactMatch.voter_id == bindparam("voter_id")).exists(),
        SELECT_TASK_VOTERS.where(TaskVoter.voter_id == bindparam("voter_id")).exists(),
    )
)

TASK_ORDER = (Task.due_date.nulls_last(), Task.created_at, Task.id, TaskVoter.sort_index)
TASK_RANK = func.row_number().over(order_by=TASK_ORDER).label("rank")
# (voter_id, rank, task_id) for each task slot, match, claim and follow-up.
SOURCES = union_all(
    SELECT_TASK_VOTERS.add_columns(TASK_RANK, TaskVoter.task_id)
    .order_by(*TASK_ORDER)
    .limit(MAX_TASK_VOTERS),
    SELECT_MATCHES.add_columns(literal(MATCH_RANK), null()),
    SELECT_CLAIMS_AND_FOLLOW_UPS.add_columns(literal(CLAIM_RANK), null()),
).subquery()
SELECT_EXCEEDS_TASK_LIMIT = select(SELECT_TASK_VOTERS.offset(MAX_TASK_VOTERS).exists())
SELECT_OMITTED_VOTER_COUNT = select(func.count()).select_from(
    except_(SELECT_TASK_VOTERS, select(SOURCES.c.voter_id)).subquery()
)


def is_in_working_set(session: Session, *, user_id: UUID, voter: Voter) -> bool:
    """Task voters above MAX_TASK_VOTERS count too: they are the user's work, though not saved."""
    if user_id in (voter.claimed_by, voter.follow_up_user_id):
        return True
    parameters = {"user_id": user_id, "voter_id": voter.id}
    return bool(session.scalar(SELECT_IS_MATCHED_OR_ASSIGNED, parameters))


def count_omitted_voters(session: Session, *, user_id: UUID) -> int:
    """Return the number of task voters that MAX_TASK_VOTERS excludes from the working set."""
    if not session.scalar(SELECT_EXCEEDS_TASK_LIMIT, {"user_id": user_id}):
        return 0
    return session.scalars(SELECT_OMITTED_VOTER_COUNT, {"user_id": user_id}).one()


@cache
def select_version() -> Select[str]:
    """Select a digest of the working set, with which a device can skip an unneeded download.

    It excludes the figures that the user's own entries change: the device applies those itself.
    """
    other_entry_count = func.count().filter(Outreach.user_id.is_distinct_from(USER_ID))
    void_count = func.count(Outreach.voided_at)
    change_count = select(other_entry_count + void_count).where(Outreach.voter_id == Voter.id)
    voter_text = func.concat_ws(
        "|",
        *SOURCES.c,
        Voter.first_name,
        Voter.last_name,
        Voter.phone_e164,
        Voter.address_line,
        Voter.city,
        Voter.postal_code,
        Voter.precinct,
        Voter.imported_support_level,
        Voter.claimed_by,
        Voter.is_priority,
        Voter.has_voted,
        Voter.do_not_contact_reason,
        Voter.phone_restriction,
        change_count.scalar_subquery(),
    )
    delimiter = aggregate_order_by(literal("\n"), SOURCES.c.rank, SOURCES.c.voter_id)
    set_text = func.coalesce(func.string_agg(voter_text, delimiter), "")
    # The outer join fixes the join order, so that SOURCES is built once.
    return select(func.md5(set_text)).outerjoin_from(SOURCES, Voter, Voter.id == SOURCES.c.voter_id)
