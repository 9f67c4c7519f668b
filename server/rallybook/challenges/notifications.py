"""Inbox notifications and live updates about a challenge."""

from collections.abc import Iterable
from uuid import UUID

from rallybook.challenges.models import Challenge
from rallybook.common.live_updates import build_topic, publish_change
from rallybook.ladders.notifications import publish_ladder_change
from rallybook.notifications.services import NotificationKind, Param, Subject, notify_user
from rallybook.notifications.times import format_local_time

RECEIVED = NotificationKind(
    "challengeReceived", "New challenge", "{name} challenged you to {sport} on {time}.", needs_reply=True
)
ACCEPTED = NotificationKind("challengeAccepted", "Challenge accepted", "{name} will play you at {sport} on {time}.")
DECLINED = NotificationKind("challengeDeclined", "Challenge declined", "{name} declined your {sport} challenge.")
WITHDRAWN = NotificationKind("challengeWithdrawn", "Challenge withdrawn", "{name} withdrew the {sport} challenge.")
RESCHEDULED = NotificationKind("challengeRescheduled", "New time", "{name} moved your {sport} challenge to {time}.")
EXPIRED = NotificationKind("challengeExpired", "Challenge expired", "Your {sport} challenge with {name} has expired.")
CANCELLED = NotificationKind("challengeCancelled", "Challenge off", "Your {sport} challenge with {name} is off.")


def notify_players(challenge: Challenge, kind: NotificationKind, user_ids: Iterable[UUID]) -> None:
    """Each recipient reads the other player's name, and the time in the recipient's own zone."""
    for user_id in user_ids:
        opponent = challenge.get_opponent(user_id)
        params: dict[str, Param] = {
            "name": opponent,
            "sport": challenge.get_sport_display().lower(),
            "time": format_local_time(challenge.proposed_at, challenge.get_opponent(opponent.id).time_zone),
        }
        notify_user(user_id, kind, params, Subject("challenge", challenge.id))


def publish_challenge_change(challenge: Challenge) -> None:
    for user_id in challenge.user_ids:
        publish_change(build_topic("user", user_id), "challenges", {"challengeId": str(challenge.id)})
    if challenge.ladder:
        publish_ladder_change(challenge.ladder)
