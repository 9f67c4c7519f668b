"""The one place where a result takes effect."""

import logging
from datetime import datetime
from uuid import UUID

from django.db import transaction

from rallybook.accounts.models import User
from rallybook.matches.choices import MatchStatus
from rallybook.matches.models import Match
from rallybook.matches.notifications import notify_result_confirmed
from rallybook.matches.selectors import get_overdue_match_ids
from rallybook.matches.services.confirmation import check_confirmation, mark_confirmed
from rallybook.matches.services.locks import lock_match, lock_players, lock_visible_match
from rallybook.ratings.services import apply_rating_changes
from rallybook.tournaments.services.results import update_tournament_fixture
from rallybook.workflows.arranged_matches import update_arrangement
from rallybook.workflows.player_records import update_player_records

logger = logging.getLogger(__name__)


def apply_result(*, match: Match, confirmer: User | None, now: datetime) -> None:
    """Confirm a locked, unconfirmed result and let each app act on it. `confirmer` is None for the sweep."""
    users = lock_players(match)
    mark_confirmed(match=match, now=now)
    rating_changes = apply_rating_changes(match=match, now=now)
    update_player_records(match=match, users=users, rating_changes=rating_changes, now=now)
    update_tournament_fixture(match)
    update_arrangement(match, now)
    notify_result_confirmed(match, confirmer)


@transaction.atomic
def confirm_match(*, user: User, match_id: UUID, revision: int, now: datetime) -> Match:
    """Confirm as an opponent. A repeat changes nothing."""
    match = lock_visible_match(user=user, match_id=match_id)
    check_confirmation(match=match, user=user, revision=revision)
    if match.status != MatchStatus.CONFIRMED:
        apply_result(match=match, confirmer=user, now=now)
    return match


def confirm_overdue_matches(*, now: datetime) -> None:
    """Confirm each result whose window has closed, in its own transaction. Idempotent."""
    for match_id in get_overdue_match_ids(now):
        try:
            _confirm_if_overdue(match_id, now)
        except Exception:
            # One failing result must not hold back the later ones. The next sweep retries it.
            logger.exception("Auto-confirmation of match %s failed.", match_id)


@transaction.atomic
def _confirm_if_overdue(match_id: UUID, now: datetime) -> None:
    match = lock_match(match_id)
    # The match may have been confirmed, disputed, edited or deleted since the sweep listed it.
    if match and match.auto_confirm_at and match.auto_confirm_at <= now:
        apply_result(match=match, confirmer=None, now=now)
