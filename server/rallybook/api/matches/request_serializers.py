from rest_framework import serializers

from rallybook.api.matches.fields import Json
from rallybook.api.matches.scoring_serializers import EventBatchField, SetScoreSerializer
from rallybook.api.matches.setup_serializers import MatchSetupSerializer
from rallybook.common.choices import Side, Sport
from rallybook.matches.choices import SYNC_STATUS_CHOICES, ContextType, EndReason, MatchStatus
from rallybook.matches.models import DISPUTE_REASON_MAX_LENGTH
from rallybook.matches.sync_request import MatchSetup, SyncRequest

# Leaves room for the overtime periods of basketball.
MAX_SET_COUNT = 30
_END_REASONS_WITH_NAMED_WINNER = (EndReason.RETIRED, EndReason.WALKOVER, EndReason.TIME_UP)


class SyncMatchSerializer(MatchSetupSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(SYNC_STATUS_CHOICES)
    startedAt = serializers.DateTimeField(source="started_at")
    endedAt = serializers.DateTimeField(source="ended_at", required=False, allow_null=True)
    revision = serializers.IntegerField(min_value=0, required=False, help_text="The last one seen; 0 by default.")
    rated = serializers.BooleanField(required=False, help_text="True by default. Read only on the first sync.")
    endReason = serializers.ChoiceField(EndReason.choices, source="end_reason", required=False, allow_null=True)
    winner = serializers.ChoiceField(Side.choices, required=False, allow_null=True)
    sets = serializers.ListSerializer[Json](child=SetScoreSerializer(), max_length=MAX_SET_COUNT, required=False)
    contextType = serializers.ChoiceField(ContextType.choices, source="context_type", required=False, allow_null=True)
    contextId = serializers.UUIDField(source="context_id", required=False, allow_null=True)

    def validate(self, attrs: Json) -> Json:
        attrs = super().validate(attrs)
        return attrs | _validate_ending(attrs) | _validate_context(attrs)


class SyncRequestSerializer(serializers.Serializer[Json]):
    match = SyncMatchSerializer()
    events = EventBatchField()

    def validate(self, attrs: Json) -> Json:
        if attrs["match"]["sport"] != Sport.BASKETBALL:
            _check_rally_events(attrs["events"])
        return attrs


class ContextResultQuerySerializer(serializers.Serializer[Json]):
    contextId = serializers.UUIDField(source="context_id")


class ConfirmMatchRequestSerializer(serializers.Serializer[Json]):
    revision = serializers.IntegerField(min_value=0)


class DisputeMatchRequestSerializer(ConfirmMatchRequestSerializer):
    reason = serializers.CharField(max_length=DISPUTE_REASON_MAX_LENGTH, required=False, allow_blank=True)


# All requests share one instance, so that its fields are built once. `run_validation` keeps no state.
_sync_serializer = SyncRequestSerializer()


def parse_sync_request(data: object) -> SyncRequest:
    """Raises ValidationError for an invalid request body."""
    body = _sync_serializer.run_validation(data)
    match = body["match"]
    setup = MatchSetup(
        sport=match["sport"],
        format=match["format"],
        options=match["options"],
        side_a=match["side_a"],
        side_b=match["side_b"],
        context_type=match["context_type"],
        context_id=match["context_id"],
    )
    return SyncRequest(
        match_id=match["id"],
        setup=setup,
        status=match["status"],
        started_at=match["started_at"],
        ended_at=match.get("ended_at"),
        revision=match.get("revision", 0),
        is_friendly=not match.get("rated", True),
        end_reason=match["end_reason"],
        winner=match["winner"],
        sets=match.get("sets", []),
        events=body["events"],
    )


def _validate_ending(attrs: Json) -> Json:
    is_abandoned = attrs["status"] == MatchStatus.ABANDONED
    end_reason = attrs.get("end_reason") or (EndReason.ABANDONED if is_abandoned else EndReason.COMPLETED)
    if is_abandoned != (end_reason == EndReason.ABANDONED):
        raise serializers.ValidationError({"endReason": ["Must be abandoned if, and only if, status is abandoned."]})
    if end_reason not in _END_REASONS_WITH_NAMED_WINNER:
        return {"end_reason": end_reason, "winner": ""}
    if not attrs.get("winner"):
        raise serializers.ValidationError({"winner": [f"Required when endReason is {end_reason}."]})
    return {"end_reason": end_reason}


def _validate_context(attrs: Json) -> Json:
    context_type = attrs.get("context_type") or ContextType.NONE
    context_id = attrs.get("context_id")
    if (context_type == ContextType.NONE) != (context_id is None):
        raise serializers.ValidationError({"contextId": ["Must be set if, and only if, contextType is not none."]})
    return {"context_type": context_type, "context_id": context_id}


def _check_rally_events(events: list[Json]) -> None:
    for index, event in enumerate(events):
        if event["type"] == "periodEnd":
            raise serializers.ValidationError({f"events.{index}.type": ["periodEnd is valid only in basketball."]})
        if event.get("pointValue", 1) != 1:
            raise serializers.ValidationError({f"events.{index}.pointValue": ["Must be 1 outside basketball."]})
