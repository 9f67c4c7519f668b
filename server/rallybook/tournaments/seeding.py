"""The seeding of a tournament that is not drawn yet."""

from collections.abc import Sequence
from math import inf
from statistics import fmean
from uuid import UUID

from rallybook.ratings.elo import INITIAL_RATING
from rallybook.ratings.models import SportRating
from rallybook.tournaments.errors import EntrantsChangedError
from rallybook.tournaments.models import Entrant, Tournament


def seed_entrants(tournament: Tournament, entrants: Sequence[Entrant]) -> list[Entrant]:
    """Order and number `entrants` in memory: the organiser's order, or else by mean rating with guests last."""
    user_ids = [user_id for entrant in entrants for user_id in entrant.user_ids]
    sport_ratings = SportRating.objects.filter(sport=tournament.sport, user_id__in=user_ids)
    ratings = dict(sport_ratings.values_list("user_id", "rating"))
    means: dict[Entrant, float] = {}
    for entrant in entrants:
        if entrant.user_ids:
            means[entrant] = fmean(ratings.get(user_id, INITIAL_RATING) for user_id in entrant.user_ids)
            entrant.mean_rating = round(means[entrant])
    if tournament.is_seeded_manually:
        return _number_entrants(entrants)
    return _number_entrants(sorted(entrants, key=lambda entrant: -means.get(entrant, -inf)))


def order_entrants(entrants: Sequence[Entrant], entrant_ids: Sequence[UUID]) -> list[Entrant]:
    """Order and number `entrants` in memory as in `entrant_ids`, which must list exactly those entrants."""
    entrants_by_id = {entrant.id: entrant for entrant in entrants}
    if sorted(entrant_ids) != sorted(entrants_by_id):
        raise EntrantsChangedError
    return _number_entrants([entrants_by_id[entrant_id] for entrant_id in entrant_ids])


def _number_entrants(entrants: Sequence[Entrant]) -> list[Entrant]:
    for seed, entrant in enumerate(entrants, start=1):
        entrant.seed = seed
    return list(entrants)
