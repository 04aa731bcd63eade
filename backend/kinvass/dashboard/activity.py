"""A campaign's outreach in the last 7 days, by day and by member."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, func, select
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
    day_starts = [get_day_start(day, campaign.time_zone) for day in days]
    # Counting seven ranges of the index is much faster than grouping the entries by day.
    day_ends = [get_day_start(day + timedelta(days=1), campaign.time_zone) for day in days]
    day_counts = [
        _select_entry_count(campaign.id, start).where(Outreach.occurred_at < end).scalar_subquery()
        for start, end in zip(day_starts, day_ends, strict=True)
    ]
    counts = session.execute(select(*day_counts)).one()
    return RecentActivity(
        days=[
            DailyOutreach(day=day, outreach_count=count)
            for day, count in zip(days, counts, strict=True)
        ],
        leaderboard=_build_leaderboard(session, campaign.id, day_starts[0]),
    )


def _select_entry_count(campaign_id: UUID, since: datetime) -> Select[int]:
    return select(func.count().label("outreach_count")).where(
        Outreach.campaign_id == campaign_id,
        Outreach.occurred_at >= since,
        Outreach.voided_at.is_(None),
    )


def _build_leaderboard(
    session: Session, campaign_id: UUID, since: datetime
) -> list[LeaderboardRow]:
    counts = (
        _select_entry_count(campaign_id, since)
        .add_columns(Outreach.user_id)
        .group_by(Outreach.user_id)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    rows = session.execute(
        select(counts, User.display_name)
        .join_from(counts, User, User.id == counts.c.user_id)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.campaign_id == campaign_id, Membership.status == MembershipStatus.ACTIVE)
        .order_by(counts.c.outreach_count.desc(), User.display_name)
        .limit(LEADERBOARD_SIZE)
    )
    return [LeaderboardRow.model_validate(row) for row in rows]
