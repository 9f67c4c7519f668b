from rest_framework import serializers

from rallybook.achievements.models import Achievement
from rallybook.achievements.rules import Rule
from rallybook.achievements.selectors import AchievementProgress


class AchievementRuleSerializer(serializers.Serializer[Rule]):
    code = serializers.CharField()
    title = serializers.CharField()
    description = serializers.CharField()
    target = serializers.IntegerField()


class AchievementUnlockSerializer(serializers.Serializer[Achievement]):
    unlockedAt = serializers.DateTimeField(source="unlocked_at")
    matchId = serializers.UUIDField(source="match_id", allow_null=True)


class AchievementSerializer(serializers.Serializer[AchievementProgress]):
    rule = AchievementRuleSerializer()
    progress = serializers.IntegerField(help_text="From 0 to the rule's target.")
    unlock = AchievementUnlockSerializer(allow_null=True, help_text="Null while locked.")


class AchievementListSerializer(serializers.Serializer[dict[str, object]]):
    results = AchievementSerializer(many=True)
