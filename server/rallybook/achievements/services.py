from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from rallybook.achievements.models import Achievement
from rallybook.achievements.rules import RULES, PlayerTotals
from rallybook.matches.models import Match
from rallybook.notifications.services import NotificationKind, Subject, notify_user

ACHIEVEMENT_UNLOCKED = NotificationKind("achievementUnlocked", "{title} unlocked", "{description}: done!")


def unlock_achievements(*, match: Match, totals_by_user: Mapping[UUID, PlayerTotals], now: datetime) -> None:
    """Unlock each rule that the totals newly meet, credit it to `match` and notify the player."""
    unlocked = set(Achievement.objects.filter(user_id__in=totals_by_user).values_list("user_id", "code"))
    achievements = []
    for user_id, totals in totals_by_user.items():
        for rule in RULES:
            if (user_id, rule.code) not in unlocked and rule.is_met(totals):
                achievements.append(Achievement(user_id=user_id, code=rule.code, match=match, unlocked_at=now))
                params = {"code": rule.code, "title": rule.title, "description": rule.description}
                notify_user(user_id, ACHIEVEMENT_UNLOCKED, params, Subject("match", match.id))
    Achievement.objects.bulk_create(achievements)


def revoke_unmet_achievements(*, totals_by_user: Mapping[UUID, PlayerTotals]) -> None:
    """Remove the achievements that depended on a result that was corrected or voided."""
    for user_id, totals in totals_by_user.items():
        unmet_codes = [rule.code for rule in RULES if not rule.is_met(totals)]
        Achievement.objects.filter(user_id=user_id, code__in=unmet_codes).delete()
