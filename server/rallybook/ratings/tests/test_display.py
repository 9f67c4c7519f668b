import pytest

from rallybook.ratings.display import TierProgress, get_tier_progress, get_visible_rating
from rallybook.ratings.tiers import Tier, get_tier


@pytest.mark.parametrize(
    ("rating", "expected"),
    [
        (400, Tier.FIRST_SERVE),
        (1099, Tier.FIRST_SERVE),
        (1100, Tier.BASELINE),
        (1249, Tier.BASELINE),
        (1250, Tier.RALLY),
        (1400, Tier.ADVANTAGE),
        (1550, Tier.SET_POINT),
        (1849, Tier.MATCH_POINT),
        (1850, Tier.CENTRE_COURT),
        (2600, Tier.CENTRE_COURT),
    ],
)
def test_tier_boundaries(rating, expected):
    assert get_tier(rating) == expected


@pytest.mark.parametrize(("rating", "expected"), [(1234, 1230), (1225, 1230), (1235, 1240)])
def test_free_viewer_sees_rating_rounded_half_up(rating, expected):
    assert get_visible_rating(rating, is_member=False) == expected


def test_member_sees_exact_rating_and_progress():
    assert get_visible_rating(1234, is_member=True) == 1234
    assert get_tier_progress(1235, is_member=True) == TierProgress(Tier.RALLY, 15, 0.9)


def test_free_progress_is_equal_for_ratings_that_round_alike():
    assert len({get_tier_progress(rating, is_member=False) for rating in range(1225, 1235)}) == 1


def test_rating_rounded_up_to_the_next_tier_still_has_a_distance():
    assert get_tier_progress(1247, is_member=False).points_to_next_tier == 10


def test_progress_is_zero_far_below_the_second_tier():
    assert get_tier_progress(800, is_member=True) == TierProgress(Tier.BASELINE, 300, 0)


def test_top_tier_has_no_progress():
    assert get_tier_progress(1850, is_member=True) is None
