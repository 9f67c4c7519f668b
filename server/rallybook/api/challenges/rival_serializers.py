from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from rallybook.api.matches.serializers import MatchSerializer, prefetch_match_replies
from rallybook.api.serializers import PersonSerializer
from rallybook.challenges.rivals import HeadToHead, Record, SportRecord
from rallybook.common.choices import Sport
from rallybook.matches.choices import Outcome
from rallybook.matches.models import Match


class RivalRecordSerializer(serializers.Serializer[Record]):
    """The caller's results against one opponent."""

    wins = serializers.IntegerField()
    losses = serializers.IntegerField()
    form = serializers.ListField(child=serializers.ChoiceField(Outcome.choices), help_text="Newest first.")


@extend_schema_field(RivalRecordSerializer)
class OutcomesField(serializers.Field[list[str], None, dict[str, Any], None]):
    def to_representation(self, value: list[str]) -> dict[str, Any]:
        return RivalRecordSerializer(Record(value)).data


class RivalSerializer(PersonSerializer):
    record = OutcomesField(source="outcomes")


class RivalSportRecordSerializer(serializers.Serializer[SportRecord]):
    sport = serializers.ChoiceField(Sport.choices)
    record = RivalRecordSerializer()


class HeadToHeadSerializer(serializers.Serializer[HeadToHead]):
    opponent = PersonSerializer()
    isRival = serializers.BooleanField(source="is_rival")
    overall = RivalRecordSerializer()
    sports = RivalSportRecordSerializer(many=True)
    recentMatches = serializers.SerializerMethodField()

    @extend_schema_field(MatchSerializer(many=True))
    def get_recentMatches(self, head_to_head: HeadToHead) -> object:
        matches = prefetch_match_replies(
            Match.objects.filter(id__in=head_to_head.recent_match_ids).order_by("-started_at")
        )
        return serializers.ListSerializer(matches, child=MatchSerializer(), context=self.context).data
