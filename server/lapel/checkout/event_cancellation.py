from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.audit.models import AuditCategory
from lapel.audit.service import record_audit_entry
from lapel.checkout.refunds import refund_tickets
from lapel.clock import get_current_time
from lapel.errors import InvalidInputError
from lapel.events.models import TicketType
from lapel.registrations.cancellation import cancel_tickets, collect_active_tickets
from lapel.registrations.locking import lock_event, lock_registrations
from lapel.registrations.models import Registration, RegistrationStatus, WaitlistEntry
from lapel.registrations.notices import notify_ticket_holders

REFUND_NOTE = "Tickets are no longer valid, and every payment will be refunded in full."


async def cancel_event(db: AsyncSession, staff_user: User, event_id: UUID, reason: str) -> None:
    """Cancel and refund every seat. `confirm_payment` refunds a charge that is still in flight."""
    event = await lock_event(db, event_id)
    if event.cancelled_at:
        return
    now = get_current_time()
    if event.ends_at <= now:
        raise InvalidInputError("event_ended", "An event that has ended can’t be cancelled.")
    event.cancelled_at = now

    await notify_ticket_holders(
        db, event, title=f"{event.title} is cancelled", body=f"{reason}\n\n{REFUND_NOTE}".strip()
    )
    registrations = await lock_registrations(
        db, Registration.event_id == event_id, Registration.status != RegistrationStatus.CANCELLED
    )
    tickets_by_registration = collect_active_tickets(registrations)
    await refund_tickets(db, tickets_by_registration)
    ticket_type_ids = select(TicketType.id).where(TicketType.event_id == event_id)
    await cancel_tickets(
        db,
        tickets_by_registration,
        obsolete_entries=WaitlistEntry.ticket_type_id.in_(ticket_type_ids),
    )
    summary = f"Cancelled {event.title} and refunded its tickets"
    record_audit_entry(db, AuditCategory.MONEY, summary, actor_id=staff_user.id)
