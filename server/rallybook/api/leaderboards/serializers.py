from rest_framework import serializers

from rallybook.api.ratings import RatingField
from rallybook.common.choices import Sport
from rallybook.ratings.leaderboard import LeaderboardPage, LeaderboardPeriod, LeaderboardSort, Standing
from rallybook.ratings.tiers import Tier


class LeaderboardQuerySerializer(serializers.Serializer[None]):
    sport = serializers.ChoiceField(Sport.choices)
    groupId = serializers.UUIDField(source="club_id", required=False, help_text="Omit it to rank the caller's friends.")
    period = serializers.ChoiceField(
        LeaderboardPeriod.choices, required=False, help_text="Any but allTime needs the paid plan."
    )
    sort = serializers.ChoiceField(LeaderboardSort.choices, required=False, help_text="Any but rating needs it too.")
    cursor = serializers.RegexField(r"^[0-9]{1,6}$", source="offset", required=False)

    def validate_cursor(self, cursor: str) -> int:
        return int(cursor)


class LeaderboardRowSerializer(serializers.Serializer[Standing]):
    rank = serializers.IntegerField(allow_null=True, help_text="Null without a rated match in the period.")
    userId = serializers.UUIDField(source="user.id")
    displayName = serializers.CharField(source="user.display_name")
    photoUrl = serializers.ImageField(source="user.photo", allow_null=True)
    rating = RatingField(allow_null=True)
    tier = serializers.ChoiceField(Tier.choices, allow_null=True)
    isProvisional = serializers.BooleanField(source="is_provisional")
    matchesPlayed = serializers.IntegerField(source="matches_played")
    wins = serializers.IntegerField()
    losses = serializers.IntegerField()


class LeaderboardSerializer(serializers.Serializer[LeaderboardPage]):
    results = LeaderboardRowSerializer(source="standings", many=True)
    ownRow = LeaderboardRowSerializer(source="own_standing", help_text="The caller's row, on every page.")
    rankedCount = serializers.IntegerField(source="ranked_count")
    nextCursor = serializers.CharField(source="next_offset", allow_null=True)
