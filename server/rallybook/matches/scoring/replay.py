"""Derives the sets and the winner of a match from its event log."""

from collections.abc import Iterator, Sequence

from .rules import (
    GAME_CONDITIONS,
    Tally,
    WinCondition,
    create_tally,
    find_periods_winner,
    find_winner,
    get_set_condition,
    get_tiebreak_condition,
    get_tiebreak_games,
)
from .service import Service
from .types import (
    MatchResult,
    PeriodsOptions,
    PointsOptions,
    ScoreEvent,
    ScoringOptions,
    SetScore,
    SetsOptions,
    Side,
)


def get_effective_events(events: Sequence[ScoreEvent]) -> list[ScoreEvent]:
    """Apply each undo: it removes the last point or periodEnd, and any serve event after it."""
    effective: dict[int, ScoreEvent] = {}
    # One entry per undoable event: its index, then the indexes of the serve events after it.
    undo_stack: list[list[int]] = []
    for index, event in enumerate(events):
        if event["type"] == "undo":
            for undone_index in undo_stack.pop() if undo_stack else []:
                del effective[undone_index]
            continue
        effective[index] = event
        if event["type"] in ("point", "periodEnd"):
            undo_stack.append([index])
        elif event["type"] == "serve" and undo_stack:
            undo_stack[-1].append(index)
    return list(effective.values())


def replay_match(
    *,
    sport: str,
    match_format: str,
    options: ScoringOptions,
    events: Sequence[ScoreEvent],
) -> MatchResult:
    """Replay `events`, given in `seq` order with their undos. Events after a win are ignored."""
    # The play functions share this iterator; each consumes the events of one game, set or period.
    remaining = iter(get_effective_events(events))
    if options["kind"] == "periods":
        return _play_periods(options, remaining)
    service = Service(sport=sport, is_doubles=match_format == "doubles")
    sets: list[SetScore] = []
    game_points = None
    while True:
        if options["kind"] == "sets":
            set_score, set_winner, game_points = _play_games_set(options, len(sets), remaining)
        else:
            set_score, set_winner = _play_points_set(options, len(sets), remaining, service)
        sets.append(set_score)
        winner = find_winner(options=options, sets=sets)
        if winner or set_winner is None:
            return MatchResult(sets=sets, winner=winner, game_points=game_points)
        if options["kind"] == "points":
            service.start_next_game(options, sets, set_winner)


def _build_set(index: int, games: Tally, points: Tally, *, tiebreak: bool = False) -> SetScore:
    return {
        "index": index,
        "gamesA": games["A"],
        "gamesB": games["B"],
        "pointsA": points["A"],
        "pointsB": points["B"],
        "tiebreak": tiebreak,
    }


def _play_game(condition: WinCondition, events: Iterator[ScoreEvent]) -> tuple[Tally, Side | None]:
    points = create_tally()
    for event in events:
        if event["type"] == "point":
            points[event["side"]] += 1
            if winner := condition.find_winner(points):
                return points, winner
    return points, None


def _play_games_set(
    options: SetsOptions, set_index: int, events: Iterator[ScoreEvent]
) -> tuple[SetScore, Side | None, Tally | None]:
    """Return the set, its winner, and the points of the game in which `events` ended."""
    games = create_tally()
    while not games["A"] == games["B"] == get_tiebreak_games(options, set_index):
        points, game_winner = _play_game(GAME_CONDITIONS[options["deuceRule"]], events)
        if game_winner:
            games[game_winner] += 1
        set_winner = get_set_condition(options, set_index).find_winner(games)
        if set_winner or game_winner is None:
            return _build_set(set_index, games, create_tally()), set_winner, None if game_winner else points
    points, set_winner = _play_game(get_tiebreak_condition(options, set_index), events)
    if set_winner:
        games[set_winner] += 1
    return _build_set(set_index, games, points, tiebreak=True), set_winner, None


def _play_points_set(
    options: PointsOptions,
    set_index: int,
    events: Iterator[ScoreEvent],
    service: Service,
) -> tuple[SetScore, Side | None]:
    if options["scoringMode"] == "sideOut":
        events = service.filter_scoring_rallies(events)
    points, set_winner = _play_game(get_set_condition(options, set_index), events)
    return _build_set(set_index, create_tally(), points), set_winner


def _play_periods(options: PeriodsOptions, events: Iterator[ScoreEvent]) -> MatchResult:
    has_target = bool(options.get("targetPoints"))
    ended_periods: list[SetScore] = []
    points = create_tally()
    for event in events:
        if event["type"] == "point":
            points[event["side"]] += event.get("pointValue", 1)
        if event["type"] != ("point" if has_target else "periodEnd"):
            continue
        periods = [
            *ended_periods,
            _build_set(len(ended_periods), create_tally(), points),
        ]
        if winner := find_periods_winner(options, periods):
            return MatchResult(sets=periods, winner=winner)
        if not has_target:
            ended_periods, points = periods, create_tally()
    current_period = _build_set(len(ended_periods), create_tally(), points)
    return MatchResult(sets=[*ended_periods, current_period], winner=None)
