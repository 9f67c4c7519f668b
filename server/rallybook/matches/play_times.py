"""When a match was played. The device's clock may be wrong, which never costs a live-scored match."""

from datetime import datetime, timedelta

from rallybook.common.errors import InvalidInputError
from rallybook.matches.models import Match
from rallybook.matches.sync_request import SyncRequest

# 30 days, plus one because the app offers calendar dates in the player's time zone.
MAX_TYPED_AGE = timedelta(days=31)
MAX_TYPED_CLOCK_SKEW = timedelta(days=1)
MAX_OFFLINE_AGE = timedelta(days=365)
MAX_PLAUSIBLE_DURATION = timedelta(hours=12)


def resolve_start_time(match: Match | None, request: SyncRequest, now: datetime) -> datetime:
    """Return the start time to store. `match` is None on the first sync."""
    if request.is_typed:
        return _resolve_typed_start_time(match, request.started_at, now)
    if match:
        return match.started_at
    if now - MAX_OFFLINE_AGE <= request.started_at <= now:
        return request.started_at
    duration = _get_duration(request)
    return now - duration if duration <= MAX_PLAUSIBLE_DURATION else now


def resolve_end_time(started_at: datetime, request: SyncRequest, now: datetime) -> datetime:
    """Add the duration that the device measured, which is right even if its clock is offset."""
    if request.ended_at is None and not request.is_typed:
        return now
    return started_at + min(_get_duration(request), now - started_at)


def _resolve_typed_start_time(match: Match | None, started_at: datetime, now: datetime) -> datetime:
    first_synced_at = match.created_at if match else now
    if first_synced_at - MAX_TYPED_AGE <= started_at <= now + MAX_TYPED_CLOCK_SKEW:
        return min(started_at, now)
    if match and (match.highest_seq or match.started_at == started_at):
        return match.started_at
    raise InvalidInputError(fields={"match.startedAt": ["A typed result must be dated within the last 30 days."]})


def _get_duration(request: SyncRequest) -> timedelta:
    return max(request.ended_at - request.started_at, timedelta()) if request.ended_at else timedelta()
