import asyncio
from datetime import timedelta
from uuid import UUID

import pytest

from dev.fake_gateway import DECLINED_TOKEN
from lapel.checkout.purchases import describe_registration
from lapel.clock import get_current_time
from lapel.payments.models import PaymentMethod
from lapel.payments.service import create_pending_payment
from lapel.registrations.expiry import release_expired_seats
from lapel.registrations.jobs import release_expired_holds
from lapel.registrations.locking import lock_registration
from lapel.registrations.ticket_codes import format_ticket_code
from tests.support.checkout import (
    BUYER_AND_GUEST,
    GUEST,
    create_registration,
    fetch_sold_count,
    fetch_status,
    post_payment,
    post_registration,
    read_charges,
    suspend_payment,
    wait_until_blocked,
)
from tests.support.factories import create_event, create_ticket_type
from tests.support.smtp import get_text


@pytest.fixture
async def ticket_type(db):
    return await create_ticket_type(db, price_cents=24900, capacity=2)


@pytest.fixture
async def hold(attendee_client, ticket_type):
    return await create_registration(attendee_client, ticket_type, **BUYER_AND_GUEST)


def count_images(message):
    return sum(part.get_content_type() == "image/png" for part in message.walk())


async def test_approved_payment_confirms_every_seat(attendee_client, gateway, hold):
    response = await post_payment(attendee_client, hold)

    assert [ticket["status"] for ticket in response.json()["tickets"]] == ["confirmed"] * 2
    assert read_charges(gateway) == [49800]


async def test_declined_payment_keeps_the_hold(attendee_client, hold):
    response = await post_payment(attendee_client, hold, DECLINED_TOKEN)

    assert response.status_code == 402
    assert await fetch_status(attendee_client, hold) == "pending_payment"


async def test_retry_after_a_decline_pays_the_same_registration(attendee_client, hold):
    await post_payment(attendee_client, hold, DECLINED_TOKEN)

    await post_payment(attendee_client, hold)

    assert await fetch_status(attendee_client, hold) == "confirmed"


async def test_charge_uses_the_price_at_registration(
    db, attendee_client, gateway, ticket_type, hold
):
    ticket_type.price_cents = 99900
    await db.commit()

    await post_payment(attendee_client, hold)

    assert read_charges(gateway) == [49800]


async def test_repeated_payment_succeeds_without_a_charge(attendee_client, gateway, hold):
    await post_payment(attendee_client, hold)

    response = await post_payment(attendee_client, hold)

    assert response.json()["status"] == "confirmed"
    assert read_charges(gateway) == [49800]


async def test_four_simultaneous_payments_charge_once(attendee_client, gateway, hold):
    responses = await asyncio.gather(*(post_payment(attendee_client, hold) for _ in range(4)))

    assert {response.status_code for response in responses} <= {200, 422}
    assert read_charges(gateway) == [49800]


async def test_expired_hold_is_never_charged(attendee_client, gateway, hold, advance_clock):
    advance_clock(minutes=15)

    response = await post_payment(attendee_client, hold)

    assert response.json()["code"] == "hold_expired"
    assert read_charges(gateway) == []


async def test_hold_is_not_released_during_its_payment(
    context, attendee_client, member_client, gateway, ticket_type, hold, advance_clock
):
    async with suspend_payment(gateway, post_payment(attendee_client, hold)):
        advance_clock(minutes=15)
        await release_expired_holds(context)
        competing_response = await post_registration(member_client, ticket_type)

    assert competing_response.status_code == 409
    assert await fetch_status(attendee_client, hold) == "confirmed"


async def test_hold_cannot_be_cancelled_during_its_payment(attendee_client, gateway, hold):
    async with suspend_payment(gateway, post_payment(attendee_client, hold)):
        response = await attendee_client.delete(f"/registrations/{hold['id']}")

    assert response.json()["code"] == "payment_in_progress"


async def test_gateway_call_holds_no_database_connection(context, attendee_client, gateway, hold):
    async with suspend_payment(gateway, post_payment(attendee_client, hold)):
        assert context.engine.pool.checkedout() == 0


async def test_release_that_waits_for_a_starting_payment_keeps_the_seats(
    db, context, ticket_type, hold, advance_clock
):
    registration = await lock_registration(db, UUID(hold["id"]))
    await create_pending_payment(db, describe_registration(registration), PaymentMethod.CARD)
    advance_clock(minutes=15)
    release_task = asyncio.create_task(release_expired_holds(context))
    await wait_until_blocked(db)

    await asyncio.gather(db.commit(), release_task)

    assert await fetch_sold_count(db, ticket_type) == 2


async def test_payment_that_waits_for_a_release_is_not_charged(
    db, attendee_client, gateway, ticket_type, hold, advance_clock
):
    advance_clock(minutes=15)
    await release_expired_seats(db, ticket_type.event_id)
    # The worker that takes the payment has a slower clock.
    advance_clock(minutes=-1)
    payment_task = asyncio.create_task(post_payment(attendee_client, hold))
    await wait_until_blocked(db)

    await asyncio.gather(db.commit(), payment_task)

    assert read_charges(gateway) == []


@pytest.mark.parametrize("gateway", [None])
async def test_nothing_is_approved_without_a_gateway(attendee_client, hold):
    response = await post_payment(attendee_client, hold)

    assert response.json()["code"] == "cards_unavailable"


async def test_buyer_is_mailed_the_receipt_and_every_code(attendee, attendee_client, inbox, hold):
    await post_payment(attendee_client, hold)

    [message] = await inbox.fetch_messages(attendee.email)
    assert "$498.00" in get_text(message)
    assert count_images(message) == 2


async def test_guest_is_mailed_only_their_own_code(attendee_client, inbox, hold):
    await post_payment(attendee_client, hold)

    [message] = await inbox.fetch_messages(GUEST["email"])
    assert format_ticket_code(hold["tickets"][1]["ticketCode"]) in get_text(message)
    assert count_images(message) == 1


async def test_hold_is_not_charged_after_the_event_ends(db, attendee_client, advance_clock):
    now = get_current_time()
    event = await create_event(db, starts_at=now, ends_at=now + timedelta(minutes=5))
    hold = await create_registration(attendee_client, await create_ticket_type(db, event))
    advance_clock(minutes=5)

    response = await post_payment(attendee_client, hold)

    assert response.json()["code"] == "registration_closed"
