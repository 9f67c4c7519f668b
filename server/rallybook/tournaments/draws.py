"""Reads a whole draw in a constant number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db import models
from django.db.models import OuterRef, QuerySet, Subquery
from django.db.models.functions import JSONArray

from rallybook.matches.choices import ContextType, EndReason, MatchStatus
from rallybook.matches.models import Match
from rallybook.matches.scoring import ScoringOptions, SetScore, Side
from rallybook.matches.scoring.rules import OPPONENTS, count_sets_won, create_tally, get_set_tally
from rallybook.tournaments.errors import DrawPublishedError
from rallybook.tournaments.models import Entrant, Tournament, TournamentFixture
from rallybook.tournaments.planning import FixtureRow, plan_draw
from rallybook.tournaments.seeding import seed_entrants
from rallybook.tournaments.selectors import get_entrants
from rallybook.tournaments.standings import Result, Standing, build_standings


class TournamentFixtureStatus(models.TextChoices):
    BYE = "bye"
    SCHEDULED = "scheduled"
    LIVE = "live"
    AWAITING_CONFIRM = "awaitingConfirm"
    DISPUTED = "disputed"
    FINISHED = "finished"


class _MatchScore(NamedTuple):
    id: UUID
    status: str
    end_reason: str
    sets: list[SetScore]


class DrawFixture(NamedTuple):
    """A fixture with the score of its result or live match. `winner` is set once the result counts."""

    id: UUID
    round: int
    position: int
    seed_a: int | None
    seed_b: int | None
    scheduled_at: datetime | None
    court: int | None
    status: str
    winner: str
    end_reason: str
    match_id: UUID | None
    sets: list[SetScore]


@dataclass(frozen=True)
class Draw:
    """`entrants[seed - 1]` is the entrant with that seed. `fixtures` are by round and position.

    `fixtures` are empty until the draw is published, and `standings` also in a knockout.
    """

    tournament: Tournament
    entrants: list[Entrant]
    fixtures: list[DrawFixture] = field(default_factory=list)
    standings: list[Standing] = field(default_factory=list)


@dataclass(frozen=True)
class DrawPreview:
    draw: Draw
    ends_at: datetime
    fits_dates: bool


def get_draw(tournament: Tournament) -> Draw:
    entrants = get_entrants(tournament)
    if not tournament.is_drawn:
        return Draw(tournament, seed_entrants(tournament, entrants))

    draw_fixtures = _read_fixtures(tournament)
    standings = [] if tournament.is_knockout else _rank_entrants(tournament, len(entrants), draw_fixtures)
    return Draw(tournament, entrants, draw_fixtures, standings)


def preview_draw(tournament: Tournament) -> DrawPreview:
    """Return the draw that publishing would store now. Its fixture ids are not kept."""
    if tournament.is_drawn:
        raise DrawPublishedError
    entrants = get_draw(tournament).entrants
    plan = plan_draw(tournament, len(entrants))
    fixtures = [_describe_fixture(fixture, None) for fixture in plan.fixtures]
    return DrawPreview(Draw(tournament, entrants, fixtures), plan.ends_at, plan.fits_dates)


def get_live_matches(fixtures: QuerySet[TournamentFixture]) -> QuerySet[Match]:
    return Match.objects.filter(
        context_type=ContextType.TOURNAMENT,
        context_id__in=fixtures.values("id"),
        status__in=(MatchStatus.LIVE, MatchStatus.PAUSED),
    )


def _read_fixtures(tournament: Tournament) -> list[DrawFixture]:
    # Of two live matches of one fixture, the last updated is kept.
    live_matches = get_live_matches(tournament.fixtures.filter(winner="")).order_by("updated_at")
    live_scores = {
        row[0]: _MatchScore(*row[1:]) for row in live_matches.values_list("context_id", *_MatchScore._fields)
    }
    # A subquery reads each result by primary key. For a join, PostgreSQL may scan the matches of every club.
    results = Match.objects.filter(id=OuterRef("match")).values(score=JSONArray("status", "end_reason", "sets"))
    rows = tournament.fixtures.order_by("round", "position").values_list(
        *FixtureRow._fields, "match", Subquery(results)
    )
    fixtures = []
    for *columns, match_id, result in rows:
        row = FixtureRow(*columns)
        fixtures.append(_describe_fixture(row, _MatchScore(match_id, *result) if result else live_scores.get(row.id)))
    return fixtures


def _describe_fixture(fixture: FixtureRow, score: _MatchScore | None) -> DrawFixture:
    is_awarded = bool(fixture.winner) and not fixture.is_bye and score is None
    return DrawFixture(
        id=fixture.id,
        round=fixture.round,
        position=fixture.position,
        seed_a=fixture.seed_a,
        seed_b=fixture.seed_b,
        scheduled_at=fixture.scheduled_at,
        court=fixture.court,
        status=_get_status(fixture, score),
        winner=fixture.winner,
        end_reason=EndReason.WALKOVER if is_awarded else score.end_reason if score else "",
        match_id=score.id if score else None,
        sets=score.sets if score else [],
    )


def _get_status(fixture: FixtureRow, score: _MatchScore | None) -> str:
    if fixture.winner:
        return TournamentFixtureStatus.BYE if fixture.is_bye else TournamentFixtureStatus.FINISHED
    if score is None:
        return TournamentFixtureStatus.SCHEDULED
    is_pending = score.status in (MatchStatus.AWAITING_CONFIRM, MatchStatus.DISPUTED)
    return score.status if is_pending else TournamentFixtureStatus.LIVE


def _rank_entrants(tournament: Tournament, entrant_count: int, fixtures: Sequence[DrawFixture]) -> list[Standing]:
    results = []
    for fixture in fixtures:
        if fixture.winner and fixture.seed_a and fixture.seed_b:
            seeds: dict[Side, int] = {"A": fixture.seed_a, "B": fixture.seed_b}
            results.append(
                _build_result(tournament.options, seeds, "A" if fixture.winner == "A" else "B", fixture.sets)
            )
    return build_standings(entrant_count, results)


def _build_result(options: ScoringOptions, seeds: dict[Side, int], winner: Side, sets: list[SetScore]) -> Result:
    """An unfinished set counts its games or points but is won by no one. Basketball's periods are not sets."""
    loser = OPPONENTS[winner]
    tallies = [get_set_tally(options, set_score) for set_score in sets]
    sets_won = create_tally() if options["kind"] == "periods" else count_sets_won(options, sets)
    return Result(
        winner=seeds[winner],
        loser=seeds[loser],
        sets=(sets_won[winner], sets_won[loser]),
        points=(sum(tally[winner] for tally in tallies), sum(tally[loser] for tally in tallies)),
    )
