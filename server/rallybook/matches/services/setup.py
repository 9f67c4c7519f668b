"""Creates a match and stores its sport, options, players and context."""

from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from rallybook.accounts.models import User
from rallybook.clubs.selectors import get_available_player_ids
from rallybook.common.choices import Side
from rallybook.matches.errors import PlayerUnavailableError
from rallybook.matches.models import FormerPlayer, Match, MatchLog, Participant
from rallybook.matches.sync_request import MatchSetup, PlayerRef


@dataclass(frozen=True)
class MatchContext:
    """What a context grants: the match's club, and players who may be named whatever their link to the scorer."""

    club_id: UUID | None = None
    entrant_ids: frozenset[UUID] = frozenset()


def get_setup(match: Match) -> MatchSetup:
    side_a, side_b = (
        [PlayerRef(player.user_id, player.guest_name) for player in match.players if player.side == side]
        for side in Side
    )
    return MatchSetup(
        sport=match.sport,
        format=match.format,
        options=match.options,
        side_a=side_a,
        side_b=side_b,
        context_type=match.context_type,
        context_id=match.context_id,
    )


def keep_former_players(match: Match, setup: MatchSetup) -> MatchSetup:
    """Return `setup` with the deleted accounts of `match` at their stored positions.

    A device sends one by its old id or as a guest, and neither is a change of setup.
    """
    former_positions = {(row.side, row.position) for row in match.players if not row.user_id and not row.is_guest}
    side_a, side_b = (
        [PlayerRef() if (side, position) in former_positions else player for position, player in enumerate(players)]
        for side, players in setup.sides.items()
    )
    return replace(setup, side_a=side_a, side_b=side_b)


def create_match(
    *, match_id: UUID, scorer: User, setup: MatchSetup, context: MatchContext, is_friendly: bool, started_at: datetime
) -> Match:
    """Create a draft with an empty log."""
    match = Match(id=match_id, created_by=scorer, is_friendly=is_friendly, started_at=started_at)
    match.players = []
    update_setup(match=match, scorer=scorer, setup=setup, context=context)
    MatchLog.objects.create(match=match)
    return match


def update_setup(*, match: Match, scorer: User, setup: MatchSetup, context: MatchContext) -> None:
    """Players already in the match are not checked again, so one who leaves the club mid-match stays in it."""
    former_ids = _check_players(scorer, setup, allowed_ids=match.user_ids | context.entrant_ids)
    match.sport, match.format, match.options = setup.sport, setup.format, setup.options
    match.context_type, match.context_id, match.club_id = setup.context_type, setup.context_id, context.club_id
    match.save()
    if match.players:
        match.participants.all().delete()
    Participant.objects.bulk_create(
        Participant(
            match=match,
            side=side,
            position=position,
            user_id=None if player.user_id in former_ids else player.user_id,
            guest_name=player.guest_name,
            sport=match.sport,
            status=match.status,
            played_at=match.started_at,
        )
        for side, players in setup.sides.items()
        for position, player in enumerate(players)
    )
    del match.players


def _check_players(scorer: User, setup: MatchSetup, allowed_ids: set[UUID]) -> set[UUID]:
    """Raise PlayerUnavailableError for players whom `scorer` may not name. Return the ids of deleted accounts."""
    paths = {
        player.user_id: f"match.side{side}.{position}.userId"
        for side, players in setup.sides.items()
        for position, player in enumerate(players)
        if player.user_id and player.user_id not in allowed_ids
    }
    unavailable_ids = paths.keys() - get_available_player_ids(scorer, paths.keys())
    former_ids = set(FormerPlayer.objects.filter(id__in=unavailable_ids).values_list("id", flat=True))
    if refused_ids := unavailable_ids - former_ids:
        raise PlayerUnavailableError(
            fields={paths[user_id]: ["Must be the caller, a friend or a club mate."] for user_id in refused_ids}
        )
    return former_ids
