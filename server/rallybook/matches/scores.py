"""Derives the score that a sync stores. The client's word is taken only for who retired or gave a walkover."""

from dataclasses import dataclass

from rallybook.matches.choices import EndReason
from rallybook.matches.errors import InvalidScoreError
from rallybook.matches.logs import Log
from rallybook.matches.scoring import (
    ScoreErrorCode,
    ScoringOptions,
    SetScore,
    drop_empty_set,
    find_leader,
    find_score_errors,
    find_winner,
    replay_match,
)
from rallybook.matches.sync_request import SyncRequest

_SET_ERROR_MESSAGES: dict[ScoreErrorCode, str] = {
    "invalidNumber": "A game or point count is out of range.",
    "unfinishedSet": "The set has no winner.",
    "unreachableSet": "The set score cannot occur under the options.",
    "invalidTiebreak": "The tiebreak points do not fit the set score.",
    "extraSet": "The match was won before this set.",
    "missingSet": "The match has no winner without this set.",
    "matchFinished": "The score is complete, so endReason must be completed.",
}


@dataclass(frozen=True)
class Score:
    """`winner` and `end_reason` are blank until the match is submitted."""

    sets: list[SetScore]
    winner: str = ""
    end_reason: str = ""


def derive_score(request: SyncRequest, log: Log) -> Score:
    if request.is_typed:
        return derive_typed_score(
            options=request.setup.options, sets=request.sets, end_reason=request.end_reason, winner=request.winner
        )
    setup = request.setup
    replayed = replay_match(sport=setup.sport, match_format=setup.format, options=setup.options, events=log)
    if not request.is_submission:
        return Score(replayed.sets)
    if request.end_reason != EndReason.COMPLETED:
        return _build_partial_score(setup.options, replayed.sets, request.end_reason, request.winner)
    if replayed.winner is None:
        raise InvalidScoreError(fields={"events": ["The log has no winner, so endReason cannot be completed."]})
    return Score(replayed.sets, replayed.winner, EndReason.COMPLETED)


def derive_typed_score(*, options: ScoringOptions, sets: list[SetScore], end_reason: str, winner: str) -> Score:
    """Check that `sets` is reachable under `options`. `winner` is read only for an early ending."""
    is_partial = end_reason != EndReason.COMPLETED
    if errors := find_score_errors(options=options, sets=sets, is_partial=is_partial):
        raise InvalidScoreError(
            fields={f"match.sets.{error['setIndex']}": [_SET_ERROR_MESSAGES[error["code"]]] for error in errors}
        )
    indexed_sets: list[SetScore] = [{**set_score, "index": index} for index, set_score in enumerate(sets)]
    if is_partial:
        return _build_partial_score(options, indexed_sets, end_reason, winner)
    return Score(indexed_sets, find_winner(options=options, sets=sets) or "", end_reason)


def _build_partial_score(options: ScoringOptions, sets: list[SetScore], end_reason: str, winner: str) -> Score:
    played_sets = drop_empty_set(sets)
    if end_reason == EndReason.TIME_UP and winner != find_leader(options=options, sets=played_sets):
        raise InvalidScoreError(fields={"match.winner": ["Must be the leading side when endReason is timeUp."]})
    return Score(played_sets, winner, end_reason)
