"""Keeps a challenge in step with its match. Workflows call these with the match and its players locked."""

from datetime import datetime

from rallybook.accounts.models import User
from rallybook.challenges.models import Challenge, ChallengeStatus
from rallybook.challenges.services.storage import lock_challenge, save_challenge
from rallybook.clubs.selectors import get_member_ids
from rallybook.ladders.positions import promote_challenger, revert_forfeit
from rallybook.matches.choices import MatchStatus
from rallybook.matches.errors import ContextHasResultError, ContextUnavailableError
from rallybook.matches.models import Match
from rallybook.matches.services.setup import MatchContext
from rallybook.matches.sync_request import MatchSetup, PlayerRef

_SCORABLE_STATUSES = (ChallengeStatus.ACCEPTED, ChallengeStatus.PLAYED, ChallengeStatus.EXPIRED)


def resolve_challenge_context(*, scorer: User, setup: MatchSetup) -> MatchContext:
    """Either player may score an accepted challenge, and so may any club mate if it is on a ladder."""
    challenges = Challenge.objects.filter(status__in=_SCORABLE_STATUSES).exclude(
        status=ChallengeStatus.EXPIRED, accepted_at=None
    )
    challenge = challenges.filter(id=setup.context_id, sport=setup.sport).first() if setup.context_id else None
    if challenge is None:
        raise ContextUnavailableError
    club_id = challenge.ladder.club_id if challenge.ladder else None
    if scorer.id not in challenge.user_ids and not (club_id and get_member_ids(club_id, [scorer.id])):
        raise ContextUnavailableError
    if {tuple(setup.side_a), tuple(setup.side_b)} != {(PlayerRef(user_id),) for user_id in challenge.user_ids}:
        raise ContextUnavailableError("sideA and sideB must be the two players of the challenge.")
    # A played challenge must not stay a way around a later block.
    return MatchContext(club_id=club_id, entrant_ids=frozenset(challenge.user_ids if challenge.is_open else ()))


def record_challenge_result(match: Match, now: datetime) -> None:
    """Make `match` the challenge's one result. Its confirmation completes the challenge and moves the ladder."""
    challenge = lock_challenge(match.context_id) if match.context_id else None
    if challenge is None:
        return
    if challenge.match_id not in (None, match.id):
        raise ContextHasResultError
    if _was_started_before_expiry(challenge, match):
        challenge.status = ChallengeStatus.ACCEPTED
    if challenge.match_id is None and challenge.status != ChallengeStatus.ACCEPTED:
        raise ContextUnavailableError
    challenge.match = match
    # A correction finds the challenge already played, so it never moves the ladder.
    if match.status == MatchStatus.CONFIRMED and challenge.status == ChallengeStatus.ACCEPTED:
        challenge.status = ChallengeStatus.PLAYED
        _move_ladder(challenge, match, now)
    save_challenge(challenge)


def release_challenge_result(match: Match) -> None:
    """Let the challenge take another result, because `match` was reopened, abandoned, detached or deleted."""
    challenge = lock_challenge(match.context_id) if match.context_id else None
    if challenge and challenge.match_id == match.id and challenge.is_open:
        challenge.match = None
        save_challenge(challenge)


def _was_started_before_expiry(challenge: Challenge, match: Match) -> bool:
    """The challenge may expire while its match is in play, or waiting on an offline phone."""
    return challenge.status == ChallengeStatus.EXPIRED and match.started_at < challenge.expires_at


def _move_ladder(challenge: Challenge, match: Match, now: datetime) -> None:
    if challenge.ladder is None:
        return
    challenger_id, defender_id = challenge.sender_id, challenge.recipient_id
    # A result that arrived after the expiry replaces the forfeit.
    revert_forfeit(challenge.ladder, challenger_id=challenger_id, defender_id=defender_id, since=challenge.expires_at)
    if any(player.user_id == challenger_id and player.side == match.winner for player in match.players):
        promote_challenger(challenge.ladder, challenger_id=challenger_id, defender_id=defender_id, match=match, now=now)
