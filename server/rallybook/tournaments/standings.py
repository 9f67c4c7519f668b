"""The round-robin table. Pure functions; entrants are identified by seed."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from fractions import Fraction
from itertools import groupby
from typing import NamedTuple

from django.db import models


class TiebreakRule(models.TextChoices):
    HEAD_TO_HEAD = "headToHead"
    SET_RATIO = "setRatio"
    POINT_RATIO = "pointRatio"
    SEED = "seed"


@dataclass
class Tally:
    won: int = 0
    lost: int = 0

    @property
    def share(self) -> Fraction:
        """Orders like won / lost, and is defined when `lost` is 0."""
        total = self.won + self.lost
        return Fraction(self.won, total) if total else Fraction(1, 2)


class Result(NamedTuple):
    """`sets` and `points` are (the winner's, the loser's). `points` counts games in tennis and padel."""

    winner: int
    loser: int
    sets: tuple[int, int] = (0, 0)
    points: tuple[int, int] = (0, 0)


@dataclass(frozen=True)
class Tiebreak:
    """The rule that fixed an entrant's rank, and its tally under that rule against those it was level with."""

    rule: TiebreakRule
    won: int = 0
    lost: int = 0


@dataclass(frozen=True)
class Standing:
    rank: int
    seed: int
    matches: Tally
    sets: Tally
    points: Tally
    tiebreak: Tiebreak | None


def build_standings(entrant_count: int, results: Sequence[Result]) -> list[Standing]:
    """Rank by wins, then by each TiebreakRule in turn over the matches between those level."""
    seeds = range(1, entrant_count + 1)
    matches, sets, points = _tally_results(seeds, results).values()
    ranking: list[tuple[int, Tiebreak | None]] = []
    for group in _group_by_score({seed: tally.won for seed, tally in matches.items()}):
        ranking += _break_tie(group, results) if len(group) > 1 else [(group[0], None)]
    return [
        Standing(rank, seed, matches[seed], sets[seed], points[seed], tiebreak)
        for rank, (seed, tiebreak) in enumerate(ranking, start=1)
    ]


def _break_tie(seeds: list[int], results: Sequence[Result]) -> list[tuple[int, Tiebreak]]:
    """Once a rule splits `seeds`, those still level start again with only their own matches."""
    level_seeds = set(seeds)
    mutual_results = [result for result in results if result.winner in level_seeds and result.loser in level_seeds]
    for rule, tallies in _tally_results(seeds, mutual_results).items():
        groups = _group_by_score(
            {seed: tally.won if rule == TiebreakRule.HEAD_TO_HEAD else tally.share for seed, tally in tallies.items()}
        )
        if len(groups) == 1:
            continue
        ranking: list[tuple[int, Tiebreak]] = []
        for group in groups:
            tiebreak = Tiebreak(rule, tallies[group[0]].won, tallies[group[0]].lost)
            ranking += _break_tie(group, mutual_results) if len(group) > 1 else [(group[0], tiebreak)]
        return ranking
    return [(seed, Tiebreak(TiebreakRule.SEED)) for seed in sorted(seeds)]


def _tally_results(seeds: Collection[int], results: Sequence[Result]) -> dict[TiebreakRule, dict[int, Tally]]:
    """Return each seed's tally of matches, sets and points, keyed by the rule that compares it, in rule order."""
    counts_by_rule = {
        TiebreakRule.HEAD_TO_HEAD: [(1, 0)] * len(results),
        TiebreakRule.SET_RATIO: [result.sets for result in results],
        TiebreakRule.POINT_RATIO: [result.points for result in results],
    }
    tallies_by_rule = {rule: {seed: Tally() for seed in seeds} for rule in counts_by_rule}
    for rule, tallies in tallies_by_rule.items():
        for result, (winner_count, loser_count) in zip(results, counts_by_rule[rule], strict=True):
            winner, loser = tallies[result.winner], tallies[result.loser]
            winner.won += winner_count
            winner.lost += loser_count
            loser.won += loser_count
            loser.lost += winner_count
    return tallies_by_rule


def _group_by_score(scores: dict[int, int | Fraction]) -> list[list[int]]:
    """Return the seeds grouped by equal score, highest score first."""
    ordered_seeds = sorted(scores, key=scores.__getitem__, reverse=True)
    return [list(group) for _, group in groupby(ordered_seeds, key=scores.__getitem__)]
