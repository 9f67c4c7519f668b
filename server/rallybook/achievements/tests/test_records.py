from datetime import UTC, datetime, timedelta

import pytest

from rallybook.accounts.tests.factories import UserFactory
from rallybook.achievements.records import rebuild_records
from rallybook.common.choices import Sport
from rallybook.matches.choices import EndReason
from rallybook.ratings.models import SportRating
from rallybook.workflows.tests.helpers import play_match

pytestmark = pytest.mark.django_db

NOON = datetime(2027, 1, 5, 12, tzinfo=UTC)
ALWAYS_UNLOCKED = {"firstMatch", "firstWin"}


def get_codes(user):
    return set(user.achievements.values_list("code", flat=True))


def get_best_values(user):
    return {kind: best["value"] for kind, best in user.records.get().bests.items()}


def test_first_match_unlocks_once_with_a_notification_each(user):
    opponent = UserFactory()

    match = play_match(user, opponent)
    play_match(user, opponent)

    assert (get_codes(user), get_codes(opponent)) == (ALWAYS_UNLOCKED, {"firstMatch"})
    notifications = user.notifications.filter(kind="achievementUnlocked")
    assert sorted(notifications.values_list("title", "subject_id")) == [
        ("Off the mark unlocked", match.id),
        ("On the board unlocked", match.id),
    ]


@pytest.mark.parametrize(
    ("arguments", "expected_codes"),
    [
        ({"score": "6-0 6-4"}, {"shutout"}),
        ({"score": "4-6 6-3 6-3"}, {"comeback"}),
        ({"sport": Sport.BASKETBALL, "score": "0-5 20-0"}, set()),
        ({"score": "6-0 3-1", "end_reason": EndReason.RETIRED, "winner": "A"}, set()),
        ({"sport": Sport.SQUASH, "log": "B A*11 B A*11", "played_at": NOON}, {"pointRun10"}),
        ({"sport": Sport.SQUASH, "log": "AAAAAAB*4", "played_at": NOON.replace(hour=7)}, {"earlyStart"}),
        ({"sport": Sport.SQUASH, "log": "AAAAAAB*4", "played_at": NOON.replace(hour=21)}, {"lateStart"}),
        ({"played_at": NOON.replace(hour=7)}, set()),
    ],
)
def test_match_unlocks_the_rules_that_it_meets(user, arguments, expected_codes):
    play_match(user, "Sam", **arguments)

    assert get_codes(user) - ALWAYS_UNLOCKED == expected_codes


@pytest.mark.parametrize(("opponent_rating", "is_unlocked"), [(1299, False), (1300, True)])
def test_upset_needs_a_gap_of_100(user, opponent_rating, is_unlocked):
    opponent = UserFactory()
    SportRating.objects.create(user=opponent, sport=Sport.TENNIS, rating=opponent_rating)

    play_match(user, opponent)

    assert ("upsetWin" in get_codes(user)) == is_unlocked


def test_three_wins_reach_the_next_tier(user):
    for _ in range(3):
        play_match(user, UserFactory())

    assert get_codes(user) - ALWAYS_UNLOCKED == {"winRun3", "tierRally"}


def test_rules_count_across_sports_and_weeks(user):
    for week, sport in enumerate([Sport.TENNIS, Sport.SQUASH, Sport.VOLLEYBALL, Sport.TENNIS]):
        play_match(user, "Sam", sport=sport, played_at=NOON + timedelta(weeks=week))

    assert get_codes(user) - ALWAYS_UNLOCKED == {"sports3", "streak4"}


def test_walkover_is_not_a_match_played(user):
    play_match(user, UserFactory(), score="", end_reason=EndReason.WALKOVER, winner="A")

    assert (user.records.count(), get_codes(user)) == (0, set())


def test_bests_of_a_live_match_ignore_undone_points(user):
    ended_at = NOON + timedelta(minutes=41)

    play_match(
        user,
        UserFactory(),
        sport=Sport.SQUASH,
        log="B*6 undo A*11 B A*11",
        played_at=NOON,
        ended_at=ended_at,
        now=ended_at,
    )

    assert get_best_values(user) == {
        "winRun": 1,
        "pointRun": 11,
        "comeback": 5,
        "winMargin": 16,
        "duration": 41,
        "opponentRating": 1200,
        "peakRating": 1220,
    }


def test_loss_ends_the_run_and_an_equal_run_keeps_the_first_match(user):
    matches = [
        play_match(user, "Sam", score=score) for score in ("6-1 6-1", "6-2 6-2", "1-6 1-6", "6-3 6-3", "6-4 6-4")
    ]

    assert user.records.get().bests["winRun"] == {"value": 2, "matchId": str(matches[1].id)}


def test_rebuild_equals_the_running_totals(user):
    partner, *opponents = UserFactory.create_batch(3)
    play_match([user, partner], opponents, score="4-6 6-0 6-3")
    play_match(opponents, [user, partner], log="B*5 A*60")
    play_match(user, partner, sport=Sport.SQUASH)
    fields = ("sport", "win_count", "loss_count", "win_run", "bests", "tag_counts", "partner_results")
    running_totals = list(user.records.order_by("sport").values(*fields))

    rebuild_records(user=user)

    assert list(user.records.order_by("sport").values(*fields)) == running_totals
