"""The current time, and calendar days in a campaign's time zone."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone))
