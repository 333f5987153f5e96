from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lapel.database import Base, CreatedAt, FalseByDefault, PrimaryKey
from lapel.events.models import Event, TicketType
from lapel.registrations.ticket_codes import generate_ticket_code
from lapel.search import create_search_column

ONE_HOLD_INDEX = "uq_registrations_one_hold"
ONE_FREE_REGISTRATION_INDEX = "uq_registrations_one_free"
CURRENT_TRANSACTION_ID = text("pg_current_xact_id()::text::bigint")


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
    __table_args__ = (
        Index(None, "user_id", "event_id"),
        Index(None, "issuance_id", unique=True, postgresql_where=text("issuance_id IS NOT NULL")),
        Index(None, "invoice_reference", postgresql_where=text("invoice_reference IS NOT NULL")),
        Index(None, "hold_expires_at", postgresql_where=text("hold_expires_at IS NOT NULL")),
        Index(
            ONE_HOLD_INDEX,
            "user_id",
            "event_id",
            unique=True,
            postgresql_where=text("hold_expires_at IS NOT NULL AND NOT is_staff_issued"),
        ),
        Index(
            ONE_FREE_REGISTRATION_INDEX,
            "user_id",
            "event_id",
            unique=True,
            postgresql_where=text("counts_toward_free_limit AND status <> 'cancelled'"),
        ),
    )

    id: Mapped[PrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    ticket_type_id: Mapped[UUID] = mapped_column(ForeignKey("ticket_types.id"), index=True)
    quantity: Mapped[int]
    total_cents: Mapped[int]
    currency: Mapped[str]
    status: Mapped[RegistrationStatus]
    counts_toward_free_limit: Mapped[FalseByDefault]
    # Staff assign such a registration by email address, so only its holder has access to it.
    is_staff_issued: Mapped[FalseByDefault]
    # The app's id of the staff request that issued the registration.
    issuance_id: Mapped[str | None]
    # When the seats are released. Null once the registration is paid or cancelled.
    hold_expires_at: Mapped[datetime | None]
    invoice_reference: Mapped[str | None]
    invoice_due_date: Mapped[date | None]
    checked_in_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    event: Mapped[Event] = relationship(lazy="raise")
    ticket_type: Mapped[TicketType] = relationship(lazy="raise")
    tickets: Mapped[list["Ticket"]] = relationship(lazy="raise", order_by="Ticket.seat_number")

    @property
    def is_unpaid(self) -> bool:
        return self.status in (RegistrationStatus.PENDING_PAYMENT, RegistrationStatus.INVOICED)

    @property
    def seat_price_cents(self) -> int:
        return self.total_cents // self.quantity

    @property
    def active_tickets(self) -> list["Ticket"]:
        return [ticket for ticket in self.tickets if ticket.status != TicketStatus.CANCELLED]


class Ticket(Base):
    """One seat of a registration."""

    __tablename__ = "tickets"
    __table_args__ = (
        UniqueConstraint("registration_id", "seat_number"),
        Index(None, "holder_user_id", "event_id"),
        Index(None, "event_id", "sort_name", "id"),
        Index(None, "event_id", "transaction_id", "id"),
    )

    id: Mapped[PrimaryKey]
    registration_id: Mapped[UUID] = mapped_column(ForeignKey("registrations.id"))
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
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
    # Scanners find changed rows by `transaction_id`, and keep the copy with the highest `revision`.
    transaction_id: Mapped[int] = mapped_column(
        BigInteger, server_default=CURRENT_TRANSACTION_ID, onupdate=CURRENT_TRANSACTION_ID
    )
    revision: Mapped[int] = mapped_column(server_default="1", onupdate=text("revision + 1"))
    sort_name: Mapped[str] = mapped_column(
        Text(collation="C"),
        Computed("normalize_search_text(holder_name)", persisted=True),
        deferred_raiseload=True,
    )
    search_vector: Mapped[str] = create_search_column("holder_name", "holder_email")


class WaitlistEntry(Base):
    """A request for one seat of a sold-out ticket type."""

    __tablename__ = "waitlist_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "ticket_type_id"),
        Index(None, "ticket_type_id", "sequence_number"),
    )

    sequence_number: Mapped[int] = mapped_column(primary_key=True)
    ticket_type_id: Mapped[UUID] = mapped_column(ForeignKey("ticket_types.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Null while the user waits. An offered seat counts toward `TicketType.sold`.
    offer_expires_at: Mapped[datetime | None] = mapped_column(index=True)
