"""A tournament is locked after any match and its players, and before its own entrants and fixtures are read."""

from uuid import UUID

from rallybook.accounts.models import User
from rallybook.clubs.errors import OrganiserRequiredError
from rallybook.clubs.selectors import is_organiser
from rallybook.common.errors import NotFoundError
from rallybook.tournaments.models import Tournament
from rallybook.tournaments.selectors import get_visible_tournaments


def lock_visible_tournament(*, user: User, tournament_id: UUID) -> Tournament:
    tournament = get_visible_tournaments(user).select_for_update(of=["self"]).filter(id=tournament_id).first()
    if tournament is None:
        raise NotFoundError
    return tournament


def lock_managed_tournament(*, user: User, tournament_id: UUID) -> Tournament:
    tournament = lock_visible_tournament(user=user, tournament_id=tournament_id)
    if not is_organiser(user.id, tournament.club_id):
        raise OrganiserRequiredError
    return tournament
