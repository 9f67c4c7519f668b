import pytest

from rallybook.accounts.models import User
from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.friend_services import add_friend_by_code, get_or_create_friend_code
from rallybook.clubs.models import Friendship, Report
from rallybook.clubs.selectors import get_available_player_ids
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.matches.errors import PlayerUnavailableError
from rallybook.workflows.tests.helpers import submit_match


@pytest.fixture
def blocked_player(user, api_client):
    """A club mate and former friend whom the `user` fixture has blocked."""
    player = UserFactory()
    ClubFactory(members=[user, player])
    add_friend_by_code(user=player, friend_code=get_or_create_friend_code(user=user).code)
    api_client.post("/blocks", {"userId": player.id})
    return player


def test_block_is_listed_and_ends_the_friendship(api_client, blocked_player):
    [person] = api_client.get("/blocks").json()["results"]

    assert person["id"] == str(blocked_player.id)
    assert not Friendship.objects.exists()


def test_blocked_player_cannot_start_a_match(user, blocked_player):
    with pytest.raises(PlayerUnavailableError):
        submit_match(blocked_player, user)


def test_blocked_player_gets_the_same_replies_as_an_unrelated_user(user, create_client, blocked_player):
    blocked_client, unrelated_user_client = create_client(blocked_player), create_client(UserFactory())

    for send in (
        lambda client: client.post("/friend-requests", {"userId": user.id}),
        lambda client: client.get(f"/players/{user.id}/relationship"),
    ):
        assert send(blocked_client).json() == send(unrelated_user_client).json()


def test_blocked_player_cannot_use_the_friend_code(user, create_client, blocked_player):
    code = get_or_create_friend_code(user=user).code

    assert create_client(blocked_player).post("/friends/add", {"friendCode": code}).status_code == 404


def test_unblock_makes_a_club_mate_available_again(user, api_client, blocked_player):
    api_client.delete(f"/blocks/{blocked_player.id}")

    assert get_available_player_ids(blocked_player, [user.id]) == {user.id}


def test_blocking_oneself_is_refused(user, api_client):
    assert list(api_client.post("/blocks", {"userId": user.id}).json()["fields"]) == ["userId"]


def test_report_needs_a_subject(api_client):
    assert api_client.post("/reports", {"reason": "spam"}).status_code == 400


def test_operator_reads_a_report_as_text_and_resolves_it(api_client, client):
    player = UserFactory(display_name="<b>Al</b>")
    api_client.post("/reports", {"userId": player.id, "reason": "harassment", "details": "<i>Rude</i>"})
    report = Report.objects.get()
    client.force_login(User.objects.create_superuser("operator"))

    page = client.get(f"/admin/clubs/report/{report.id}/change/").text
    client.post("/admin/clubs/report/", {"action": "mark_resolved", "_selected_action": [report.id]})

    assert "&lt;b&gt;Al&lt;/b&gt;" in page
    assert "&lt;i&gt;Rude&lt;/i&gt;" in page
    assert Report.objects.get().is_resolved
