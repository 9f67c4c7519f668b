"""A player's profile, in a number of queries that does not depend on their history."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef

from rallybook.accounts.models import User
from rallybook.achievements.models import SportRecord
from rallybook.achievements.performances import RATING_BEST_KINDS, BestKind
from rallybook.achievements.rules import Rule
from rallybook.achievements.selectors import get_unlocked_rules
from rallybook.clubs.selectors import get_known_players
from rallybook.common.errors import NotFoundError
from rallybook.matches.models import Participant
from rallybook.ratings.display import get_visible_rating
from rallybook.ratings.models import SportRating
from rallybook.streaks.selectors import get_streak

FORM_LENGTH = 5


@dataclass(frozen=True)
class PersonalBest:
    kind: BestKind
    value: int
    match_id: str | None


@dataclass(frozen=True)
class Partnership:
    partner: User
    win_count: int
    loss_count: int


@dataclass(frozen=True)
class SportProfile:
    record: SportRecord
    rating: SportRating | None
    form: list[str]
    bests: list[PersonalBest]
    best_partnership: Partnership | None


@dataclass(frozen=True)
class Profile:
    player: User
    sports: list[SportProfile]
    streak_length: int
    achievements: list[Rule]


def get_visible_player(viewer: User, player_id: UUID) -> User:
    """Return the viewer, a friend, a club mate or someone from one of the viewer's matches, or raise NotFoundError."""
    if player_id == viewer.id:
        return viewer
    player = get_known_players(viewer).filter(id=player_id).first()
    if player is None:
        player = User.objects.filter(id=player_id, participations__match__participants__user=viewer).first()
    if player is None:
        raise NotFoundError
    return player


def get_profile(viewer: User, player_id: UUID, now: datetime) -> Profile:
    """Return the profile as `viewer` may see it, with the most played sport first."""
    player = get_visible_player(viewer, player_id)
    results = Participant.objects.filter(user=player, sport=OuterRef("sport")).exclude(outcome="")
    recent_outcomes = ArraySubquery(results.order_by("-played_at").values("outcome")[:FORM_LENGTH])
    records = list(player.records.annotate(recent_outcomes=recent_outcomes))
    ratings = {rating.sport: rating for rating in player.ratings.filter(matches_played__gt=0)}
    partner_ids = {partner_id for record in records for partner_id in record.partner_results}
    partners = list(User.objects.filter(id__in=partner_ids).only("display_name", "photo").order_by("id"))
    sports = [
        SportProfile(
            record=record,
            rating=ratings.get(record.sport),
            form=record.recent_outcomes[::-1],
            bests=_get_visible_bests(record, viewer),
            best_partnership=_find_best_partnership(record, partners),
        )
        for record in sorted(records, key=lambda record: (-record.match_count, record.sport))
    ]
    return Profile(player, sports, get_streak(player, now).length, get_unlocked_rules(player))


def _get_visible_bests(record: SportRecord, viewer: User) -> list[PersonalBest]:
    bests = []
    for kind in BestKind:
        if value := record.get_best_value(kind):
            if kind in RATING_BEST_KINDS:
                value = get_visible_rating(value, is_member=viewer.is_member)
            match_id = record.bests[kind]["matchId"] if record.user_id == viewer.id else None
            bests.append(PersonalBest(kind, value, match_id))
    return bests


def _find_best_partnership(record: SportRecord, partners: list[User]) -> Partnership | None:
    """Return the partnership with the most wins, then the fewest losses. It needs at least one win."""
    partnerships = [Partnership(user, *record.partner_results.get(str(user.id), (0, 0))) for user in partners]
    winning = (partnership for partnership in partnerships if partnership.win_count)
    return max(winning, key=lambda partnership: (partnership.win_count, -partnership.loss_count), default=None)
