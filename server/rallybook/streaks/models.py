from datetime import date

from django.contrib.postgres.fields import ArrayField
from django.db import models

from rallybook.accounts.models import User
from rallybook.streaks.weeks import WEEK, count_streak_lengths

MAX_FREEZE_COUNT = 2


class Streak(models.Model):
    """A player's calendar and freezes. Written only under a lock on the user's row."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True, related_name="streak")
    active_weeks = ArrayField(models.DateField(), default=list)
    frozen_weeks = ArrayField(models.DateField(), default=list)
    current_week = models.DateField(help_text="The first week that has not been rolled over.")
    rollover_at = models.DateTimeField(null=True, db_index=True, help_text="Null unless a streak is running.")

    freeze_count = models.PositiveSmallIntegerField(default=0)
    is_freeze_enabled = models.BooleanField(default=True)
    top_up_month = models.DateField(null=True, help_text="The month of the last top-up in the current membership.")

    def __str__(self) -> str:
        return f"{self.length}-week streak"

    @property
    def length(self) -> int:
        """The running streak. `current_week` can extend it, but cannot end it before its rollover."""
        lengths = self._count_lengths()
        return lengths.get(self.current_week) or lengths.get(self.current_week - WEEK, 0)

    @property
    def longest_length(self) -> int:
        return max(self._count_lengths().values(), default=0)

    def _count_lengths(self) -> dict[date, int]:
        return count_streak_lengths(self.active_weeks, self.frozen_weeks)
