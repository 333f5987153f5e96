"""The seats of an account that is being deleted."""

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.checkout.refunds import refund_tickets
from lapel.clock import get_current_time
from lapel.events.models import TicketType
from lapel.payments.service import PaymentInProgressError, has_pending_payment
from lapel.registrations.cancellation import cancel_tickets
from lapel.registrations.locking import lock_events, lock_registrations
from lapel.registrations.models import Registration, Ticket, TicketStatus, WaitlistEntry
from lapel.registrations.ticket_access import TicketAccess

DELETED_HOLDER_NAME = "Deleted user"


def find_withdrawn_tickets(user: User, registration: Registration) -> list[Ticket]:
    """Return all seats of an unpaid order of `user`, and otherwise their own unused seats."""
    if registration.is_unpaid and registration.user_id == user.id:
        return registration.active_tickets
    if registration.event.ends_at <= get_current_time():
        return []
    return [
        ticket
        for ticket in registration.tickets
        if ticket.holder_user_id == user.id and ticket.status == TicketStatus.CONFIRMED
    ]


def is_refundable(access: TicketAccess) -> bool:
    deadline = access.cancellation_deadline
    return deadline is not None and get_current_time() < deadline


def erase_holder(user: User, registration: Registration) -> None:
    for ticket in registration.tickets:
        if ticket.holder_user_id == user.id or ticket.holder_email == user.email:
            ticket.holder_name = DELETED_HOLDER_NAME
            ticket.holder_email = None
            ticket.is_listed = False


async def withdraw_user(db: AsyncSession, user: User) -> None:
    """Cancel the own future seats, holds and waitlist entries of `user`. Guests keep theirs.

    A paid seat is refunded if the user could have cancelled it with a refund.
    """
    is_own_entry = WaitlistEntry.user_id == user.id
    await lock_events(db, select(TicketType.event_id).join(WaitlistEntry).where(is_own_entry))
    registration_ids = union(
        select(Registration.id).where(
            Registration.user_id == user.id, ~Registration.is_staff_issued
        ),
        select(Ticket.registration_id).where(Ticket.holder_user_id == user.id),
    )
    registrations = await lock_registrations(db, Registration.id.in_(registration_ids))
    if await has_pending_payment(db, user.id):
        raise PaymentInProgressError

    withdrawn_tickets = {
        registration: find_withdrawn_tickets(user, registration) for registration in registrations
    }
    for registration, tickets in withdrawn_tickets.items():
        refundable_tickets = [
            ticket for ticket in tickets if is_refundable(TicketAccess(user, registration, ticket))
        ]
        await refund_tickets(db, {registration: refundable_tickets})
        erase_holder(user, registration)
    await cancel_tickets(db, withdrawn_tickets, obsolete_entries=is_own_entry)
