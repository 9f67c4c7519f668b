from rest_framework import serializers

from rallybook.accounts.models import DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH, User
from rallybook.accounts.sign_in import CODE_DIGIT_COUNT, SignIn
from rallybook.api.ratings import RatingSerializer
from rallybook.api.serializers import NameField, PersonSerializer, SportListField, TimeZoneField
from rallybook.common.codes import normalize_code

EMAIL_MAX_LENGTH = 254


class RequestCodeSerializer(serializers.Serializer[None]):
    email = serializers.EmailField(max_length=EMAIL_MAX_LENGTH)


class VerifyCodeSerializer(RequestCodeSerializer):
    code = serializers.CharField(max_length=32, help_text="Six digits. Spaces and dashes are ignored.")

    def validate_code(self, typed_code: str) -> str:
        code = normalize_code(typed_code)
        if len(code) != CODE_DIGIT_COUNT or not code.isdecimal():
            raise serializers.ValidationError(f"Must have {CODE_DIGIT_COUNT} digits.")
        return code


class MeSerializer(PersonSerializer):
    ratings = RatingSerializer(many=True)
    homeSports = SportListField(source="home_sports")
    timeZone = serializers.CharField(source="time_zone")
    contactEmail = serializers.SerializerMethodField("get_contact_email")
    isMember = serializers.BooleanField(source="is_member")
    memberUntil = serializers.DateTimeField(source="member_until", allow_null=True)

    def get_contact_email(self, user: User) -> str | None:
        return user.contact_email or None


class SignInSerializer(serializers.Serializer[SignIn]):
    token = serializers.CharField()
    user = MeSerializer()


class UpdateMeSerializer(serializers.Serializer[None]):
    displayName = NameField(
        source="display_name", min_length=DISPLAY_NAME_MIN_LENGTH, max_length=DISPLAY_NAME_MAX_LENGTH, required=False
    )
    homeSports = SportListField(source="home_sports", required=False)
    timeZone = TimeZoneField(source="time_zone", required=False)
    contactEmail = serializers.EmailField(
        source="contact_email",
        max_length=EMAIL_MAX_LENGTH,
        required=False,
        allow_null=True,
        help_text="The sign-in address to opt in to mail, or null to opt out.",
    )
