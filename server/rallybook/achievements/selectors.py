from dataclasses import dataclass
from datetime import datetime

from rallybook.accounts.models import User
from rallybook.achievements.models import Achievement
from rallybook.achievements.rules import RULES, PlayerTotals, Rule
from rallybook.streaks.selectors import get_streak


@dataclass(frozen=True)
class AchievementProgress:
    rule: Rule
    progress: int
    unlock: Achievement | None


def get_achievement_progress(user: User, now: datetime) -> list[AchievementProgress]:
    """Return every rule in table order, with the user's progress."""
    totals = PlayerTotals(list(user.records.all()), get_streak(user, now).longest_length)
    unlocks = {achievement.code: achievement for achievement in user.achievements.all()}
    return [AchievementProgress(rule, rule.get_progress(totals), unlocks.get(rule.code)) for rule in RULES]


def get_unlocked_rules(user: User) -> list[Rule]:
    """Return the rules that the user has unlocked, newest first."""
    rules = {rule.code: rule for rule in RULES}
    unlocks = user.achievements.filter(code__in=rules).order_by("-unlocked_at", "-id")
    return [rules[code] for code in unlocks.values_list("code", flat=True)]
