"""Refuses an oversized request body before it is buffered."""

import re

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
JSON_LIMIT_MEGABYTES = 1
# Each pattern matches a whole path, so that no path parameter can imitate an upload route.
UPLOAD_LIMIT_MEGABYTES_BY_PATH = {
    re.compile("/conversations/[^/]+/images"): 20,
    re.compile("/me/photo"): 20,
    re.compile("/staff/events/[^/]+/agenda-imports"): 50,
    re.compile("/staff/images"): 20,
    re.compile("/staff/member-imports"): 50,
    re.compile("/staff/sessions/[^/]+/presentations"): 100,
}
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def find_upload_limit_bytes(scope: Scope) -> int | None:
    """Return the body limit of an upload, or None if `scope` is any other request."""
    if scope.get("method") == "POST":
        for pattern, megabytes in UPLOAD_LIMIT_MEGABYTES_BY_PATH.items():
            if pattern.fullmatch(scope["path"]):
                return megabytes * MEGABYTE + MULTIPART_OVERHEAD_BYTES
    return None


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        limit_bytes = find_upload_limit_bytes(scope) or JSON_LIMIT_MEGABYTES * MEGABYTE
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
