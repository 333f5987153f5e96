"""Gives each request an id, and logs one line for it."""

import logging
from secrets import token_hex
from time import perf_counter

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lapel.logs import current_request_id

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "x-request-id"


def log_request(scope: Scope, status_code: int, start_time: float) -> None:
    fields = {
        "method": scope["method"],
        # Paths and query strings contain tokens and names, so only the template is logged.
        "route": getattr(scope.get("route"), "path", None),
        "status": status_code,
        "duration_ms": round((perf_counter() - start_time) * 1000, 1),
    }
    logger.info("Request", extra={"fields": fields})


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = perf_counter()
        request_id = token_hex(8)
        # Each request has its own task. Without a reset, uvicorn's error log also gets the id.
        current_request_id.set(request_id)
        has_responded = False

        async def send_and_log(message: Message) -> None:
            nonlocal has_responded
            if message["type"] == "http.response.start":
                has_responded = True
                id_header = (REQUEST_ID_HEADER.encode(), request_id.encode())
                message["headers"] = [*message["headers"], id_header]
                log_request(scope, message["status"], start_time)
            await send(message)

        try:
            await self.app(scope, receive, send_and_log)
        finally:
            # Starlette responds to an unexpected exception outside of every added middleware.
            if not has_responded:
                log_request(scope, 500, start_time)
