from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.errors import NotFoundError
from lapel.events.models import Event, TicketType
from lapel.exports.serialization import ExportRow, format_local_time, serialize_query
from lapel.formatting import convert_to_major_units
from lapel.registrations.models import Registration, Ticket, TicketStatus
from lapel.registrations.ticket_codes import format_ticket_code

HEADER = [
    *["Name", "Email", "Job title", "Company", "Ticket type", "Ticket code", "Status"],
    *["Price", "Currency", "Invoice reference", "Registered at", "Checked in at"],
]
# The registration tells whether a held seat awaits a card payment or an invoice.
SEAT_STATUS = case((Ticket.status == TicketStatus.HELD, Registration.status), else_=Ticket.status)


def build_cells(row: ExportRow) -> list[object]:
    # Without its hyphens, Excel would read a code such as 1234567890E1 as a number.
    ticket_code = format_ticket_code(row.ticket_code)
    price = convert_to_major_units(row.total_cents // row.quantity, row.currency)
    return [
        *[row.holder_name, row.email, row.title, row.company, row.ticket_type, ticket_code],
        *[
            row.status,
            price,
            row.currency,
            row.invoice_reference,
            row.created_at,
            row.checked_in_at,
        ],
    ]


async def serialize_attendees(db: AsyncSession, event_id: UUID) -> str:
    """Return one row for each seat that is not cancelled, with times in the event's time zone."""
    event = await db.get(Event, event_id)
    if event is None:
        raise NotFoundError("event")
    statement = (
        select(
            Ticket.holder_name,
            Ticket.ticket_code,
            Ticket.holder_email.label("email"),
            User.title,
            User.company,
            TicketType.name.label("ticket_type"),
            SEAT_STATUS.label("status"),
            Registration.total_cents,
            Registration.quantity,
            Registration.currency,
            Registration.invoice_reference,
            format_local_time(Registration.created_at, event.timezone).label("created_at"),
            format_local_time(Ticket.checked_in_at, event.timezone).label("checked_in_at"),
        )
        .join_from(Ticket, Registration)
        .join(TicketType, TicketType.id == Registration.ticket_type_id)
        .outerjoin(User, User.id == Ticket.holder_user_id)
        .where(Ticket.event_id == event_id, Ticket.status != TicketStatus.CANCELLED)
        .order_by(func.normalize_search_text(Ticket.holder_name), Ticket.id)
    )
    return await serialize_query(db, HEADER, statement, build_cells)
