from django.db import models

from rallybook.accounts.models import User
from rallybook.clubs.models import Club
from rallybook.common.choices import Sport
from rallybook.common.models import UUIDModel
from rallybook.matches.models import Match

LADDER_NAME_MIN_LENGTH = 2
LADDER_NAME_MAX_LENGTH = 60
DEFAULT_CHALLENGE_RANGE = 3
MAX_CHALLENGE_RANGE = 10


class Ladder(UUIDModel):
    """Every change to a ladder's entries or challenges runs under a lock on this row."""

    club = models.ForeignKey(Club, on_delete=models.CASCADE, related_name="ladders")
    name = models.CharField(max_length=LADDER_NAME_MAX_LENGTH)
    sport = models.CharField(max_length=16, choices=Sport.choices)
    options = models.JSONField()
    challenge_range = models.PositiveSmallIntegerField(default=DEFAULT_CHALLENGE_RANGE)
    has_forfeits = models.BooleanField(default=False, help_text="A declined or expired challenge counts as lost.")
    is_closed = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.name


class LadderEntry(models.Model):
    """The positions of a ladder run from 1 without a gap."""

    ladder = models.ForeignKey(Ladder, on_delete=models.CASCADE, related_name="entries", db_index=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="ladder_entries")
    position = models.PositiveIntegerField()
    last_change = models.IntegerField(default=0, help_text="Positions gained in the last move; negative if lost.")
    moved_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        verbose_name_plural = "ladder entries"
        constraints = [
            models.UniqueConstraint(fields=["ladder", "user"], name="one_entry_per_ladder_and_user"),
            # Deferred, because two entries share a position part-way through a move.
            models.UniqueConstraint(
                fields=["ladder", "position"], name="one_entry_per_position", deferrable=models.Deferrable.DEFERRED
            ),
        ]

    def __str__(self) -> str:
        return f"{self.position}. {self.user}"


class MoveReason(models.TextChoices):
    WIN = "win"
    FORFEIT = "forfeit"
    REORDER = "reorder"


class LadderMove(UUIDModel):
    """`opponent` is null for a reorder and for a deleted account."""

    ladder = models.ForeignKey(Ladder, on_delete=models.CASCADE, related_name="moves", db_index=False)
    reason = models.CharField(max_length=8, choices=MoveReason.choices)
    player = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    opponent = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, blank=True, related_name="+")
    match = models.ForeignKey(Match, on_delete=models.SET_NULL, null=True, blank=True, related_name="+")
    from_position = models.PositiveIntegerField()
    to_position = models.PositiveIntegerField()

    class Meta:
        indexes = [models.Index(fields=["ladder", "-created_at"], name="ladder_move_recent")]

    def __str__(self) -> str:
        return f"{self.player} from {self.from_position} to {self.to_position}"
