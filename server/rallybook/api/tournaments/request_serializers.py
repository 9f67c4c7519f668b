from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from rallybook.api.creation import build_client_id_field
from rallybook.api.matches.fields import Json
from rallybook.api.matches.setup_serializers import MAX_SIDE_SIZE, MatchRulesSerializer, PlayerRefSerializer
from rallybook.api.serializers import BoundedListField, NameField, TimeOfDayField, TimeZoneField
from rallybook.common.choices import Side
from rallybook.matches.sync_request import PlayerRef
from rallybook.tournaments.models import (
    MAX_ENTRANT_COUNT,
    MIN_ENTRANT_COUNT,
    TOURNAMENT_NAME_MAX_LENGTH,
    TournamentType,
)

MAX_COURT_COUNT = 32
# Keeps the date arithmetic of the longest schedule inside the range of `datetime`.
_TIME_BOUNDS = [
    MinValueValidator(datetime(2000, 1, 1, tzinfo=UTC)),
    MaxValueValidator(datetime(2100, 1, 1, tzinfo=UTC)),
]


def build_entrants_field(*, min_length: int, required: bool) -> BoundedListField:
    side = serializers.ListSerializer[PlayerRef](child=PlayerRefSerializer(), max_length=MAX_SIDE_SIZE)
    return BoundedListField(
        child=side, source="sides", min_length=min_length, max_length=MAX_ENTRANT_COUNT, required=required
    )


def build_entrant_ids_field(*, required: bool, allow_null: bool, help_text: str) -> BoundedListField:
    return BoundedListField(
        child=serializers.UUIDField(),
        source="entrant_ids",
        max_length=MAX_ENTRANT_COUNT,
        required=required,
        allow_null=allow_null,
        help_text=help_text,
    )


class TournamentSetupSerializer(MatchRulesSerializer):
    name = NameField(min_length=2, max_length=TOURNAMENT_NAME_MAX_LENGTH)
    type = serializers.ChoiceField(TournamentType.choices)
    startsAt = serializers.DateTimeField(source="starts_at", validators=_TIME_BOUNDS)
    endsOn = serializers.DateField(source="ends_on", allow_null=True, default=None, help_text="The last day of play.")
    timeZone = TimeZoneField(source="time_zone", required=False, help_text="The caller's by default.")
    dailyStartTime = TimeOfDayField(source="daily_start_time", required=False, help_text="09:00 by default.")
    dailyEndTime = TimeOfDayField(source="daily_end_time", required=False, help_text="21:00 by default.")
    courtCount = serializers.IntegerField(source="court_count", min_value=1, max_value=MAX_COURT_COUNT, default=2)
    slotMinutes = serializers.IntegerField(source="slot_minutes", min_value=10, max_value=240, default=60)

    def validate(self, attrs: Json) -> Json:
        defaults = {
            "time_zone": self.context["request"].user.time_zone,
            "daily_start_time": time(9),
            "daily_end_time": time(21),
        }
        setup = defaults | super().validate(attrs)
        opens_at, closes_at = (datetime.combine(date.min, setup[key]) for key in ("daily_start_time", "daily_end_time"))
        if closes_at - opens_at < timedelta(minutes=setup["slot_minutes"]):
            raise serializers.ValidationError({"dailyEndTime": ["Must be at least slotMinutes after dailyStartTime."]})
        if setup["ends_on"] and setup["ends_on"] < setup["starts_at"].astimezone(ZoneInfo(setup["time_zone"])).date():
            raise serializers.ValidationError({"endsOn": ["Must not be before startsAt."]})
        return setup


class CreateTournamentSerializer(TournamentSetupSerializer):
    """Leave `entrants` out to add them later, or to let members enter themselves."""

    id = build_client_id_field("tournament_id")
    groupId = serializers.UUIDField(source="club_id")
    entrants = build_entrants_field(min_length=MIN_ENTRANT_COUNT, required=False)


class TournamentListQuerySerializer(serializers.Serializer[Json]):
    groupId = serializers.UUIDField(source="club_id")


class AddEntrantsSerializer(serializers.Serializer[Json]):
    entrants = build_entrants_field(min_length=1, required=True)


class SeedingSerializer(serializers.Serializer[Json]):
    entrantIds = build_entrant_ids_field(
        required=True, allow_null=True, help_text="Top seed first; null for by rating."
    )


class PublishDrawSerializer(serializers.Serializer[Json]):
    entrantIds = build_entrant_ids_field(required=False, allow_null=False, help_text="The previewed seeding.")


class WalkoverSerializer(serializers.Serializer[Json]):
    absentSides = BoundedListField(
        child=serializers.ChoiceField(Side.choices), source="absent_sides", max_length=2, help_text="Empty to cancel."
    )


class FixtureSlotSerializer(serializers.Serializer[Json]):
    scheduledAt = serializers.DateTimeField(source="scheduled_at", validators=_TIME_BOUNDS)
    court = serializers.IntegerField(min_value=1, max_value=MAX_COURT_COUNT)
    swapFixtureId = serializers.UUIDField(
        source="swap_fixture_id", required=False, help_text="The fixture in that slot, which then takes this one's."
    )
