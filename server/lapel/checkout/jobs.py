import logging
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.checkout.confirmation import notify_payer, record_outcome
from lapel.checkout.gateway_calls import GATEWAY_TIMEOUT, call_gateway
from lapel.clock import get_current_time
from lapel.context import AppContext
from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import Payment, PaymentMethod, Refund

logger = logging.getLogger(__name__)

# The processor reports a charge that it has not received yet as failed, so a payment is
# reconciled only well after its `create_payment` call has timed out.
RECONCILIATION_DELAY = 4 * GATEWAY_TIMEOUT
REFUND_RETRY_DELAY = timedelta(minutes=5)


async def reconcile_payments(context: AppContext) -> None:
    """Resolve the card payments that a crash or a gateway timeout left pending."""
    gateway = context.payment_gateway
    if gateway is None:
        return
    async with context.session_factory() as db:
        payment_ids = await db.scalars(
            select(Payment.id).where(
                Payment.status == PaymentStatus.PENDING,
                Payment.created_at <= get_current_time() - RECONCILIATION_DELAY,
            )
        )
    for payment_id in payment_ids:
        status = await call_gateway(
            gateway.get_payment_status(str(payment_id)), reference=payment_id
        )
        if status == PaymentStatus.PENDING:
            continue
        async with context.session_factory.begin() as db:
            payment = await db.get_one(Payment, payment_id)
            if await record_outcome(db, payment, status):
                await notify_payer(db, payment)


async def claim_due_refund(db: AsyncSession) -> Refund | None:
    """Commit the next attempt time of one due card refund, so that other workers skip it."""
    now = get_current_time()
    refund = await db.scalar(
        select(Refund)
        .join(Payment)
        .where(
            Refund.status == PaymentStatus.PENDING,
            Refund.next_attempt_at <= now,
            Payment.method == PaymentMethod.CARD,
        )
        .order_by(Refund.next_attempt_at)
        .limit(1)
        .with_for_update(of=Refund, skip_locked=True)
    )
    if refund:
        refund.next_attempt_at = now + REFUND_RETRY_DELAY
    await db.commit()
    return refund


async def send_refunds(context: AppContext) -> None:
    """Send each pending card refund. It stays pending, and is retried, until it succeeds."""
    gateway = context.payment_gateway
    if gateway is None:
        return
    async with context.session_factory() as db:
        while refund := await claim_due_refund(db):
            status = await call_gateway(
                gateway.refund_payment(str(refund.payment_id), str(refund.id), refund.amount_cents),
                reference=refund.id,
            )
            if status == PaymentStatus.SUCCEEDED:
                refund.status = status
                await db.commit()
            else:
                logger.warning("Refund %s has gateway status %s", refund.id, status)
