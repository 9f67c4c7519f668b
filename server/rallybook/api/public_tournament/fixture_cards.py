"""One fixture as the page shows it. Templates get only these values, so they cannot show more than names and scores."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from django.utils.timezone import localtime

from rallybook.api.public_tournament.live_scores import format_game_points
from rallybook.matches.choices import EndReason
from rallybook.matches.scoring import MatchResult, ScoringOptions, SetScore, Side
from rallybook.matches.scoring.rules import OPPONENTS, Tally, get_games, get_points, sum_points
from rallybook.tournaments.draws import Draw, DrawFixture, TournamentFixtureStatus

_STATUS_LABELS: dict[str, str] = {
    TournamentFixtureStatus.LIVE: "Live",
    TournamentFixtureStatus.AWAITING_CONFIRM: "To be confirmed",
    TournamentFixtureStatus.DISPUTED: "To be confirmed",
}
_END_REASON_LABELS: dict[str, str] = {
    EndReason.RETIRED: "Retired",
    EndReason.WALKOVER: "Walkover",
    EndReason.TIME_UP: "Time up",
}
_CLOSING_ROUND_NAMES = ["Final", "Semi-final", "Quarter-final"]


@dataclass(frozen=True)
class ScoreCell:
    score: int
    is_ahead: bool
    tiebreak_points: int | None


@dataclass(frozen=True)
class CardSide:
    name: str
    seed: int | None
    is_winner: bool
    cells: list[ScoreCell]
    game_points: str | None


@dataclass(frozen=True)
class FixtureCard:
    round_name: str
    scheduled_at: datetime | None
    court: int | None
    status: str
    label: str
    sides: list[CardSide]


def get_round_name(draw: Draw, round_number: int, *, is_plural: bool = False) -> str:
    if not draw.tournament.is_knockout:
        return f"Round {round_number}"
    later_round_count = draw.fixtures[-1].round - round_number
    if later_round_count < len(_CLOSING_ROUND_NAMES):
        return _CLOSING_ROUND_NAMES[later_round_count] + ("s" if is_plural and later_round_count else "")
    return f"Last {2 ** (later_round_count + 1)}"


def build_card(draw: Draw, fixture: DrawFixture, live_score: MatchResult | None = None) -> FixtureCard:
    return FixtureCard(
        round_name=get_round_name(draw, fixture.round),
        scheduled_at=fixture.scheduled_at and localtime(fixture.scheduled_at),
        court=fixture.court,
        status=fixture.status,
        label=_STATUS_LABELS.get(fixture.status) or _END_REASON_LABELS.get(fixture.end_reason, ""),
        sides=[_build_side(draw, fixture, side, live_score) for side in OPPONENTS],
    )


def _build_side(draw: Draw, fixture: DrawFixture, side: Side, live_score: MatchResult | None) -> CardSide:
    seed = fixture.seed_a if side == "A" else fixture.seed_b
    placeholder = "Bye" if fixture.status == TournamentFixtureStatus.BYE else "To be decided"
    game_points = live_score.game_points if live_score else None
    return CardSide(
        name=draw.entrants[seed - 1].name if seed else placeholder,
        seed=seed,
        is_winner=fixture.winner == side,
        cells=_build_cells(draw.tournament.options, live_score.sets if live_score else fixture.sets, side),
        game_points=format_game_points(game_points, side) if game_points else None,
    )


def _build_cells(options: ScoringOptions, sets: Sequence[SetScore], side: Side) -> list[ScoreCell]:
    """Games per set in tennis and padel, the total in basketball, and otherwise points per game."""
    if options["kind"] == "periods":
        return [_build_cell(sum_points(sets), side)] if sets else []
    cells = []
    for set_score in sets:
        games, points = get_games(set_score), get_points(set_score)
        # A match tiebreak is stored as 1-0 in games, but players quote its points.
        if options["kind"] == "points" or (set_score["tiebreak"] and sum(games.values()) <= 1):
            cells.append(_build_cell(points, side))
        else:
            cells.append(_build_cell(games, side, points if set_score["tiebreak"] else None))
    return cells


def _build_cell(tally: Tally, side: Side, tiebreak_tally: Tally | None = None) -> ScoreCell:
    return ScoreCell(tally[side], tally[side] == max(tally.values()), tiebreak_tally[side] if tiebreak_tally else None)
