from calendar import SATURDAY, THURSDAY, TUESDAY
from datetime import timedelta
from zoneinfo import ZoneInfo

from dev.demo.context import SeedContext
from dev.demo.match_simulation import DEMO_OPTIONS
from rallybook.common.choices import Sport
from rallybook.fixtures.models import Cadence, RecurringFixture
from rallybook.fixtures.services.lifecycle import pause_fixture
from rallybook.fixtures.services.occurrences import prepare_due_fixtures
from rallybook.fixtures.services.setup import FixtureSetup, create_fixture
from rallybook.matches.formats import get_formats
from rallybook.matches.sync_request import PlayerRef


def seed_fixtures(context: SeedContext) -> None:
    _seed_fixture(context, "tuesday", Sport.PADEL, "priya maya daniel sofia", Cadence.WEEKLY, TUESDAY, 19)
    _seed_fixture(context, "riverside", Sport.TENNIS, "maya james", Cadence.FORTNIGHTLY, SATURDAY, 10)
    _seed_fixture(context, "riverside", Sport.PICKLEBALL, "hannah alexandria sam grace", Cadence.WEEKLY, THURSDAY, 18)
    paused = _seed_fixture(context, "northgate", Sport.BADMINTON, "maya ravi", Cadence.WEEKLY, THURSDAY, 12)
    pause_fixture(user=context.users["maya"], fixture_id=paused.id)
    prepare_due_fixtures(now=context.now)


def _seed_fixture(
    context: SeedContext, club: str, sport: Sport, players: str, cadence: Cadence, weekday: int, hour: int
) -> RecurringFixture:
    """`players` holds space-separated keys of `context.users`: side A, then side B. The first one sets it up."""
    users = [context.users[key] for key in players.split()]
    side_size = len(users) // 2
    today = context.now.astimezone(ZoneInfo(users[0].time_zone)).replace(hour=hour, minute=0, second=0, microsecond=0)
    setup = FixtureSetup(
        sport=sport,
        format=get_formats(sport)[side_size - 1],
        options=DEMO_OPTIONS[sport],
        side_a=[PlayerRef(user.id) for user in users[:side_size]],
        side_b=[PlayerRef(user.id) for user in users[side_size:]],
        cadence=cadence,
        starts_at=today + timedelta(days=(weekday - today.weekday()) % 7 or 7),
    )
    return create_fixture(creator=users[0], setup=setup, club_id=context.clubs[club].id)
