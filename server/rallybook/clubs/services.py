from django.db import transaction

from rallybook.accounts.models import User
from rallybook.clubs.errors import ClubFullError, InviteNotFoundError
from rallybook.clubs.models import Club, ClubKind, ClubMembership, ClubRole
from rallybook.clubs.selectors import get_club
from rallybook.common.codes import normalize_code
from rallybook.common.live_updates import build_topic, publish_change

MAX_MEMBER_COUNT = 5000


@transaction.atomic
def create_club(*, owner: User, kind: ClubKind, name: str, sports: list[str]) -> Club:
    club = Club.objects.create(kind=kind, name=name, sports=sports)
    ClubMembership.objects.create(club=club, user=owner, role=ClubRole.OWNER)
    return get_club(owner, club.id)


@transaction.atomic
def join_club(*, user: User, invite_code: str) -> Club:
    """Add `user` to the club of `invite_code`. Joining again changes nothing."""
    # The lock makes the member count exact under concurrent joins.
    club = Club.objects.select_for_update(no_key=True).filter(invite_code=normalize_code(invite_code)).first()
    if club is None:
        raise InviteNotFoundError(fields={"inviteCode": [InviteNotFoundError.message]})

    if not club.memberships.filter(user=user).exists():
        if club.memberships.count() >= MAX_MEMBER_COUNT:
            raise ClubFullError
        ClubMembership.objects.create(club=club, user=user)
        publish_change(build_topic("club", club.id), "members")
    return get_club(user, club.id)
