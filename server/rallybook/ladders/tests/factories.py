from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.ladders.models import Ladder
from rallybook.ladders.positions import append_entries
from rallybook.workflows.tests.helpers import OPTIONS


def create_test_ladder(users, club=None, **fields):
    """Return a tennis ladder of `users` in order. By default its club is new, and owned by someone else."""
    club = club or ClubFactory(members=[UserFactory(), *users])
    ladder = Ladder.objects.create(club=club, name="Winter ladder", sport="tennis", options=OPTIONS["sets"], **fields)
    append_entries(ladder, [user.id for user in users])
    return ladder


def create_named_users(names):
    """Return one user for each letter of `names`, with that letter as the display name."""
    return [UserFactory(display_name=name) for name in names]


def get_owner(ladder):
    return ladder.club.memberships.get(role="owner").user


def get_order(ladder):
    """Return the display names from the top, after checking that the positions run from 1 without a gap."""
    entries = list(ladder.entries.order_by("position"))
    assert [entry.position for entry in entries] == list(range(1, len(entries) + 1))
    return "".join(entry.user.display_name for entry in entries)
