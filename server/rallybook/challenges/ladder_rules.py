"""Who may challenge whom on a ladder."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Q

from rallybook.challenges.errors import (
    ChallengeAlreadyOpenError,
    ChallengeCooldownError,
    ChallengeOutOfRangeError,
    NotOnLadderError,
)
from rallybook.challenges.models import OPEN_STATUSES
from rallybook.challenges.selectors import involves_user
from rallybook.ladders.models import Ladder
from rallybook.ladders.services import check_open

COOLDOWN = timedelta(days=14)


@dataclass(frozen=True)
class Restriction:
    """Why a user may not challenge `user_id`: an open challenge between them, or else the cooldown."""

    user_id: UUID
    open_challenge_id: UUID | None
    available_at: datetime


def get_restrictions(ladder: Ladder, user_id: UUID, now: datetime) -> dict[UUID, Restriction]:
    """Return the user's restrictions by opponent. The cooldown runs from sending, in either direction."""
    is_restricting = Q(status__in=OPEN_STATUSES) | Q(created_at__gt=now - COOLDOWN)
    restrictions = {}
    for challenge in ladder.challenges.filter(involves_user(user_id), is_restricting).order_by("created_at"):
        (opponent_id,) = challenge.user_ids - {user_id}
        open_challenge_id = challenge.id if challenge.is_open else None
        restrictions[opponent_id] = Restriction(opponent_id, open_challenge_id, challenge.created_at + COOLDOWN)
    return restrictions


def check_ladder_challenge(ladder: Ladder, *, sender_id: UUID, recipient_id: UUID, now: datetime) -> None:
    check_open(ladder)
    positions = dict(ladder.entries.filter(user_id__in=[sender_id, recipient_id]).values_list("user_id", "position"))
    if sender_id not in positions or recipient_id not in positions:
        raise NotOnLadderError
    if not 1 <= positions[sender_id] - positions[recipient_id] <= ladder.challenge_range:
        raise ChallengeOutOfRangeError(fields={"toId": [f"Must be 1 to {ladder.challenge_range} positions above."]})
    if restriction := get_restrictions(ladder, sender_id, now).get(recipient_id):
        raise ChallengeCooldownError if now < restriction.available_at else ChallengeAlreadyOpenError
