from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from lapel.dashboard.schemas import CurrencyAmount
from lapel.events.schemas import EventSummary
from lapel.schemas import (
    AmountCents,
    Currency,
    Instant,
    Name,
    RequestSchema,
    ResponseSchema,
    ShortText,
    TagList,
    TimeZoneName,
    Title,
)

MAX_CAPACITY = 1_000_000
LongText = Annotated[str, Field(max_length=10_000)]


def validate_end_time(starts_at: datetime | None, ends_at: datetime) -> datetime:
    if starts_at and ends_at <= starts_at:
        raise ValueError("Choose a time after the start.")
    return ends_at


class TimeRangeInput(RequestSchema):
    starts_at: Instant
    ends_at: Instant

    @field_validator("ends_at")
    @classmethod
    def validate_ends_at(cls, ends_at: datetime, info: ValidationInfo) -> datetime:
        return validate_end_time(info.data.get("starts_at"), ends_at)


class EventInput(TimeRangeInput):
    title: Title
    description: LongText = ""
    timezone: TimeZoneName
    venue_name: Title
    venue_address: ShortText = ""
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None
    tags: TagList = Field(default_factory=list)
    cover_image_id: UUID | None = None
    allows_invoice: bool = False
    change_deadline: Instant | None = None
    refund_deadline: Instant | None = None


class NewEvent(EventInput):
    published: bool = False


class EventUpdate(EventInput):
    shifts_agenda: bool = Field(False, description="Move the sessions along with `startsAt`.")


class EventDuplication(RequestSchema):
    title: Title
    starts_at: Instant


class TicketTypeInput(RequestSchema):
    name: Name
    price_cents: AmountCents
    currency: Currency
    capacity: Annotated[int, Field(ge=0, le=MAX_CAPACITY, strict=True)]
    member_only: bool = False
    sales_start_at: Instant | None = None
    sales_end_at: Instant | None = None

    @field_validator("sales_end_at")
    @classmethod
    def validate_sales_end_at(
        cls, sales_end_at: datetime | None, info: ValidationInfo
    ) -> datetime | None:
        return sales_end_at and validate_end_time(info.data.get("sales_start_at"), sales_end_at)


class SessionInput(TimeRangeInput):
    title: Title
    description: LongText = ""
    room: ShortText = ""
    speaker_ids: list[UUID] = Field(default_factory=list, max_length=50)


class SpeakerInput(RequestSchema):
    name: Name
    title: ShortText | None = None
    company: ShortText | None = None
    bio: LongText = ""
    photo_image_id: UUID | None = None


class StaffEventFilter(StrEnum):
    UPCOMING = "upcoming"
    DRAFT = "draft"
    PAST = "past"


class StaffTicketType(ResponseSchema):
    id: UUID
    event_id: UUID
    name: str
    price_cents: int
    currency: str
    capacity: int
    sold: int
    member_only: bool
    sales_start_at: datetime | None
    sales_end_at: datetime | None


class TicketTypeSales(StaffTicketType):
    waitlist_count: int = Field(description="People who have not been offered a seat.")


class StaffEventSummary(EventSummary):
    published: bool
    sold_count: int
    capacity: int


class StaffEventDetail(StaffEventSummary):
    description: str
    lat: float | None
    lng: float | None
    tags: list[str]
    cover_image_id: UUID | None
    allows_invoice: bool
    change_deadline: datetime | None
    refund_deadline: datetime | None
    ticket_types: list[TicketTypeSales]
    ticket_count: int
    checked_in_count: int
    session_count: int
    speaker_count: int
    has_registrations: bool
    default_currency: str
    revenue: list[CurrencyAmount]


class StaffSpeaker(ResponseSchema):
    id: UUID
    name: str
    title: str | None
    company: str | None
    bio: str
    photo_image_id: UUID | None
