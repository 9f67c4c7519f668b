from dataclasses import replace

from rallybook.api.tests.permissions.cases import MEMBERS, ORGANISERS, OWNER, SIGNED_IN, Case, ClubScenario
from rallybook.common.tests.images import encode_image

Scenario = ClubScenario

CASES = [
    Case("GET", "/clubs", SIGNED_IN),
    Case("POST", "/clubs", SIGNED_IN, lambda scenario: {"kind": "club", "name": "Riverside", "sports": ["tennis"]}),
    Case("GET", "/invites/{club.invite_code}", SIGNED_IN),
    Case("POST", "/clubs/join", SIGNED_IN, lambda scenario: {"inviteCode": scenario.club.invite_code}),
    Case("GET", "/clubs/{club.id}", MEMBERS),
    Case("PATCH", "/clubs/{club.id}", ORGANISERS, lambda scenario: {"name": "Riverside"}),
    Case("DELETE", "/clubs/{club.id}", OWNER),
    Case("POST", "/clubs/{club.id}/invite-code", ORGANISERS),
    Case("PUT", "/clubs/{club.id}/logo", ORGANISERS, lambda scenario: encode_image()),
    Case("DELETE", "/clubs/{club.id}/logo", ORGANISERS),
    Case("POST", "/clubs/{club.id}/leave", MEMBERS),
    Case("GET", "/clubs/{club.id}/matches", MEMBERS),
    Case("GET", "/clubs/{club.id}/members", MEMBERS),
    Case("PATCH", "/clubs/{club.id}/members/{club_mate.id}", OWNER, lambda scenario: {"role": "owner"}),
    Case(
        "PATCH",
        "/clubs/{club.id}/members/{unrelated_user.id}",
        replace(OWNER, owner=404),
        lambda scenario: {"role": "owner"},
    ),
    Case("DELETE", "/clubs/{club.id}/members/{club_mate.id}", ORGANISERS),
    Case("DELETE", "/clubs/{club.id}/members/{owner.id}", replace(OWNER, owner=400)),
    Case("GET", "/people", SIGNED_IN),
    Case("GET", "/leaderboard?sport=tennis", SIGNED_IN),
    Case("GET", "/leaderboard?sport=tennis&groupId={club.id}", MEMBERS),
]
