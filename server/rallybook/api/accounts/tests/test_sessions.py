from datetime import timedelta

import pytest
from django.utils import timezone

from rallybook.accounts.models import DeviceKind
from rallybook.accounts.sessions import find_session, start_session


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer not.a.token", "Bearer é", "Basic bWF5YQ=="])
def test_request_without_a_valid_token_is_unauthorized(anonymous_client, header):
    response = anonymous_client.get("/me", headers={"Authorization": header})

    assert response.status_code == 401
    assert response.json()["code"] == "not_authenticated"


def test_authentication_takes_one_query(user, django_assert_num_queries):
    token = start_session(user=user, device_kind=DeviceKind.PHONE)

    with django_assert_num_queries(1):
        assert find_session(token).user.display_name == user.display_name


def test_sign_out_revokes_only_its_own_session(user, api_client, create_client):
    other_client = create_client(user)

    assert api_client.post("/auth/sign-out").status_code == 204
    assert api_client.get("/me").status_code == 401
    assert other_client.get("/me").status_code == 200


def test_suspension_revokes_the_session(user, api_client):
    user.is_active = False
    user.save()

    assert api_client.get("/me").status_code == 401


def test_token_expires(api_client, settings, time_machine):
    time_machine.move_to(timezone.now() + settings.SESSION_TOKEN_LIFETIME + timedelta(minutes=1))

    assert api_client.get("/me").status_code == 401


def test_watch_session_is_refused_unless_the_view_opts_in(user, create_client):
    watch_client = create_client(user, DeviceKind.WATCH)

    assert watch_client.patch("/me", {"displayName": "Maya"}).status_code == 403
    assert watch_client.post("/auth/sign-out").status_code == 204
