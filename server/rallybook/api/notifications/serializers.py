from rest_framework import serializers

from rallybook.api.serializers import BoundedListField
from rallybook.notifications.categories import NotificationCategory
from rallybook.notifications.models import PUSH_TOKEN_MAX_LENGTH, Notification

_MAX_MARKED_COUNT = 100


class NotificationSerializer(serializers.Serializer[Notification]):
    id = serializers.UUIDField()
    kind = serializers.CharField(help_text="New kinds appear over time, so a client must show one that it lacks.")
    title = serializers.CharField()
    body = serializers.CharField()
    subjectType = serializers.CharField(source="subject_type")
    subjectId = serializers.UUIDField(source="subject_id")
    createdAt = serializers.DateTimeField(source="created_at")
    isRead = serializers.BooleanField(source="is_read")


class UnreadCountSerializer(serializers.Serializer[dict[str, int]]):
    count = serializers.IntegerField()


class MarkReadSerializer(serializers.Serializer[None]):
    ids = BoundedListField(
        child=serializers.UUIDField(),
        max_length=_MAX_MARKED_COUNT,
        required=False,
        help_text="Omit it to mark every notification.",
    )


class NotificationPreferencesSerializer(serializers.Serializer[dict[str, list[str]]]):
    mutedCategories = serializers.ListField(source="muted_categories", child=serializers.CharField())


class MuteCategorySerializer(serializers.Serializer[None]):
    category = serializers.ChoiceField(NotificationCategory.choices)
    isMuted = serializers.BooleanField(source="is_muted")


class PushDeviceSerializer(serializers.Serializer[None]):
    token = serializers.CharField(max_length=PUSH_TOKEN_MAX_LENGTH)
