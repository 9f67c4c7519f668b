from datetime import datetime, timedelta

from django.utils import timezone
from rest_framework import serializers

from rallybook.api.ladders.serializers import LadderRulesSerializer
from rallybook.api.matches.fields import Json
from rallybook.api.matches.scoring_serializers import ScoringOptionsField
from rallybook.api.matches.setup_serializers import check_options_kind
from rallybook.api.serializers import PersonSerializer
from rallybook.challenges.models import MESSAGE_MAX_LENGTH, Challenge, ChallengeStatus
from rallybook.common.choices import Sport

_MAX_LATENESS = timedelta(hours=6)
_MAX_LEAD_TIME = timedelta(days=366)


class UpcomingTimeField(serializers.DateTimeField):
    """When a match is to be played. A few hours back is accepted, for players who are already on court."""

    default_error_messages = {"out_of_range": "Must be between 6 hours ago and a year from now."}

    def to_internal_value(self, value: datetime | str) -> datetime:
        at = super().to_internal_value(value)
        if not -_MAX_LATENESS <= at - timezone.now() <= _MAX_LEAD_TIME:
            self.fail("out_of_range")
        return at


class ChallengeQuerySerializer(serializers.Serializer[None]):
    isOpen = serializers.BooleanField(source="is_open", default=True, help_text="False lists the ended challenges.")


class RescheduleChallengeSerializer(serializers.Serializer[None]):
    proposedAt = UpcomingTimeField(source="proposed_at")


class SendChallengeSerializer(RescheduleChallengeSerializer):
    toId = serializers.UUIDField(source="recipient_id")
    sport = serializers.ChoiceField(Sport.choices)
    message = serializers.CharField(max_length=MESSAGE_MAX_LENGTH, allow_blank=True, required=False)
    ladderId = serializers.UUIDField(source="ladder_id", allow_null=True, required=False)
    options = ScoringOptionsField(required=False, help_text="Ignored on a ladder, which has its own.")

    def validate(self, attrs: Json) -> Json:
        if "options" in attrs:
            check_options_kind(attrs["sport"], attrs["options"])
        return attrs


class LadderChallengeSerializer(serializers.Serializer[Challenge]):
    """What a club mate may see of a challenge on a ladder."""

    id = serializers.UUIDField()
    status = serializers.ChoiceField(ChallengeStatus.choices)
    sender = PersonSerializer()
    recipient = PersonSerializer()
    sport = serializers.ChoiceField(Sport.choices)
    ladder = LadderRulesSerializer(allow_null=True)
    options = ScoringOptionsField(
        allow_null=True, required=False, help_text="Applies outside a ladder. Null for the default."
    )
    proposedAt = serializers.DateTimeField(source="proposed_at")
    matchId = serializers.UUIDField(source="match_id", allow_null=True, help_text="The submitted result.")


class ChallengeSerializer(LadderChallengeSerializer):
    message = serializers.CharField(allow_blank=True)
    expiresAt = serializers.DateTimeField(source="expires_at", help_text="Applies while it is open and has no result.")
