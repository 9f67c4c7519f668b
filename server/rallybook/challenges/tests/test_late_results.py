"""Results that reach the server after their challenge has expired."""

from datetime import timedelta

import pytest

from rallybook.challenges.services.endings import expire_overdue_challenges
from rallybook.challenges.tests.helpers import (
    arrange_challenge,
    get_status,
    send_test_challenge,
    submit_challenge_result,
)
from rallybook.ladders.services import reorder_player
from rallybook.ladders.tests.factories import create_test_ladder, get_order, get_owner
from rallybook.matches.errors import ContextUnavailableError
from rallybook.workflows.tests.helpers import confirm_as_opponent

HOUR = timedelta(hours=1)


@pytest.fixture
def ladder(players):
    return create_test_ladder(list(players.values()), has_forfeits=True)


@pytest.fixture
def challenge(players, ladder):
    """B accepted D's challenge, which has expired and given D the position."""
    challenge = arrange_challenge(players["D"], players["B"], ladder)
    expire_overdue_challenges(now=challenge.expires_at)
    return challenge


def submit_late_result(challenge, winner, start_offset=-HOUR):
    expires_at = challenge.expires_at
    return submit_challenge_result(challenge, winner, played_at=expires_at + start_offset, now=expires_at + 5 * HOUR)


@pytest.mark.parametrize(
    ("winner", "expected_order", "expected_reasons"), [("B", "ABCDE", []), ("D", "ADBCE", ["win"])]
)
def test_match_started_in_time_replaces_the_forfeit(
    players, ladder, challenge, winner, expected_order, expected_reasons
):
    confirm_as_opponent(submit_late_result(challenge, players[winner]))

    assert (get_status(challenge), get_order(ladder)) == ("played", expected_order)
    assert [move.reason for move in ladder.moves.all()] == expected_reasons


def test_forfeit_stands_until_the_result_is_confirmed(players, ladder, challenge):
    submit_late_result(challenge, players["B"])

    assert (get_status(challenge), get_order(ladder)) == ("accepted", "ADBCE")


def test_forfeit_stands_once_the_challenger_has_moved_again(players, ladder, challenge):
    organiser, now = get_owner(ladder), challenge.expires_at
    reorder_player(organiser=organiser, ladder_id=ladder.id, user_id=players["D"].id, position=1, now=now)

    confirm_as_opponent(submit_late_result(challenge, players["B"]))

    assert get_order(ladder) == "DABCE"


def test_match_started_after_the_expiry_is_refused(players, challenge):
    with pytest.raises(ContextUnavailableError):
        submit_late_result(challenge, players["B"], start_offset=HOUR)


def test_challenge_that_was_never_accepted_takes_no_result(players, ladder):
    challenge = send_test_challenge(players["D"], players["B"], ladder)
    expire_overdue_challenges(now=challenge.expires_at)

    with pytest.raises(ContextUnavailableError):
        submit_late_result(challenge, players["D"])
