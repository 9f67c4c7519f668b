"""Applies a result to its players' streaks, records and achievements."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from rallybook.accounts.models import User
from rallybook.achievements.models import SportRecord
from rallybook.achievements.records import add_match_to_records, rebuild_records
from rallybook.achievements.rules import PlayerTotals
from rallybook.achievements.services import revoke_unmet_achievements, unlock_achievements
from rallybook.matches.models import Match
from rallybook.matches.services.locks import lock_players
from rallybook.ratings.models import RatingChange
from rallybook.streaks.models import Streak
from rallybook.streaks.services import add_match_to_streaks, recount_streaks


def update_player_records(
    *, match: Match, users: Sequence[User], rating_changes: Sequence[RatingChange], now: datetime
) -> None:
    """Add a newly confirmed match for the locked `users`. No query reads their earlier matches."""
    streaks = add_match_to_streaks(match=match, users=users, now=now)
    records = add_match_to_records(match=match, users=users, rating_changes=rating_changes)
    unlock_achievements(match=match, totals_by_user=_build_totals(streaks, records), now=now)


def rebuild_player_records(*, match: Match, now: datetime) -> None:
    """Recalculate for the players of a locked `match`, after its correction or void was saved."""
    users = lock_players(match)
    streaks = recount_streaks(match=match, users=users, now=now)
    totals_by_user = _build_totals(streaks, [record for user in users for record in rebuild_records(user=user)])
    revoke_unmet_achievements(totals_by_user=totals_by_user)
    unlock_achievements(match=match, totals_by_user=totals_by_user, now=now)


def _build_totals(streaks: Sequence[Streak], records: Sequence[SportRecord]) -> dict[UUID, PlayerTotals]:
    return {
        streak.user_id: PlayerTotals(
            [record for record in records if record.user_id == streak.user_id], streak.longest_length
        )
        for streak in streaks
    }
