"""The server's scoring rules: pure functions over the API's JSON shapes.

The app has its own engine in src/scoring. Both run against test/scoring-vectors.json.
"""

from .replay import get_effective_events, replay_match
from .rules import drop_empty_set, find_leader, find_winner
from .typed_score import find_score_errors
from .types import (
    MatchResult,
    ScoreError,
    ScoreErrorCode,
    ScoreEvent,
    ScoringOptions,
    SetScore,
    Side,
)

__all__ = [
    "MatchResult",
    "ScoreError",
    "ScoreErrorCode",
    "ScoreEvent",
    "ScoringOptions",
    "SetScore",
    "Side",
    "drop_empty_set",
    "find_leader",
    "find_score_errors",
    "find_winner",
    "get_effective_events",
    "replay_match",
]
