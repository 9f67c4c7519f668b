import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from rallybook.accounts.models import DeviceKind
from rallybook.accounts.sessions import start_session

REPLY_TIMEOUT_SECONDS = 5


class LiveSocket(WebsocketCommunicator):
    async def receive_frame(self):
        return await self.receive_json_from(REPLY_TIMEOUT_SECONDS)

    async def send_request(self, **frame):
        await self.send_json_to(frame)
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

    async def open_for(user=None):
        socket = LiveSocket(application, "/live")
        sockets.append(socket)
        await socket.connect(REPLY_TIMEOUT_SECONDS)
        if user:
            token = await database_sync_to_async(start_session)(user=user, device_kind=DeviceKind.PHONE)
            assert await socket.send_request(type="authenticate", token=token) == {"type": "ready"}
        return socket

    yield open_for
    for socket in sockets:
        await socket.disconnect(timeout=REPLY_TIMEOUT_SECONDS)
