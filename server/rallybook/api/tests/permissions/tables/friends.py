from functools import cached_property

from rallybook.api.tests.permissions.cases import CLUB_MATES, MEMBERS, ONLY_MEMBER, SIGNED_IN, Case, ClubScenario
from rallybook.clubs.models import FriendCode, FriendRequest


class Scenario(ClubScenario):
    @cached_property
    def friend_code(self):
        return FriendCode.objects.create(user=self.club_mate).code

    @cached_property
    def request_to_member(self):
        return FriendRequest.objects.create(sender=self.club_mate, recipient=self.member)


CASES = [
    Case("GET", "/friends", SIGNED_IN),
    Case("POST", "/friends/add", SIGNED_IN, lambda scenario: {"friendCode": scenario.friend_code}),
    Case("DELETE", "/friends/{club_mate.id}", SIGNED_IN),
    Case("GET", "/friend-codes/{friend_code}", SIGNED_IN),
    Case("GET", "/me/friend-code", SIGNED_IN),
    Case("POST", "/me/friend-code", SIGNED_IN),
    Case("GET", "/friend-requests", SIGNED_IN),
    Case("POST", "/friend-requests", CLUB_MATES, lambda scenario: {"userId": scenario.club_mate.id}),
    Case("POST", "/friend-requests/{request_to_member.sender_id}/accept", ONLY_MEMBER),
    Case("DELETE", "/friend-requests/{request_to_member.sender_id}", SIGNED_IN),
    Case("GET", "/players/{club_mate.id}/relationship", SIGNED_IN),
    Case("GET", "/blocks", SIGNED_IN),
    Case("POST", "/blocks", SIGNED_IN, lambda scenario: {"userId": scenario.club_mate.id}),
    Case("DELETE", "/blocks/{club_mate.id}", SIGNED_IN),
    Case("POST", "/reports", SIGNED_IN, lambda scenario: {"userId": scenario.club_mate.id, "reason": "spam"}),
    Case("POST", "/reports", MEMBERS, lambda scenario: {"clubId": scenario.club.id, "reason": "spam"}),
]
