from dataclasses import dataclass
from datetime import timedelta

import time_machine

from dev.demo.context import SeedContext
from rallybook.clubs.models import Club, ClubKind, ClubRole
from rallybook.clubs.services import create_club, join_club
from rallybook.common.choices import Sport


@dataclass(frozen=True)
class _DemoClub:
    kind: ClubKind
    name: str
    sports: list[str]
    owner: str
    # Space-separated keys of `SeedContext.users`.
    members: str


_CLUBS = {
    "riverside": _DemoClub(
        ClubKind.CLUB,
        "Riverside Racket Club",
        [Sport.TENNIS, Sport.PADEL, Sport.PICKLEBALL, Sport.BADMINTON, Sport.SQUASH],
        owner="maya",
        members="priya tom daniel sofia james aisha lucas hannah kenji zoe oliver alexandria marcus elena sam grace",
    ),
    "northgate": _DemoClub(
        ClubKind.CLUB,
        "Northgate Sports Hall",
        [Sport.BADMINTON, Sport.TABLE_TENNIS, Sport.RACQUETBALL, Sport.BASKETBALL, Sport.VOLLEYBALL],
        owner="wei",
        members="grace ravi chloe noah fatima callum ines kenji marcus elena maya",
    ),
    "tuesday": _DemoClub(
        ClubKind.GROUP, "Tuesday Padel", [Sport.PADEL], owner="priya", members="maya daniel sofia lucas zoe sam"
    ),
}


def seed_clubs(context: SeedContext) -> None:
    with time_machine.travel(context.now - timedelta(days=364)):
        for key, demo_club in _CLUBS.items():
            context.clubs[key] = _seed_club(context, demo_club)
    context.clubs["riverside"].memberships.filter(user=context.users["priya"]).update(role=ClubRole.ORGANISER)


def _seed_club(context: SeedContext, demo_club: _DemoClub) -> Club:
    owner = context.users[demo_club.owner]
    club = create_club(owner=owner, kind=demo_club.kind, name=demo_club.name, sports=demo_club.sports)
    for key in demo_club.members.split():
        join_club(user=context.users[key], invite_code=club.invite_code)
    return club
