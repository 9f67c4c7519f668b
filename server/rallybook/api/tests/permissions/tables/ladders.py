from functools import cached_property

from rallybook.api.tests.permissions.cases import MEMBERS, ORGANISERS, Access, Case, ClubScenario
from rallybook.ladders.tests.factories import create_test_ladder
from rallybook.workflows.tests.helpers import OPTIONS


class Scenario(ClubScenario):
    @cached_property
    def ladder(self):
        return create_test_ladder([self.club_mate, self.member, self.removed_member], self.club)


def build_ladder_body(scenario):
    return {"groupId": scenario.club.id, "sport": "tennis", "name": "Ladder", "options": OPTIONS["sets"]}


CASES = [
    Case("GET", "/ladders?groupId={club.id}", MEMBERS),
    Case("POST", "/ladders", ORGANISERS, build_ladder_body),
    Case("GET", "/ladders/{ladder.id}", MEMBERS),
    Case("PATCH", "/ladders/{ladder.id}", ORGANISERS, lambda scenario: {"isClosed": True}),
    Case("POST", "/ladders/{ladder.id}/join", MEMBERS),
    Case("POST", "/ladders/{ladder.id}/leave", MEMBERS),
    Case("GET", "/ladders/{ladder.id}/entries", MEMBERS),
    Case("POST", "/ladders/{ladder.id}/entries", ORGANISERS, lambda scenario: {"userIds": [scenario.owner.id]}),
    Case(
        "POST",
        "/ladders/{ladder.id}/entries",
        Access(member=403, organiser=400, owner=400),
        lambda scenario: {"userIds": [scenario.removed_member.id]},
    ),
    Case("PUT", "/ladders/{ladder.id}/entries/{member.id}", ORGANISERS, lambda scenario: {"position": 1}),
    Case("DELETE", "/ladders/{ladder.id}/entries/{club_mate.id}", ORGANISERS),
    Case("GET", "/ladders/{ladder.id}/moves", MEMBERS),
    Case("GET", "/ladders/{ladder.id}/challenges", MEMBERS),
]
