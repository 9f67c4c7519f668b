import asyncio
from unittest.mock import AsyncMock

import pytest
from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

from rallybook.common import live_updates
from rallybook.common.live_updates import GroupSender, publish_change

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def group_send(monkeypatch):
    mock = AsyncMock()
    monkeypatch.setattr(get_channel_layer(), "group_send", mock)
    return mock


def test_change_is_published_only_after_commit(group_send):
    with transaction.atomic():
        publish_change("club.1", "members")
        group_send.assert_not_called()

    group_send.assert_awaited_once_with(
        "club.1", {"type": "change.published", "topic": "club.1", "change": "members", "data": {}}
    )


def test_redis_failure_is_logged_instead_of_raised(group_send, caplog):
    group_send.side_effect = RedisError("connection refused")

    with transaction.atomic():
        publish_change("club.1", "members")

    assert "connection refused" in caplog.text


def test_unresponsive_redis_costs_one_timeout_until_the_pause_ends(group_send, monkeypatch):
    async def wait_forever(group, message):
        await asyncio.Event().wait()

    sender = GroupSender()
    monkeypatch.setattr(live_updates, "_group_sender", sender)
    monkeypatch.setattr(live_updates, "SEND_TIMEOUT_SECONDS", 0)
    group_send.side_effect = wait_forever

    for _ in range(3):
        publish_change("club.1", "members")
    assert group_send.await_count == 1

    sender.paused_until -= live_updates.SEND_PAUSE_SECONDS
    publish_change("club.1", "members")
    assert group_send.await_count == 2
