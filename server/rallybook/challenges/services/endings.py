"""The ways in which a challenge ends unplayed."""

import logging
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from rallybook.challenges.models import Challenge, ChallengeStatus
from rallybook.challenges.notifications import CANCELLED, DECLINED, EXPIRED, WITHDRAWN, notify_players
from rallybook.challenges.selectors import get_overdue_challenges, get_unplayed_challenges
from rallybook.challenges.services.storage import lock_challenge, save_challenge
from rallybook.ladders.positions import promote_challenger

logger = logging.getLogger(__name__)

_NOTIFICATIONS = {
    ChallengeStatus.DECLINED: DECLINED,
    ChallengeStatus.WITHDRAWN: WITHDRAWN,
    ChallengeStatus.EXPIRED: EXPIRED,
}
_FORFEIT_STATUSES = (ChallengeStatus.DECLINED, ChallengeStatus.EXPIRED)


def end_challenge(
    challenge: Challenge, status: ChallengeStatus, *, notified_ids: Iterable[UUID], now: datetime
) -> None:
    """End a locked challenge as declined, withdrawn or expired, and apply the ladder's forfeit rule."""
    challenge.status = status
    save_challenge(challenge)
    notify_players(challenge, _NOTIFICATIONS[status], notified_ids)
    if challenge.ladder and challenge.ladder.has_forfeits and status in _FORFEIT_STATUSES:
        promote_challenger(
            challenge.ladder, challenger_id=challenge.sender_id, defender_id=challenge.recipient_id, match=None, now=now
        )


def cancel_challenges(condition: Q, *, silent_ids: Iterable[UUID] = ()) -> None:
    """Cancel the unplayed challenges that meet `condition`, without a forfeit. Their ladders must be locked.

    Both players are notified, except those in `silent_ids`.
    """
    for challenge in get_unplayed_challenges().filter(condition).select_for_update().order_by("id"):
        challenge.status = ChallengeStatus.CANCELLED
        save_challenge(challenge)
        notify_players(challenge, CANCELLED, challenge.user_ids.difference(silent_ids))


def expire_overdue_challenges(*, now: datetime) -> None:
    """Expire each overdue challenge in its own transaction. Idempotent."""
    for challenge_id in list(get_overdue_challenges(now).values_list("id", flat=True)):
        try:
            _expire_if_overdue(challenge_id, now)
        except Exception:
            logger.exception("Expiry of challenge %s failed.", challenge_id)


@transaction.atomic
def _expire_if_overdue(challenge_id: UUID, now: datetime) -> None:
    challenge = lock_challenge(challenge_id)
    # It may have been answered, rescheduled or played since the sweep listed it.
    if challenge and get_overdue_challenges(now).filter(id=challenge_id).exists():
        end_challenge(challenge, ChallengeStatus.EXPIRED, notified_ids=challenge.user_ids, now=now)
