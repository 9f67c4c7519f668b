from collections.abc import Mapping, Sequence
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
    sides = {side: [PlayerRating(row.rating, row.matches_played) for row in ratings[side]] for side in Side}
    changes = calculate_side_changes(sides, match.winner)
    ledger_rows = [_move_rating(rating, side, changes[side], match, now) for side in Side for rating in ratings[side]]
    SportRating.objects.bulk_create(
        ratings[Side.A] + ratings[Side.B],
        update_conflicts=True,
        unique_fields=["user", "sport"],
        update_fields=["rating", "peak", "matches_played", "wins", "last_change", "updated_at"],
    )
    return RatingChange.objects.bulk_create(ledger_rows)


def calculate_side_changes(sides: Mapping[Side, Sequence[PlayerRating]], winner: str) -> dict[Side, int]:
    return {
        Side.A: calculate_rating_change(sides[Side.A], sides[Side.B], is_winner=winner == Side.A),
        Side.B: calculate_rating_change(sides[Side.B], sides[Side.A], is_winner=winner == Side.B),
    }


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


def _move_rating(rating: SportRating, side: Side, change: int, match: Match, now: datetime) -> RatingChange:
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
    rating.wins += side == match.winner
    rating.last_change = change
    return ledger_row
