import asyncio
from datetime import timedelta

import pytest
from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from dev.fake_gateway import DECLINED_TOKEN, TIMEOUT_TOKEN
from lapel.checkout.jobs import reconcile_payments
from lapel.clock import get_current_time
from lapel.memberships.models import Membership
from tests.support.checkout import pay_dues, read_charges
from tests.support.factories import create_membership
from tests.support.smtp import get_text

YEAR = relativedelta(years=1)


@pytest.fixture(autouse=True)
async def expiry_date(db, attendee):
    expiry_date = get_current_time().date() + timedelta(days=20)
    await create_membership(db, attendee, expiry_date=expiry_date)
    return expiry_date


async def test_simultaneous_renewals_extend_the_term_once(
    db, attendee_client, gateway, expiry_date
):
    await asyncio.gather(*(pay_dues(attendee_client) for _ in range(4)))

    assert await db.scalar(select(Membership.expiry_date)) == expiry_date + YEAR
    assert read_charges(gateway) == [18000]


async def test_declined_renewal_changes_nothing(db, attendee_client, expiry_date):
    response = await pay_dues(attendee_client, payment_token=DECLINED_TOKEN)

    assert response.status_code == 402
    assert await db.scalar(select(Membership.expiry_date)) == expiry_date


async def test_job_completes_a_timed_out_renewal(
    db, context, attendee_client, expiry_date, advance_clock
):
    await pay_dues(attendee_client, payment_token=TIMEOUT_TOKEN)
    advance_clock(minutes=3)

    await reconcile_payments(context)

    assert await db.scalar(select(Membership.expiry_date)) == expiry_date + YEAR


async def test_receipt_is_mailed(attendee, attendee_client, inbox):
    await pay_dues(attendee_client)

    [message] = await inbox.fetch_messages(attendee.email)
    assert "$180.00" in get_text(message)


async def test_membership_cannot_be_ended_during_its_payment(
    attendee, attendee_client, staff_client
):
    await pay_dues(attendee_client, payment_token=TIMEOUT_TOKEN)

    response = await staff_client.delete(f"/staff/members/{attendee.id}/membership")

    assert response.status_code == 422
