"""Who may subscribe to what. Each check is the selector of the matching HTTP route."""

from collections.abc import Callable
from uuid import UUID

from rallybook.accounts.models import User
from rallybook.clubs.selectors import get_membership
from rallybook.common.errors import NotFoundError
from rallybook.common.live_updates import build_topic
from rallybook.matches.selectors import get_match
from rallybook.tournaments.selectors import get_tournament


def _check_own_account(user: User, user_id: UUID) -> None:
    if user_id != user.id:
        raise NotFoundError


_ACCESS_CHECKS: dict[str, Callable[[User, UUID], object]] = {
    "user": _check_own_account,
    "club": lambda user, club_id: get_membership(user.id, club_id),
    "match": get_match,
    "tournament": get_tournament,
}


def can_subscribe(user: User, topic: str) -> bool:
    """Return whether `topic` is the canonical name of a resource that `user` may see."""
    resource_type, _, raw_id = topic.partition(".")
    try:
        resource_id = UUID(raw_id)
    except ValueError:
        return False
    if resource_type not in _ACCESS_CHECKS or topic != build_topic(resource_type, resource_id):
        return False
    try:
        _ACCESS_CHECKS[resource_type](user, resource_id)
    except NotFoundError:
        return False
    return True
