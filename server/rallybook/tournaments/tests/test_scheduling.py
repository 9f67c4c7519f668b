from dataclasses import replace
from datetime import datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from rallybook.tournaments.pairings import build_knockout, build_round_robin, get_feeder_keys
from rallybook.tournaments.scheduling import Timetable, build_schedule

LONDON = ZoneInfo("Europe/London")
# The clocks go forward on 28 March 2027.
TIMETABLE = Timetable(
    starts_at=datetime(2027, 3, 27, 10, tzinfo=LONDON),
    daily_start_time=time(9),
    daily_end_time=time(18),
    time_zone=LONDON,
    slot_duration=timedelta(minutes=30),
    court_count=2,
)

timetables = st.builds(
    lambda court_count, minutes: replace(TIMETABLE, court_count=court_count, slot_duration=timedelta(minutes=minutes)),
    st.integers(1, 32),
    st.integers(10, 240),
)


def format_slots(schedule):
    return [(pairing.round, f"{slot.starts_at.astimezone(LONDON):%d %H:%M}") for pairing, slot in schedule.items()]


def assert_no_overlap(intervals, timetable):
    ordered = sorted(intervals)
    for (resource, start), (next_resource, next_start) in pairwise(ordered):
        assert resource != next_resource or next_start - start >= timetable.slot_duration


def assert_within_courts_and_hours(schedule, timetable):
    assert_no_overlap([(slot.court, slot.starts_at) for slot in schedule.values()], timetable)
    for slot in schedule.values():
        start = slot.starts_at.astimezone(LONDON)
        assert 1 <= slot.court <= timetable.court_count
        assert time(9) <= start.time() < (start + timetable.slot_duration).time() <= time(18)


def test_eight_entrants_on_two_courts_finish_with_the_final_at_half_past_eleven():
    schedule = build_schedule(build_knockout(8), TIMETABLE)

    assert format_slots(schedule) == [
        *[(1, "27 10:00")] * 2,
        *[(1, "27 10:30")] * 2,
        *[(2, "27 11:00")] * 2,
        (3, "27 11:30"),
    ]


def test_play_resumes_at_the_local_opening_time_after_a_clock_change():
    timetable = replace(TIMETABLE, daily_end_time=time(10, 45))

    schedule = build_schedule(build_knockout(4), timetable)

    assert format_slots(schedule) == [(1, "27 10:00"), (1, "27 10:00"), (2, "28 09:00")]


@pytest.mark.parametrize("entrant_count", range(4, 65))
@settings(max_examples=5, deadline=None)
@given(timetable=timetables)
def test_knockout_matches_follow_their_feeders_on_free_courts(entrant_count, timetable):
    schedule = build_schedule(build_knockout(entrant_count), timetable)
    start_times = {(pairing.round, pairing.position): slot.starts_at for pairing, slot in schedule.items()}

    assert len(schedule) == entrant_count - 1
    assert_within_courts_and_hours(schedule, timetable)
    for key, starts_at in start_times.items():
        for feeder_key in start_times.keys() & get_feeder_keys(*key):
            assert start_times[feeder_key] + timetable.slot_duration <= starts_at


@pytest.mark.parametrize("entrant_count", range(4, 65))
@settings(max_examples=3, deadline=None)
@given(timetable=timetables)
def test_round_robin_double_books_no_entrant_and_no_court(entrant_count, timetable):
    pairings = build_round_robin(entrant_count)

    schedule = build_schedule(pairings, timetable)

    assert list(schedule) == pairings
    assert_within_courts_and_hours(schedule, timetable)
    assert_no_overlap([(seed, schedule[p].starts_at) for p in pairings for seed in (p.seed_a, p.seed_b)], timetable)
