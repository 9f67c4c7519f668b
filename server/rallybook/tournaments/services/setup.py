"""Creates, edits, opens, shares and deletes a tournament."""

import secrets
from collections.abc import Mapping, Sequence
from uuid import UUID, uuid4

from django.db import transaction

from rallybook.accounts.models import User
from rallybook.clubs.selectors import get_managed_club
from rallybook.common.errors import InvalidInputError
from rallybook.common.retries import find_created_row
from rallybook.matches.sync_request import PlayerRef
from rallybook.notifications.models import Notification
from rallybook.tournaments.errors import DrawPublishedError
from rallybook.tournaments.models import EntrantPlayer, Tournament, TournamentStatus
from rallybook.tournaments.notifications import publish_tournament_change
from rallybook.tournaments.services.entrants import create_entrants
from rallybook.tournaments.services.locks import lock_managed_tournament

_PUBLIC_TOKEN_BYTE_COUNT = 12


@transaction.atomic
def create_tournament(
    *,
    user: User,
    club_id: UUID,
    setup: Mapping[str, object],
    sides: Sequence[Sequence[PlayerRef]] = (),
    tournament_id: UUID | None = None,
) -> Tournament:
    """Create a draft. `setup` holds Tournament field values."""
    club = get_managed_club(user, club_id)
    if tournament := find_created_row(Tournament.objects.filter(club=club), tournament_id):
        return tournament
    tournament = Tournament.objects.create(id=tournament_id or uuid4(), club=club, **setup)
    create_entrants(tournament=tournament, user=user, sides=sides)
    return tournament


@transaction.atomic
def update_tournament(*, user: User, tournament_id: UUID, setup: Mapping[str, object]) -> None:
    tournament = lock_managed_tournament(user=user, tournament_id=tournament_id)
    if tournament.is_drawn:
        raise DrawPublishedError
    if setup["format"] != tournament.format and tournament.entrants.exists():
        raise InvalidInputError(fields={"format": ["Cannot change while the tournament has entrants."]})
    for field_name, value in setup.items():
        setattr(tournament, field_name, value)
    _save_tournament(tournament)


@transaction.atomic
def open_entries(*, user: User, tournament_id: UUID) -> None:
    """Show a draft to the club and let members enter themselves."""
    tournament = lock_managed_tournament(user=user, tournament_id=tournament_id)
    if tournament.is_drawn:
        raise DrawPublishedError
    tournament.status = TournamentStatus.OPEN
    _save_tournament(tournament)


@transaction.atomic
def enable_public_link(*, user: User, tournament_id: UUID) -> None:
    """A repeat keeps the current token."""
    tournament = lock_managed_tournament(user=user, tournament_id=tournament_id)
    tournament.public_token = tournament.public_token or secrets.token_urlsafe(_PUBLIC_TOKEN_BYTE_COUNT)
    _save_tournament(tournament)


@transaction.atomic
def revoke_public_link(*, user: User, tournament_id: UUID) -> None:
    """The token is discarded, so an old link stays dead when the link is enabled again."""
    tournament = lock_managed_tournament(user=user, tournament_id=tournament_id)
    tournament.public_token = None
    _save_tournament(tournament)


@transaction.atomic
def delete_tournament(*, user: User, tournament_id: UUID) -> None:
    """Its matches and their rating changes are kept."""
    tournament = lock_managed_tournament(user=user, tournament_id=tournament_id)
    player_ids = EntrantPlayer.objects.filter(entrant__tournament=tournament).values("user_id")
    Notification.objects.filter(user_id__in=player_ids, subject_id=tournament.id).delete()
    publish_tournament_change(tournament)
    tournament.delete()


def _save_tournament(tournament: Tournament) -> None:
    tournament.save()
    publish_tournament_change(tournament)
