"""A campaign's outreach in the last 7 days, by day and by member."""

from collections import Counter
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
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
    day_starts = [get_day_start(day, campaign.time_zone) for day in days]
    # width_bucket returns the one-based index of the last day start at or before `occurred_at`.
    day_number = func.width_bucket(Outreach.occurred_at, array(day_starts)).label("day_number")
    rows = session.execute(
        select(day_number, Outreach.user_id, func.count().label("outreach_count"))
        .where(
            Outreach.campaign_id == campaign.id,
            Outreach.occurred_at >= day_starts[0],
            Outreach.voided_at.is_(None),
        )
        .group_by(day_number, Outreach.user_id)
    )

    count_by_day = dict.fromkeys(days, 0)
    count_by_user_id: Counter[UUID] = Counter()
    for row in rows:
        count_by_day[days[row.day_number - 1]] += row.outreach_count
        count_by_user_id[row.user_id] += row.outreach_count

    return RecentActivity(
        days=[DailyOutreach(day=day, outreach_count=count) for day, count in count_by_day.items()],
        leaderboard=_build_leaderboard(session, campaign.id, count_by_user_id),
    )


def _build_leaderboard(
    session: Session, campaign_id: UUID, count_by_user_id: Counter[UUID]
) -> list[LeaderboardRow]:
    members = session.execute(
        select(User.id, User.display_name)
        .join(Membership)
        .where(Membership.campaign_id == campaign_id, Membership.status == MembershipStatus.ACTIVE)
    )
    rows = [
        LeaderboardRow(user_id=user_id, display_name=name, outreach_count=count_by_user_id[user_id])
        for user_id, name in members
        if user_id in count_by_user_id
    ]
    return sorted(rows, key=lambda row: (-row.outreach_count, row.display_name))[:LEADERBOARD_SIZE]
