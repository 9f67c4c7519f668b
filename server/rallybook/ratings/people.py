from typing import TypedDict
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Q, QuerySet

from rallybook.accounts.models import User


class RatedPerson(TypedDict):
    """`sports` and `sport_ratings` are parallel lists, most played sport first."""

    id: UUID
    display_name: str
    photo: str
    sports: list[str]
    sport_ratings: list[int]


def get_rated_people(people: QuerySet[User]) -> QuerySet[User, RatedPerson]:
    """Return dicts, because building model instances would be most of the cost of a long list."""
    return people.values("id", "display_name", "photo").annotate(
        sports=_aggregate_ratings("sport"), sport_ratings=_aggregate_ratings("rating")
    )


def _aggregate_ratings(column: str) -> ArrayAgg:
    order = ("-ratings__matches_played", "ratings__sport")
    return ArrayAgg(f"ratings__{column}", filter=Q(ratings__isnull=False), order_by=order, default=[])
