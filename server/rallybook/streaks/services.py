from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.forms.models import model_to_dict

from rallybook.accounts.models import User
from rallybook.matches.models import Match
from rallybook.streaks.models import Streak
from rallybook.streaks.notifications import notify_streak_frozen
from rallybook.streaks.rules import add_match, advance_streak
from rallybook.streaks.selectors import get_stored_streaks
from rallybook.streaks.weeks import get_week, get_week_end

# A shorter gap in a membership is a renewal that the store reported late, which earns no top-up.
MIN_MEMBERSHIP_GAP = timedelta(hours=1)
_STATE_FIELDS = [field.name for field in Streak._meta.fields if not field.primary_key]


def add_match_to_streaks(*, match: Match, users: Sequence[User], now: datetime) -> list[Streak]:
    """Count a confirmed match for `users`, whose rows the caller has locked."""
    with _update_streaks(users, now) as streaks:
        for streak in streaks:
            add_match(streak, match)
    return streaks


def recount_streaks(*, match: Match, users: Sequence[User], now: datetime) -> list[Streak]:
    """Apply a correction or void of `match` for `users`, whose rows the caller has locked."""
    with _update_streaks(users, now) as streaks:
        for streak in streaks:
            add_match(streak, match)
            play_times = streak.user.participations.exclude(outcome="").values_list("played_at", flat=True)
            played_weeks = {get_week(played_at, streak.user.time_zone) for played_at in play_times}
            streak.active_weeks = [week for week in streak.active_weeks if week in played_weeks]
    return streaks


@transaction.atomic
def set_freeze_enabled(*, user: User, is_freeze_enabled: bool, now: datetime) -> Streak:
    with _update_streaks(_lock_user(user.id), now) as [streak]:
        streak.is_freeze_enabled = is_freeze_enabled
    return streak


def roll_over_streaks(*, now: datetime) -> None:
    """Roll over each running streak whose week has ended, in its own transaction. Idempotent."""
    for user_id in Streak.objects.filter(rollover_at__lte=now).values_list("user_id", flat=True):
        _roll_over_streak(user_id, now)
    # Without a top-up month, a lapsed member is topped up as soon as they are a member again.
    lapsed_streaks = Streak.objects.exclude(user__member_until__gt=now - MIN_MEMBERSHIP_GAP)
    lapsed_streaks.filter(top_up_month__isnull=False).update(top_up_month=None)


@transaction.atomic
def _roll_over_streak(user_id: UUID, now: datetime) -> None:
    with _update_streaks(_lock_user(user_id), now):
        pass  # Advancing and saving is the whole update.


@contextmanager
def _update_streaks(users: Sequence[User], now: datetime) -> Iterator[list[Streak]]:
    """Yield the streaks of the locked `users`, advanced to `now`, and save those that changed."""
    streaks = get_stored_streaks(users, now)
    previous_states = [model_to_dict(streak) for streak in streaks]
    for streak in streaks:
        advance_streak(streak, now)
    yield streaks

    changed_streaks = []
    for streak, previous_state in zip(streaks, previous_states, strict=True):
        streak.rollover_at = get_week_end(streak.current_week, streak.user.time_zone) if streak.length else None
        if model_to_dict(streak) != previous_state:
            changed_streaks.append(streak)
        if streak.length and len(streak.frozen_weeks) > len(previous_state["frozen_weeks"]):
            notify_streak_frozen(streak)
    Streak.objects.bulk_create(
        changed_streaks, update_conflicts=True, unique_fields=["user"], update_fields=_STATE_FIELDS
    )


def _lock_user(user_id: UUID) -> list[User]:
    """Return the locked user, or an empty list if the account was deleted."""
    return list(User.objects.select_for_update(no_key=True).filter(id=user_id))
