"""Blocks and reports. Either may name any player, because a nuisance can leave the club before it is reported."""

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from rallybook.accounts.models import User
from rallybook.clubs.errors import PersonUnavailableError
from rallybook.clubs.friend_services import delete_friend_request, lock_pair, remove_friend
from rallybook.clubs.models import Block, Report, ReportReason
from rallybook.clubs.selectors import get_membership


def get_blocked_players(user: User) -> QuerySet[User]:
    blocked_ids = Block.objects.filter(blocker=user).values("blocked_id")
    return User.objects.filter(id__in=blocked_ids).order_by("display_name", "id")


@transaction.atomic
def block_player(*, blocker: User, user_id: UUID) -> None:
    """Also ends the pair's friendship or request. The blocked player is not told. A repeat changes nothing."""
    lock_pair(blocker.id, user_id)
    Block.objects.get_or_create(blocker=blocker, blocked=_get_other_player(blocker, user_id))
    remove_friend(user=blocker, friend_id=user_id)
    delete_friend_request(user=blocker, other_id=user_id)


def unblock_player(*, blocker: User, user_id: UUID) -> None:
    Block.objects.filter(blocker=blocker, blocked_id=user_id).delete()


def create_report(
    *, reporter: User, reason: ReportReason, details: str = "", user_id: UUID | None = None, club_id: UUID | None = None
) -> None:
    """Report a player, or a club of the reporter's."""
    Report.objects.create(
        reporter=reporter,
        player=_get_other_player(reporter, user_id) if user_id else None,
        club=get_membership(reporter.id, club_id).club if club_id else None,
        reason=reason,
        details=details,
    )


def _get_other_player(user: User, player_id: UUID) -> User:
    player = User.objects.filter(id=player_id).exclude(id=user.id).first()
    if player is None:
        raise PersonUnavailableError
    return player
