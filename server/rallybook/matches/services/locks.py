"""Row locks. Every transaction takes them in one order: the match, its players, then anything else."""

from collections.abc import Collection
from uuid import UUID

from rallybook.accounts.models import User
from rallybook.common.errors import NotFoundError
from rallybook.common.locks import acquire_advisory_lock
from rallybook.matches.errors import NotMatchScorerError
from rallybook.matches.models import Match
from rallybook.matches.selectors import is_match_visible


def lock_match(match_id: UUID) -> Match | None:
    try:
        return Match.objects.select_for_update().get(id=match_id)
    except Match.DoesNotExist:
        return None


def lock_visible_match(*, user: User, match_id: UUID) -> Match:
    match = lock_match(match_id)
    if match is None or not is_match_visible(match, user):
        raise NotFoundError
    return match


def lock_own_match(*, user: User, match_id: UUID) -> Match | None:
    """Lock a match that `user` created. For an unknown id, lock the id and return None."""
    match = lock_match(match_id)
    if match is None:
        # Serialises the first sync of an id with its retries and its deletion, while no row exists to lock.
        acquire_advisory_lock(str(match_id))
        match = lock_match(match_id)
    if match and match.created_by_id != user.id:
        raise NotMatchScorerError if is_match_visible(match, user) else NotFoundError
    return match


def lock_players(match: Match) -> list[User]:
    """Lock the registered players in id order, which serialises all results that share a player."""
    return lock_users(match.user_ids)


def lock_users(user_ids: Collection[UUID]) -> list[User]:
    # no_key leaves other transactions free to insert rows that reference these users.
    return list(User.objects.select_for_update(no_key=True).filter(id__in=user_ids).order_by("id"))


def lock_user_matches(user: User) -> None:
    """Lock every match that references `user`, in id order."""
    referencing_ids = user.participations.values("match_id").union(
        user.created_matches.values("id"), Match.objects.filter(organiser=user).values("id")
    )
    list(Match.objects.select_for_update().filter(id__in=referencing_ids).order_by("id").values_list("id"))
