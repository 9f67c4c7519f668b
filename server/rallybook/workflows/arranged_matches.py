"""Connects a locked match to the challenge or recurring fixture that it names. Other matches are ignored."""

from datetime import datetime

from rallybook.challenges.services.results import record_challenge_result, release_challenge_result
from rallybook.fixtures.services.results import record_fixture_result, release_fixture_result
from rallybook.matches.choices import ContextType, MatchStatus
from rallybook.matches.models import Match
from rallybook.matches.services.locks import lock_players

_RESULT_STATUSES = (MatchStatus.AWAITING_CONFIRM, MatchStatus.DISPUTED, MatchStatus.CONFIRMED)


def update_arrangement(match: Match, now: datetime) -> None:
    """Apply the current status of `match`. Idempotent. Raises if the challenge or fixture has another result."""
    # At revision 0 a match has never been submitted, so a plain point costs no query.
    if match.context_type not in (ContextType.CHALLENGE, ContextType.FIXTURE) or match.revision == 0:
        return
    # A submission may be confirmed later in the same transaction, so its players must be locked first.
    lock_players(match)
    if match.status not in _RESULT_STATUSES:
        release_arrangement(match)
    elif match.context_type == ContextType.CHALLENGE:
        record_challenge_result(match, now)
    else:
        record_fixture_result(match)


def release_arrangement(match: Match) -> None:
    """Free the challenge or fixture of a match that is no longer its result."""
    if match.context_type == ContextType.CHALLENGE:
        release_challenge_result(match)
    elif match.context_type == ContextType.FIXTURE:
        release_fixture_result(match)
