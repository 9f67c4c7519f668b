from functools import cached_property

from django.utils import timezone

from rallybook.api.tests.permissions.cases import (
    CLUB_MATES,
    MEMBERS,
    ONLY_MEMBER,
    SIGNED_IN,
    Access,
    Case,
    ClubScenario,
)
from rallybook.challenges.tests.helpers import arrange_challenge, send_test_challenge
from rallybook.ladders.tests.factories import create_test_ladder
from rallybook.workflows.tests.helpers import OPTIONS


class Scenario(ClubScenario):
    @cached_property
    def ladder(self):
        return create_test_ladder([self.club_mate, self.member, self.removed_member], self.club)

    @cached_property
    def received(self):
        return send_test_challenge(self.club_mate, self.member)

    @cached_property
    def sent(self):
        return send_test_challenge(self.member, self.club_mate)


def build_challenge_body(scenario):
    return {"toId": scenario.club_mate.id, "sport": "tennis", "proposedAt": timezone.now()}


def build_sync_body(scenario, ladder=None):
    match = {
        "id": scenario.club.id,
        "sport": "tennis",
        "format": "singles",
        "options": OPTIONS["sets"],
        "sideA": [{"userId": scenario.member.id}],
        "sideB": [{"userId": scenario.club_mate.id}],
        "status": "live",
        "startedAt": timezone.now(),
        "contextType": "challenge",
        "contextId": arrange_challenge(scenario.member, scenario.club_mate, ladder).id,
    }
    return {"match": match, "events": []}


CASES = [
    Case("GET", "/challenges", SIGNED_IN),
    Case("POST", "/challenges", CLUB_MATES, build_challenge_body),
    Case(
        "POST",
        "/challenges",
        Access(organiser=400, owner=400),
        lambda scenario: build_challenge_body(scenario) | {"ladderId": scenario.ladder.id},
    ),
    Case("GET", "/challenges/{received.id}", ONLY_MEMBER),
    Case("POST", "/challenges/{received.id}/accept", ONLY_MEMBER),
    Case("POST", "/challenges/{received.id}/decline", ONLY_MEMBER),
    Case("POST", "/challenges/{sent.id}/withdraw", ONLY_MEMBER),
    Case("POST", "/challenges/{sent.id}/reschedule", ONLY_MEMBER, lambda scenario: {"proposedAt": timezone.now()}),
    Case(
        "POST",
        "/matches/sync",
        Access(unrelated_user=400, removed_member=400, organiser=400, owner=400),
        build_sync_body,
    ),
    Case("POST", "/matches/sync", CLUB_MATES, lambda scenario: build_sync_body(scenario, scenario.ladder)),
    Case("GET", "/rivals", SIGNED_IN),
    Case("POST", "/rivals", CLUB_MATES, lambda scenario: {"userId": scenario.club_mate.id}),
    Case("GET", "/rivals/{club_mate.id}", MEMBERS),
    Case("DELETE", "/rivals/{club_mate.id}", SIGNED_IN),
]
