"""Inbox notifications and live updates about a tournament."""

from collections.abc import Iterable

from rallybook.common.live_updates import build_topic, publish_change
from rallybook.matches.models import Match
from rallybook.notifications.services import Mention, NotificationKind, Param, Subject, notify_users
from rallybook.notifications.times import format_local_time
from rallybook.tournaments.models import Entrant, Tournament, TournamentFixture

ENTERED = NotificationKind("tournamentEntered", "You’re entered", "{name} entered you in {tournament}.")
DRAW_PUBLISHED = NotificationKind("tournamentDrawn", "The draw is out", "See who you play in {tournament}.")
NEXT_MATCH = NotificationKind(
    "tournamentNextMatch", "Your next match", "You play {name} in {tournament}: {time}, court {court}."
)
MATCH_MOVED = NotificationKind(
    "tournamentMatchMoved", "Match moved", "Your match in {tournament} is now {time}, court {court}."
)
WALKOVER = NotificationKind("tournamentWalkover", "Walkover", "{name} won your match in {tournament} by walkover.")
WALKOVER_WON = NotificationKind("tournamentWalkoverWon", "Walkover", "You beat {name} by walkover in {tournament}.")
WITHDRAWN = NotificationKind("tournamentWithdrawn", "Withdrawn", "You are no longer playing in {tournament}.")
CHAMPION = NotificationKind("tournamentChampion", "We have a champion", "{name} won {tournament}.")


def notify_entrants(
    tournament: Tournament, entrants: Iterable[Entrant], kind: NotificationKind, **params: Param
) -> None:
    user_ids = {user_id for entrant in entrants for user_id in entrant.user_ids}
    if user_ids:
        notify_users(user_ids, kind, {"tournament": tournament.name, **params}, Subject("tournament", tournament.id))


def mention_entrant(entrant: Entrant) -> Mention:
    return Mention(entrant.name, entrant.user_ids)


def describe_slot(tournament: Tournament, fixture: TournamentFixture) -> dict[str, str | int]:
    """Return the `time` and `court` params, with the time local to the tournament."""
    if fixture.scheduled_at is None or fixture.court is None:
        raise ValueError(f"Fixture {fixture.id} is a bye and has no slot.")
    return {"time": format_local_time(fixture.scheduled_at, tournament.time_zone), "court": fixture.court}


def publish_tournament_change(tournament: Tournament) -> None:
    """Tell the followers of the draw, and the club, whose lists and Home screens show it."""
    data = {"tournamentId": str(tournament.id)}
    publish_change(build_topic("tournament", tournament.id), "draw", data)
    publish_change(build_topic("club", tournament.club_id), "tournaments", data)


def publish_fixture_score(fixture: TournamentFixture, match: Match) -> None:
    """Carries the score, so that a follower need not refetch the draw for each point."""
    data = {"fixtureId": str(fixture.id), "matchId": str(match.id), "sets": match.sets}
    publish_change(build_topic("tournament", fixture.tournament_id), "score", data)
