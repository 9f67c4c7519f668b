from rallybook.api.tests.permissions.cases import MEMBERS, Case, ClubScenario

Scenario = ClubScenario

CASES = [Case("GET", "/clubs/{club.id}/live-matches", MEMBERS)]
