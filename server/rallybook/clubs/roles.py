"""Changes of role and the end of a membership. Each runs under a lock on the club's row."""

from uuid import UUID

from django.db import transaction

from rallybook.accounts.models import User
from rallybook.clubs.models import Club, ClubMembership, ClubRole
from rallybook.clubs.notifications import MADE_ORGANISER, MADE_OWNER, publish_club_change
from rallybook.clubs.selectors import get_membership, get_owned_club
from rallybook.common.errors import InvalidInputError
from rallybook.common.live_updates import build_topic, disconnect_user, publish_change
from rallybook.notifications.services import Subject, notify_user

_PROMOTION_NOTIFICATIONS = {ClubRole.OWNER: MADE_OWNER, ClubRole.ORGANISER: MADE_ORGANISER}


def lock_club(club_id: UUID) -> None:
    """Serialise the changes to a club's memberships, so that it always has exactly one owner."""
    Club.objects.select_for_update(no_key=True).filter(id=club_id).first()


@transaction.atomic
def change_role(*, owner: User, club_id: UUID, user_id: UUID, role: ClubRole) -> ClubMembership:
    """The owner role hands the club over, and `owner` becomes an organiser."""
    lock_club(club_id)
    club = get_owned_club(owner, club_id)
    membership = get_membership(user_id, club_id)
    if membership.role == role:
        return membership
    if user_id == owner.id:
        raise InvalidInputError(fields={"role": ["The owner's role changes only when another member becomes owner."]})
    if role == ClubRole.OWNER:
        club.memberships.filter(user=owner).update(role=ClubRole.ORGANISER)
    _assign_role(membership, role)
    return membership


def find_successor(membership: ClubMembership) -> ClubMembership | None:
    """Return the longest-serving other organiser, else the longest-serving other member."""
    others = membership.club.memberships.exclude(id=membership.id).order_by("joined_at", "id")
    return others.filter(role=ClubRole.ORGANISER).first() or others.first()


def delete_membership(membership: ClubMembership) -> None:
    """Delete a membership of a locked club. The owner's role passes to the successor."""
    successor = find_successor(membership) if membership.role == ClubRole.OWNER else None
    membership.delete()
    if successor:
        _assign_role(successor, ClubRole.OWNER)
    publish_club_change(membership.club_id, "members")
    publish_change(build_topic("user", membership.user_id), "clubs")
    disconnect_user(membership.user_id)


def _assign_role(membership: ClubMembership, role: ClubRole) -> None:
    membership.role = role
    membership.save(update_fields=["role"])
    if kind := _PROMOTION_NOTIFICATIONS.get(role):
        notify_user(membership.user_id, kind, {"club": membership.club.name}, Subject("club", membership.club_id))
    publish_club_change(membership.club_id, "members")
