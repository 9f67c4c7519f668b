from django.db import models


class Tier(models.TextChoices):
    """The tiers in ascending order."""

    FIRST_SERVE = "firstServe"
    BASELINE = "baseline"
    RALLY = "rally"
    ADVANTAGE = "advantage"
    SET_POINT = "setPoint"
    MATCH_POINT = "matchPoint"
    CENTRE_COURT = "centreCourt"


TIER_WIDTH = 150
BASELINE_MIN_RATING = 1100
TIERS = list(Tier)


def get_tier(rating: int) -> Tier:
    index = (rating - BASELINE_MIN_RATING) // TIER_WIDTH + 1
    return TIERS[min(max(index, 0), len(TIERS) - 1)]


def get_next_tier(tier: Tier) -> Tier | None:
    return None if tier == Tier.CENTRE_COURT else TIERS[TIERS.index(tier) + 1]


def get_promotion_rating(tier: Tier) -> int:
    """Return the lowest rating of the tier above `tier`."""
    return BASELINE_MIN_RATING + TIERS.index(tier) * TIER_WIDTH
