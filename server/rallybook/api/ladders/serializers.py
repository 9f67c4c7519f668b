from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from rallybook.api.creation import build_client_id_field
from rallybook.api.matches.fields import Json
from rallybook.api.matches.scoring_serializers import ScoringOptionsField
from rallybook.api.matches.setup_serializers import check_options_kind
from rallybook.api.serializers import BoundedListField, NameField, PersonSerializer
from rallybook.challenges.ladder_rules import Restriction, get_restrictions
from rallybook.common.choices import Sport
from rallybook.ladders.models import (
    LADDER_NAME_MAX_LENGTH,
    LADDER_NAME_MIN_LENGTH,
    MAX_CHALLENGE_RANGE,
    Ladder,
    LadderEntry,
    LadderMove,
    MoveReason,
)
from rallybook.matches.choices import Outcome

MAX_ADDED_PLAYER_COUNT = 500


class LadderQuerySerializer(serializers.Serializer[None]):
    groupId = serializers.UUIDField(source="club_id")


class LadderSettingsSerializer(serializers.Serializer[None]):
    name = NameField(min_length=LADDER_NAME_MIN_LENGTH, max_length=LADDER_NAME_MAX_LENGTH)
    options = ScoringOptionsField()
    challengeRange = serializers.IntegerField(
        source="challenge_range", min_value=1, max_value=MAX_CHALLENGE_RANGE, required=False
    )
    hasForfeits = serializers.BooleanField(source="has_forfeits", required=False)


class CreateLadderSerializer(LadderSettingsSerializer):
    id = build_client_id_field("ladder_id")
    groupId = serializers.UUIDField(source="club_id")
    sport = serializers.ChoiceField(Sport.choices)

    def validate(self, attrs: Json) -> Json:
        check_options_kind(attrs["sport"], attrs["options"])
        return attrs


class UpdateLadderSerializer(LadderSettingsSerializer):
    name = NameField(min_length=LADDER_NAME_MIN_LENGTH, max_length=LADDER_NAME_MAX_LENGTH, required=False)
    options = ScoringOptionsField(required=False)
    isClosed = serializers.BooleanField(source="is_closed", required=False)


class AddLadderPlayersSerializer(serializers.Serializer[None]):
    userIds = BoundedListField(
        source="user_ids", child=serializers.UUIDField(), min_length=1, max_length=MAX_ADDED_PLAYER_COUNT
    )


class MoveLadderPlayerSerializer(serializers.Serializer[None]):
    position = serializers.IntegerField(min_value=1)


class LadderRulesSerializer(serializers.Serializer[Ladder]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    options = ScoringOptionsField()
    hasForfeits = serializers.BooleanField(source="has_forfeits")


class LadderSerializer(LadderRulesSerializer):
    groupId = serializers.UUIDField(source="club_id")
    sport = serializers.ChoiceField(Sport.choices)
    challengeRange = serializers.IntegerField(source="challenge_range")
    isClosed = serializers.BooleanField(source="is_closed")
    playerCount = serializers.IntegerField(source="player_count")
    leaderName = serializers.CharField(source="leader_name", allow_null=True)
    ownPosition = serializers.IntegerField(source="own_position", allow_null=True)
    canManage = serializers.BooleanField(source="can_manage")


class ChallengeRestrictionSerializer(serializers.Serializer[Restriction]):
    userId = serializers.UUIDField(source="user_id")
    openChallengeId = serializers.UUIDField(source="open_challenge_id", allow_null=True)
    availableAt = serializers.DateTimeField(source="available_at", help_text="When the cooldown ends.")


class LadderDetailSerializer(LadderSerializer):
    restrictions = serializers.SerializerMethodField(help_text="The players whom the caller may not challenge yet.")

    @extend_schema_field(ChallengeRestrictionSerializer(many=True))
    def get_restrictions(self, ladder: Ladder) -> list[dict[str, Any]]:
        restrictions = get_restrictions(ladder, self.context["request"].user.id, timezone.now())
        return [ChallengeRestrictionSerializer(restriction).data for restriction in restrictions.values()]


class LadderEntrySerializer(serializers.Serializer[LadderEntry]):
    position = serializers.IntegerField()
    player = PersonSerializer(source="user")
    form = serializers.ListField(child=serializers.ChoiceField(Outcome.choices), help_text="Newest first.")
    recentChange = serializers.IntegerField(source="recent_change", help_text="Positions gained in a recent move.")


class LadderMoveSerializer(serializers.Serializer[LadderMove]):
    id = serializers.UUIDField()
    reason = serializers.ChoiceField(MoveReason.choices)
    player = PersonSerializer()
    opponentName = serializers.CharField(source="opponent.display_name", allow_null=True)
    matchId = serializers.UUIDField(source="match_id", allow_null=True)
    fromPosition = serializers.IntegerField(source="from_position")
    toPosition = serializers.IntegerField(source="to_position")
    movedAt = serializers.DateTimeField(source="created_at")
