from datetime import UTC, datetime

import pytest

from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import PurchaseType
from tests.support.factories import (
    create_payment,
    create_refund,
    create_ticket,
    update_organization,
)


def get_monthly_amounts(revenue):
    return [entry["value"] for entry in revenue["monthlyCents"]]


async def test_currencies_are_never_added(db, fetch_dashboard):
    await create_payment(db, currency="EUR", amount_cents=700)
    await create_payment(db, currency="USD", amount_cents=1000)

    revenue = (await fetch_dashboard())["revenue"]

    assert {item["currency"]: item["ticketCents"] for item in revenue} == {"EUR": 700, "USD": 1000}


async def test_dues_and_tickets_share_a_month(db, fetch_dashboard):
    await create_payment(db)
    await create_payment(db, purchase_type=PurchaseType.MEMBERSHIP_TERM, amount_cents=500)

    [revenue] = (await fetch_dashboard())["revenue"]

    assert (revenue["duesCents"], get_monthly_amounts(revenue)[-1]) == (500, 1500)


@pytest.mark.parametrize("status", [PaymentStatus.PENDING, PaymentStatus.FAILED])
async def test_unsuccessful_payment_is_no_revenue(db, fetch_dashboard, status):
    await create_payment(db, status=status, paid_at=None)

    assert (await fetch_dashboard())["revenue"] == []


async def test_refund_is_subtracted_in_its_own_month(db, fetch_dashboard):
    payment = await create_payment(db, paid_at=datetime(2030, 1, 10, tzinfo=UTC))
    await create_refund(db, payment, 300)

    [revenue] = (await fetch_dashboard())["revenue"]

    assert get_monthly_amounts(revenue) == [0, 0, 0, 1000, 0, -300]


async def test_refund_of_a_payment_marked_failed_is_not_subtracted(db, fetch_dashboard):
    payment = await create_payment(db, status=PaymentStatus.FAILED, paid_at=None)
    await create_refund(db, payment, 1000)

    assert (await fetch_dashboard())["revenue"] == []


async def test_months_follow_the_organization_time_zone(db, fetch_dashboard):
    await update_organization(db, timezone="America/New_York")
    await create_payment(db, paid_at=datetime(2030, 3, 1, 2, tzinfo=UTC))

    [revenue] = (await fetch_dashboard())["revenue"]

    assert get_monthly_amounts(revenue)[-2:] == [1000, 0]


async def test_event_revenue_is_its_own_payments_less_refunds(db, staff_client, attendee):
    ticket = await create_ticket(db, attendee)
    payment = await create_payment(db, purchase_id=ticket.registration_id)
    await create_refund(db, payment, 100)
    await create_refund(db, payment, 200)
    await create_payment(db)

    response = await staff_client.get(f"/staff/events/{ticket.event_id}")

    assert response.json()["revenue"] == [{"currency": "USD", "amountCents": 700}]
