import json
from contextlib import suppress

import pytest
from asgiref.testing import ApplicationCommunicator
from channels.db import database_sync_to_async
from redis import RedisError

from config.asgi import application
from rallybook.accounts.models import DeviceKind
from rallybook.accounts.sessions import start_session

REPLY_TIMEOUT_SECONDS = 5


class LiveSocket(ApplicationCommunicator):
    """Not Channels' WebsocketCommunicator, which stops database connections from being closed."""

    async def send_frame(self, **frame):
        await self.send_input({"type": "websocket.receive", "text": json.dumps(frame)})

    async def receive_frame(self):
        return json.loads((await self.receive_output(REPLY_TIMEOUT_SECONDS))["text"])

    async def send_request(self, **frame):
        await self.send_frame(**frame)
        return await self.receive_frame()

    async def subscribe_to(self, topic):
        return await self.send_request(type="subscribe", topic=topic)

    async def receive_close_code(self):
        message = await self.receive_output(REPLY_TIMEOUT_SECONDS)
        assert message["type"] == "websocket.close", message
        return message["code"]


@pytest.fixture
async def open_socket(transactional_db):
    """Return a function that opens a socket. Given a user, it also authenticates with a new session."""
    sockets = []

    async def connect_socket(user=None, path="/live"):
        socket = LiveSocket(application, {"type": "websocket", "path": path})
        sockets.append(socket)
        await socket.send_input({"type": "websocket.connect"})
        socket.is_accepted = (await socket.receive_output(REPLY_TIMEOUT_SECONDS))["type"] == "websocket.accept"
        if user:
            token = await database_sync_to_async(start_session)(user=user, device_kind=DeviceKind.PHONE)
            assert await socket.send_request(type="authenticate", token=token) == {"type": "ready"}
        return socket

    yield connect_socket
    for socket in sockets:
        # A simulated Redis outage has already ended the consumer. Any other exception in it fails the test.
        with suppress(RedisError):
            await socket.send_input({"type": "websocket.disconnect", "code": 1000})
            await socket.wait(REPLY_TIMEOUT_SECONDS)
