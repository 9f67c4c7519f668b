from dataclasses import dataclass, field
from datetime import datetime
from random import Random

from rallybook.accounts.models import User
from rallybook.clubs.models import Club


@dataclass
class SeedContext:
    """What the seed functions have created so far, for later ones to build on."""

    now: datetime
    # Seeded, so that every run creates the same data.
    random: Random = field(default_factory=lambda: Random(1))
    # By lower-case first name, which is also the local part of the sign-in address.
    users: dict[str, User] = field(default_factory=dict)
    clubs: dict[str, Club] = field(default_factory=dict)
