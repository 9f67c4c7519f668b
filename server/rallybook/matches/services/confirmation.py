from datetime import datetime
from uuid import UUID

from django.db import transaction

from rallybook.accounts.models import User
from rallybook.matches.choices import MatchStatus
from rallybook.matches.errors import (
    MatchConfirmedError,
    NotMatchOpponentError,
    ResultNotPendingError,
    StaleRevisionError,
)
from rallybook.matches.models import Match
from rallybook.matches.notifications import notify_result_disputed
from rallybook.matches.permissions import get_confirmer_ids, get_opponent_ids
from rallybook.matches.services.locks import lock_visible_match
from rallybook.matches.services.storage import save_match


def check_confirmation(*, match: Match, user: User, revision: int) -> None:
    """Raise unless `user` may confirm this revision. A match that is already confirmed passes, as a retry."""
    if user.id not in get_opponent_ids(match):
        raise NotMatchOpponentError
    if revision != match.revision:
        raise StaleRevisionError
    if match.status not in (MatchStatus.AWAITING_CONFIRM, MatchStatus.CONFIRMED):
        raise ResultNotPendingError
    if user.id not in get_confirmer_ids(match):
        raise NotMatchOpponentError("Only a player on the losing side may confirm the result.")


def mark_confirmed(*, match: Match, now: datetime) -> None:
    match.status, match.confirmed_at, match.auto_confirm_at = MatchStatus.CONFIRMED, now, None
    match.disputed_by, match.dispute_reason = None, ""
    # A player may have deleted their account since the submission.
    match.is_rated = match.is_rated and all(player.user_id for player in match.players)
    save_match(match)


@transaction.atomic
def dispute_match(*, user: User, match_id: UUID, revision: int, reason: str = "") -> Match:
    """Stop the confirmation window until the scorer edits the result. A repeat changes nothing."""
    match = lock_visible_match(user=user, match_id=match_id)
    if user.id not in get_opponent_ids(match):
        raise NotMatchOpponentError
    if revision != match.revision:
        raise StaleRevisionError
    if match.status == MatchStatus.DISPUTED:
        return match
    if match.status != MatchStatus.AWAITING_CONFIRM:
        raise MatchConfirmedError if match.status == MatchStatus.CONFIRMED else ResultNotPendingError
    match.status, match.auto_confirm_at = MatchStatus.DISPUTED, None
    match.disputed_by, match.dispute_reason = user, reason
    save_match(match)
    notify_result_disputed(match, user)
    return match
