import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from dev.fake_gateway import TIMEOUT_TOKEN
from lapel.checkout import gateway_calls
from lapel.checkout.jobs import reconcile_payments, send_refunds
from tests.support.checkout import (
    create_registration,
    fetch_status,
    post_payment,
    read_charges,
    read_refunds,
    suspend_payment,
)
from tests.support.factories import create_ticket_type


@pytest.fixture
async def hold(db, attendee_client):
    return await create_registration(attendee_client, await create_ticket_type(db))


async def test_unresponsive_gateway_times_out(attendee_client, gateway, hold, monkeypatch):
    monkeypatch.setattr(gateway_calls, "GATEWAY_TIMEOUT", timedelta(milliseconds=10))

    async with suspend_payment(gateway, post_payment(attendee_client, hold)) as payment_task:
        response = await payment_task

    assert (response.status_code, response.json()["code"]) == (503, "payment_pending")


async def test_unknown_outcome_blocks_a_second_charge(attendee_client, gateway, hold):
    await post_payment(attendee_client, hold, TIMEOUT_TOKEN)

    response = await post_payment(attendee_client, hold)

    assert response.json()["code"] == "payment_in_progress"
    assert read_charges(gateway) == [24900]


async def test_parallel_jobs_confirm_a_timed_out_charge_once(
    context, attendee, attendee_client, inbox, hold, advance_clock
):
    await post_payment(attendee_client, hold, TIMEOUT_TOKEN)
    advance_clock(minutes=20)

    await asyncio.gather(reconcile_payments(context), reconcile_payments(context))

    assert await fetch_status(attendee_client, hold) == "confirmed"
    assert len(await inbox.fetch_messages(attendee.email)) == 1


async def test_payment_can_be_retried_after_a_crash_before_the_charge(
    context, attendee_client, gateway, hold, advance_clock
):
    async with suspend_payment(gateway, post_payment(attendee_client, hold)) as payment_task:
        payment_task.cancel()
    advance_clock(minutes=3)
    await reconcile_payments(context)

    response = await post_payment(attendee_client, hold)

    assert (response.json()["status"], read_charges(gateway)) == ("confirmed", [24900])


async def test_job_skips_a_payment_whose_gateway_call_is_in_flight(
    context, attendee_client, gateway, hold, advance_clock
):
    async with suspend_payment(gateway, post_payment(attendee_client, hold)):
        advance_clock(seconds=30)
        await reconcile_payments(context)

    assert await fetch_status(attendee_client, hold) == "confirmed"


async def test_charge_that_succeeds_after_being_marked_failed_is_refunded(
    context, attendee_client, gateway, hold, advance_clock
):
    async with suspend_payment(gateway, post_payment(attendee_client, hold)):
        advance_clock(minutes=3)
        await reconcile_payments(context)

    await send_refunds(context)

    assert read_refunds(gateway) == read_charges(gateway) == [24900]


async def test_payment_stays_pending_during_a_gateway_outage(
    context, attendee_client, gateway, hold, advance_clock
):
    await post_payment(attendee_client, hold, TIMEOUT_TOKEN)
    gateway.get_payment_status = AsyncMock(side_effect=ConnectionError)
    advance_clock(minutes=3)

    await reconcile_payments(context)

    response = await attendee_client.get(f"/registrations/{hold['id']}")
    assert response.json()["isPaymentPending"]


async def test_staff_cannot_cancel_an_order_with_a_pending_payment(
    attendee_client, staff_client, hold
):
    await post_payment(attendee_client, hold, TIMEOUT_TOKEN)

    response = await staff_client.post(f"/staff/registrations/{hold['id']}/cancellation", json={})

    assert response.status_code == 422
