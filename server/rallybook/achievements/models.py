from typing import TypedDict

from django.db import models

from rallybook.accounts.models import User
from rallybook.common.choices import Sport
from rallybook.matches.models import Match


class StoredBest(TypedDict):
    value: int
    matchId: str


class SportRecord(models.Model):
    """A player's running totals in one sport, so that neither a confirmation nor a profile reads their history.

    Written only under a lock on the user's row.
    """

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="records", db_index=False)
    sport = models.CharField(max_length=16, choices=Sport.choices)
    win_count = models.PositiveIntegerField(default=0)
    loss_count = models.PositiveIntegerField(default=0)
    win_run = models.PositiveIntegerField(default=0, help_text="Consecutive wins, in order of confirmation.")
    bests = models.JSONField(default=dict, help_text="A StoredBest for each BestKind.")
    tag_counts = models.JSONField(default=dict, help_text="The number of matches with each MatchTag.")
    partner_results = models.JSONField(default=dict, help_text="[wins, losses] for each doubles partner's id.")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "sport"], name="one_record_per_user_and_sport")]

    def __str__(self) -> str:
        return f"{self.sport} {self.win_count}-{self.loss_count}"

    @property
    def match_count(self) -> int:
        return self.win_count + self.loss_count

    def get_best_value(self, kind: str) -> int:
        best: StoredBest | None = self.bests.get(kind)
        return best["value"] if best else 0


class Achievement(models.Model):
    """An unlocked rule of `rules.RULES`."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="achievements", db_index=False)
    code = models.CharField(max_length=32)
    match = models.ForeignKey(Match, on_delete=models.SET_NULL, null=True, related_name="+")
    unlocked_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "code"], name="one_achievement_per_user_and_code")]

    def __str__(self) -> str:
        return self.code
