"""An organiser's powers over results: settle one in a ladder or tournament, and correct or void a confirmed one."""

from datetime import datetime
from uuid import UUID

from django.db import transaction

from rallybook.accounts.models import User
from rallybook.matches.choices import MatchStatus, OrganiserAction
from rallybook.matches.errors import ResultNotPendingError
from rallybook.matches.models import Match
from rallybook.matches.notifications import notify_organiser_action
from rallybook.matches.services.locks import lock_players, lock_visible_match
from rallybook.matches.services.organiser_results import (
    TypedResult,
    check_organiser_action,
    get_organiser_actions,
    mark_voided,
    record_action,
    store_result,
)
from rallybook.ratings.corrections import revise_rating_changes
from rallybook.tournaments.services.results import is_knockout_match, update_tournament_fixture
from rallybook.workflows.arranged_matches import update_arrangement
from rallybook.workflows.confirm_match import apply_result
from rallybook.workflows.player_records import rebuild_player_records


def get_available_actions(match: Match, user: User) -> set[OrganiserAction]:
    """Return the actions to offer `user`, less those that the match's event refuses."""
    actions = get_organiser_actions(match, user)
    return actions - {OrganiserAction.VOIDED} if is_knockout_match(match) else actions


@transaction.atomic
def settle_result(
    *, organiser: User, match_id: UUID, revision: int, now: datetime, result: TypedResult | None = None
) -> Match:
    """Make an event's result count at once: `result`, or else the one that was submitted."""
    match = lock_visible_match(user=organiser, match_id=match_id)
    check_organiser_action(match=match, user=organiser, action=OrganiserAction.SETTLED, revision=revision)
    if result:
        store_result(match=match, organiser=organiser, action=OrganiserAction.SETTLED, result=result, now=now)
    elif match.status in (MatchStatus.AWAITING_CONFIRM, MatchStatus.DISPUTED):
        record_action(match=match, organiser=organiser, action=OrganiserAction.SETTLED, now=now)
    else:
        raise ResultNotPendingError
    apply_result(match=match, confirmer=organiser, now=now)
    return match


@transaction.atomic
def correct_result(*, organiser: User, match_id: UUID, revision: int, result: TypedResult, now: datetime) -> Match:
    match = _lock_confirmed_match(organiser, match_id, OrganiserAction.CORRECTED, revision)
    previous_winner = match.winner
    store_result(match=match, organiser=organiser, action=OrganiserAction.CORRECTED, result=result, now=now)
    _apply_correction(match, previous_winner, now)
    notify_organiser_action(match, organiser)
    return match


@transaction.atomic
def void_result(*, organiser: User, match_id: UUID, revision: int, now: datetime) -> Match:
    match = _lock_confirmed_match(organiser, match_id, OrganiserAction.VOIDED, revision)
    previous_winner = match.winner
    mark_voided(match=match, organiser=organiser, now=now)
    _apply_correction(match, previous_winner, now)
    notify_organiser_action(match, organiser)
    return match


def _lock_confirmed_match(organiser: User, match_id: UUID, action: OrganiserAction, revision: int) -> Match:
    match = lock_visible_match(user=organiser, match_id=match_id)
    check_organiser_action(match=match, user=organiser, action=action, revision=revision)
    lock_players(match)
    return match


def _apply_correction(match: Match, previous_winner: str, now: datetime) -> None:
    """Let each app follow a corrected or voided result. An app refuses it by raising. No ladder moves."""
    update_tournament_fixture(match)
    update_arrangement(match, now)
    revise_rating_changes(match=match, previous_winner=previous_winner, now=now)
    rebuild_player_records(match=match, now=now)
