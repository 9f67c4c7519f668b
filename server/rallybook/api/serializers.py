"""Serializers and fields that several subjects share."""

import unicodedata
import zoneinfo
from functools import cache
from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet
from django.db.models.functions import JSONArray
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from rallybook.accounts.models import User
from rallybook.api.ratings import RatingSummarySerializer
from rallybook.common.choices import Sport
from rallybook.ratings.display import get_visible_rating
from rallybook.ratings.models import SportRating
from rallybook.ratings.tiers import get_tier

_get_time_zones = cache(zoneinfo.available_timezones)


class NameField(serializers.CharField):
    """A single-line name. Runs of whitespace become one space; everything else is kept as typed."""

    default_error_messages = {"control_character": "Must not contain control characters."}

    def to_internal_value(self, data: str) -> str:
        name = " ".join(super().to_internal_value(data).split())
        if any(unicodedata.category(character) == "Cc" for character in name):
            self.fail("control_character")
        return name


class TimeZoneField(serializers.CharField):
    default_error_messages = {"unknown": "Must be an IANA time zone name, such as Europe/London."}

    def to_internal_value(self, data: str) -> str:
        time_zone = super().to_internal_value(data)
        if time_zone not in _get_time_zones():
            self.fail("unknown")
        return time_zone


@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$"})
class TimeOfDayField(serializers.TimeField):
    """A local time. OpenAPI's `time` format does not describe it, as that requires a UTC offset."""

    format = "%H:%M:%S"


class BoundedListField(serializers.ListField):
    """Checks `max_length` before the items. ListField validates every item first, however many there are."""

    def run_child_validation(self, data: list[Any]) -> list[Any]:
        if self.max_length is not None and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().run_child_validation(data)


class SportListField(BoundedListField):
    """A list of sports, with duplicates removed."""

    child = serializers.ChoiceField(Sport.choices)

    def __init__(self, *, source: str | None = None, min_length: int | None = None, required: bool = True) -> None:
        super().__init__(source=source, min_length=min_length, max_length=len(Sport), required=required)

    def to_internal_value(self, data: list[Any]) -> list[str]:
        return list(dict.fromkeys(super().to_internal_value(data)))


class PersonSerializer(serializers.Serializer[User]):
    """What any user may see of another."""

    id = serializers.UUIDField()
    displayName = serializers.CharField(source="display_name")
    photoUrl = serializers.ImageField(source="photo", allow_null=True)


@extend_schema_field(RatingSummarySerializer(many=True))
class RatingPairsField(serializers.Field[list[tuple[str, int]], Any, list[dict[str, object]], Any]):
    """Serialises [sport, rating] pairs without a model and a serializer for each, as a club has thousands."""

    def to_representation(self, value: list[tuple[str, int]]) -> list[dict[str, object]]:
        is_member = self.context["request"].user.is_member
        return [
            {"sport": sport, "rating": get_visible_rating(rating, is_member=is_member), "tier": get_tier(rating)}
            for sport, rating in value
        ]


class RatedPersonSerializer(PersonSerializer):
    """A person with a rating for each sport played. The queryset must pass through `annotate_rating_pairs`."""

    ratings = RatingPairsField(source="rating_pairs")


def annotate_rating_pairs(people: QuerySet[User]) -> QuerySet[User]:
    """Load only what RatedPersonSerializer reads, since building the rows is most of the cost of a long list."""
    pairs = SportRating.objects.filter(user=OuterRef("id")).values(pair=JSONArray("sport", "rating"))
    return people.only("display_name", "photo").annotate(rating_pairs=ArraySubquery(pairs))
