from datetime import timedelta

from django.db.models import F

from dev.demo.world import DemoWorld
from rallybook.clubs.notifications import FRIEND_ADDED
from rallybook.notifications.models import Notification
from rallybook.notifications.selectors import get_inbox
from rallybook.notifications.services import delete_expired_notifications

_UNREAD_COUNT = 3


def seed_inboxes(world: DemoWorld) -> None:
    """Runs last. The other modules have filled the inboxes, and this leaves only the newest rows unread."""
    # The friendships are all created at `world.now`, and would otherwise head every inbox.
    Notification.objects.filter(kind=FRIEND_ADDED.code).update(created_at=world.now - timedelta(days=90))
    delete_expired_notifications(now=world.now)
    for user in world.users.values():
        older_ids = get_inbox(user).values("id")[_UNREAD_COUNT:]
        Notification.objects.filter(id__in=older_ids).update(read_at=F("created_at") + timedelta(minutes=1))
