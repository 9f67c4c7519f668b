from datetime import timedelta

import pytest
from django.utils import timezone

from rallybook.accounts.models import User
from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.workflows.tests.helpers import play_match, submit_match


@pytest.fixture
def user(db):
    return UserFactory(paying=True)


@pytest.fixture
def rival(user, api_client):
    rival = UserFactory()
    ClubFactory(members=[user, rival])
    api_client.post("/rivals", {"userId": rival.id}, format="json")
    return rival


def test_head_to_head_is_split_by_sport(api_client, user, rival):
    play_match(user, rival, sport="squash")
    play_match(user, rival)
    play_match(rival, user)

    reply = api_client.get(f"/rivals/{rival.id}").json()

    assert reply["overall"] == {"wins": 2, "losses": 1, "form": ["loss", "win", "win"]}
    assert [(row["sport"], row["record"]["form"]) for row in reply["sports"]] == [
        ("tennis", ["loss", "win"]),
        ("squash", ["win"]),
    ]
    assert len(reply["recentMatches"]) == 3


def test_record_counts_only_confirmed_matches_on_opposite_sides(api_client, user, rival):
    others = UserFactory.create_batch(2)
    play_match([user, others[0]], [rival, others[1]])
    play_match([user, rival], others)
    submit_match(rival, user)

    (row,) = api_client.get("/rivals").json()["results"]

    assert row["record"] == {"wins": 1, "losses": 0, "form": ["win"]}


def test_lapsed_membership_hides_rivals_and_keeps_them(api_client, user, rival):
    User.objects.filter(id=user.id).update(member_until=timezone.now())
    responses = [
        api_client.get("/rivals"),
        api_client.get(f"/rivals/{rival.id}"),
        api_client.post("/rivals", {"userId": rival.id}, format="json"),
    ]
    User.objects.filter(id=user.id).update(member_until=timezone.now() + timedelta(days=30))

    assert {(response.status_code, response.json()["code"]) for response in responses} == {(403, "membership_required")}
    assert len(api_client.get("/rivals").json()["results"]) == 1


def test_removed_rival_leaves_the_list(api_client, rival):
    api_client.delete(f"/rivals/{rival.id}")

    assert api_client.get("/rivals").json()["results"] == []
