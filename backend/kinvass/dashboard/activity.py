"""A campaign's outreach in the last 7 days, by day and by member."""

from datetime import datetime, timedelta
from itertools import pairwise
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from kinvass.accounts.models import User
from kinvass.campaigns.models import Campaign, Membership, MembershipStatus
from kinvass.clock import get_day_start, get_today
from kinvass.dashboard.schemas import DailyOutreach, LeaderboardRow, RecentActivity
from kinvass.outreach.models import Outreach

ACTIVITY_DAY_COUNT = 7
LEADERBOARD_SIZE = 10


def get_recent_activity(session: Session, *, campaign: Campaign) -> RecentActivity:
    today = get_today(campaign.time_zone)
    days = [today - timedelta(days=offset) for offset in reversed(range(ACTIVITY_DAY_COUNT))]
    tomorrow = today + timedelta(days=1)
    day_boundaries = [get_day_start(day, campaign.time_zone) for day in [*days, tomorrow]]
    rows = session.execute(_select_counts_by_user(campaign.id, day_boundaries)).all()

    day_counts_by_user = [row.day_counts for row in rows]
    member_rows = [row for row in rows if row.display_name is not None]
    return RecentActivity(
        days=[
            DailyOutreach(
                day=day, outreach_count=sum(counts[index] for counts in day_counts_by_user)
            )
            for index, day in enumerate(days)
        ],
        leaderboard=[LeaderboardRow.model_validate(row) for row in member_rows[:LEADERBOARD_SIZE]],
    )


def _select_counts_by_user(
    campaign_id: UUID, day_boundaries: list[datetime]
) -> Select[*tuple[Any, ...]]:
    """Select the most active user first. `display_name` is NULL for a former member."""
    # A filtered count for each day is much faster than grouping the entries by day.
    day_counts = [
        func.count().filter(Outreach.occurred_at >= start, Outreach.occurred_at < end)
        for start, end in pairwise(day_boundaries)
    ]
    counts = (
        select(
            Outreach.user_id,
            func.count().label("outreach_count"),
            array(day_counts).label("day_counts"),
        )
        .filter_by(campaign_id=campaign_id, voided_at=None)
        .where(Outreach.occurred_at >= day_boundaries[0])
        .group_by(Outreach.user_id)
        .subquery()
    )
    display_name = (
        select(User.display_name)
        .join(Membership)
        .filter_by(
            campaign_id=campaign_id, user_id=counts.c.user_id, status=MembershipStatus.ACTIVE
        )
        .label("display_name")
    )
    return select(counts, display_name).order_by(counts.c.outreach_count.desc(), display_name)
