from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field, computed_field

from lapel.files.urls import build_image_url, build_thumbnail_url
from lapel.schemas import ResponseSchema


class EventSummary(ResponseSchema):
    """An event as tickets, contacts and other domains embed it."""

    id: UUID
    title: str
    starts_at: datetime
    ends_at: datetime
    timezone: str
    venue_name: str
    venue_address: str
    cancelled_at: datetime | None
    cover_image_id: UUID | None = Field(exclude=True)

    @computed_field
    def cover_url(self) -> str | None:
        return build_image_url(self.cover_image_id)

    @computed_field
    def cover_thumbnail_url(self) -> str | None:
        return build_thumbnail_url(self.cover_image_id)


class EventPeriod(StrEnum):
    # Includes the events in progress.
    UPCOMING = "upcoming"
    PAST = "past"


class EventTags(ResponseSchema):
    tags: list[str]


class TicketOffer(ResponseSchema):
    """What an event's card shows of a ticket type."""

    price_cents: int
    currency: str
    remaining_count: int


class TicketTypeAvailability(TicketOffer):
    id: UUID
    event_id: UUID
    name: str
    capacity: int
    member_only: bool
    sales_start_at: datetime | None
    sales_end_at: datetime | None

    @computed_field
    def sold(self) -> int:
        return self.capacity - self.remaining_count
