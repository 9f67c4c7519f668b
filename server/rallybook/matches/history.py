"""A player's history: its filters, its opponents and hiding."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from django.db.models import Count, Exists, F, OuterRef, Q, QuerySet
from django.db.models.functions import Coalesce

from rallybook.accounts.models import User
from rallybook.common.errors import NotFoundError
from rallybook.matches.choices import OPEN_STATUSES, UNSUBMITTED_STATUSES, MatchStatus
from rallybook.matches.errors import MatchNotFinalError
from rallybook.matches.models import Match, Participant

_SUBMITTED_STATUSES = [status for status in MatchStatus if status not in UNSUBMITTED_STATUSES]


def get_history(
    user: User,
    *,
    is_hidden: bool = False,
    sport: str | None = None,
    opponent_id: UUID | None = None,
    guest_name: str | None = None,
    played_from: datetime | None = None,
    played_before: datetime | None = None,
) -> QuerySet[Match]:
    """Return the submitted matches that `user` played, newest first. A filter that is None is not applied."""
    lookups = {
        "user": user,
        "status__in": _SUBMITTED_STATUSES,
        "is_hidden": is_hidden,
        "sport": sport,
        "played_at__gte": played_from,
        "played_at__lt": played_before,
    }
    # One filter() call, so that every lookup applies to the same participant row.
    matches = Match.objects.filter(
        **{f"participants__{lookup}": value for lookup, value in lookups.items() if value is not None}
    ).annotate(played_at=F("participants__played_at"), own_side=F("participants__side"))
    opponents = Participant.objects.filter(~Q(side=OuterRef("own_side")), match=OuterRef("id"))
    if opponent_id:
        matches = matches.filter(Exists(opponents.filter(user_id=opponent_id)))
    if guest_name:
        matches = matches.filter(Exists(opponents.filter(guest_name=guest_name)))
    return matches.order_by("-played_at", "-id")


def get_opponents(user: User) -> QuerySet[Participant, Mapping[str, object]]:
    """Return each player and guest name that `user` has faced, by name, with a `match_count` of shown matches."""
    own_rows = Participant.objects.filter(user=user, status__in=_SUBMITTED_STATUSES, is_hidden=False)
    is_opponent = Exists(own_rows.filter(~Q(side=OuterRef("side")), match=OuterRef("match")))
    return (
        Participant.objects.filter(is_opponent)
        .exclude(user=None, guest_name="")
        .values("user_id", name=Coalesce("user__display_name", "guest_name"))
        .annotate(match_count=Count("*"))
        .order_by("name", "user_id")
    )


def set_match_hidden(*, user: User, match_id: UUID, is_hidden: bool) -> None:
    """Hide a confirmed or abandoned match from the history of `user`, or show it again. Idempotent."""
    participant = Participant.objects.filter(user=user, match_id=match_id).first()
    if participant is None:
        raise NotFoundError
    if is_hidden and participant.status in OPEN_STATUSES:
        raise MatchNotFinalError
    Participant.objects.filter(id=participant.id).update(is_hidden=is_hidden)
