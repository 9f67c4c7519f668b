"""The parts of a match's setup, which fixtures, ladders and tournaments also accept."""

from rest_framework import serializers

from rallybook.accounts.models import DISPLAY_NAME_MAX_LENGTH
from rallybook.api.matches.fields import Json
from rallybook.api.matches.scoring_serializers import ScoringOptionsField
from rallybook.api.serializers import NameField
from rallybook.common.choices import Sport
from rallybook.matches.choices import MatchFormat
from rallybook.matches.formats import SIDE_SIZES, get_formats, get_options_kind
from rallybook.matches.sync_request import PlayerRef

MAX_SIDE_SIZE = max(SIDE_SIZES[MatchFormat.TEAM])


class PlayerRefSerializer(serializers.Serializer[PlayerRef]):
    """A registered player or a guest: exactly one of the two fields."""

    userId = serializers.UUIDField(source="user_id", required=False)
    guestName = NameField(source="guest_name", max_length=DISPLAY_NAME_MAX_LENGTH, required=False)

    def validate(self, attrs: Json) -> PlayerRef:
        if len(attrs) != 1:
            raise serializers.ValidationError("Must have exactly one of userId and guestName.")
        return PlayerRef(**attrs)


def build_side_field(source: str) -> serializers.ListSerializer[PlayerRef]:
    return serializers.ListSerializer(child=PlayerRefSerializer(), source=source, max_length=MAX_SIDE_SIZE)


def check_options_kind(sport: str, options: Json) -> None:
    expected_kind = get_options_kind(sport)
    if options["kind"] != expected_kind:
        raise serializers.ValidationError({"options": {"kind": [f"Must be {expected_kind} for {sport}."]}})


class MatchRulesSerializer(serializers.Serializer[Json]):
    """A sport with a format and options that fit it."""

    sport = serializers.ChoiceField(Sport.choices)
    format = serializers.ChoiceField(MatchFormat.choices)
    options = ScoringOptionsField()

    def validate(self, attrs: Json) -> Json:
        formats = get_formats(attrs["sport"])
        if attrs["format"] not in formats:
            raise serializers.ValidationError({"format": [f"Must be {' or '.join(formats)} for {attrs['sport']}."]})
        check_options_kind(attrs["sport"], attrs["options"])
        return attrs


class MatchSetupSerializer(MatchRulesSerializer):
    """Adds two sides of the format's size, in which no registered player appears twice."""

    sideA = build_side_field("side_a")
    sideB = build_side_field("side_b")

    def validate(self, attrs: Json) -> Json:
        attrs = super().validate(attrs)
        sizes = SIDE_SIZES[attrs["format"]]
        user_ids = set()
        for field_name, players in (("sideA", attrs["side_a"]), ("sideB", attrs["side_b"])):
            if len(players) not in sizes:
                expected_size = f"{sizes[0]} to {sizes[-1]}" if len(sizes) > 1 else sizes[0]
                message = f"The player count must be {expected_size} in format {attrs['format']}."
                raise serializers.ValidationError({field_name: [message]})
            for index, player in enumerate(players):
                if player.user_id and player.user_id in user_ids:
                    error = {str(index): {"userId": ["The player is already in the match."]}}
                    raise serializers.ValidationError({field_name: error})
                user_ids.add(player.user_id)
        return attrs
