from rallybook.api.tests.permissions.cases import MEMBERS, Case, ClubScene

Scene = ClubScene

CASES = [Case("GET", "/clubs/{club.id}/live-matches", MEMBERS)]
