"""Decides what a sync changes, and stores it."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from rallybook.accounts.models import User
from rallybook.matches.choices import EndReason, MatchStatus
from rallybook.matches.errors import LogConflictError, MatchConfirmedError, MatchDeletedError, StaleRevisionError
from rallybook.matches.logs import Log, contains_batch, merge_batch, restore_sender_log
from rallybook.matches.models import Match, MatchTombstone
from rallybook.matches.notifications import publish_score
from rallybook.matches.permissions import is_correctable_by_scorer
from rallybook.matches.play_times import resolve_end_time, resolve_start_time
from rallybook.matches.scores import Score, derive_score
from rallybook.matches.selectors import get_log
from rallybook.matches.services.setup import get_setup
from rallybook.matches.services.storage import save_log, save_match
from rallybook.matches.sync_request import SyncRequest

CONFIRMATION_WINDOW = timedelta(hours=72)


@dataclass(frozen=True)
class SyncPlan:
    """The state that an accepted request leads to."""

    log: Log
    score: Score
    started_at: datetime
    is_setup_changed: bool


def plan_first_sync(*, scorer: User, request: SyncRequest, now: datetime) -> SyncPlan:
    if MatchTombstone.objects.filter(user=scorer, match_id=request.match_id).exists():
        raise MatchDeletedError
    return _build_plan(None, request, restore_sender_log([], request.events), now)


def plan_sync(*, match: Match, request: SyncRequest, now: datetime) -> SyncPlan | None:
    """Return None for a request that is accepted but changes nothing, such as a retry."""
    stored_log = get_log(match)
    if not match.is_submitted and not request.is_submission:
        is_behind = bool(request.events) and request.events[-1]["seq"] < len(stored_log)
        if is_behind and contains_batch(stored_log, request.events):
            return None
        return _build_plan(match, request, merge_batch(stored_log, request.events), now)

    # What remains is a submission, an edit or a reopening. Each needs the current revision.
    is_current = request.revision == match.revision
    if is_current and (not match.is_final or _is_permitted_correction(match, request)):
        return _build_plan(match, request, _get_submitted_log(stored_log, request), now)
    if _repeats_stored_state(match, stored_log, request):
        return None
    raise MatchConfirmedError if match.is_final else StaleRevisionError


def apply_sync(*, match: Match, request: SyncRequest, plan: SyncPlan, now: datetime) -> None:
    save_log(match, plan.log)
    match.sets = plan.score.sets
    if match.status == request.status and not match.is_submitted and not plan.is_setup_changed:
        match.save(update_fields=["highest_seq", "sets", "updated_at"])
        publish_score(match, plan.log)
        return

    if match.is_submitted or request.is_submission:
        match.revision += 1
    if match.status != MatchStatus.CONFIRMED:
        match.status = request.status
        match.submitted_at = now if request.is_submission else None
    match.winner, match.end_reason = plan.score.winner, plan.score.end_reason
    match.is_rated = is_ratable(match)
    match.started_at = plan.started_at
    match.ended_at = resolve_end_time(plan.started_at, request, now) if request.is_submission else None
    match.auto_confirm_at = now + CONFIRMATION_WINDOW if match.status == MatchStatus.AWAITING_CONFIRM else None
    match.disputed_by, match.dispute_reason = None, ""
    save_match(match)


def _build_plan(match: Match | None, request: SyncRequest, log: Log | None, now: datetime) -> SyncPlan:
    if log is None:
        raise LogConflictError
    return SyncPlan(
        log=log,
        score=derive_score(request, log),
        started_at=resolve_start_time(match, request, now),
        is_setup_changed=match is None or get_setup(match) != request.setup,
    )


def _get_submitted_log(stored_log: Log, request: SyncRequest) -> Log | None:
    return [] if request.is_typed else restore_sender_log(stored_log, request.events)


def _is_permitted_correction(match: Match, request: SyncRequest) -> bool:
    is_score_edit = request.status == MatchStatus.AWAITING_CONFIRM and get_setup(match) == request.setup
    return is_score_edit and is_correctable_by_scorer(match)


def _repeats_stored_state(match: Match, stored_log: Log, request: SyncRequest) -> bool:
    if not request.is_submission:
        return request.revision != match.revision and contains_batch(stored_log, request.events)
    if _get_submitted_log(stored_log, request) != stored_log:
        return False
    return derive_score(request, stored_log) == Score(match.sets, match.winner, match.end_reason)


def is_ratable(match: Match) -> bool:
    has_ended_early = match.end_reason not in ("", EndReason.COMPLETED)
    return not match.is_friendly and not has_ended_early and all(player.user_id for player in match.players)
