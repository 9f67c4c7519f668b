from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from rallybook.accounts.models import User
from rallybook.challenges.errors import ChallengeAlreadyOpenError
from rallybook.challenges.ladder_rules import check_ladder_challenge
from rallybook.challenges.models import Challenge, ChallengeStatus
from rallybook.challenges.notifications import RECEIVED, notify_players
from rallybook.challenges.selectors import get_unplayed_challenges
from rallybook.challenges.services.storage import save_challenge
from rallybook.clubs.friend_services import lock_pair
from rallybook.clubs.selectors import get_available_player_ids
from rallybook.common.errors import InvalidInputError
from rallybook.ladders.services import lock_visible_ladder
from rallybook.matches.errors import PlayerUnavailableError
from rallybook.matches.scoring import ScoringOptions

EXPIRY_PERIOD = timedelta(days=7)


@transaction.atomic
def send_challenge(
    *,
    sender: User,
    recipient_id: UUID,
    sport: str,
    proposed_at: datetime,
    now: datetime,
    message: str = "",
    options: ScoringOptions | None = None,
    ladder_id: UUID | None = None,
) -> Challenge:
    """A repeat of an open challenge returns it. A block stops any challenge but one on a ladder."""
    lock_pair(sender.id, recipient_id)
    ladder = lock_visible_ladder(sender, ladder_id) if ladder_id else None
    if ladder and ladder.sport != sport:
        raise InvalidInputError(fields={"sport": [f"Must be {ladder.sport}, the sport of the ladder."]})
    fields = {"sender": sender, "recipient_id": recipient_id, "sport": sport, "ladder": ladder}
    open_challenges = get_unplayed_challenges().filter(Q(**fields))
    if repeated := open_challenges.filter(proposed_at=proposed_at).first():
        return repeated

    is_available = recipient_id != sender.id and bool(get_available_player_ids(sender, [recipient_id]))
    if ladder:
        check_ladder_challenge(ladder, sender_id=sender.id, recipient_id=recipient_id, now=now)
    elif not is_available:
        raise PlayerUnavailableError(fields={"toId": ["Must be a friend or a club mate."]})
    elif open_challenges.filter(status=ChallengeStatus.PENDING).exists():
        raise ChallengeAlreadyOpenError

    challenge = Challenge(
        **fields,
        options=options,
        proposed_at=proposed_at,
        # No text crosses a block, even on a ladder.
        message=message if is_available else "",
        created_at=now,
        expires_at=now + EXPIRY_PERIOD,
    )
    save_challenge(challenge)
    notify_players(challenge, RECEIVED, [recipient_id])
    return challenge
