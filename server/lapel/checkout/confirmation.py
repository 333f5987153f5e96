"""Where card payments, payments that staff record and the reconciliation job all end."""

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import NotificationCategory, User
from lapel.checkout.refunds import create_refunds
from lapel.clock import get_current_time
from lapel.mail.service import enqueue_mail
from lapel.memberships.terms import confirm_term
from lapel.notifications.service import notify_users
from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import Payment, PurchaseType
from lapel.payments.receipts import build_receipt, format_receipt_rows
from lapel.registrations.confirmation import confirm_registration
from lapel.registrations.locking import lock_registration


async def resolve_pending_payment(
    db: AsyncSession, payment: Payment, status: PaymentStatus
) -> bool:
    """Set the final `status`. Return False if `payment` was already resolved."""
    paid_at = get_current_time() if status == PaymentStatus.SUCCEEDED else None
    resolved_id = await db.scalar(
        update(Payment)
        .where(Payment.id == payment.id, Payment.status == PaymentStatus.PENDING)
        .values(status=status, paid_at=paid_at)
        .returning(Payment.id)
    )
    await db.refresh(payment)
    return resolved_id is not None


async def confirm_ticket_payment(db: AsyncSession, payment: Payment) -> bool:
    registration = await lock_registration(db, payment.purchase_id)
    if not await resolve_pending_payment(db, payment, PaymentStatus.SUCCEEDED):
        return False
    if registration.is_unpaid:
        receipt = await build_receipt(db, payment)
        await confirm_registration(db, registration, format_receipt_rows(receipt))
    else:
        # The event was cancelled while the gateway was charging the card.
        await create_refunds(db, {payment: payment.amount_cents})
    return True


async def confirm_dues_payment(db: AsyncSession, payment: Payment) -> bool:
    payer = await db.get_one(User, payment.user_id, with_for_update={"key_share": True})
    if not await resolve_pending_payment(db, payment, PaymentStatus.SUCCEEDED):
        return False
    await confirm_term(db, payment.purchase_id)
    if payer.email:
        enqueue_mail(
            db,
            recipient=payer.email,
            subject="Your membership receipt",
            template_name="receipt",
            variables={"receipt_rows": format_receipt_rows(await build_receipt(db, payment))},
        )
    return True


async def confirm_payment(db: AsyncSession, payment: Payment) -> bool:
    """Confirm the registration or extend the membership. Return False if it was already done."""
    if payment.purchase_type == PurchaseType.REGISTRATION:
        return await confirm_ticket_payment(db, payment)
    return await confirm_dues_payment(db, payment)


async def record_outcome(db: AsyncSession, payment: Payment, status: PaymentStatus) -> bool:
    """Apply the gateway's final `status`. Return False if `payment` was already resolved."""
    if status == PaymentStatus.SUCCEEDED:
        return await confirm_payment(db, payment)
    return await resolve_pending_payment(db, payment, PaymentStatus.FAILED)


async def notify_payer(db: AsyncSession, payment: Payment) -> None:
    """Tell the payer the outcome of a payment that was resolved in their absence."""
    is_ticket = payment.purchase_type == PurchaseType.REGISTRATION
    is_paid = payment.status == PaymentStatus.SUCCEEDED
    await notify_users(
        db,
        [payment.user_id],
        NotificationCategory.EVENTS if is_ticket else NotificationCategory.MEMBERSHIP,
        title="We received your payment" if is_paid else "Your payment didn’t go through",
        body=payment.description,
        path="/tickets" if is_ticket else "/membership",
    )
