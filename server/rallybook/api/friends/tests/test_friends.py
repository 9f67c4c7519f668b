from functools import partial

import pytest

from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.models import FriendCode, FriendRequest, Friendship
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.common.tests.concurrency import run_concurrently
from rallybook.notifications.models import Notification


@pytest.fixture
def club_mate(user):
    club_mate = UserFactory()
    ClubFactory(members=[user, club_mate])
    return club_mate


def get_ids(client, path):
    return {row["id"] for row in client.get(path).json()["results"]}


def get_status(client, other):
    return client.get(f"/players/{other.id}/relationship").json()["status"]


def send_request(client, other):
    return client.post("/friend-requests", {"userId": other.id})


def test_code_makes_unrelated_users_friends_who_may_play_each_other(user, api_client, create_client):
    friend = FriendCode.objects.create(user=UserFactory(), code="AB3D9XK2").user

    api_client.post("/friends/add", {"friendCode": "ab3d-9xk2"})

    assert get_ids(api_client, "/friends") == {str(friend.id)}
    assert get_ids(create_client(friend), "/people") == {str(user.id), str(friend.id)}


def test_repeated_code_notifies_once(api_client):
    friend_code = FriendCode.objects.create(user=UserFactory())

    statuses = [api_client.post("/friends/add", {"friendCode": friend_code.code}).status_code for _ in range(2)]

    assert statuses == [200, 200]
    assert Notification.objects.get().kind == "friendAdded"


def test_own_code_is_refused(api_client):
    code = api_client.get("/me/friend-code").json()["code"]

    assert api_client.post("/friends/add", {"friendCode": code}).json()["code"] == "own_friend_code"


def test_replaced_code_stops_working(user, api_client, create_client):
    old_code = api_client.get("/me/friend-code").json()["code"]

    new_code = api_client.post("/me/friend-code").json()["code"]

    client = create_client(UserFactory())
    assert client.get(f"/friend-codes/{old_code}").json()["code"] == "friend_code_not_found"
    assert client.get(f"/friend-codes/{new_code}").json()["id"] == str(user.id)


def test_request_waits_for_the_recipient(user, api_client, create_client, club_mate):
    send_request(api_client, club_mate)
    send_request(api_client, club_mate)

    [request] = create_client(club_mate).get("/friend-requests").json()["results"]
    assert (request["user"]["id"], request["isIncoming"]) == (str(user.id), True)
    assert get_status(api_client, club_mate) == "requestSent"
    assert Notification.objects.get(user=club_mate).kind == "friendRequested"


def test_sender_cannot_accept_their_own_request(api_client, club_mate):
    send_request(api_client, club_mate)

    assert api_client.post(f"/friend-requests/{club_mate.id}/accept").status_code == 404


def test_accepted_request_becomes_a_friendship(user, api_client, create_client, club_mate):
    send_request(create_client(club_mate), user)

    api_client.post(f"/friend-requests/{club_mate.id}/accept")

    assert get_status(api_client, club_mate) == get_status(create_client(club_mate), user) == "friends"
    assert not FriendRequest.objects.exists()


def test_declined_request_disappears(user, api_client, create_client, club_mate):
    send_request(create_client(club_mate), user)

    api_client.delete(f"/friend-requests/{club_mate.id}")

    assert get_status(create_client(club_mate), user) == "none"


def test_request_to_oneself_is_refused(user, api_client):
    assert send_request(api_client, user).json()["code"] == "player_unavailable"


@pytest.mark.django_db(transaction=True)
def test_crossing_requests_make_one_friendship(user, api_client, create_client, club_mate):
    run_concurrently(
        [partial(send_request, api_client, club_mate), partial(send_request, create_client(club_mate), user)]
    )

    assert (Friendship.objects.count(), FriendRequest.objects.count()) == (2, 0)


def test_removal_ends_the_friendship_for_both(user, api_client, create_client, club_mate):
    send_request(api_client, club_mate)
    send_request(create_client(club_mate), user)

    api_client.delete(f"/friends/{club_mate.id}")

    assert get_ids(api_client, "/friends") == get_ids(create_client(club_mate), "/friends") == set()
