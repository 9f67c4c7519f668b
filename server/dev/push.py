from collections import deque
from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class PushMessage:
    user_id: UUID
    title: str
    body: str
    data: Mapping[str, str]


sent_messages: deque[PushMessage] = deque(maxlen=1000)
registered_devices: deque[tuple[UUID, str]] = deque(maxlen=1000)


class RecordingPushGateway:
    """Records each call instead of reaching a vendor."""

    def register_device(self, user_id: UUID, token: str) -> None:
        registered_devices.append((user_id, token))

    def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        sent_messages.append(PushMessage(user_id, title, body, data))
