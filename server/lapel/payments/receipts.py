from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.errors import NotFoundError
from lapel.formatting import format_instant, format_money
from lapel.organization.service import get_organization
from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import Payment, PaymentMethod, Refund
from lapel.payments.schemas import Receipt

METHOD_LABELS = {PaymentMethod.CARD: "Card", PaymentMethod.MANUAL: "Received by staff"}
RECEIPT_NUMBER_LENGTH = 12


async def build_receipt(db: AsyncSession, payment: Payment) -> Receipt:
    organization = await get_organization(db)
    payer = await db.get_one(User, payment.user_id)
    refunds = await db.scalars(
        select(Refund).where(Refund.payment_id == payment.id).order_by(Refund.created_at)
    )
    return Receipt.build_from(
        payment,
        receipt_number=payment.id.hex[:RECEIPT_NUMBER_LENGTH].upper(),
        organization_name=organization.name,
        payer_name=payer.name,
        timezone=organization.timezone,
        refunds=refunds.all(),
    )


async def get_receipt(db: AsyncSession, viewer: User, payment_id: UUID) -> Receipt:
    statement = select(Payment).where(
        Payment.id == payment_id, Payment.status == PaymentStatus.SUCCEEDED
    )
    if not viewer.is_staff:
        statement = statement.where(Payment.user_id == viewer.id)
    payment = await db.scalar(statement)
    if payment is None:
        raise NotFoundError("receipt")
    return await build_receipt(db, payment)


def format_receipt_rows(receipt: Receipt) -> list[tuple[str, str]]:
    """Return `receipt` as the (label, value) pairs of a mail or a file."""
    rows = [
        ("Receipt number", receipt.receipt_number),
        ("Date", format_instant(receipt.paid_at, receipt.timezone)),
        ("Paid by", receipt.payer_name),
        ("For", receipt.description),
        ("Method", METHOD_LABELS[receipt.method]),
        ("Total paid", format_money(receipt.amount_cents, receipt.currency)),
    ]
    for refund in receipt.refunds:
        label = "Refunded" if refund.status == PaymentStatus.SUCCEEDED else "Refund pending"
        rows.append((label, format_money(refund.amount_cents, receipt.currency)))
    return rows
