from rest_framework import serializers

from rallybook.api.creation import build_client_id_field
from rallybook.api.serializers import NameField, PersonSerializer, SportListField
from rallybook.clubs.models import CLUB_NAME_MAX_LENGTH, CLUB_NAME_MIN_LENGTH, Club, ClubKind, ClubMembership, ClubRole


class CreateClubSerializer(serializers.Serializer[None]):
    id = build_client_id_field("club_id")
    kind = serializers.ChoiceField(ClubKind.choices)
    name = NameField(min_length=CLUB_NAME_MIN_LENGTH, max_length=CLUB_NAME_MAX_LENGTH)
    sports = SportListField(min_length=1)


class UpdateClubSerializer(serializers.Serializer[None]):
    name = NameField(min_length=CLUB_NAME_MIN_LENGTH, max_length=CLUB_NAME_MAX_LENGTH, required=False)
    sports = SportListField(min_length=1, required=False)
    seasonStart = serializers.DateField(source="season_start", required=False, allow_null=True)


class ChangeRoleSerializer(serializers.Serializer[None]):
    role = serializers.ChoiceField(ClubRole.choices, help_text="The owner role hands the club over.")


class MemberQuerySerializer(serializers.Serializer[None]):
    search = serializers.CharField(max_length=CLUB_NAME_MAX_LENGTH, required=False, allow_blank=True)


class JoinClubSerializer(serializers.Serializer[None]):
    inviteCode = serializers.CharField(
        source="invite_code", max_length=32, help_text="Case, spaces and dashes are ignored."
    )


class ClubSummarySerializer(serializers.Serializer[Club]):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(ClubKind.choices)
    name = serializers.CharField()
    sports = SportListField()
    logoUrl = serializers.ImageField(source="logo", allow_null=True)
    memberCount = serializers.IntegerField(source="member_count")


class InviteSerializer(ClubSummarySerializer):
    hasJoined = serializers.BooleanField(source="has_joined")


class ClubSerializer(ClubSummarySerializer):
    inviteCode = serializers.CharField(source="invite_code")
    role = serializers.ChoiceField(ClubRole.choices)
    seasonStart = serializers.DateField(
        source="season_start", allow_null=True, help_text="Recurs each year. Null stands for 1 January."
    )
    createdAt = serializers.DateTimeField(source="created_at")


class ClubMemberSerializer(serializers.Serializer[ClubMembership]):
    user = PersonSerializer()
    role = serializers.ChoiceField(ClubRole.choices)
    joinedAt = serializers.DateTimeField(source="joined_at")
