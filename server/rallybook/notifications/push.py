from collections.abc import Mapping
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string


class PushGateway(Protocol):
    """A push vendor's adapter, named by the PUSH_GATEWAY setting. An exception from either method is only logged."""

    def register_device(self, user_id: UUID, token: str) -> None:
        """Called after the token has been stored as a PushDevice, for a vendor that must be told of it."""

    def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        """Deliver to each PushDevice of the user's sessions."""


class NullPushGateway:
    """The default of a deployment with no push vendor: notifications reach the inbox only."""

    def register_device(self, user_id: UUID, token: str) -> None:
        pass

    def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        pass


def get_push_gateway() -> PushGateway:
    gateway_class: type[PushGateway] = import_string(settings.PUSH_GATEWAY)
    return gateway_class()
