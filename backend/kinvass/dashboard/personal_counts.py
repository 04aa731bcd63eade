"""The caller's own figures."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.orm import Session

from kinvass.access import CampaignAccess
from kinvass.clock import get_day_start, get_today
from kinvass.dashboard.schemas import PersonalCounts
from kinvass.elections.models import Election, ElectionStatus
from kinvass.matches.models import ContactMatch, MatchStatus
from kinvass.matches.queries import IS_MATCH_LISTED
from kinvass.outreach.models import Outreach
from kinvass.tasks.models import Task, TaskAssignment
from kinvass.tasks.queries import IS_ASSIGNMENT_UNFINISHED
from kinvass.voters.models import Voter

USER_ID = bindparam("user_id", type_=Uuid())
CAMPAIGN_ID = bindparam("campaign_id", type_=Uuid())
SELECT_OPEN_TASK_COUNT = (
    select(func.count())
    .join_from(Task, TaskAssignment)
    .join(Election, Election.id == Task.election_id)
    .where(Task.campaign_id == CAMPAIGN_ID, Election.status != ElectionStatus.CLOSED)
    .where(TaskAssignment.user_id == USER_ID, IS_ASSIGNMENT_UNFINISHED)
)
SELECT_WEEK_OUTREACH_COUNT = select(func.count()).where(
    Outreach.campaign_id == CAMPAIGN_ID,
    Outreach.user_id == USER_ID,
    Outreach.occurred_at >= bindparam("week_start"),
    Outreach.voided_at.is_(None),
)
SELECT_CLAIM_COUNTS = (
    select(Voter.election_id, func.count())
    .where(Voter.campaign_id == CAMPAIGN_ID, Voter.claimed_by == USER_ID)
    .group_by(Voter.election_id)
)
SELECT_SUGGESTED_MATCH_COUNTS = (
    select(Voter.election_id, func.count())
    .join_from(ContactMatch, Voter)
    .where(ContactMatch.campaign_id == CAMPAIGN_ID, ContactMatch.user_id == USER_ID)
    .where(ContactMatch.status == MatchStatus.SUGGESTED, IS_MATCH_LISTED)
    .group_by(Voter.election_id)
)


def get_personal_counts(
    session: Session, *, access: CampaignAccess, elections: Sequence[Election]
) -> PersonalCounts:
    today = get_today(access.campaign.time_zone)
    week_start_date = today - timedelta(days=today.weekday())
    parameters = {
        "user_id": access.user_id,
        "campaign_id": access.campaign.id,
        "week_start": get_day_start(week_start_date, access.campaign.time_zone),
    }
    match_counts = dict(session.execute(SELECT_SUGGESTED_MATCH_COUNTS, parameters).all())
    return PersonalCounts(
        open_task_count=session.scalars(SELECT_OPEN_TASK_COUNT, parameters).one(),
        claim_count_by_election_id=dict(session.execute(SELECT_CLAIM_COUNTS, parameters).all()),
        suggested_match_count_by_election_id={
            election.id: match_counts.get(election.id, 0) for election in elections
        },
        week_start_date=week_start_date,
        week_outreach_count=session.scalars(SELECT_WEEK_OUTREACH_COUNT, parameters).one(),
    )
