from rallybook.notifications.services import NotificationKind, Subject, notify_user
from rallybook.streaks.models import Streak

STREAK_FROZEN = NotificationKind(
    "streakFrozen", "A freeze saved your streak", "You missed a week, but your {weeks}-week streak is still going."
)


def notify_streak_frozen(streak: Streak) -> None:
    notify_user(streak.user_id, STREAK_FROZEN, {"weeks": streak.length}, Subject("streak", streak.user_id))
