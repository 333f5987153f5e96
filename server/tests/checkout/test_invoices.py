from datetime import date, timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from lapel.audit.models import AuditEntry
from lapel.checkout.staff_actions import record_manual_payment
from lapel.clock import get_current_time
from lapel.errors import InvalidInputError
from lapel.payments.models import Payment, PurchaseType
from lapel.registrations.jobs import release_expired_holds
from tests.support.checkout import (
    PAYMENT_INSTRUCTIONS,
    create_invoice_ticket_type,
    create_invoiced_registration,
    create_registration,
    fetch_status,
    post_payment,
)
from tests.support.factories import create_ticket_type, update_organization
from tests.support.smtp import get_text


@pytest.fixture
async def order(db, attendee_client):
    return await create_invoiced_registration(attendee_client, await create_invoice_ticket_type(db))


async def record_payment(db, staff_user, order):
    await record_manual_payment(db, staff_user, PurchaseType.REGISTRATION, UUID(order["id"]))
    await db.commit()


async def test_invoice_is_off_by_default(db, attendee_client):
    await update_organization(db, payment_instructions=PAYMENT_INSTRUCTIONS)
    hold = await create_registration(attendee_client, await create_ticket_type(db))

    response = await attendee_client.post(f"/registrations/{hold['id']}/invoice")

    assert response.json()["code"] == "invoice_unavailable"


async def test_invoice_creates_no_payment(db, order):
    assert order["status"] == "invoiced"
    assert await db.scalar(select(Payment)) is None


async def test_instructions_and_reference_are_mailed_once(attendee, attendee_client, inbox, order):
    await attendee_client.post(f"/registrations/{order['id']}/invoice")

    [message] = await inbox.fetch_messages(attendee.email)
    assert order["invoice"]["reference"] in get_text(message)
    assert PAYMENT_INSTRUCTIONS in get_text(message)


@pytest.mark.parametrize(("days_until_event", "days_until_due"), [(30, 14), (3, 3)])
async def test_invoice_is_due_in_14_days_or_on_the_event_date(
    db, attendee_client, days_until_event, days_until_due
):
    now = get_current_time()
    ticket_type = await create_invoice_ticket_type(
        db, starts_at=now + timedelta(days=days_until_event), timezone="UTC"
    )

    order = await create_invoiced_registration(attendee_client, ticket_type)

    assert (date.fromisoformat(order["invoice"]["dueDate"]) - now.date()).days == days_until_due


@pytest.mark.parametrize(("days", "status"), [(13, "invoiced"), (16, "cancelled")])
async def test_invoice_holds_its_seats_until_the_due_date(
    context, attendee_client, order, advance_clock, days, status
):
    advance_clock(days=days)

    await release_expired_holds(context)

    assert await fetch_status(attendee_client, order) == status


async def test_invoice_can_be_paid_by_card(attendee_client, order):
    response = await post_payment(attendee_client, order)

    assert response.json()["status"] == "confirmed"


async def test_recorded_payment_confirms_the_order(db, staff_user, attendee_client, order):
    await record_payment(db, staff_user, order)

    assert await fetch_status(attendee_client, order) == "confirmed"


async def test_repeated_recording_is_audited_once(db, staff_user, order):
    await record_payment(db, staff_user, order)

    await record_payment(db, staff_user, order)

    [summary] = await db.scalars(select(AuditEntry.summary))
    assert summary.startswith("Recorded a payment of $249.00")


async def test_payment_of_a_cancelled_order_is_refused(db, staff_user, attendee_client, order):
    await attendee_client.delete(f"/registrations/{order['id']}")

    with pytest.raises(InvalidInputError, match="already paid or cancelled"):
        await record_payment(db, staff_user, order)
