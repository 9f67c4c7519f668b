from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from rallybook.accounts.tests.factories import UserFactory
from rallybook.billing.models import Subscription
from rallybook.billing.services import update_member_until
from rallybook.common.tests.concurrency import run_concurrently
from rallybook.matches.choices import EndReason
from rallybook.streaks import tasks
from rallybook.streaks.models import Streak
from rallybook.streaks.selectors import get_streak
from rallybook.streaks.services import roll_over_streaks, set_freeze_enabled
from rallybook.workflows.tests.helpers import confirm_as_opponent, play_match, submit_match

pytestmark = pytest.mark.django_db


def parse_time(text):
    """Parse a UTC time, in 2027 unless `text` has a year. The Mondays of March 2027 are 1, 8, 15, 22 and 29."""
    return datetime.fromisoformat(text if text.startswith("20") else f"2027-{text}").replace(tzinfo=UTC)


def play_matches(user, *times):
    for text in times:
        play_match(user, "Sam", played_at=parse_time(text))


def get_stored_streak(user):
    return Streak.objects.get(user=user)


@pytest.fixture
def member(db):
    return UserFactory(member_until=parse_time("2030-01-01"))


def test_streak_runs_through_week_53(user):
    play_matches(user, "2026-12-27", "2027-01-02", "2027-01-05")

    assert get_stored_streak(user).length == 3


def test_two_matches_in_one_week_count_once(user):
    play_matches(user, "03-01", "03-07T23:59")

    assert get_stored_streak(user).length == 1


@pytest.mark.parametrize(("time_zone", "expected_length"), [("UTC", 1), ("Pacific/Auckland", 2)])
def test_week_follows_the_time_zone_of_the_player(time_zone, expected_length):
    user = UserFactory(time_zone=time_zone)

    play_matches(user, "03-02", "03-07T20:00")

    assert get_stored_streak(user).length == expected_length


def test_walkover_and_unconfirmed_match_do_not_count(user):
    now = parse_time("03-02")
    play_match(user, UserFactory(), played_at=now, score="", end_reason=EndReason.WALKOVER, winner="A")
    submit_match(user, UserFactory(), played_at=now)

    assert get_streak(user, now).length == 0


def test_missed_week_ends_the_streak_of_a_free_user_at_its_rollover(user):
    play_matches(user, "03-02", "03-09")

    before, after = (get_streak(user, parse_time(text)) for text in ("03-21T23:59", "03-22"))

    assert (before.length, after.length, after.longest_length) == (2, 0, 2)


def test_last_freeze_keeps_the_streak_when_the_week_rolls_over(member):
    play_matches(member, "03-02", "03-09")
    Streak.objects.update(freeze_count=1)

    with time_machine.travel(parse_time("03-22T00:05")):
        tasks.roll_over_streaks()

    streak = get_stored_streak(member)
    assert (streak.length, streak.freeze_count, streak.frozen_weeks) == (2, 0, [date(2027, 3, 15)])


def test_repeated_and_concurrent_rollovers_spend_one_freeze(transactional_db, member):
    play_matches(member, "03-02")

    run_concurrently([lambda: roll_over_streaks(now=parse_time("03-15"))] * 4)
    roll_over_streaks(now=parse_time("03-16"))

    assert get_stored_streak(member).freeze_count == 1
    assert member.notifications.filter(kind="streakFrozen").count() == 1


def test_frozen_week_adds_nothing_to_the_streak(member):
    play_matches(member, "03-02", "03-16")

    assert get_stored_streak(member).length == 2


@pytest.mark.parametrize("run_days", [range(1, 46), [45]], ids=["daily", "after downtime"])
def test_rollover_spends_the_freezes_of_each_month(member, run_days):
    play_matches(member, "03-09")

    for day in run_days:
        roll_over_streaks(now=parse_time("03-09") + timedelta(days=day))

    streak = get_stored_streak(member)
    assert streak.frozen_weeks == [date(2027, 3, 15), date(2027, 3, 22), date(2027, 3, 29), date(2027, 4, 5)]
    assert (streak.length, streak.freeze_count, streak.rollover_at) == (0, 0, None)


def test_no_freeze_is_spent_without_a_running_streak(member):
    set_freeze_enabled(user=member, is_freeze_enabled=True, now=parse_time("03-02"))

    streak = get_streak(member, parse_time("03-23"))

    assert (streak.freeze_count, streak.frozen_weeks) == (2, [])


def test_no_freeze_is_spent_while_the_setting_is_off(member):
    play_matches(member, "03-02")
    set_freeze_enabled(user=member, is_freeze_enabled=False, now=parse_time("03-03"))

    streak = set_freeze_enabled(user=member, is_freeze_enabled=True, now=parse_time("03-16"))

    assert (streak.length, streak.freeze_count) == (0, 2)


def test_lapsed_member_keeps_the_freezes_unspent():
    user = UserFactory(member_until=parse_time("03-10"))
    play_matches(user, "03-02")

    streak = get_streak(user, parse_time("03-16"))

    assert (streak.length, streak.freeze_count) == (0, 2)


def test_grant_from_an_operator_tops_up_the_freezes(user):
    play_matches(user, "03-02")
    Subscription.objects.create(user=user, expires_at=parse_time("06-01"))
    update_member_until(user.id)

    roll_over_streaks(now=parse_time("03-15"))

    streak = get_stored_streak(user)
    assert (streak.length, streak.freeze_count) == (1, 1)


@pytest.mark.parametrize(("gap", "expected_count"), [(timedelta(minutes=10), 0), (timedelta(days=1), 2)])
def test_rejoining_tops_up_the_freezes_but_a_late_renewal_does_not(gap, expected_count):
    user = UserFactory(member_until=parse_time("03-04"))
    play_matches(user, "03-02")
    Streak.objects.update(freeze_count=0)
    roll_over_streaks(now=user.member_until + gap)

    user.member_until = parse_time("04-04")

    assert get_streak(user, parse_time("03-06")).freeze_count == expected_count


def test_late_confirmation_repairs_the_streak(user):
    play_matches(user, "03-02")
    match = submit_match(user, UserFactory(), played_at=parse_time("03-14"))
    roll_over_streaks(now=parse_time("03-15"))
    assert get_stored_streak(user).length == 0

    confirm_as_opponent(match, now=parse_time("03-16"))

    assert get_stored_streak(user).length == 2


@pytest.mark.parametrize(
    ("first_day", "late_day", "received_day"),
    [("03-02", "03-14", "03-21"), ("03-16", "03-28", "04-02")],
    ids=["same month", "after a top-up"],
)
def test_repair_refunds_the_freeze_up_to_two(member, first_day, late_day, received_day):
    play_matches(member, first_day)

    play_match(member, "Sam", played_at=parse_time(late_day), now=parse_time(received_day))

    streak = get_stored_streak(member)
    assert (streak.length, streak.freeze_count, streak.frozen_weeks) == (2, 2, [])


def test_match_received_over_seven_days_after_play_repairs_nothing(user):
    play_matches(user, "03-02")

    play_match(user, "Sam", played_at=parse_time("03-10"), now=parse_time("03-17T00:01"))

    assert get_stored_streak(user).active_weeks == [date(2027, 3, 1)]
