import asyncio

import pytest

from dev.fake_gateway import TIMEOUT_TOKEN
from lapel.checkout.event_cancellation import cancel_event
from lapel.checkout.jobs import reconcile_payments, send_refunds
from tests.support.checkout import (
    BUYER_AND_GUEST,
    GUEST,
    buy_tickets,
    create_refundable_ticket_type,
    create_registration,
    fetch_sold_count,
    fetch_tickets,
    post_payment,
    post_registration,
    read_refunds,
    suspend_payment,
    wait_until_blocked,
)
from tests.support.smtp import get_text

REASON = "The venue is flooded."


@pytest.fixture
async def ticket_type(db):
    return await create_refundable_ticket_type(db, price_cents=24900, capacity=2)


async def post_cancellation(client, ticket_type):
    url = f"/staff/events/{ticket_type.event_id}/cancellation"
    return await client.post(url, json={"reason": REASON})


async def test_only_staff_cancel_an_event(member_client, ticket_type):
    response = await post_cancellation(member_client, ticket_type)

    assert response.status_code == 403


async def test_cancellation_voids_tickets_and_offers_no_seat(
    db, staff_client, attendee_client, member_client, ticket_type
):
    await buy_tickets(attendee_client, ticket_type, quantity=2)
    await member_client.put(f"/ticket-types/{ticket_type.id}/waitlist")

    await post_cancellation(staff_client, ticket_type)

    assert await fetch_tickets(attendee_client) == []
    assert await fetch_sold_count(db, ticket_type) == 0


async def test_repeated_cancellation_refunds_only_the_remaining_seats(
    context, staff_client, attendee_client, gateway, ticket_type
):
    order = await buy_tickets(attendee_client, ticket_type, quantity=2)
    await attendee_client.post(f"/tickets/{order['tickets'][0]['id']}/cancellation")

    await asyncio.gather(*(post_cancellation(staff_client, ticket_type) for _ in range(2)))

    await send_refunds(context)
    assert read_refunds(gateway) == [24900, 24900]


async def test_buyer_and_guest_are_told_once(
    staff_client, attendee, attendee_client, inbox, ticket_type
):
    await buy_tickets(attendee_client, ticket_type, **BUYER_AND_GUEST)

    await post_cancellation(staff_client, ticket_type)

    for email in (attendee.email, GUEST["email"]):
        assert (
            sum(REASON in get_text(message) for message in await inbox.fetch_messages(email)) == 1
        )


async def test_payment_in_flight_is_refunded(
    context, staff_client, attendee_client, gateway, ticket_type
):
    hold = await create_registration(attendee_client, ticket_type)

    async with suspend_payment(gateway, post_payment(attendee_client, hold)) as payment_task:
        await post_cancellation(staff_client, ticket_type)

    await send_refunds(context)
    assert payment_task.result().json()["code"] == "event_cancelled"
    assert read_refunds(gateway) == [24900]


async def test_payment_reconciled_after_the_cancellation_is_refunded(
    context, staff_client, attendee_client, gateway, ticket_type, advance_clock
):
    hold = await create_registration(attendee_client, ticket_type)
    await post_payment(attendee_client, hold, TIMEOUT_TOKEN)
    await post_cancellation(staff_client, ticket_type)
    advance_clock(minutes=3)

    await reconcile_payments(context)

    await send_refunds(context)
    assert read_refunds(gateway) == [24900]


async def test_registration_during_the_cancellation_is_refused(
    db, staff_user, attendee_client, ticket_type
):
    await cancel_event(db, staff_user, ticket_type.event_id, REASON)
    registration_task = asyncio.create_task(post_registration(attendee_client, ticket_type))
    await wait_until_blocked(db)

    await db.commit()

    assert (await registration_task).json()["code"] == "event_cancelled"


async def test_ended_event_cannot_be_cancelled(staff_client, ticket_type, advance_clock):
    advance_clock(days=31)

    response = await post_cancellation(staff_client, ticket_type)

    assert response.status_code == 422
