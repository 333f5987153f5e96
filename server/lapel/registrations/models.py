from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lapel.clock import get_current_time
from lapel.database import Base, CreatedAt, FalseByDefault, PrimaryKey
from lapel.events.models import Event, TicketType
from lapel.registrations.ticket_codes import generate_ticket_code


class RegistrationStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    INVOICED = "invoiced"
    CONFIRMED = "confirmed"
    CHECKED_IN = "checked_in"
    CANCELLED = "cancelled"


class TicketStatus(StrEnum):
    HELD = "held"
    CONFIRMED = "confirmed"
    CHECKED_IN = "checked_in"
    CANCELLED = "cancelled"


class Registration(Base):
    __tablename__ = "registrations"
    __table_args__ = (Index(None, "user_id", "event_id"),)

    id: Mapped[PrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    ticket_type_id: Mapped[UUID] = mapped_column(ForeignKey("ticket_types.id"))
    quantity: Mapped[int]
    total_cents: Mapped[int]
    currency: Mapped[str]
    status: Mapped[RegistrationStatus]
    hold_expires_at: Mapped[datetime | None]
    checked_in_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    event: Mapped[Event] = relationship(lazy="raise")
    ticket_type: Mapped[TicketType] = relationship(lazy="raise")
    tickets: Mapped[list["Ticket"]] = relationship(lazy="raise", order_by="Ticket.seat_number")


class Ticket(Base):
    """One seat of a registration."""

    __tablename__ = "tickets"
    __table_args__ = (
        UniqueConstraint("registration_id", "seat_number"),
        Index(None, "holder_user_id", "event_id"),
    )

    id: Mapped[PrimaryKey]
    registration_id: Mapped[UUID] = mapped_column(ForeignKey("registrations.id"))
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), index=True)
    seat_number: Mapped[int]
    ticket_code: Mapped[str] = mapped_column(unique=True, default=generate_ticket_code)
    status: Mapped[TicketStatus]
    # Null for a guest until an account verifies `holder_email`.
    holder_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    holder_name: Mapped[str]
    holder_email: Mapped[str | None] = mapped_column(index=True)
    is_transferred: Mapped[FalseByDefault]
    # The holder opted in to the event's attendee list.
    is_listed: Mapped[FalseByDefault]
    checked_in_at: Mapped[datetime | None]
    updated_at: Mapped[CreatedAt] = mapped_column(onupdate=get_current_time)
