from django.db import models


class MatchFormat(models.TextChoices):
    SINGLES = "singles"
    DOUBLES = "doubles"
    TEAM = "team"


class MatchStatus(models.TextChoices):
    DRAFT = "draft"
    LIVE = "live"
    PAUSED = "paused"
    AWAITING_CONFIRM = "awaitingConfirm"
    CONFIRMED = "confirmed"
    DISPUTED = "disputed"
    ABANDONED = "abandoned"


class EndReason(models.TextChoices):
    COMPLETED = "completed"
    ABANDONED = "abandoned"
    RETIRED = "retired"
    WALKOVER = "walkover"
    TIME_UP = "timeUp"


class ContextType(models.TextChoices):
    NONE = "none"
    CLUB = "club"
    GROUP = "group"
    LADDER = "ladder"
    TOURNAMENT = "tournament"
    FIXTURE = "fixture"
    CHALLENGE = "challenge"


class OrganiserAction(models.TextChoices):
    SETTLED = "settled"
    CORRECTED = "corrected"
    VOIDED = "voided"


class Outcome(models.TextChoices):
    WIN = "win"
    LOSS = "loss"


UNSUBMITTED_STATUSES = (MatchStatus.DRAFT, MatchStatus.LIVE, MatchStatus.PAUSED)
# A match in one of these statuses still needs an action from its scorer or an opponent.
OPEN_STATUSES = (*UNSUBMITTED_STATUSES, MatchStatus.AWAITING_CONFIRM, MatchStatus.DISPUTED)
RESULT_STATUSES = (MatchStatus.AWAITING_CONFIRM, MatchStatus.DISPUTED, MatchStatus.CONFIRMED)
SYNC_STATUS_CHOICES = [
    (status.value, status.label)
    for status in (*UNSUBMITTED_STATUSES, MatchStatus.AWAITING_CONFIRM, MatchStatus.ABANDONED)
]
