from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db.models import F

from dev.demo.context import SeedContext
from dev.demo.match_simulation import confirm_demo_match, submit_demo_match
from rallybook.common.choices import Sport
from rallybook.matches.services.confirmation import dispute_match
from rallybook.notifications.models import Notification

_HISTORY_DAY_COUNT = 150


@dataclass(frozen=True)
class _Series:
    """Matches spread evenly over the history, each among random players of `pool` and with `regular` if set."""

    club: str
    sport: Sport
    match_count: int
    side_size: int
    # Space-separated keys of `SeedContext.users`. A capitalised name is a guest.
    pool: str
    regular: str = ""


_TENNIS_POOL = "tom priya daniel sofia james aisha lucas hannah kenji zoe oliver alexandria marcus elena"
_TEAM_POOL = "marcus noah ines kenji callum elena chloe fatima"
_SERIES = [
    _Series("riverside", Sport.TENNIS, 26, 1, _TENNIS_POOL, regular="maya"),
    _Series("riverside", Sport.TENNIS, 7, 1, "tom", regular="maya"),
    _Series("riverside", Sport.TENNIS, 1, 1, "Ben", regular="maya"),
    _Series("riverside", Sport.TENNIS, 16, 1, _TENNIS_POOL, regular="daniel"),
    _Series("riverside", Sport.TENNIS, 56, 1, _TENNIS_POOL),
    _Series("tuesday", Sport.PADEL, 16, 2, "priya daniel sofia lucas zoe sam", regular="maya"),
    _Series("northgate", Sport.BADMINTON, 9, 1, "wei grace ravi chloe", regular="maya"),
    _Series("northgate", Sport.BADMINTON, 10, 1, "wei grace ravi chloe"),
    _Series("riverside", Sport.PICKLEBALL, 8, 2, "hannah alexandria sam grace zoe"),
    _Series("riverside", Sport.SQUASH, 10, 1, "tom james oliver"),
    _Series("northgate", Sport.TABLE_TENNIS, 10, 1, "kenji wei ravi fatima"),
    _Series("northgate", Sport.RACQUETBALL, 3, 1, "noah callum"),
    _Series("northgate", Sport.BASKETBALL, 3, 3, _TEAM_POOL),
    _Series("northgate", Sport.VOLLEYBALL, 3, 4, _TEAM_POOL),
]


def seed_matches(context: SeedContext) -> None:
    schedule = [(started_at, series) for series in _SERIES for started_at in _draw_start_times(context, series)]
    for started_at, series in sorted(schedule, key=lambda entry: entry[0]):
        _play_series_match(context, series, started_at)
    Notification.objects.filter(created_at__lt=context.now - timedelta(days=4)).update(read_at=F("created_at"))
    _seed_open_matches(context)


def _draw_start_times(context: SeedContext, series: _Series) -> Iterator[datetime]:
    interval_days = _HISTORY_DAY_COUNT / series.match_count
    for index in range(series.match_count):
        day = context.now - timedelta(days=2 + int((index + context.random.random()) * interval_days))
        yield day.replace(hour=context.random.randint(9, 19), minute=context.random.choice([0, 30]), second=0)


def _play_series_match(context: SeedContext, series: _Series, started_at: datetime) -> None:
    regulars = series.regular.split()
    pool = [name for name in series.pool.split() if name not in regulars]
    players = regulars + context.random.sample(pool, 2 * series.side_size - len(regulars))
    side_a, side_b = players[: series.side_size], players[series.side_size :]
    if side_b[0] in context.users and context.random.random() < 0.4:
        side_a, side_b = side_b, side_a
    club = context.clubs[series.club]
    confirm_demo_match(
        submit_demo_match(
            context, series.sport, side_a, side_b, started_at=started_at, context_type=club.kind, context_id=club.id
        )
    )


def _seed_open_matches(context: SeedContext) -> None:
    """Give Maya one disputed result, one result to confirm and one live match."""
    disputed = submit_demo_match(
        context, Sport.BADMINTON, ["maya"], ["aisha"], started_at=context.now - timedelta(hours=30), winner="A"
    )
    dispute_match(
        user=context.users["aisha"],
        match_id=disputed.id,
        revision=disputed.revision,
        reason="I had the first game closer.",
    )
    submit_demo_match(
        context, Sport.TENNIS, ["sofia"], ["maya"], started_at=context.now - timedelta(hours=8), winner="B"
    )
    submit_demo_match(
        context,
        Sport.TENNIS,
        ["maya"],
        ["lucas"],
        started_at=context.now - timedelta(minutes=45),
        winner="A",
        live_event_count=88,
    )
