from datetime import timedelta

from sqlalchemy import delete

from lapel.clock import get_current_time
from lapel.context import AppContext
from lapel.notifications.models import Notification, PushClaim

NOTIFICATION_LIFETIME = timedelta(days=90)
PUSH_CLAIM_LIFETIME = timedelta(days=1)


async def delete_expired_notifications(context: AppContext) -> None:
    now = get_current_time()
    async with context.session_factory.begin() as db:
        await db.execute(
            delete(Notification).where(Notification.created_at < now - NOTIFICATION_LIFETIME)
        )
        await db.execute(delete(PushClaim).where(PushClaim.created_at < now - PUSH_CLAIM_LIFETIME))
