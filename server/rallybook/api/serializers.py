"""Serializers and fields that several subjects share."""

import unicodedata
import zoneinfo
from functools import cache
from typing import Any

from django.db.models import Prefetch, QuerySet
from rest_framework import serializers

from rallybook.accounts.models import User
from rallybook.api.ratings import RatingSummarySerializer
from rallybook.common.choices import Sport
from rallybook.ratings.models import SportRating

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


class SportListField(serializers.ListField):
    """A list of sports, with duplicates removed."""

    child = serializers.ChoiceField(Sport.choices)

    def to_internal_value(self, data: list[Any]) -> list[str]:
        return list(dict.fromkeys(super().to_internal_value(data)))


class PersonSerializer(serializers.Serializer[User]):
    """What any user may see of another."""

    id = serializers.UUIDField()
    displayName = serializers.CharField(source="display_name")
    photoUrl = serializers.ImageField(source="photo", allow_null=True)


class RatedPersonSerializer(PersonSerializer):
    """A person with a rating for each sport played. The queryset must pass through `prefetch_rated_people`."""

    ratings = RatingSummarySerializer(source="rating_summaries", many=True)


def prefetch_rated_people(people: QuerySet[User]) -> QuerySet[User]:
    """Load only what RatedPersonSerializer reads, since building the rows is most of the cost of a long list."""
    ratings = SportRating.objects.only("user_id", "sport", "rating")
    return people.only("display_name", "photo").prefetch_related(Prefetch("ratings", ratings, "rating_summaries"))
