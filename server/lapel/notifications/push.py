"""The interface that a deployment implements for its push provider."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class PushMessage:
    """The notification that the app's `PushService.onMessage` must deliver unchanged.

    `id` is the id of the chat message or inbox notification, by which the app discards a push that
    its socket already delivered. `data["path"]` is the app link that a tap opens.
    """

    id: str
    title: str
    body: str
    data: dict[str, str]


class InvalidDeviceTokenError(Exception):
    """The provider no longer accepts the device token, which is then deleted."""


class PushSender(Protocol):
    async def send_push(self, device_token: str, platform: str, message: PushMessage) -> None:
        """Any exception other than InvalidDeviceTokenError is logged, and nothing is retried."""
        ...
