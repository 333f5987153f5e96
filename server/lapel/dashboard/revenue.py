"""Payments less refunds. A refund counts from its issue, whether or not it has been sent."""

from collections import Counter, defaultdict
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, any_, func, literal, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.dashboard.months import CHART_MONTH_COUNT, list_month_boundaries
from lapel.dashboard.schemas import CurrencyAmount, CurrencyRevenue, MonthlyValue
from lapel.payments.models import (
    IS_ISSUED_REFUND,
    IS_NOT_FAILED,
    IS_SUCCEEDED_PAYMENT,
    Payment,
    PurchaseType,
    Refund,
)
from lapel.registrations.models import Registration

# LIMIT keeps this one index lookup for each refund. A plain join would hash every payment.
REFUNDED_PAYMENT = (
    select(Payment.purchase_type, Payment.currency)
    .where(Payment.id == Refund.payment_id, IS_SUCCEEDED_PAYMENT)
    .limit(1)
    .lateral()
)
TRANSACTIONS = union_all(
    select(
        Payment.purchase_type,
        Payment.currency,
        Payment.amount_cents,
        Payment.paid_at.label("booked_at"),
    ).where(IS_SUCCEEDED_PAYMENT),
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
    month_number = func.width_bucket(BOOKED_AT, literal(instants, ARRAY(BOOKED_AT.type)))
    group_columns = (TRANSACTIONS.c.currency, TRANSACTIONS.c.purchase_type, month_number)
    rows = await db.execute(
        select(*group_columns, NET_AMOUNT)
        .where(instants[0] <= BOOKED_AT, instants[-1] > BOOKED_AT)
        .group_by(*group_columns)
    )

    totals_by_currency: defaultdict[str, Counter[PurchaseType | date]] = defaultdict(Counter)
    for currency, purchase_type, number, amount_cents in rows:
        totals_by_currency[currency][purchase_type] += amount_cents
        totals_by_currency[currency][months[number - 1]] += amount_cents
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
    registration_ids = select(Registration.id).where(Registration.event_id == event_id)
    refunded_cents = (
        select(func.coalesce(func.sum(Refund.amount_cents), 0))
        .where(Refund.payment_id == Payment.id, IS_ISSUED_REFUND)
        .scalar_subquery()
    )
    rows = await db.execute(
        select(Payment.currency, func.sum(Payment.amount_cents - refunded_cents))
        .where(Payment.purchase_id == any_(func.array(registration_ids.scalar_subquery())))
        # `IS_NOT_FAILED` selects the partial index of purchase ids.
        .where(IS_NOT_FAILED, IS_SUCCEEDED_PAYMENT)
        .group_by(Payment.currency)
        .order_by(Payment.currency)
    )
    return [CurrencyAmount(currency=currency, amount_cents=amount) for currency, amount in rows]
