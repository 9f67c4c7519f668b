"""Changes to a ladder that also end challenges."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q

from rallybook.accounts.models import User
from rallybook.challenges.selectors import involves_user
from rallybook.challenges.services.endings import cancel_challenges
from rallybook.ladders.models import Ladder
from rallybook.ladders.notifications import REMOVED, notify_entrant
from rallybook.ladders.positions import delete_entry
from rallybook.ladders.services import get_entry, lock_managed_ladder, lock_visible_ladder, save_settings


@transaction.atomic
def update_ladder(*, organiser: User, ladder_id: UUID, **changes: object) -> None:
    """Closing the ladder cancels its unplayed challenges."""
    ladder = lock_managed_ladder(organiser, ladder_id)
    save_settings(ladder, changes)
    if ladder.is_closed:
        cancel_challenges(Q(ladder=ladder), silent_ids=[organiser.id])


@transaction.atomic
def leave_ladder(*, user: User, ladder_id: UUID) -> None:
    """A repeat changes nothing."""
    remove_entrant(lock_visible_ladder(user, ladder_id), user.id)


@transaction.atomic
def remove_player(*, organiser: User, ladder_id: UUID, user_id: UUID) -> None:
    ladder = lock_managed_ladder(organiser, ladder_id)
    entry = get_entry(ladder, user_id)
    remove_entrant(ladder, user_id)
    if user_id != organiser.id:
        notify_entrant(ladder, entry, REMOVED)


def remove_entrant(ladder: Ladder, user_id: UUID) -> None:
    """Close the user's gap in a locked ladder, and cancel the user's unplayed challenges on it."""
    if entry := ladder.entries.filter(user_id=user_id).first():
        delete_entry(ladder, entry)
        cancel_challenges(Q(ladder=ladder) & involves_user(user_id), silent_ids=[user_id])
