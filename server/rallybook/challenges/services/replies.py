"""What the two players can do to an open challenge. A repeat of an action changes nothing."""

from datetime import datetime
from uuid import UUID

from django.db import transaction

from rallybook.accounts.models import User
from rallybook.challenges.errors import ChallengeInPlayError, ChallengeRoleError, ChallengeStatusError
from rallybook.challenges.models import Challenge, ChallengeStatus
from rallybook.challenges.notifications import ACCEPTED, RESCHEDULED, notify_players
from rallybook.challenges.services.endings import end_challenge
from rallybook.challenges.services.sending import EXPIRY_PERIOD
from rallybook.challenges.services.storage import lock_challenge, save_challenge
from rallybook.common.errors import NotFoundError
from rallybook.matches.choices import UNSUBMITTED_STATUSES, ContextType
from rallybook.matches.models import Match


@transaction.atomic
def accept_challenge(*, user: User, challenge_id: UUID, now: datetime) -> Challenge:
    challenge = _lock_own_challenge(user, challenge_id)
    _check_role(user, challenge.recipient_id)
    if challenge.status != ChallengeStatus.ACCEPTED:
        _check_changeable(challenge, now)
        challenge.status, challenge.accepted_at = ChallengeStatus.ACCEPTED, now
        # The proposed time may have passed while the challenge was pending.
        challenge.expires_at = max(challenge.proposed_at, now) + EXPIRY_PERIOD
        save_challenge(challenge)
        notify_players(challenge, ACCEPTED, [challenge.sender_id])
    return challenge


@transaction.atomic
def decline_challenge(*, user: User, challenge_id: UUID, now: datetime) -> Challenge:
    """The recipient may also decline after accepting."""
    challenge = _lock_own_challenge(user, challenge_id)
    _check_role(user, challenge.recipient_id)
    _end_unplayed_challenge(challenge, ChallengeStatus.DECLINED, user, now)
    return challenge


@transaction.atomic
def withdraw_challenge(*, user: User, challenge_id: UUID, now: datetime) -> Challenge:
    challenge = _lock_own_challenge(user, challenge_id)
    _check_role(user, challenge.sender_id)
    _end_unplayed_challenge(challenge, ChallengeStatus.WITHDRAWN, user, now)
    return challenge


@transaction.atomic
def reschedule_challenge(*, user: User, challenge_id: UUID, proposed_at: datetime, now: datetime) -> Challenge:
    """Either player may change the time. The expiry follows it once the challenge is accepted."""
    challenge = _lock_own_challenge(user, challenge_id)
    _check_changeable(challenge, now)
    if challenge.proposed_at != proposed_at:
        challenge.proposed_at = proposed_at
        if challenge.status == ChallengeStatus.ACCEPTED:
            challenge.expires_at = proposed_at + EXPIRY_PERIOD
        save_challenge(challenge)
        notify_players(challenge, RESCHEDULED, challenge.user_ids - {user.id})
    return challenge


def _end_unplayed_challenge(challenge: Challenge, status: ChallengeStatus, user: User, now: datetime) -> None:
    if challenge.status == status:
        return
    _check_changeable(challenge, now)
    matches = Match.objects.filter(context_type=ContextType.CHALLENGE, context_id=challenge.id)
    if matches.filter(status__in=UNSUBMITTED_STATUSES).exists():
        raise ChallengeInPlayError
    end_challenge(challenge, status, notified_ids=challenge.user_ids - {user.id}, now=now)


def _lock_own_challenge(user: User, challenge_id: UUID) -> Challenge:
    challenge = lock_challenge(challenge_id)
    if challenge is None or user.id not in challenge.user_ids:
        raise NotFoundError
    return challenge


def _check_role(user: User, expected_id: UUID) -> None:
    if user.id != expected_id:
        raise ChallengeRoleError


def _check_changeable(challenge: Challenge, now: datetime) -> None:
    if not challenge.is_open or challenge.match_id or challenge.expires_at <= now:
        raise ChallengeStatusError
