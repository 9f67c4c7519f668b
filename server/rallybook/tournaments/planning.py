"""Turns a tournament's setup into unsaved fixtures, for the preview and for publishing."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from rallybook.common.choices import Side
from rallybook.tournaments.errors import TooFewEntrantsError
from rallybook.tournaments.models import MIN_ENTRANT_COUNT, Tournament
from rallybook.tournaments.pairings import Pairing, build_knockout, build_round_robin
from rallybook.tournaments.scheduling import CourtSlot, Timetable, build_schedule


class PlannedFixture(NamedTuple):
    """The columns of a TournamentFixture that the draw decides."""

    round: int
    position: int
    seed_a: int | None
    seed_b: int | None
    is_bye: bool
    scheduled_at: datetime | None
    court: int | None
    winner: str


@dataclass(frozen=True)
class DrawPlan:
    """`schedule` holds every pairing but the byes."""

    pairings: list[Pairing]
    schedule: dict[Pairing, CourtSlot]
    ends_at: datetime
    last_day: date
    fits_dates: bool

    def generate_fixtures(self) -> Iterator[PlannedFixture]:
        for pairing in self.pairings:
            scheduled_at, court = self.schedule.get(pairing, (None, None))
            yield PlannedFixture(*pairing, scheduled_at, court, winner=Side.A if pairing.is_bye else "")


def plan_draw(tournament: Tournament, entrant_count: int) -> DrawPlan:
    if entrant_count < MIN_ENTRANT_COUNT:
        raise TooFewEntrantsError(fields={"entrants": [f"Has {entrant_count} of the {MIN_ENTRANT_COUNT} required."]})
    time_zone = ZoneInfo(tournament.time_zone)
    timetable = Timetable(
        starts_at=tournament.starts_at,
        daily_start_time=tournament.daily_start_time,
        daily_end_time=tournament.daily_end_time,
        time_zone=time_zone,
        slot_duration=tournament.slot_duration,
        court_count=tournament.court_count,
    )
    pairings = build_knockout(entrant_count) if tournament.is_knockout else build_round_robin(entrant_count)
    schedule = build_schedule(pairings, timetable)
    last_start = max(slot.starts_at for slot in schedule.values())
    last_day = last_start.astimezone(time_zone).date()
    return DrawPlan(
        pairings=pairings,
        schedule=schedule,
        ends_at=last_start + tournament.slot_duration,
        last_day=last_day,
        fits_dates=tournament.ends_on is None or last_day <= tournament.ends_on,
    )
