"""What staff do with seats and money. Each action writes an audit entry."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.audit.models import AuditCategory
from lapel.audit.service import record_audit_entry
from lapel.checkout.confirmation import confirm_payment, notify_payer
from lapel.checkout.purchases import describe_registration, describe_term
from lapel.checkout.refunds import refund_tickets, send_cancellation_notices
from lapel.errors import InvalidInputError, NotFoundError
from lapel.formatting import format_money
from lapel.memberships.terms import lock_unpaid_term
from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import Payment, PaymentMethod, PurchaseType, Refund
from lapel.payments.service import (
    Purchase,
    create_pending_payment,
    find_payment,
    require_no_pending_payment,
)
from lapel.registrations.cancellation import cancel_tickets
from lapel.registrations.confirmation import confirm_registration
from lapel.registrations.locking import lock_registration
from lapel.registrations.models import Registration, Ticket
from lapel.registrations.sales import find_event_restriction, prepare_sale, require_no_restriction
from lapel.registrations.seats import reserve_seats
from lapel.registrations.service import build_registration, insert_registration


def record_money_entry(db: AsyncSession, staff_user: User, user_id: UUID, summary: str) -> None:
    record_audit_entry(
        db, AuditCategory.MONEY, summary, actor_id=staff_user.id, subject_user_id=user_id
    )


async def receive_payment(db: AsyncSession, staff_user: User, purchase: Purchase) -> Payment:
    payment = await create_pending_payment(db, purchase, PaymentMethod.MANUAL)
    await confirm_payment(db, payment)
    amount = format_money(payment.amount_cents, payment.currency)
    summary = f"Recorded a payment of {amount} for {payment.description}"
    record_money_entry(db, staff_user, payment.user_id, summary)
    return payment


async def lock_unpaid_purchase(
    db: AsyncSession, purchase_type: PurchaseType, purchase_id: UUID
) -> Purchase:
    if purchase_type == PurchaseType.MEMBERSHIP_TERM:
        return describe_term(await lock_unpaid_term(db, purchase_id))
    registration = await lock_registration(db, purchase_id)
    if not registration.is_unpaid:
        raise InvalidInputError("order_closed", "This order was already paid or cancelled.")
    return describe_registration(registration)


async def record_manual_payment(
    db: AsyncSession, staff_user: User, purchase_type: PurchaseType, purchase_id: UUID
) -> Payment:
    """Record money received outside the gateway. A repeated request returns the same payment."""
    payment = await find_payment(db, purchase_id)
    if payment and payment.method == PaymentMethod.MANUAL:
        return payment
    purchase = await lock_unpaid_purchase(db, purchase_type, purchase_id)
    payment = await receive_payment(db, staff_user, purchase)
    await notify_payer(db, payment)
    return payment


async def find_or_create_attendee(db: AsyncSession, name: str, email: str | None) -> User:
    """A new account is unclaimed, like an imported one. Without `email`, nobody can claim it."""
    user: User | None = await db.scalar(
        insert(User).values(name=name, email=email).on_conflict_do_nothing().returning(User)
    )
    return user or (await db.scalars(select(User).where(User.email == email))).one()


async def find_issued_ticket(db: AsyncSession, issuance_id: str) -> Ticket | None:
    # The lock makes a retry wait for a first request that is still running.
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtext(issuance_id))))
    statement = select(Ticket).join(Registration).where(Registration.issuance_id == issuance_id)
    return (await db.scalars(statement)).one_or_none()


async def issue_ticket(
    db: AsyncSession,
    staff_user: User,
    ticket_type_id: UUID,
    *,
    name: str,
    email: str | None,
    is_complimentary: bool,
    issuance_id: str | None = None,
) -> Ticket:
    """Issue one seat, free or paid at the door. Sale periods and membership do not apply.

    A retry with the same `issuance_id` returns the first ticket.
    """
    if issuance_id and (issued_ticket := await find_issued_ticket(db, issuance_id)):
        return issued_ticket
    sale = await prepare_sale(db, staff_user, ticket_type_id)
    require_no_restriction(find_event_restriction(sale.event))
    attendee = await find_or_create_attendee(db, name, email)
    holder_user_id = attendee.id if attendee.is_email_verified else None
    ticket = Ticket(
        seat_number=1, holder_user_id=holder_user_id, holder_name=name, holder_email=email
    )
    registration = build_registration(sale, attendee, [ticket])
    registration.is_staff_issued = True
    registration.issuance_id = issuance_id
    await insert_registration(db, registration)

    purchase = describe_registration(registration)
    if is_complimentary or purchase.amount_cents == 0:
        registration.total_cents = 0
        await confirm_registration(db, registration)
        summary = f"Issued a complimentary ticket: {purchase.description}"
        record_money_entry(db, staff_user, attendee.id, summary)
    else:
        await receive_payment(db, staff_user, purchase)
    await reserve_seats(db, ticket_type_id, 1)
    return ticket


async def cancel_tickets_as_staff(
    db: AsyncSession,
    staff_user: User,
    registration_id: UUID,
    *,
    ticket_id: UUID | None = None,
    is_refunded: bool = True,
) -> None:
    """Cancel the seat `ticket_id`, or every seat. An unpaid order is always cancelled whole."""
    registration = await lock_registration(db, registration_id)
    await require_no_pending_payment(db, registration_id)
    tickets = registration.active_tickets
    if ticket_id and not registration.is_unpaid:
        tickets = [ticket for ticket in tickets if ticket.id == ticket_id]
    if not tickets:
        return

    seats = f"{len(tickets)} × {registration.ticket_type.name}"
    summary = f"Cancelled {seats}, {registration.event.title}"
    if is_refunded and registration.total_cents and not registration.is_unpaid:
        await refund_tickets(db, {registration: tickets})
        amount_cents = registration.seat_price_cents * len(tickets)
        summary += f", and refunded {format_money(amount_cents, registration.currency)}"
    record_money_entry(db, staff_user, registration.user_id, summary)
    await send_cancellation_notices(db, registration, tickets, staff_user)
    await cancel_tickets(db, {registration: tickets})


async def mark_refund_returned(db: AsyncSession, staff_user: User, refund_id: UUID) -> None:
    """Record that staff have returned the money of a manual payment."""
    refund = await db.get(Refund, refund_id, with_for_update=True)
    if refund is None:
        raise NotFoundError("refund")
    payment = await db.get_one(Payment, refund.payment_id)
    if payment.method == PaymentMethod.CARD:
        raise InvalidInputError("card_refund", "Card refunds are sent automatically.")
    if refund.status == PaymentStatus.PENDING:
        refund.status = PaymentStatus.SUCCEEDED
        amount = format_money(refund.amount_cents, payment.currency)
        summary = f"Returned {amount} for {payment.description}"
        record_money_entry(db, staff_user, payment.user_id, summary)
