from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID, uuid4

from django.db import transaction

from rallybook.accounts.models import User
from rallybook.clubs.roles import lock_club
from rallybook.clubs.selectors import get_managed_club, get_member_ids
from rallybook.common.errors import InvalidInputError, NotFoundError
from rallybook.common.retries import find_created_row
from rallybook.ladders.errors import LadderClosedError
from rallybook.ladders.models import DEFAULT_CHALLENGE_RANGE, Ladder, LadderEntry, MoveReason
from rallybook.ladders.notifications import ADDED, REORDERED, notify_entrant, publish_ladder_change
from rallybook.ladders.positions import append_entries, move_entry
from rallybook.ladders.selectors import get_visible_ladder
from rallybook.matches.errors import PlayerUnavailableError
from rallybook.matches.formats import get_options_kind
from rallybook.matches.scoring import ScoringOptions


def lock_ladder(ladder_id: UUID) -> Ladder | None:
    return Ladder.objects.select_for_update(no_key=True).filter(id=ladder_id).first()


def lock_visible_ladder(user: User, ladder_id: UUID) -> Ladder:
    ladder = lock_ladder(get_visible_ladder(user, ladder_id).id)
    if ladder is None:
        raise NotFoundError
    return ladder


def lock_managed_ladder(organiser: User, ladder_id: UUID) -> Ladder:
    ladder = lock_visible_ladder(organiser, ladder_id)
    get_managed_club(organiser, ladder.club_id)
    return ladder


def check_open(ladder: Ladder) -> None:
    if ladder.is_closed:
        raise LadderClosedError


def get_entry(ladder: Ladder, user_id: UUID) -> LadderEntry:
    entry = ladder.entries.filter(user_id=user_id).first()
    if entry is None:
        raise NotFoundError
    return entry


@transaction.atomic
def create_ladder(
    *,
    organiser: User,
    club_id: UUID,
    name: str,
    sport: str,
    options: ScoringOptions,
    challenge_range: int = DEFAULT_CHALLENGE_RANGE,
    has_forfeits: bool = False,
    ladder_id: UUID | None = None,
) -> Ladder:
    club = get_managed_club(organiser, club_id)
    if ladder := find_created_row(club.ladders.all(), ladder_id):
        return ladder
    ladder = Ladder.objects.create(
        id=ladder_id or uuid4(),
        club=club,
        name=name,
        sport=sport,
        options=options,
        challenge_range=challenge_range,
        has_forfeits=has_forfeits,
    )
    publish_ladder_change(ladder)
    return ladder


def save_settings(ladder: Ladder, changes: Mapping[str, object]) -> None:
    """Set the fields of a locked ladder that `changes` names."""
    for field_name, value in changes.items():
        setattr(ladder, field_name, value)
    if ladder.options["kind"] != (expected_kind := get_options_kind(ladder.sport)):
        raise InvalidInputError(fields={"options.kind": [f"Must be {expected_kind} for {ladder.sport}."]})
    ladder.save()
    publish_ladder_change(ladder)


@transaction.atomic
def join_ladder(*, user: User, ladder_id: UUID) -> None:
    """A repeat changes nothing."""
    _lock_memberships(user, ladder_id)
    ladder = lock_visible_ladder(user, ladder_id)
    check_open(ladder)
    append_entries(ladder, [user.id])


@transaction.atomic
def add_players(*, organiser: User, ladder_id: UUID, user_ids: Sequence[UUID]) -> None:
    """Add club members at the bottom, in the order of `user_ids`."""
    _lock_memberships(organiser, ladder_id)
    ladder = lock_managed_ladder(organiser, ladder_id)
    check_open(ladder)
    member_ids = get_member_ids(ladder.club_id, user_ids)
    if indexes := [index for index, user_id in enumerate(user_ids) if user_id not in member_ids]:
        raise PlayerUnavailableError(fields={f"userIds.{index}": ["Must be a club member."] for index in indexes})
    for entry in append_entries(ladder, user_ids):
        if entry.user_id != organiser.id:
            notify_entrant(ladder, entry, ADDED)


@transaction.atomic
def reorder_player(*, organiser: User, ladder_id: UUID, user_id: UUID, position: int, now: datetime) -> None:
    ladder = lock_managed_ladder(organiser, ladder_id)
    check_open(ladder)
    entry = get_entry(ladder, user_id)
    if position > (player_count := ladder.entries.count()):
        raise InvalidInputError(fields={"position": [f"Must be at most {player_count}."]})
    if position == entry.position:
        return
    move_entry(ladder, entry, position, reason=MoveReason.REORDER, now=now)
    if user_id != organiser.id:
        notify_entrant(ladder, entry, REORDERED)


def _lock_memberships(user: User, ladder_id: UUID) -> None:
    """Lock the ladder's club, so that no entry is added for a player who is leaving the club."""
    lock_club(get_visible_ladder(user, ladder_id).club_id)
