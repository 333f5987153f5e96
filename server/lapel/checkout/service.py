"""Card payment, for tickets and dues."""

import logging
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.checkout.confirmation import record_outcome
from lapel.checkout.gateway_calls import call_gateway
from lapel.checkout.purchases import describe_registration, describe_term
from lapel.checkout.refunds import create_refunds
from lapel.checkout.schemas import DuesCardPayment
from lapel.errors import InvalidInputError, PaymentDeclinedError, UnavailableError
from lapel.memberships.terms import confirm_term, prepare_term, require_unchanged_amount
from lapel.outages import is_outage
from lapel.payments.gateway import PaymentGateway, PaymentStatus
from lapel.payments.models import Payment, PaymentMethod
from lapel.payments.service import Purchase, create_pending_payment, require_no_pending_payment
from lapel.registrations.locking import lock_own_registration
from lapel.registrations.models import Registration, RegistrationStatus
from lapel.registrations.service import require_active_hold

logger = logging.getLogger(__name__)


class PaymentPendingError(UnavailableError):
    """The outcome is not recorded yet. `reconcile_payments` resolves the payment."""

    def __init__(self) -> None:
        message = "We’re still confirming your payment. You won’t be charged twice."
        super().__init__("payment_pending", message)


async def commit_outcome(db: AsyncSession, payment: Payment, status: PaymentStatus) -> None:
    try:
        await record_outcome(db, payment, status)
        if status == PaymentStatus.SUCCEEDED and payment.status == PaymentStatus.FAILED:
            # This worker stalled for so long that reconciliation gave the payment up.
            await create_refunds(db, {payment: payment.amount_cents})
        await db.commit()
    except Exception as error:
        if not is_outage(error):
            raise
        logger.warning("Recording the outcome of a payment failed", exc_info=error)
        raise PaymentPendingError from error


async def charge_card(
    db: AsyncSession, gateway: PaymentGateway | None, purchase: Purchase, payment_token: str
) -> None:
    """Pay the locked `purchase`. Commits before the gateway call, and again after it."""
    if gateway is None:
        raise InvalidInputError("cards_unavailable", "Card payment isn’t available.")
    payment = await create_pending_payment(db, purchase, PaymentMethod.CARD)
    await db.commit()

    status = await call_gateway(
        gateway.create_payment(
            payment.amount_cents, payment.currency, str(payment.id), payment_token
        ),
        reference=payment.id,
    )
    if status == PaymentStatus.PENDING:
        raise PaymentPendingError

    await commit_outcome(db, payment, status)
    if payment.status == PaymentStatus.FAILED:
        raise PaymentDeclinedError


async def pay_registration(
    db: AsyncSession,
    gateway: PaymentGateway | None,
    buyer: User,
    registration_id: UUID,
    payment_token: str,
) -> Registration:
    registration = await lock_own_registration(db, buyer, registration_id)
    if registration.status in (RegistrationStatus.CONFIRMED, RegistrationStatus.CHECKED_IN):
        return registration
    # A hold outlives its expiry time while a payment is pending, so this refusal comes first.
    await require_no_pending_payment(db, registration.id)
    require_active_hold(registration)
    await charge_card(db, gateway, describe_registration(registration), payment_token)
    if registration.status == RegistrationStatus.CANCELLED:
        message = "This event was just cancelled. Your payment will be refunded."
        raise InvalidInputError("event_cancelled", message)
    return registration


async def pay_dues(
    db: AsyncSession, gateway: PaymentGateway | None, user: User, request: DuesCardPayment
) -> None:
    term = await prepare_term(db, user, request.tier_id)
    require_unchanged_amount(term, request.expected_amount_cents)
    if term.amount_cents == 0:
        await confirm_term(db, term.id)
    else:
        await charge_card(db, gateway, describe_term(term), request.payment_token)
