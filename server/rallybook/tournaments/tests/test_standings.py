from rallybook.tournaments.standings import Result, Tally, Tiebreak, TiebreakRule, build_standings

A, B, C, D = 1, 2, 3, 4
ALL_BEAT_D = [Result(winner, D, sets=(3, 0)) for winner in (A, B, C)]


def rank_entrants(results):
    return [(standing.seed, standing.tiebreak) for standing in build_standings(4, results)]


def test_wins_rank_first_and_need_no_tiebreak():
    results = [Result(winner, loser) for winner, loser in [(D, A), (D, B), (D, C), (C, A), (C, B), (B, A)]]

    assert rank_entrants(results) == [(D, None), (C, None), (B, None), (A, None)]


def test_two_level_entrants_are_split_by_their_own_match():
    results = [Result(winner, loser) for winner, loser in [(B, A), (A, C), (A, D), (B, C), (D, B), (C, D)]]

    assert rank_entrants(results)[:2] == [
        (B, Tiebreak(TiebreakRule.HEAD_TO_HEAD, 1, 0)),
        (A, Tiebreak(TiebreakRule.HEAD_TO_HEAD, 0, 1)),
    ]


def test_three_level_entrants_are_split_by_set_ratio_in_their_own_matches():
    results = [Result(A, B, sets=(3, 0)), Result(B, C, sets=(3, 1)), Result(C, A, sets=(3, 2)), *ALL_BEAT_D]

    assert rank_entrants(results) == [
        (A, Tiebreak(TiebreakRule.SET_RATIO, 5, 3)),
        (C, Tiebreak(TiebreakRule.SET_RATIO, 4, 5)),
        (B, Tiebreak(TiebreakRule.SET_RATIO, 3, 4)),
        (D, None),
    ]


def test_point_ratio_decides_when_sets_are_level():
    results = [Result(A, B, (1, 0), (11, 9)), Result(B, C, (1, 0), (11, 2)), Result(C, A, (1, 0), (11, 6)), *ALL_BEAT_D]

    assert rank_entrants(results)[:3] == [
        (B, Tiebreak(TiebreakRule.POINT_RATIO, 20, 13)),
        (A, Tiebreak(TiebreakRule.POINT_RATIO, 17, 20)),
        (C, Tiebreak(TiebreakRule.POINT_RATIO, 13, 17)),
    ]


def test_entrants_still_level_after_a_split_are_compared_with_each_other_only():
    # A and C both have 12 points for and 16 against.
    results = [Result(A, B, (1, 0), (6, 5)), Result(B, C, (1, 0), (10, 1)), Result(C, A, (1, 0), (11, 6)), *ALL_BEAT_D]

    assert rank_entrants(results)[1:3] == [
        (C, Tiebreak(TiebreakRule.HEAD_TO_HEAD, 1, 0)),
        (A, Tiebreak(TiebreakRule.HEAD_TO_HEAD, 0, 1)),
    ]


def test_seed_decides_last():
    results = [Result(A, B), Result(B, C), Result(C, A), *ALL_BEAT_D]

    assert rank_entrants(results)[:3] == [(seed, Tiebreak(TiebreakRule.SEED)) for seed in (A, B, C)]


def test_totals_cover_all_of_an_entrants_matches():
    leader = build_standings(4, [Result(A, B, (2, 1), (16, 12)), Result(A, C, (2, 0), (12, 3))])[0]

    assert (leader.matches, leader.sets, leader.points) == (Tally(2, 0), Tally(4, 1), Tally(28, 15))
