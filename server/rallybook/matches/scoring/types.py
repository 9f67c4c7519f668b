"""The JSON shapes of the API that scoring reads and returns."""

from dataclasses import dataclass
from typing import Literal, NotRequired, TypedDict

Side = Literal["A", "B"]


class SetsOptions(TypedDict):
    kind: Literal["sets"]
    bestOf: int
    gamesPerSet: int
    tiebreakAtGames: int
    deuceRule: Literal["advantage", "goldenPoint", "starPoint"]
    finalSetRule: Literal["standard", "advantage", "tiebreakTo10", "matchTiebreak"]


class PointsOptions(TypedDict):
    kind: Literal["points"]
    bestOf: int
    targetPoints: int
    finalTargetPoints: int
    winBy: int
    maxPoints: int | None
    scoringMode: Literal["rally", "sideOut"]


class PeriodsOptions(TypedDict):
    kind: Literal["periods"]
    periodCount: int
    targetPoints: NotRequired[int]


ScoringOptions = SetsOptions | PointsOptions | PeriodsOptions


class ScoreEvent(TypedDict):
    """The fields of a logged event that the score depends on. A point or a serve has a `side`."""

    type: Literal["point", "serve", "timeout", "periodEnd", "undo"]
    side: NotRequired[Side]
    pointValue: NotRequired[int]
    serverNumber: NotRequired[int]


class SetScore(TypedDict):
    index: int
    gamesA: int
    gamesB: int
    pointsA: int
    pointsB: int
    tiebreak: bool


@dataclass(frozen=True)
class MatchResult:
    """`sets` includes the set in play, which may be empty, until there is a `winner`.

    `game_points` is the tennis or padel game in play. It is None in a tiebreak, whose points are in its set.
    """

    sets: list[SetScore]
    winner: Side | None
    game_points: dict[Side, int] | None = None


ScoreErrorCode = Literal[
    "invalidNumber",
    "unfinishedSet",
    "unreachableSet",
    "invalidTiebreak",
    "extraSet",
    "missingSet",
    "matchFinished",
]


class ScoreError(TypedDict):
    """For `missingSet`, `setIndex` is the index of the first set that is absent."""

    setIndex: int
    code: ScoreErrorCode
