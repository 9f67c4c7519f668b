from collections.abc import Sequence
from datetime import datetime

from rallybook.accounts.models import User
from rallybook.streaks.models import Streak
from rallybook.streaks.rules import advance_streak
from rallybook.streaks.weeks import get_week


def get_stored_streaks(users: Sequence[User], now: datetime) -> list[Streak]:
    """Return one streak for each of `users`, unsaved if the user has none."""
    stored = {streak.user_id: streak for streak in Streak.objects.filter(user__in=users)}
    streaks = []
    for user in users:
        streak = stored.get(user.id) or Streak(current_week=get_week(now, user.time_zone))
        streak.user = user
        streaks.append(streak)
    return streaks


def get_streak(user: User, now: datetime) -> Streak:
    """Return the streak as of `now`, without saving it, so that a reply never waits for the rollover job."""
    [streak] = get_stored_streaks([user], now)
    advance_streak(streak, now)
    return streak
