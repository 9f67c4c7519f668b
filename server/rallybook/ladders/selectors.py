from datetime import datetime, timedelta
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, F, OuterRef, QuerySet, Subquery, When
from django.db.models.functions import Coalesce

from rallybook.accounts.models import User
from rallybook.clubs.models import ORGANISER_ROLES
from rallybook.clubs.selectors import get_membership
from rallybook.common.errors import NotFoundError
from rallybook.ladders.models import Ladder, LadderEntry, LadderMove
from rallybook.matches.choices import Outcome
from rallybook.matches.models import Participant

FORM_LENGTH = 5
RECENT_CHANGE_WINDOW = timedelta(days=14)


def get_ladders(user: User, club_id: UUID) -> QuerySet[Ladder]:
    """Return the club's ladders, newest first, or raise NotFoundError unless `user` belongs to the club."""
    return _get_annotated_ladders(user).filter(club=get_membership(user.id, club_id).club).order_by("-created_at", "id")


def get_ladder(user: User, ladder_id: UUID) -> Ladder:
    """Return the ladder with its `player_count`, `leader_name`, and the user's `own_position` and `can_manage`."""
    ladder = _get_annotated_ladders(user).filter(id=ladder_id).first()
    if ladder is None:
        raise NotFoundError
    return ladder


def get_visible_ladder(user: User, ladder_id: UUID) -> Ladder:
    ladder = Ladder.objects.filter(id=ladder_id, club__memberships__user=user).first()
    if ladder is None:
        raise NotFoundError
    return ladder


def get_entries(user: User, ladder_id: UUID, now: datetime) -> QuerySet[LadderEntry]:
    """Return the entries from the top, with each one's `recent_change` and `form` in the sport, newest first."""
    ladder = get_visible_ladder(user, ladder_id)
    results = Participant.objects.filter(user=OuterRef("user"), sport=ladder.sport, outcome__in=Outcome.values)
    return (
        ladder.entries.select_related("user")
        .annotate(
            form=ArraySubquery(results.order_by("-played_at").values("outcome")[:FORM_LENGTH]),
            recent_change=Case(When(moved_at__gte=now - RECENT_CHANGE_WINDOW, then="last_change"), default=0),
        )
        .order_by("position")
    )


def get_moves(user: User, ladder_id: UUID) -> QuerySet[LadderMove]:
    moves = get_visible_ladder(user, ladder_id).moves
    return moves.select_related("player", "opponent").order_by("-created_at", "id")


def _get_annotated_ladders(user: User) -> QuerySet[Ladder]:
    entries = LadderEntry.objects.filter(ladder=OuterRef("id"))
    return (
        Ladder.objects.filter(club__memberships__user=user)
        .alias(role=F("club__memberships__role"))
        .annotate(
            # Positions have no gap, so the highest is the count, and one index lookup finds it.
            player_count=Coalesce(Subquery(entries.order_by("-position").values("position")[:1]), 0),
            leader_name=Subquery(entries.filter(position=1).values("user__display_name")),
            own_position=Subquery(entries.filter(user=user).values("position")),
            can_manage=Case(When(role__in=ORGANISER_ROLES, then=True), default=False),
        )
    )
