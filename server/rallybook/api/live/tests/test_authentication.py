import json
from unittest.mock import AsyncMock

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from django.test import Client
from redis import RedisError

from rallybook.accounts.models import DeviceKind, Session, User
from rallybook.accounts.sessions import end_session, start_session
from rallybook.accounts.tests.factories import UserFactory
from rallybook.api.live import consumer
from rallybook.api.live.consumer import MAX_FRAME_LENGTH, CloseCode
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.common.live_updates import publish_change
from rallybook.workflows.delete_account import delete_account
from rallybook.workflows.delete_club import delete_club
from rallybook.workflows.remove_member import remove_member


def sign_out(user):
    end_session(session=Session.objects.get(user=user))


def suspend_in_admin(user):
    client = Client()
    client.force_login(User.objects.create_superuser(username="operator"))
    form = {"display_name": user.display_name, "sessions-TOTAL_FORMS": 0, "sessions-INITIAL_FORMS": 0}
    client.post(f"/admin/accounts/user/{user.id}/change/", form)
    assert not User.objects.get(id=user.id).is_active


def delete_user(user):
    delete_account(user=user)


def remove_from_club(user):
    owner = UserFactory()
    remove_member(organiser=owner, club_id=ClubFactory(members=[owner, user]).id, user_id=user.id)


def delete_club_of(user):
    owner = UserFactory()
    delete_club(owner=owner, club_id=ClubFactory(members=[owner, user]).id)


@pytest.mark.parametrize("revoke_access", [sign_out, suspend_in_admin, delete_user, remove_from_club, delete_club_of])
async def test_losing_access_closes_the_socket(open_socket, user, revoke_access):
    socket = await open_socket(user)

    await database_sync_to_async(revoke_access)(user)

    assert await socket.receive_close_code() == CloseCode.RECONNECT


async def test_no_change_is_sent_after_the_close(open_socket, user):
    socket = await open_socket(user)
    await socket.subscribe_to(f"user.{user.id}")

    await database_sync_to_async(sign_out)(user)
    await database_sync_to_async(publish_change)(f"user.{user.id}", "notifications")

    await socket.receive_close_code()
    assert await socket.receive_nothing()


@pytest.fixture(params=["malformed", "signed out", "suspended", "watch"])
def refused_token(request, user):
    device_kind = DeviceKind.WATCH if request.param == "watch" else DeviceKind.PHONE
    token = start_session(user=user, device_kind=device_kind)
    if request.param == "signed out":
        sign_out(user)
    User.objects.filter(id=user.id).update(is_active=request.param != "suspended")
    return "not-a-token" if request.param == "malformed" else token


async def test_token_without_a_phone_session_is_refused(open_socket, refused_token):
    socket = await open_socket()

    await socket.send_frame(type="authenticate", token=refused_token)

    assert await socket.receive_close_code() == CloseCode.NOT_AUTHENTICATED


async def test_subscription_before_authentication_closes_the_socket(open_socket, user):
    socket = await open_socket()

    await socket.send_frame(type="subscribe", topic=f"user.{user.id}")

    assert await socket.receive_close_code() == CloseCode.INVALID_FRAME


async def test_other_path_is_refused(open_socket):
    socket = await open_socket(path="/me")

    assert not socket.is_accepted


async def test_socket_that_sends_no_token_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(consumer, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    socket = await open_socket()

    assert await socket.receive_close_code() == CloseCode.TIMEOUT


async def test_socket_closes_at_its_maximum_age(open_socket, user, monkeypatch):
    monkeypatch.setattr(consumer, "MAX_SOCKET_AGE_SECONDS", 0.01)

    socket = await open_socket(user)

    assert await socket.receive_close_code() == CloseCode.RECONNECT


async def test_ping_ends_the_socket_while_redis_is_down(open_socket, user, monkeypatch):
    socket = await open_socket(user)
    monkeypatch.setattr(get_channel_layer(), "send", AsyncMock(side_effect=RedisError))

    with pytest.raises(RedisError):
        await socket.send_request(type="ping")


@pytest.mark.parametrize(
    "frame",
    [
        pytest.param({"text": "ping"}, id="not JSON"),
        pytest.param({"text": "[" * MAX_FRAME_LENGTH}, id="deeply nested"),
        pytest.param({"text": '{"type": "subscribe", "topic": 7}'}, id="wrong field type"),
        pytest.param({"text": '{"type": "authenticate", "token": "x"}'}, id="second token"),
        pytest.param({"text": json.dumps({"type": "ping", "x": "x" * MAX_FRAME_LENGTH})}, id="oversized"),
        pytest.param({"bytes": b'{"type": "ping"}'}, id="binary"),
    ],
)
async def test_invalid_frame_closes_the_socket(open_socket, user, frame):
    socket = await open_socket(user)

    await socket.send_input({"type": "websocket.receive", **frame})

    assert await socket.receive_close_code() == CloseCode.INVALID_FRAME
