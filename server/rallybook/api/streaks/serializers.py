from rest_framework import serializers

from rallybook.streaks.models import Streak


class StreakSerializer(serializers.Serializer[Streak]):
    """A week is given as the date of its Monday, in the player's time zone."""

    weeks = serializers.IntegerField(source="length")
    longestWeeks = serializers.IntegerField(source="longest_length")
    currentWeek = serializers.DateField(source="current_week")
    activeWeeks = serializers.ListField(child=serializers.DateField(), source="active_weeks")
    frozenWeeks = serializers.ListField(child=serializers.DateField(), source="frozen_weeks")
    freezeCount = serializers.IntegerField(source="freeze_count", help_text="Spent only while the player is a member.")
    isFreezeEnabled = serializers.BooleanField(source="is_freeze_enabled")


class FreezeSettingSerializer(serializers.Serializer[None]):
    isFreezeEnabled = serializers.BooleanField(source="is_freeze_enabled")
