"""Who may do what to a match. Services enforce these rules, and replies carry them as flags."""

from dataclasses import dataclass
from uuid import UUID

from rallybook.matches.choices import MatchStatus
from rallybook.matches.models import Match, Participant


@dataclass(frozen=True)
class MatchPermissions:
    can_score: bool
    can_confirm: bool
    can_dispute: bool
    can_edit: bool
    can_reopen: bool
    can_delete: bool


def get_permissions(match: Match, user_id: UUID) -> MatchPermissions:
    is_scorer = match.created_by_id == user_id
    is_pending = match.status == MatchStatus.AWAITING_CONFIRM
    is_typed = bool(match.sets) and match.highest_seq == 0
    return MatchPermissions(
        can_score=is_scorer and not match.is_submitted,
        can_confirm=is_pending and user_id in get_confirmer_ids(match),
        can_dispute=is_pending and user_id in get_opponent_ids(match),
        can_edit=is_scorer and match.is_submitted and (not match.is_final or is_correctable_by_scorer(match)),
        can_reopen=is_scorer and match.is_submitted and not match.is_final and not is_typed,
        can_delete=is_scorer and not match.is_final,
    )


def get_opponent_ids(match: Match) -> set[UUID]:
    """Return the registered players who may dispute: all those who are not on the scorer's side."""
    return {player.user_id for player in _get_opponents(match) if player.user_id}


def get_confirmer_ids(match: Match) -> set[UUID]:
    """Return the opponents who may confirm. If the scorer did not play, the losing side comes first."""
    loser_ids = {player.user_id for player in match.players if player.user_id and player.side != match.winner}
    opponent_ids = get_opponent_ids(match)
    return opponent_ids & loser_ids or opponent_ids


def is_correctable_by_scorer(match: Match) -> bool:
    """A result against guests is confirmed at once, so its scorer may correct it, unless an organiser does."""
    is_organised = match.is_in_event or bool(match.organiser_action)
    return not is_organised and all(player.is_guest for player in _get_opponents(match))


def _get_opponents(match: Match) -> list[Participant]:
    scorer_sides = {player.side for player in match.players if player.user_id and player.user_id == match.created_by_id}
    return [player for player in match.players if player.side not in scorer_sides]
