"""Ratings as the caller may see them. These serializers need `request` in their context."""

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from rallybook.common.choices import Sport
from rallybook.ratings.display import TierProgress, get_tier_progress, get_visible_rating
from rallybook.ratings.models import RatingChange, SportRating
from rallybook.ratings.tiers import Tier


class RatingField(serializers.IntegerField):
    """An exact rating for a member, and a rounded one for a free viewer."""

    def to_representation(self, value: int) -> int:
        return get_visible_rating(value, is_member=self.context["request"].user.is_member)


class TierProgressSerializer(serializers.Serializer[TierProgress]):
    nextTier = serializers.ChoiceField(Tier.choices, source="next_tier")
    pointsToNextTier = serializers.IntegerField(source="points_to_next_tier")
    fraction = serializers.FloatField(help_text="From 0 at the start of the tier towards 1 at its end.")


class RatingSummarySerializer(serializers.Serializer[SportRating]):
    """What a list of people shows of a rating."""

    sport = serializers.ChoiceField(Sport.choices)
    rating = RatingField()
    tier = serializers.ChoiceField(Tier.choices)


class RatingSerializer(RatingSummarySerializer):
    matchesPlayed = serializers.IntegerField(source="matches_played", help_text="Rated matches only.")
    isProvisional = serializers.BooleanField(source="is_provisional")
    peak = RatingField()
    lastChange = serializers.IntegerField(source="last_change")
    tierProgress = serializers.SerializerMethodField(help_text="Null in the top tier.")

    @extend_schema_field(TierProgressSerializer(allow_null=True))
    def get_tierProgress(self, rating: SportRating) -> dict[str, object] | None:
        progress = get_tier_progress(rating.rating, is_member=self.context["request"].user.is_member)
        return TierProgressSerializer(progress).data if progress else None


class RatingChangeSerializer(serializers.Serializer[RatingChange]):
    userId = serializers.UUIDField(source="user_id")
    change = serializers.IntegerField()
    rating = RatingField(source="rating_after", help_text="The rating after the match.")
    tierBefore = serializers.ChoiceField(Tier.choices, source="tier_before")
    tierAfter = serializers.ChoiceField(Tier.choices, source="tier_after")
