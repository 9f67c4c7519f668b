from datetime import timedelta

from django.db.models import F

from dev.demo.context import SeedContext
from rallybook.clubs.notifications import FRIEND_ADDED
from rallybook.notifications.models import Notification
from rallybook.notifications.selectors import get_inbox
from rallybook.notifications.services import delete_expired_notifications

_UNREAD_COUNT = 3


def seed_inboxes(context: SeedContext) -> None:
    """Runs last. The other modules have filled the inboxes, and this leaves only the newest rows unread."""
    # The friendships are all created at `context.now`, and would otherwise head every inbox.
    Notification.objects.filter(kind=FRIEND_ADDED.code).update(created_at=context.now - timedelta(days=90))
    delete_expired_notifications(now=context.now)
    for user in context.users.values():
        older_ids = get_inbox(user).values("id")[_UNREAD_COUNT:]
        Notification.objects.filter(id__in=older_ids).update(read_at=F("created_at") + timedelta(minutes=1))
