import factory

from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.models import Club, ClubKind, ClubMembership, ClubRole
from rallybook.common.choices import Sport


class ClubFactory(factory.django.DjangoModelFactory):
    """`ClubFactory(members=[first, second])` makes `first` the owner and `second` a member."""

    class Meta:
        model = Club
        skip_postgeneration_save = True

    kind = ClubKind.CLUB
    name = factory.Sequence(lambda index: f"Club {index}")
    sports = factory.List([Sport.TENNIS])

    @factory.post_generation
    def members(self, create, users):
        for index, user in enumerate(users or []):
            ClubMembershipFactory(club=self, user=user, role=ClubRole.MEMBER if index else ClubRole.OWNER)


class ClubMembershipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ClubMembership

    club = factory.SubFactory(ClubFactory)
    user = factory.SubFactory(UserFactory)
