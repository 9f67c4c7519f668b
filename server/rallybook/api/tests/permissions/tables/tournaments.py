from functools import cached_property

from rallybook.api.tests.permissions.cases import MEMBERS, ORGANISERS, SIGNED_IN, Access, Case, ClubScenario
from rallybook.tournaments.services.setup import open_entries
from rallybook.tournaments.tests.factories import SETUP_BODY, build_guest_names, create_draft, create_running_tournament

# Members cannot see a draft.
DRAFT_ORGANISERS = Access(member=404)


class Scenario(ClubScenario):
    @cached_property
    def draft(self):
        return create_draft(build_guest_names(4), organiser=self.owner, club=self.club)

    @cached_property
    def opened(self):
        open_entries(user=self.owner, tournament_id=self.draft.id)
        return self.draft

    @cached_property
    def running(self):
        return create_running_tournament([self.member, *build_guest_names(3)], organiser=self.owner, club=self.club)

    @cached_property
    def open_entrant(self):
        return self.opened.entrants.get(seed=1)

    @cached_property
    def member_entrant(self):
        return self.running.entrants.get(seed=1)

    @cached_property
    def guest_entrant(self):
        return self.running.entrants.get(seed=2)

    @cached_property
    def final(self):
        return self.running.fixtures.get(round=2)

    @cached_property
    def semi_final(self):
        return self.running.fixtures.get(round=1, position=0)


CASES = [
    Case("GET", "/tournaments?groupId={club.id}", MEMBERS),
    Case("POST", "/tournaments", ORGANISERS, lambda scenario: SETUP_BODY | {"groupId": scenario.club.id}),
    Case("GET", "/tournaments/running", SIGNED_IN),
    Case("GET", "/tournaments/{draft.id}", DRAFT_ORGANISERS),
    Case("GET", "/tournaments/{running.id}", MEMBERS),
    Case("PUT", "/tournaments/{opened.id}", ORGANISERS, lambda _: SETUP_BODY),
    Case("DELETE", "/tournaments/{running.id}", ORGANISERS),
    Case("POST", "/tournaments/{draft.id}/open", DRAFT_ORGANISERS),
    Case("PUT", "/tournaments/{running.id}/public-link", ORGANISERS),
    Case("DELETE", "/tournaments/{running.id}/public-link", ORGANISERS),
    Case("POST", "/tournaments/{opened.id}/entrants", ORGANISERS, lambda _: {"entrants": [[{"guestName": "Ana"}]]}),
    Case(
        "POST",
        "/tournaments/{opened.id}/entrants",
        MEMBERS,
        lambda scenario: {"entrants": [[{"userId": scenario.caller.id}]]},
    ),
    Case("DELETE", "/tournaments/{opened.id}/entrants/{open_entrant.id}", ORGANISERS),
    Case("POST", "/tournaments/{running.id}/entrants/{guest_entrant.id}/withdraw", ORGANISERS),
    Case("POST", "/tournaments/{running.id}/entrants/{member_entrant.id}/withdraw", MEMBERS),
    Case("PUT", "/tournaments/{opened.id}/seeding", ORGANISERS, lambda _: {"entrantIds": None}),
    Case("GET", "/tournaments/{opened.id}/bracket/preview", ORGANISERS),
    Case("POST", "/tournaments/{opened.id}/bracket", ORGANISERS),
    Case(
        "PUT",
        "/tournaments/{running.id}/fixtures/{semi_final.id}/walkover",
        ORGANISERS,
        lambda _: {"absentSides": ["A"]},
    ),
    Case(
        "PUT",
        "/tournaments/{running.id}/fixtures/{final.id}/slot",
        ORGANISERS,
        lambda _: {"scheduledAt": "2027-01-16T15:00:00Z", "court": 1},
    ),
]
