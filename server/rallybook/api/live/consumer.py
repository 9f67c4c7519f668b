import asyncio
import json
from enum import IntEnum
from typing import Any

from channels.db import database_sync_to_async
from channels.exceptions import DenyConnection
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from rallybook.accounts.models import DeviceKind, User
from rallybook.accounts.sessions import find_session
from rallybook.api.live.topics import can_subscribe
from rallybook.common.live_updates import build_socket_group

SOCKET_PATH = "/live"
MAX_FRAME_LENGTH = 2048
MAX_SUBSCRIPTION_COUNT = 100
AUTHENTICATION_TIMEOUT_SECONDS = 10
# A reconnect checks access and refetches, so this bounds the effect of a message lost in a brief Redis outage.
MAX_SOCKET_AGE_SECONDS = 10 * 60

# Channels dispatches every socket's messages through one thread. Queries run elsewhere, so they delay no score.
_find_session = database_sync_to_async(find_session, thread_sensitive=False)
_can_subscribe = database_sync_to_async(can_subscribe, thread_sensitive=False)


class CloseCode(IntEnum):
    RECONNECT = 4000
    INVALID_FRAME = 4400
    NOT_AUTHENTICATED = 4401
    TIMEOUT = 4408


def _parse_frame(text: str | None) -> object:
    """Return None for a binary, oversized or malformed frame."""
    if text is None or len(text) > MAX_FRAME_LENGTH:
        return None
    try:
        return json.loads(text)
    except (ValueError, RecursionError):
        return None


class LiveConsumer(AsyncJsonWebsocketConsumer):
    """Relays the changes of the topics that a signed-in phone subscribes to. docs/live.md lists the frames."""

    user: User | None = None
    is_closing = False

    async def connect(self) -> None:
        if self.scope["path"] != SOCKET_PATH:
            raise DenyConnection
        self.topics: set[str] = set()
        self.close_timer = asyncio.create_task(self._close_after(AUTHENTICATION_TIMEOUT_SECONDS, CloseCode.TIMEOUT))
        # Not left to `disconnect`, which a Redis failure skips.
        if consumer_task := asyncio.current_task():
            consumer_task.add_done_callback(lambda _: self.close_timer.cancel())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        for group in [*self.topics, build_socket_group(self.user.id)] if self.user else []:
            await self.channel_layer.group_discard(group, self.channel_name)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: object) -> None:
        match self.user, _parse_frame(text_data):
            case None, {"type": "authenticate", "token": str(token)}:
                await self._authenticate(token)
            case User() as user, {"type": "subscribe", "topic": str(topic)}:
                await self._subscribe(user, topic)
            case User(), {"type": "unsubscribe", "topic": str(topic)}:
                await self._unsubscribe(topic)
            case User(), {"type": "ping"}:
                # The reply travels through Redis, so that a client notices an outage and reconnects.
                await self.channel_layer.send(self.channel_name, {"type": "ping.received"})
            case _:
                await self._close_socket(CloseCode.INVALID_FRAME)

    async def change_published(self, message: dict[str, Any]) -> None:
        await self._send_frame(type="change", topic=message["topic"], change=message["change"], data=message["data"])

    async def ping_received(self, message: dict[str, Any]) -> None:
        await self._send_frame(type="pong")

    async def access_changed(self, message: dict[str, Any]) -> None:
        await self._close_socket(CloseCode.RECONNECT)

    async def _authenticate(self, token: str) -> None:
        session = await _find_session(token)
        if session and session.device_kind == DeviceKind.PHONE:
            self.user = session.user
            await self.channel_layer.group_add(build_socket_group(session.user_id), self.channel_name)
        # The second lookup catches a sign-out that committed before the socket had joined its group.
        if self.user is None or await _find_session(token) is None:
            await self._close_socket(CloseCode.NOT_AUTHENTICATED)
            return
        self.close_timer.cancel()
        self.close_timer = asyncio.create_task(self._close_after(MAX_SOCKET_AGE_SECONDS, CloseCode.RECONNECT))
        await self._send_frame(type="ready")

    async def _subscribe(self, user: User, topic: str) -> None:
        if len(self.topics | {topic}) > MAX_SUBSCRIPTION_COUNT:
            await self._send_frame(type="refused", topic=topic, code="too_many_subscriptions")
        elif await _can_subscribe(user, topic):
            self.topics.add(topic)
            await self.channel_layer.group_add(topic, self.channel_name)
            await self._send_frame(type="subscribed", topic=topic)
        else:
            await self._send_frame(type="refused", topic=topic, code="not_found")

    async def _unsubscribe(self, topic: str) -> None:
        if topic in self.topics:
            self.topics.remove(topic)
            await self.channel_layer.group_discard(topic, self.channel_name)

    async def _send_frame(self, **frame: object) -> None:
        # Messages keep arriving until the peer answers the close, and sending one then is an ASGI error.
        if not self.is_closing:
            await self.send_json(frame)

    async def _close_socket(self, code: CloseCode) -> None:
        if not self.is_closing:
            self.is_closing = True
            await self.close(code)

    async def _close_after(self, delay_seconds: float, code: CloseCode) -> None:
        await asyncio.sleep(delay_seconds)
        await self._close_socket(code)
