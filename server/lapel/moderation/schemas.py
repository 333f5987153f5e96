from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from lapel.accounts.schemas import PersonSummary
from lapel.messaging.models import ConversationType
from lapel.messaging.schemas import ChatImage
from lapel.moderation.models import ReportReason, Resolution
from lapel.schemas import RequestSchema, ResponseSchema

MAX_DETAILS_LENGTH = 1000


class ReportStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class ReportRequest(RequestSchema):
    user_id: UUID
    message_id: UUID | None = Field(default=None, description="A message that `userId` sent.")
    reason: ReportReason
    details: str = Field(default="", max_length=MAX_DETAILS_LENGTH)


class ReportReceipt(ResponseSchema):
    has_reviewer: bool = Field(description="False if the report is about the only staff user.")


class ResolutionRequest(RequestSchema):
    resolution: Resolution


class ReportedUser(PersonSummary):
    bio: str | None
    suspended_at: datetime | None
    deleted_at: datetime | None


class ReportedMessage(ResponseSchema):
    conversation_type: ConversationType
    body: str
    image: ChatImage | None
    sent_at: datetime
    deleted: bool


class ReportDetail(ResponseSchema):
    id: UUID
    reporter: PersonSummary
    reported_user: ReportedUser
    message_id: UUID | None
    message: ReportedMessage | None = Field(description="Null once the report is resolved.")
    reason: ReportReason
    details: str
    created_at: datetime
    resolution: Resolution | None
    resolved_at: datetime | None


class ReportSummary(ResponseSchema):
    open_count: int
    unreviewable_count: int = Field(
        description="The part of `openCount` that is about the caller, who is the only staff user."
    )
