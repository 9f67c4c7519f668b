from django.db import transaction
from django.utils import timezone

from dev.demo.clubs import seed_clubs
from dev.demo.people import seed_people
from dev.demo.world import DemoWorld


@transaction.atomic
def seed_demo_data() -> None:
    """Create the demo data through the real services. A failure leaves the database empty."""
    world = DemoWorld(now=timezone.now())
    seed_people(world)
    seed_clubs(world)
