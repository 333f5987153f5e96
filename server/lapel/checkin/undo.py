from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.checkin.models import Admission, Scan
from lapel.checkin.scan_history import update_registration_status
from lapel.checkin.schemas import CheckinTicket
from lapel.checkin.ticket_list import SELECT_TICKETS
from lapel.errors import NotFoundError
from lapel.registrations.locking import lock_registration
from lapel.registrations.models import Ticket, TicketStatus


async def undo_checkin(db: AsyncSession, ticket_id: UUID) -> CheckinTicket:
    """Make a checked-in ticket usable again, and withdraw all of its admissions."""
    ticket = await db.get(Ticket, ticket_id)
    if ticket is None:
        raise NotFoundError("ticket")
    # This also reloads `ticket`.
    registration = await lock_registration(db, ticket.registration_id)

    if ticket.status == TicketStatus.CHECKED_IN:
        ticket.status = TicketStatus.CONFIRMED
        ticket.checked_in_at = None
        update_registration_status(registration)
        await db.execute(
            update(Scan)
            .filter_by(event_id=ticket.event_id, ticket_code=ticket.ticket_code)
            .where(Scan.admission != Admission.REFUSED)
            .values(admission=Admission.UNDONE)
        )
    result = await db.execute(SELECT_TICKETS.where(Ticket.id == ticket_id))
    return CheckinTicket.model_validate(result.one())
