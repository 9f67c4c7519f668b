from datetime import timedelta
from unittest import mock

from django.utils import timezone

from rallybook.accounts.tests.factories import UserFactory
from rallybook.matches.services.confirmation import dispute_match
from rallybook.matches.services.deletion import release_player
from rallybook.ratings.models import SportRating
from rallybook.workflows.confirm_match import confirm_overdue_matches
from rallybook.workflows.tasks import auto_confirm_matches
from rallybook.workflows.tests.helpers import play_match, submit_match

WINDOW = timedelta(hours=72)


def get_status(match):
    match.refresh_from_db()
    return match.status


def delete_user(user):
    release_player(user)
    user.delete()


def test_ledger_holds_the_rating_before_each_match(user, opponent):
    play_match(user, opponent)
    play_match(opponent, user)

    ledger = user.rating_changes.order_by("id").values_list("rating_before", "matches_played_before", "change")
    rating = user.ratings.get()
    assert list(ledger) == [(1200, 0, 20), (1220, 1, -22)]
    assert (rating.rating, rating.peak, rating.matches_played, rating.last_change) == (1198, 1220, 2, -22)


def test_doubles_partners_get_the_same_change(db):
    players = UserFactory.create_batch(4)
    SportRating.objects.create(user=players[0], sport="tennis", rating=1400, matches_played=10)

    play_match(players[:2], players[2:])

    assert [player.rating_changes.get().change for player in players] == [12, 12, -14, -14]


def test_ratings_are_kept_per_sport(user, opponent):
    play_match(user, opponent, sport="squash")
    play_match(opponent, user, sport="volleyball")

    assert dict(user.ratings.values_list("sport", "rating")) == {"squash": 1220, "volleyball": 1180}


def test_friendly_is_a_win_without_a_rating_change(user, opponent):
    play_match(user, opponent, is_friendly=True)

    assert user.participations.get().outcome == "win"
    assert not user.ratings.exists()


def test_walkover_has_no_outcome(user, opponent):
    play_match(user, opponent, score="", end_reason="walkover", winner="A")

    assert user.participations.get().outcome == ""


def test_window_runs_from_receipt_and_not_from_play(user, opponent):
    now = timezone.now()
    match = submit_match(user, opponent, played_at=now - timedelta(days=10), now=now)

    confirm_overdue_matches(now=now + WINDOW - timedelta(seconds=1))
    assert get_status(match) == "awaitingConfirm"

    confirm_overdue_matches(now=now + WINDOW)
    assert get_status(match) == "confirmed"


def test_task_is_idempotent(user, opponent):
    submit_match(user, opponent, played_at=timezone.now() - WINDOW)

    auto_confirm_matches()
    auto_confirm_matches()

    assert user.ratings.get().rating == 1220


def test_dispute_stops_the_window_and_an_edit_restarts_it(user, opponent):
    match = submit_match(user, opponent)
    dispute_match(user=opponent, match_id=match.id, revision=1)
    edited_at = timezone.now() + timedelta(days=10)

    confirm_overdue_matches(now=edited_at)
    assert get_status(match) == "disputed"

    assert submit_match(user, opponent, match_id=match.id, revision=1, now=edited_at).auto_confirm_at == (
        edited_at + WINDOW
    )


def test_failing_result_does_not_hold_back_the_sweep(user, opponent):
    matches = [submit_match(user, opponent) for _ in range(2)]

    with mock.patch("rallybook.workflows.confirm_match.notify_result_confirmed", side_effect=[RuntimeError, None]):
        confirm_overdue_matches(now=timezone.now() + WINDOW)

    assert [get_status(match) for match in matches] == ["awaitingConfirm", "confirmed"]
    assert user.ratings.get().matches_played == 1


def test_winner_keeps_the_rating_after_the_loser_is_deleted(user, opponent):
    play_match(user, opponent)

    delete_user(opponent)

    assert user.ratings.get().rating == 1220
    assert user.created_matches.get().players[1].display_name == "Former player"


def test_unconfirmed_match_of_a_deleted_scorer_is_abandoned(user, opponent):
    match = submit_match(user, opponent)

    delete_user(user)
    confirm_overdue_matches(now=timezone.now() + WINDOW)

    assert (get_status(match), match.winner) == ("abandoned", "")


def test_pending_result_against_a_deleted_opponent_is_confirmed_unrated(user, opponent):
    match = submit_match(user, opponent)

    delete_user(opponent)
    confirm_overdue_matches(now=timezone.now() + WINDOW)

    assert (get_status(match), match.is_rated) == ("confirmed", False)
