"""Assigns a start time and a court to each pairing. Pure functions."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from itertools import count, islice
from typing import NamedTuple
from zoneinfo import ZoneInfo

from rallybook.tournaments.pairings import Pairing, get_feeder_keys

# What a match waits for: a seed to be free, or the winner of the feeder at a (round, position) to be known.
_Dependency = int | tuple[int, int]


@dataclass(frozen=True)
class Timetable:
    """The daily hours are local to `time_zone` and hold at least one slot. The first day opens at `starts_at`."""

    starts_at: datetime
    daily_start_time: time
    daily_end_time: time
    time_zone: ZoneInfo
    slot_duration: timedelta
    court_count: int


class CourtSlot(NamedTuple):
    starts_at: datetime
    court: int


def build_schedule(pairings: Sequence[Pairing], timetable: Timetable) -> dict[Pairing, CourtSlot]:
    """Give each pairing, in order, the first free court after its entrants' earlier matches and its feeders.

    Byes get no slot. Courts are numbered from 1.
    """
    used_courts: defaultdict[int, int] = defaultdict(int)
    # The first slot index at which each dependency is met.
    ready_slots: defaultdict[_Dependency, int] = defaultdict(int)
    assignments: dict[Pairing, tuple[int, int]] = {}
    for pairing in pairings:
        if pairing.is_bye:
            continue
        # A side without a seed is the winner of its feeder.
        side_a = pairing.seed_a or get_feeder_keys(pairing.round, pairing.position)[0]
        side_b = pairing.seed_b or get_feeder_keys(pairing.round, pairing.position)[1]
        slot_index = max(ready_slots[side_a], ready_slots[side_b])
        while used_courts[slot_index] == timetable.court_count:
            slot_index += 1
        used_courts[slot_index] += 1
        assignments[pairing] = (slot_index, used_courts[slot_index])
        ready_slots[side_a] = ready_slots[side_b] = ready_slots[pairing.round, pairing.position] = slot_index + 1

    start_times = list(islice(_generate_start_times(timetable), max(used_courts) + 1))
    return {pairing: CourtSlot(start_times[index], court) for pairing, (index, court) in assignments.items()}


def _generate_start_times(timetable: Timetable) -> Iterator[datetime]:
    """Yield every slot's start in UTC, so that a slot keeps its length across a clock change."""
    zone = timetable.time_zone
    first_day = timetable.starts_at.astimezone(zone).date()
    for day_offset in count():
        day = first_day + timedelta(days=day_offset)
        opens_at = datetime.combine(day, timetable.daily_start_time, zone) if day_offset else timetable.starts_at
        closes_at = datetime.combine(day, timetable.daily_end_time, zone).astimezone(UTC)
        start = opens_at.astimezone(UTC)
        slot_count = (closes_at - start) // timetable.slot_duration
        yield from (start + index * timetable.slot_duration for index in range(slot_count))
