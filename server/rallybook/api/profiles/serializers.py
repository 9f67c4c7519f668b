from rest_framework import serializers

from rallybook.achievements.profiles import Partnership, PersonalBest, Profile, SportProfile
from rallybook.api.achievements.serializers import AchievementRuleSerializer
from rallybook.api.ratings import RatingField, RatingSerializer
from rallybook.api.serializers import BoundedListField, PersonSerializer
from rallybook.common.choices import Sport
from rallybook.matches.choices import Outcome
from rallybook.ratings.insights import ClubStanding, Forecast, RatingHistory, SideForecast

MAX_SIDE_SIZE = 15


class PersonalBestSerializer(serializers.Serializer[PersonalBest]):
    kind = serializers.CharField()
    value = serializers.IntegerField()
    matchId = serializers.UUIDField(source="match_id", allow_null=True, help_text="Null on another player's profile.")


class PartnershipSerializer(serializers.Serializer[Partnership]):
    partner = PersonSerializer()
    wins = serializers.IntegerField(source="win_count")
    losses = serializers.IntegerField(source="loss_count")


class SportProfileSerializer(serializers.Serializer[SportProfile]):
    sport = serializers.ChoiceField(Sport.choices, source="record.sport")
    rating = RatingSerializer(allow_null=True, help_text="Null until the first rated match.")
    wins = serializers.IntegerField(source="record.win_count")
    losses = serializers.IntegerField(source="record.loss_count")
    form = serializers.ListField(child=serializers.ChoiceField(Outcome.choices), help_text="Oldest first.")
    bests = PersonalBestSerializer(many=True)
    bestPartnership = PartnershipSerializer(source="best_partnership", allow_null=True)


class PlayerProfileSerializer(serializers.Serializer[Profile]):
    player = PersonSerializer()
    sports = SportProfileSerializer(many=True, help_text="Most played first.")
    streakWeeks = serializers.IntegerField(source="streak_length")
    achievements = AchievementRuleSerializer(many=True, help_text="Unlocked, newest first.")


class StandingQuerySerializer(serializers.Serializer[None]):
    clubId = serializers.UUIDField(source="club_id")


class PlayerStandingSerializer(serializers.Serializer[ClubStanding]):
    sport = serializers.ChoiceField(Sport.choices)
    rank = serializers.IntegerField()
    playerCount = serializers.IntegerField(source="player_count")


class PlayerStandingListSerializer(serializers.Serializer[dict[str, object]]):
    results = PlayerStandingSerializer(many=True)


class SportQuerySerializer(serializers.Serializer[None]):
    sport = serializers.ChoiceField(Sport.choices)


class RatingHistorySerializer(serializers.Serializer[RatingHistory]):
    ratings = serializers.ListField(child=RatingField(), help_text="Oldest first, ending at the current rating.")
    changeIn30Days = serializers.IntegerField(source="recent_change")


class ForecastQuerySerializer(SportQuerySerializer):
    sideA = BoundedListField(child=serializers.UUIDField(), source="side_a_ids", min_length=1, max_length=MAX_SIDE_SIZE)
    sideB = BoundedListField(child=serializers.UUIDField(), source="side_b_ids", min_length=1, max_length=MAX_SIDE_SIZE)


class SideForecastSerializer(serializers.Serializer[SideForecast]):
    winProbability = serializers.FloatField(source="win_probability")
    changeOnWin = serializers.IntegerField(source="change_on_win")


class ForecastSerializer(serializers.Serializer[Forecast]):
    sideA = SideForecastSerializer(source="side_a")
    sideB = SideForecastSerializer(source="side_b")
