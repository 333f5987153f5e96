from datetime import datetime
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
