from rallybook.api.tests.permissions.cases import SIGNED_IN, Case, ClubScenario

Scenario = ClubScenario

CASES = [
    Case("GET", "/notifications", SIGNED_IN),
    Case("GET", "/notifications/unread-count", SIGNED_IN),
    Case("POST", "/notifications/read", SIGNED_IN, lambda scenario: {}),
    Case("GET", "/notifications/preferences", SIGNED_IN),
    Case("POST", "/notifications/preferences", SIGNED_IN, lambda scenario: {"category": "results", "isMuted": True}),
    Case("PUT", "/notifications/device", SIGNED_IN, lambda scenario: {"token": "device-token"}),
]
