"""Payment by invoice for tickets."""

from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.clock import get_current_time
from lapel.errors import InvalidInputError
from lapel.events.models import Event
from lapel.formatting import format_date, format_money
from lapel.organization.models import Organization
from lapel.organization.service import get_organization
from lapel.payments.invoice_references import generate_invoice_reference
from lapel.payments.service import require_no_pending_payment
from lapel.registrations.locking import lock_own_registration
from lapel.registrations.models import Registration, RegistrationStatus
from lapel.registrations.notices import send_event_mail
from lapel.registrations.service import require_active_hold

PAYMENT_PERIOD = timedelta(days=14)


def accepts_invoice(organization: Organization, event: Event) -> bool:
    return event.allows_invoice and bool(organization.payment_instructions)


async def request_invoice(db: AsyncSession, buyer: User, registration_id: UUID) -> Registration:
    """Extend a hold to the end of its due date: in 14 days, or the event's first day if sooner."""
    registration = await lock_own_registration(db, buyer, registration_id)
    require_active_hold(registration)
    if registration.status == RegistrationStatus.INVOICED:
        return registration
    event = registration.event
    if not accepts_invoice(await get_organization(db), event):
        raise InvalidInputError("invoice_unavailable", "This event can’t be paid by invoice.")
    await require_no_pending_payment(db, registration.id)

    now = get_current_time()
    time_zone = ZoneInfo(event.timezone)
    due_date = max(now, min(now + PAYMENT_PERIOD, event.starts_at)).astimezone(time_zone).date()
    reference = generate_invoice_reference("T")
    registration.status = RegistrationStatus.INVOICED
    registration.invoice_reference = reference
    registration.invoice_due_date = due_date
    registration.hold_expires_at = datetime.combine(due_date + timedelta(days=1), time(), time_zone)
    send_event_mail(
        db,
        buyer.email,
        event,
        subject=f"Invoice {reference} for {event.title}",
        template_name="ticket_invoice",
        invoice_rows=[
            ("Order", f"{registration.quantity} × {registration.ticket_type.name}"),
            ("Amount due", format_money(registration.total_cents, registration.currency)),
            ("Due date", format_date(due_date)),
            ("Reference", reference),
        ],
    )
    return registration
