from collections.abc import Mapping
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string


class PushGateway(Protocol):
    def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None: ...


class NullPushGateway:
    """The default of a deployment with no push vendor: notifications reach the inbox only."""

    def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        pass


def get_push_gateway() -> PushGateway:
    gateway_class: type[PushGateway] = import_string(settings.PUSH_GATEWAY)
    return gateway_class()
