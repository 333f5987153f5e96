"""Seat counts, as SQL expressions correlated to `Event`."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.clock import get_current_time
from lapel.dashboard.schemas import EventSales
from lapel.events.catalog import IS_LISTED
from lapel.events.models import Event, TicketType
from lapel.registrations.holders import IS_VALID_TICKET
from lapel.registrations.models import Ticket, TicketStatus

MAX_EVENT_COUNT = 5
MAX_ENDED_EVENT_AGE = timedelta(days=30)

SOLD_COUNT = (
    select(func.coalesce(func.sum(TicketType.sold), 0))
    .where(TicketType.event_id == Event.id)
    .label("sold_count")
)
CAPACITY = (
    select(func.coalesce(func.sum(TicketType.capacity), 0))
    .where(TicketType.event_id == Event.id)
    .label("capacity")
)
COUNT_EVENT_TICKETS = select(func.count()).where(Ticket.event_id == Event.id)
TICKET_COUNT = COUNT_EVENT_TICKETS.where(IS_VALID_TICKET).label("ticket_count")
CHECKED_IN_COUNT = COUNT_EVENT_TICKETS.where(Ticket.status == TicketStatus.CHECKED_IN).label(
    "checked_in_count"
)


async def list_event_sales(db: AsyncSession) -> list[EventSales]:
    """Return the current and next published events, followed by recently ended ones."""
    now = get_current_time()
    rows = await db.execute(
        select(Event, SOLD_COUNT, CAPACITY, TICKET_COUNT, CHECKED_IN_COUNT)
        .where(IS_LISTED, Event.ends_at > now - MAX_ENDED_EVENT_AGE)
        .order_by(Event.ends_at <= now, Event.starts_at, Event.id)
        .limit(MAX_EVENT_COUNT)
    )
    return [EventSales.build_from(row.Event, **row._asdict()) for row in rows]
