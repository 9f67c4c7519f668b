"""Row locks. Every transaction takes them in one order: the match, its players, then anything else."""

from uuid import UUID

from django.db import connection

from rallybook.accounts.models import User
from rallybook.common.errors import NotFoundError
from rallybook.matches.errors import NotMatchScorerError
from rallybook.matches.models import Match
from rallybook.matches.selectors import is_match_visible


def lock_match(match_id: UUID) -> Match | None:
    return Match.objects.select_for_update().filter(id=match_id).first()


def lock_visible_match(*, user: User, match_id: UUID) -> Match:
    match = lock_match(match_id)
    if match is None or not is_match_visible(match, user):
        raise NotFoundError
    return match


def lock_own_match(*, user: User, match_id: UUID) -> Match | None:
    """Lock a match that `user` created. For an unknown id, lock the id and return None."""
    match = lock_match(match_id)
    if match is None:
        _lock_match_id(match_id)
        match = lock_match(match_id)
    if match and match.created_by_id != user.id:
        raise NotMatchScorerError if is_match_visible(match, user) else NotFoundError
    return match


def lock_players(match: Match) -> list[User]:
    """Lock the registered players in id order, which serialises all results that share a player."""
    # no_key leaves other transactions free to insert rows that reference these users.
    return list(User.objects.select_for_update(no_key=True).filter(id__in=match.user_ids).order_by("id"))


def _lock_match_id(match_id: UUID) -> None:
    """Serialise the first sync of an id with its retries and its deletion, while no row exists to lock."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [str(match_id)])
