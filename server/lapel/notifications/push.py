"""The interface that a deployment implements for its push provider."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    path: str


class PushSender(Protocol):
    async def send_push(self, device_token: str, platform: str, message: PushMessage) -> None: ...
