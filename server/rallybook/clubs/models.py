from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from rallybook.accounts.models import User
from rallybook.common.choices import Sport
from rallybook.common.codes import CODE_LENGTH, generate_code
from rallybook.common.models import UUIDModel

CLUB_NAME_MIN_LENGTH = 2
CLUB_NAME_MAX_LENGTH = 60


class ClubKind(models.TextChoices):
    CLUB = "club"
    GROUP = "group"


class ClubRole(models.TextChoices):
    OWNER = "owner"
    ORGANISER = "organiser"
    MEMBER = "member"


class Club(UUIDModel):
    """A club or a group. Its owner is the membership with the owner role."""

    kind = models.CharField(max_length=8, choices=ClubKind.choices)
    name = models.CharField(max_length=CLUB_NAME_MAX_LENGTH)
    sports = ArrayField(models.CharField(max_length=16, choices=Sport.choices))
    invite_code = models.CharField(max_length=CODE_LENGTH, unique=True, default=generate_code)

    def __str__(self) -> str:
        return self.name


class ClubMembership(models.Model):
    club = models.ForeignKey(Club, on_delete=models.CASCADE, related_name="memberships", db_index=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="club_memberships")
    role = models.CharField(max_length=16, choices=ClubRole.choices, default=ClubRole.MEMBER)
    joined_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["club", "user"], name="one_membership_per_club_and_user"),
            models.UniqueConstraint(fields=["club"], condition=models.Q(role="owner"), name="one_owner_per_club"),
        ]

    def __str__(self) -> str:
        return f"{self.user} in {self.club}"
