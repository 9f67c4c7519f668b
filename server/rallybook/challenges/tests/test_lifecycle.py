from datetime import datetime, timedelta
from functools import partial

import pytest
from django.utils import timezone

from rallybook.accounts.tests.factories import UserFactory
from rallybook.challenges.errors import ChallengeInPlayError, ChallengeStatusError
from rallybook.challenges.models import Challenge
from rallybook.challenges.services.endings import expire_overdue_challenges
from rallybook.challenges.services.replies import accept_challenge, decline_challenge, reschedule_challenge
from rallybook.challenges.tests.helpers import (
    arrange_challenge,
    get_status,
    send_test_challenge,
    submit_challenge_result,
)
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.common.tests.concurrency import run_concurrently
from rallybook.ladders.tests.factories import create_test_ladder
from rallybook.matches.errors import ContextHasResultError, ContextUnavailableError, PlayerUnavailableError
from rallybook.workflows.delete_match import delete_match
from rallybook.workflows.leave_competitions import block_player
from rallybook.workflows.tests.helpers import submit_match

SECOND = timedelta(seconds=1)
WEEK = timedelta(days=7)


@pytest.fixture
def opponent(user):
    opponent = UserFactory(time_zone="Asia/Tokyo")
    ClubFactory(members=[user, opponent])
    return opponent


@pytest.fixture
def accepted_challenge(user, opponent):
    return arrange_challenge(user, opponent)


def get_status_at(challenge, now):
    expire_overdue_challenges(now=now)
    return get_status(challenge)


def test_recipient_is_told_the_time_in_their_own_zone(user, opponent):
    send_test_challenge(user, opponent, now=datetime.fromisoformat("2027-03-01T10:00Z"))

    assert opponent.notifications.get().body == f"{user.display_name} challenged you to tennis on Tue 2 Mar 19:00."


def test_pending_challenge_expires_seven_days_after_sending(user, opponent):
    challenge = send_test_challenge(user, opponent)

    assert get_status_at(challenge, challenge.created_at + WEEK - SECOND) == "pending"
    assert get_status_at(challenge, challenge.created_at + WEEK) == "expired"


def test_accepted_challenge_expires_seven_days_after_its_latest_time(opponent, accepted_challenge):
    new_time = accepted_challenge.proposed_at + timedelta(days=10)
    reschedule_challenge(user=opponent, challenge_id=accepted_challenge.id, proposed_at=new_time, now=timezone.now())

    assert get_status_at(accepted_challenge, new_time + WEEK - SECOND) == "accepted"
    assert get_status_at(accepted_challenge, new_time + WEEK) == "expired"


def test_overdue_challenge_cannot_be_accepted_before_the_sweep(user, opponent):
    challenge = send_test_challenge(user, opponent)

    with pytest.raises(ChallengeStatusError):
        accept_challenge(user=opponent, challenge_id=challenge.id, now=challenge.expires_at)


def test_submitted_result_stops_the_expiry(user, accepted_challenge):
    submit_challenge_result(accepted_challenge, user)

    assert get_status_at(accepted_challenge, timezone.now() + 4 * WEEK) == "accepted"


def test_second_result_is_refused(user, opponent, accepted_challenge):
    submit_challenge_result(accepted_challenge, user)

    with pytest.raises(ContextHasResultError):
        submit_challenge_result(accepted_challenge, opponent)


def test_deleted_result_frees_the_challenge(user, opponent, accepted_challenge):
    delete_match(user=user, match_id=submit_challenge_result(accepted_challenge, user).id)

    match = submit_challenge_result(accepted_challenge, opponent)

    assert Challenge.objects.get().match == match


def test_reopened_result_frees_the_challenge(user, accepted_challenge):
    match = submit_challenge_result(accepted_challenge, user, log="A*48", score="")

    submit_challenge_result(accepted_challenge, user, match_id=match.id, revision=1, status="live", log="A*47")

    assert Challenge.objects.get().match is None


def test_pending_challenge_takes_no_result(user, opponent):
    with pytest.raises(ContextUnavailableError):
        submit_challenge_result(send_test_challenge(user, opponent), user)


def test_match_against_someone_else_is_refused(user, accepted_challenge):
    with pytest.raises(ContextUnavailableError):
        submit_match(user, "Alex", context_type="challenge", context_id=accepted_challenge.id)


def test_challenge_cannot_be_declined_during_its_match(user, opponent, accepted_challenge):
    submit_challenge_result(accepted_challenge, user, status="live", log="AAB")

    with pytest.raises(ChallengeInPlayError):
        decline_challenge(user=opponent, challenge_id=accepted_challenge.id, now=timezone.now())


def test_block_ends_open_challenges_and_stops_new_ones(user, opponent, accepted_challenge):
    block_player(blocker=opponent, user_id=user.id)

    assert get_status(accepted_challenge) == "cancelled"
    with pytest.raises(PlayerUnavailableError):
        send_test_challenge(user, opponent)


def test_ladder_challenge_crosses_a_block_without_its_message(user, opponent):
    block_player(blocker=opponent, user_id=user.id)

    challenge = send_test_challenge(user, opponent, create_test_ladder([opponent, user]), message="Scared?")

    assert (challenge.status, challenge.message) == ("pending", "")


def test_challenge_sent_twice_at_once_is_stored_once(transactional_db, user, opponent):
    run_concurrently([partial(send_test_challenge, user, opponent, now=timezone.now())] * 4)

    assert (Challenge.objects.count(), opponent.notifications.count()) == (1, 1)
