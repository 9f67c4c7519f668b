"""The transitions of a streak. They change the instance in memory, and `services` saves it."""

from datetime import date, datetime, timedelta

from rallybook.matches.choices import EndReason, MatchStatus
from rallybook.matches.models import Match
from rallybook.streaks.models import MAX_FREEZE_COUNT, Streak
from rallybook.streaks.weeks import WEEK, get_month, get_week, get_week_end

REPAIR_WINDOW = timedelta(days=7)


def advance_streak(streak: Streak, now: datetime) -> None:
    """Roll over each week that ended before `now`, in order, then apply a top-up that is due. Idempotent."""
    target_week = get_week(now, streak.user.time_zone)
    while streak.current_week < target_week and streak.length:
        _roll_over_week(streak)
    streak.current_week = max(streak.current_week, target_week)
    _top_up_freezes(streak, now)


def add_match(streak: Streak, match: Match) -> None:
    """Make the week of `match` active if the match counts, and refund a freeze that was spent on that week."""
    week = get_week(match.started_at, streak.user.time_zone)
    if week in streak.active_weeks or not _is_counted(match, week, streak.user.time_zone):
        return
    streak.active_weeks = sorted([*streak.active_weeks, week])
    if week in streak.frozen_weeks:
        streak.frozen_weeks = [frozen_week for frozen_week in streak.frozen_weeks if frozen_week != week]
        streak.freeze_count = min(streak.freeze_count + 1, MAX_FREEZE_COUNT)


def _is_counted(match: Match, week: date, time_zone: str) -> bool:
    if match.status != MatchStatus.CONFIRMED or match.end_reason == EndReason.WALKOVER or not match.submitted_at:
        return False
    return match.submitted_at <= max(match.started_at + REPAIR_WINDOW, get_week_end(week, time_zone))


def _roll_over_week(streak: Streak) -> None:
    week = streak.current_week
    # Membership and top-ups are evaluated at the week's last instant, so a late run equals a punctual one.
    last_instant = get_week_end(week, streak.user.time_zone) - timedelta.resolution
    _top_up_freezes(streak, last_instant)
    can_freeze = streak.is_freeze_enabled and streak.freeze_count > 0 and _is_member_at(streak, last_instant)
    if can_freeze and week not in streak.active_weeks:
        streak.frozen_weeks = [*streak.frozen_weeks, week]
        streak.freeze_count -= 1
    streak.current_week = week + WEEK


def _top_up_freezes(streak: Streak, instant: datetime) -> None:
    month = get_month(instant, streak.user.time_zone)
    if _is_member_at(streak, instant) and (streak.top_up_month is None or streak.top_up_month < month):
        streak.freeze_count, streak.top_up_month = MAX_FREEZE_COUNT, month


def _is_member_at(streak: Streak, instant: datetime) -> bool:
    return streak.user.member_until is not None and streak.user.member_until > instant
