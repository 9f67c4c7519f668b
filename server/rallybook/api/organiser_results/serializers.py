from rest_framework import serializers

from rallybook.api.matches.fields import BlankAsNullChoiceField, Json
from rallybook.api.matches.request_serializers import MAX_SET_COUNT, ConfirmMatchRequestSerializer
from rallybook.api.matches.scoring_serializers import SetScoreSerializer
from rallybook.common.choices import Side
from rallybook.matches.choices import EndReason, OrganiserAction
from rallybook.matches.services.organiser_results import TypedResult


class OrganiserResultSerializer(serializers.Serializer[TypedResult]):
    sets = serializers.ListSerializer[Json](child=SetScoreSerializer(), max_length=MAX_SET_COUNT)
    endReason = serializers.ChoiceField(EndReason.choices, source="end_reason", required=False)
    winner = serializers.ChoiceField(Side.choices, required=False, allow_null=True)

    def validate(self, attrs: Json) -> TypedResult:
        result = TypedResult(
            sets=attrs["sets"],
            end_reason=attrs.get("end_reason", EndReason.COMPLETED),
            winner=attrs.get("winner") or "",
        )
        if result.end_reason == EndReason.ABANDONED:
            raise serializers.ValidationError({"endReason": ["Must not be abandoned: the result needs a winner."]})
        if result.end_reason != EndReason.COMPLETED and not result.winner:
            raise serializers.ValidationError({"winner": [f"Required when endReason is {result.end_reason}."]})
        return result


class SettleResultSerializer(ConfirmMatchRequestSerializer):
    result = OrganiserResultSerializer(required=False, help_text="Omit it to confirm the submitted result.")


class CorrectResultSerializer(ConfirmMatchRequestSerializer):
    result = OrganiserResultSerializer()


class OrganiserReviewSerializer(serializers.Serializer[Json]):
    """The last thing that an organiser did to a match, and what the caller may do to it as an organiser."""

    lastAction = BlankAsNullChoiceField(OrganiserAction.choices, source="match.organiser_action", allow_null=True)
    organiserName = serializers.CharField(source="match.organiser.display_name", allow_null=True)
    actedAt = serializers.DateTimeField(source="match.organiser_acted_at", allow_null=True)
    availableActions = serializers.ListField(child=serializers.ChoiceField(OrganiserAction.choices), source="actions")
