"""The seats of an account that is being deleted."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import DELETED_USER_NAME, User
from lapel.checkout.refunds import refund_tickets
from lapel.clock import get_current_time
from lapel.payments.service import PaymentInProgressError, has_pending_payment
from lapel.registrations.cancellation import cancel_tickets
from lapel.registrations.locking import (
    build_buyer_condition,
    lock_registrations,
    lock_waitlisted_events,
)
from lapel.registrations.models import Registration, Ticket, WaitlistEntry
from lapel.registrations.ticket_access import TicketAccess


def build_involved_condition(user: User) -> ColumnElement[bool]:
    """Match the registrations that `user` made, or in which a seat is assigned to them."""
    is_assigned = Ticket.holder_user_id == user.id
    if user.is_email_verified:
        is_assigned |= Ticket.holder_email == user.email
    return Registration.id.in_(
        union(
            select(Registration.id).where(build_buyer_condition(user.id)),
            select(Ticket.registration_id).where(is_assigned),
        )
    )


def find_withdrawn_tickets(user: User, registration: Registration) -> list[Ticket]:
    """Return all seats of an unpaid order of `user`, and otherwise their own unused seats.

    A seat that `user` holds as a guest stays with its buyer.
    """
    if registration.is_unpaid and registration.user_id == user.id:
        return registration.active_tickets
    if registration.event.ends_at <= get_current_time():
        return []
    return [
        ticket
        for ticket in registration.tickets
        if ticket.holder_user_id == user.id and TicketAccess(user, registration, ticket).can_manage
    ]


def is_refundable(access: TicketAccess) -> bool:
    deadline = access.cancellation_deadline
    return deadline is not None and get_current_time() < deadline


def erase_holder(user: User, registration: Registration) -> None:
    for ticket in registration.tickets:
        # A buyer can put their own name on a spare seat.
        is_spare_seat = ticket.holder_email is None and ticket.holder_name == user.name
        if ticket.holder_user_id == user.id or ticket.holder_email == user.email or is_spare_seat:
            ticket.holder_name = DELETED_USER_NAME
            ticket.holder_email = None
            ticket.is_listed = False


async def lock_purchases(db: AsyncSession, user: User) -> Sequence[Registration]:
    """Lock and return the registrations of the locked `user`. Raise while a payment is pending."""
    await lock_waitlisted_events(db, user.id)
    registrations = await lock_registrations(db, build_involved_condition(user))
    if await has_pending_payment(db, user.id):
        raise PaymentInProgressError
    return registrations


async def withdraw_user(db: AsyncSession, user: User) -> None:
    """Cancel the own future seats, holds and waitlist entries of `user`. Guests keep theirs.

    A paid seat is refunded if the user could have cancelled it with a refund.
    """
    registrations = await lock_purchases(db, user)
    withdrawn_tickets = {
        registration: find_withdrawn_tickets(user, registration) for registration in registrations
    }
    for registration, tickets in withdrawn_tickets.items():
        refundable_tickets = [
            ticket for ticket in tickets if is_refundable(TicketAccess(user, registration, ticket))
        ]
        await refund_tickets(db, {registration: refundable_tickets})
        erase_holder(user, registration)
    await cancel_tickets(db, withdrawn_tickets, obsolete_entries=WaitlistEntry.user_id == user.id)
