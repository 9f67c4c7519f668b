from datetime import UTC, datetime, time

from rallybook.accounts.models import User
from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.matches.sync_request import PlayerRef
from rallybook.tournaments.services.publishing import publish_draw
from rallybook.tournaments.services.setup import create_tournament
from rallybook.workflows.tests.helpers import OPTIONS

STARTS_AT = datetime(2027, 1, 16, 10, tzinfo=UTC)
SETUP = {
    "name": "Club championship",
    "sport": "tennis",
    "format": "singles",
    "options": OPTIONS["sets"],
    "type": "singleElim",
    "starts_at": STARTS_AT,
    "time_zone": "UTC",
    "daily_start_time": time(9),
    "daily_end_time": time(21),
    "court_count": 2,
    "slot_minutes": 30,
}
# The required fields of a setup request.
SETUP_BODY = {name: SETUP[name] for name in ("name", "sport", "format", "options", "type")} | {"startsAt": STARTS_AT}


def create_draft(entrants, *, organiser=None, club=None, **setup):
    """An entrant is a user, a guest name or a list of those. Unrated users are seeded in the given order."""
    sides = [entrant if isinstance(entrant, list) else [entrant] for entrant in entrants]
    users = [player for side in sides for player in side if isinstance(player, User)]
    organiser = organiser or UserFactory()
    club = club or ClubFactory(members=[organiser, *(user for user in users if user != organiser)])
    refs = [
        [PlayerRef(player.id) if player in users else PlayerRef(guest_name=player) for player in side] for side in sides
    ]
    return create_tournament(user=organiser, club_id=club.id, setup=SETUP | setup, sides=refs)


def create_running_tournament(entrants, *, organiser=None, **arguments):
    organiser = organiser or UserFactory()
    draft = create_draft(entrants, organiser=organiser, **arguments)
    return publish_draw(user=organiser, tournament_id=draft.id)


def build_guest_names(count):
    return [f"Guest {number}" for number in range(1, count + 1)]
