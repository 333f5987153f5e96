from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from lapel.audit.service import select_display_name
from lapel.checkin.models import IS_CONFLICT, Admission, Scan
from lapel.checkin.schemas import CheckinConflict
from lapel.events.models import Event
from lapel.pagination import Page, PageRequest, fetch_page
from lapel.registrations.models import Ticket


async def list_conflicts(
    db: AsyncSession, event_id: UUID, page_request: PageRequest
) -> Page[CheckinConflict]:
    first_scan = aliased(Scan)
    first_staff_name = select(select_display_name(first_scan.staff_user_id)).where(
        first_scan.event_id == Scan.event_id,
        first_scan.ticket_code == Scan.ticket_code,
        first_scan.admission == Admission.FIRST,
    )
    statement = (
        select(
            Scan.id,
            Scan.ticket_code,
            Scan.reason,
            Scan.scanned_at,
            select_display_name(Scan.staff_user_id).label("staff_name"),
            first_staff_name.label("first_staff_name"),
            Ticket.holder_name.label("attendee_name"),
            Ticket.checked_in_at,
            Event.timezone,
        )
        .join_from(Scan, Event)
        .outerjoin(Ticket, Ticket.ticket_code == Scan.ticket_code)
        .where(Scan.event_id == event_id, IS_CONFLICT)
    )
    return await fetch_page(
        db,
        statement,
        page_request,
        item_schema=CheckinConflict,
        sort_key=[Scan.scanned_at, Scan.id],
        is_descending=True,
    )
