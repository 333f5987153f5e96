import asyncio

import pytest

from dev.fake_gateway import TIMEOUT_TOKEN
from lapel.account_deletion.service import delete_account
from lapel.checkout.jobs import reconcile_payments
from tests.support.accounts import PASSWORD
from tests.support.checkout import (
    BUYER_AND_GUEST,
    buy_tickets,
    create_refundable_ticket_type,
    create_registration,
    post_payment,
    wait_until_blocked,
)
from tests.support.factories import create_membership, create_ticket_type, create_user
from tests.support.responses import read_json


@pytest.fixture
async def pending_payment(db, attendee_client):
    hold = await create_registration(attendee_client, await create_ticket_type(db))
    await post_payment(attendee_client, hold, TIMEOUT_TOKEN)


async def test_every_session_ends(create_client, attendee, attendee_client):
    other_device = await create_client(attendee)

    await attendee_client.delete("/me")

    assert (await other_device.get("/me")).status_code == 401


async def test_address_can_sign_up_again(attendee, attendee_client, anonymous_client):
    await attendee_client.delete("/me")

    body = {"email": attendee.email, "password": PASSWORD}
    session = await read_json(anonymous_client.post("/auth/signup", json=body))

    assert session["user"]["id"] != str(attendee.id)


async def test_public_cards_stop_working(db, attendee, attendee_client, anonymous_client):
    membership = await create_membership(db, attendee)
    urls = [f"/cards/{attendee.card_token}", f"/memberships/{membership.verification_token}"]

    await attendee_client.delete("/me")

    assert [(await anonymous_client.get(url)).status_code for url in urls] == [404, 404]


async def test_pending_payment_refuses_deletion(attendee_client, pending_payment):
    response = await attendee_client.delete("/me")

    assert response.json()["code"] == "payment_in_progress"


async def test_resolved_payment_permits_deletion(
    context, attendee_client, pending_payment, advance_clock
):
    advance_clock(minutes=3)
    await reconcile_payments(context)

    assert (await attendee_client.delete("/me")).status_code == 200


async def test_one_of_two_simultaneously_deleted_staff_users_stays(db, create_client, staff_client):
    other_client = await create_client(await create_user(db, has_staff_role=True))

    responses = await asyncio.gather(staff_client.delete("/me"), other_client.delete("/me"))

    assert {response.json().get("code") for response in responses} == {None, "last_staff"}


async def test_unverified_account_cannot_delete_an_assigned_membership(db, create_client):
    user = await create_user(db, is_email_verified=False)
    await create_membership(db, user, requires_verification=True)

    response = await (await create_client(user)).delete("/me")

    assert response.json()["code"] == "verification_required"


async def test_simultaneous_profile_update_does_not_restore_the_name(db, attendee, attendee_client):
    await delete_account(db, attendee, erases_messages=False)
    update = asyncio.create_task(attendee_client.put("/me", json={"name": "Noor"}))

    await wait_until_blocked(db)
    await db.commit()

    assert (await update).status_code == 401


@pytest.mark.parametrize(("days", "is_refunded"), [(19, True), (21, False)])
async def test_preview_lists_only_the_own_seat(
    db, attendee_client, advance_clock, days, is_refunded
):
    await buy_tickets(attendee_client, await create_refundable_ticket_type(db), **BUYER_AND_GUEST)
    advance_clock(days=days)

    preview = await read_json(attendee_client.get("/me/deletion-preview"))

    [seat] = preview["cancelledSeats"]
    assert (seat["paidCents"], seat["isRefunded"]) == (24900, is_refunded)


async def test_preview_explains_a_refusal(attendee_client, pending_payment):
    preview = await read_json(attendee_client.get("/me/deletion-preview"))

    assert "payment is still being processed" in preview["refusalMessage"]


async def test_preview_tells_the_last_staff_user_what_to_do(staff_client):
    preview = await read_json(staff_client.get("/me/deletion-preview"))

    assert preview["refusalMessage"] == "Give someone else the staff role first."
