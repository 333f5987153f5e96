"""Turns held seats into valid tickets, and delivers them."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import NotificationCategory, User
from lapel.notifications.service import notify_users
from lapel.registrations.holders import publish_access_change
from lapel.registrations.models import Registration, RegistrationStatus, Ticket, TicketStatus
from lapel.registrations.notices import DetailRows, send_tickets_mail


async def deliver_ticket(
    db: AsyncSession, registration: Registration, ticket: Ticket, *, sender: User
) -> None:
    """Mail `ticket` to its `holder_email`, and give it to the account that verified the address."""
    send_tickets_mail(db, ticket.holder_email, registration, [ticket], sender=sender)
    holder_id = await db.scalar(
        select(User.id).where(User.email == ticket.holder_email, User.is_email_verified)
    )
    ticket.holder_user_id = holder_id
    if holder_id:
        await notify_users(
            db,
            [holder_id],
            NotificationCategory.EVENTS,
            title=f"Your ticket for {registration.event.title}",
            # The notification can outlive the account of `sender`, so it does not name them.
            body="You were given a ticket. Show it at the door.",
            path=f"/events/{registration.event_id}/ticket",
        )


def mark_confirmed(registration: Registration) -> None:
    registration.status = RegistrationStatus.CONFIRMED
    registration.hold_expires_at = None
    for ticket in registration.tickets:
        ticket.status = TicketStatus.CONFIRMED


async def confirm_registration(
    db: AsyncSession, registration: Registration, receipt_rows: DetailRows = ()
) -> None:
    """Confirm the locked `registration`. The buyer gets every ticket, and each guest their own."""
    mark_confirmed(registration)
    buyer = await db.get_one(User, registration.user_id)
    send_tickets_mail(
        db,
        buyer.email,
        registration,
        registration.tickets,
        receipt_rows=receipt_rows,
    )
    for ticket in registration.tickets:
        if ticket.holder_user_id != buyer.id and ticket.holder_email not in (None, buyer.email):
            await deliver_ticket(db, registration, ticket, sender=buyer)
    await publish_access_change(db, registration.tickets)
