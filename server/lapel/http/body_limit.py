"""Refuses an oversized request body before it is buffered."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
JSON_LIMIT_MEGABYTES = 1
UPLOAD_LIMIT_MEGABYTES_BY_PATH_SUFFIX = {
    "/images": 20,
    "/photo": 20,
    "-imports": 50,
    "/presentations": 100,
}
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def get_body_limit_bytes(path: str) -> int:
    for suffix, megabytes in UPLOAD_LIMIT_MEGABYTES_BY_PATH_SUFFIX.items():
        if path.endswith(suffix):
            return megabytes * MEGABYTE + MULTIPART_OVERHEAD_BYTES
    return JSON_LIMIT_MEGABYTES * MEGABYTE


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        limit_bytes = get_body_limit_bytes(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            # FastAPI turns any other exception raised while it reads the body into a 400.
            if byte_count > limit_bytes:
                message = f"That’s too large. The limit is {limit_bytes // MEGABYTE} MB."
                raise HTTPException(413, message)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
