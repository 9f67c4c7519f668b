from functools import partial

import pytest

from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs import services
from rallybook.clubs.models import Club
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.common.tests.concurrency import run_concurrently

CLUB = {"kind": "club", "name": "Riverside", "sports": ["tennis"]}


def test_creator_owns_the_club(api_client):
    response = api_client.post("/clubs", CLUB)

    club = response.json()
    assert response.status_code == 201
    assert (club["role"], club["memberCount"], len(club["inviteCode"])) == ("owner", 1, 8)
    assert api_client.get(f"/clubs/{club['id']}").json() == club


@pytest.mark.parametrize(("field", "value"), [("kind", "league"), ("name", " "), ("name", "x" * 61), ("sports", [])])
def test_invalid_club_is_refused(api_client, field, value):
    response = api_client.post("/clubs", CLUB | {field: value})

    assert list(response.json()["fields"]) == [field]
    assert not Club.objects.exists()


@pytest.mark.parametrize("typed_code", ["AB3D9XK2", "ab3d-9xk2", " ab3d 9xk2 ", "AB3D–9XK2"])
def test_invite_code_is_accepted_as_typed(api_client, typed_code):
    club = ClubFactory(invite_code="AB3D9XK2", members=[UserFactory()])

    reply = api_client.post("/clubs/join", {"inviteCode": typed_code}).json()

    assert (reply["id"], reply["role"], reply["memberCount"]) == (str(club.id), "member", 2)


def test_joining_again_keeps_the_role(user, api_client):
    club = ClubFactory(members=[user])

    reply = api_client.post("/clubs/join", {"inviteCode": club.invite_code}).json()

    assert (reply["role"], reply["memberCount"]) == ("owner", 1)


def test_unknown_invite_code_is_not_found(api_client):
    response = api_client.post("/clubs/join", {"inviteCode": "AB3D9XK2"})

    assert (response.status_code, response.json()["code"]) == (404, "invite_not_found")


@pytest.mark.django_db(transaction=True)
def test_concurrent_joins_respect_the_member_limit(create_client, monkeypatch):
    monkeypatch.setattr(services, "MAX_MEMBER_COUNT", 2)
    club = ClubFactory(members=[UserFactory()])
    clients = [create_client(user) for user in UserFactory.create_batch(4)]

    responses = run_concurrently(
        [partial(client.post, "/clubs/join", {"inviteCode": club.invite_code}) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_list_holds_only_the_callers_clubs(user, api_client):
    ClubFactory(name="Riverside", members=[user])
    ClubFactory(name="Northgate", members=[UserFactory(), user])
    ClubFactory(members=[UserFactory()])

    clubs = api_client.get("/clubs").json()["results"]

    assert [(club["name"], club["role"]) for club in clubs] == [("Northgate", "member"), ("Riverside", "owner")]


def test_members_are_listed_by_name(create_client):
    tom, maya = UserFactory(display_name="Tom"), UserFactory(display_name="Maya")
    club = ClubFactory(members=[tom, maya])

    members = create_client(maya).get(f"/clubs/{club.id}/members").json()["results"]

    assert [(row["user"]["displayName"], row["role"]) for row in members] == [("Maya", "member"), ("Tom", "owner")]


@pytest.mark.parametrize("path", ["/clubs/{}", "/clubs/{}/members"])
def test_club_is_hidden_from_an_unrelated_user(api_client, path):
    club = ClubFactory(members=[UserFactory()])

    assert api_client.get(path.format(club.id)).status_code == 404
