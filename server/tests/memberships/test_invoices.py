from datetime import date

import pytest
from sqlalchemy import func, select

from dev.fake_gateway import DECLINED_TOKEN, TIMEOUT_TOKEN
from lapel.checkout.jobs import reconcile_payments
from lapel.payments.models import Payment
from tests.support.factories import create_tier, update_organization
from tests.support.imports import post_members
from tests.support.smtp import get_text

INVOICE_URL = "/me/membership/invoice"
INSTRUCTIONS = "Transfer to account 0042 at Harbor Bank."


@pytest.fixture
async def invoice(db, tier, attendee_client):
    await update_organization(db, payment_instructions=INSTRUCTIONS)
    response = await attendee_client.post(INVOICE_URL, json={"tierId": str(tier.id)})
    return response.raise_for_status().json()["invoice"]


async def test_invoice_requires_payment_instructions(tier, attendee_client):
    response = await attendee_client.post(INVOICE_URL, json={"tierId": str(tier.id)})

    assert response.json()["code"] == "invoice_unavailable"


async def test_invoice_mail_has_reference_and_instructions(invoice, attendee, inbox):
    [message] = await inbox.fetch_messages(attendee.email)

    assert invoice["reference"] in get_text(message)
    assert INSTRUCTIONS in get_text(message)


async def test_invoice_creates_no_payment(db, invoice):
    assert await db.scalar(select(func.count()).select_from(Payment)) == 0


async def test_invoice_does_not_extend_the_membership(db, enroll_attendee, attendee_client):
    await update_organization(db, payment_instructions=INSTRUCTIONS)
    await enroll_attendee(expiry_date=date(2027, 4, 4))

    response = await attendee_client.post(INVOICE_URL, json={})

    assert response.json()["expiryDate"] == "2027-04-04"


async def test_repeated_request_sends_no_second_mail(invoice, attendee, attendee_client, inbox):
    await attendee_client.post(INVOICE_URL, json={})

    assert len(await inbox.fetch_messages(attendee.email)) == 1


async def test_invoice_keeps_its_price(db, invoice, tier, attendee_client):
    tier.price_cents = 25000
    await db.commit()

    response = await attendee_client.post(INVOICE_URL, json={})

    assert response.json()["invoice"] == invoice


async def test_open_invoice_refuses_another_tier(db, invoice, attendee_client):
    other_tier = await create_tier(db)

    response = await attendee_client.post(INVOICE_URL, json={"tierId": str(other_tier.id)})

    assert response.json()["code"] == "invoice_open"


async def test_declined_card_for_another_tier_keeps_the_invoice(
    db, invoice, attendee_client, fetch_membership
):
    body = {"paymentToken": DECLINED_TOKEN, "tierId": str((await create_tier(db)).id)}

    await attendee_client.post("/me/membership/payments", json=body)

    assert (await fetch_membership())["invoice"] == invoice


async def test_cancellation_removes_a_pending_membership(
    invoice, attendee_client, fetch_membership
):
    await attendee_client.delete(INVOICE_URL)

    assert (await fetch_membership())["status"] is None


async def test_staff_cancel_an_invoice(invoice, attendee, staff_client, fetch_membership):
    await staff_client.delete(f"/staff/members/{attendee.id}/invoice")

    assert (await fetch_membership())["status"] is None


async def test_recorded_payment_settles_the_invoice(
    invoice, attendee, staff_client, fetch_membership
):
    body = {"tierId": invoice["tierId"], "amountCents": 18000, "expectedExpiryDate": None}

    await staff_client.post(f"/staff/members/{attendee.id}/payments", json=body)

    membership = await fetch_membership()
    assert (membership["status"], membership["invoice"]) == ("active", None)


async def test_settled_invoice_needs_no_verification(
    db, invoice, attendee, staff_client, fetch_membership
):
    attendee.is_email_verified = False
    await db.commit()
    body = {"tierId": invoice["tierId"], "amountCents": 18000, "expectedExpiryDate": None}

    await staff_client.post(f"/staff/members/{attendee.id}/payments", json=body)

    assert (await fetch_membership())["status"] == "active"


async def test_lifetime_grant_withdraws_the_invoice(
    invoice, attendee, staff_client, fetch_membership
):
    body = {"tierId": invoice["tierId"], "expiryDate": None, "expectedExpiryDate": None}

    await staff_client.put(f"/staff/members/{attendee.id}/membership", json=body)

    assert (await fetch_membership())["invoice"] is None


async def test_imported_lifetime_membership_withdraws_the_invoice(
    invoice, attendee, staff_client, fetch_membership
):
    content = f"email,name,tier,expiry date\n{attendee.email},Noor Haddad,Fellow,Never\n"

    await post_members(staff_client, content.encode())

    assert (await fetch_membership())["invoice"] is None


async def test_lifetime_grant_keeps_the_term_of_a_pending_payment(
    context, invoice, attendee, attendee_client, staff_client, fetch_membership, advance_clock
):
    await attendee_client.post("/me/membership/payments", json={"paymentToken": TIMEOUT_TOKEN})
    body = {"tierId": invoice["tierId"], "expiryDate": None, "expectedExpiryDate": None}
    await staff_client.put(f"/staff/members/{attendee.id}/membership", json=body)
    advance_clock(minutes=2)

    await reconcile_payments(context)

    membership = await fetch_membership()
    assert (membership["payments"][0]["status"], membership["expiryDate"]) == ("succeeded", None)
