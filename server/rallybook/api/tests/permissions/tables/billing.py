from rallybook.api.tests.permissions.cases import SIGNED_IN, Access, Case, ClubScenario

Scenario = ClubScenario

# A valid receipt needs a store. An empty one still shows who gets as far as validation.
REACHES_VALIDATION = Access(unrelated_user=400, removed_member=400, member=400, organiser=400, owner=400)

CASES = [
    Case("GET", "/membership", SIGNED_IN),
    Case("POST", "/membership/receipt", REACHES_VALIDATION, lambda scenario: {}),
]
