import pytest
from sqlalchemy import select

from dev.fake_gateway import TIMEOUT_TOKEN
from lapel.checkout.withdrawal import withdraw_user
from lapel.payments.models import Refund
from lapel.payments.service import PaymentInProgressError
from lapel.registrations.holders import claim_assigned_tickets
from lapel.registrations.models import Ticket
from tests.support.checkout import (
    BUYER_AND_GUEST,
    buy_tickets,
    create_refundable_ticket_type,
    create_registration,
    fetch_sold_count,
    post_payment,
)


@pytest.fixture
async def ticket_type(db):
    return await create_refundable_ticket_type(db, price_cents=24900, capacity=2)


async def test_guest_keeps_their_ticket(db, attendee, attendee_client, ticket_type):
    await buy_tickets(attendee_client, ticket_type, **BUYER_AND_GUEST)

    await withdraw_user(db, attendee)

    rows = await db.execute(select(Ticket.holder_name, Ticket.status).order_by(Ticket.seat_number))
    assert rows.all() == [("Deleted user", "cancelled"), ("Ben Adeyemi", "confirmed")]


@pytest.mark.parametrize(("days", "expected_cents"), [(19, 24900), (21, None)])
async def test_own_seat_is_refunded_until_the_deadline(
    db, attendee, attendee_client, ticket_type, advance_clock, days, expected_cents
):
    await buy_tickets(attendee_client, ticket_type, **BUYER_AND_GUEST)
    advance_clock(days=days)

    await withdraw_user(db, attendee)

    assert await db.scalar(select(Refund.amount_cents)) == expected_cents


async def test_hold_and_waitlist_entry_are_released(db, attendee, attendee_client, ticket_type):
    await create_registration(attendee_client, ticket_type, quantity=2)
    await attendee_client.put(f"/ticket-types/{ticket_type.id}/waitlist")

    await withdraw_user(db, attendee)

    assert await fetch_sold_count(db, ticket_type) == 0


async def test_hold_of_another_buyer_is_kept(db, member, attendee_client, ticket_type):
    guests = [{"name": member.name, "email": member.email}]
    await create_registration(attendee_client, ticket_type, attendees=guests)
    await claim_assigned_tickets(db, member)

    await withdraw_user(db, member)

    assert await fetch_sold_count(db, ticket_type) == 1


async def test_pending_payment_blocks_withdrawal(db, attendee, attendee_client, ticket_type):
    hold = await create_registration(attendee_client, ticket_type)
    await post_payment(attendee_client, hold, TIMEOUT_TOKEN)

    with pytest.raises(PaymentInProgressError):
        await withdraw_user(db, attendee)


async def test_buyer_keeps_the_paid_seat_of_a_deleted_guest(
    db, member, attendee_client, ticket_type
):
    guests = [{"name": member.name, "email": member.email}]
    await buy_tickets(attendee_client, ticket_type, attendees=guests)

    await withdraw_user(db, member)

    rows = await db.execute(select(Ticket.holder_name, Ticket.status))
    assert rows.all() == [("Deleted user", "confirmed")]


async def test_seat_received_by_transfer_is_cancelled(db, member, attendee_client, ticket_type):
    [ticket] = (await buy_tickets(attendee_client, ticket_type))["tickets"]
    recipient = {"name": member.name, "email": member.email}
    await attendee_client.post(f"/tickets/{ticket['id']}/transfer", json=recipient)

    await withdraw_user(db, member)

    assert await fetch_sold_count(db, ticket_type) == 0
