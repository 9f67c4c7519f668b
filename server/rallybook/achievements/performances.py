"""Measures what one confirmed match adds to each player's record. No queries."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from itertools import accumulate, groupby
from statistics import fmean
from uuid import UUID
from zoneinfo import ZoneInfo

from rallybook.accounts.models import User
from rallybook.matches.choices import ContextType, EndReason, MatchFormat
from rallybook.matches.models import Match, Participant
from rallybook.matches.scoring import ScoreEvent, get_effective_events
from rallybook.matches.scoring.rules import get_set_tally
from rallybook.ratings.models import RatingChange

UPSET_RATING_GAP = 100
EARLY_END_HOUR = 8
LATE_START_HOUR = 21
# A longer match was paused or left open, so its duration is not playing time.
MAX_PLAYING_TIME = timedelta(hours=5)


class BestKind(StrEnum):
    """In display order."""

    WIN_RUN = "winRun"
    POINT_RUN = "pointRun"
    COMEBACK = "comeback"
    WIN_MARGIN = "winMargin"
    OPPONENT_RATING = "opponentRating"
    DURATION = "duration"
    PEAK_RATING = "peakRating"


RATING_BEST_KINDS = (BestKind.OPPONENT_RATING, BestKind.PEAK_RATING)


class MatchTag(StrEnum):
    UPSET_WIN = "upsetWin"
    WIN_AFTER_LOST_SET = "winAfterLostSet"
    DECIDER_WIN = "deciderWin"
    SHUTOUT_SET = "shutoutSet"
    DOUBLES_WIN = "doublesWin"
    COMPETITION = "competition"
    EARLY_START = "earlyStart"
    LATE_START = "lateStart"


@dataclass(frozen=True)
class Performance:
    match_id: UUID
    is_win: bool
    partner_id: UUID | None
    values: dict[BestKind, int]
    tags: list[MatchTag]


def measure_performance(
    *, match: Match, user: User, events: Sequence[ScoreEvent], rating_changes: Sequence[RatingChange]
) -> Performance:
    """`events` is the match's log, empty for a typed score. `rating_changes` is empty for an unrated match."""
    player = next(player for player in match.players if player.user_id == user.id)
    is_win = player.side == match.winner
    values = _measure_log(match, player, events)
    conditions = _check_occasion(match, user, is_live_scored=bool(events))
    conditions[MatchTag.DOUBLES_WIN] = is_win and match.format == MatchFormat.DOUBLES

    if match.end_reason == EndReason.COMPLETED:
        set_scores = _get_set_scores(match, player)
        conditions |= _check_sets(match, set_scores, is_win=is_win)
        values[BestKind.WIN_MARGIN] = sum(won - lost for won, lost in set_scores) if is_win else 0

    own_changes, opponent_changes = _split_rating_changes(match, player, rating_changes)
    if is_win and own_changes and opponent_changes:
        own_rating, opponent_rating = (
            fmean(change.rating_before for change in changes) for changes in (own_changes, opponent_changes)
        )
        conditions[MatchTag.UPSET_WIN] = opponent_rating - own_rating >= UPSET_RATING_GAP
        values[BestKind.OPPONENT_RATING] = round(opponent_rating)
        values[BestKind.PEAK_RATING] = next(row.rating_after for row in own_changes if row.user_id == user.id)

    tags = [tag for tag, is_met in conditions.items() if is_met]
    return Performance(match.id, is_win, _find_partner_id(match, player), values, tags)


def _measure_log(match: Match, player: Participant, events: Sequence[ScoreEvent]) -> dict[BestKind, int]:
    if not events:
        return {}
    signed_points = [
        event.get("pointValue", 1) * (1 if event["side"] == player.side else -1)
        for event in get_effective_events(events)
        if event["type"] == "point"
    ]
    point_runs = (sum(run) for is_won, run in groupby(signed_points, lambda value: value > 0) if is_won)
    duration = (match.ended_at or match.started_at) - match.started_at
    return {
        BestKind.POINT_RUN: max(point_runs, default=0),
        BestKind.COMEBACK: -min(accumulate(signed_points, initial=0)) if player.side == match.winner else 0,
        BestKind.DURATION: duration // timedelta(minutes=1) if duration <= MAX_PLAYING_TIME else 0,
    }


def _check_occasion(match: Match, user: User, *, is_live_scored: bool) -> dict[MatchTag, bool]:
    # A typed score has a date, but no true time of day.
    start_hour = match.started_at.astimezone(ZoneInfo(user.time_zone)).hour
    return {
        MatchTag.COMPETITION: match.context_type in (ContextType.LADDER, ContextType.TOURNAMENT),
        MatchTag.EARLY_START: is_live_scored and start_hour < EARLY_END_HOUR,
        MatchTag.LATE_START: is_live_scored and start_hour >= LATE_START_HOUR,
    }


def _get_set_scores(match: Match, player: Participant) -> list[tuple[int, int]]:
    """Return the games or points of each set as (won, lost) for `player`."""
    tallies = [get_set_tally(match.options, set_score) for set_score in match.sets]
    return [(tally["A"], tally["B"]) if player.side == "A" else (tally["B"], tally["A"]) for tally in tallies]


def _check_sets(match: Match, set_scores: list[tuple[int, int]], *, is_win: bool) -> dict[MatchTag, bool]:
    if match.options["kind"] == "periods":
        return {}
    first_won, first_lost = set_scores[0]
    return {
        MatchTag.WIN_AFTER_LOST_SET: is_win and first_won < first_lost,
        MatchTag.DECIDER_WIN: is_win and 1 < len(set_scores) == match.options["bestOf"],
        # A match tiebreak is stored as 1-0 in games.
        MatchTag.SHUTOUT_SET: any(won > 1 and lost == 0 for won, lost in set_scores),
    }


def _split_rating_changes(
    match: Match, player: Participant, rating_changes: Sequence[RatingChange]
) -> tuple[list[RatingChange], list[RatingChange]]:
    """Return the ledger rows of the side of `player`, and those of the opponents."""
    own_ids = {other.user_id for other in match.players if other.side == player.side}
    return (
        [change for change in rating_changes if change.user_id in own_ids],
        [change for change in rating_changes if change.user_id not in own_ids],
    )


def _find_partner_id(match: Match, player: Participant) -> UUID | None:
    if match.format != MatchFormat.DOUBLES:
        return None
    return next((other.user_id for other in match.players if other.side == player.side and other != player), None)
