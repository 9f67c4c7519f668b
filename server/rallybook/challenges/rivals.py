"""Rivals and head-to-head records, a member extra. A record counts confirmed matches on opposite sides."""

from dataclasses import dataclass
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Exists, OuterRef, QuerySet

from rallybook.accounts.models import User
from rallybook.challenges.models import Rivalry
from rallybook.clubs.errors import PersonUnavailableError
from rallybook.clubs.selectors import get_available_player_ids, get_known_players
from rallybook.common.errors import MembershipRequiredError, NotFoundError
from rallybook.ladders.selectors import FORM_LENGTH
from rallybook.matches.choices import Outcome
from rallybook.matches.models import Participant

RECENT_MATCH_COUNT = 10


@dataclass(frozen=True)
class Record:
    """`outcomes` are the user's, newest first."""

    outcomes: list[str]

    @property
    def wins(self) -> int:
        return self.outcomes.count(Outcome.WIN)

    @property
    def losses(self) -> int:
        return self.outcomes.count(Outcome.LOSS)

    @property
    def form(self) -> list[str]:
        return self.outcomes[:FORM_LENGTH]


@dataclass(frozen=True)
class SportRecord:
    sport: str
    record: Record


@dataclass(frozen=True)
class HeadToHead:
    opponent: User
    is_rival: bool
    overall: Record
    sports: list[SportRecord]
    recent_match_ids: list[UUID]


def get_rivals(user: User) -> QuerySet[User]:
    """Return the user's rivals by name, annotated with the user's `outcomes` against each."""
    _check_member(user)
    outcomes = ArraySubquery(_get_results(user, OuterRef(OuterRef("id"))).values("outcome"))
    return _get_rivals(user).annotate(outcomes=outcomes).order_by("display_name", "id")


def get_head_to_head(user: User, opponent_id: UUID) -> HeadToHead:
    """Return the record against a rival, a friend or a club mate, with the most played sport first."""
    _check_member(user)
    rival = _get_rivals(user).filter(id=opponent_id).first()
    opponent = rival or get_known_players(user).exclude(id=user.id).filter(id=opponent_id).first()
    if opponent is None:
        raise NotFoundError
    results = list(_get_results(user, opponent_id).only("sport", "outcome", "match_id"))
    sports = [
        SportRecord(sport, Record([result.outcome for result in results if result.sport == sport]))
        for sport in dict.fromkeys(result.sport for result in results)
    ]
    return HeadToHead(
        opponent=opponent,
        is_rival=rival is not None,
        overall=Record([result.outcome for result in results]),
        sports=sorted(sports, key=lambda entry: -len(entry.record.outcomes)),
        recent_match_ids=[result.match_id for result in results[:RECENT_MATCH_COUNT]],
    )


def add_rival(*, user: User, user_id: UUID) -> None:
    """A repeat changes nothing."""
    _check_member(user)
    if user_id == user.id or not get_available_player_ids(user, [user_id]):
        raise PersonUnavailableError
    Rivalry.objects.get_or_create(user=user, rival_id=user_id)


def remove_rival(*, user: User, user_id: UUID) -> None:
    Rivalry.objects.filter(user=user, rival_id=user_id).delete()


def _get_rivals(user: User) -> QuerySet[User]:
    return User.objects.filter(id__in=Rivalry.objects.filter(user=user).values("rival_id"))


def _get_results(user: User, opponent_id: UUID | OuterRef) -> QuerySet[Participant]:
    opponents = Participant.objects.filter(match=OuterRef("match"), user=opponent_id).exclude(side=OuterRef("side"))
    return Participant.objects.filter(Exists(opponents), user=user, outcome__in=Outcome.values).order_by("-played_at")


def _check_member(user: User) -> None:
    if not user.is_member:
        raise MembershipRequiredError
