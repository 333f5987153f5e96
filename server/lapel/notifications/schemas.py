from datetime import datetime
from uuid import UUID

from pydantic import Field

from lapel.accounts.models import NotificationCategory
from lapel.schemas import RequestSchema, ResponseSchema


class InboxNotification(ResponseSchema):
    id: UUID
    category: NotificationCategory
    title: str
    body: str
    path: str
    is_read: bool
    created_at: datetime


class InboxSummary(ResponseSchema):
    unread_count: int


class DeviceRequest(RequestSchema):
    token: str = Field(min_length=1, max_length=512)
    platform: str = Field(min_length=1, max_length=20, examples=["ios", "android"])
