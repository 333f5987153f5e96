"""Refuses an unauthorized upload unread. FastAPI reads a body before it runs any dependency."""

from fastapi import Request
from fastapi.security import HTTPBearer
from starlette.middleware.exceptions import ExceptionMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from lapel.accounts.dependencies import get_current_session, get_staff_user
from lapel.http.body_limit import find_upload_limit_bytes
from lapel.http.dependencies import get_context

read_credentials = HTTPBearer(auto_error=False)


async def authorize_upload(request: Request) -> None:
    context = await get_context(request)
    async with context.session_factory() as db:
        auth_session = await get_current_session(request, db, await read_credentials(request))
    if request.scope["path"].startswith("/staff/"):
        await get_staff_user(auth_session)


class UploadAuthorizationMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if find_upload_limit_bytes(scope) is None:
            await self.app(scope, receive, send)
            return
        # The app's exception handlers do not cover middleware. The one for `Exception` does.
        handlers = dict(scope["app"].exception_handlers)
        handlers.pop(Exception, None)
        await ExceptionMiddleware(self.handle_upload, handlers)(scope, receive, send)

    async def handle_upload(self, scope: Scope, receive: Receive, send: Send) -> None:
        await authorize_upload(Request(scope))
        await self.app(scope, receive, send)
