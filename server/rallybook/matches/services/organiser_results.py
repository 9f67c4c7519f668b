"""What an organiser may do to a match of their club, and how it is stored."""

from dataclasses import dataclass
from datetime import datetime

from rallybook.accounts.models import User
from rallybook.clubs.errors import OrganiserRequiredError
from rallybook.clubs.selectors import get_organiser_ids
from rallybook.matches.choices import EndReason, MatchStatus, OrganiserAction
from rallybook.matches.errors import OrganiserActionUnavailableError, OwnMatchError, StaleRevisionError
from rallybook.matches.models import Match
from rallybook.matches.scores import derive_typed_score
from rallybook.matches.scoring import SetScore
from rallybook.matches.services.storage import save_log, save_match
from rallybook.matches.services.sync import is_ratable


@dataclass(frozen=True, kw_only=True)
class TypedResult:
    """`winner` is read only for an early ending."""

    sets: list[SetScore]
    end_reason: str
    winner: str


def get_organiser_actions(match: Match, user: User) -> set[OrganiserAction]:
    """Return the actions that the status of `match` and the role of `user` allow."""
    organiser_ids = get_organiser_ids(match.club_id) if match.club_id else set()
    if user.id not in organiser_ids or match.is_voided:
        return set()
    is_own_match = user.id in match.user_ids
    if match.status == MatchStatus.CONFIRMED:
        return set() if is_own_match else {OrganiserAction.CORRECTED, OrganiserAction.VOIDED}
    # A club's only organiser may settle their own match, so that the event keeps moving.
    can_settle = match.is_in_event and (not is_own_match or len(organiser_ids) == 1)
    return {OrganiserAction.SETTLED} if can_settle else set()


def check_organiser_action(*, match: Match, user: User, action: OrganiserAction, revision: int) -> None:
    if match.club_id is None or user.id not in get_organiser_ids(match.club_id):
        raise OrganiserRequiredError
    if revision != match.revision:
        raise StaleRevisionError
    if action not in get_organiser_actions(match, user):
        raise OwnMatchError if user.id in match.user_ids else OrganiserActionUnavailableError


def store_result(*, match: Match, organiser: User, action: OrganiserAction, result: TypedResult, now: datetime) -> None:
    """Replace the score of a locked match. The point-by-point log is dropped if the sets differ from it."""
    score = derive_typed_score(
        options=match.options, sets=result.sets, end_reason=result.end_reason, winner=result.winner
    )
    if score.sets != match.sets:
        save_log(match, [])
    match.sets, match.winner, match.end_reason = score.sets, score.winner, score.end_reason
    match.ended_at, match.submitted_at = match.ended_at or now, match.submitted_at or now
    record_action(match=match, organiser=organiser, action=action, now=now)


def mark_voided(*, match: Match, organiser: User, now: datetime) -> None:
    """Keep the score of a locked match on view, with no winner, so that it counts for nothing."""
    match.status, match.end_reason, match.winner = MatchStatus.ABANDONED, EndReason.ABANDONED, ""
    record_action(match=match, organiser=organiser, action=OrganiserAction.VOIDED, now=now)


def record_action(*, match: Match, organiser: User, action: OrganiserAction, now: datetime) -> None:
    """Save a locked match under a new revision, so that no retry from the scorer's device undoes the action."""
    match.revision += 1
    match.is_rated = is_ratable(match) and organiser.id not in match.user_ids
    match.organiser, match.organiser_action, match.organiser_acted_at = organiser, action, now
    save_match(match)
