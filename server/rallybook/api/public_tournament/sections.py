"""Arranges a draw into the sections of the page."""

from dataclasses import dataclass
from itertools import groupby
from operator import attrgetter

from django.utils.timezone import localtime

from rallybook.api.public_tournament.fixture_cards import FixtureCard, build_card, get_round_name
from rallybook.api.public_tournament.live_scores import replay_live_matches
from rallybook.common.choices import Sport
from rallybook.tournaments.draws import Draw, DrawFixture, TournamentFixtureStatus
from rallybook.tournaments.models import Tournament
from rallybook.tournaments.standings import Standing

# A round robin has up to 2,016 fixtures. This many hold at least each entrant's next match.
MAX_LISTED_FIXTURE_COUNT = 64
_MIN_BRACKET_ROUND_COUNT = 3
_RESULT_STATUSES = (
    TournamentFixtureStatus.FINISHED,
    TournamentFixtureStatus.AWAITING_CONFIRM,
    TournamentFixtureStatus.DISPUTED,
)


@dataclass(frozen=True)
class Round:
    name: str
    cards: list[FixtureCard]


@dataclass(frozen=True)
class StandingRow:
    name: str
    is_withdrawn: bool
    standing: Standing


def build_page_context(draw: Draw) -> dict[str, object]:
    tournament = draw.tournament
    live = sorted(_list_by_time(draw, TournamentFixtureStatus.LIVE), key=lambda fixture: fixture.court or 0)
    live_scores = replay_live_matches(tournament, live)
    upcoming = _list_by_time(draw, TournamentFixtureStatus.SCHEDULED)
    results = _list_by_time(draw, *_RESULT_STATUSES)[::-1]
    return {
        "name": tournament.name,
        "sport": tournament.get_sport_display(),
        "is_knockout": tournament.is_knockout,
        "sets_heading": _get_sets_heading(tournament),
        "points_heading": "Games" if tournament.options["kind"] == "sets" else "Points",
        "starts_at": localtime(tournament.starts_at),
        "champion": draw.entrants[tournament.champion_seed - 1].name if tournament.champion_seed else None,
        # Sorted, because the order of the entrants reveals their ratings before the draw does.
        "entrant_names": sorted((entrant.name for entrant in draw.entrants), key=str.casefold),
        "rounds": _build_bracket(draw) if tournament.is_knockout else [],
        "standing_rows": [_build_standing_row(draw, standing) for standing in draw.standings],
        "live_cards": [build_card(draw, fixture, live_scores.get(fixture.id)) for fixture in live],
        "upcoming_cards": _build_cards(draw, upcoming[:MAX_LISTED_FIXTURE_COUNT]),
        "later_fixture_count": len(upcoming[MAX_LISTED_FIXTURE_COUNT:]),
        "result_cards": _build_cards(draw, results[:MAX_LISTED_FIXTURE_COUNT]),
    }


def _get_sets_heading(tournament: Tournament) -> str | None:
    """Return what players of the sport call a standing's `sets`. Basketball has none."""
    if tournament.options["kind"] == "periods":
        return None
    return "Sets" if tournament.options["kind"] == "sets" or tournament.sport == Sport.VOLLEYBALL else "Games"


def _list_by_time(draw: Draw, *statuses: str) -> list[DrawFixture]:
    fixtures = [fixture for fixture in draw.fixtures if fixture.status in statuses]
    return sorted(fixtures, key=lambda item: (item.scheduled_at or draw.tournament.starts_at, item.court or 0))


def _build_cards(draw: Draw, fixtures: list[DrawFixture]) -> list[FixtureCard]:
    return [build_card(draw, fixture) for fixture in fixtures]


def _build_bracket(draw: Draw) -> list[Round]:
    """Leave out the finished opening rounds, so that a large bracket shrinks to fit a screen as the day goes on."""
    rounds = [list(fixtures) for _, fixtures in groupby(draw.fixtures, key=attrgetter("round"))]
    while len(rounds) > _MIN_BRACKET_ROUND_COUNT and all(fixture.winner for fixture in rounds[0]):
        del rounds[0]
    return [
        Round(get_round_name(draw, fixtures[0].round, is_plural=True), _build_cards(draw, fixtures))
        for fixtures in rounds
    ]


def _build_standing_row(draw: Draw, standing: Standing) -> StandingRow:
    entrant = draw.entrants[standing.seed - 1]
    return StandingRow(entrant.name, entrant.is_withdrawn, standing)
