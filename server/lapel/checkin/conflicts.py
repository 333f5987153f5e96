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

FIRST_SCAN = aliased(Scan)
FIRST_STAFF_NAME = select(select_display_name(FIRST_SCAN.staff_user_id)).where(
    FIRST_SCAN.event_id == Scan.event_id,
    FIRST_SCAN.ticket_code == Scan.ticket_code,
    FIRST_SCAN.admission == Admission.FIRST,
)
SELECT_CONFLICTS = (
    select(
        Scan.id,
        Scan.ticket_code,
        Scan.reason,
        Scan.scanned_at,
        select_display_name(Scan.staff_user_id).label("staff_name"),
        FIRST_STAFF_NAME.label("first_staff_name"),
        Ticket.holder_name.label("attendee_name"),
        Ticket.checked_in_at,
        Event.timezone,
    )
    .join_from(Scan, Event)
    .outerjoin(Ticket, Ticket.ticket_code == Scan.ticket_code)
    .where(IS_CONFLICT)
)


async def list_conflicts(
    db: AsyncSession, event_id: UUID, page_request: PageRequest
) -> Page[CheckinConflict]:
    return await fetch_page(
        db,
        SELECT_CONFLICTS.where(Scan.event_id == event_id),
        page_request,
        item_schema=CheckinConflict,
        sort_key=[Scan.scanned_at, Scan.id],
        is_descending=True,
    )
