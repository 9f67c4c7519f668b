from django.db.models import Case, Expression, Value, When

from rallybook.matches.choices import EndReason, MatchStatus, Outcome
from rallybook.matches.logs import Log
from rallybook.matches.models import Match, MatchLog
from rallybook.matches.notifications import publish_match_change


def save_match(match: Match) -> None:
    """Save a locked match, update the copies on its participant rows and publish the change."""
    match.save()
    match.participants.update(
        sport=match.sport,
        status=match.status,
        played_at=match.started_at,
        is_rated=match.is_rated,
        outcome=_build_outcome(match),
    )
    publish_match_change(match)


def save_log(match: Match, log: Log) -> None:
    """Replace the log of a locked match. The caller saves `match.highest_seq`."""
    MatchLog.objects.filter(match=match).update(events=log)
    match.highest_seq = len(log)


def _build_outcome(match: Match) -> Expression:
    if match.status != MatchStatus.CONFIRMED or match.end_reason == EndReason.WALKOVER:
        return Value("")
    return Case(When(side=match.winner, then=Value(Outcome.WIN)), default=Value(Outcome.LOSS))
