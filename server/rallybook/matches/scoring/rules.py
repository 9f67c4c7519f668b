"""When a game, a set and a match are won. Replay and the typed-score check share these rules."""

from collections.abc import Sequence
from dataclasses import dataclass

from .types import (
    PeriodsOptions,
    PointsOptions,
    ScoringOptions,
    SetScore,
    SetsOptions,
    Side,
)

Tally = dict[Side, int]

SIDES: tuple[Side, Side] = ("A", "B")
OPPONENTS: dict[Side, Side] = {"A": "B", "B": "A"}


@dataclass(frozen=True)
class WinCondition:
    """A side wins on reaching `target` with a lead of `win_by`, or on reaching `cap`."""

    target: int
    win_by: int = 2
    cap: int | None = None

    def find_winner(self, tally: Tally) -> Side | None:
        leader = find_tally_leader(tally)
        if leader is None:
            return None
        high, low = tally[leader], tally[OPPONENTS[leader]]
        is_capped = self.cap is not None and high >= self.cap
        return leader if is_capped or (high >= self.target and high - low >= self.win_by) else None


# The golden point is played at 3-3 in points, the star point at 5-5 (the third deuce).
GAME_CONDITIONS = {
    "advantage": WinCondition(target=4),
    "goldenPoint": WinCondition(target=4, cap=4),
    "starPoint": WinCondition(target=4, cap=6),
}


def create_tally() -> Tally:
    return {"A": 0, "B": 0}


def find_tally_leader(tally: Tally) -> Side | None:
    if tally["A"] == tally["B"]:
        return None
    return "A" if tally["A"] > tally["B"] else "B"


def get_games(set_score: SetScore) -> Tally:
    return {"A": set_score["gamesA"], "B": set_score["gamesB"]}


def get_points(set_score: SetScore) -> Tally:
    return {"A": set_score["pointsA"], "B": set_score["pointsB"]}


def sum_points(sets: Sequence[SetScore]) -> Tally:
    return {side: sum(get_points(set_score)[side] for set_score in sets) for side in SIDES}


def is_deciding_set(options: SetsOptions | PointsOptions, set_index: int) -> bool:
    return set_index == options["bestOf"] - 1


def get_tiebreak_games(options: SetsOptions, set_index: int) -> int | None:
    """Return the games all at which the set goes to a tiebreak, or None in an advantage set."""
    if is_deciding_set(options, set_index):
        if options["finalSetRule"] == "advantage":
            return None
        if options["finalSetRule"] == "matchTiebreak":
            return 0
    return options["tiebreakAtGames"]


def get_tiebreak_condition(options: SetsOptions, set_index: int) -> WinCondition:
    is_long = is_deciding_set(options, set_index) and options["finalSetRule"] != "standard"
    return WinCondition(target=10 if is_long else 7)


def get_set_condition(options: SetsOptions | PointsOptions, set_index: int) -> WinCondition:
    """Return the condition on games for `sets` options, and on points for `points` options."""
    if options["kind"] == "sets":
        tiebreak_games = get_tiebreak_games(options, set_index)
        cap = None if tiebreak_games is None else tiebreak_games + 1
        return WinCondition(target=options["gamesPerSet"], cap=cap)
    is_decider = set_index > 0 and is_deciding_set(options, set_index)
    target = options["finalTargetPoints"] if is_decider else options["targetPoints"]
    return WinCondition(target=target, win_by=options["winBy"], cap=options["maxPoints"])


def get_set_tally(options: ScoringOptions, set_score: SetScore) -> Tally:
    return get_games(set_score) if options["kind"] == "sets" else get_points(set_score)


def find_periods_winner(options: PeriodsOptions, periods: Sequence[SetScore]) -> Side | None:
    totals = sum_points(periods)
    if target := options.get("targetPoints"):
        return WinCondition(target=target, win_by=1).find_winner(totals)
    return find_tally_leader(totals) if len(periods) >= options["periodCount"] else None


def find_set_winner(options: SetsOptions | PointsOptions, set_index: int, set_score: SetScore) -> Side | None:
    return get_set_condition(options, set_index).find_winner(get_set_tally(options, set_score))


def count_sets_won(options: SetsOptions | PointsOptions, sets: Sequence[SetScore]) -> Tally:
    sets_won = create_tally()
    for set_index, set_score in enumerate(sets):
        if set_winner := find_set_winner(options, set_index, set_score):
            sets_won[set_winner] += 1
    return sets_won


def find_winner(*, options: ScoringOptions, sets: Sequence[SetScore]) -> Side | None:
    """Return the side that has won the match with `sets`. Every period in `sets` has ended."""
    if options["kind"] == "periods":
        return find_periods_winner(options, sets)
    return WinCondition(target=options["bestOf"] // 2 + 1, win_by=1).find_winner(count_sets_won(options, sets))


def find_leader(*, options: ScoringOptions, sets: Sequence[SetScore]) -> Side | None:
    """Return the side ahead in an unfinished match: on sets won, then in the set in play, then in its tiebreak."""
    if options["kind"] == "periods":
        return find_tally_leader(sum_points(sets))
    sets_leader = find_tally_leader(count_sets_won(options, sets))
    if sets_leader or not sets or find_set_winner(options, len(sets) - 1, sets[-1]):
        return sets_leader
    return find_tally_leader(get_set_tally(options, sets[-1])) or find_tally_leader(get_points(sets[-1]))


def drop_empty_set(sets: Sequence[SetScore]) -> list[SetScore]:
    """Return the partial score of an early ending: `sets` without a last set that has no score."""
    if sets and not any([*get_games(sets[-1]).values(), *get_points(sets[-1]).values()]):
        return list(sets[:-1])
    return list(sets)
