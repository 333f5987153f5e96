from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from lapel.accounts.schemas import PersonSummary
from lapel.events.schemas import EventSummary
from lapel.schemas import Instant, RequestSchema, ResponseSchema, SpelledTagList


class BusinessCard(ResponseSchema):
    card_token: str
    url: str


class DirectoryEntry(PersonSummary):
    interests: list[str]


class Contact(DirectoryEntry):
    """`email` and `phone` are null unless the viewer may see them."""

    bio: str | None
    email: str | None
    phone: str | None
    is_deleted: bool


class UserProfile(Contact):
    connection_id: UUID | None
    can_message: bool


class ConnectionDetail(ResponseSchema):
    id: UUID
    owner_id: UUID
    contact_user_id: UUID
    contact: Contact
    notes: str
    tags: list[str]
    met_at_event_id: UUID | None
    met_at_event: EventSummary | None
    follow_up_at: datetime | None
    created_at: datetime


class ContactOverview(ResponseSchema):
    """The totals and filter values of a whole contact list."""

    contact_count: int
    tags: list[str]
    events: list[EventSummary]
    follow_ups: list[ConnectionDetail]


class ConnectionRequest(RequestSchema):
    card_token: Annotated[str, Field(max_length=64)] | None = None
    contact_user_id: UUID | None = None
    # The time of a scan that was queued offline.
    scanned_at: Instant | None = None


class ConnectionUpdate(RequestSchema):
    """An omitted field keeps its value."""

    notes: Annotated[str, Field(max_length=2000)] = ""
    tags: SpelledTagList = Field(default_factory=list)
    met_at_event_id: UUID | None = None
    follow_up_at: Instant | None = None


class ListedAttendee(PersonSummary):
    shared_interests: list[str]
    connection_id: UUID | None


class AttendeeListing(ResponseSchema):
    """The viewer's opt-in, and the numbers of other listed attendees and contacts among them."""

    is_listed: bool
    attendee_count: int
    contact_count: int


class AttendeeListingUpdate(RequestSchema):
    is_listed: bool
