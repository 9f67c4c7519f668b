"""Options, events and set scores. Their validated data is the camelCase JSON that scoring reads."""

from datetime import UTC, datetime
from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from rallybook.accounts.models import DeviceKind
from rallybook.api.matches.fields import Json, UnionField
from rallybook.common.choices import Side
from rallybook.matches.logs import MAX_EVENT_COUNT

MIN_TARGET_POINTS = 3
MAX_TARGET_POINTS = 99


class BestOfSerializer(serializers.Serializer[Json]):
    bestOf = serializers.IntegerField(min_value=1, max_value=7)

    def validate_bestOf(self, best_of: int) -> int:
        if best_of % 2 == 0:
            raise serializers.ValidationError("Must be odd.")
        return best_of


class SetsOptionsSerializer(BestOfSerializer):
    kind = serializers.ChoiceField(["sets"])
    gamesPerSet = serializers.IntegerField(min_value=2, max_value=10)
    tiebreakAtGames = serializers.IntegerField(min_value=1, max_value=12)
    deuceRule = serializers.ChoiceField(["advantage", "goldenPoint", "starPoint"])
    finalSetRule = serializers.ChoiceField(["standard", "advantage", "tiebreakTo10", "matchTiebreak"])

    def validate(self, attrs: Json) -> Json:
        if attrs["tiebreakAtGames"] < attrs["gamesPerSet"] - 1:
            raise serializers.ValidationError({"tiebreakAtGames": ["Must be at least gamesPerSet - 1."]})
        return attrs


class PointsOptionsSerializer(BestOfSerializer):
    kind = serializers.ChoiceField(["points"])
    targetPoints = serializers.IntegerField(min_value=MIN_TARGET_POINTS, max_value=MAX_TARGET_POINTS)
    finalTargetPoints = serializers.IntegerField(min_value=MIN_TARGET_POINTS, max_value=MAX_TARGET_POINTS)
    winBy = serializers.ChoiceField([1, 2])
    maxPoints = serializers.IntegerField(max_value=MAX_TARGET_POINTS, allow_null=True)
    scoringMode = serializers.ChoiceField(["rally", "sideOut"])

    def validate(self, attrs: Json) -> Json:
        highest_target = max(attrs["targetPoints"], attrs["finalTargetPoints"])
        if attrs["maxPoints"] is not None and attrs["maxPoints"] < highest_target:
            raise serializers.ValidationError({"maxPoints": ["Must be at least targetPoints and finalTargetPoints."]})
        return attrs


class PeriodsOptionsSerializer(serializers.Serializer[Json]):
    kind = serializers.ChoiceField(["periods"])
    periodCount = serializers.IntegerField(min_value=1, max_value=8)
    targetPoints = serializers.IntegerField(min_value=MIN_TARGET_POINTS, max_value=MAX_TARGET_POINTS, required=False)


_OPTIONS_VARIANTS: dict[str, type[serializers.Serializer[Any]]] = {
    "sets": SetsOptionsSerializer,
    "points": PointsOptionsSerializer,
    "periods": PeriodsOptionsSerializer,
}


@extend_schema_field(PolymorphicProxySerializer("ScoringOptions", list(_OPTIONS_VARIANTS.values()), None))
class ScoringOptionsField(UnionField):
    discriminator = "kind"
    variants = _OPTIONS_VARIANTS


class EventSerializer(serializers.Serializer[Json]):
    seq = serializers.IntegerField(min_value=1, max_value=MAX_EVENT_COUNT)
    device = serializers.ChoiceField(DeviceKind.choices)
    at = serializers.DateTimeField()

    def validate_at(self, at: datetime) -> str:
        """Use the form of JavaScript's toISOString, so that equal times compare equal on both ends."""
        return at.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class PointEventSerializer(EventSerializer):
    type = serializers.ChoiceField(["point"])
    side = serializers.ChoiceField(Side.choices)
    pointValue = serializers.ChoiceField([1, 2, 3])


class ServeEventSerializer(EventSerializer):
    type = serializers.ChoiceField(["serve"])
    side = serializers.ChoiceField(Side.choices)
    playerIndex = serializers.ChoiceField([0, 1], required=False)
    serverNumber = serializers.ChoiceField([1, 2], required=False)


class TimeoutEventSerializer(EventSerializer):
    type = serializers.ChoiceField(["timeout"])
    side = serializers.ChoiceField(Side.choices)


class PeriodEndEventSerializer(EventSerializer):
    type = serializers.ChoiceField(["periodEnd"])


class UndoEventSerializer(EventSerializer):
    type = serializers.ChoiceField(["undo"])


_EVENT_VARIANTS: dict[str, type[serializers.Serializer[Any]]] = {
    "point": PointEventSerializer,
    "serve": ServeEventSerializer,
    "timeout": TimeoutEventSerializer,
    "periodEnd": PeriodEndEventSerializer,
    "undo": UndoEventSerializer,
}


@extend_schema_field(PolymorphicProxySerializer("ScoreEvent", list(_EVENT_VARIANTS.values()), None))
class ScoreEventField(UnionField):
    discriminator = "type"
    variants = _EVENT_VARIANTS


class EventBatchField(serializers.ListField):
    child = ScoreEventField()

    def to_internal_value(self, data: list[Any]) -> list[Json]:
        # Checked before the events are parsed, so that an oversized batch is refused quickly.
        if isinstance(data, list) and len(data) > MAX_EVENT_COUNT:
            self.fail("max_length", max_length=MAX_EVENT_COUNT)
        events = super().to_internal_value(data)
        for index, event in enumerate(events):
            if event["seq"] != events[0]["seq"] + index:
                raise serializers.ValidationError({str(index): {"seq": ["Must be the previous seq plus 1."]}})
        return events


class SetScoreSerializer(serializers.Serializer[Json]):
    index = serializers.IntegerField(min_value=0)
    gamesA = serializers.IntegerField(min_value=0)
    gamesB = serializers.IntegerField(min_value=0)
    pointsA = serializers.IntegerField(min_value=0)
    pointsB = serializers.IntegerField(min_value=0)
    tiebreak = serializers.BooleanField()
