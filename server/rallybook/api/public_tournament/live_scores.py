"""The tennis and padel scores of matches in progress, down to the point. A match stores only its games."""

from uuid import UUID

from rallybook.matches.models import MatchLog
from rallybook.matches.scoring import MatchResult, Side, replay_match
from rallybook.matches.scoring.rules import OPPONENTS, Tally
from rallybook.tournaments.draws import DrawFixture
from rallybook.tournaments.models import Tournament

_POINT_LABELS = ["0", "15", "30", "40"]


def replay_live_matches(tournament: Tournament, fixtures: list[DrawFixture]) -> dict[UUID, MatchResult]:
    """Return each score by fixture id, in one query. The other sports store their points, so they get none."""
    options = tournament.options
    if options["kind"] != "sets":
        return {}
    fixture_ids = {fixture.match_id: fixture.id for fixture in fixtures if fixture.match_id}
    logs = MatchLog.objects.filter(match_id__in=fixture_ids).values_list("match_id", "events")
    return {
        fixture_ids[match_id]: replay_match(
            sport=tournament.sport, match_format=tournament.format, options=options, events=events
        )
        for match_id, events in logs
    }


def format_game_points(points: Tally, side: Side) -> str:
    if points[side] < len(_POINT_LABELS):
        return _POINT_LABELS[points[side]]
    return "AD" if points[side] > points[OPPONENTS[side]] else "40"
