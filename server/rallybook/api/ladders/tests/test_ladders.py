import pytest

from rallybook.accounts.tests.factories import UserFactory
from rallybook.challenges.tests.helpers import arrange_challenge, play_challenge
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.ladders.tests.factories import create_named_users, create_test_ladder, get_order
from rallybook.workflows.tests.helpers import OPTIONS, play_match


@pytest.fixture
def players(db):
    return dict(zip("ABCDE", create_named_users("ABCDE"), strict=True))


@pytest.fixture
def ladder(user, players):
    """A, B and C are on it. D and E belong to the club, which the signed-in user owns."""
    return create_test_ladder([players[name] for name in "ABC"], ClubFactory(members=[user, *players.values()]))


def test_created_ladder_has_the_default_rules(api_client, ladder):
    body = {"groupId": ladder.club_id, "sport": "squash", "name": " Spring  ladder", "options": OPTIONS["points"]}

    reply = api_client.post("/ladders", body, format="json").json()

    assert (reply["name"], reply["challengeRange"], reply["hasForfeits"]) == ("Spring ladder", 3, False)


def test_options_must_fit_the_sport(api_client, ladder):
    response = api_client.patch(f"/ladders/{ladder.id}", {"options": OPTIONS["points"]}, format="json")

    assert list(response.json()["fields"]) == ["options.kind"]


def test_joiner_starts_at_the_bottom_once(create_client, players, ladder):
    client = create_client(players["E"])

    replies = [client.post(f"/ladders/{ladder.id}/join").json() for _ in range(2)]

    assert [(reply["ownPosition"], reply["playerCount"]) for reply in replies] == [(4, 4), (4, 4)]


def test_leaver_closes_the_gap(create_client, players, ladder):
    create_client(players["A"]).post(f"/ladders/{ladder.id}/leave")

    assert get_order(ladder) == "BC"


def test_organiser_adds_members_in_order(api_client, players, ladder):
    api_client.post(f"/ladders/{ladder.id}/entries", {"userIds": [players[name].id for name in "EAD"]}, format="json")

    assert get_order(ladder) == "ABCED"


def test_non_member_cannot_be_added(api_client, players, ladder):
    body = {"userIds": [players["D"].id, UserFactory().id]}

    response = api_client.post(f"/ladders/{ladder.id}/entries", body, format="json")

    assert (list(response.json()["fields"]), get_order(ladder)) == (["userIds.1"], "ABC")


@pytest.mark.parametrize(
    ("name", "position", "expected_status", "expected_order"),
    [("C", 1, 204, "CAB"), ("A", 3, 204, "BCA"), ("B", 2, 204, "ABC"), ("A", 4, 400, "ABC")],
)
def test_organiser_reorders(api_client, players, ladder, name, position, expected_status, expected_order):
    response = api_client.put(f"/ladders/{ladder.id}/entries/{players[name].id}", {"position": position}, format="json")

    assert (response.status_code, get_order(ladder)) == (expected_status, expected_order)


def test_removed_player_is_told(api_client, players, ladder):
    api_client.delete(f"/ladders/{ladder.id}/entries/{players['B'].id}")

    assert (get_order(ladder), players["B"].notifications.get().kind) == ("AC", "ladderRemoved")


def test_closed_ladder_takes_no_joiner(api_client, ladder):
    api_client.patch(f"/ladders/{ladder.id}", {"isClosed": True}, format="json")

    assert api_client.post(f"/ladders/{ladder.id}/join").json()["code"] == "ladder_closed"


def test_entries_show_form_in_the_sport_and_the_recent_change(api_client, players, ladder):
    play_match(players["B"], players["C"])
    play_match(players["A"], players["C"], sport="squash")
    play_challenge(arrange_challenge(players["C"], players["A"], ladder), players["C"])

    entries = api_client.get(f"/ladders/{ladder.id}/entries").json()["results"]

    assert [(entry["player"]["displayName"], entry["form"], entry["recentChange"]) for entry in entries] == [
        ("C", ["win", "loss"], 2),
        ("A", ["loss"], -1),
        ("B", ["win"], -1),
    ]


def test_moves_name_the_opponent_and_the_match(api_client, players, ladder):
    match = play_challenge(arrange_challenge(players["C"], players["A"], ladder), players["C"])

    (move,) = api_client.get(f"/ladders/{ladder.id}/moves").json()["results"]

    assert (move["opponentName"], move["fromPosition"], move["toPosition"]) == ("A", 3, 1)
    assert move["matchId"] == str(match.id)


def test_entries_take_a_constant_query_count(api_client, ladder, django_assert_num_queries):
    with django_assert_num_queries(3):
        api_client.get(f"/ladders/{ladder.id}/entries")
