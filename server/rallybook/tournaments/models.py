from datetime import timedelta
from uuid import UUID

from django.db import models
from django.db.models import Q
from django.utils.functional import cached_property

from rallybook.clubs.models import Club
from rallybook.common.choices import Side, Sport
from rallybook.common.models import UUIDModel
from rallybook.matches.choices import MatchFormat
from rallybook.matches.models import AbstractPlayer, Match

MIN_ENTRANT_COUNT = 4
MAX_ENTRANT_COUNT = 64
TOURNAMENT_NAME_MAX_LENGTH = 60


class TournamentType(models.TextChoices):
    SINGLE_ELIM = "singleElim"
    ROUND_ROBIN = "roundRobin"


class TournamentStatus(models.TextChoices):
    DRAFT = "draft"
    OPEN = "open"
    RUNNING = "running"
    COMPLETE = "complete"


class Tournament(UUIDModel):
    """Its row lock serialises every write to its entrants and fixtures."""

    club = models.ForeignKey(Club, on_delete=models.CASCADE, related_name="tournaments", db_index=False)
    name = models.CharField(max_length=TOURNAMENT_NAME_MAX_LENGTH)
    sport = models.CharField(max_length=16, choices=Sport.choices)
    format = models.CharField(max_length=8, choices=MatchFormat.choices)
    options = models.JSONField()
    type = models.CharField(max_length=16, choices=TournamentType.choices)
    status = models.CharField(max_length=8, choices=TournamentStatus.choices, default=TournamentStatus.DRAFT)
    is_seeded_manually = models.BooleanField(default=False)
    champion_seed = models.PositiveSmallIntegerField(null=True, blank=True)
    public_token = models.CharField(max_length=32, unique=True, null=True, blank=True)

    starts_at = models.DateTimeField()
    ends_on = models.DateField(null=True, blank=True, help_text="Null lets the schedule take the days that it needs.")
    time_zone = models.CharField(max_length=64)
    daily_start_time = models.TimeField()
    daily_end_time = models.TimeField()
    court_count = models.PositiveSmallIntegerField()
    slot_minutes = models.PositiveSmallIntegerField()

    class Meta:
        indexes = [models.Index(fields=["club", "-starts_at"], name="tournament_club_recent")]

    def __str__(self) -> str:
        return self.name

    @property
    def is_knockout(self) -> bool:
        return self.type == TournamentType.SINGLE_ELIM

    @property
    def is_drawn(self) -> bool:
        return self.status in (TournamentStatus.RUNNING, TournamentStatus.COMPLETE)

    @property
    def slot_duration(self) -> timedelta:
        return timedelta(minutes=self.slot_minutes)


class Entrant(UUIDModel):
    """A player, a pair or a team. The draw fixes `seed`; until then it is the order of entry or the organiser's."""

    tournament = models.ForeignKey(Tournament, on_delete=models.CASCADE, related_name="entrants", db_index=False)
    seed = models.PositiveSmallIntegerField()
    is_withdrawn = models.BooleanField(default=False)

    # Not stored: `seeding.seed_entrants` sets it for an entrant with a registered player.
    mean_rating: int | None = None

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["tournament", "seed"], name="one_entrant_per_seed", deferrable=models.Deferrable.DEFERRED
            )
        ]

    def __str__(self) -> str:
        return self.name

    @cached_property
    def players(self) -> list["EntrantPlayer"]:
        """`selectors.get_entrants` fills this for a whole tournament."""
        return sorted(self.roster.all(), key=lambda player: player.position)

    @property
    def user_ids(self) -> set[UUID]:
        return {player.user_id for player in self.players if player.user_id}

    @property
    def name(self) -> str:
        names = [player.display_name for player in self.players]
        return " & ".join(names) if len(names) <= 2 else f"{names[0]} +{len(names) - 1}"


class EntrantPlayer(AbstractPlayer):
    entrant = models.ForeignKey(Entrant, on_delete=models.CASCADE, related_name="roster")


class TournamentFixture(UUIDModel):
    """One pairing of the draw. With a `winner` and no `match`, it is a bye or a walkover."""

    tournament = models.ForeignKey(Tournament, on_delete=models.CASCADE, related_name="fixtures", db_index=False)
    round = models.PositiveSmallIntegerField()
    position = models.PositiveSmallIntegerField()
    seed_a = models.PositiveSmallIntegerField(null=True, blank=True)
    seed_b = models.PositiveSmallIntegerField(null=True, blank=True)
    is_bye = models.BooleanField(default=False)
    scheduled_at = models.DateTimeField(null=True, blank=True)
    court = models.PositiveSmallIntegerField(null=True, blank=True)
    match = models.OneToOneField(
        Match, on_delete=models.SET_NULL, null=True, blank=True, related_name="+", help_text="The submitted result."
    )
    winner = models.CharField(max_length=1, choices=Side.choices, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["tournament", "round", "position"], name="one_fixture_per_position")
        ]

    def __str__(self) -> str:
        return f"Round {self.round}, position {self.position}"

    @property
    def seeds(self) -> list[int]:
        """The seeds that are known so far, side A first."""
        return [seed for seed in (self.seed_a, self.seed_b) if seed is not None]

    @property
    def has_both_sides(self) -> bool:
        return len(self.seeds) == 2

    @property
    def winner_seed(self) -> int | None:
        return {"A": self.seed_a, "B": self.seed_b}.get(self.winner)


def build_seed_filter(seeds: list[int]) -> Q:
    """Select the fixtures in which one of `seeds` plays."""
    return Q(seed_a__in=seeds) | Q(seed_b__in=seeds)
