from uuid import UUID

from rallybook.common.live_updates import build_topic, publish_change
from rallybook.notifications.services import NotificationKind

MADE_OWNER = NotificationKind("madeOwner", "You’re the owner", "You now own {club}.")
MADE_ORGANISER = NotificationKind("madeOrganiser", "You’re an organiser", "You can now help to run {club}.")
REMOVED_FROM_CLUB = NotificationKind(
    "removedFromClub", "No longer a member", "An organiser removed you from {club}. You keep your matches and ratings."
)
FRIEND_REQUESTED = NotificationKind(
    "friendRequested", "Friend request", "{name} wants to add you as a friend.", needs_reply=True
)
FRIEND_ADDED = NotificationKind("friendAdded", "New friend", "You and {name} are now friends.")


def publish_club_change(club_id: UUID, change: str) -> None:
    publish_change(build_topic("club", club_id), change)
