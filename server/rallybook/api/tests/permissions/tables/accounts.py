import re
from functools import cached_property

from django.core import mail
from django.utils import timezone

from rallybook.accounts.sign_in import request_code
from rallybook.api.tests.permissions.cases import PUBLIC, SIGNED_IN, Case, ClubScenario
from rallybook.common.tests.images import encode_image

EMAIL = "maya@example.com"


class Scenario(ClubScenario):
    @cached_property
    def sign_in_code(self):
        request_code(email=EMAIL, now=timezone.now())
        return re.search(r"\d{6}", mail.outbox[-1].body)[0]


CASES = [
    Case("GET", "/health", PUBLIC),
    Case("POST", "/auth/request", PUBLIC, lambda scenario: {"email": EMAIL}),
    Case("POST", "/auth/verify", PUBLIC, lambda scenario: {"email": EMAIL, "code": scenario.sign_in_code}),
    Case("POST", "/auth/sign-out", SIGNED_IN),
    Case("GET", "/me", SIGNED_IN),
    Case("PATCH", "/me", SIGNED_IN, lambda scenario: {"displayName": "Maya"}),
    Case("DELETE", "/me", SIGNED_IN),
    Case("PUT", "/me/photo", SIGNED_IN, lambda scenario: encode_image()),
    Case("DELETE", "/me/photo", SIGNED_IN),
    Case("GET", "/me/matches.csv", SIGNED_IN),
]
