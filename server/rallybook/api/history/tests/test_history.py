from datetime import UTC, datetime, timedelta

import pytest

from rallybook.accounts.tests.factories import UserFactory
from rallybook.api.history.views import OpponentListView
from rallybook.common.choices import Sport
from rallybook.workflows.tests.helpers import play_match, submit_match

MIDNIGHT = datetime(2027, 1, 5, tzinfo=UTC)


def list_match_ids(client, **query):
    return [match["id"] for match in client.get("/matches", query).json()["results"]]


def set_hidden(client, match, is_hidden):
    return client.put(f"/matches/{match.id}/visibility", {"isHidden": is_hidden}, format="json")


def test_filters_by_sport(api_client, user):
    play_match(user, "Sam")
    squash = play_match(user, "Sam", sport=Sport.SQUASH)

    assert list_match_ids(api_client, sport="squash") == [str(squash.id)]


def test_opponent_filter_excludes_matches_as_partners(api_client, user):
    player = UserFactory()
    against = play_match(player, user)
    play_match([user, player], ["Sam", "Jo"])

    assert list_match_ids(api_client, opponentId=player.id) == [str(against.id)]


def test_filters_by_guest_name(api_client, user):
    against = play_match(user, "Zoë O'Neil")
    play_match([user, "Zoë O'Neil"], ["Sam", "Jo"])

    assert list_match_ids(api_client, guestName=" Zoë  O'Neil") == [str(against.id)]


def test_date_range_includes_its_start_and_excludes_its_end(api_client, user):
    _, inside, _ = (play_match(user, "Sam", played_at=MIDNIGHT + timedelta(days=offset)) for offset in (-1, 0, 1))

    match_ids = list_match_ids(api_client, playedFrom="2027-01-05T01:00+01:00", playedBefore="2027-01-06T00:00Z")

    assert match_ids == [str(inside.id)]


@pytest.mark.parametrize(("field", "value"), [("sport", "chess"), ("opponentId", "1"), ("playedFrom", "Monday")])
def test_invalid_filter_names_its_field(api_client, field, value):
    response = api_client.get("/matches", {field: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field])


def test_hidden_match_leaves_only_the_history_of_the_caller(api_client, create_client, user):
    opponent = UserFactory()
    match = play_match(user, opponent)

    set_hidden(api_client, match, True)

    assert list_match_ids(api_client) == []
    assert list_match_ids(api_client, isHidden=True) == list_match_ids(create_client(opponent)) == [str(match.id)]
    assert api_client.get(f"/matches/{match.id}").json()["isHidden"] is True
    assert create_client(opponent).get(f"/matches/{match.id}").json()["isHidden"] is False
    assert api_client.get(f"/players/{user.id}").json()["sports"][0]["wins"] == 1


def test_hidden_match_can_be_shown_again(api_client, user):
    match = play_match(user, "Sam")
    set_hidden(api_client, match, True)

    set_hidden(api_client, match, False)

    assert list_match_ids(api_client) == [str(match.id)]


def test_unconfirmed_match_cannot_be_hidden(api_client, user):
    response = set_hidden(api_client, submit_match(user, UserFactory()), True)

    assert (response.status_code, response.json()["code"]) == (409, "match_not_final")


def test_opponents_are_counted_and_paged_without_partners(api_client, user, monkeypatch):
    monkeypatch.setattr(OpponentListView, "page_size", 2)
    tom = UserFactory(display_name="Tom")
    play_match(tom, user)
    play_match([user, "Priya"], [tom, "Sam"])
    play_match(user, "Ben")

    first_page = api_client.get("/matches/opponents").json()
    second_page = api_client.get("/matches/opponents", {"cursor": first_page["nextCursor"]}).json()

    assert first_page["results"] + second_page["results"] == [
        {"userId": None, "displayName": "Ben", "matchCount": 1},
        {"userId": None, "displayName": "Sam", "matchCount": 1},
        {"userId": str(tom.id), "displayName": "Tom", "matchCount": 2},
    ]
