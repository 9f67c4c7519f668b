from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, Prefetch, Q, QuerySet

from rallybook.accounts.models import User
from rallybook.clubs.models import ClubMembership
from rallybook.clubs.selectors import get_membership
from rallybook.common.errors import NotFoundError
from rallybook.matches.choices import OPEN_STATUSES, RESULT_STATUSES, MatchStatus
from rallybook.matches.logs import Log
from rallybook.matches.models import PLAYER_FIELDS, Match, MatchLog, Participant

# Django lets a prefetch fill a cached_property, here `Match.players`.
PLAYERS_PROPERTY = "players"
_PARTICIPANT_FIELDS = (*PLAYER_FIELDS, "match", "side", "is_hidden")
# A match with no sync for this long was left unfinished, so there is nothing to follow.
_LIVE_IDLE_TIMEOUT = timedelta(minutes=30)
# Bounds the scan of the club's index.
_MAX_LIVE_MATCH_AGE = timedelta(days=1)


def is_own_match(match: Match, user: User) -> bool:
    return user.id == match.created_by_id or user.id in match.user_ids


def is_match_visible(match: Match, user: User) -> bool:
    """A match is visible to its scorer, its players and the members of its club."""
    if is_own_match(match, user):
        return True
    return match.club_id is not None and ClubMembership.objects.filter(club_id=match.club_id, user=user).exists()


def get_match(user: User, match_id: UUID) -> Match:
    """Return the match, or raise NotFoundError unless `user` may see it."""
    match = Match.objects.select_related("log").filter(id=match_id).first()
    if match is None or not is_match_visible(match, user):
        raise NotFoundError
    return match


def get_own_match(user: User, match_id: UUID) -> Match:
    """Return the match, or raise NotFoundError unless `user` scores it or plays in it."""
    match = get_match(user, match_id)
    if not is_own_match(match, user):
        raise NotFoundError
    return match


def get_log(match: Match) -> Log:
    log: Log = MatchLog.objects.values_list("events", flat=True).get(match=match)
    return log


def prefetch_players(matches: QuerySet[Match]) -> QuerySet[Match]:
    """Fill `Match.players` for all of `matches` in one query."""
    participants = Participant.objects.select_related("user").only(*_PARTICIPANT_FIELDS).order_by("side", "position")
    return matches.prefetch_related(Prefetch("participants", participants, to_attr=PLAYERS_PROPERTY))


def get_open_matches(user: User) -> QuerySet[Match]:
    """Return the unfinished and unconfirmed matches that `user` scores or plays in, newest first."""
    played_ids = Participant.objects.filter(user=user, status__in=OPEN_STATUSES).values("match_id")
    scored_ids = Match.objects.filter(created_by=user, status__in=OPEN_STATUSES).values("id")
    return Match.objects.filter(id__in=scored_ids.union(played_ids)).order_by("-started_at", "-id")


def get_context_results(user: User, context_id: UUID) -> QuerySet[Match]:
    """Return the submitted results that name `context_id` and that `user` may see, newest first."""
    is_player = Exists(Participant.objects.filter(match=OuterRef("id"), user=user))
    is_club_member = Exists(ClubMembership.objects.filter(club=OuterRef("club"), user=user))
    results = Match.objects.filter(context_id=context_id, status__in=RESULT_STATUSES)
    return results.filter(Q(created_by=user) | is_player | is_club_member).order_by("-started_at", "-id")


def get_club_matches(user: User, club_id: UUID) -> QuerySet[Match]:
    """Return the club's started matches, newest first, or raise NotFoundError unless `user` belongs to the club."""
    club = get_membership(user.id, club_id).club
    return Match.objects.filter(club=club).exclude(status=MatchStatus.DRAFT).order_by("-started_at", "-id")


def get_live_club_matches(user: User, club_id: UUID, now: datetime) -> QuerySet[Match]:
    """Return the club's matches in progress that `user` neither scores nor plays in, newest first."""
    matches = get_club_matches(user, club_id).filter(
        status__in=(MatchStatus.LIVE, MatchStatus.PAUSED),
        started_at__gte=now - _MAX_LIVE_MATCH_AGE,
        updated_at__gte=now - _LIVE_IDLE_TIMEOUT,
    )
    return matches.exclude(created_by=user).exclude(participants__user=user)


def get_overdue_match_ids(now: datetime) -> list[UUID]:
    """Return the results whose confirmation window has closed, oldest first."""
    return list(Match.objects.filter(auto_confirm_at__lte=now).order_by("auto_confirm_at").values_list("id", flat=True))
