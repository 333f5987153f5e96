"""Bearer tokens. Each is a JWT that names a revocable `AuthSession`."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from lapel.accounts.models import AuthSession, User
from lapel.clock import get_current_time
from lapel.errors import AuthenticationError
from lapel.pubsub.service import Topic, publish_event

JWT_ALGORITHM = "HS256"
IDLE_TIMEOUT = timedelta(days=90)
# Recording each use would turn every read into a write.
LAST_USE_RESOLUTION = timedelta(hours=12)

# Built once, because every authenticated request executes it.
SELECT_AUTH_SESSION = (
    select(AuthSession)
    .join(AuthSession.user)
    .options(contains_eager(AuthSession.user))
    .where(AuthSession.id == bindparam("session_id"), User.is_active)
)


class SignInRequiredError(AuthenticationError):
    def __init__(self) -> None:
        super().__init__("sign_in_required", "Sign in to continue.")


async def create_session(db: AsyncSession, user: User) -> AuthSession:
    auth_session = AuthSession(user=user, link_verified_at=None)
    db.add(auth_session)
    await db.flush()
    return auth_session


def encode_bearer_token(secret_key: str, session_id: UUID) -> str:
    return jwt.encode({"sid": str(session_id)}, secret_key, JWT_ALGORITHM)


async def authenticate_token(db: AsyncSession, secret_key: str, token: str) -> AuthSession:
    """Return the session that `token` names, with its user loaded."""
    try:
        claims = jwt.decode(token, secret_key, [JWT_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError:
        raise SignInRequiredError from None

    auth_session = await db.scalar(SELECT_AUTH_SESSION, {"session_id": UUID(claims["sid"])})
    now = get_current_time()
    if auth_session is None or now - auth_session.last_used_at > IDLE_TIMEOUT:
        raise SignInRequiredError
    if now - auth_session.last_used_at > LAST_USE_RESOLUTION:
        await db.execute(
            update(AuthSession).where(AuthSession.id == auth_session.id).values(last_used_at=now)
        )
        await db.commit()
    return auth_session


async def lock_session_user(db: AsyncSession, auth_session: AuthSession) -> User:
    """Lock and reload the user, and raise if `auth_session` was revoked since authentication."""
    user = auth_session.user
    await db.refresh(user, with_for_update={"key_share": True})
    if await db.scalar(SELECT_AUTH_SESSION, {"session_id": auth_session.id}) is None:
        raise SignInRequiredError
    return user


async def revoke_session(db: AsyncSession, session_id: UUID) -> None:
    user_ids = await db.scalars(
        delete(AuthSession).where(AuthSession.id == session_id).returning(AuthSession.user_id)
    )
    await publish_event(db, Topic.ACCESS_CHANGED, user_ids.all())


async def revoke_sessions(
    db: AsyncSession, user_id: UUID, *, kept_session_id: UUID | None = None
) -> None:
    """Revoke the sessions of `user_id` other than `kept_session_id`, and close their sockets."""
    await db.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != kept_session_id)
    )
    await publish_event(db, Topic.ACCESS_CHANGED, [user_id])
