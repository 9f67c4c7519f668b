from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from rallybook.challenges.services.endings import expire_overdue_challenges
from rallybook.challenges.services.replies import decline_challenge, withdraw_challenge
from rallybook.challenges.tests.helpers import (
    arrange_challenge,
    get_status,
    play_challenge,
    send_test_challenge,
    submit_challenge_result,
)
from rallybook.common.tests.concurrency import run_concurrently
from rallybook.ladders.tests.factories import create_test_ladder, get_order, get_owner
from rallybook.matches.scoring.tests.notation import parse_score
from rallybook.matches.services.organiser_results import TypedResult
from rallybook.workflows.correct_result import correct_result, void_result
from rallybook.workflows.manage_ladder import update_ladder
from rallybook.workflows.remove_member import leave_club
from rallybook.workflows.tests.helpers import confirm_as_opponent, play_match


@pytest.fixture
def ladder(players):
    return create_test_ladder(list(players.values()))


@pytest.fixture
def challenge(players, ladder):
    """D has challenged B, who has accepted."""
    return arrange_challenge(players["D"], players["B"], ladder)


def test_winning_challenger_takes_the_position(players, ladder, challenge):
    play_challenge(challenge, players["D"])

    assert get_order(ladder) == "ADBCE"
    assert players["D"].notifications.get(kind="ladderClimbed").body == "You’re now number 2 on Winter ladder."
    assert players["B"].notifications.get(kind="ladderDropped").body == "You’re now number 3 on Winter ladder."


def test_winning_defender_keeps_the_position(players, ladder, challenge):
    play_challenge(challenge, players["B"])

    assert (get_order(ladder), get_status(challenge)) == ("ABCDE", "played")


def test_unconfirmed_result_moves_nothing(players, ladder, challenge):
    submit_challenge_result(challenge, players["D"])

    assert get_order(ladder) == "ABCDE"


def test_match_without_a_challenge_moves_nothing(players, ladder):
    play_match(players["D"], players["B"], context_type="club", context_id=ladder.club_id)

    assert get_order(ladder) == "ABCDE"


def test_challenger_already_above_the_loser_stays_put(players, ladder, challenge):
    play_challenge(arrange_challenge(players["D"], players["A"], ladder), players["D"])
    play_challenge(challenge, players["D"])

    assert get_order(ladder) == "DABCE"


def test_result_entered_by_an_organiser_counts_at_once(players, ladder, challenge):
    submit_challenge_result(challenge, players["D"], scorer=get_owner(ladder))

    assert get_order(ladder) == "ADBCE"


def test_correction_moves_nothing(players, ladder, challenge):
    match = play_challenge(challenge, players["B"])
    result = TypedResult(sets=parse_score(match.options, "3-6 4-6"), end_reason="completed", winner="")

    correct_result(organiser=get_owner(ladder), match_id=match.id, revision=1, result=result, now=timezone.now())

    assert get_order(ladder) == "ABCDE"


def test_voided_result_leaves_the_challenge_played(players, ladder, challenge):
    match = play_challenge(challenge, players["D"])

    void_result(organiser=get_owner(ladder), match_id=match.id, revision=1, now=timezone.now())

    assert (get_order(ladder), get_status(challenge), challenge.match) == ("ADBCE", "played", match)


@pytest.mark.parametrize(("has_forfeits", "expected_order"), [(True, "ADBCE"), (False, "ABCDE")])
class TestForfeits:
    @pytest.fixture
    def ladder(self, players, has_forfeits):
        return create_test_ladder(list(players.values()), has_forfeits=has_forfeits)

    def test_declined_challenge(self, players, ladder, challenge, expected_order):
        decline_challenge(user=players["B"], challenge_id=challenge.id, now=timezone.now())

        assert get_order(ladder) == expected_order
        assert not players["D"].ratings.exists()

    def test_expired_challenge(self, players, ladder, expected_order):
        send_test_challenge(players["D"], players["B"], ladder)

        expire_overdue_challenges(now=timezone.now() + timedelta(days=7))

        assert get_order(ladder) == expected_order


def test_withdrawal_is_no_forfeit(players):
    ladder = create_test_ladder(list(players.values()), has_forfeits=True)
    challenge = send_test_challenge(players["D"], players["B"], ladder)

    withdraw_challenge(user=players["D"], challenge_id=challenge.id, now=timezone.now())

    assert get_order(ladder) == "ABCDE"


def test_leaving_the_club_closes_the_gap_and_ends_open_challenges(players, ladder, challenge):
    leave_club(user=players["B"], club_id=ladder.club_id)

    assert (get_order(ladder), get_status(challenge)) == ("ACDE", "cancelled")
    assert players["D"].notifications.filter(kind="challengeCancelled").exists()


def test_closing_the_ladder_ends_open_challenges(ladder, challenge):
    update_ladder(organiser=get_owner(ladder), ladder_id=ladder.id, is_closed=True)

    assert get_status(challenge) == "cancelled"


def test_results_confirmed_at_once_leave_a_valid_order(transactional_db, players, ladder):
    matches = [
        submit_challenge_result(arrange_challenge(players[sender], players[recipient], ladder), players[sender])
        for sender, recipient in ("DA", "EB")
    ]

    run_concurrently([partial(confirm_as_opponent, match) for match in matches])

    assert get_order(ladder) == "DAEBC"
    assert ladder.moves.count() == 2
