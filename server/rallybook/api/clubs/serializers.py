from rest_framework import serializers

from rallybook.api.serializers import NameField, RatedPersonSerializer, SportListField
from rallybook.clubs.models import CLUB_NAME_MAX_LENGTH, CLUB_NAME_MIN_LENGTH, Club, ClubKind, ClubMembership, ClubRole


class CreateClubSerializer(serializers.Serializer[None]):
    kind = serializers.ChoiceField(ClubKind.choices)
    name = NameField(min_length=CLUB_NAME_MIN_LENGTH, max_length=CLUB_NAME_MAX_LENGTH)
    sports = SportListField(min_length=1)


class JoinClubSerializer(serializers.Serializer[None]):
    inviteCode = serializers.CharField(
        source="invite_code", max_length=32, help_text="Case, spaces and dashes are ignored."
    )


class ClubSerializer(serializers.Serializer[Club]):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(ClubKind.choices)
    name = serializers.CharField()
    sports = SportListField()
    inviteCode = serializers.CharField(source="invite_code")
    role = serializers.ChoiceField(ClubRole.choices)
    memberCount = serializers.IntegerField(source="member_count")
    createdAt = serializers.DateTimeField(source="created_at")


class ClubMemberSerializer(serializers.Serializer[ClubMembership]):
    user = RatedPersonSerializer()
    role = serializers.ChoiceField(ClubRole.choices)
    joinedAt = serializers.DateTimeField(source="joined_at")
