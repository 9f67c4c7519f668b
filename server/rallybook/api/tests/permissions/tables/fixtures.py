from functools import cached_property

from django.utils import timezone

from rallybook.api.tests.permissions.cases import (
    CLUB_MATES,
    MEMBERS,
    ONLY_MEMBER,
    ORGANISERS,
    SIGNED_IN,
    Case,
    ClubScenario,
)
from rallybook.fixtures.tests.factories import create_test_fixture
from rallybook.workflows.tests.helpers import OPTIONS


class Scenario(ClubScenario):
    @cached_property
    def fixture(self):
        """A fixture of the club in which `member` does not play."""
        return create_test_fixture(self.club_mate, self.owner, self.club)

    @cached_property
    def private_fixture(self):
        return create_test_fixture(self.club_mate, self.member)


def build_setup(scenario):
    return {
        "sport": "tennis",
        "format": "singles",
        "options": OPTIONS["sets"],
        "sideA": [{"userId": scenario.club_mate.id}],
        "sideB": [{"guestName": "Alex"}],
    }


def build_fixture_body(scenario):
    return build_setup(scenario) | {"cadence": "weekly", "nextAt": timezone.now()}


def build_sync_body(scenario):
    context = {"contextType": "fixture", "contextId": scenario.fixture.next_occurrence_id}
    match = {"id": scenario.club.id, "status": "live", "startedAt": timezone.now()}
    return {"match": build_setup(scenario) | context | match, "events": []}


CASES = [
    Case("GET", "/fixtures", SIGNED_IN),
    Case("GET", "/fixtures?groupId={club.id}", MEMBERS),
    Case("POST", "/fixtures", CLUB_MATES, build_fixture_body),
    Case(
        "POST", "/fixtures", ORGANISERS, lambda scenario: build_fixture_body(scenario) | {"groupId": scenario.club.id}
    ),
    Case("GET", "/fixtures/{fixture.id}", MEMBERS),
    Case("GET", "/fixtures/{private_fixture.id}", ONLY_MEMBER),
    Case("PUT", "/fixtures/{fixture.id}", ORGANISERS, build_fixture_body),
    Case(
        "POST",
        "/fixtures/{fixture.id}/skip",
        ORGANISERS,
        lambda scenario: {"occurrenceId": scenario.fixture.next_occurrence_id},
    ),
    Case("POST", "/fixtures/{fixture.id}/pause", ORGANISERS),
    Case("POST", "/fixtures/{fixture.id}/resume", ORGANISERS),
    Case("POST", "/fixtures/{fixture.id}/end", ORGANISERS),
    Case("POST", "/fixtures/{private_fixture.id}/end", ONLY_MEMBER),
    Case("GET", "/fixtures/{fixture.id}/results", MEMBERS),
    Case("POST", "/matches/sync", CLUB_MATES, build_sync_body),
]
