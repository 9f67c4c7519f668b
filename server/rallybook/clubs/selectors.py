from collections.abc import Iterable
from datetime import date, timedelta
from uuid import UUID

from django.db.models import Count, Exists, F, OuterRef, QuerySet, Subquery

from rallybook.accounts.models import User
from rallybook.clubs.errors import InviteNotFoundError, OrganiserRequiredError, OwnerRequiredError
from rallybook.clubs.models import ORGANISER_ROLES, Block, Club, ClubMembership, ClubRole, Friendship
from rallybook.common.codes import normalize_code
from rallybook.common.errors import NotFoundError


def get_clubs(user: User) -> QuerySet[Club]:
    """Return the user's clubs and groups by name, annotated with the user's `role` and the `member_count`."""
    return (
        Club.objects.filter(memberships__user=user)
        .annotate(role=F("memberships__role"), member_count=_count_members())
        .order_by("name", "id")
    )


def get_club(user: User, club_id: UUID) -> Club:
    """Return one of `get_clubs(user)`, or raise NotFoundError."""
    club = get_clubs(user).filter(id=club_id).first()
    if club is None:
        raise NotFoundError
    return club


def get_membership(user_id: UUID, club_id: UUID) -> ClubMembership:
    """Return the membership with its club, or raise NotFoundError."""
    membership = ClubMembership.objects.select_related("club").filter(club_id=club_id, user_id=user_id).first()
    if membership is None:
        raise NotFoundError
    return membership


def get_managed_club(user: User, club_id: UUID) -> Club:
    """Return a club of which `user` is an organiser or the owner."""
    membership = get_membership(user.id, club_id)
    if membership.role not in ORGANISER_ROLES:
        raise OrganiserRequiredError
    return membership.club


def get_owned_club(user: User, club_id: UUID) -> Club:
    membership = get_membership(user.id, club_id)
    if membership.role != ClubRole.OWNER:
        raise OwnerRequiredError
    return membership.club


def get_organiser_ids(club_id: UUID) -> set[UUID]:
    """Return the ids of the organisers and the owner."""
    memberships = ClubMembership.objects.filter(club_id=club_id, role__in=ORGANISER_ROLES)
    return set(memberships.values_list("user_id", flat=True))


def is_organiser(user_id: UUID, club_id: UUID) -> bool:
    return ClubMembership.objects.filter(club_id=club_id, user_id=user_id, role__in=ORGANISER_ROLES).exists()


def get_invited_club(user: User, invite_code: str) -> Club:
    """Return the club of `invite_code`, annotated with its `member_count` and whether `user` `has_joined`."""
    has_joined = Exists(ClubMembership.objects.filter(club=OuterRef("id"), user=user))
    clubs = Club.objects.annotate(member_count=_count_members(), has_joined=has_joined)
    club = clubs.filter(invite_code=normalize_code(invite_code)).first()
    if club is None:
        raise InviteNotFoundError
    return club


def get_club_members(user: User, club_id: UUID, search: str = "") -> QuerySet[ClubMembership]:
    """Return the club's memberships by display name, or raise NotFoundError unless `user` belongs to the club."""
    return (
        ClubMembership.objects.filter(club=get_membership(user.id, club_id).club, user__display_name__icontains=search)
        .select_related("user")
        .annotate(display_name=F("user__display_name"))
        .order_by("display_name", "id")
    )


def get_member_ids(club_id: UUID, candidate_ids: Iterable[UUID]) -> set[UUID]:
    """Return those of `candidate_ids` that belong to the club, whoever has blocked whom."""
    memberships = ClubMembership.objects.filter(club_id=club_id, user_id__in=candidate_ids)
    return set(memberships.values_list("user_id", flat=True))


def get_season_start(club: Club | None, today: date) -> date:
    """Return the first day of the season that contains `today`. Without a club, a season is a calendar year."""
    start = club.season_start if club and club.season_start else date(today.year, 1, 1)
    # Counting from the first of the month moves 29 February to 1 March in a common year.
    this_year, last_year = (
        date(year, start.month, 1) + timedelta(days=start.day - 1) for year in (today.year, today.year - 1)
    )
    return this_year if this_year <= today else last_year


def get_known_players(user: User) -> QuerySet[User]:
    """Return `user`, their friends and their club mates, by display name."""
    club_ids = ClubMembership.objects.filter(user=user).values("club_id")
    club_mate_ids = ClubMembership.objects.filter(club_id__in=club_ids).values("user_id")
    friend_ids = Friendship.objects.filter(user=user).values("friend_id")
    # A UNION keeps the lookup on indexes, where an OR would scan every user.
    player_ids = User.objects.filter(id=user.id).values("id").union(club_mate_ids, friend_ids)
    return User.objects.filter(id__in=player_ids).order_by("display_name", "id")


def get_available_players(user: User) -> QuerySet[User]:
    """Return everyone whom `user` may name in a match or challenge: the known players, less a block either way."""
    return exclude_blocks(get_known_players(user), user)


def get_available_player_ids(user: User, candidate_ids: Iterable[UUID]) -> set[UUID]:
    """Return those of `candidate_ids` that are in `get_available_players(user)`."""
    return set(get_available_players(user).filter(id__in=candidate_ids).order_by().values_list("id", flat=True))


def exclude_blocks(players: QuerySet[User], user: User) -> QuerySet[User]:
    """Remove from `players` those whom `user` has blocked and those who have blocked `user`."""
    blocked_ids = Block.objects.filter(blocker=user).values("blocked_id")
    blocker_ids = Block.objects.filter(blocked=user).values("blocker_id")
    return players.exclude(id__in=blocked_ids.union(blocker_ids))


def _count_members() -> Subquery:
    memberships = ClubMembership.objects.filter(club=OuterRef("id"))
    return Subquery(memberships.values("club").annotate(count=Count("*")).values("count"))
