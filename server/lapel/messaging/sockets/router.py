"""The `/ws` endpoint. A socket holds a database connection only while it executes a frame."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, HTTPException, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from lapel.accounts.sessions import SignInRequiredError, authenticate_token
from lapel.context import AppContext
from lapel.errors import AuthenticationError
from lapel.http.dependencies import Context
from lapel.messaging.sockets.error_frames import build_error_frame
from lapel.messaging.sockets.frame_handler import FrameHandler
from lapel.messaging.sockets.frames import AuthFrame, AuthSuccessFrame, SocketProtocol
from lapel.messaging.sockets.registry import ClientSocket, CloseCode, SocketRegistry
from lapel.messaging.sockets.user_events import close_revoked_sockets

HANDSHAKE_TIMEOUT_SECONDS = 10

router = APIRouter(tags=["messaging"])


async def receive_text(websocket: WebSocket) -> str:
    """Return the next frame. A binary frame reads as empty text, which fails validation."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    try:
        return AuthFrame.model_validate_json(await receive_text(websocket)).token
    except ValidationError:
        raise SignInRequiredError from None


async def authenticate_socket(websocket: WebSocket, context: AppContext) -> ClientSocket:
    token = await asyncio.wait_for(receive_token(websocket), HANDSHAKE_TIMEOUT_SECONDS)
    async with context.session_factory() as db:
        auth_session = await authenticate_token(db, context.settings.secret_key, token)
    return ClientSocket(auth_session.user_id, auth_session.id)


async def recheck_session(context: AppContext, socket: ClientSocket) -> None:
    async with context.session_factory() as db:
        await close_revoked_sockets(db, [socket])


async def write_frames(websocket: WebSocket, socket: ClientSocket) -> None:
    # uvicorn raises RuntimeError once it has closed the connection itself.
    with suppress(WebSocketDisconnect, RuntimeError):
        while isinstance(item := await socket.queue.get(), str):
            await websocket.send_text(item)
        await websocket.close(item)


async def exchange_frames(websocket: WebSocket, context: AppContext, socket: ClientSocket) -> None:
    handler = FrameHandler(context.session_factory, socket)
    writer = asyncio.create_task(write_frames(websocket, socket))
    try:
        while True:
            text = await receive_text(websocket)
            if not socket.is_closed:
                await handler.handle_text(text)
    finally:
        writer.cancel()


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket, context: Context) -> None:
    registry: SocketRegistry = websocket.app.state.socket_registry
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            socket = await authenticate_socket(websocket, context)
            socket.send_frame(AuthSuccessFrame())
            async with registry.register_socket(socket):
                # A revocation between authentication and registration reached no socket.
                await recheck_session(context, socket)
                await exchange_frames(websocket, context, socket)
        except AuthenticationError as error:
            await websocket.send_text(build_error_frame(error, frame_text="").model_dump_json())
            await websocket.close(CloseCode.SIGN_IN_REQUIRED)
        except (TimeoutError, OSError, SQLAlchemyError):
            await websocket.close(CloseCode.TRY_AGAIN)


@router.get("/ws", status_code=426, responses={"default": {"model": SocketProtocol}})
async def describe_socket() -> None:
    """Upgrade to a WebSocket, which then carries the frames of `SocketProtocol` as JSON text."""
    raise HTTPException(426, "Connect with a WebSocket.")
