from uuid import uuid4

import pytest

from rallybook.accounts.tests.factories import UserFactory
from rallybook.api.matches.tests.replies import get_error
from rallybook.challenges.tests.helpers import arrange_challenge
from rallybook.clubs.tests.factories import ClubFactory, ClubMembershipFactory
from rallybook.matches.models import Match
from rallybook.matches.services.deletion import release_player
from rallybook.workflows.delete_account import delete_account
from rallybook.workflows.tests.helpers import OPTIONS, build_events

POINT = build_events("A")[0]
PLAYER = {"userId": str(uuid4())}


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"id": "1"}, "match.id"),
        ({"sport": "chess"}, "match.sport"),
        ({"format": "team"}, "match.format"),
        ({"format": "doubles"}, "match.sideA"),
        ({"status": "confirmed"}, "match.status"),
        ({"startedAt": "yesterday"}, "match.startedAt"),
        ({"sideB": []}, "match.sideB"),
        ({"sideB": [{}]}, "match.sideB.0"),
        ({"sideB": [{"guestName": " "}]}, "match.sideB.0.guestName"),
        ({"sideB": [{"guestName": "A\x00"}]}, "match.sideB.0.guestName"),
        ({"sideA": [PLAYER], "sideB": [PLAYER]}, "match.sideB.0.userId"),
        ({"options": []}, "match.options.kind"),
        ({"options": OPTIONS["points"]}, "match.options.kind"),
        ({"options": OPTIONS["sets"] | {"bestOf": 2}}, "match.options.bestOf"),
        ({"options": OPTIONS["sets"] | {"tiebreakAtGames": 4}}, "match.options.tiebreakAtGames"),
        ({"sport": "squash", "options": OPTIONS["points"] | {"maxPoints": 10}}, "match.options.maxPoints"),
        ({"status": "awaitingConfirm", "endReason": "retired"}, "match.winner"),
        ({"status": "awaitingConfirm", "endReason": "abandoned"}, "match.endReason"),
        ({"contextType": "club"}, "match.contextId"),
        ({"events": [POINT | {"type": ["point"]}]}, "events.0.type"),
        ({"events": [POINT | {"side": "C"}]}, "events.0.side"),
        ({"events": [POINT | {"pointValue": 2}]}, "events.0.pointValue"),
        ({"events": build_events("end")}, "events.0.type"),
        ({"events": [POINT, POINT]}, "events.1.seq"),
        ({"events": [POINT | {"seq": 5001}]}, "events.0.seq"),
        ({"events": [POINT] * 5001}, "events"),
    ],
)
def test_bad_input_names_the_field_and_stores_nothing(match, fields, expected_path):
    response = match.sync(**fields)

    assert get_error(response) == (400, "invalid_input")
    assert list(response.json()["fields"]) == [expected_path]
    assert not Match.objects.exists()


@pytest.mark.parametrize("name", ["Zoë O'Neil", "李雷", "<b>Al</b>", "=1+1"])
def test_guest_name_is_stored_as_typed(match, name):
    assert match.sync(sideB=[{"guestName": name}]).json()["sideB"][0]["displayName"] == name


def test_basketball_team_match_takes_baskets_and_periods(match):
    reply = match.submit("A+3 B+2 end A+1 end", sport="basketball", format="team", options=OPTIONS["periods"]).json()

    assert [(period["pointsA"], period["pointsB"]) for period in reply["sets"]] == [(3, 2), (1, 0)]


def test_unrelated_user_and_unknown_id_get_the_same_error(match):
    responses = [match.sync(sideB=[{"userId": str(user_id)}]) for user_id in (UserFactory().id, uuid4())]

    assert get_error(responses[0]) == (400, "player_unavailable")
    assert list(responses[0].json()["fields"]) == ["match.sideB.0.userId"]
    assert responses[0].json() == responses[1].json()
    assert not Match.objects.exists()


def test_player_who_leaves_the_club_mid_match_stays_in_it(match, opponent):
    match.sync("A")
    opponent.club_memberships.all().delete()

    assert match.submit().json()["status"] == "awaitingConfirm"


def test_player_can_be_replaced_with_a_guest(match, opponent):
    match.sync("A")

    reply = match.sync("A", sideB=[{"guestName": "Alex"}]).json()

    assert (reply["sideB"][0]["displayName"], reply["rated"]) == ("Alex", False)
    assert not opponent.participations.exists()


def test_player_deleted_before_the_first_sync_becomes_a_former_player(match, opponent):
    release_player(opponent)
    opponent.delete()

    reply = match.submit().json()

    assert reply["sideB"] == [{"userId": None, "displayName": "Former player", "photoUrl": None, "isGuest": False}]
    assert (reply["status"], reply["rated"]) == ("confirmed", False)


def test_former_player_sent_as_a_guest_stays_a_former_player(match, opponent):
    match.sync("A")
    delete_account(user=opponent)

    reply = match.submit(sideB=[{"guestName": "Former player"}]).json()

    assert (reply["status"], reply["sideB"][0]["isGuest"]) == ("confirmed", False)


def test_challenge_match_can_finish_after_the_opponent_is_deleted(match, user, opponent):
    context = {"contextType": "challenge", "contextId": str(arrange_challenge(user, opponent).id)}
    match.sync("A", **context)
    delete_account(user=opponent)

    reply = match.submit(**context)

    assert (reply.status_code, reply.json()["status"]) == (200, "confirmed")


def test_club_context_shows_the_match_to_club_mates(match, club, create_client):
    club_mate_client = create_client(ClubMembershipFactory(club=club).user)
    match.sync("A")
    assert club_mate_client.get(match.url).status_code == 404

    match.sync("A", contextType="club", contextId=str(club.id))

    assert club_mate_client.get(match.url).json()["clubId"] == str(club.id)


def test_context_of_another_club_is_refused(match):
    response = match.sync("A", contextType="club", contextId=str(ClubFactory().id))

    assert get_error(response) == (400, "context_unavailable")


def test_match_outlives_its_club(match, club):
    context = {"contextType": "club", "contextId": str(club.id)}
    match.sync("A", **context)
    club.delete()

    reply = match.submit(**context).json()

    assert (reply["status"], reply["clubId"]) == ("awaitingConfirm", None)
