from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone
from rest_framework.test import APIClient

from rallybook.accounts import watch_pairing
from rallybook.accounts.models import WatchPairing
from rallybook.accounts.tests.factories import UserFactory
from rallybook.accounts.watch_pairing import PAIRING_LIFETIME


@pytest.fixture
def offer(anonymous_client):
    return anonymous_client.post("/watch-pairings").json()


def approve_code(client, code):
    return client.post("/watch-pairings/approve", {"code": code})


def poll_pairing(secret):
    return APIClient().post("/watch-pairings/poll", {"secret": secret})


def collect_watch_client(offer):
    token = poll_pairing(offer["secret"]).json()["credentials"]["token"]
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def test_watch_has_no_credentials_before_approval(offer):
    assert poll_pairing(offer["secret"]).json() == {"credentials": None}


def test_approval_gives_the_watch_a_session_limited_to_scoring(api_client, user, offer):
    approve_code(api_client, offer["code"])

    assert poll_pairing(offer["secret"]).json()["credentials"]["accountId"] == str(user.id)
    watch_client = collect_watch_client(offer)
    assert watch_client.get("/matches/open").status_code == 200
    assert watch_client.get("/me").status_code == 403


def test_code_is_read_in_any_case_with_separators(api_client, offer):
    typed_code = f" {offer['code'][:3]}-{offer['code'][3:]} ".lower()

    assert approve_code(api_client, typed_code).status_code == 200


def test_unknown_code_is_refused_with_the_field_name(api_client, offer):
    response = approve_code(api_client, "000000")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_pairing_code")
    assert list(response.json()["fields"]) == ["code"]


def test_expired_pairing_can_be_neither_approved_nor_polled(api_client, offer):
    with time_machine.travel(timezone.now() + PAIRING_LIFETIME):
        assert approve_code(api_client, offer["code"]).status_code == 400
        assert poll_pairing(offer["secret"]).status_code == 404


def test_late_approval_leaves_time_to_collect_the_session(api_client, offer):
    expiry = timezone.now() + PAIRING_LIFETIME
    with time_machine.travel(expiry - timedelta(seconds=10)):
        approve_code(api_client, offer["code"])

    with time_machine.travel(expiry + timedelta(seconds=10)):
        assert poll_pairing(offer["secret"]).json()["credentials"] is not None


def test_code_does_not_work_as_the_secret(api_client, offer):
    approve_code(api_client, offer["code"])

    assert poll_pairing(offer["code"]).status_code == 404


def test_second_user_cannot_take_over_an_approved_code(api_client, create_client, user, offer):
    approve_code(api_client, offer["code"])

    assert approve_code(create_client(UserFactory()), offer["code"]).status_code == 400
    assert poll_pairing(offer["secret"]).json()["credentials"]["accountId"] == str(user.id)


def test_repeated_approval_and_polling_pair_one_watch(api_client, offer):
    for _ in range(2):
        watch = approve_code(api_client, offer["code"]).json()
        poll_pairing(offer["secret"])

    assert api_client.get("/watches").json()["results"] == [watch]


def test_unpairing_revokes_the_session_and_the_pairing(api_client, offer):
    watch = approve_code(api_client, offer["code"]).json()
    watch_client = collect_watch_client(offer)

    assert api_client.delete(f"/watches/{watch['id']}").status_code == 204

    assert watch_client.get("/matches/open").status_code == 401
    assert poll_pairing(offer["secret"]).status_code == 404


def test_user_cannot_see_or_unpair_another_users_watch(api_client, create_client, offer):
    watch = approve_code(create_client(UserFactory()), offer["code"]).json()

    assert api_client.get("/watches").json()["results"] == []
    assert api_client.delete(f"/watches/{watch['id']}").status_code == 404


def test_phone_session_cannot_be_unpaired(api_client, user):
    assert api_client.delete(f"/watches/{user.sessions.get().id}").status_code == 404


def test_code_collision_draws_another_code(anonymous_client, offer, monkeypatch):
    codes = iter([offer["code"], "ABCDEF"])
    monkeypatch.setattr(watch_pairing, "generate_code", lambda length: next(codes))

    assert anonymous_client.post("/watch-pairings").json()["code"] == "ABCDEF"


def test_starting_a_pairing_deletes_expired_ones(anonymous_client, offer):
    with time_machine.travel(timezone.now() + PAIRING_LIFETIME):
        new_offer = anonymous_client.post("/watch-pairings").json()

    assert WatchPairing.objects.get().code == new_offer["code"]
