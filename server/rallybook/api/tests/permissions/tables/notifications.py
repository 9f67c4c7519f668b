from rallybook.api.tests.permissions.cases import SIGNED_IN, Case, ClubScene

Scene = ClubScene

CASES = [
    Case("GET", "/notifications", SIGNED_IN),
    Case("GET", "/notifications/unread-count", SIGNED_IN),
    Case("POST", "/notifications/read", SIGNED_IN, lambda scene: {}),
    Case("GET", "/notifications/preferences", SIGNED_IN),
    Case("POST", "/notifications/preferences", SIGNED_IN, lambda scene: {"category": "results", "isMuted": True}),
    Case("PUT", "/notifications/device", SIGNED_IN, lambda scene: {"token": "device-token"}),
]
