"""Events as staff read them, with drafts and sales figures."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.dashboard.event_sales import CAPACITY, CHECKED_IN_COUNT, SOLD_COUNT, TICKET_COUNT
from lapel.dashboard.revenue import compute_event_revenue
from lapel.errors import NotFoundError
from lapel.event_editing.schemas import (
    StaffEventDetail,
    StaffEventFilter,
    StaffEventSummary,
    TicketTypeSales,
)
from lapel.events.models import AgendaSession, Event, Speaker, TicketType
from lapel.organization.models import Organization
from lapel.organization.service import CURRENT_TIME
from lapel.pagination import Page, PageRequest, fetch_page_rows
from lapel.registrations.models import Registration, WaitlistEntry
from lapel.search import match_search_query

FILTER_CONDITIONS = {
    StaffEventFilter.UPCOMING: Event.ends_at > CURRENT_TIME,
    StaffEventFilter.DRAFT: ~Event.published,
    StaffEventFilter.PAST: Event.ends_at <= CURRENT_TIME,
}
DETAIL_COLUMNS = [
    SOLD_COUNT,
    CAPACITY,
    TICKET_COUNT,
    CHECKED_IN_COUNT,
    select(func.count()).where(AgendaSession.event_id == Event.id).label("session_count"),
    select(func.count()).where(Speaker.event_id == Event.id).label("speaker_count"),
]
HAS_REGISTRATIONS = exists().where(Registration.event_id == Event.id).label("has_registrations")
DEFAULT_CURRENCY = select(Organization.currency).label("default_currency")
WAITLIST_COUNT = (
    select(func.count())
    .where(WaitlistEntry.ticket_type_id == TicketType.id, WaitlistEntry.offer_expires_at.is_(None))
    .scalar_subquery()
)


async def list_staff_events(
    db: AsyncSession, page_request: PageRequest, event_filter: StaffEventFilter, query: str
) -> Page[StaffEventSummary]:
    statement = select(Event, SOLD_COUNT, CAPACITY).where(
        FILTER_CONDITIONS[event_filter], match_search_query(Event.search_vector, query)
    )
    rows, next_cursor = await fetch_page_rows(
        db,
        statement,
        page_request,
        sort_key=[Event.starts_at, Event.id],
        is_descending=event_filter == StaffEventFilter.PAST,
    )
    items = [
        StaffEventSummary.build_from(row.Event, sold_count=row.sold_count, capacity=row.capacity)
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def list_ticket_type_sales(db: AsyncSession, event_id: UUID) -> list[TicketTypeSales]:
    rows = await db.execute(
        select(TicketType, WAITLIST_COUNT)
        .where(TicketType.event_id == event_id)
        .order_by(TicketType.created_at)
    )
    return [
        TicketTypeSales.build_from(ticket_type, waitlist_count=waitlist_count)
        for ticket_type, waitlist_count in rows
    ]


async def get_staff_event(db: AsyncSession, event_id: UUID) -> StaffEventDetail:
    result = await db.execute(
        select(Event, HAS_REGISTRATIONS, DEFAULT_CURRENCY, *DETAIL_COLUMNS).where(
            Event.id == event_id
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("event")
    return StaffEventDetail.build_from(
        row.Event,
        **row._asdict(),
        ticket_types=await list_ticket_type_sales(db, event_id),
        revenue=await compute_event_revenue(db, event_id),
    )
