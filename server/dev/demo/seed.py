from django.db import transaction
from django.test import override_settings
from django.utils import timezone

from dev.demo.clubs import seed_clubs
from dev.demo.context import SeedContext
from dev.demo.fixtures import seed_fixtures
from dev.demo.friends import seed_friends
from dev.demo.inboxes import seed_inboxes
from dev.demo.ladders import seed_ladders
from dev.demo.matches import seed_matches
from dev.demo.people import seed_people
from dev.demo.tournaments import seed_tournaments


# Nobody is subscribed yet, and thousands of live updates through Redis would double the run time.
@override_settings(CHANNEL_LAYERS={"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}})
@transaction.atomic
def seed_demo_data() -> None:
    """Create the demo data through the real services. A failure leaves the database empty."""
    context = SeedContext(now=timezone.now())
    seed_people(context)
    seed_clubs(context)
    seed_friends(context)
    seed_matches(context)
    seed_ladders(context)
    seed_fixtures(context)
    seed_tournaments(context)
    seed_inboxes(context)
