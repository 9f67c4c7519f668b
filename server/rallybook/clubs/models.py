from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from rallybook.accounts.models import User
from rallybook.common.choices import Sport
from rallybook.common.codes import CODE_LENGTH, generate_code
from rallybook.common.models import UUIDModel

CLUB_NAME_MIN_LENGTH = 2
CLUB_NAME_MAX_LENGTH = 60
REPORT_DETAILS_MAX_LENGTH = 500


class ClubKind(models.TextChoices):
    CLUB = "club"
    GROUP = "group"


class ClubRole(models.TextChoices):
    OWNER = "owner"
    ORGANISER = "organiser"
    MEMBER = "member"


ORGANISER_ROLES = (ClubRole.OWNER, ClubRole.ORGANISER)


class Club(UUIDModel):
    """A club or a group. Its owner is the membership with the owner role."""

    kind = models.CharField(max_length=8, choices=ClubKind.choices)
    name = models.CharField(max_length=CLUB_NAME_MAX_LENGTH)
    sports = ArrayField(models.CharField(max_length=16, choices=Sport.choices))
    invite_code = models.CharField(max_length=CODE_LENGTH, unique=True, default=generate_code)
    logo = models.ImageField(upload_to="logos", blank=True)
    season_start = models.DateField(
        null=True, blank=True, help_text="A season starts on each anniversary of this date, or else on 1 January."
    )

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


class FriendCode(models.Model):
    """Created when the user first asks for it."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True, related_name="+")
    code = models.CharField(max_length=CODE_LENGTH, unique=True, default=generate_code)

    def __str__(self) -> str:
        return f"Friend code of {self.user}"


class Friendship(models.Model):
    """One direction of a friendship. Each pair has two rows, so that a user's friends are one index range."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    friend = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "friend"], name="one_friendship_per_direction")]

    def __str__(self) -> str:
        return f"{self.user} and {self.friend}"


class FriendRequest(UUIDModel):
    """Exists only while it is unanswered."""

    sender = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    recipient = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["sender", "recipient"], name="one_friend_request_per_direction")]

    def __str__(self) -> str:
        return f"{self.sender} to {self.recipient}"


class Block(models.Model):
    blocker = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    blocked = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["blocker", "blocked"], name="one_block_per_direction")]

    def __str__(self) -> str:
        return f"{self.blocker} blocks {self.blocked}"


class ReportReason(models.TextChoices):
    HARASSMENT = "harassment"
    OFFENSIVE_CONTENT = "offensiveContent", "Offensive name or picture"
    FALSE_RESULTS = "falseResults", "False results"
    SPAM = "spam"
    OTHER = "other"


class Report(UUIDModel):
    """A complaint about a player or a club, for the operators. It outlives its subject and its reporter."""

    reporter = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    player = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, blank=True, related_name="+")
    club = models.ForeignKey(Club, on_delete=models.SET_NULL, null=True, blank=True, related_name="+")
    reason = models.CharField(max_length=24, choices=ReportReason.choices)
    details = models.TextField(max_length=REPORT_DETAILS_MAX_LENGTH, blank=True)
    is_resolved = models.BooleanField(default=False)
    operator_notes = models.TextField(blank=True)

    def __str__(self) -> str:
        return f"{self.get_reason_display()}: {self.player or self.club or 'deleted'}"
