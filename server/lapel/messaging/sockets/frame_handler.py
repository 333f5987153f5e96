"""Executes the frames of one authenticated client, each in its own transaction."""

import time
from dataclasses import dataclass
from uuid import UUID

from pydantic import TypeAdapter

from lapel.database import SessionFactory
from lapel.messaging.sending import announce_typing, send_message
from lapel.messaging.sockets.conversation_events import build_message_frame
from lapel.messaging.sockets.error_frames import build_error_frame
from lapel.messaging.sockets.frames import (
    AnnounceTypingFrame,
    ClientFrame,
    MarkReadFrame,
    PingFrame,
    PongFrame,
    SendMessageFrame,
)
from lapel.messaging.sockets.registry import ClientSocket
from lapel.messaging.sockets.user_events import close_revoked_sockets
from lapel.messaging.unread import mark_read

MIN_TYPING_INTERVAL_SECONDS = 1

client_frame_adapter: TypeAdapter[ClientFrame] = TypeAdapter(ClientFrame)


@dataclass(slots=True)
class FrameHandler:
    session_factory: SessionFactory
    socket: ClientSocket
    typing_conversation_id: UUID | None = None
    next_typing_time: float = 0

    async def handle_text(self, text: str) -> None:
        try:
            match client_frame_adapter.validate_json(text):
                case SendMessageFrame() as frame:
                    await self.handle_message(frame)
                case MarkReadFrame() as frame:
                    await self.handle_read(frame)
                case AnnounceTypingFrame() as frame:
                    await self.handle_typing(frame)
                case PingFrame():
                    self.socket.send_frame(PongFrame())
        except Exception as error:
            self.socket.send_frame(build_error_frame(error, text))

    async def handle_message(self, frame: SendMessageFrame) -> None:
        async with self.session_factory.begin() as db:
            # A revocation commits before its event reaches this worker.
            await close_revoked_sockets(db, [self.socket])
            if self.socket.is_closed:
                return
            result = await send_message(db, self.socket.user_id, frame)
            if result.is_duplicate:
                # The first acknowledgement was lost. Only this socket gets another.
                self.socket.send_frame(await build_message_frame(db, result.message_id))
        self.next_typing_time = 0

    async def handle_read(self, frame: MarkReadFrame) -> None:
        async with self.session_factory.begin() as db:
            await mark_read(db, self.socket.user_id, frame.conversation_id, frame.sequence_number)

    async def handle_typing(self, frame: AnnounceTypingFrame) -> None:
        now = time.monotonic()
        if frame.conversation_id == self.typing_conversation_id and now < self.next_typing_time:
            return
        self.typing_conversation_id = frame.conversation_id
        self.next_typing_time = now + MIN_TYPING_INTERVAL_SECONDS
        async with self.session_factory.begin() as db:
            await announce_typing(db, self.socket.user_id, frame.conversation_id)
