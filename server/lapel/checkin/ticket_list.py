"""What a scanner downloads, so that it can answer without the server."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import BigInteger, Text, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.checkin.models import IS_CONFLICT, Scan
from lapel.checkin.schemas import CheckinTicket, TicketListPage
from lapel.clock import get_current_time
from lapel.errors import NotFoundError
from lapel.events.catalog import IS_LISTED
from lapel.events.models import Event, TicketType
from lapel.events.schemas import EventSummary
from lapel.pagination import Page, PageRequest, fetch_page
from lapel.registrations.models import Registration, Ticket

DOWNLOAD_PAGE_SIZE = 2000
MAX_ENDED_EVENT_AGE = timedelta(hours=12)

SELECT_TICKETS = (
    select(
        Ticket.id,
        Ticket.revision,
        Ticket.ticket_code,
        Ticket.status,
        Ticket.checked_in_at,
        Ticket.holder_name,
        Ticket.holder_email,
        Ticket.seat_number,
        Registration.quantity.label("seat_count"),
        TicketType.name.label("ticket_type_name"),
    )
    .join_from(Ticket, Registration)
    .join(Registration.ticket_type)
)
CONFLICT_COUNT = (
    select(func.count()).where(Scan.event_id == Event.id, IS_CONFLICT).scalar_subquery()
)
# Every transaction with a lower id has ended, so each later commit has at least this id. A
# timestamp would skip a row that was written before a download and committed after it.
SNAPSHOT_XMIN = func.pg_snapshot_xmin(func.pg_current_snapshot()).cast(Text).cast(BigInteger)
SNAPSHOT_XMAX = func.pg_snapshot_xmax(func.pg_current_snapshot()).cast(Text).cast(BigInteger)


async def list_checkin_events(db: AsyncSession, page_request: PageRequest) -> Page[EventSummary]:
    statement = select(Event).where(
        IS_LISTED,
        Event.ends_at > get_current_time() - MAX_ENDED_EVENT_AGE,
    )
    return await fetch_page(
        db, statement, page_request, item_schema=EventSummary, sort_key=[Event.starts_at, Event.id]
    )


async def list_changed_tickets(
    db: AsyncSession, event_id: UUID, since: int, cursor: str | None
) -> TicketListPage:
    """Return each ticket that changed after `since` was issued, and possibly unchanged ones."""
    result = await db.execute(
        select(Event, CONFLICT_COUNT, SNAPSHOT_XMIN).where(Event.id == event_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("event")
    event, conflict_count, sync_token = row

    # The second condition keeps the join from reading the registrations of every event.
    statement = SELECT_TICKETS.where(Ticket.event_id == event_id, Registration.event_id == event_id)
    # The upper bounds exclude the ids of another cluster, from which the database was restored.
    if 0 < since <= sync_token:
        statement = statement.where(Ticket.transaction_id.between(since, SNAPSHOT_XMAX))
    page = await fetch_page(
        db,
        statement,
        PageRequest(cursor, DOWNLOAD_PAGE_SIZE),
        item_schema=CheckinTicket,
        sort_key=[Ticket.transaction_id, Ticket.id],
    )
    return TicketListPage.build_from(
        page,
        event=event,
        conflict_count=conflict_count,
        server_time=get_current_time(),
        sync_token=sync_token,
    )
