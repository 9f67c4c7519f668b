from dataclasses import replace
from datetime import datetime

from django.db import transaction

from rallybook.accounts.models import User
from rallybook.matches.choices import MatchStatus, OrganiserAction
from rallybook.matches.models import Match
from rallybook.matches.notifications import notify_result_submitted
from rallybook.matches.permissions import get_confirmer_ids
from rallybook.matches.services.locks import lock_own_match
from rallybook.matches.services.organiser_results import get_organiser_actions, record_action
from rallybook.matches.services.setup import create_match, keep_former_players, update_setup
from rallybook.matches.services.sync import SyncPlan, apply_sync, plan_first_sync, plan_sync
from rallybook.matches.sync_request import SyncRequest
from rallybook.tournaments.services.results import release_tournament_fixture, update_tournament_fixture
from rallybook.workflows.arranged_matches import release_arrangement, update_arrangement
from rallybook.workflows.confirm_match import apply_result
from rallybook.workflows.match_contexts import resolve_context
from rallybook.workflows.player_records import rebuild_player_records


@transaction.atomic
def sync_match(*, scorer: User, request: SyncRequest, now: datetime) -> Match:
    """Store one batch, submission, edit or reopening from the scorer's device. Idempotent."""
    match = lock_own_match(user=scorer, match_id=request.match_id)
    if match is None:
        first_plan = plan_first_sync(scorer=scorer, request=request, now=now)
        match = create_match(
            match_id=request.match_id,
            scorer=scorer,
            setup=request.setup,
            context=resolve_context(scorer=scorer, setup=request.setup),
            is_friendly=request.is_friendly,
            started_at=first_plan.started_at,
        )
        _apply_plan(scorer, match, request, first_plan, now)
        return match

    request = replace(request, setup=keep_former_players(match, request.setup))
    if plan := plan_sync(match=match, request=request, now=now):
        if plan.is_setup_changed:
            context = resolve_context(scorer=scorer, setup=request.setup)
            release_tournament_fixture(match)
            release_arrangement(match)
            update_setup(match=match, scorer=scorer, setup=request.setup, context=context)
        _apply_plan(scorer, match, request, plan, now)
    return match


def _apply_plan(scorer: User, match: Match, request: SyncRequest, plan: SyncPlan, now: datetime) -> None:
    apply_sync(match=match, request=request, plan=plan, now=now)
    update_tournament_fixture(match)
    update_arrangement(match, now)
    if match.status == MatchStatus.AWAITING_CONFIRM:
        _request_confirmation(scorer, match, now)
    elif match.status == MatchStatus.CONFIRMED:
        # The scorer corrected a result against guests.
        rebuild_player_records(match=match, now=now)


def _request_confirmation(scorer: User, match: Match, now: datetime) -> None:
    """Runs for each submitted or edited result that has a winner."""
    if scorer.id not in match.user_ids and OrganiserAction.SETTLED in get_organiser_actions(match, scorer):
        # A result that an organiser enters for an event counts at once.
        record_action(match=match, organiser=scorer, action=OrganiserAction.SETTLED, now=now)
        apply_result(match=match, confirmer=scorer, now=now)
    elif get_confirmer_ids(match):
        notify_result_submitted(match, scorer)
    else:
        apply_result(match=match, confirmer=scorer, now=now)
