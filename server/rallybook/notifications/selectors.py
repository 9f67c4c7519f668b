from django.db.models import QuerySet

from rallybook.accounts.models import User
from rallybook.notifications.models import Notification


def get_inbox(user: User) -> QuerySet[Notification]:
    return user.notifications.order_by("-created_at", "-id")


def count_unread(user: User) -> int:
    return user.notifications.filter(read_at=None).count()


def get_muted_categories(user: User) -> list[str]:
    return list(user.muted_categories.order_by("category").values_list("category", flat=True))
