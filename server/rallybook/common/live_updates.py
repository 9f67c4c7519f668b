import asyncio
import time
from collections.abc import Mapping
from uuid import UUID

import redis
from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

SEND_TIMEOUT_SECONDS = 2
SEND_PAUSE_SECONDS = 5


class GroupSender:
    """Drops messages for SEND_PAUSE_SECONDS after a timeout.

    One write sends many messages and holds a database connection meanwhile, so an unresponsive Redis would otherwise
    exhaust the connection pool.
    """

    paused_until = 0.0

    async def send_message(self, group: str, message: dict[str, object]) -> None:
        if time.monotonic() < self.paused_until:
            return
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, message)
        except (TimeoutError, redis.TimeoutError):
            self.paused_until = time.monotonic() + SEND_PAUSE_SECONDS
            raise


_group_sender = GroupSender()


def build_topic(resource_type: str, resource_id: UUID) -> str:
    """Return the Channels group name of one resource, such as `match.<id>`."""
    return f"{resource_type}.{resource_id}"


def publish_change(topic: str, change: str, data: Mapping[str, object] | None = None) -> None:
    """Tell the subscribers of `topic` what changed, once the current transaction commits.

    `data` must hold JSON values only. A Redis failure is logged and never fails the write: clients refetch on
    reconnect.
    """
    _send_on_commit(topic, {"type": "change.published", "topic": topic, "change": change, "data": dict(data or {})})


def build_socket_group(user_id: UUID) -> str:
    """Return the name of the group that holds every socket of one user."""
    return f"sockets.{user_id}"


def disconnect_user(user_id: UUID) -> None:
    """Close the user's sockets on commit. Call it when they lose a session or a club: a reconnect checks both."""
    _send_on_commit(build_socket_group(user_id), {"type": "access.changed"})


def _send_on_commit(group: str, message: dict[str, object]) -> None:
    # In an API process this runs on the server's event loop, so every publish shares that loop's Redis pool.
    transaction.on_commit(lambda: async_to_sync(_group_sender.send_message)(group, message), robust=True)
