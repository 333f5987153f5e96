import asyncio
from datetime import date

import pytest

from dev.fake_gateway import APPROVED_TOKEN, DECLINED_TOKEN
from lapel.account_deletion.service import delete_account
from lapel.memberships.member_numbers import allocate_member_numbers
from lapel.memberships.terms import confirm_term, prepare_term
from tests.support.checkout import pay_dues, wait_until_blocked
from tests.support.factories import create_tier, create_user


@pytest.mark.parametrize(
    ("expiry_date", "expected_expiry_date"),
    [
        pytest.param(date(2027, 5, 14), "2028-05-14", id="60 days before expiry"),
        pytest.param(date(2027, 3, 1), "2028-03-15", id="grace"),
        pytest.param(date(2024, 6, 1), "2028-03-15", id="expired"),
    ],
)
async def test_renewal_adds_a_year(
    enroll_attendee, attendee_client, expiry_date, expected_expiry_date
):
    await enroll_attendee(expiry_date=expiry_date)

    response = await pay_dues(attendee_client)

    assert response.json()["expiryDate"] == expected_expiry_date


@pytest.mark.parametrize("expiry_date", [date(2027, 5, 15), None], ids=["61 days", "lifetime"])
async def test_renewal_is_refused_before_it_opens(enroll_attendee, attendee_client, expiry_date):
    await enroll_attendee(expiry_date=expiry_date)

    response = await pay_dues(attendee_client)

    assert (response.status_code, response.json()["code"]) == (422, "renewal_not_open")


async def test_declined_renewal_changes_nothing(
    db, enroll_attendee, attendee_client, fetch_membership
):
    await enroll_attendee(expiry_date=date(2027, 4, 4))
    expected_membership = await fetch_membership()

    await pay_dues(attendee_client, await create_tier(db), DECLINED_TOKEN)

    assert await fetch_membership() == expected_membership


async def test_concurrent_renewals_extend_the_term_once(
    enroll_attendee, attendee_client, fetch_membership
):
    await enroll_attendee(expiry_date=date(2027, 4, 4))

    await asyncio.gather(*(pay_dues(attendee_client) for _ in range(8)))

    membership = await fetch_membership()
    assert (membership["expiryDate"], len(membership["payments"])) == ("2028-04-04", 1)


async def test_changed_price_is_not_charged(enroll_attendee, attendee_client):
    await enroll_attendee(expiry_date=date(2027, 4, 4))
    body = {"paymentToken": APPROVED_TOKEN, "expectedAmountCents": 17000}

    response = await attendee_client.post("/me/membership/payments", json=body)

    assert (response.status_code, response.json().get("code")) == (422, "price_changed")


async def test_account_that_is_being_deleted_cannot_join(db, tier, attendee, attendee_client):
    await delete_account(db, attendee, erases_messages=False)
    request = asyncio.create_task(pay_dues(attendee_client, tier))
    await wait_until_blocked(db)

    await db.commit()

    assert (await request).status_code == 401


async def test_term_is_confirmed_once(db, attendee, enroll_attendee):
    membership = await enroll_attendee(expiry_date=date(2027, 4, 4))
    term = await prepare_term(db, attendee, None)

    await confirm_term(db, term.id)
    await confirm_term(db, term.id)

    assert membership.expiry_date == date(2028, 4, 4)


async def test_renewal_can_change_the_tier(db, enroll_attendee, attendee_client):
    await enroll_attendee(expiry_date=date(2027, 4, 4))
    other_tier = await create_tier(db, name="Retired", price_cents=4000)

    membership = (await pay_dues(attendee_client, other_tier)).json()

    assert (membership["tier"], membership["payments"][0]["amountCents"]) == ("Retired", 4000)


async def test_unverified_user_has_member_rights_after_paying(db, tier, create_client):
    client = await create_client(await create_user(db, is_email_verified=False))

    await pay_dues(client, tier)

    assert (await client.get("/me")).json()["role"] == "member"


async def test_unverified_user_cannot_renew_an_assigned_membership(
    attendee, enroll_attendee, attendee_client
):
    attendee.is_email_verified = False
    await enroll_attendee(expiry_date=date(2027, 4, 4), requires_verification=True)

    response = await pay_dues(attendee_client)

    assert response.json()["code"] == "verification_required"


async def test_membership_is_pending_until_paid(tier, attendee_client, fetch_membership):
    await pay_dues(attendee_client, tier, DECLINED_TOKEN)

    assert (await fetch_membership())["status"] == "pending"


async def test_joining_requires_a_tier(attendee_client):
    response = await pay_dues(attendee_client)

    assert response.json()["code"] == "tier_required"


async def test_unpriced_tier_cannot_be_bought(db, attendee_client):
    response = await pay_dues(attendee_client, await create_tier(db, price_cents=None))

    assert response.json()["code"] == "tier_not_for_sale"


async def test_free_tier_needs_no_payment(db, attendee_client):
    body = {"tierId": str((await create_tier(db, price_cents=0)).id)}

    response = await attendee_client.post("/me/membership/free-terms", json=body)

    assert response.json()["expiryDate"] == "2028-03-15"


async def test_priced_tier_cannot_start_as_a_free_term(tier, attendee_client):
    body = {"tierId": str(tier.id)}

    response = await attendee_client.post("/me/membership/free-terms", json=body)

    assert response.json()["code"] == "payment_required"


async def test_concurrent_joins_receive_distinct_numbers(db, tier, create_client):
    clients = [await create_client(await create_user(db)) for _ in range(3)]

    responses = await asyncio.gather(*(pay_dues(client, tier) for client in clients))

    member_numbers = sorted(response.json()["memberNumber"] for response in responses)
    assert member_numbers == ["000001", "000002", "000003"]


async def test_allocated_numbers_follow_the_highest_stored_one(db, enroll_attendee):
    await enroll_attendee(member_number="04218")

    assert await allocate_member_numbers(db, 2) == ["004219", "004220"]


async def test_allocated_numbers_follow_reserved_ones(db):
    assert await allocate_member_numbers(db, 1, ["A-9", "000070"]) == ["000071"]
