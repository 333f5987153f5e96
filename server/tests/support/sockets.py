"""A client of `/ws`."""

import asyncio
import json
from uuid import uuid4

from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

FRAME_TIMEOUT_SECONDS = 20


class SocketClient:
    def __init__(self, connection):
        self.connection = connection

    async def send_frame(self, frame_type, **fields):
        await self.connection.send(json.dumps({"type": frame_type, **fields}, default=str))

    async def receive_frames_until(self, predicate):
        """Return the next frames, up to and including the first that matches `predicate`."""
        frames = []
        async with asyncio.timeout(FRAME_TIMEOUT_SECONDS):
            while not frames or not predicate(frames[-1]):
                frames.append(json.loads(await self.connection.recv()))
        return frames

    async def receive_frame(self, frame_type):
        """Skip to the next frame of `frame_type`."""
        frames = await self.receive_frames_until(lambda frame: frame["type"] == frame_type)
        return frames[-1]

    async def receive_message(self):
        return (await self.receive_frame("message:new"))["message"]

    async def receive_frames_until_closed(self):
        frames = []
        async with asyncio.timeout(FRAME_TIMEOUT_SECONDS):
            try:
                while True:
                    frames.append(json.loads(await self.connection.recv()))
            except ConnectionClosed:
                return frames

    async def send_message(self, conversation_id, body="Hello", **fields):
        """Send a message, and return its acknowledgement or its `error` frame."""
        fields = {"clientMessageId": uuid4().hex} | fields
        await self.send_frame("message:send", conversationId=conversation_id, body=body, **fields)

        def is_reply(frame):
            if frame["type"] == "message:new":
                return frame["message"]["clientMessageId"] == fields["clientMessageId"]
            return frame["type"] == "error"

        return (await self.receive_frames_until(is_reply))[-1]

    async def wait_until_handled(self):
        """Return the frames that arrive until the server has executed every frame sent so far."""
        await self.send_frame("ping")
        return (await self.receive_frames_until(lambda frame: frame["type"] == "pong"))[:-1]


async def connect_socket(port, token=None):
    """Open a socket on the loopback `port`, authenticated if `token` is given."""
    client = SocketClient(await connect(f"ws://127.0.0.1:{port}/ws", proxy=None, max_queue=None))
    if token:
        await client.send_frame("auth", token=token)
        await client.receive_frame("auth:success")
    return client
