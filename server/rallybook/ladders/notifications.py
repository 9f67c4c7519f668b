"""Inbox notifications and live updates about a ladder."""

from rallybook.common.live_updates import build_topic, publish_change
from rallybook.ladders.models import Ladder, LadderEntry
from rallybook.notifications.services import NotificationKind, Subject, notify_user

ADDED = NotificationKind("ladderAdded", "You’re on the ladder", "You start at number {position} on {ladder}.")
REMOVED = NotificationKind("ladderRemoved", "Off the ladder", "An organiser took you off {ladder}.")
REORDERED = NotificationKind(
    "ladderReordered", "New position", "An organiser moved you to number {position} on {ladder}."
)
CLIMBED = NotificationKind("ladderClimbed", "You moved up", "You’re now number {position} on {ladder}.")
DROPPED = NotificationKind("ladderDropped", "You lost your place", "You’re now number {position} on {ladder}.")


def notify_entrant(ladder: Ladder, entry: LadderEntry, kind: NotificationKind) -> None:
    notify_user(entry.user_id, kind, {"ladder": ladder.name, "position": entry.position}, Subject("ladder", ladder.id))


def publish_ladder_change(ladder: Ladder) -> None:
    publish_change(build_topic("club", ladder.club_id), "ladders", {"ladderId": str(ladder.id)})
