from datetime import datetime

from django.db import transaction

from rallybook.accounts.addresses import hash_email
from rallybook.accounts.models import SignInState, User
from rallybook.accounts.sign_in import redeem_code
from rallybook.achievements.records import delete_partnerships, get_partner_ids
from rallybook.clubs.roles import lock_club
from rallybook.common.images import delete_image_on_commit
from rallybook.common.live_updates import disconnect_user
from rallybook.common.locks import acquire_deletion_lock
from rallybook.matches.models import FORMER_PLAYER_NAME, Match
from rallybook.matches.selectors import get_open_matches
from rallybook.matches.services.deletion import delete_unshared_matches, release_player
from rallybook.matches.services.locks import lock_user_matches, lock_users
from rallybook.notifications.services import delete_mentions
from rallybook.tournaments.services.results import update_tournament_fixture
from rallybook.workflows.arranged_matches import release_arrangement
from rallybook.workflows.leave_competitions import end_arrangements
from rallybook.workflows.remove_member import leave_all_clubs


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete the user and everything that is theirs alone. Shared matches and draws then show "Former player"."""
    _lock_affected_rows(user)
    abandoned_matches = release_player(user)
    # The update matches nothing if a concurrent request has deleted the account.
    if not User.objects.filter(id=user.id).update(display_name=FORMER_PLAYER_NAME):
        return
    # The notifications that the steps below send are kept, so they must not carry the real name.
    user.refresh_from_db()
    delete_mentions(user)
    Match.objects.filter(disputed_by=user).update(dispute_reason="")

    for match in abandoned_matches:
        update_tournament_fixture(match)
        release_arrangement(match)
    leave_all_clubs(user=user)
    end_arrangements(user=user)

    delete_unshared_matches(user)
    delete_partnerships(user)
    delete_image_on_commit(user.photo)
    SignInState.objects.filter(email_hash=user.email_hash).delete()
    disconnect_user(user.id)
    user.delete()


def delete_account_by_code(*, email: str, code: str, now: datetime) -> bool:
    """Delete the account of `email` if `code` proves its ownership. Return whether the address had an account."""
    redeem_code(email=email, code=code, now=now)
    user = User.objects.filter(email_hash=hash_email(email)).first()
    if user:
        delete_account(user=user)
    return user is not None


def _lock_affected_rows(user: User) -> None:
    """Lock matches, users and clubs before any ladder or tournament, as confirms and removals do."""
    acquire_deletion_lock()
    lock_user_matches(user)
    player_ids = {player_id for match in get_open_matches(user) for player_id in match.user_ids}
    lock_users({user.id, *player_ids, *get_partner_ids(user)})
    for club_id in user.club_memberships.order_by("club_id").values_list("club_id", flat=True):
        lock_club(club_id)
