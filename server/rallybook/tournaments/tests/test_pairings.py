from collections import Counter
from itertools import combinations

import pytest

from rallybook.tournaments.pairings import build_knockout, build_round_robin

ENTRANT_COUNTS = range(4, 65)


def get_round(pairings, round_number):
    return [(pairing.seed_a, pairing.seed_b) for pairing in pairings if pairing.round == round_number]


def test_six_entrants_give_byes_to_the_top_two_seeds():
    pairings = build_knockout(6)

    assert get_round(pairings, 1) == [(1, None), (4, 5), (3, 6), (2, None)]
    assert get_round(pairings, 2) == [(1, None), (None, 2)]


@pytest.mark.parametrize("entrant_count", ENTRANT_COUNTS)
def test_knockout_has_each_seed_once_with_byes_for_the_top_seeds(entrant_count):
    pairings = build_knockout(entrant_count)
    first_round = get_round(pairings, 1)
    line_count = 2 * len(first_round)

    assert line_count in (4, 8, 16, 32, 64)
    assert line_count / 2 < entrant_count <= line_count
    assert sorted(seed for pair in first_round for seed in pair if seed) == list(range(1, entrant_count + 1))
    assert sorted(p.seed_a for p in pairings if p.is_bye) == list(range(1, line_count - entrant_count + 1))
    assert sum(not pairing.is_bye for pairing in pairings) == entrant_count - 1


@pytest.mark.parametrize("entrant_count", ENTRANT_COUNTS)
def test_without_upsets_each_round_pairs_the_best_remaining_seed_with_the_worst(entrant_count):
    remaining = [seed_a for seed_a, _ in get_round(build_knockout(entrant_count), 1)]

    while len(remaining) > 1:
        pairs = list(zip(remaining[::2], remaining[1::2], strict=True))
        assert {sum(pair) for pair in pairs} == {len(remaining) + 1}
        remaining = [min(pair) for pair in pairs]


def test_round_robin_of_five_has_ten_matches_in_five_rounds_and_each_rests_once():
    pairings = build_round_robin(5)
    resting = [{1, 2, 3, 4, 5}.difference(*get_round(pairings, round_number)) for round_number in range(1, 6)]

    assert Counter(pairing.round for pairing in pairings) == dict.fromkeys(range(1, 6), 2)
    assert sorted(seed for (seed,) in resting) == [1, 2, 3, 4, 5]


@pytest.mark.parametrize("entrant_count", ENTRANT_COUNTS)
def test_round_robin_pairs_meet_once_and_no_one_plays_twice_in_a_round(entrant_count):
    pairings = build_round_robin(entrant_count)
    appearances = Counter((p.round, seed) for p in pairings for seed in (p.seed_a, p.seed_b))

    assert sorted((p.seed_a, p.seed_b) for p in pairings) == list(combinations(range(1, entrant_count + 1), 2))
    assert set(appearances.values()) == {1}
