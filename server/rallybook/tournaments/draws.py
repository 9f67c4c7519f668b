"""Reads a whole draw in a constant number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from itertools import islice
from uuid import UUID, uuid4

from django.db import models
from django.db.models import OuterRef, QuerySet, Subquery
from django.db.models.functions import JSONArray

from rallybook.common.columns import JsonColumn, TimestampColumn
from rallybook.matches.choices import ContextType, EndReason, MatchStatus
from rallybook.matches.models import Match
from rallybook.matches.scoring import ScoringOptions, SetScore, Side
from rallybook.matches.scoring.rules import OPPONENTS, WinCondition, get_set_condition, get_set_tally
from rallybook.tournaments.errors import DrawPublishedError
from rallybook.tournaments.models import Entrant, Tournament, TournamentFixture
from rallybook.tournaments.planning import plan_draw
from rallybook.tournaments.seeding import seed_entrants
from rallybook.tournaments.selectors import get_entrants
from rallybook.tournaments.standings import Result, Standing, build_standings

# Holds any knockout, and a round robin of up to 16 entrants.
MAX_PREVIEW_FIXTURE_COUNT = 128
# Both are in the order of DrawFixture's fields.
_FIXTURE_COLUMNS = ("id", "round", "position", "seed_a", "seed_b", "is_bye", "winner", "court")
_SCORE_COLUMNS = ("status", "end_reason", "sets")


class TournamentFixtureStatus(models.TextChoices):
    BYE = "bye"
    SCHEDULED = "scheduled"
    LIVE = "live"
    AWAITING_CONFIRM = "awaitingConfirm"
    DISPUTED = "disputed"
    FINISHED = "finished"


@dataclass(slots=True)
class DrawFixture:
    """A fixture with the score of its result or live match. `winner` is set once the result counts."""

    id: UUID
    round: int
    position: int
    seed_a: int | None
    seed_b: int | None
    is_bye: bool
    winner: str
    court: int | None
    scheduled_at: datetime | None
    match_id: UUID | None = None
    match_status: str = ""
    match_end_reason: str = ""
    sets: Sequence[SetScore] = ()

    @property
    def status(self) -> str:
        if self.winner:
            return TournamentFixtureStatus.BYE if self.is_bye else TournamentFixtureStatus.FINISHED
        if not self.match_status:
            return TournamentFixtureStatus.SCHEDULED
        is_pending = self.match_status in (MatchStatus.AWAITING_CONFIRM, MatchStatus.DISPUTED)
        return self.match_status if is_pending else TournamentFixtureStatus.LIVE

    @property
    def end_reason(self) -> str:
        is_awarded = self.winner and not self.is_bye and not self.match_status
        return EndReason.WALKOVER if is_awarded else self.match_end_reason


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
    """`draw` holds at most MAX_PREVIEW_FIXTURE_COUNT fixtures. The other fields describe the whole schedule."""

    draw: Draw
    match_count: int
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
    first_fixtures = islice(plan.generate_fixtures(), MAX_PREVIEW_FIXTURE_COUNT)
    fixtures = [DrawFixture(uuid4(), **fixture._asdict()) for fixture in first_fixtures]
    return DrawPreview(Draw(tournament, entrants, fixtures), len(plan.schedule), plan.ends_at, plan.fits_dates)


def get_live_matches(fixtures: QuerySet[TournamentFixture]) -> QuerySet[Match]:
    return Match.objects.filter(
        context_type=ContextType.TOURNAMENT,
        context_id__in=fixtures.values("id"),
        status__in=(MatchStatus.LIVE, MatchStatus.PAUSED),
    )


def _read_fixtures(tournament: Tournament) -> list[DrawFixture]:
    # Of two live matches of one fixture, the last updated is kept.
    live_matches = get_live_matches(tournament.fixtures.filter(winner="")).order_by("updated_at")
    live_scores = {row[0]: row[1:] for row in live_matches.values_list("context_id", "id", *_SCORE_COLUMNS)}
    # A subquery reads each result by primary key. For a join, PostgreSQL may scan the matches of every club.
    results = Match.objects.filter(id=OuterRef("match")).values(score=JSONArray(*_SCORE_COLUMNS))
    rows = tournament.fixtures.order_by("round", "position").values_list(
        *_FIXTURE_COLUMNS, TimestampColumn("scheduled_at"), "match", JsonColumn(Subquery(results))
    )
    fixtures = []
    for *columns, match_id, result in rows:
        score = (match_id, *result) if result else live_scores.get(columns[0], ())
        fixtures.append(DrawFixture(*columns, *score))
    return fixtures


def _rank_entrants(tournament: Tournament, entrant_count: int, fixtures: Sequence[DrawFixture]) -> list[Standing]:
    options: ScoringOptions = tournament.options
    set_conditions = _build_set_conditions(options)
    results = [
        _build_result(options, set_conditions, {"A": fixture.seed_a, "B": fixture.seed_b}, fixture)
        for fixture in fixtures
        if fixture.winner and fixture.seed_a and fixture.seed_b
    ]
    return build_standings(entrant_count, results)


def _build_set_conditions(options: ScoringOptions) -> list[WinCondition]:
    """Return the condition of each set by index, for all results to share. Basketball's periods are not sets."""
    if options["kind"] == "periods":
        return []
    return [get_set_condition(options, index) for index in range(options["bestOf"])]


def _build_result(
    options: ScoringOptions, set_conditions: list[WinCondition], seeds: dict[Side, int], fixture: DrawFixture
) -> Result:
    """An unfinished set counts its games or points but is won by no one."""
    winner: Side = "A" if fixture.winner == "A" else "B"
    loser = OPPONENTS[winner]
    tallies = [get_set_tally(options, set_score) for set_score in fixture.sets]
    set_winners = [condition.find_winner(tally) for condition, tally in zip(set_conditions, tallies, strict=False)]
    return Result(
        winner=seeds[winner],
        loser=seeds[loser],
        sets=(set_winners.count(winner), set_winners.count(loser)),
        points=(sum(tally[winner] for tally in tallies), sum(tally[loser] for tally in tallies)),
    )
