"""Ranks a club's members, or a user and their friends, in one sport. Only rated matches count."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Count, FilteredRelation, Func, OuterRef, Q, QuerySet, Subquery

from rallybook.accounts.models import User
from rallybook.clubs.models import Club, Friendship
from rallybook.clubs.selectors import get_membership, get_season_start
from rallybook.common.errors import MembershipRequiredError
from rallybook.matches.choices import Outcome
from rallybook.matches.models import Participant
from rallybook.ratings.elo import is_provisional
from rallybook.ratings.tiers import Tier, get_tier


class LeaderboardPeriod(models.TextChoices):
    ALL_TIME = "allTime"
    LAST_30_DAYS = "last30Days"
    SEASON = "season"


class LeaderboardSort(models.TextChoices):
    RATING = "rating"
    WIN_RATE = "winRate"
    MATCHES_PLAYED = "matchesPlayed"


@dataclass(slots=True)
class Standing:
    """`rank` is None without a rated match in the period, and `rating` is None without one ever."""

    user: User
    rank: int | None
    rating: int | None
    tier: Tier | None
    is_provisional: bool
    matches_played: int
    wins: int

    @property
    def losses(self) -> int:
        return self.matches_played - self.wins


@dataclass(frozen=True)
class LeaderboardPage:
    standings: list[Standing]
    own_standing: Standing
    ranked_count: int
    next_offset: int | None


@dataclass(slots=True)
class _Record:
    """Just what sorting needs, because a large club has thousands. `matches_played` and `wins` are of the period."""

    user_id: UUID
    rating: int
    lifetime_match_count: int
    matches_played: int
    wins: int


class _IntegerArray(Func):
    template = "ARRAY[%(expressions)s]"
    output_field = ArrayField(models.IntegerField())


PAGE_SIZE = 50

_SORT_KEYS: dict[str, Callable[[_Record], tuple[float, ...]]] = {
    LeaderboardSort.RATING: lambda record: (record.rating, record.matches_played),
    LeaderboardSort.WIN_RATE: lambda record: (
        record.wins / record.matches_played,
        record.matches_played,
        record.rating,
    ),
    LeaderboardSort.MATCHES_PLAYED: lambda record: (record.matches_played, record.rating),
}


def get_leaderboard_page(
    *,
    viewer: User,
    sport: str,
    now: datetime,
    club_id: UUID | None = None,
    period: str = LeaderboardPeriod.ALL_TIME,
    sort: str = LeaderboardSort.RATING,
    offset: int = 0,
) -> LeaderboardPage:
    """Return the ranked players, then the unranked by name. Without `club_id`, rank `viewer` and their friends."""
    club = get_membership(viewer.id, club_id).club if club_id else None
    if (period, sort) != (LeaderboardPeriod.ALL_TIME, LeaderboardSort.RATING) and not viewer.is_member:
        raise MembershipRequiredError

    records = _get_records(_get_players(viewer, club), sport, _get_period_start(period, viewer, club, now))
    # The sort is stable, so players who are level stay in name order.
    ranked = sorted((record for record in records if record.matches_played), key=_SORT_KEYS[sort], reverse=True)
    ordered = ranked + [record for record in records if not record.matches_played]

    indexes = range(len(ordered))[offset : offset + PAGE_SIZE]
    own_index = next(index for index, record in enumerate(ordered) if record.user_id == viewer.id)
    users = User.objects.only("display_name", "photo").in_bulk([ordered[index].user_id for index in indexes])
    return LeaderboardPage(
        standings=[
            _build_standing(user, ordered[index], index)
            for index in indexes
            if (user := users.get(ordered[index].user_id))
        ],
        own_standing=_build_standing(viewer, ordered[own_index], own_index),
        ranked_count=len(ranked),
        next_offset=indexes.stop if indexes.stop < len(ordered) else None,
    )


def _get_players(viewer: User, club: Club | None) -> QuerySet[User]:
    if club:
        return User.objects.filter(club_memberships__club=club)
    friend_ids = Friendship.objects.filter(user=viewer).values("friend_id")
    return User.objects.filter(id__in=User.objects.filter(id=viewer.id).values("id").union(friend_ids))


def _get_records(players: QuerySet[User], sport: str, period_start: datetime | None) -> list[_Record]:
    lifetime_counts = _IntegerArray("sport_rating__matches_played", "sport_rating__wins")
    rows = (
        players.annotate(
            sport_rating=FilteredRelation("ratings", condition=Q(ratings__sport=sport)),
            counts=_count_results(sport, period_start) if period_start else lifetime_counts,
        )
        .order_by("display_name", "id")
        .values_list("id", "sport_rating__rating", "sport_rating__matches_played", "counts")
    )
    records = []
    for user_id, rating, lifetime_match_count, counts in rows:
        matches_played, wins = counts or (0, 0)
        records.append(_Record(user_id, rating or 0, lifetime_match_count or 0, matches_played or 0, wins or 0))
    return records


def _get_period_start(period: str, viewer: User, club: Club | None, now: datetime) -> datetime | None:
    if period == LeaderboardPeriod.LAST_30_DAYS:
        return now - timedelta(days=30)
    if period == LeaderboardPeriod.SEASON:
        time_zone = ZoneInfo(viewer.time_zone)
        return datetime.combine(get_season_start(club, now.astimezone(time_zone).date()), time.min, time_zone)
    return None


def _count_results(sport: str, start: datetime) -> Subquery:
    """Select the outer user's [matches played, wins] since `start`, or NULL without a match."""
    results = Participant.objects.filter(user=OuterRef("id"), sport=sport, played_at__gte=start, is_rated=True)
    counts = _IntegerArray(Count("*"), Count("outcome", filter=Q(outcome=Outcome.WIN)))
    return Subquery(results.exclude(outcome="").values("user").annotate(counts=counts).values("counts"))


def _build_standing(user: User, record: _Record, index: int) -> Standing:
    is_rated = record.lifetime_match_count > 0
    return Standing(
        user=user,
        rank=index + 1 if record.matches_played else None,
        rating=record.rating if is_rated else None,
        tier=get_tier(record.rating) if is_rated else None,
        is_provisional=is_rated and is_provisional(record.lifetime_match_count),
        matches_played=record.matches_played,
        wins=record.wins,
    )
