"""What an organiser does to one fixture: walkovers and moves."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet

from rallybook.accounts.models import User
from rallybook.common.choices import Side
from rallybook.common.errors import InvalidInputError, NotFoundError
from rallybook.tournaments.errors import (
    CourtClashError,
    EntrantClashError,
    EntrantWithdrawnError,
    FixtureNotPlayableError,
    RoundOrderError,
)
from rallybook.tournaments.models import Tournament, TournamentFixture, build_seed_filter
from rallybook.tournaments.notifications import MATCH_MOVED, describe_slot, notify_entrants, publish_tournament_change
from rallybook.tournaments.pairings import get_feeder_keys, get_successor_key
from rallybook.tournaments.selectors import get_entrants
from rallybook.tournaments.services.locks import lock_managed_tournament
from rallybook.tournaments.services.progression import (
    award_walkover,
    finish_change,
    get_withdrawn_seeds,
    reopen_fixture,
)


@transaction.atomic
def set_walkover(*, user: User, tournament_id: UUID, fixture_id: UUID, absent_sides: Collection[str]) -> None:
    """Award, change or (with no `absent_sides`) cancel a walkover."""
    tournament, fixture = _lock_fixture(user, tournament_id, fixture_id)
    if fixture.match_id or not fixture.has_both_sides:
        raise FixtureNotPlayableError
    if get_withdrawn_seeds(tournament, fixture):
        raise EntrantWithdrawnError
    if absent_seeds := [seed for side, seed in zip(Side, fixture.seeds, strict=True) if side in absent_sides]:
        award_walkover(tournament, fixture, absent_seeds)
    else:
        reopen_fixture(tournament, fixture)
    finish_change(tournament)


@transaction.atomic
def move_fixture(
    *,
    user: User,
    tournament_id: UUID,
    fixture_id: UUID,
    scheduled_at: datetime,
    court: int,
    swap_fixture_id: UUID | None = None,
) -> None:
    """If the fixture `swap_fixture_id` holds the new slot, it takes the old one."""
    tournament, fixture = _lock_fixture(user, tournament_id, fixture_id)
    if fixture.winner or fixture.match_id:
        raise FixtureNotPlayableError
    if court > tournament.court_count:
        raise InvalidInputError(fields={"court": [f"Must be at most {tournament.court_count}."]})
    if (fixture.scheduled_at, fixture.court) == (scheduled_at, court):
        return
    moves = {fixture: (scheduled_at, court)}
    slot_holders = _get_unplayed_fixtures(tournament).filter(scheduled_at=scheduled_at, court=court)
    swapped = slot_holders.filter(id=swap_fixture_id).first() if swap_fixture_id else None
    if swapped and fixture.scheduled_at and fixture.court:
        moves[swapped] = (fixture.scheduled_at, fixture.court)
    # Both fixtures are stored before either is checked; a refusal rolls them back.
    for moved, slot in moves.items():
        moved.scheduled_at, moved.court = slot
        moved.save()
    for moved, slot in moves.items():
        _check_slot(tournament, moved, *slot)
        entrants = get_entrants(tournament, moved.seeds)
        notify_entrants(tournament, entrants, MATCH_MOVED, **describe_slot(tournament, moved))
    publish_tournament_change(tournament)


def _get_unplayed_fixtures(tournament: Tournament) -> QuerySet[TournamentFixture]:
    return tournament.fixtures.filter(winner="", match=None)


def _check_slot(tournament: Tournament, fixture: TournamentFixture, scheduled_at: datetime, court: int) -> None:
    """A fixture that has been played or awarded no longer holds its court or its entrants."""
    others = _get_unplayed_fixtures(tournament).exclude(id=fixture.id)
    ends_after_start = Q(scheduled_at__gt=scheduled_at - tournament.slot_duration)
    starts_before_end = Q(scheduled_at__lt=scheduled_at + tournament.slot_duration)
    if tournament.is_knockout:
        is_feeder = _build_key_filter(get_feeder_keys(fixture.round, fixture.position))
        is_successor = _build_key_filter([get_successor_key(fixture.round, fixture.position)])
        if others.filter(is_feeder & ends_after_start | is_successor & starts_before_end).exists():
            raise RoundOrderError
    overlapping = others.filter(ends_after_start, starts_before_end)
    if overlapping.filter(build_seed_filter(fixture.seeds)).exists():
        raise EntrantClashError
    if overlapping.filter(court=court).exists():
        raise CourtClashError


def _build_key_filter(keys: list[tuple[int, int]]) -> Q:
    """Select the fixtures at `keys`, which are (round, position) pairs of one round."""
    return Q(round__in=[key[0] for key in keys], position__in=[key[1] for key in keys])


def _lock_fixture(user: User, tournament_id: UUID, fixture_id: UUID) -> tuple[Tournament, TournamentFixture]:
    tournament = lock_managed_tournament(user=user, tournament_id=tournament_id)
    fixture = tournament.fixtures.filter(id=fixture_id).first()
    if fixture is None:
        raise NotFoundError
    return tournament, fixture
