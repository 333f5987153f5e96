"""Payment and refund rows. The caller holds the lock of the purchase that they belong to."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.database import inline_constant, match_ids
from lapel.errors import InvalidInputError
from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import IS_NOT_FAILED, Payment, PaymentMethod, PurchaseType


class PaymentInProgressError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__(
            "payment_in_progress",
            "A payment is still being processed. Check back in a few minutes.",
        )


@dataclass(frozen=True)
class Purchase:
    """One registration or one membership term."""

    type: PurchaseType
    id: UUID
    user_id: UUID
    description: str
    amount_cents: int
    currency: str


def build_pending_payment_condition(purchase_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return exists().where(
        Payment.purchase_id == purchase_id, Payment.status == inline_constant(PaymentStatus.PENDING)
    )


async def require_no_pending_payment(db: AsyncSession, purchase_id: UUID) -> None:
    payment = await find_payment(db, purchase_id)
    if payment and payment.status == PaymentStatus.PENDING:
        raise PaymentInProgressError


async def has_pending_payment(db: AsyncSession, user_id: UUID) -> bool:
    is_pending = exists().where(Payment.user_id == user_id, Payment.status == PaymentStatus.PENDING)
    return bool(await db.scalar(select(is_pending)))


async def find_payments(db: AsyncSession, purchase_ids: Collection[UUID]) -> dict[UUID, Payment]:
    """Return the pending or succeeded payment of each purchase that has one, by purchase id."""
    payments = await db.scalars(
        select(Payment).where(match_ids(Payment.purchase_id, purchase_ids), IS_NOT_FAILED)
    )
    return {payment.purchase_id: payment for payment in payments}


async def find_payment(db: AsyncSession, purchase_id: UUID) -> Payment | None:
    return (await find_payments(db, [purchase_id])).get(purchase_id)


async def create_pending_payment(
    db: AsyncSession, purchase: Purchase, method: PaymentMethod
) -> Payment:
    await require_no_pending_payment(db, purchase.id)
    payment = Payment(
        user_id=purchase.user_id,
        purchase_type=purchase.type,
        purchase_id=purchase.id,
        description=purchase.description,
        amount_cents=purchase.amount_cents,
        currency=purchase.currency,
        method=method,
        status=PaymentStatus.PENDING,
    )
    db.add(payment)
    await db.flush()
    return payment
