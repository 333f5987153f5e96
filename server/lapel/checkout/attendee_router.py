from uuid import UUID

from fastapi import APIRouter

from lapel.accounts.dependencies import StaffUser
from lapel.checkin.schemas import CheckinRequest
from lapel.checkin.service import check_in_ticket
from lapel.checkout import attendees, staff_actions
from lapel.checkout.staff_schemas import (
    EventAnnouncement,
    StaffAttendee,
    StaffCancellation,
    TicketIssuance,
)
from lapel.events.service import get_event
from lapel.http.dependencies import Database, Paging, SearchQuery
from lapel.pagination import Page
from lapel.registrations.models import TicketStatus
from lapel.registrations.notices import notify_ticket_holders

router = APIRouter(prefix="/staff", tags=["registrations"])


@router.get("/events/{event_id}/attendees")
async def list_staff_attendees(
    db: Database,
    staff_user: StaffUser,
    event_id: UUID,
    paging: Paging,
    query: SearchQuery = "",
    status: TicketStatus | None = None,
) -> Page[StaffAttendee]:
    return await attendees.list_attendees(db, event_id, paging, query, status)


@router.post("/tickets", status_code=201)
async def issue_ticket(db: Database, staff_user: StaffUser, body: TicketIssuance) -> StaffAttendee:
    ticket = await staff_actions.issue_ticket(
        db,
        staff_user,
        body.ticket_type_id,
        name=body.name,
        email=body.email,
        is_complimentary=body.is_complimentary,
        issuance_id=body.issuance_id,
    )
    if body.is_checked_in:
        await db.flush()
        request = CheckinRequest(event_id=ticket.event_id, ticket_code=ticket.ticket_code)
        await check_in_ticket(db, staff_user, request)
    return await attendees.get_attendee(db, ticket.id)


@router.post("/registrations/{registration_id}/cancellation", status_code=204)
async def cancel_tickets_as_staff(
    db: Database, staff_user: StaffUser, registration_id: UUID, body: StaffCancellation
) -> None:
    await staff_actions.cancel_tickets_as_staff(
        db, staff_user, registration_id, ticket_id=body.ticket_id, is_refunded=body.is_refunded
    )


@router.post("/events/{event_id}/announcements", status_code=204)
async def send_event_announcement(
    db: Database, staff_user: StaffUser, event_id: UUID, body: EventAnnouncement
) -> None:
    event = await get_event(db, staff_user, event_id)
    await notify_ticket_holders(db, event, title=body.title, body=body.body)
