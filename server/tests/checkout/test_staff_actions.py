import pytest
from sqlalchemy import select

from lapel.audit.models import AuditEntry
from lapel.checkout.jobs import send_refunds
from lapel.checkout.staff_actions import cancel_tickets_as_staff, issue_ticket, mark_refund_returned
from lapel.errors import SoldOutError
from lapel.payments.models import Payment, Refund
from lapel.registrations.models import Ticket
from tests.support.checkout import GUEST, create_registration, fetch_tickets
from tests.support.factories import create_ticket_type, create_user


@pytest.fixture
async def ticket_type(db):
    return await create_ticket_type(db, price_cents=24900)


@pytest.fixture
async def door_ticket(db, staff_user, ticket_type):
    return await issue_ticket(
        db, staff_user, ticket_type.id, name="Ben Adeyemi", email=None, is_complimentary=False
    )


async def issue_complimentary_ticket(db, staff_user, ticket_type, holder):
    await issue_ticket(
        db, staff_user, ticket_type.id, name=holder.name, email=holder.email, is_complimentary=True
    )
    await db.commit()


async def test_door_ticket_records_a_manual_payment(db, door_ticket):
    [payment] = await db.scalars(select(Payment))

    assert (payment.method, payment.status, payment.amount_cents) == ("manual", "succeeded", 24900)
    assert door_ticket.status == "confirmed"


async def test_complimentary_ticket_is_issued_despite_an_unpaid_hold(
    db, staff_user, attendee, attendee_client, ticket_type
):
    await create_registration(attendee_client, ticket_type)

    await issue_complimentary_ticket(db, staff_user, ticket_type, attendee)

    assert [ticket["priceCents"] for ticket in await fetch_tickets(attendee_client)] == [0]


async def test_issued_ticket_is_hidden_from_an_unverified_account(
    db, create_client, staff_user, ticket_type
):
    holder = await create_user(db, **GUEST, is_email_verified=False)

    await issue_complimentary_ticket(db, staff_user, ticket_type, holder)

    assert await fetch_tickets(await create_client(holder)) == []


async def test_staff_cannot_exceed_capacity(db, staff_user, attendee):
    ticket_type = await create_ticket_type(db, capacity=1, sold=1)

    with pytest.raises(SoldOutError):
        await issue_complimentary_ticket(db, staff_user, ticket_type, attendee)


async def test_job_leaves_the_refund_of_a_manual_payment_pending(
    db, context, staff_user, door_ticket
):
    await cancel_tickets_as_staff(db, staff_user, door_ticket.registration_id)
    await db.commit()

    await send_refunds(context)

    assert await db.scalar(select(Refund.status)) == "pending"


async def test_cancellation_can_omit_the_refund(db, staff_user, door_ticket):
    await cancel_tickets_as_staff(db, staff_user, door_ticket.registration_id, is_refunded=False)

    assert await db.scalar(select(Refund)) is None


async def test_each_money_action_is_audited(db, staff_user, door_ticket):
    await cancel_tickets_as_staff(db, staff_user, door_ticket.registration_id)

    await mark_refund_returned(db, staff_user, await db.scalar(select(Refund.id)))

    summaries = await db.scalars(select(AuditEntry.summary).order_by(AuditEntry.created_at))
    assert [summary.split()[0] for summary in summaries] == ["Recorded", "Cancelled", "Returned"]


async def test_verifying_another_address_gives_no_access_to_an_issued_ticket(
    db, create_client, staff_user, ticket_type
):
    user = await create_user(db, **GUEST, is_email_verified=False)
    await issue_complimentary_ticket(db, staff_user, ticket_type, user)
    ticket_id = await db.scalar(select(Ticket.id))
    user.email, user.is_email_verified = "other@example.org", True
    client = await create_client(user)

    response = await client.put(f"/tickets/{ticket_id}/holder", json={"name": "Owen Gallagher"})

    assert response.status_code == 404
