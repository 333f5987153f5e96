import logging
from collections import deque
from typing import NamedTuple

from lapel.notifications.push import InvalidDeviceTokenError, PushMessage

INVALID_DEVICE_TOKEN = "invalid-device-token"
FAILING_DEVICE_TOKEN = "failing-device-token"
MAX_RECORDED_PUSH_COUNT = 1000

# uvicorn's logger is the only one that prints at the INFO level.
logger = logging.getLogger("uvicorn")


class SentPush(NamedTuple):
    device_token: str
    message: PushMessage


class FakePushSender:
    """Logs and records each push. The two tokens above select a failure."""

    def __init__(self) -> None:
        self.sent_pushes: deque[SentPush] = deque(maxlen=MAX_RECORDED_PUSH_COUNT)

    async def send_push(self, device_token: str, platform: str, message: PushMessage) -> None:
        if device_token == INVALID_DEVICE_TOKEN:
            raise InvalidDeviceTokenError
        if device_token == FAILING_DEVICE_TOKEN:
            raise ConnectionError("The push provider is unreachable")
        self.sent_pushes.append(SentPush(device_token, message))
        logger.info("Push to a device on %s: %s", platform, message.title)
