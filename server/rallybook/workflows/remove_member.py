from uuid import UUID

from django.db import transaction

from rallybook.accounts.models import User
from rallybook.clubs.errors import OwnerRequiredError
from rallybook.clubs.models import ClubMembership, ClubRole
from rallybook.clubs.notifications import REMOVED_FROM_CLUB
from rallybook.clubs.roles import delete_membership, find_successor, lock_club
from rallybook.clubs.selectors import get_managed_club, get_membership
from rallybook.common.errors import InvalidInputError
from rallybook.notifications.services import Subject, notify_user
from rallybook.tournaments.services.entrants import remove_player_from_tournaments
from rallybook.workflows.delete_club import delete_club
from rallybook.workflows.leave_competitions import leave_ladders_and_fixtures


@transaction.atomic
def remove_member(*, organiser: User, club_id: UUID, user_id: UUID) -> None:
    """An organiser may remove a member. Only the owner may remove an organiser."""
    lock_club(club_id)
    club = get_managed_club(organiser, club_id)
    if user_id == organiser.id:
        raise InvalidInputError("The caller leaves a club with POST /clubs/{id}/leave.")
    membership = get_membership(user_id, club_id)
    if membership.role != ClubRole.MEMBER and get_membership(organiser.id, club_id).role != ClubRole.OWNER:
        raise OwnerRequiredError
    _end_membership(membership)
    notify_user(user_id, REMOVED_FROM_CLUB, {"club": club.name}, Subject("player", user_id))


@transaction.atomic
def leave_club(*, user: User, club_id: UUID) -> None:
    """An owner hands the club to the successor. The last member to leave deletes it."""
    lock_club(club_id)
    membership = get_membership(user.id, club_id)
    if find_successor(membership):
        _end_membership(membership)
    else:
        delete_club(owner=user, club_id=club_id)


@transaction.atomic
def leave_all_clubs(*, user: User) -> None:
    for club_id in user.club_memberships.order_by("club_id").values_list("club_id", flat=True):
        leave_club(user=user, club_id=club_id)


def _end_membership(membership: ClubMembership) -> None:
    """Take the player out of everything that the club runs, then out of the club."""
    remove_player_from_tournaments(user_id=membership.user_id, club_id=membership.club_id)
    leave_ladders_and_fixtures(membership)
    delete_membership(membership)
