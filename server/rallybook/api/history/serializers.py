from typing import Any

from rest_framework import serializers

from rallybook.accounts.models import DISPLAY_NAME_MAX_LENGTH
from rallybook.api.serializers import NameField
from rallybook.common.choices import Sport


class HistoryQuerySerializer(serializers.Serializer[None]):
    sport = serializers.ChoiceField(Sport.choices, required=False)
    opponentId = serializers.UUIDField(source="opponent_id", required=False)
    guestName = NameField(
        source="guest_name", max_length=DISPLAY_NAME_MAX_LENGTH, required=False, help_text="An opposing guest."
    )
    playedFrom = serializers.DateTimeField(source="played_from", required=False, help_text="Inclusive.")
    playedBefore = serializers.DateTimeField(source="played_before", required=False, help_text="Exclusive.")
    isHidden = serializers.BooleanField(
        source="is_hidden", required=False, help_text="True lists only the hidden matches."
    )


class OpponentSerializer(serializers.Serializer[dict[str, Any]]):
    userId = serializers.UUIDField(source="user_id", allow_null=True, help_text="Null for a guest.")
    displayName = serializers.CharField(source="name")
    matchCount = serializers.IntegerField(source="match_count")


class MatchVisibilitySerializer(serializers.Serializer[None]):
    isHidden = serializers.BooleanField(source="is_hidden")
