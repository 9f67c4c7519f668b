from collections.abc import Mapping
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def build_topic(resource_type: str, resource_id: UUID) -> str:
    """Return the Channels group name of one resource, such as `match.<id>`."""
    return f"{resource_type}.{resource_id}"


def publish_change(topic: str, change: str, data: Mapping[str, object] | None = None) -> None:
    """Tell the subscribers of `topic` what changed, once the current transaction commits.

    `data` must hold JSON values only. A Redis failure is logged and never fails the write: clients refetch on
    reconnect.
    """
    message = {"type": "change.published", "topic": topic, "change": change, "data": dict(data or {})}
    group_send = async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)
    transaction.on_commit(lambda: group_send(topic, message), robust=True)
