from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.errors import NotFoundError
from lapel.notifications.models import Notification
from lapel.notifications.schemas import InboxNotification
from lapel.pagination import Page, PageRequest, fetch_page

SELECT_NOTIFICATIONS = select(Notification).where(Notification.user_id == bindparam("user_id"))
SELECT_UNREAD_COUNT = select(func.count()).where(
    Notification.user_id == bindparam("user_id"), ~Notification.is_read
)


async def list_notifications(
    db: AsyncSession, user_id: UUID, page_request: PageRequest
) -> Page[InboxNotification]:
    return await fetch_page(
        db,
        SELECT_NOTIFICATIONS,
        page_request,
        item_schema=InboxNotification,
        sort_key=[Notification.created_at, Notification.id],
        is_descending=True,
        parameters={"user_id": user_id},
    )


async def count_unread(db: AsyncSession, user_id: UUID) -> int:
    return (await db.scalars(SELECT_UNREAD_COUNT, {"user_id": user_id})).one()


async def mark_read(db: AsyncSession, user_id: UUID, notification_id: UUID) -> None:
    updated_id = await db.scalar(
        update(Notification)
        .where(Notification.id == notification_id, Notification.user_id == user_id)
        .values(is_read=True)
        .returning(Notification.id)
    )
    if updated_id is None:
        raise NotFoundError("notification")


async def mark_all_read(db: AsyncSession, user_id: UUID) -> None:
    await db.execute(
        update(Notification)
        .where(Notification.user_id == user_id, ~Notification.is_read)
        .values(is_read=True)
    )
