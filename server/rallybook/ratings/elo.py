"""Elo arithmetic for singles, doubles and teams."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean

INITIAL_RATING = 1200
PROVISIONAL_MATCH_COUNT = 10
PROVISIONAL_K_FACTOR = 40
ESTABLISHED_K_FACTOR = 24


@dataclass(frozen=True)
class PlayerRating:
    """A player's rating and rated match count before a match."""

    rating: int
    matches_played: int


def is_provisional(matches_played: int) -> bool:
    return matches_played < PROVISIONAL_MATCH_COUNT


def calculate_expected_score(side: Sequence[PlayerRating], opponents: Sequence[PlayerRating]) -> float:
    """Return the probability that `side` wins, from each side's mean rating."""
    difference = fmean(p.rating for p in opponents) - fmean(p.rating for p in side)
    return 1 / (1 + math.pow(10, difference / 400))


def calculate_rating_change(side: Sequence[PlayerRating], opponents: Sequence[PlayerRating], *, is_winner: bool) -> int:
    """Return the change for every player on `side`, whose K is the mean of its players' K."""
    k_factor = fmean(_get_k_factor(player) for player in side)
    actual_score = 1 if is_winner else 0
    expected_score = calculate_expected_score(side, opponents)
    return _round_half_away_from_zero(k_factor * (actual_score - expected_score))


def _get_k_factor(player: PlayerRating) -> int:
    return PROVISIONAL_K_FACTOR if is_provisional(player.matches_played) else ESTABLISHED_K_FACTOR


def _round_half_away_from_zero(value: float) -> int:
    return int(math.copysign(math.floor(abs(value) + 0.5), value))
