from functools import cached_property
from uuid import uuid4

from rallybook.accounts.tests.factories import UserFactory
from rallybook.api.tests.permissions.cases import CLUB_MATES, MEMBERS, ORGANISERS, SIGNED_IN, Access, Case, ClubScenario
from rallybook.matches.choices import ContextType
from rallybook.matches.models import Match
from rallybook.matches.scoring.tests.notation import parse_score
from rallybook.workflows.tests.helpers import OPTIONS, confirm_as_opponent, submit_match

RESULT = {"sets": parse_score(OPTIONS["sets"], "3-6 4-6")}
# The others in the club see the match, but may not act on it.
ONLY_PLAYER = Access(organiser=403, owner=403)


class Scenario(ClubScenario):
    @cached_property
    def received(self):
        """A result that `member` may confirm."""
        return self._submit_club_match(self.club_mate, self.member)

    @cached_property
    def scored(self):
        """A result that `member` submitted."""
        return self._submit_club_match(self.member, self.club_mate)

    @cached_property
    def confirmed(self):
        return confirm_as_opponent(self.received)

    @cached_property
    def in_event(self):
        Match.objects.filter(id=self.received.id).update(context_type=ContextType.LADDER)
        return self.received

    @cached_property
    def private(self):
        """A match of two other players, outside the club."""
        return submit_match(self.club_mate, UserFactory())

    def build_sync(self, **fields):
        match = {
            "id": uuid4(),
            "sport": "tennis",
            "format": "singles",
            "sideA": [{"userId": self.caller.id}],
            "sideB": [{"guestName": "Sam"}],
            "options": OPTIONS["sets"],
            "status": "live",
            "startedAt": "2027-01-01T10:00:00Z",
        }
        return {"match": match | fields, "events": []}

    def _submit_club_match(self, scorer, opponent):
        return submit_match(scorer, opponent, context_type=ContextType.CLUB, context_id=self.club.id)


CASES = [
    Case("GET", "/matches", SIGNED_IN),
    Case("GET", "/matches/open", SIGNED_IN),
    Case("GET", "/matches/results?contextId={club.id}", SIGNED_IN),
    Case("POST", "/matches/sync", SIGNED_IN, lambda scenario: scenario.build_sync()),
    Case(
        "POST",
        "/matches/sync",
        CLUB_MATES,
        lambda scenario: scenario.build_sync(sideB=[{"userId": scenario.club_mate.id}]),
    ),
    Case(
        "POST",
        "/matches/sync",
        CLUB_MATES,
        lambda scenario: scenario.build_sync(contextType="club", contextId=scenario.club.id),
    ),
    Case("POST", "/matches/sync", ONLY_PLAYER, lambda scenario: scenario.build_sync(id=scenario.scored.id, revision=1)),
    Case("GET", "/matches/{received.id}", MEMBERS),
    Case("GET", "/matches/{private.id}", Access(member=404, organiser=404, owner=404)),
    Case("DELETE", "/matches/{scored.id}", ONLY_PLAYER),
    Case("POST", "/matches/{received.id}/confirm", ONLY_PLAYER, lambda scenario: {"revision": 1}),
    Case("POST", "/matches/{received.id}/dispute", ONLY_PLAYER, lambda scenario: {"revision": 1}),
    Case("GET", "/matches/{received.id}/organiser-review", MEMBERS),
    Case("POST", "/matches/{in_event.id}/settle", ORGANISERS, lambda scenario: {"revision": 1}),
    Case("POST", "/matches/{confirmed.id}/correct", ORGANISERS, lambda scenario: {"revision": 1, "result": RESULT}),
    Case("POST", "/matches/{confirmed.id}/void", ORGANISERS, lambda scenario: {"revision": 1}),
]
