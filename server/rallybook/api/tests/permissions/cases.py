"""The vocabulary of the permission tables. Each module in `tables` exports `CASES` and the `Scenario` that they use."""

from collections.abc import Callable
from dataclasses import dataclass, fields

from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.models import ClubRole
from rallybook.clubs.tests.factories import ClubFactory

# Stands for any 2xx status.
OK = 200


@dataclass(frozen=True, kw_only=True)
class Access:
    """The expected status for each role. Use `dataclasses.replace` to vary one of the constants below."""

    signed_out: int = 401
    unrelated_user: int = 404
    removed_member: int = 404
    member: int = OK
    organiser: int = OK
    owner: int = OK


ROLES = [field.name for field in fields(Access)]

PUBLIC = Access(signed_out=OK, unrelated_user=OK, removed_member=OK)
SIGNED_IN = Access(unrelated_user=OK, removed_member=OK)
MEMBERS = Access()
ORGANISERS = Access(member=403)
OWNER = Access(member=403, organiser=403)
# For a row that is private to `Scenario.member`.
ONLY_MEMBER = Access(organiser=404, owner=404)
# For a user id in the body that only a club mate may name.
CLUB_MATES = Access(unrelated_user=400, removed_member=400)


class ClubScenario:
    """A club with one user in each role. A subclass adds its subject's rows as cached properties.

    Everyone has the paid plan, so that only the role decides. `removed_member` belongs to the club until the request
    has been built. `club_mate` is a member who never makes the request, and `caller` is the user who does.
    """

    def __init__(self, role):
        users = UserFactory.create_batch(6, paying=True)
        self.unrelated_user, self.owner, self.organiser, self.member, self.removed_member, self.club_mate = users
        self.club = ClubFactory(members=users[1:])
        self.club.memberships.filter(user=self.organiser).update(role=ClubRole.ORGANISER)
        self.caller = self.unrelated_user if role == "signed_out" else getattr(self, role)


@dataclass(frozen=True)
class Case:
    """`url` is formatted with the scenario's attributes, as in `/clubs/{club.id}`. `body` takes the scenario."""

    method: str
    url: str
    access: Access
    body: Callable | None = None
