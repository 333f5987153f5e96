"""What one user can buy at an event."""

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.events.models import Event, TicketType
from lapel.events.schemas import EventSummary
from lapel.organization.service import get_organization
from lapel.registrations.availability import REMAINING_COUNT
from lapel.registrations.invoices import accepts_invoice
from lapel.registrations.sales import (
    SELECT_SALES,
    Sale,
    find_event_restriction,
    find_sale_restriction,
)
from lapel.registrations.schemas import RegistrationOptions, TicketOption
from lapel.registrations.waitlist import list_waitlist_entries

SELECT_EVENT_SALES = (
    SELECT_SALES.add_columns(REMAINING_COUNT)
    .where(Event.id == bindparam("event_id"))
    .order_by(TicketType.created_at)
)


async def list_ticket_options(db: AsyncSession, user: User, event: Event) -> list[TicketOption]:
    entries = {entry.ticket_type_id: entry for entry in await list_waitlist_entries(db, user)}
    rows = await db.execute(SELECT_EVENT_SALES, {"user_id": user.id, "event_id": event.id})
    options = []
    for *sale_fields, remaining_count in rows:
        sale = Sale(*sale_fields)
        options.append(
            TicketOption.build_from(
                sale.ticket_type,
                remaining_count=remaining_count + int(sale.has_offer),
                restriction=find_sale_restriction(sale),
                waitlist_entry=entries.get(sale.ticket_type.id),
            )
        )
    return options


async def build_registration_options(
    db: AsyncSession, user: User, event: Event
) -> RegistrationOptions:
    return RegistrationOptions(
        event=EventSummary.model_validate(event),
        refund_deadline=event.refund_deadline,
        restriction=find_event_restriction(event),
        accepts_invoice=accepts_invoice(await get_organization(db), event),
        ticket_types=await list_ticket_options(db, user, event),
    )
