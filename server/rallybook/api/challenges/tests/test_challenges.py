from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from rallybook.accounts.tests.factories import UserFactory
from rallybook.challenges.models import Challenge
from rallybook.challenges.services.replies import withdraw_challenge
from rallybook.challenges.tests.helpers import play_challenge, send_test_challenge
from rallybook.ladders.tests.factories import create_test_ladder
from rallybook.workflows.tests.helpers import OPTIONS


@pytest.fixture
def players(user):
    """By position. The signed-in user is sixth of seven."""
    return dict(enumerate([*UserFactory.create_batch(5), user, UserFactory()], start=1))


@pytest.fixture
def ladder(players):
    return create_test_ladder(list(players.values()))


def build_body(recipient, ladder=None, **fields):
    proposed_at = timezone.now() + timedelta(days=1)
    return {
        "toId": recipient.id,
        "sport": "tennis",
        "proposedAt": proposed_at,
        "ladderId": ladder and ladder.id,
    } | fields


def post_challenge(client, body):
    return client.post("/challenges", body, format="json")


@pytest.mark.parametrize("position", [3, 5])
def test_sixth_may_challenge_up_to_three_positions_above(api_client, players, ladder, position):
    assert post_challenge(api_client, build_body(players[position], ladder)).status_code == 201


@pytest.mark.parametrize("position", [2, 6, 7])
def test_sixth_may_not_challenge_further_up_or_below(api_client, players, ladder, position):
    response = post_challenge(api_client, build_body(players[position], ladder))

    assert (response.status_code, response.json()["code"]) == (400, "challenge_out_of_range")


def test_challenge_sent_twice_then_played_is_one_played_challenge(api_client, create_client, user, players, ladder):
    body = build_body(players[5], ladder, message="Rematch?")
    first, second = (post_challenge(api_client, body).json() for _ in range(2))
    create_client(players[5]).post(f"/challenges/{first['id']}/accept")

    match = play_challenge(Challenge.objects.get(), user)

    assert second["id"] == first["id"]
    assert api_client.get("/challenges").json()["results"] == []
    (challenge,) = api_client.get("/challenges?isOpen=false").json()["results"]
    assert (challenge["status"], challenge["matchId"]) == ("played", str(match.id))


@pytest.mark.parametrize(("days_ago", "expected_status"), [(13, 409), (14, 201)])
def test_pair_waits_fourteen_days_whatever_became_of_the_challenge(
    api_client, user, players, ladder, days_ago, expected_status
):
    sent_at = timezone.now() - timedelta(days=days_ago)
    withdraw_challenge(user=user, challenge_id=send_test_challenge(user, players[5], ladder, sent_at).id, now=sent_at)

    assert post_challenge(api_client, build_body(players[5], ladder)).status_code == expected_status


def test_ladder_gives_the_end_of_the_cooldown_in_either_direction(api_client, user, players, ladder):
    sent_at = timezone.now() - timedelta(days=13)
    challenge = send_test_challenge(players[7], user, ladder, sent_at)
    withdraw_challenge(user=players[7], challenge_id=challenge.id, now=sent_at)

    (restriction,) = api_client.get(f"/ladders/{ladder.id}").json()["restrictions"]

    assert (restriction["userId"], restriction["openChallengeId"]) == (str(players[7].id), None)
    assert datetime.fromisoformat(restriction["availableAt"]) == sent_at + timedelta(days=14)


@pytest.mark.parametrize(
    ("field_name", "value"), [("message", "x" * 141), ("proposedAt", "2020-01-01T10:00Z"), ("sport", "squash")]
)
def test_invalid_field_is_named(api_client, players, ladder, field_name, value):
    response = post_challenge(api_client, build_body(players[5], ladder, **{field_name: value}))

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_name])


def test_second_challenge_waits_for_the_answer_to_the_first(api_client, players, ladder):
    post_challenge(api_client, build_body(players[1]))

    assert post_challenge(api_client, build_body(players[1])).json()["code"] == "challenge_already_open"


def test_sender_cannot_accept(api_client, user, players, ladder):
    challenge = send_test_challenge(user, players[5])

    assert api_client.post(f"/challenges/{challenge.id}/accept").status_code == 403


def test_club_mate_sees_a_ladder_challenge_without_its_message(api_client, players, ladder):
    send_test_challenge(players[2], players[1], ladder, message="Just between us")

    (challenge,) = api_client.get(f"/ladders/{ladder.id}/challenges").json()["results"]

    assert challenge["sender"]["id"] == str(players[2].id)
    assert "message" not in challenge


def test_recipient_gets_the_senders_options(api_client, create_client, players, ladder):
    options = OPTIONS["sets"] | {"bestOf": 1}

    post_challenge(api_client, build_body(players[1], options=options))

    assert create_client(players[1]).get("/challenges").json()["results"][0]["options"] == options


def test_options_must_fit_the_sport(api_client, players, ladder):
    response = post_challenge(api_client, build_body(players[1], options=OPTIONS["points"]))

    assert list(response.json()["fields"]) == ["options.kind"]
