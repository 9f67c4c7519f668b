"""Makes the ratings follow a result that an organiser has corrected or voided. Later matches are not recalculated."""

from datetime import datetime
from itertools import accumulate
from operator import sub

from rallybook.common.choices import Side
from rallybook.matches.models import Match
from rallybook.ratings.elo import PlayerRating
from rallybook.ratings.models import RatingChange, SportRating
from rallybook.ratings.services import apply_rating_changes, calculate_side_changes


def revise_rating_changes(*, match: Match, previous_winner: str, now: datetime) -> None:
    """Reverse the changes of a saved match, and apply those of its new result. The caller has locked the players."""
    ledger_rows = {row.user_id: row for row in match.rating_changes.all()}
    if not ledger_rows:
        apply_rating_changes(match=match, now=now)
        return

    sides = {player.user_id: Side(player.side) for player in match.players if player.user_id}
    pre_match_ratings: dict[Side, list[PlayerRating]] = {side: [] for side in Side}
    for user_id, row in ledger_rows.items():
        pre_match_ratings[sides[user_id]].append(PlayerRating(row.rating_before, row.matches_played_before))
    changes = calculate_side_changes(pre_match_ratings, match.winner) if match.is_rated else None

    for rating in SportRating.objects.filter(user_id__in=ledger_rows, sport=match.sport):
        row, side = ledger_rows[rating.user_id], sides[rating.user_id]
        rating.rating -= row.change
        rating.wins -= side == previous_winner
        if changes:
            row.change = changes[side]
            row.save(update_fields=["change"])
            rating.rating += row.change
            rating.wins += side == match.winner
        else:
            row.delete()
            rating.matches_played -= 1
        _save_rating(rating)


def _save_rating(rating: SportRating) -> None:
    """Save `rating` with its peak and last change taken from the ledger, or delete it if no match is left."""
    if rating.matches_played == 0:
        rating.delete()
        return
    ledger_rows = RatingChange.objects.filter(user_id=rating.user_id, sport=rating.sport)
    newest_first = list(ledger_rows.order_by("-applied_at", "-id").values_list("change", flat=True))
    rating.peak = max(accumulate(newest_first, sub, initial=rating.rating))
    rating.last_change = newest_first[0] if newest_first else 0
    rating.save()
