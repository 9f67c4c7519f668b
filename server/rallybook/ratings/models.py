from django.db import models

from rallybook.accounts.models import User
from rallybook.common.choices import Sport
from rallybook.matches.models import Match
from rallybook.ratings.elo import INITIAL_RATING, is_provisional
from rallybook.ratings.tiers import Tier, get_tier

# What replies and records read of a RatingChange, as arguments of `QuerySet.only`.
RATING_CHANGE_FIELDS = ("match", "user", "rating_before", "change")


class SportRating(models.Model):
    """Exists from a player's first rated match in the sport. Written only under a lock on the user's row."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="ratings", db_index=False)
    sport = models.CharField(max_length=16, choices=Sport.choices)
    rating = models.IntegerField(default=INITIAL_RATING)
    peak = models.IntegerField(default=INITIAL_RATING)
    matches_played = models.PositiveIntegerField(default=0)
    wins = models.PositiveIntegerField(default=0, help_text="Of the rated matches.")
    last_change = models.IntegerField(default=0)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        ordering = ["-matches_played", "sport"]
        constraints = [models.UniqueConstraint(fields=["user", "sport"], name="one_rating_per_user_and_sport")]

    def __str__(self) -> str:
        return f"{self.sport} {self.rating}"

    @property
    def tier(self) -> Tier:
        return get_tier(self.rating)

    @property
    def is_provisional(self) -> bool:
        return is_provisional(self.matches_played)


class RatingChange(models.Model):
    """The ledger: one row per player of a rated match, with the inputs that the change came from."""

    match = models.ForeignKey(Match, on_delete=models.PROTECT, related_name="rating_changes", db_index=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="rating_changes", db_index=False)
    sport = models.CharField(max_length=16, choices=Sport.choices)
    rating_before = models.IntegerField()
    matches_played_before = models.PositiveIntegerField()
    change = models.IntegerField()
    applied_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["match", "user"], name="one_rating_change_per_match_and_user")]
        indexes = [models.Index(fields=["user", "sport", "applied_at"], name="rating_history")]

    def __str__(self) -> str:
        return f"{self.sport} {self.change:+}"

    @property
    def rating_after(self) -> int:
        return self.rating_before + self.change

    @property
    def tier_before(self) -> Tier:
        return get_tier(self.rating_before)

    @property
    def tier_after(self) -> Tier:
        return get_tier(self.rating_after)
