from rest_framework import serializers

from rallybook.clubs.models import REPORT_DETAILS_MAX_LENGTH, ReportReason


class CreateReportSerializer(serializers.Serializer[None]):
    """Names exactly one of a player and a club."""

    userId = serializers.UUIDField(source="user_id", required=False)
    clubId = serializers.UUIDField(source="club_id", required=False)
    reason = serializers.ChoiceField(ReportReason.choices)
    details = serializers.CharField(max_length=REPORT_DETAILS_MAX_LENGTH, required=False, allow_blank=True)

    def validate(self, attrs: dict[str, object]) -> dict[str, object]:
        if ("user_id" in attrs) == ("club_id" in attrs):
            raise serializers.ValidationError("Must have exactly one of userId and clubId.")
        return attrs
