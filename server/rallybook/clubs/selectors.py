from collections.abc import Iterable
from uuid import UUID

from django.db.models import Count, F, OuterRef, QuerySet, Subquery

from rallybook.accounts.models import User
from rallybook.clubs.models import Club, ClubMembership
from rallybook.common.errors import NotFoundError


def get_clubs(user: User) -> QuerySet[Club]:
    """Return the user's clubs and groups by name, annotated with the user's `role` and the `member_count`."""
    memberships = ClubMembership.objects.filter(club=OuterRef("id"))
    member_count = memberships.values("club").annotate(count=Count("*")).values("count")
    return (
        Club.objects.filter(memberships__user=user)
        .annotate(role=F("memberships__role"), member_count=Subquery(member_count))
        .order_by("name", "id")
    )


def get_club(user: User, club_id: UUID) -> Club:
    """Return one of `get_clubs(user)`, or raise NotFoundError."""
    club = get_clubs(user).filter(id=club_id).first()
    if club is None:
        raise NotFoundError
    return club


def get_club_members(user: User, club_id: UUID) -> QuerySet[ClubMembership]:
    """Return the club's memberships by display name, or raise NotFoundError unless `user` belongs to the club."""
    return (
        ClubMembership.objects.filter(club=get_club(user, club_id))
        .select_related("user")
        .annotate(display_name=F("user__display_name"))
        .order_by("display_name", "id")
    )


def get_available_players(user: User) -> QuerySet[User]:
    """Return everyone whom `user` may name in a match or challenge, `user` included, by display name."""
    club_ids = ClubMembership.objects.filter(user=user).values("club_id")
    club_mate_ids = ClubMembership.objects.filter(club_id__in=club_ids).values("user_id")
    # A UNION keeps the lookup on indexes, where an OR would scan every user.
    player_ids = User.objects.filter(id=user.id).values("id").union(club_mate_ids)
    return User.objects.filter(id__in=player_ids).order_by("display_name", "id")


def get_available_player_ids(user: User, candidate_ids: Iterable[UUID]) -> set[UUID]:
    """Return those of `candidate_ids` that are in `get_available_players(user)`."""
    return set(get_available_players(user).filter(id__in=candidate_ids).order_by().values_list("id", flat=True))
