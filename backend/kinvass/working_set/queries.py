"""Which voters belong to a user's working set, in the unclosed elections of all their campaigns."""

from uuid import UUID

from sqlalchemy import Select, Subquery, func, literal, null, or_, select, union_all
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


def is_in_working_set(session: Session, *, user_id: UUID, voter: Voter) -> bool:
    """Task voters above MAX_TASK_VOTERS count too: they are the user's work, though not saved."""
    if user_id in (voter.claimed_by, voter.follow_up_user_id):
        return True
    is_matched = select_matches(user_id).where(ContactMatch.voter_id == voter.id).exists()
    is_assigned = select_task_voters(user_id).where(TaskVoter.voter_id == voter.id).exists()
    return bool(session.scalar(select(or_(is_matched, is_assigned))))


def select_matches(user_id: UUID) -> Select[UUID]:
    return (
        select(ContactMatch.voter_id)
        .join(Voter)
        .where(
            ContactMatch.user_id == user_id,
            ContactMatch.status != MatchStatus.DISMISSED,
            Voter.election_id.in_(_select_election_ids(user_id)),
        )
    )


def select_task_voters(user_id: UUID) -> Select[UUID]:
    return (
        select_assigned_voters()
        .with_only_columns(TaskVoter.voter_id)
        .where(
            TaskAssignment.user_id == user_id,
            IS_ASSIGNMENT_UNFINISHED,
            Task.election_id.in_(_select_election_ids(user_id)),
        )
    )


def build_sources_subquery(user_id: UUID) -> Subquery:
    """Return (voter_id, rank, task_id) for each claim, follow-up, match and task slot."""
    task_order = (Task.due_date.nulls_last(), Task.created_at, Task.id, TaskVoter.sort_index)
    task_voters = (
        select_task_voters(user_id)
        .add_columns(func.row_number().over(order_by=task_order).label("rank"), TaskVoter.task_id)
        .order_by(*task_order)
        .limit(MAX_TASK_VOTERS)
    )
    matches = select_matches(user_id).add_columns(literal(MATCH_RANK), null())
    claims_and_follow_ups = select(Voter.id, literal(CLAIM_RANK), null()).where(
        or_(Voter.claimed_by == user_id, Voter.follow_up_user_id == user_id),
        Voter.election_id.in_(_select_election_ids(user_id)),
    )
    return union_all(task_voters, matches, claims_and_follow_ups).subquery()


def select_version(user_id: UUID) -> Select[str]:
    """Select a digest of the working set, with which a device can skip an unneeded download.

    It excludes the figures that the user's own entries change: the device applies those itself.
    """
    sources = build_sources_subquery(user_id)
    other_entry_count = select(func.count()).where(
        Outreach.voter_id == Voter.id,
        Outreach.user_id.is_distinct_from(user_id),
        Outreach.voided_at.is_(None),
    )
    voter_text = func.concat_ws(
        "|",
        *sources.c,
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
        other_entry_count.scalar_subquery(),
    )
    delimiter = aggregate_order_by(literal("\n"), sources.c.rank, sources.c.voter_id)
    set_text = func.coalesce(func.string_agg(voter_text, delimiter), "")
    return select(func.md5(set_text)).join_from(sources, Voter, Voter.id == sources.c.voter_id)


def _select_election_ids(user_id: UUID) -> Select[UUID]:
    return (
        select(Election.id)
        .join(Membership, Membership.campaign_id == Election.campaign_id)
        .where(
            Membership.user_id == user_id,
            Membership.status == MembershipStatus.ACTIVE,
            Election.status != ElectionStatus.CLOSED,
        )
    )
