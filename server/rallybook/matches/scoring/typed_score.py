"""Checks that a typed score is reachable under the match's options."""

from collections.abc import Sequence

from .rules import (
    OPPONENTS,
    Tally,
    WinCondition,
    find_tally_leader,
    find_winner,
    get_games,
    get_points,
    get_set_condition,
    get_set_tally,
    get_tiebreak_condition,
    get_tiebreak_games,
)
from .types import (
    PeriodsOptions,
    ScoreError,
    ScoreErrorCode,
    ScoringOptions,
    SetScore,
    SetsOptions,
)

MAX_TYPED_NUMBER = 999
MAX_BASKET_VALUE = 3


def find_score_errors(
    *, options: ScoringOptions, sets: Sequence[SetScore], is_partial: bool = False
) -> list[ScoreError]:
    """Return at most one error per set; an empty list means that `sets` is valid.

    With `is_partial` (an early ending) the last set may be unfinished and nobody may have won.
    """
    errors: list[ScoreError] = []
    for set_index, set_score in enumerate(sets):
        may_be_unfinished = is_partial and set_index == len(sets) - 1
        code = _find_set_error(options, set_index, set_score, may_be_unfinished=may_be_unfinished)
        if not errors and find_winner(options=options, sets=sets[:set_index]):
            code = "extraSet"
        if code:
            errors.append({"setIndex": set_index, "code": code})
    return errors or _find_match_errors(options, sets, is_partial=is_partial)


def _find_match_errors(options: ScoringOptions, sets: Sequence[SetScore], *, is_partial: bool) -> list[ScoreError]:
    has_winner = find_winner(options=options, sets=sets) is not None
    if not is_partial:
        return [] if has_winner else [{"setIndex": len(sets), "code": "missingSet"}]
    # The score of a timed period does not show whether the period ended.
    is_timed = options["kind"] == "periods" and not options.get("targetPoints")
    if has_winner and not is_timed:
        return [{"setIndex": len(sets) - 1, "code": "matchFinished"}]
    return []


def _find_set_error(
    options: ScoringOptions,
    set_index: int,
    set_score: SetScore,
    *,
    may_be_unfinished: bool,
) -> ScoreErrorCode | None:
    games, points = get_games(set_score), get_points(set_score)
    if not all(0 <= value <= MAX_TYPED_NUMBER for value in [*games.values(), *points.values()]):
        return "invalidNumber"
    if options["kind"] != "sets" and any(games.values()):
        return "unreachableSet"
    if options["kind"] == "periods":
        code = _find_period_error(options, points)
    else:
        condition = get_set_condition(options, set_index)
        code = _find_tally_error(condition, get_set_tally(options, set_score))
    if code == "unfinishedSet" and may_be_unfinished:
        code = None
    if code is None and options["kind"] == "sets":
        return None if _is_tiebreak_valid(options, set_index, set_score) else "invalidTiebreak"
    return code


def _find_tally_error(condition: WinCondition, tally: Tally, max_step: int = 1) -> ScoreErrorCode | None:
    """A final tally is reachable if nobody had won before the last step of at most `max_step`."""
    if condition.cap is not None and min(tally.values()) >= condition.cap:
        return "unreachableSet"
    winner = condition.find_winner(tally)
    if winner is None:
        return "unfinishedSet"
    previous_tally: Tally = {**tally, winner: tally[winner] - max_step}
    return "unreachableSet" if condition.find_winner(previous_tally) else None


def _find_period_error(options: PeriodsOptions, points: Tally) -> ScoreErrorCode | None:
    target = options.get("targetPoints")
    if not target:
        return None
    condition = WinCondition(target=target, win_by=1, cap=target)
    return _find_tally_error(condition, points, MAX_BASKET_VALUE)


def _is_tiebreak_valid(options: SetsOptions, set_index: int, set_score: SetScore) -> bool:
    games, points = get_games(set_score), get_points(set_score)
    tiebreak_games = get_tiebreak_games(options, set_index)
    set_winner = find_tally_leader(games)
    if not any(points.values()):
        # The points of a tiebreak are optional, except those of a finished match tiebreak.
        return tiebreak_games != 0 or set_winner is None
    if min(games.values()) != tiebreak_games:
        return False
    code = _find_tally_error(get_tiebreak_condition(options, set_index), points)
    if set_winner is None:
        return code == "unfinishedSet"
    return code is None and points[set_winner] > points[OPPONENTS[set_winner]]
