from functools import cached_property

from rallybook.accounts.tests.factories import UserFactory
from rallybook.api.tests.permissions.cases import CLUB_MATES, MEMBERS, ONLY_MEMBER, SIGNED_IN, Case, ClubScenario
from rallybook.workflows.tests.helpers import play_match


class Scenario(ClubScenario):
    @cached_property
    def played(self):
        return play_match(self.member, self.club_mate)

    @cached_property
    def past_opponent(self):
        """Shares a match with `member`, and no club with anyone."""
        opponent = UserFactory()
        play_match(self.member, opponent)
        return opponent


CASES = [
    Case("GET", "/matches/opponents", SIGNED_IN),
    Case("PUT", "/matches/{played.id}/visibility", ONLY_MEMBER, lambda scenario: {"isHidden": True}),
    Case("GET", "/players/{club_mate.id}", MEMBERS),
    Case("GET", "/players/{past_opponent.id}", ONLY_MEMBER),
    Case("GET", "/players/{caller.id}/standings?clubId={club.id}", MEMBERS),
    Case("GET", "/players/{club_mate.id}/rating-history?sport=tennis", MEMBERS),
    Case("GET", "/forecast?sport=tennis&sideA={caller.id}&sideB={club_mate.id}", CLUB_MATES),
    Case("GET", "/streak", SIGNED_IN),
    Case("PUT", "/streak/freeze-setting", SIGNED_IN, lambda scenario: {"isFreezeEnabled": False}),
    Case("GET", "/achievements", SIGNED_IN),
]
