import pytest

from rallybook.ratings.elo import PlayerRating, calculate_expected_score, calculate_rating_change

NEW = PlayerRating(1200, matches_played=0)
ESTABLISHED = PlayerRating(1200, matches_played=10)


@pytest.mark.parametrize(
    ("side", "opponents", "is_winner", "expected"),
    [
        ([NEW], [NEW], True, 20),
        ([NEW], [NEW], False, -20),
        ([PlayerRating(1200, 9)], [ESTABLISHED], True, 20),
        ([ESTABLISHED], [NEW], True, 12),
        ([ESTABLISHED], [PlayerRating(1600, 10)], True, 22),
        ([ESTABLISHED], [PlayerRating(1600, 10)], False, -2),
    ],
)
def test_singles_change(side, opponents, is_winner, expected):
    assert calculate_rating_change(side, opponents, is_winner=is_winner) == expected


def test_side_uses_its_mean_rating():
    side = [PlayerRating(1000, 10), PlayerRating(1400, 10)]

    assert calculate_expected_score(side, [NEW, NEW]) == 0.5


def test_side_uses_its_mean_k_factor():
    assert calculate_rating_change([NEW, ESTABLISHED], [NEW, NEW], is_winner=True) == 16


@pytest.mark.parametrize(("is_winner", "expected"), [(True, 13), (False, -13)])
def test_half_is_rounded_away_from_zero(is_winner, expected):
    side_with_k_25 = [NEW] + [ESTABLISHED] * 15

    assert calculate_rating_change(side_with_k_25, [NEW], is_winner=is_winner) == expected
