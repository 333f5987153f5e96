"""Authorization, declared in a route's signature."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lapel.accounts.models import AuthSession, User
from lapel.accounts.sessions import SignInRequiredError, authenticate_token
from lapel.errors import NotAllowedError
from lapel.http.dependencies import Database, get_context

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_session(
    request: Request, db: Database, credentials: BearerCredentials
) -> AuthSession:
    if credentials is None:
        raise SignInRequiredError
    context = await get_context(request)
    return await authenticate_token(db, context.settings.secret_key, credentials.credentials)


async def find_current_session(
    request: Request, db: Database, credentials: BearerCredentials
) -> AuthSession | None:
    try:
        return await get_current_session(request, db, credentials)
    except SignInRequiredError:
        return None


CurrentSession = Annotated[AuthSession, Depends(get_current_session)]
OptionalSession = Annotated[AuthSession | None, Depends(find_current_session)]


async def get_current_user(auth_session: CurrentSession) -> User:
    return auth_session.user


async def get_staff_user(auth_session: CurrentSession) -> User:
    if not auth_session.user.is_staff:
        raise NotAllowedError("staff_only", "Only staff can do this.")
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]
StaffUser = Annotated[User, Depends(get_staff_user)]
