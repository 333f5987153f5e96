"""An event's tickets as staff read them."""

from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.audit.service import select_display_name
from lapel.checkin.ticket_list import SELECT_TICKETS
from lapel.checkout.staff_schemas import StaffAttendee
from lapel.pagination import Page, PageRequest, fetch_page
from lapel.payments.models import IS_NOT_FAILED, Payment
from lapel.registrations.models import Registration, Ticket, TicketStatus
from lapel.registrations.ticket_codes import normalize_ticket_code
from lapel.search import match_search_query

PAYMENT_CONDITIONS = (
    Payment.purchase_id == Registration.id,
    IS_NOT_FAILED,
    Payment.paid_at.is_not(None),
)
SELECT_ATTENDEES = SELECT_TICKETS.add_columns(
    Ticket.registration_id,
    select_display_name(Registration.user_id).label("buyer_name"),
    (Registration.total_cents // Registration.quantity).label("price_cents"),
    Registration.currency,
    Registration.invoice_reference,
    select(Payment.id).where(*PAYMENT_CONDITIONS).label("payment_id"),
    select(Payment.method).where(*PAYMENT_CONDITIONS).label("payment_method"),
)


async def get_attendee(db: AsyncSession, ticket_id: UUID) -> StaffAttendee:
    result = await db.execute(SELECT_ATTENDEES.where(Ticket.id == ticket_id))
    return StaffAttendee.model_validate(result.one())


async def list_attendees(
    db: AsyncSession,
    event_id: UUID,
    page_request: PageRequest,
    query: str,
    status: TicketStatus | None,
) -> Page[StaffAttendee]:
    """`query` matches words of the holder's name or email address, or a whole ticket code."""
    statement = SELECT_ATTENDEES.where(
        Ticket.event_id == event_id,
        or_(
            match_search_query(Ticket.search_vector, query),
            Ticket.ticket_code == normalize_ticket_code(query),
        ),
    )
    if status:
        statement = statement.where(Ticket.status == status)
    return await fetch_page(
        db,
        statement,
        page_request,
        item_schema=StaffAttendee,
        sort_key=[Ticket.sort_name, Ticket.id],
    )
