from datetime import datetime
from uuid import UUID

from django.db.models import Q, QuerySet

from rallybook.accounts.models import User
from rallybook.challenges.models import OPEN_STATUSES, Challenge
from rallybook.common.errors import NotFoundError
from rallybook.ladders.selectors import get_visible_ladder


def involves_user(user_id: UUID) -> Q:
    return Q(sender_id=user_id) | Q(recipient_id=user_id)


def get_challenges(user: User, *, is_open: bool) -> QuerySet[Challenge]:
    """Return the user's open challenges, soonest first, or the ended ones, most recently ended first."""
    challenges = _get_own_challenges(user)
    if is_open:
        return challenges.filter(status__in=OPEN_STATUSES).order_by("proposed_at", "id")
    return challenges.exclude(status__in=OPEN_STATUSES).order_by("-updated_at", "id")


def get_challenge(user: User, challenge_id: UUID) -> Challenge:
    """Return the challenge, or raise NotFoundError unless `user` is one of its two players."""
    challenge = _get_own_challenges(user).filter(id=challenge_id).first()
    if challenge is None:
        raise NotFoundError
    return challenge


def get_ladder_challenges(user: User, ladder_id: UUID) -> QuerySet[Challenge]:
    """Return the ladder's open challenges, soonest first, or raise NotFoundError unless `user` may see the ladder."""
    challenges = get_visible_ladder(user, ladder_id).challenges.filter(status__in=OPEN_STATUSES)
    return challenges.select_related("sender", "recipient").order_by("proposed_at", "id")


def get_unplayed_challenges() -> QuerySet[Challenge]:
    """Return the open challenges that have no submitted result."""
    return Challenge.objects.filter(status__in=OPEN_STATUSES, match__isnull=True)


def get_overdue_challenges(now: datetime) -> QuerySet[Challenge]:
    return get_unplayed_challenges().filter(expires_at__lte=now).order_by("expires_at")


def _get_own_challenges(user: User) -> QuerySet[Challenge]:
    return Challenge.objects.filter(involves_user(user.id)).select_related("sender", "recipient", "ladder")
