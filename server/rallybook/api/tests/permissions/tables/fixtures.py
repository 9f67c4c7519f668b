from functools import cached_property

from django.utils import timezone

from rallybook.api.tests.permissions.cases import (
    CLUB_MATES,
    MEMBERS,
    ONLY_MEMBER,
    ORGANISERS,
    SIGNED_IN,
    Case,
    ClubScene,
)
from rallybook.fixtures.tests.factories import create_test_fixture
from rallybook.workflows.tests.helpers import OPTIONS


class Scene(ClubScene):
    @cached_property
    def fixture(self):
        """A fixture of the club in which `member` does not play."""
        return create_test_fixture(self.club_mate, self.owner, self.club)

    @cached_property
    def private_fixture(self):
        return create_test_fixture(self.club_mate, self.member)


def build_setup(scene):
    return {
        "sport": "tennis",
        "format": "singles",
        "options": OPTIONS["sets"],
        "sideA": [{"userId": scene.club_mate.id}],
        "sideB": [{"guestName": "Alex"}],
    }


def build_fixture_body(scene):
    return build_setup(scene) | {"cadence": "weekly", "nextAt": timezone.now()}


def build_sync_body(scene):
    context = {"contextType": "fixture", "contextId": scene.fixture.next_occurrence_id}
    match = {"id": scene.club.id, "status": "live", "startedAt": timezone.now()}
    return {"match": build_setup(scene) | context | match, "events": []}


CASES = [
    Case("GET", "/fixtures", SIGNED_IN),
    Case("GET", "/fixtures?groupId={club.id}", MEMBERS),
    Case("POST", "/fixtures", CLUB_MATES, build_fixture_body),
    Case("POST", "/fixtures", ORGANISERS, lambda scene: build_fixture_body(scene) | {"groupId": scene.club.id}),
    Case("GET", "/fixtures/{fixture.id}", MEMBERS),
    Case("GET", "/fixtures/{private_fixture.id}", ONLY_MEMBER),
    Case("PUT", "/fixtures/{fixture.id}", ORGANISERS, build_fixture_body),
    Case(
        "POST",
        "/fixtures/{fixture.id}/skip",
        ORGANISERS,
        lambda scene: {"occurrenceId": scene.fixture.next_occurrence_id},
    ),
    Case("POST", "/fixtures/{fixture.id}/pause", ORGANISERS),
    Case("POST", "/fixtures/{fixture.id}/resume", ORGANISERS),
    Case("POST", "/fixtures/{fixture.id}/end", ORGANISERS),
    Case("POST", "/fixtures/{private_fixture.id}/end", ONLY_MEMBER),
    Case("GET", "/fixtures/{fixture.id}/results", MEMBERS),
    Case("POST", "/matches/sync", CLUB_MATES, build_sync_body),
]
