from sqlalchemy import func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.exports.serialization import ExportRow, format_local_time, serialize_query
from lapel.formatting import convert_to_major_units
from lapel.memberships.models import MembershipTerm
from lapel.organization.service import get_organization
from lapel.payments.models import (
    IS_ISSUED_REFUND,
    IS_SUCCEEDED_PAYMENT,
    Payment,
    PurchaseType,
    Refund,
)
from lapel.registrations.models import Registration

HEADER = [
    *["Date", "Type", "Category", "Name", "Email", "Description", "Amount", "Currency"],
    *["Method", "Status", "Invoice reference", "Payment ID"],
]
CATEGORY_NAMES = {PurchaseType.REGISTRATION: "tickets", PurchaseType.MEMBERSHIP_TERM: "dues"}

TRANSACTIONS = union_all(
    select(
        Payment.id.label("payment_id"),
        literal("payment").label("type"),
        Payment.paid_at.label("occurred_at"),
        Payment.amount_cents,
        Payment.status,
    ).where(IS_SUCCEEDED_PAYMENT),
    select(
        Refund.payment_id, literal("refund"), Refund.created_at, -Refund.amount_cents, Refund.status
    )
    .join(Payment)
    .where(IS_SUCCEEDED_PAYMENT, IS_ISSUED_REFUND),
).subquery()


def build_cells(row: ExportRow) -> list[object]:
    category = CATEGORY_NAMES[row.purchase_type]
    amount = convert_to_major_units(row.amount_cents, row.currency)
    return [
        *[row.local_time, row.type, category, row.name, row.email, row.description],
        *[amount, row.currency, row.method, row.status, row.reference, row.payment_id],
    ]


async def serialize_payments(db: AsyncSession) -> str:
    """Return received payments and their refunds, which are negative, oldest first."""
    organization = await get_organization(db)
    reference = func.coalesce(Registration.invoice_reference, MembershipTerm.invoice_reference)
    statement = (
        select(
            TRANSACTIONS,
            format_local_time(TRANSACTIONS.c.occurred_at, organization.timezone).label(
                "local_time"
            ),
            Payment.purchase_type,
            Payment.description,
            Payment.currency,
            Payment.method,
            User.name,
            User.email,
            reference.label("reference"),
        )
        .join_from(TRANSACTIONS, Payment, Payment.id == TRANSACTIONS.c.payment_id)
        .join(User, User.id == Payment.user_id)
        .outerjoin(Registration, Registration.id == Payment.purchase_id)
        .outerjoin(MembershipTerm, MembershipTerm.id == Payment.purchase_id)
        .order_by(TRANSACTIONS.c.occurred_at, TRANSACTIONS.c.type, Payment.id)
    )
    return await serialize_query(db, HEADER, statement, build_cells)
