from uuid import UUID

from django.db.models import Exists, OuterRef

from rallybook.accounts.models import User
from rallybook.matches.choices import EndReason, MatchStatus
from rallybook.matches.errors import MatchConfirmedError
from rallybook.matches.models import FormerPlayer, Match, MatchTombstone, Participant
from rallybook.matches.notifications import delete_match_notifications, publish_match_change
from rallybook.matches.scoring import drop_empty_set
from rallybook.matches.selectors import get_open_matches
from rallybook.matches.services.storage import save_match


def create_tombstone(*, user: User, match_id: UUID) -> None:
    MatchTombstone.objects.get_or_create(user=user, match_id=match_id)


def delete_unconfirmed_match(match: Match) -> None:
    """Delete a locked match, and the notifications that would open it."""
    if match.is_final:
        raise MatchConfirmedError
    publish_match_change(match)
    delete_match_notifications(match)
    match.delete()


def release_player(user: User) -> list[Match]:
    """Prepare the matches of an account for its deletion, in the same transaction and before locking `user`.

    The open matches that it scores are abandoned and returned. Those that it plays in become unrated.
    """
    FormerPlayer.objects.get_or_create(id=user.id)
    open_ids = list(get_open_matches(user).values_list("id", flat=True))
    matches = Match.objects.select_for_update().filter(id__in=open_ids).exclude(status=MatchStatus.CONFIRMED)
    abandoned_matches = []
    for match in matches.order_by("id"):
        match.is_rated = False
        if match.created_by_id == user.id:
            _mark_abandoned(match)
            abandoned_matches.append(match)
        save_match(match)
    return abandoned_matches


def delete_unshared_matches(user: User) -> None:
    """Delete the matches that `user` scored outside a club with no other registered player."""
    other_players = Participant.objects.filter(match=OuterRef("id"), user__isnull=False).exclude(user=user)
    user.created_matches.filter(~Exists(other_players), club=None).delete()


def _mark_abandoned(match: Match) -> None:
    match.status, match.end_reason, match.winner = MatchStatus.ABANDONED, EndReason.ABANDONED, ""
    match.sets = drop_empty_set(match.sets)
    match.revision += 1
    match.ended_at = match.ended_at or match.updated_at
    match.auto_confirm_at, match.disputed_by, match.dispute_reason = None, None, ""
