from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from lapel.events.schemas import EventSummary
from lapel.registrations.models import RegistrationStatus, TicketStatus
from lapel.registrations.sales import SaleRestriction
from lapel.schemas import EmailAddress, Name, RequestSchema, ResponseSchema

MAX_QUANTITY = 5


class AttendeeDetails(RequestSchema):
    name: Name
    email: EmailAddress | None = None


class RegistrationRequest(RequestSchema):
    ticket_type_id: UUID
    quantity: Annotated[int, Field(ge=1, le=MAX_QUANTITY, strict=True)]
    # In seat order. Seats without an entry get default names.
    attendees: list[AttendeeDetails] = Field(default_factory=list, max_length=MAX_QUANTITY)
    is_listed: bool = False

    @model_validator(mode="after")
    def validate_attendee_count(self) -> Self:
        if len(self.attendees) > self.quantity:
            raise ValueError("List at most one attendee for each seat.")
        return self


class HolderName(RequestSchema):
    name: Name


class TicketTransfer(RequestSchema):
    name: Name
    email: EmailAddress


class TicketDetail(ResponseSchema):
    id: UUID
    registration_id: UUID
    event_id: UUID
    seat_number: int
    seat_count: int
    ticket_type_name: str
    status: TicketStatus
    holder_name: str
    # Null for a seat that was transferred to someone else.
    ticket_code: str | None
    is_holder: bool
    is_transferred: bool
    is_listed: bool
    checked_in_at: datetime | None
    price_cents: int
    currency: str
    # Each deadline is null if the viewer cannot make that change at all.
    change_deadline: datetime | None
    cancellation_deadline: datetime | None


class TicketInvoice(ResponseSchema):
    reference: str
    due_date: date
    amount_cents: int
    currency: str
    instructions: str | None


class RegistrationDetail(ResponseSchema):
    id: UUID
    event_id: UUID
    event: EventSummary
    user_id: UUID
    ticket_type_id: UUID
    ticket_type_name: str
    quantity: int
    total_cents: int
    currency: str
    status: RegistrationStatus
    ticket_code: str | None
    payment_ref: UUID | None
    is_payment_pending: bool
    hold_expires_at: datetime | None
    checked_in_at: datetime | None
    invoice: TicketInvoice | None
    tickets: list[TicketDetail]


class WaitlistEntryDetail(ResponseSchema):
    event: EventSummary
    ticket_type_id: UUID
    ticket_type_name: str
    position: int
    offer_expires_at: datetime | None


class TicketOption(ResponseSchema):
    id: UUID
    name: str
    price_cents: int
    currency: str
    member_only: bool
    sales_start_at: datetime | None
    # Includes a seat that is offered to the viewer.
    remaining_count: int
    restriction: SaleRestriction | None
    waitlist_entry: WaitlistEntryDetail | None


class RegistrationOptions(ResponseSchema):
    event: EventSummary
    refund_deadline: datetime | None
    restriction: SaleRestriction | None
    accepts_invoice: bool
    ticket_types: list[TicketOption]


class EventTickets(ResponseSchema):
    event: EventSummary
    tickets: list[TicketDetail]
    # The viewer's payments, by registration id.
    payment_ids: dict[UUID, UUID]


class MyTickets(ResponseSchema):
    """What the user has at events that have not ended."""

    events: list[EventTickets]
    unpaid_registrations: list[RegistrationDetail]
    waitlist_entries: list[WaitlistEntryDetail]
