from datetime import timedelta

import pytest
from django.utils import timezone

from rallybook.api.matches.tests.replies import get_error, get_games
from rallybook.matches.scoring.tests.notation import parse_score
from rallybook.workflows.tests.helpers import OPTIONS

GUEST_SIDE = [{"guestName": "Alex"}]


def test_result_comes_from_the_log_and_not_from_the_client(match):
    reply = match.submit("A*48", winner="B", sets=parse_score(OPTIONS["sets"], "0-6 0-6")).json()

    assert (reply["status"], reply["revision"], reply["winner"], reply["rated"]) == ("awaitingConfirm", 1, "A", True)
    assert get_games(reply) == [(6, 0), (6, 0)]


def test_unfinished_log_cannot_be_submitted_as_completed(match):
    response = match.submit("A*47")

    assert get_error(response) == (400, "invalid_score")
    assert list(response.json()["fields"]) == ["events"]


def test_typed_score_dated_yesterday_is_accepted(match):
    reply = match.submit_typed("6-3 6-4", startedAt=timezone.now() - timedelta(days=1)).json()

    assert (reply["winner"], get_games(reply), reply["highestSeq"]) == ("A", [(6, 3), (6, 4)], 0)


def test_unreachable_typed_score_names_the_set(match):
    response = match.submit_typed("6-5 6-4")

    assert get_error(response) == (400, "invalid_score")
    assert list(response.json()["fields"]) == ["match.sets.0"]


def test_set_index_beyond_64_bits_is_replaced(match):
    sets = [set_score | {"index": 2**64} for set_score in parse_score(OPTIONS["sets"], "6-3 6-4")]

    reply = match.submit("", sets=sets).json()

    assert [set_score["index"] for set_score in reply["sets"]] == [0, 1]


@pytest.mark.parametrize("day_offset", [-32, 2])
def test_typed_score_outside_the_date_range_is_refused(match, day_offset):
    response = match.submit_typed("6-3 6-4", startedAt=timezone.now() + timedelta(days=day_offset))

    assert list(response.json()["fields"]) == ["match.startedAt"]


@pytest.mark.parametrize(("end_reason", "winner"), [("retired", "B"), ("timeUp", "A")])
def test_early_ending_keeps_the_partial_score_and_is_unrated(match, end_reason, winner):
    match.submit("A*24 B*8", endReason=end_reason, winner=winner)

    reply = match.confirm().json()

    assert (reply["winner"], reply["endReason"]) == (winner, end_reason)
    assert (reply["rated"], reply["ratingChanges"]) == (False, [])
    assert get_games(reply) == [(6, 0), (0, 2)]


@pytest.mark.parametrize("log", ["A*24 B*8", "A*4 B*4"], ids=["trailing", "level"])
def test_time_up_refuses_a_winner_who_is_not_leading(match, log):
    response = match.submit(log, endReason="timeUp", winner="B")

    assert get_error(response) == (400, "invalid_score")
    assert list(response.json()["fields"]) == ["match.winner"]


def test_typed_time_up_refuses_a_winner_who_is_not_leading(match):
    response = match.submit_typed("6-3 1-2", endReason="timeUp", winner="B")

    assert list(response.json()["fields"]) == ["match.winner"]


def test_abandoned_match_has_no_winner_and_awaits_nothing(match):
    reply = match.sync("A*24", status="abandoned", winner="A").json()

    assert (reply["winner"], reply["endReason"], reply["autoConfirmAt"]) == (None, "abandoned", None)
    assert get_games(reply) == [(6, 0)]


def test_match_cannot_become_a_friendly_after_its_creation(match):
    match.sync("B")

    assert match.submit("B*48", rated=False).json()["rated"] is True


def test_later_batch_does_not_change_a_submitted_result(match):
    match.submit()

    assert get_error(match.sync("A*48 undo", from_seq=48)) == (409, "stale_revision")
    assert match.sync("A*10").json()["status"] == "awaitingConfirm"


def test_retried_submission_keeps_the_dispute(match):
    match.submit()
    match.dispute()

    response = match.submit()

    assert (response.status_code, response.json()["status"], response.json()["revision"]) == (200, "disputed", 1)


def test_retried_submission_notifies_once(match, opponent):
    match.submit_typed("6-3 6-4")
    match.submit_typed("6-3 6-4")

    assert [notification.kind for notification in opponent.notifications.all()] == ["resultToConfirm"]


def test_retried_submission_does_not_overwrite_an_edit(match):
    match.submit()
    match.submit_typed("3-6 4-6", revision=1)

    assert get_error(match.submit()) == (409, "stale_revision")
    assert match.get()["winner"] == "B"


def test_typed_edit_drops_the_log(match):
    match.submit()

    match.submit_typed("6-3 6-4", revision=1)

    assert (match.get()["revision"], match.get()["events"]) == (2, [])


def test_reopening_clears_the_result_and_raises_the_revision(match):
    match.submit()

    reply = match.sync("A*48 undo", from_seq=48, revision=1).json()

    assert (reply["status"], reply["revision"], reply["winner"], reply["autoConfirmAt"]) == ("live", 2, None, None)
    assert get_games(reply) == [(6, 0), (5, 0)]


def test_retried_submission_does_not_close_a_reopened_match(match):
    match.submit()
    match.sync("A*48", from_seq=48, revision=1)

    assert get_error(match.submit()) == (409, "stale_revision")


def test_no_sync_or_delete_changes_a_confirmed_match(match):
    match.submit()
    match.confirm()

    assert get_error(match.submit("B*48", revision=1)) == (409, "match_confirmed")
    assert get_error(match.sync("A*48 undo", revision=1)) == (409, "match_confirmed")
    assert get_error(match.delete()) == (409, "match_confirmed")
    assert match.submit().json()["status"] == "confirmed"


def test_result_against_a_guest_is_confirmed_at_once_and_unrated(match):
    reply = match.submit(sideB=GUEST_SIDE).json()

    assert (reply["status"], reply["rated"], reply["canEdit"], reply["canDelete"]) == ("confirmed", False, True, False)
    assert reply["sideB"] == [{"userId": None, "displayName": "Alex", "photoUrl": None, "isGuest": True}]


def test_scorer_corrects_a_result_against_a_guest(match, user):
    match.submit(sideB=GUEST_SIDE)

    reply = match.submit_typed("3-6 4-6", sideB=GUEST_SIDE, revision=1).json()

    assert (reply["status"], reply["winner"], reply["revision"]) == ("confirmed", "B", 2)
    assert user.participations.get().outcome == "loss"


def test_correction_cannot_replace_a_guest_with_a_registered_player(match):
    match.submit(sideB=GUEST_SIDE)

    assert get_error(match.submit_typed("6-3 6-4", revision=1)) == (409, "match_confirmed")
