"""Serializers and fields that several subjects share."""

import unicodedata
import zoneinfo
from functools import cache, cached_property
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from rallybook.accounts.models import User
from rallybook.api.images import build_image_url
from rallybook.api.ratings import RatingSummarySerializer
from rallybook.common.choices import Sport
from rallybook.ratings.display import get_visible_rating
from rallybook.ratings.people import RatedPerson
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


class RatedPersonSerializer(serializers.Serializer[RatedPerson]):
    """A person with a rating for each sport played."""

    id = serializers.UUIDField()
    displayName = serializers.CharField()
    photoUrl = serializers.ImageField(allow_null=True)
    ratings = RatingSummarySerializer(many=True)

    def to_representation(self, instance: RatedPerson) -> dict[str, object]:
        # For a club's thousands of ratings, running the fields above takes several times as long as building the dicts.
        return {
            "id": instance["id"],
            "displayName": instance["display_name"],
            "photoUrl": build_image_url(self.context["request"], instance["photo"]),
            "ratings": [
                {
                    "sport": sport,
                    "rating": get_visible_rating(rating, is_member=self._is_member),
                    "tier": get_tier(rating),
                }
                for sport, rating in zip(instance["sports"], instance["sport_ratings"], strict=True)
            ],
        }

    @cached_property
    def _is_member(self) -> bool:
        return bool(self.context["request"].user.is_member)
