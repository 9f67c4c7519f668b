import asyncio
from types import SimpleNamespace
from uuid import UUID

import pytest
from channels.db import database_sync_to_async
from django.db import connection

from config.settings import base
from rallybook.accounts.tests.factories import UserFactory
from rallybook.api.live import consumer
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.common.live_updates import publish_change
from rallybook.tournaments.tests.factories import build_guest_names, create_draft, create_running_tournament
from rallybook.workflows.tests.helpers import submit_match

publish = database_sync_to_async(publish_change)


@pytest.fixture
def scenario(transactional_db):
    owner, member, unrelated_user = UserFactory.create_batch(3)
    club = ClubFactory(members=[owner, member])
    club_match = submit_match(owner, "Ana", log="A", status="live", context_type="club", context_id=club.id)
    topics = {
        "owner's account": f"user.{owner.id}",
        "club": f"club.{club.id}",
        "club match": f"match.{club_match.id}",
        "private match": f"match.{submit_match(owner, 'Ana', log='A', status='live').id}",
        "tournament": f"tournament.{create_running_tournament(build_guest_names(4), organiser=owner, club=club).id}",
        "draft": f"tournament.{create_draft(build_guest_names(4), organiser=owner, club=club).id}",
    }
    return SimpleNamespace(owner=owner, member=member, unrelated_user=unrelated_user, topics=topics)


@pytest.mark.parametrize(
    ("role", "expected_names"),
    [
        ("owner", ["owner's account", "club", "club match", "private match", "tournament", "draft"]),
        ("member", ["club", "club match", "tournament"]),
        ("unrelated_user", []),
    ],
)
async def test_changes_reach_only_those_who_may_see_the_topic(open_socket, scenario, role, expected_names):
    socket = await open_socket(getattr(scenario, role))

    replies = {name: await socket.subscribe_to(topic) for name, topic in scenario.topics.items()}
    for name, topic in scenario.topics.items():
        await publish(topic, name)

    assert [name for name, reply in replies.items() if reply["type"] == "subscribed"] == expected_names
    assert [(await socket.receive_frame())["change"] for _ in expected_names] == expected_names
    assert await socket.receive_nothing()


@pytest.mark.parametrize("topic", ["", "user", "user.7", "sockets.{id}", "user.{id.hex}", f"match.{UUID(int=1)}"])
async def test_unknown_topic_is_refused(open_socket, user, topic):
    socket = await open_socket(user)

    reply = await socket.subscribe_to(topic.format(id=user.id))

    assert (reply["type"], reply["code"]) == ("refused", "not_found")


async def test_unsubscribing_stops_the_changes(open_socket, user):
    socket = await open_socket(user)
    await socket.subscribe_to(f"user.{user.id}")
    await socket.send_frame(type="unsubscribe", topic=f"user.{user.id}")
    assert await socket.send_request(type="ping") == {"type": "pong"}

    await publish(f"user.{user.id}", "notifications")

    assert await socket.receive_nothing()


async def test_subscription_count_is_limited(open_socket, scenario, monkeypatch):
    monkeypatch.setattr(consumer, "MAX_SUBSCRIPTION_COUNT", 1)
    socket = await open_socket(scenario.owner)

    replies = [await socket.subscribe_to(scenario.topics[name]) for name in ("club", "club", "tournament")]

    assert [reply.get("code") for reply in replies] == [None, None, "too_many_subscriptions"]


def count_other_connections():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid() "
            "AND backend_type = 'client backend'"
        )
        return cursor.fetchone()[0]


async def test_idle_socket_on_redis_receives_a_change_and_holds_no_database_connection(open_socket, user, settings):
    settings.CHANNEL_LAYERS = base.CHANNEL_LAYERS
    initial_connection_count = await database_sync_to_async(count_other_connections)()
    topic = f"user.{user.id}"
    socket = await open_socket(user)
    await socket.subscribe_to(topic)

    await asyncio.sleep(base.CHANNEL_LAYERS["default"]["CONFIG"]["hosts"][0]["socket_timeout"] + 4)
    await publish(topic, "challenges", {"challengeId": "7"})

    expected_frame = {"type": "change", "topic": topic, "change": "challenges", "data": {"challengeId": "7"}}
    assert await socket.receive_frame() == expected_frame
    assert await database_sync_to_async(count_other_connections)() <= initial_connection_count
