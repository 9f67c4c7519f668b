"""Who is in a tournament, and in which order."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from rallybook.accounts.models import User
from rallybook.clubs.errors import OrganiserRequiredError
from rallybook.clubs.selectors import get_available_player_ids, get_member_ids, is_organiser
from rallybook.common.errors import InvalidInputError, NotFoundError
from rallybook.matches.choices import MatchFormat
from rallybook.matches.errors import PlayerUnavailableError
from rallybook.matches.formats import SIDE_SIZES
from rallybook.matches.sync_request import PlayerRef
from rallybook.notifications.services import Param, Subject, notify_users
from rallybook.tournaments.errors import (
    AlreadyEnteredError,
    DrawNotPublishedError,
    DrawPublishedError,
    TournamentFullError,
)
from rallybook.tournaments.models import MAX_ENTRANT_COUNT, Entrant, EntrantPlayer, Tournament, TournamentStatus
from rallybook.tournaments.notifications import ENTERED, WITHDRAWN, notify_entrants, publish_tournament_change
from rallybook.tournaments.seeding import order_entrants
from rallybook.tournaments.selectors import get_entrants
from rallybook.tournaments.services.locks import lock_managed_tournament, lock_visible_tournament
from rallybook.tournaments.services.progression import apply_withdrawal

Sides = Sequence[Sequence[PlayerRef]]


@transaction.atomic
def add_entrants(*, user: User, tournament_id: UUID, sides: Sides) -> None:
    """An organiser adds anyone in the club, or guests. A member adds only a side that includes themselves."""
    tournament = lock_visible_tournament(user=user, tournament_id=tournament_id)
    is_self_entry = all(PlayerRef(user_id=user.id) in side for side in sides)
    if not is_self_entry and not is_organiser(user.id, tournament.club_id):
        raise OrganiserRequiredError
    if tournament.is_drawn:
        raise DrawPublishedError
    create_entrants(tournament=tournament, user=user, sides=sides)


def create_entrants(*, tournament: Tournament, user: User, sides: Sides) -> None:
    """Append `sides` to a locked or new tournament: all of them, or none."""
    existing = get_entrants(tournament)
    if len(existing) + len(sides) > MAX_ENTRANT_COUNT:
        raise TournamentFullError
    _check_side_sizes(tournament, sides)
    _check_availability(tournament, user, sides)
    _check_duplicates(existing, sides)

    first_seed = existing[-1].seed + 1 if existing else 1
    entrants = Entrant.objects.bulk_create(
        Entrant(tournament=tournament, seed=first_seed + index) for index in range(len(sides))
    )
    players = EntrantPlayer.objects.bulk_create(
        EntrantPlayer(entrant=entrant, position=position, user_id=player.user_id, guest_name=player.guest_name)
        for entrant, side in zip(entrants, sides, strict=True)
        for position, player in enumerate(side)
    )
    # Members cannot see a draft; they hear of it when the draw is published.
    if tournament.status == TournamentStatus.OPEN:
        params: dict[str, Param] = {"name": user, "tournament": tournament.name}
        user_ids = {player.user_id for player in players if player.user_id} - {user.id}
        notify_users(user_ids, ENTERED, params, Subject("tournament", tournament.id))
    publish_tournament_change(tournament)


@transaction.atomic
def remove_entrant(*, user: User, tournament_id: UUID, entrant_id: UUID) -> None:
    tournament, entrant = _lock_own_entrant(user, tournament_id, entrant_id)
    if tournament.is_drawn:
        raise DrawPublishedError
    _withdraw_or_delete_entrant(tournament, entrant)


@transaction.atomic
def withdraw_entrant(*, user: User, tournament_id: UUID, entrant_id: UUID) -> None:
    """Turn the entrant's remaining fixtures into walkovers. A repeat changes nothing."""
    tournament, entrant = _lock_own_entrant(user, tournament_id, entrant_id)
    if not tournament.is_drawn:
        raise DrawNotPublishedError
    _withdraw_or_delete_entrant(tournament, entrant)


@transaction.atomic
def reorder_entrants(*, user: User, tournament_id: UUID, entrant_ids: Sequence[UUID] | None) -> None:
    """Seed in the order of `entrant_ids`, or by rating again if it is None."""
    tournament = lock_managed_tournament(user=user, tournament_id=tournament_id)
    if tournament.is_drawn:
        raise DrawPublishedError
    if entrant_ids is not None:
        Entrant.objects.bulk_update(order_entrants(list(tournament.entrants.all()), entrant_ids), ["seed"])
    tournament.is_seeded_manually = entrant_ids is not None
    tournament.save()
    publish_tournament_change(tournament)


def remove_player_from_tournaments(*, user_id: UUID, club_id: UUID) -> None:
    """Take a player who leaves the club, or deletes the account, out of its unfinished tournaments.

    A team carries on without them. A single player or a pair is removed, or withdrawn once the draw is published.
    """
    entries = EntrantPlayer.objects.filter(user_id=user_id)
    tournaments = Tournament.objects.filter(club_id=club_id, id__in=entries.values("entrant__tournament"))
    for tournament in tournaments.exclude(status=TournamentStatus.COMPLETE).select_for_update().order_by("id"):
        for entrant in tournament.entrants.filter(roster__user_id=user_id):
            if tournament.format == MatchFormat.TEAM and len(entrant.players) > 1:
                entries.filter(entrant=entrant).delete()
                publish_tournament_change(tournament)
            else:
                _withdraw_or_delete_entrant(tournament, entrant)


def _withdraw_or_delete_entrant(tournament: Tournament, entrant: Entrant) -> None:
    if entrant.is_withdrawn or tournament.status == TournamentStatus.COMPLETE:
        return
    if tournament.status != TournamentStatus.DRAFT:
        notify_entrants(tournament, [entrant], WITHDRAWN)
    if tournament.is_drawn:
        apply_withdrawal(tournament, entrant)
    else:
        entrant.delete()
        publish_tournament_change(tournament)


def _lock_own_entrant(user: User, tournament_id: UUID, entrant_id: UUID) -> tuple[Tournament, Entrant]:
    """Return an entrant that `user` plays in or organises."""
    tournament = lock_visible_tournament(user=user, tournament_id=tournament_id)
    entrant = tournament.entrants.filter(id=entrant_id).first()
    if entrant is None:
        raise NotFoundError
    if user.id not in entrant.user_ids and not is_organiser(user.id, tournament.club_id):
        raise OrganiserRequiredError
    return tournament, entrant


def _check_side_sizes(tournament: Tournament, sides: Sides) -> None:
    sizes = SIDE_SIZES[tournament.format]
    message = f"The player count must be from {sizes[0]} to {sizes[-1]} in format {tournament.format}."
    if fields := {f"entrants.{index}": [message] for index, side in enumerate(sides) if len(side) not in sizes}:
        raise InvalidInputError(fields=fields)


def _check_availability(tournament: Tournament, user: User, sides: Sides) -> None:
    paths = {
        player.user_id: f"entrants.{index}.{position}.userId"
        for index, side in enumerate(sides)
        for position, player in enumerate(side)
        if player.user_id
    }
    available_ids = get_member_ids(tournament.club_id, paths)
    # A block does not keep anyone out of a club's event, but it does stop a member from naming them as a partner.
    if not is_organiser(user.id, tournament.club_id):
        available_ids = get_available_player_ids(user, available_ids)
    if refused_ids := paths.keys() - available_ids:
        raise PlayerUnavailableError(
            fields={paths[user_id]: ["Must be a member of the club."] for user_id in refused_ids}
        )


def _check_duplicates(existing: Sequence[Entrant], sides: Sides) -> None:
    seen_keys = {key for entrant in existing for key in _get_identity_keys(entrant.players)}
    for index, side in enumerate(sides):
        for key in _get_identity_keys(side):
            if key in seen_keys:
                raise AlreadyEnteredError(fields={f"entrants.{index}": ["Is already entered."]})
            seen_keys.add(key)


def _get_identity_keys(players: Sequence[PlayerRef | EntrantPlayer]) -> list[UUID | frozenset[str]]:
    """A side is identified by each registered player, or by all its names if it has only guests."""
    user_ids: list[UUID | frozenset[str]] = [player.user_id for player in players if player.user_id]
    return user_ids or [frozenset(player.guest_name.casefold() for player in players)]
