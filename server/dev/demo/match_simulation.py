"""Simulates a match rally by rally and plays it through the real workflows."""

from bisect import bisect_left
from datetime import UTC, datetime, timedelta
from random import Random
from uuid import UUID

import time_machine

from dev.demo.context import SeedContext
from rallybook.accounts.models import User
from rallybook.common.choices import Sport
from rallybook.matches.choices import ContextType, MatchFormat, MatchStatus
from rallybook.matches.formats import get_formats
from rallybook.matches.logs import Log
from rallybook.matches.models import Match
from rallybook.matches.permissions import get_confirmer_ids
from rallybook.matches.scoring import ScoreEvent, ScoringOptions, Side, replay_match
from rallybook.matches.scoring.types import PointsOptions, SetsOptions
from rallybook.matches.sync_request import MatchSetup, PlayerRef, SyncRequest
from rallybook.workflows.confirm_match import confirm_match
from rallybook.workflows.sync_match import sync_match

_RALLY_DURATION = timedelta(seconds=28)
# More rallies than any simulated match needs. The log is cut where the match is won.
_RALLY_POOL_SIZE = 600
_BASKETS_PER_PERIOD = 14

_TENNIS_OPTIONS: SetsOptions = {
    "kind": "sets",
    "bestOf": 3,
    "gamesPerSet": 6,
    "tiebreakAtGames": 6,
    "deuceRule": "advantage",
    "finalSetRule": "standard",
}
_GAMES_TO_11: PointsOptions = {
    "kind": "points",
    "bestOf": 5,
    "targetPoints": 11,
    "finalTargetPoints": 11,
    "winBy": 2,
    "maxPoints": None,
    "scoringMode": "rally",
}
DEMO_OPTIONS: dict[str, ScoringOptions] = {
    Sport.TENNIS: _TENNIS_OPTIONS,
    Sport.PADEL: {**_TENNIS_OPTIONS, "deuceRule": "goldenPoint"},
    Sport.PICKLEBALL: {**_GAMES_TO_11, "bestOf": 3, "scoringMode": "sideOut"},
    Sport.BADMINTON: {**_GAMES_TO_11, "bestOf": 3, "targetPoints": 21, "finalTargetPoints": 21, "maxPoints": 30},
    Sport.TABLE_TENNIS: _GAMES_TO_11,
    Sport.SQUASH: _GAMES_TO_11,
    Sport.RACQUETBALL: {**_GAMES_TO_11, "bestOf": 3, "targetPoints": 15, "winBy": 1, "scoringMode": "sideOut"},
    Sport.BASKETBALL: {"kind": "periods", "periodCount": 4},
    Sport.VOLLEYBALL: {**_GAMES_TO_11, "targetPoints": 25, "finalTargetPoints": 15},
}

# A player's edge in each rally, in percentage points. Everyone else has none.
_SKILLS = {
    "daniel": 12, "wei": 11, "priya": 8, "maya": 7, "kenji": 5, "sofia": 4, "marcus": 3, "ravi": 2, "tom": 1,
    "aisha": -2, "lucas": -2, "noah": -3, "zoe": -4, "sam": -5, "hannah": -6, "oliver": -8, "alexandria": -10,
}  # fmt: skip


def submit_demo_match(
    context: SeedContext,
    sport: str,
    side_a: list[str],
    side_b: list[str],
    *,
    started_at: datetime,
    winner: Side | None = None,
    context_type: str = ContextType.NONE,
    context_id: UUID | None = None,
    options: ScoringOptions | None = None,
    live_event_count: int | None = None,
    scorer: User | None = None,
) -> Match:
    """Score a match as the first player of `side_a` and submit it, or leave it live after `live_event_count` events.

    `scorer` replaces that player.
    A side holds keys of `context.users`; any other name is a guest. Skill decides the match unless `winner` is given.
    """
    formats = get_formats(sport)
    setup = MatchSetup(
        sport=sport,
        format=MatchFormat.TEAM if MatchFormat.TEAM in formats else formats[len(side_a) - 1],
        options=options or DEMO_OPTIONS[sport],
        side_a=[build_player_ref(context, name) for name in side_a],
        side_b=[build_player_ref(context, name) for name in side_b],
        context_type=context_type,
        context_id=context_id,
    )
    edge = {"A": 6.0, "B": -6.0}[winner] if winner else _get_skill(side_a) - _get_skill(side_b)
    actions = simulate_match(context.random, setup, 0.5 + edge / 100, winner)[:live_event_count]
    ended_at = started_at + len(actions) * _RALLY_DURATION
    request = SyncRequest(
        match_id=UUID(int=context.random.getrandbits(128), version=4),
        setup=setup,
        status=MatchStatus.LIVE if live_event_count else MatchStatus.AWAITING_CONFIRM,
        started_at=started_at,
        ended_at=ended_at,
        events=build_log(actions, started_at),
    )
    with time_machine.travel(ended_at):
        return sync_match(scorer=scorer or context.users[side_a[0]], request=request, now=ended_at)


def confirm_demo_match(match: Match) -> Match:
    """Confirm a submitted match as an opponent, ten minutes after it ended."""
    if match.status == MatchStatus.CONFIRMED or match.ended_at is None:
        return match
    confirmer = User.objects.filter(id__in=get_confirmer_ids(match)).earliest("display_name")
    confirmed_at = match.ended_at + timedelta(minutes=10)
    with time_machine.travel(confirmed_at):
        return confirm_match(user=confirmer, match_id=match.id, revision=match.revision, now=confirmed_at)


def build_player_ref(context: SeedContext, name: str) -> PlayerRef:
    return PlayerRef(user_id=context.users[name].id) if name in context.users else PlayerRef(guest_name=name)


def _get_skill(side: list[str]) -> float:
    return sum(_SKILLS.get(name, 0) for name in side) / len(side)


def simulate_match(random: Random, setup: MatchSetup, probability: float, winner: Side | None) -> list[ScoreEvent]:
    """Return the events of a finished match in which side A wins each rally with `probability`."""

    def find_winner(events: list[ScoreEvent]) -> Side | None:
        return replay_match(sport=setup.sport, match_format=setup.format, options=setup.options, events=events).winner

    while True:
        events = _draw_events(random, setup.sport, probability)
        if (actual_winner := find_winner(events)) and winner in (None, actual_winner):
            break
    return events[: bisect_left(range(len(events)), True, key=lambda count: bool(find_winner(events[:count])))]


def _draw_events(random: Random, sport: str, probability: float) -> list[ScoreEvent]:
    is_basketball = sport == Sport.BASKETBALL
    events: list[ScoreEvent] = [] if is_basketball else [{"type": "serve", "side": random.choice(["A", "B"])}]
    for rally_number in range(1, _RALLY_POOL_SIZE):
        point_value = random.choice([1, 2, 2, 2, 3]) if is_basketball else 1
        events.append(
            {"type": "point", "side": "A" if random.random() < probability else "B", "pointValue": point_value}
        )
        if is_basketball and rally_number % _BASKETS_PER_PERIOD == 0:
            events.append({"type": "periodEnd"})
    return events


def build_log(actions: list[ScoreEvent], started_at: datetime) -> Log:
    start = started_at.astimezone(UTC)
    return [
        {**action, "seq": seq, "device": "phone", "at": f"{start + seq * _RALLY_DURATION:%Y-%m-%dT%H:%M:%S}.000Z"}
        for seq, action in enumerate(actions, start=1)
    ]
