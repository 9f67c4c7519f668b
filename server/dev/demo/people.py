from datetime import timedelta

import time_machine

from dev.demo.context import SeedContext
from rallybook.accounts.services import get_or_create_player, update_profile
from rallybook.billing.models import Subscription
from rallybook.billing.services import update_member_until
from rallybook.common.choices import Sport

_PEOPLE: dict[str, tuple[str, list[str]]] = {
    "maya": ("Maya Okafor", [Sport.TENNIS, Sport.PADEL, Sport.BADMINTON]),
    "tom": ("Tom Hartley", [Sport.TENNIS, Sport.SQUASH]),
    "priya": ("Priya Nair", [Sport.TENNIS, Sport.PADEL, Sport.BADMINTON]),
    "daniel": ("Daniel Reyes", [Sport.TENNIS, Sport.PADEL]),
    "sofia": ("Sofia Marchetti", [Sport.TENNIS, Sport.PADEL]),
    "james": ("James Whitlock", [Sport.TENNIS, Sport.SQUASH]),
    "aisha": ("Aisha Rahman", [Sport.TENNIS, Sport.BADMINTON]),
    "lucas": ("Lucas Ferreira", [Sport.TENNIS, Sport.PADEL]),
    "hannah": ("Hannah Lindqvist", [Sport.TENNIS, Sport.PICKLEBALL]),
    "kenji": ("Kenji Mori", [Sport.TENNIS, Sport.TABLE_TENNIS]),
    "zoe": ("Zoë O'Neil", [Sport.TENNIS, Sport.PADEL]),
    "oliver": ("Oliver Bennett", [Sport.TENNIS, Sport.SQUASH]),
    "alexandria": ("Alexandria Featherstone-Clarke", [Sport.TENNIS, Sport.PICKLEBALL]),
    "marcus": ("Marcus Adeyemi", [Sport.TENNIS, Sport.BASKETBALL]),
    "elena": ("Elena Petrova", [Sport.TENNIS, Sport.VOLLEYBALL]),
    "sam": ("Sam Doyle", [Sport.PADEL, Sport.PICKLEBALL]),
    "wei": ("Wei Zhang", [Sport.BADMINTON, Sport.TABLE_TENNIS]),
    "grace": ("Grace Mensah", [Sport.BADMINTON, Sport.PICKLEBALL]),
    "ravi": ("Ravi Patel", [Sport.BADMINTON, Sport.TABLE_TENNIS]),
    "chloe": ("Chloe Dubois", [Sport.VOLLEYBALL, Sport.BADMINTON]),
    "noah": ("Noah Kowalski", [Sport.BASKETBALL, Sport.RACQUETBALL]),
    "fatima": ("Fatima Haddad", [Sport.TABLE_TENNIS, Sport.VOLLEYBALL]),
    "callum": ("Callum Fraser", [Sport.SQUASH, Sport.RACQUETBALL]),
    "ines": ("Inês Carvalho", [Sport.BASKETBALL, Sport.VOLLEYBALL]),
}
_PAYING_MEMBERS = ("maya", "daniel", "wei")


def seed_people(context: SeedContext) -> None:
    with time_machine.travel(context.now - timedelta(days=365)):
        for key, (display_name, home_sports) in _PEOPLE.items():
            context.users[key] = update_profile(
                user=get_or_create_player(email=f"{key}@example.com"),
                display_name=display_name,
                home_sports=home_sports,
                time_zone="Europe/London",
            )

    # Granted as an operator does in Django admin.
    for key in _PAYING_MEMBERS:
        user = context.users[key]
        Subscription.objects.create(user=user, expires_at=context.now + timedelta(days=300), note="Demo data")
        update_member_until(user.id)
        user.refresh_from_db()
