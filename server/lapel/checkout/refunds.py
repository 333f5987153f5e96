"""Cancellation with a refund. The `Refund` row is committed here, and `send_refunds` sends it."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.database import match_ids
from lapel.formatting import format_money
from lapel.mail.service import enqueue_notice
from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import Payment, PaymentMethod, Refund
from lapel.payments.service import find_payments
from lapel.registrations.cancellation import TicketsByRegistration, cancel_tickets
from lapel.registrations.models import Registration, Ticket, TicketStatus
from lapel.registrations.notices import send_event_mail, send_notice
from lapel.registrations.ticket_access import TicketAccess, lock_ticket, require_self_service

REFUND_EXPLANATIONS = {
    PaymentMethod.CARD: "It goes back to the card that you paid with, and can take a few days.",
    PaymentMethod.MANUAL: "Our staff will return the money to you.",
}


def send_refund_mail(db: AsyncSession, recipient: str, payment: Payment, amount_cents: int) -> None:
    amount = format_money(amount_cents, payment.currency)
    summary = f"We’re refunding {amount} of your order ({payment.description})."
    body = f"{summary} {REFUND_EXPLANATIONS[payment.method]}"
    enqueue_notice(db, recipient, f"Your refund of {amount}", body)


async def create_refunds(db: AsyncSession, amounts_by_payment: Mapping[Payment, int]) -> None:
    payer_ids = [payment.user_id for payment in amounts_by_payment]
    payers = await db.execute(select(User.id, User.email).where(match_ids(User.id, payer_ids)))
    emails_by_user_id = {payer.id: payer.email for payer in payers}
    for payment, amount_cents in amounts_by_payment.items():
        db.add(
            Refund(payment_id=payment.id, amount_cents=amount_cents, status=PaymentStatus.PENDING)
        )
        if email := emails_by_user_id[payment.user_id]:
            send_refund_mail(db, email, payment, amount_cents)


async def refund_tickets(db: AsyncSession, tickets_by_registration: TicketsByRegistration) -> None:
    """Refund the purchase price of each paid ticket to its buyer."""
    amounts_by_registration_id = {
        registration.id: registration.seat_price_cents * len(tickets)
        for registration, tickets in tickets_by_registration.items()
        if tickets
    }
    payments = await find_payments(db, amounts_by_registration_id)
    amounts_by_payment = {
        payment: amounts_by_registration_id[registration_id]
        for registration_id, payment in payments.items()
        if payment.status == PaymentStatus.SUCCEEDED
    }
    await create_refunds(db, amounts_by_payment)


async def send_cancellation_notices(
    db: AsyncSession, registration: Registration, tickets: Sequence[Ticket], actor: User
) -> None:
    """Tell the holders of `tickets`, or the buyer of an unpaid order, what `actor` cancelled."""
    event = registration.event
    title = f"Your registration for {event.title} was cancelled"
    body = "Your seat was released. If you didn’t expect this, please contact us."
    if registration.is_unpaid:
        user_ids = {registration.user_id}
    else:
        user_ids = {ticket.holder_user_id for ticket in tickets if ticket.holder_user_id}
        for ticket in tickets:
            if ticket.holder_user_id is None:
                send_event_mail(db, ticket.holder_email, event, subject=title, body=body)
    for user_id in user_ids - {actor.id}:
        user = await db.get_one(User, user_id)
        await send_notice(db, user, event, title=title, body=body, path=f"/events/{event.id}/view")


async def cancel_own_ticket(db: AsyncSession, user: User, ticket_id: UUID) -> TicketAccess:
    access = await lock_ticket(db, user, ticket_id)
    if access.ticket.status == TicketStatus.CANCELLED:
        return access
    require_self_service(access, access.cancellation_deadline)
    await send_cancellation_notices(db, access.registration, [access.ticket], user)
    await refund_tickets(db, {access.registration: [access.ticket]})
    await cancel_tickets(db, {access.registration: [access.ticket]})
    return access
