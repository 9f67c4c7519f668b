from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from rallybook.api.serializers import PersonSerializer
from rallybook.clubs.friend_selectors import Relationship, RelationshipStatus
from rallybook.clubs.models import FriendCode, FriendRequest


class AddFriendSerializer(serializers.Serializer[None]):
    friendCode = serializers.CharField(
        source="friend_code", max_length=32, help_text="Case, spaces and dashes are ignored."
    )


class PlayerIdSerializer(serializers.Serializer[None]):
    userId = serializers.UUIDField(source="user_id")


class FriendCodeSerializer(serializers.Serializer[FriendCode]):
    code = serializers.CharField()


class FriendRequestSerializer(serializers.Serializer[FriendRequest]):
    user = serializers.SerializerMethodField(help_text="The other player.")
    isIncoming = serializers.SerializerMethodField()

    @extend_schema_field(PersonSerializer)
    def get_user(self, request: FriendRequest) -> dict[str, object]:
        other = request.sender if self.get_isIncoming(request) else request.recipient
        return PersonSerializer(other, context=self.context).data

    def get_isIncoming(self, request: FriendRequest) -> bool:
        return bool(request.recipient_id == self.context["request"].user.id)


class RelationshipSerializer(serializers.Serializer[Relationship]):
    status = serializers.ChoiceField(RelationshipStatus.choices)
    canRequest = serializers.BooleanField(source="can_request")
