import asyncio
from unittest.mock import patch

import pytest
from sqlalchemy import select

from lapel.checkout.jobs import send_refunds
from lapel.payments.models import Refund
from tests.support.checkout import (
    BUYER_AND_GUEST,
    GUEST,
    buy_tickets,
    create_refundable_ticket_type,
    create_registration,
    fetch_sold_count,
    fetch_status,
    post_registration,
    read_refunds,
)
from tests.support.factories import create_ticket_type


@pytest.fixture
async def ticket_type(db):
    return await create_refundable_ticket_type(db, price_cents=24900)


@pytest.fixture
async def order(attendee_client, ticket_type):
    return await buy_tickets(attendee_client, ticket_type, **BUYER_AND_GUEST)


async def cancel_seat(client, order, seat_index=0):
    return await client.post(f"/tickets/{order['tickets'][seat_index]['id']}/cancellation")


async def fetch_refund_statuses(client, order):
    receipt = (await client.get(f"/payments/{order['paymentRef']}/receipt")).json()
    return [refund["status"] for refund in receipt["refunds"]]


async def test_simultaneous_cancellations_refund_one_seat_once(
    db, context, attendee_client, gateway, ticket_type, order
):
    await asyncio.gather(*(cancel_seat(attendee_client, order) for _ in range(4)))

    await send_refunds(context)

    assert read_refunds(gateway) == [24900]
    assert await fetch_sold_count(db, ticket_type) == 1


async def test_cancelling_every_seat_cancels_the_registration(attendee_client, order):
    await asyncio.gather(*(cancel_seat(attendee_client, order, index) for index in range(2)))

    assert await fetch_status(attendee_client, order) == "cancelled"


async def test_guest_is_told_of_the_cancellation(attendee_client, inbox, order):
    await cancel_seat(attendee_client, order, seat_index=1)

    *_, message = await inbox.fetch_messages(GUEST["email"])
    assert message["Subject"].endswith("was cancelled")


async def test_refund_needs_a_deadline(db, attendee_client):
    order = await buy_tickets(attendee_client, await create_ticket_type(db))

    response = await cancel_seat(attendee_client, order)

    assert response.json()["code"] == "refund_unavailable"


async def test_refund_is_refused_after_the_deadline(attendee_client, order, advance_clock):
    advance_clock(days=21)

    response = await cancel_seat(attendee_client, order)

    assert response.json()["code"] == "deadline_passed"


async def test_user_registers_again_after_a_free_cancellation(db, attendee_client):
    ticket_type = await create_ticket_type(db, price_cents=0, capacity=1)
    await cancel_seat(attendee_client, await create_registration(attendee_client, ticket_type))

    response = await post_registration(attendee_client, ticket_type)

    assert response.status_code == 201


@pytest.mark.parametrize(("minutes", "status"), [(4, "pending"), (5, "succeeded")])
async def test_failed_refund_is_retried_after_five_minutes(
    context, attendee_client, gateway, order, advance_clock, minutes, status
):
    await cancel_seat(attendee_client, order)
    with patch.object(gateway, "refund_payment", side_effect=ConnectionError):
        await send_refunds(context)
    advance_clock(minutes=minutes)

    await send_refunds(context)

    assert await fetch_refund_statuses(attendee_client, order) == [status]


async def test_receipt_file_shows_the_total_and_the_refund(attendee_client, order):
    await cancel_seat(attendee_client, order)

    response = await attendee_client.get(f"/payments/{order['paymentRef']}/receipt.html")

    assert "$498.00" in response.text
    assert "Refund pending" in response.text


async def test_receipt_of_another_user_is_not_found(member_client, order):
    response = await member_client.get(f"/payments/{order['paymentRef']}/receipt")

    assert response.status_code == 404


async def test_new_holder_cannot_refund_a_transferred_seat(
    attendee_client, member, member_client, order
):
    recipient = {"name": member.name, "email": member.email}
    await attendee_client.post(f"/tickets/{order['tickets'][0]['id']}/transfer", json=recipient)

    response = await cancel_seat(member_client, order)

    assert response.json()["code"] == "refund_unavailable"


async def test_card_refund_cannot_be_marked_returned(db, attendee_client, staff_client, order):
    await cancel_seat(attendee_client, order)
    refund_id = await db.scalar(select(Refund.id))

    response = await staff_client.post(f"/staff/refunds/{refund_id}/return")

    assert response.status_code == 422
