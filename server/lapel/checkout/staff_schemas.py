from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from lapel.checkin.schemas import CheckinTicket
from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import PaymentMethod, PurchaseType
from lapel.schemas import ClientId, EmailAddress, Name, RequestSchema, ResponseSchema, Title


class TicketIssuance(RequestSchema):
    ticket_type_id: UUID
    name: Name
    email: EmailAddress | None = None
    is_complimentary: bool
    is_checked_in: bool = False
    issuance_id: ClientId | None = None


class StaffCancellation(RequestSchema):
    # Null cancels every seat of the registration.
    ticket_id: UUID | None = None
    is_refunded: bool = True


class EventAnnouncement(RequestSchema):
    title: Title
    body: Annotated[str, Field(min_length=1, max_length=2000)]


class InvoicePayment(RequestSchema):
    purchase_type: PurchaseType
    purchase_id: UUID


class StaffAttendee(CheckinTicket):
    registration_id: UUID
    buyer_name: str
    price_cents: int
    currency: str
    invoice_reference: str | None
    payment_id: UUID | None
    payment_method: PaymentMethod | None


class MoneyRecord(ResponseSchema):
    id: UUID
    created_at: datetime
    payer_name: str
    description: str
    amount_cents: int
    currency: str


class OpenInvoice(MoneyRecord):
    """`id` is the id of the purchase."""

    purchase_type: PurchaseType
    reference: str
    # Null for dues.
    due_date: date | None


class LedgerFilter(StrEnum):
    PAYMENTS = "payments"
    REFUNDS = "refunds"
    # Refunds of manual payments that staff have yet to return.
    TO_RETURN = "to_return"


class LedgerEntry(MoneyRecord):
    is_refund: bool
    payment_id: UUID
    method: PaymentMethod
    status: PaymentStatus
    invoice_reference: str | None
