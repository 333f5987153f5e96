"""Payments less refunds. A refund counts from its issue, whether or not it has been sent."""

from collections import Counter, defaultdict
from datetime import date, datetime, time
from itertools import pairwise
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.dashboard.months import CHART_MONTH_COUNT, list_month_boundaries
from lapel.dashboard.schemas import CurrencyAmount, CurrencyRevenue, MonthlyValue
from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import Payment, PurchaseType, Refund
from lapel.registrations.models import Registration

IS_PAID = Payment.status == PaymentStatus.SUCCEEDED
IS_ISSUED_REFUND = Refund.status != PaymentStatus.FAILED
# LIMIT keeps this one index lookup for each refund. A plain join would hash every payment.
REFUNDED_PAYMENT = (
    select(Payment.purchase_type, Payment.currency)
    .where(Payment.id == Refund.payment_id, IS_PAID)
    .limit(1)
    .lateral()
)
TRANSACTIONS = union_all(
    select(
        Payment.purchase_type,
        Payment.currency,
        Payment.amount_cents,
        Payment.paid_at.label("booked_at"),
    ).where(IS_PAID),
    select(*REFUNDED_PAYMENT.columns, -Refund.amount_cents, Refund.created_at)
    .join_from(Refund, REFUNDED_PAYMENT, true())
    .where(IS_ISSUED_REFUND),
).subquery()
NET_AMOUNT = func.sum(TRANSACTIONS.c.amount_cents)
BOOKED_AT = TRANSACTIONS.c.booked_at


async def compute_monthly_revenue(
    db: AsyncSession, today: date, timezone: str
) -> list[CurrencyRevenue]:
    """Sum each currency over the calendar months, in `timezone`, that end with this one."""
    boundaries = list_month_boundaries(today, first_month_offset=1 - CHART_MONTH_COUNT)
    months = boundaries[:-1]
    instants = [datetime.combine(day, time.min, ZoneInfo(timezone)) for day in boundaries]
    monthly_sums = [
        func.coalesce(NET_AMOUNT.filter(start <= BOOKED_AT, end > BOOKED_AT), 0)
        for start, end in pairwise(instants)
    ]
    rows = await db.execute(
        select(TRANSACTIONS.c.currency, TRANSACTIONS.c.purchase_type, *monthly_sums)
        .where(BOOKED_AT.between(instants[0], instants[-1]))
        .group_by(TRANSACTIONS.c.currency, TRANSACTIONS.c.purchase_type)
    )

    totals_by_currency: defaultdict[str, Counter[PurchaseType | date]] = defaultdict(Counter)
    for currency, purchase_type, *amounts in rows:
        totals_by_currency[currency][purchase_type] = sum(amounts)
        totals_by_currency[currency].update(dict(zip(months, amounts, strict=True)))
    return [
        CurrencyRevenue(
            currency=currency,
            dues_cents=totals[PurchaseType.MEMBERSHIP_TERM],
            ticket_cents=totals[PurchaseType.REGISTRATION],
            monthly_cents=[MonthlyValue(month=month, value=totals[month]) for month in months],
        )
        for currency, totals in sorted(totals_by_currency.items())
    ]


async def compute_event_revenue(db: AsyncSession, event_id: UUID) -> list[CurrencyAmount]:
    refunded_cents = (
        select(func.coalesce(func.sum(Refund.amount_cents), 0))
        .where(Refund.payment_id == Payment.id, IS_ISSUED_REFUND)
        .scalar_subquery()
    )
    rows = await db.execute(
        select(Payment.currency, func.sum(Payment.amount_cents - refunded_cents))
        .join(Registration, Registration.id == Payment.purchase_id)
        .where(Registration.event_id == event_id, IS_PAID)
        .group_by(Payment.currency)
        .order_by(Payment.currency)
    )
    return [CurrencyAmount(currency=currency, amount_cents=amount) for currency, amount in rows]
