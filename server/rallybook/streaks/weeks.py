"""Calendar arithmetic. An ISO week is identified by the date of its Monday, in the player's time zone."""

from collections.abc import Collection
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

WEEK = timedelta(weeks=1)


def get_week(instant: datetime, time_zone: str) -> date:
    local_date = instant.astimezone(ZoneInfo(time_zone)).date()
    return local_date - timedelta(days=local_date.weekday())


def get_week_end(week: date, time_zone: str) -> datetime:
    return datetime.combine(week + WEEK, time.min, ZoneInfo(time_zone))


def get_month(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date().replace(day=1)


def count_streak_lengths(active_weeks: Collection[date], frozen_weeks: Collection[date]) -> dict[date, int]:
    """Return the streak length at the end of each active or frozen week. A frozen week adds nothing."""
    active = set(active_weeks)
    lengths: dict[date, int] = {}
    for week in sorted(active.union(frozen_weeks)):
        lengths[week] = lengths.get(week - WEEK, 0) + (week in active)
    return lengths
