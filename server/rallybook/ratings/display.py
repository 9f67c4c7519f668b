"""What a viewer sees of a rating. Every rating in a reply passes through this module."""

from dataclasses import dataclass

from rallybook.ratings.tiers import TIER_WIDTH, Tier, get_next_tier, get_promotion_rating, get_tier

FREE_ROUNDING_STEP = 10


@dataclass(frozen=True)
class TierProgress:
    next_tier: Tier
    points_to_next_tier: int
    fraction: float


def get_visible_rating(rating: int, *, is_member: bool) -> int:
    """Return `rating` exactly for a member, and rounded half up for a free viewer."""
    step = _get_rounding_step(is_member=is_member)
    return (rating + step // 2) // step * step


def get_tier_progress(rating: int, *, is_member: bool) -> TierProgress | None:
    """Return the progress towards the next tier, or None in the top tier.

    The distance comes from the visible rating, so it cannot reveal the exact one.
    """
    tier = get_tier(rating)
    next_tier = get_next_tier(tier)
    if next_tier is None:
        return None
    distance = get_promotion_rating(tier) - get_visible_rating(rating, is_member=is_member)
    # 1247 is shown as 1250 but is still below the tier that starts at 1250.
    distance = max(distance, _get_rounding_step(is_member=is_member))
    return TierProgress(next_tier, distance, fraction=round(max(1 - distance / TIER_WIDTH, 0), 3))


def _get_rounding_step(*, is_member: bool) -> int:
    return 1 if is_member else FREE_ROUNDING_STEP
