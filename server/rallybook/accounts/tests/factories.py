from datetime import timedelta

import factory
from django.utils import timezone

from rallybook.accounts.addresses import hash_email
from rallybook.accounts.models import User


class UserFactory(factory.django.DjangoModelFactory):
    """`UserFactory(paying=True)` is a paying member. `UserFactory(email=...)` signs in with that address."""

    class Meta:
        model = User

    class Params:
        email = factory.Sequence(lambda index: f"player{index}@example.com")
        paying = factory.Trait(member_until=factory.LazyFunction(lambda: timezone.now() + timedelta(days=30)))

    email_hash = factory.LazyAttribute(lambda user: hash_email(user.email))
    display_name = factory.Sequence(lambda index: f"Player {index}")
