"""The caller's own figures."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kinvass.access import CampaignAccess
from kinvass.clock import get_day_start, get_today
from kinvass.dashboard.schemas import PersonalCounts
from kinvass.elections.models import Election, ElectionStatus
from kinvass.matches.models import ContactMatch, MatchStatus
from kinvass.matches.queries import select_matches
from kinvass.outreach.models import Outreach
from kinvass.pagination import count_rows
from kinvass.tasks.models import Task, TaskAssignment
from kinvass.tasks.queries import IS_ASSIGNMENT_UNFINISHED
from kinvass.voters.models import Voter


def get_personal_counts(
    session: Session, *, access: CampaignAccess, elections: Sequence[Election]
) -> PersonalCounts:
    campaign, user_id = access.campaign, access.user_id
    today = get_today(campaign.time_zone)
    week_start_date = today - timedelta(days=today.weekday())

    open_tasks = (
        select(Task.id)
        .join(TaskAssignment)
        .join(Election, Election.id == Task.election_id)
        .where(Task.campaign_id == campaign.id, Election.status != ElectionStatus.CLOSED)
        .where(TaskAssignment.user_id == user_id, IS_ASSIGNMENT_UNFINISHED)
    )
    week_outreach = select(Outreach.occurred_at).where(
        Outreach.campaign_id == campaign.id,
        Outreach.user_id == user_id,
        Outreach.occurred_at >= get_day_start(week_start_date, campaign.time_zone),
        Outreach.voided_at.is_(None),
    )
    claim_counts = (
        select(Voter.election_id, func.count())
        .where(Voter.campaign_id == campaign.id, Voter.claimed_by == user_id)
        .group_by(Voter.election_id)
    )

    return PersonalCounts(
        open_task_count=count_rows(session, open_tasks),
        claim_count_by_election_id=dict(session.execute(claim_counts).all()),
        suggested_match_count_by_election_id={
            election.id: _count_suggested_matches(session, user_id, election.id)
            for election in elections
        },
        week_start_date=week_start_date,
        week_outreach_count=count_rows(session, week_outreach),
    )


def _count_suggested_matches(session: Session, user_id: UUID, election_id: UUID) -> int:
    matches = select_matches(user_id=user_id, election_id=election_id)
    return count_rows(session, matches.where(ContactMatch.status == MatchStatus.SUGGESTED))
