from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from rallybook.accounts.models import DeviceKind
from rallybook.api.matches.tests.replies import get_error, get_games
from rallybook.matches.models import Match
from rallybook.workflows.tests.helpers import build_events


def test_first_batch_creates_a_live_match(match):
    reply = match.sync("A*5").json()

    assert (reply["status"], reply["revision"], reply["highestSeq"], reply["winner"]) == ("live", 0, 5, None)
    assert get_games(reply) == [(1, 0)]
    assert "events" not in reply


def test_events_are_returned_as_sent(match):
    events = build_events("serve:B:2 A timeout:B undo")
    events[0]["playerIndex"] = 1

    match.sync(events=events)

    assert match.get()["events"] == events


def test_same_instant_in_another_offset_is_the_same_event(match):
    match.sync("A")
    events = [event | {"at": "2027-01-01T11:00:00+01:00"} for event in build_events("A")]

    assert match.sync(events=events).status_code == 200


def test_repeated_batch_is_stored_once(match):
    match.sync("AB")
    match.sync("ABAB", from_seq=2)
    match.sync("ABAB", from_seq=2)

    assert match.get()["events"] == build_events("ABAB")


def test_late_batch_changes_neither_log_nor_status(match):
    match.sync("ABAB")

    reply = match.sync("AB", status="paused").json()

    assert (reply["status"], reply["highestSeq"]) == ("live", 4)


def test_pause_keeps_the_revision(match):
    match.sync("AB")

    reply = match.sync("AB", from_seq=2, status="paused").json()

    assert (reply["status"], reply["revision"]) == ("paused", 0)


def test_gap_is_a_log_conflict(match):
    match.sync("AB")

    assert get_error(match.sync("ABABA", from_seq=4)) == (409, "log_conflict")
    assert match.get()["highestSeq"] == 2


def test_first_batch_must_start_at_seq_1(match):
    assert get_error(match.sync("AB", from_seq=2)) == (409, "log_conflict")
    assert not Match.objects.exists()


def test_longer_log_replaces_the_stored_log_whole(match):
    match.sync("AA")

    match.sync("BBB", device="watch")

    assert match.get()["events"] == build_events("BBB", "watch")


@pytest.mark.parametrize("is_phone_first", [True, False])
def test_watch_submission_outranks_a_stray_phone_tap(match, user, create_client, is_phone_first):
    watch_client = create_client(user, DeviceKind.WATCH)
    requests = [lambda: match.sync("A"), lambda: match.submit("B*48", device="watch", client=watch_client)]

    for send_request in requests if is_phone_first else reversed(requests):
        send_request()

    reply = match.get()
    assert (reply["status"], reply["winner"]) == ("awaitingConfirm", "B")
    assert reply["events"] == build_events("B*48", "watch")


def test_submission_outranks_a_longer_log(match):
    match.sync("AB*40")

    assert match.submit("B*48", device="watch").json()["highestSeq"] == 48


def test_watch_session_cannot_confirm_or_delete(match, user, opponent, create_client):
    match.submit()

    assert match.confirm(client=create_client(opponent, DeviceKind.WATCH)).status_code == 403
    assert create_client(user, DeviceKind.WATCH).delete(match.url).status_code == 403


def test_only_the_scorer_syncs(match):
    match.sync("A")

    assert get_error(match.sync("AB", client=match.opponent_client)) == (403, "not_match_scorer")


def test_delete_before_the_first_sync_blocks_the_match(match):
    assert match.delete().status_code == 204

    assert get_error(match.submit()) == (410, "match_deleted")
    assert not Match.objects.exists()


def test_deleted_match_is_not_revived(match):
    match.submit()

    assert [match.delete().status_code, match.delete().status_code] == [204, 204]
    assert get_error(match.sync("A")) == (410, "match_deleted")


def test_delete_removes_the_request_to_confirm(match, opponent):
    match.submit()

    match.delete()

    assert not opponent.notifications.exists()


def test_opponent_cannot_delete(match):
    match.submit()

    assert get_error(match.opponent_client.delete(match.url)) == (403, "not_match_scorer")


def test_tombstone_of_another_user_does_not_block_a_match(match):
    match.opponent_client.delete(match.url)

    assert match.sync("A").status_code == 200


@pytest.mark.parametrize("clock_offset", [timedelta(days=400), timedelta(days=-20_000)])
def test_wrong_clock_keeps_the_match_and_its_duration(match, clock_offset):
    started_at = timezone.now() + clock_offset

    reply = match.submit(startedAt=started_at, endedAt=started_at + timedelta(hours=1)).json()

    ended_at = datetime.fromisoformat(reply["endedAt"])
    assert ended_at - datetime.fromisoformat(reply["startedAt"]) == timedelta(hours=1)
    assert abs(timezone.now() - ended_at) < timedelta(minutes=1)


def test_match_that_was_offline_for_weeks_keeps_its_date(match):
    started_at = timezone.now() - timedelta(days=45)

    reply = match.submit(startedAt=started_at).json()

    assert datetime.fromisoformat(reply["startedAt"]) == started_at


def test_one_point_takes_a_fixed_number_of_queries(match, django_assert_num_queries):
    match.sync("AB*100")

    # The session, 2 for the transaction, 3 reads (match, log, players) and 2 writes (log, match).
    with django_assert_num_queries(8):
        match.sync("AB*100 A", from_seq=200)
