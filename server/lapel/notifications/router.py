from uuid import UUID

from fastapi import APIRouter

from lapel.accounts.dependencies import CurrentSession, CurrentUser
from lapel.http.dependencies import Database, Paging
from lapel.notifications import devices, inbox
from lapel.notifications.schemas import DeviceRequest, InboxNotification, InboxSummary
from lapel.pagination import Page

router = APIRouter(tags=["notifications"])


@router.post("/devices", status_code=204)
async def register_device(db: Database, auth_session: CurrentSession, body: DeviceRequest) -> None:
    await devices.register_device(db, auth_session, body)


@router.get("/notifications")
async def list_notifications(
    db: Database, user: CurrentUser, paging: Paging
) -> Page[InboxNotification]:
    return await inbox.list_notifications(db, user.id, paging)


@router.get("/notifications/unread")
async def get_inbox_summary(db: Database, user: CurrentUser) -> InboxSummary:
    return InboxSummary(unread_count=await inbox.count_unread(db, user.id))


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(db: Database, user: CurrentUser) -> None:
    await inbox.mark_all_read(db, user.id)


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(db: Database, user: CurrentUser, notification_id: UUID) -> None:
    await inbox.mark_read(db, user.id, notification_id)
