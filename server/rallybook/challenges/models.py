from uuid import UUID

from django.db import models
from django.db.models import F, Q

from rallybook.accounts.models import User
from rallybook.common.choices import Sport
from rallybook.common.models import UUIDModel
from rallybook.ladders.models import Ladder
from rallybook.matches.models import Match

MESSAGE_MAX_LENGTH = 140


class ChallengeStatus(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    PLAYED = "played"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"
    EXPIRED = "expired"
    # Ended by neither player's answer: one left the ladder or blocked the other, or the ladder closed.
    CANCELLED = "cancelled"


OPEN_STATUSES = (ChallengeStatus.PENDING, ChallengeStatus.ACCEPTED)


class Challenge(UUIDModel):
    sender = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    recipient = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    ladder = models.ForeignKey(Ladder, on_delete=models.CASCADE, null=True, blank=True, related_name="challenges")
    sport = models.CharField(max_length=16, choices=Sport.choices)
    options = models.JSONField(null=True, blank=True, help_text="The scoring that the sender chose.")
    proposed_at = models.DateTimeField()
    message = models.CharField(max_length=MESSAGE_MAX_LENGTH, blank=True)
    status = models.CharField(max_length=16, choices=ChallengeStatus.choices, default=ChallengeStatus.PENDING)
    accepted_at = models.DateTimeField(null=True, blank=True)
    expires_at = models.DateTimeField(help_text="Has no effect while `match` is set.")
    match = models.OneToOneField(
        Match, on_delete=models.SET_NULL, null=True, blank=True, related_name="+", help_text="The submitted result."
    )
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [models.CheckConstraint(condition=~Q(sender=F("recipient")), name="no_challenge_to_self")]
        indexes = [models.Index(fields=["expires_at"], condition=Q(status__in=OPEN_STATUSES), name="challenge_due")]

    def __str__(self) -> str:
        return f"{self.sender} challenges {self.recipient}"

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_STATUSES

    @property
    def user_ids(self) -> set[UUID]:
        return {self.sender_id, self.recipient_id}

    def get_opponent(self, user_id: UUID) -> User:
        return self.recipient if user_id == self.sender_id else self.sender


class Rivalry(models.Model):
    """`user` follows the head-to-head with `rival`, who is not told. The record is read from the matches."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    rival = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")

    class Meta:
        verbose_name_plural = "rivalries"
        constraints = [models.UniqueConstraint(fields=["user", "rival"], name="one_rivalry_per_direction")]

    def __str__(self) -> str:
        return f"{self.user} against {self.rival}"
