from uuid import UUID

from django.db import transaction

from rallybook.accounts.models import User
from rallybook.clubs.notifications import publish_club_change
from rallybook.clubs.roles import lock_club
from rallybook.clubs.selectors import get_owned_club
from rallybook.common.images import delete_image_on_commit
from rallybook.common.live_updates import disconnect_user
from rallybook.common.locks import acquire_deletion_lock
from rallybook.matches.choices import ContextType
from rallybook.workflows.leave_competitions import end_club_fixtures


@transaction.atomic
def delete_club(*, owner: User, club_id: UUID) -> None:
    """Delete the club with its ladders, tournaments and fixtures. Its matches and their ratings stay."""
    acquire_deletion_lock()
    lock_club(club_id)
    club = get_owned_club(owner, club_id)
    club.matches.update(club=None, context_type=ContextType.NONE, context_id=None)
    end_club_fixtures(club)
    publish_club_change(club.id, "deleted")
    for member_id in club.memberships.values_list("user_id", flat=True):
        disconnect_user(member_id)
    delete_image_on_commit(club.logo)
    club.delete()
