"""Turns a tournament's setup into unsaved fixtures, for the preview and for publishing."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from rallybook.common.choices import Side
from rallybook.tournaments.errors import TooFewEntrantsError
from rallybook.tournaments.models import MIN_ENTRANT_COUNT, Tournament
from rallybook.tournaments.pairings import Pairing, build_knockout, build_round_robin
from rallybook.tournaments.scheduling import CourtSlot, Timetable, build_schedule


class FixtureRow(NamedTuple):
    """Columns of a TournamentFixture. Building 2,016 model instances takes several times as long."""

    id: UUID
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
    fixtures: list[FixtureRow]
    ends_at: datetime
    last_day: date
    fits_dates: bool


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
    schedule = build_schedule(pairings, timetable, is_knockout=tournament.is_knockout)
    last_start = max(slot.starts_at for slot in schedule.values())
    last_day = last_start.astimezone(time_zone).date()
    return DrawPlan(
        fixtures=[_build_fixture(pairing, schedule.get(pairing)) for pairing in pairings],
        ends_at=last_start + tournament.slot_duration,
        last_day=last_day,
        fits_dates=tournament.ends_on is None or last_day <= tournament.ends_on,
    )


def _build_fixture(pairing: Pairing, slot: CourtSlot | None) -> FixtureRow:
    return FixtureRow(
        id=uuid4(),
        round=pairing.round,
        position=pairing.position,
        seed_a=pairing.seed_a,
        seed_b=pairing.seed_b,
        is_bye=pairing.is_bye,
        winner=Side.A if pairing.is_bye else "",
        scheduled_at=slot.starts_at if slot else None,
        court=slot.court if slot else None,
    )
