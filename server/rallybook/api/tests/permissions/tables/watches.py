from functools import cached_property

from django.utils import timezone

from rallybook.accounts.watch_pairing import approve_pairing, start_pairing
from rallybook.api.tests.permissions.cases import ONLY_MEMBER, PUBLIC, SIGNED_IN, Case, ClubScenario


class Scenario(ClubScenario):
    @cached_property
    def offer(self):
        return start_pairing(now=timezone.now())

    @cached_property
    def watch(self):
        return approve_pairing(user=self.member, code=self.offer.code, now=timezone.now())


CASES = [
    Case("POST", "/watch-pairings", PUBLIC),
    Case("POST", "/watch-pairings/poll", PUBLIC, lambda scenario: {"secret": scenario.offer.secret}),
    Case("POST", "/watch-pairings/approve", SIGNED_IN, lambda scenario: {"code": scenario.offer.code}),
    Case("GET", "/watches", SIGNED_IN),
    Case("DELETE", "/watches/{watch.id}", ONLY_MEMBER),
]
