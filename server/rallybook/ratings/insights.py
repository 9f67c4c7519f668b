"""Reads derived from ratings: standing in a club, and the members' history and win probability."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import accumulate
from operator import sub
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Max, Q, Sum

from rallybook.accounts.models import User
from rallybook.clubs.selectors import get_known_players, get_membership
from rallybook.common.errors import InvalidInputError, MembershipRequiredError
from rallybook.ratings.elo import INITIAL_RATING, PlayerRating, calculate_expected_score, calculate_rating_change
from rallybook.ratings.models import SportRating

HISTORY_MATCH_COUNT = 50
RECENT_PERIOD = timedelta(days=30)
_LEADERBOARD_ORDER = ("-rating", "-matches_played", "user__display_name", "user_id")


@dataclass(frozen=True)
class ClubStanding:
    sport: str
    rank: int
    player_count: int


@dataclass(frozen=True)
class RatingHistory:
    ratings: list[int]
    recent_change: int


@dataclass(frozen=True)
class SideForecast:
    win_probability: float
    change_on_win: int


@dataclass(frozen=True)
class Forecast:
    side_a: SideForecast
    side_b: SideForecast


def get_standings(viewer: User, player: User, club_id: UUID) -> list[ClubStanding]:
    """Return the player's rank among the club's rated players in each of their sports, most played first."""
    club = get_membership(viewer.id, club_id).club
    rankings = (
        SportRating.objects.filter(user__club_memberships__club=club, matches_played__gt=0)
        .values("sport")
        .annotate(
            user_ids=ArrayAgg("user_id", order_by=_LEADERBOARD_ORDER),
            own_match_count=Max("matches_played", filter=Q(user=player)),
        )
        .filter(own_match_count__gt=0)
        .order_by("-own_match_count", "sport")
    )
    return [ClubStanding(row["sport"], row["user_ids"].index(player.id) + 1, len(row["user_ids"])) for row in rankings]


def get_rating_history(viewer: User, player: User, sport: str, now: datetime) -> RatingHistory:
    """Return the rating before and after each of the player's latest rated matches, oldest first."""
    if not viewer.is_member:
        raise MembershipRequiredError
    current = player.ratings.filter(sport=sport).first()
    if current is None:
        return RatingHistory([], 0)
    ledger = player.rating_changes.filter(sport=sport)
    changes = ledger.order_by("-applied_at", "-id").values_list("change", flat=True)[:HISTORY_MATCH_COUNT]
    # Derived backwards from the current rating, because a correction leaves later `rating_before` values unchanged.
    ratings = list(accumulate(changes, sub, initial=current.rating))[::-1]
    recent_change = ledger.filter(applied_at__gte=now - RECENT_PERIOD).aggregate(total=Sum("change", default=0))
    return RatingHistory(ratings, recent_change["total"])


def get_forecast(viewer: User, sport: str, side_a_ids: Sequence[UUID], side_b_ids: Sequence[UUID]) -> Forecast:
    if not viewer.is_member:
        raise MembershipRequiredError
    player_ids = [*side_a_ids, *side_b_ids]
    known_ids = set(get_known_players(viewer).filter(id__in=player_ids).values_list("id", flat=True))
    for field, side_ids in (("sideA", side_a_ids), ("sideB", side_b_ids)):
        if not known_ids.issuperset(side_ids):
            raise InvalidInputError(fields={field: ["Must name only the caller, their friends and their club mates."]})

    rows = SportRating.objects.filter(user_id__in=player_ids, sport=sport)
    ratings = {row.user_id: PlayerRating(row.rating, row.matches_played) for row in rows}
    side_a, side_b = (
        [ratings.get(player_id, PlayerRating(INITIAL_RATING, 0)) for player_id in side_ids]
        for side_ids in (side_a_ids, side_b_ids)
    )
    return Forecast(_forecast_side(side_a, side_b), _forecast_side(side_b, side_a))


def _forecast_side(side: Sequence[PlayerRating], opponents: Sequence[PlayerRating]) -> SideForecast:
    return SideForecast(
        round(calculate_expected_score(side, opponents), 2), calculate_rating_change(side, opponents, is_winner=True)
    )
