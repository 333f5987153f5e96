"""Signs a user in without credentials, for tests and benchmarks."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import AuthSession
from lapel.accounts.sessions import encode_bearer_token


async def create_bearer_token(db: AsyncSession, secret_key: str, user_id: UUID) -> str:
    auth_session = AuthSession(user_id=user_id)
    db.add(auth_session)
    await db.flush()
    return encode_bearer_token(secret_key, auth_session.id)
