from uuid import UUID

from django.db import models
from django.db.models import Q
from django.utils.functional import cached_property

from rallybook.accounts.models import DISPLAY_NAME_MAX_LENGTH, User
from rallybook.clubs.models import Club
from rallybook.common.choices import Side, Sport
from rallybook.common.json_codecs import OrjsonDecoder, OrjsonEncoder
from rallybook.common.models import UUIDModel
from rallybook.matches.choices import (
    OPEN_STATUSES,
    UNSUBMITTED_STATUSES,
    ContextType,
    EndReason,
    MatchFormat,
    MatchStatus,
    OrganiserAction,
    Outcome,
)

DISPUTE_REASON_MAX_LENGTH = 140
FORMER_PLAYER_NAME = "Former player"
# What a reply reads of an AbstractPlayer, as arguments of `QuerySet.only`.
PLAYER_FIELDS = ("position", "guest_name", "user__display_name", "user__photo")


class Match(UUIDModel):
    """The id comes from the scorer's device. `options` and `sets` hold the API's JSON shapes."""

    created_by = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="created_matches")
    sport = models.CharField(max_length=16, choices=Sport.choices)
    format = models.CharField(max_length=8, choices=MatchFormat.choices)
    options = models.JSONField()
    is_friendly = models.BooleanField(default=False)

    context_type = models.CharField(max_length=16, choices=ContextType.choices, default=ContextType.NONE)
    context_id = models.UUIDField(null=True, blank=True)
    club = models.ForeignKey(
        Club, on_delete=models.SET_NULL, null=True, blank=True, related_name="matches", db_index=False
    )

    status = models.CharField(max_length=16, choices=MatchStatus.choices, default=MatchStatus.DRAFT)
    revision = models.PositiveIntegerField(default=0)
    highest_seq = models.PositiveIntegerField(default=0)
    sets = models.JSONField(default=list, blank=True)
    winner = models.CharField(max_length=1, choices=Side.choices, blank=True)
    end_reason = models.CharField(max_length=16, choices=EndReason.choices, blank=True)
    is_rated = models.BooleanField(default=False)

    disputed_by = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, blank=True, related_name="+")
    dispute_reason = models.CharField(max_length=DISPUTE_REASON_MAX_LENGTH, blank=True)

    # The last action that an organiser took on the result.
    organiser = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, blank=True, related_name="+")
    organiser_action = models.CharField(max_length=16, choices=OrganiserAction.choices, blank=True)
    organiser_acted_at = models.DateTimeField(null=True, blank=True)

    started_at = models.DateTimeField()
    ended_at = models.DateTimeField(null=True, blank=True)
    submitted_at = models.DateTimeField(null=True, blank=True, help_text="When the server received the result.")
    auto_confirm_at = models.DateTimeField(null=True, blank=True)
    confirmed_at = models.DateTimeField(null=True, blank=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        verbose_name_plural = "matches"
        indexes = [
            models.Index(fields=["club", "-started_at"], name="match_club_recent"),
            models.Index(fields=["context_id"], condition=Q(context_id__isnull=False), name="match_context"),
            models.Index(fields=["created_by"], condition=Q(status__in=OPEN_STATUSES), name="match_open"),
            models.Index(fields=["auto_confirm_at"], condition=Q(auto_confirm_at__isnull=False), name="match_due"),
        ]

    def __str__(self) -> str:
        return f"{self.get_sport_display()} on {self.started_at:%Y-%m-%d}"

    @cached_property
    def players(self) -> list["Participant"]:
        """The participants in side and position order. `selectors.prefetch_players` fills this for a list."""
        return sorted(self.participants.select_related("user"), key=lambda player: (player.side, player.position))

    @property
    def user_ids(self) -> set[UUID]:
        """The ids of the registered players."""
        return {player.user_id for player in self.players if player.user_id}

    @property
    def is_submitted(self) -> bool:
        return self.status not in UNSUBMITTED_STATUSES

    @property
    def is_voided(self) -> bool:
        return self.organiser_action == OrganiserAction.VOIDED

    @property
    def is_final(self) -> bool:
        """Whether the scorer can no longer reopen or delete the match."""
        return self.status == MatchStatus.CONFIRMED or self.is_voided

    @property
    def is_in_event(self) -> bool:
        """Whether the match belongs to a ladder or a tournament. A challenge has a club only on a ladder."""
        event_types = (ContextType.LADDER, ContextType.TOURNAMENT, ContextType.CHALLENGE)
        return self.club_id is not None and self.context_type in event_types


class AbstractPlayer(models.Model):
    """A registered player, a guest, or (with neither `user` nor `guest_name`) a deleted account."""

    position = models.PositiveSmallIntegerField()
    user = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, blank=True, related_name="+")
    guest_name = models.CharField(max_length=DISPLAY_NAME_MAX_LENGTH, blank=True)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.display_name

    @property
    def is_guest(self) -> bool:
        return bool(self.guest_name)

    @property
    def display_name(self) -> str:
        return self.user.display_name if self.user else self.guest_name or FORMER_PLAYER_NAME


class Participant(AbstractPlayer):
    match = models.ForeignKey(Match, on_delete=models.CASCADE, related_name="participants", db_index=False)
    side = models.CharField(max_length=1, choices=Side.choices)
    user = models.ForeignKey(
        User, on_delete=models.SET_NULL, null=True, blank=True, related_name="participations", db_index=False
    )
    is_hidden = models.BooleanField(default=False, help_text="Hidden from this player's history; it still counts.")

    # Copied from the match by `save_match`, so that a player's history and records read one index.
    sport = models.CharField(max_length=16, choices=Sport.choices)
    status = models.CharField(max_length=16, choices=MatchStatus.choices)
    played_at = models.DateTimeField()
    is_rated = models.BooleanField(default=False)
    outcome = models.CharField(
        max_length=4, choices=Outcome.choices, blank=True, help_text="Blank until confirmed, and for a walkover."
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["match", "side", "position"], name="one_participant_per_position"),
            models.UniqueConstraint(fields=["match", "user"], name="one_participant_per_match_and_user"),
        ]
        indexes = [
            models.Index(fields=["user", "-played_at"], name="participant_history"),
            models.Index(fields=["user"], condition=Q(status__in=OPEN_STATUSES), name="participant_open"),
            models.Index(
                fields=["user", "sport", "-played_at"],
                include=["outcome", "is_rated", "match", "side"],
                name="participant_record",
            ),
        ]


class MatchLog(models.Model):
    """A match's score events in `seq` order. One document, because a log is replayed and replaced whole."""

    match = models.OneToOneField(Match, on_delete=models.CASCADE, primary_key=True, related_name="log")
    events = models.JSONField(default=list, encoder=OrjsonEncoder, decoder=OrjsonDecoder)

    def __str__(self) -> str:
        return f"Log of match {self.match_id}"


class MatchTombstone(models.Model):
    """Stops a late sync from reviving a match that `user` deleted."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    match_id = models.UUIDField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "match_id"], name="one_tombstone_per_user_and_match")]

    def __str__(self) -> str:
        return f"Deleted match {self.match_id}"


class FormerPlayer(models.Model):
    """The bare id of a deleted account, so that a match scored offline against it can still sync."""

    id = models.UUIDField(primary_key=True)

    def __str__(self) -> str:
        return str(self.id)
