from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import AuthSession
from lapel.accounts.sessions import SignInRequiredError
from lapel.notifications.models import DeviceToken
from lapel.notifications.schemas import DeviceRequest


async def register_device(
    db: AsyncSession, auth_session: AuthSession, request: DeviceRequest
) -> None:
    """Make `request.token` the only token of `auth_session`, and detach it from any other."""
    # The lock serializes this with the session's revocation and with its other registrations.
    lock_session = select(AuthSession.id).filter_by(id=auth_session.id).with_for_update()
    if await db.scalar(lock_session) is None:
        raise SignInRequiredError

    await db.execute(delete(DeviceToken).filter_by(auth_session_id=auth_session.id))
    values = {
        "platform": request.platform,
        "user_id": auth_session.user_id,
        "auth_session_id": auth_session.id,
    }
    await db.execute(
        insert(DeviceToken)
        .values(token=request.token, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )
