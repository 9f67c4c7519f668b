from datetime import date
from typing import TypedDict, Unpack
from uuid import UUID, uuid4

from django.db import transaction

from rallybook.accounts.models import User
from rallybook.clubs.errors import ClubFullError, InviteNotFoundError
from rallybook.clubs.models import Club, ClubKind, ClubMembership, ClubRole
from rallybook.clubs.notifications import publish_club_change
from rallybook.clubs.selectors import get_club, get_clubs, get_managed_club
from rallybook.common.codes import generate_code, normalize_code
from rallybook.common.images import replace_image
from rallybook.common.retries import find_created_row

MAX_MEMBER_COUNT = 5000


class ClubChanges(TypedDict, total=False):
    name: str
    sports: list[str]
    season_start: date | None
    invite_code: str


@transaction.atomic
def create_club(*, owner: User, kind: ClubKind, name: str, sports: list[str], club_id: UUID | None = None) -> Club:
    if club := find_created_row(get_clubs(owner), club_id):
        return club
    club = Club.objects.create(id=club_id or uuid4(), kind=kind, name=name, sports=sports)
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
        publish_club_change(club.id, "members")
    return get_club(user, club.id)


def update_club(*, organiser: User, club_id: UUID, **changes: Unpack[ClubChanges]) -> Club:
    """Save only the given fields."""
    club = get_managed_club(organiser, club_id)
    Club.objects.filter(id=club.id).update(**changes)
    publish_club_change(club.id, "details")
    return get_club(organiser, club.id)


def replace_invite_code(*, organiser: User, club_id: UUID) -> Club:
    """The old code, link and QR code stop working at once."""
    return update_club(organiser=organiser, club_id=club_id, invite_code=generate_code())


def replace_logo(*, organiser: User, club_id: UUID, content: bytes | None) -> Club:
    """Store `content` as the logo, or remove the logo if it is None."""
    replace_image(get_managed_club(organiser, club_id).logo, content)
    publish_club_change(club_id, "details")
    return get_club(organiser, club_id)
