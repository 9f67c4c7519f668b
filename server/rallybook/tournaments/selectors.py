from collections.abc import Collection
from itertools import groupby
from operator import attrgetter
from uuid import UUID

from django.db.models import Case, Count, Exists, OuterRef, Q, QuerySet, Subquery, When
from django.db.models.functions import Coalesce

from rallybook.accounts.models import User
from rallybook.clubs.errors import OrganiserRequiredError
from rallybook.clubs.models import ORGANISER_ROLES, ClubMembership
from rallybook.clubs.selectors import get_club, is_organiser
from rallybook.common.errors import NotFoundError
from rallybook.matches.models import PLAYER_FIELDS
from rallybook.tournaments.models import Entrant, EntrantPlayer, Tournament, TournamentStatus

_ROSTER_FIELDS = (*PLAYER_FIELDS, "entrant__tournament", "entrant__seed", "entrant__is_withdrawn")
_STATUS_ORDER = (TournamentStatus.RUNNING, TournamentStatus.OPEN, TournamentStatus.DRAFT, TournamentStatus.COMPLETE)


def get_visible_tournaments(user: User) -> QuerySet[Tournament]:
    """Return the tournaments of the user's clubs, annotated with `can_manage`. Only organisers see a draft."""
    can_manage = Exists(ClubMembership.objects.filter(club=OuterRef("club"), user=user, role__in=ORGANISER_ROLES))
    return (
        Tournament.objects.filter(club__memberships__user=user)
        .annotate(can_manage=can_manage)
        .filter(Q(can_manage=True) | ~Q(status=TournamentStatus.DRAFT))
    )


def get_tournament(user: User, tournament_id: UUID) -> Tournament:
    """Return a tournament that `user` may see, annotated like a summary, or raise NotFoundError."""
    tournament = _get_summaries(user).filter(id=tournament_id).first()
    if tournament is None:
        raise NotFoundError
    return tournament


def get_managed_tournament(user: User, tournament_id: UUID) -> Tournament:
    tournament = get_tournament(user, tournament_id)
    if not is_organiser(user.id, tournament.club_id):
        raise OrganiserRequiredError
    return tournament


def get_public_tournament(public_token: str) -> Tournament:
    """Return the tournament whose public link holds `public_token`, or raise NotFoundError."""
    tournament = Tournament.objects.filter(public_token=public_token).first()
    if tournament is None:
        raise NotFoundError
    return tournament


def get_club_tournaments(user: User, club_id: UUID) -> QuerySet[Tournament]:
    """Return summaries by status, then latest start first, or raise NotFoundError unless `user` belongs to the club."""
    status_index = Case(*(When(status=status, then=index) for index, status in enumerate(_STATUS_ORDER)))
    return (
        _get_summaries(user)
        .filter(club=get_club(user, club_id))
        .annotate(status_index=status_index)
        .order_by("status_index", "-starts_at", "id")
    )


def get_running_tournaments(user: User) -> QuerySet[Tournament]:
    """Return summaries of the running tournaments that `user` plays in or organises."""
    return _get_summaries(user).filter(Q(is_entered=True) | Q(can_manage=True), status=TournamentStatus.RUNNING)


def get_entrants(tournament: Tournament, seeds: Collection[int] | None = None) -> list[Entrant]:
    """Return the entrants, or those with one of `seeds`, by stored seed and with their players."""
    players = EntrantPlayer.objects.filter(entrant__tournament=tournament)
    if seeds is not None:
        players = players.filter(entrant__seed__in=seeds)
    players = players.select_related("entrant", "user").only(*_ROSTER_FIELDS).order_by("entrant__seed", "position")
    entrants = []
    for entrant, roster in groupby(players, key=attrgetter("entrant")):
        entrant.players = list(roster)
        entrants.append(entrant)
    return entrants


def _get_summaries(user: User) -> QuerySet[Tournament]:
    """Add the `entrant_count`, and whether `user` `is_entered`."""
    entrants = Entrant.objects.filter(tournament=OuterRef("id"))
    entrant_count = entrants.values("tournament").annotate(count=Count("*")).values("count")
    return (
        get_visible_tournaments(user)
        .annotate(
            entrant_count=Coalesce(Subquery(entrant_count), 0),
            is_entered=Exists(entrants.filter(roster__user=user, is_withdrawn=False)),
        )
        .order_by("-starts_at", "id")
    )
