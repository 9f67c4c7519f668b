from datetime import datetime

from rallybook.common.choices import Side
from rallybook.matches.models import Match
from rallybook.ratings.elo import PlayerRating, calculate_rating_change
from rallybook.ratings.models import RatingChange, SportRating


def apply_rating_changes(*, match: Match, now: datetime) -> list[RatingChange]:
    """Move the ratings of a confirmed match's players, whose user rows the caller has locked."""
    if not match.is_rated:
        return []
    ratings = _get_ratings_by_side(match)
    side_a, side_b = ([PlayerRating(row.rating, row.matches_played) for row in ratings[side]] for side in Side)
    changes = {
        Side.A: calculate_rating_change(side_a, side_b, is_winner=match.winner == Side.A),
        Side.B: calculate_rating_change(side_b, side_a, is_winner=match.winner == Side.B),
    }
    ledger_rows = [_move_rating(rating, changes[side], match, now) for side in Side for rating in ratings[side]]
    SportRating.objects.bulk_create(
        ratings[Side.A] + ratings[Side.B],
        update_conflicts=True,
        unique_fields=["user", "sport"],
        update_fields=["rating", "peak", "matches_played", "last_change", "updated_at"],
    )
    return RatingChange.objects.bulk_create(ledger_rows)


def _get_ratings_by_side(match: Match) -> dict[Side, list[SportRating]]:
    stored = {row.user_id: row for row in SportRating.objects.filter(user_id__in=match.user_ids, sport=match.sport)}
    return {
        side: [
            stored.get(player.user_id) or SportRating(user_id=player.user_id, sport=match.sport)
            for player in match.players
            if player.side == side and player.user_id
        ]
        for side in Side
    }


def _move_rating(rating: SportRating, change: int, match: Match, now: datetime) -> RatingChange:
    """Update `rating` in memory and return its unsaved ledger row."""
    ledger_row = RatingChange(
        match=match,
        user_id=rating.user_id,
        sport=rating.sport,
        rating_before=rating.rating,
        matches_played_before=rating.matches_played,
        change=change,
        applied_at=now,
    )
    rating.rating += change
    rating.peak = max(rating.peak, rating.rating)
    rating.matches_played += 1
    rating.last_change = change
    return ledger_row
