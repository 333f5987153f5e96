from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import NotificationCategory, User
from lapel.accounts.preferences import build_subscribed_condition
from lapel.clock import get_current_time
from lapel.notifications.models import Notification
from lapel.pubsub.service import Topic, publish_event


async def notify_users(
    db: AsyncSession,
    user_ids: Sequence[UUID] | Select[UUID],
    category: NotificationCategory,
    *,
    title: str,
    body: str,
    path: str,
) -> None:
    """Add a notification to the inbox of each of `user_ids` who has not muted `category`."""
    values = {
        "category": category.value,
        "title": title,
        "body": body,
        "path": path,
        "created_at": get_current_time(),
    }
    rows = select(User.id, *map(literal, values.values())).where(
        User.id.in_(user_ids), build_subscribed_condition(category)
    )
    notification_ids = await db.scalars(
        insert(Notification)
        .from_select(["user_id", *values], rows, include_defaults=False)
        .returning(Notification.id)
    )
    await publish_event(db, Topic.NOTIFICATION_CREATED, notification_ids.all())
