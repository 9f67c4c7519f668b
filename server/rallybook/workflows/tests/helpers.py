"""Plays matches through the real workflows. A side is a user, a guest name, or a list of those."""

from uuid import uuid4

from django.utils import timezone

from rallybook.accounts.models import User
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.common.choices import Sport
from rallybook.matches.choices import MatchFormat, MatchStatus
from rallybook.matches.formats import get_formats, get_options_kind
from rallybook.matches.permissions import get_confirmer_ids
from rallybook.matches.scoring.tests.notation import parse_log, parse_score
from rallybook.matches.sync_request import MatchSetup, PlayerRef, SyncRequest
from rallybook.workflows.confirm_match import confirm_match
from rallybook.workflows.sync_match import sync_match

OPTIONS = {
    "sets": {
        "kind": "sets",
        "bestOf": 3,
        "gamesPerSet": 6,
        "tiebreakAtGames": 6,
        "deuceRule": "advantage",
        "finalSetRule": "standard",
    },
    "points": {
        "kind": "points",
        "bestOf": 3,
        "targetPoints": 11,
        "finalTargetPoints": 11,
        "winBy": 2,
        "maxPoints": None,
        "scoringMode": "rally",
    },
    "periods": {"kind": "periods", "periodCount": 2},
}
_SIDE_A_WINS = {"sets": "6-3 6-4", "points": "11-5 11-7", "periods": "20-15 22-18"}


def build_events(log, device="phone"):
    """Return the events of `log`, written in the notation of the scoring vectors, such as "AAB A*4 undo"."""
    return [
        {"seq": index + 1, "device": device, "at": "2027-01-01T10:00:00.000Z", **event}
        for index, event in enumerate(parse_log(log))
    ]


def build_setup(side_a, side_b, *, sport=Sport.TENNIS, options=None, **context):
    side_a, side_b = ([_build_player_ref(player) for player in _wrap_side(side)] for side in (side_a, side_b))
    is_team_sport = MatchFormat.TEAM in get_formats(sport)
    match_format = MatchFormat.TEAM if is_team_sport else get_formats(sport)[len(side_a) - 1]
    options = options or OPTIONS[get_options_kind(sport)]
    return MatchSetup(sport=sport, format=match_format, options=options, side_a=side_a, side_b=side_b, **context)


def submit_match(
    side_a,
    side_b,
    *,
    scorer=None,
    sport=Sport.TENNIS,
    options=None,
    context_type="none",
    context_id=None,
    score=None,
    log=None,
    played_at=None,
    now=None,
    **request_fields,
):
    """Submit a result, by default a typed win for `side_a`, scored by the first registered player.

    `score` is a typed score such as "3-6 4-6", and `log` replaces it with events. `now`, the server's time, defaults
    to `played_at`. `request_fields` are further fields of SyncRequest, such as `end_reason` or `is_friendly`.
    """
    users = [player for player in _wrap_side(side_a) + _wrap_side(side_b) if isinstance(player, User)]
    scorer = scorer or users[0]
    now = now or played_at or timezone.now()
    setup = build_setup(side_a, side_b, sport=sport, options=options, context_type=context_type, context_id=context_id)
    fields = {
        "match_id": uuid4(),
        "status": MatchStatus.AWAITING_CONFIRM,
        "sets": parse_score(setup.options, _SIDE_A_WINS[setup.options["kind"]] if score is None else score),
        "events": build_events(log or ""),
        **request_fields,
    }
    # The players need a common club only while the match is created.
    club = ClubFactory(members={scorer, *users})
    try:
        return sync_match(
            scorer=scorer, request=SyncRequest(setup=setup, started_at=played_at or now, **fields), now=now
        )
    finally:
        club.delete()


def play_match(side_a, side_b, **arguments):
    """Submit a result as `submit_match` does, and confirm it."""
    match = submit_match(side_a, side_b, **arguments)
    return match if match.status == MatchStatus.CONFIRMED else confirm_as_opponent(match, now=match.submitted_at)


def confirm_as_opponent(match, now=None):
    confirmer = User.objects.filter(id__in=get_confirmer_ids(match)).first()
    return confirm_match(user=confirmer, match_id=match.id, revision=match.revision, now=now or timezone.now())


def _wrap_side(side):
    return side if isinstance(side, list) else [side]


def _build_player_ref(player):
    return PlayerRef(user_id=player.id) if isinstance(player, User) else PlayerRef(guest_name=player)
