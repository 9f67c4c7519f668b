from datetime import timedelta

import pytest
from django.utils import timezone

from rallybook.accounts.tests.factories import UserFactory
from rallybook.achievements.records import rebuild_records
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.common.tests.concurrency import run_concurrently
from rallybook.matches.choices import ContextType, EndReason
from rallybook.matches.scoring.tests.notation import parse_score
from rallybook.matches.services.organiser_results import TypedResult
from rallybook.streaks.models import Streak
from rallybook.workflows.correct_result import correct_result, void_result
from rallybook.workflows.tests.helpers import OPTIONS, confirm_as_opponent, play_match, submit_match


@pytest.fixture
def organiser(db):
    return UserFactory()


@pytest.fixture
def club_match(organiser, user, opponent):
    """A 6-0 6-4 win for `user`."""
    club = ClubFactory(members=[organiser, user, opponent])
    return play_match(user, opponent, score="6-0 6-4", context_type=ContextType.CLUB, context_id=club.id)


def summarize_player(user):
    results = list(user.records.values_list("win_count", "loss_count"))
    return results, set(user.achievements.values_list("code", flat=True)), Streak.objects.get(user=user).length


def test_correction_moves_the_win_and_its_achievements(club_match, organiser, user, opponent):
    result = TypedResult(sets=parse_score(OPTIONS["sets"], "3-6 4-6"), end_reason=EndReason.COMPLETED, winner="")

    correct_result(organiser=organiser, match_id=club_match.id, revision=1, result=result, now=timezone.now())

    assert summarize_player(user) == ([(0, 1)], {"firstMatch"}, 1)
    assert summarize_player(opponent) == ([(1, 0)], {"firstMatch", "firstWin"}, 1)
    assert user.records.get().bests == {}


def test_void_removes_the_only_match(club_match, organiser, user):
    void_result(organiser=organiser, match_id=club_match.id, revision=1, now=timezone.now())

    assert summarize_player(user) == ([], set(), 0)


def test_void_falls_back_to_the_other_match_of_the_week(club_match, organiser, user):
    other_match = play_match(user, "Sam", score="6-4 6-4", played_at=club_match.started_at)

    void_result(organiser=organiser, match_id=club_match.id, revision=1, now=timezone.now())

    assert summarize_player(user) == ([(1, 0)], {"firstMatch", "firstWin"}, 1)
    assert user.records.get().bests["winMargin"] == {"value": 4, "matchId": str(other_match.id)}


def test_rebuilding_records_runs_no_query_for_each_match(user, opponent, django_assert_num_queries):
    for _ in range(3):
        play_match([user, UserFactory()], [opponent, UserFactory()])

    with django_assert_num_queries(5):
        rebuild_records(user=user)


def test_scorer_correction_of_a_guest_match_updates_the_record_and_the_week(user):
    now = timezone.now()
    match = play_match(user, "Sam", played_at=now)
    [week] = Streak.objects.get(user=user).active_weeks

    submit_match(
        user, "Sam", match_id=match.id, revision=1, score="3-6 4-6", played_at=now - timedelta(days=7), now=now
    )

    assert summarize_player(user) == ([(0, 1)], {"firstMatch"}, 1)
    assert Streak.objects.get(user=user).active_weeks == [week - timedelta(weeks=1)]


def test_concurrent_confirmations_that_share_a_player_all_count(transactional_db, user):
    matches = [submit_match(user, UserFactory()) for _ in range(6)]

    run_concurrently([lambda match=match: confirm_as_opponent(match) for match in matches])

    assert user.records.get().win_count == 6
    assert user.notifications.filter(title="Hat-trick unlocked").count() == 1
