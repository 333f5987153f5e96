"""The authenticated sockets of one worker."""

import asyncio
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

from lapel.messaging.sockets.frames import ServerFrame

MAX_QUEUED_FRAMES = 256
LISTENER_TIMEOUT_SECONDS = 10


class CloseCode(IntEnum):
    # The socket may have missed frames. The client reconnects and synchronizes over HTTP.
    TRY_AGAIN = 1013
    SIGN_IN_REQUIRED = 4401


@dataclass(eq=False, slots=True)
class ClientSocket:
    """The sending side of a socket. Nothing here waits, so a slow client delays no other."""

    user_id: UUID
    session_id: UUID
    # Serialized frames, ended by a close code.
    queue: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)
    is_closed: bool = False

    def send_text(self, text: str) -> None:
        if self.queue.qsize() >= MAX_QUEUED_FRAMES:
            self.close(CloseCode.TRY_AGAIN)
        if not self.is_closed:
            self.queue.put_nowait(text)

    def send_frame(self, frame: ServerFrame) -> None:
        self.send_text(frame.model_dump_json())

    def close(self, code: CloseCode) -> None:
        """Discard the unsent frames, and have the writer close the connection."""
        self.is_closed = True
        while not self.queue.empty():
            self.queue.get_nowait()
        self.queue.put_nowait(code)


class SocketRegistry:
    def __init__(self) -> None:
        self.sockets_by_user_id: dict[UUID, list[ClientSocket]] = {}
        # Set while the worker receives published events.
        self.listening = asyncio.Event()

    @asynccontextmanager
    async def register_socket(self, socket: ClientSocket) -> AsyncIterator[None]:
        """Wait until the worker is listening, then deliver its events to `socket`."""
        async with asyncio.timeout(LISTENER_TIMEOUT_SECONDS):
            while not self.listening.is_set():
                await self.listening.wait()
        sockets = self.sockets_by_user_id.setdefault(socket.user_id, [])
        sockets.append(socket)
        try:
            yield
        finally:
            sockets.remove(socket)
            if not sockets:
                del self.sockets_by_user_id[socket.user_id]

    def filter_connected(self, user_ids: Iterable[UUID]) -> list[UUID]:
        return [user_id for user_id in user_ids if user_id in self.sockets_by_user_id]

    def list_sockets(self, user_ids: Iterable[UUID]) -> list[ClientSocket]:
        return [
            socket for user_id in user_ids for socket in self.sockets_by_user_id.get(user_id, ())
        ]

    def broadcast_frame(self, user_ids: Iterable[UUID], frame: ServerFrame) -> None:
        """Serialize `frame` once, and queue it on every socket of `user_ids`."""
        text = frame.model_dump_json()
        for socket in self.list_sockets(user_ids):
            socket.send_text(text)

    def close_all_sockets(self) -> None:
        for socket in self.list_sockets(self.sockets_by_user_id):
            socket.close(CloseCode.TRY_AGAIN)
