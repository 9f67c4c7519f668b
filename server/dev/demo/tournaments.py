from collections.abc import Sequence
from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import time_machine

from dev.demo.context import SeedContext
from dev.demo.match_simulation import DEMO_OPTIONS, build_player_ref, confirm_demo_match, submit_demo_match
from rallybook.accounts.models import User
from rallybook.clubs.models import ClubRole
from rallybook.common.choices import Sport
from rallybook.matches.choices import ContextType, MatchFormat
from rallybook.matches.models import Match
from rallybook.tournaments.models import Tournament, TournamentFixture, TournamentType
from rallybook.tournaments.selectors import get_entrants
from rallybook.tournaments.services.publishing import publish_draw
from rallybook.tournaments.services.setup import create_tournament, enable_public_link, open_entries

_TIME_ZONE = ZoneInfo("Europe/London")
_GUEST_FIRST_NAMES = ["Ana", "Ben", "Chen", "Dara", "Eli", "Femi", "Gita", "Hugo", "Isla", "Jon"]
_GUEST_SURNAMES = ["Bello", "Novak", "Sato", "Marin", "Quinn", "Larsen"]


def seed_tournaments(context: SeedContext) -> None:
    _seed_complete_doubles(context)
    _seed_round_robin(context)
    _seed_large_knockout(context)
    _seed_championship(context)
    _create_tournament(
        context, "Spring pickleball social", Sport.PICKLEBALL, "hannah sam grace zoe alexandria", day_offset=19
    )


def _seed_complete_doubles(context: SeedContext) -> None:
    pairs = "maya+priya daniel+sofia lucas+zoe sam+tom"
    tournament = _create_tournament(
        context, "Autumn padel cup", Sport.PADEL, pairs, day_offset=-3, format=MatchFormat.DOUBLES, slot_minutes=90
    )
    for fixture in tournament.fixtures.order_by("round", "position"):
        fixture.refresh_from_db()
        confirm_demo_match(_play_fixture(context, fixture))


def _seed_round_robin(context: SeedContext) -> None:
    """One match a day. The six that are played leave entrants level on wins."""
    tournament = _create_tournament(
        context,
        "Winter squash league",
        Sport.SQUASH,
        "tom james oliver kenji maya",
        day_offset=-6,
        type=TournamentType.ROUND_ROBIN,
        court_count=1,
        daily_end_time=time(11),
    )
    for fixture in tournament.fixtures.order_by("scheduled_at")[:6]:
        confirm_demo_match(_play_fixture(context, fixture))


def _seed_large_knockout(context: SeedContext) -> None:
    """Part-way through the first round, in which each member meets a guest."""
    members = ["maya", "wei", "kenji", "ravi", "fatima", "grace", "chloe", "noah", "callum", "ines", "marcus", "elena"]
    guests = [f"{first_name} {surname}" for surname in _GUEST_SURNAMES for first_name in _GUEST_FIRST_NAMES]
    tournament = _create_tournament(
        context,
        "Northgate Open",
        Sport.TABLE_TENNIS,
        members + guests[: 64 - len(members)],
        day_offset=-1,
        club="northgate",
        court_count=4,
        slot_minutes=30,
        daily_end_time=time(12, 30),
    )
    enable_public_link(user=context.users["wei"], tournament_id=tournament.id)
    for fixture in tournament.fixtures.filter(round=1, position__lt=20).order_by("position"):
        confirm_demo_match(_play_fixture(context, fixture))


def _seed_championship(context: SeedContext) -> None:
    """One quarter-final is played and the other is live, unless Maya is in it: hers is left for the user."""
    tournament = _create_tournament(
        context, "Club championship", Sport.TENNIS, "maya daniel priya sofia kenji tom", day_offset=0, slot_minutes=90
    )
    enable_public_link(user=context.users["maya"], tournament_id=tournament.id)
    maya_seed = tournament.entrants.get(roster__user=context.users["maya"]).seed
    quarter_finals = tournament.fixtures.filter(round=1, is_bye=False).order_by("position")
    *played, live = [fixture for fixture in quarter_finals if maya_seed not in fixture.seeds]
    for fixture in played:
        confirm_demo_match(_play_fixture(context, fixture, started_at=context.now - timedelta(hours=3)))
    _play_fixture(context, live, started_at=context.now - timedelta(minutes=40), live_event_count=80)


def _create_tournament(
    context: SeedContext,
    name: str,
    sport: Sport,
    entrants: str | Sequence[str],
    *,
    day_offset: int,
    club: str = "riverside",
    **setup: object,
) -> Tournament:
    """Open a future tournament for entries, or publish the draw of one that has started.

    An entrant is a key of `context.users`, two keys joined by "+", or a guest's name.
    """
    first_day = (context.now + timedelta(days=day_offset)).astimezone(_TIME_ZONE).date()
    defaults = {
        "name": name,
        "sport": sport,
        "format": MatchFormat.SINGLES,
        "options": DEMO_OPTIONS[sport],
        "type": TournamentType.SINGLE_ELIM,
        "starts_at": datetime.combine(first_day, time(10), _TIME_ZONE),
        "time_zone": _TIME_ZONE.key,
        "daily_start_time": time(10),
        "daily_end_time": time(18),
        "court_count": 2,
        "slot_minutes": 60,
    }
    sides = [
        [build_player_ref(context, key) for key in side.split("+")]
        for side in (entrants.split() if isinstance(entrants, str) else entrants)
    ]
    club_id = context.clubs[club].id
    owner = _get_owner(club_id)
    with time_machine.travel(context.now + timedelta(days=min(day_offset, 0) - 1)):
        tournament = create_tournament(user=owner, club_id=club_id, setup=defaults | setup, sides=sides)
        if day_offset > 0:
            open_entries(user=owner, tournament_id=tournament.id)
            return tournament
        return publish_draw(user=owner, tournament_id=tournament.id)


def _play_fixture(
    context: SeedContext,
    fixture: TournamentFixture,
    *,
    started_at: datetime | None = None,
    live_event_count: int | None = None,
) -> Match:
    """A guest is never the scorer: the club's owner scores for them."""
    tournament = fixture.tournament
    keys_by_id = {user.id: key for key, user in context.users.items()}
    sides_by_seed = {
        entrant.seed: [
            keys_by_id[player.user_id] if player.user_id else player.guest_name for player in entrant.players
        ]
        for entrant in get_entrants(tournament, fixture.seeds)
    }
    side_a, side_b = (sides_by_seed[seed] for seed in fixture.seeds)
    return submit_demo_match(
        context,
        tournament.sport,
        side_a,
        side_b,
        started_at=started_at or fixture.scheduled_at or context.now,
        context_type=ContextType.TOURNAMENT,
        context_id=fixture.id,
        live_event_count=live_event_count,
        scorer=context.users.get(side_a[0]) or _get_owner(tournament.club_id),
    )


def _get_owner(club_id: UUID) -> User:
    return User.objects.get(club_memberships__club=club_id, club_memberships__role=ClubRole.OWNER)
