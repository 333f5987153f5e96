"""Releases the seats of expired holds, overdue invoices and expired waitlist offers."""

from uuid import UUID

from sqlalchemy import and_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.events.models import TicketType
from lapel.payments.service import find_payments
from lapel.registrations.availability import IS_EXPIRED_HOLD, IS_EXPIRED_OFFER
from lapel.registrations.cancellation import cancel_tickets, collect_active_tickets
from lapel.registrations.locking import lock_registrations
from lapel.registrations.models import Registration, RegistrationStatus, WaitlistEntry
from lapel.registrations.notices import send_notice

SELECT_EVENT_IDS_WITH_EXPIRED_SEATS = union_all(
    select(Registration.event_id).where(IS_EXPIRED_HOLD),
    select(TicketType.event_id).join(WaitlistEntry).where(IS_EXPIRED_OFFER).correlate(None),
)


async def send_overdue_notice(db: AsyncSession, registration: Registration) -> None:
    await send_notice(
        db,
        await db.get_one(User, registration.user_id),
        registration.event,
        title=f"Your seats at {registration.event.title} were released",
        body=f"Invoice {registration.invoice_reference} wasn’t paid by its due date. "
        "If you’ve already sent the money, please contact us.",
        path=f"/events/{registration.event_id}/view",
    )


async def release_expired_seats(db: AsyncSession, event_id: UUID) -> None:
    candidates = await lock_registrations(db, Registration.event_id == event_id, IS_EXPIRED_HOLD)
    # A payment that began while this transaction waited for the lock is visible only now.
    payments = await find_payments(db, [registration.id for registration in candidates])
    expired_holds = [registration for registration in candidates if registration.id not in payments]
    for registration in expired_holds:
        if registration.status == RegistrationStatus.INVOICED:
            await send_overdue_notice(db, registration)

    ticket_type_ids = select(TicketType.id).where(TicketType.event_id == event_id)
    await cancel_tickets(
        db,
        collect_active_tickets(expired_holds),
        obsolete_entries=and_(WaitlistEntry.ticket_type_id.in_(ticket_type_ids), IS_EXPIRED_OFFER),
    )
