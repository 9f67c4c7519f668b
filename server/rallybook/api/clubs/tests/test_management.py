from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.models import Club, ClubRole
from rallybook.clubs.tests.factories import ClubFactory, ClubMembershipFactory
from rallybook.common.tests.concurrency import run_concurrently
from rallybook.common.tests.images import encode_image
from rallybook.notifications.models import Notification
from rallybook.workflows.tests.helpers import play_match


@pytest.fixture
def club(user):
    """A club that the `user` fixture owns."""
    return ClubFactory(members=[user])


def add_member(club, role=ClubRole.MEMBER, days_ago=0):
    return ClubMembershipFactory(club=club, role=role, joined_at=timezone.now() - timedelta(days=days_ago)).user


def get_roles(club):
    return dict(club.memberships.values_list("user_id", "role"))


def test_update_changes_only_the_given_fields(api_client, club):
    reply = api_client.patch(f"/clubs/{club.id}", {"name": " Zoë's  <b>Club</b>", "seasonStart": "2026-09-01"}).json()

    assert (reply["name"], reply["seasonStart"], reply["sports"]) == ("Zoë's <b>Club</b>", "2026-09-01", ["tennis"])


def test_logo_can_be_set_and_removed(api_client, club):
    url = f"/clubs/{club.id}/logo"

    assert api_client.put(url, encode_image(), content_type="application/octet-stream").json()["logoUrl"]
    assert api_client.delete(url).json()["logoUrl"] is None


def test_replaced_invite_code_stops_working(api_client, create_client, club):
    new_code = api_client.post(f"/clubs/{club.id}/invite-code").json()["inviteCode"]

    client = create_client(UserFactory())
    assert client.post("/clubs/join", {"inviteCode": club.invite_code}).status_code == 404
    assert client.post("/clubs/join", {"inviteCode": new_code}).status_code == 200


def test_invite_preview_does_not_join(create_client, club):
    invite = create_client(UserFactory()).get(f"/invites/{club.invite_code.lower()}").json()

    assert (invite["name"], invite["memberCount"], invite["hasJoined"]) == (club.name, 1, False)
    assert club.memberships.count() == 1


def test_members_are_searched_by_part_of_the_name(api_client, club):
    ClubMembershipFactory(club=club, user__display_name="Tom Hartley")

    members = api_client.get(f"/clubs/{club.id}/members", {"search": "hart"}).json()["results"]

    assert [member["user"]["displayName"] for member in members] == ["Tom Hartley"]


def test_handover_makes_the_previous_owner_an_organiser(user, api_client, club):
    member = add_member(club)

    api_client.patch(f"/clubs/{club.id}/members/{member.id}", {"role": "owner"})

    assert get_roles(club) == {user.id: "organiser", member.id: "owner"}
    assert Notification.objects.get(user=member).kind == "madeOwner"


def test_owner_cannot_leave_the_club_without_an_owner(user, api_client, club):
    response = api_client.patch(f"/clubs/{club.id}/members/{user.id}", {"role": "member"})

    assert list(response.json()["fields"]) == ["role"]
    assert get_roles(club) == {user.id: "owner"}


def test_removed_member_is_told(user, api_client, club):
    member = add_member(club)

    api_client.delete(f"/clubs/{club.id}/members/{member.id}")

    assert get_roles(club) == {user.id: "owner"}
    assert Notification.objects.get(user=member).kind == "removedFromClub"


def test_only_the_owner_removes_an_organiser(api_client, create_client, club):
    organiser, other_organiser = add_member(club, ClubRole.ORGANISER), add_member(club, ClubRole.ORGANISER)
    url = f"/clubs/{club.id}/members/{other_organiser.id}"

    assert create_client(organiser).delete(url).json()["code"] == "owner_required"
    assert api_client.delete(url).status_code == 204


def test_leaving_owner_is_succeeded_by_the_longest_serving_organiser(api_client, club):
    add_member(club, days_ago=9)
    add_member(club, ClubRole.ORGANISER, days_ago=1)
    successor = add_member(club, ClubRole.ORGANISER, days_ago=2)

    api_client.post(f"/clubs/{club.id}/leave")

    assert get_roles(club)[successor.id] == "owner"


def test_without_an_organiser_the_longest_serving_member_succeeds(api_client, club):
    newer_member, successor = add_member(club, days_ago=1), add_member(club, days_ago=2)

    api_client.post(f"/clubs/{club.id}/leave")

    assert get_roles(club) == {successor.id: "owner", newer_member.id: "member"}


def test_last_member_to_leave_deletes_the_club(api_client, club):
    api_client.post(f"/clubs/{club.id}/leave")

    assert not Club.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_owner_and_successor_leaving_at_once_leave_an_owner(user, create_client, club):
    successor, remaining_member = add_member(club, days_ago=2), add_member(club, days_ago=1)

    run_concurrently([partial(create_client(member).post, f"/clubs/{club.id}/leave") for member in (user, successor)])

    assert get_roles(club) == {remaining_member.id: "owner"}


def test_deletion_keeps_matches_and_ratings(user, api_client, club):
    match = play_match(user, add_member(club), context_type="club", context_id=club.id)

    api_client.delete(f"/clubs/{club.id}")

    reply = api_client.get(f"/matches/{match.id}").json()
    assert (reply["status"], reply["contextType"], reply["clubId"]) == ("confirmed", "none", None)
    assert user.ratings.get().rating == 1220


def test_results_hold_only_the_clubs_matches_newest_first(user, api_client, club):
    member = add_member(club)
    older, newer = (
        play_match(user, member, context_type="club", context_id=club.id, played_at=timezone.now() - timedelta(days))
        for days in (2, 1)
    )
    play_match(user, member)

    results = api_client.get(f"/clubs/{club.id}/matches").json()["results"]

    assert [match["id"] for match in results] == [str(newer.id), str(older.id)]
