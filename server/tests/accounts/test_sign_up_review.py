"""`earlier_client` signed up with `EMAIL`, and `owner_client` then verified it elsewhere."""

import asyncio

import pytest
from sqlalchemy import exists, select

from dev.fake_gateway import APPROVED_TOKEN
from lapel.accounts.service import find_user_by_email
from lapel.checkout.staff_actions import cancel_tickets_as_staff
from lapel.metadata import metadata
from lapel.notifications.models import DeviceToken
from lapel.registrations.locking import lock_registration
from tests.support.account_history import Person, create_account_history
from tests.support.accounts import EMAIL, authorize_client, verify_token
from tests.support.checkout import pay_dues, suspend_payment, wait_until_blocked
from tests.support.factories import create_event, create_ticket, create_tier
from tests.support.messaging_factories import create_group, create_message, create_room
from tests.support.responses import get_item_values, read_json

EARLIER_PROFILE = {"name": "Earlier name", "directoryVisible": True, "sharesContactDetails": True}
OWNER_PROFILE = {"name": "Inês Duarte", "phone": "+1 202 555 0188", "sharesContactDetails": True}


@pytest.fixture
async def earlier_client(db, member_client, unverified_client):
    """An unverified member with both opt-ins, whose card `member_client` has scanned."""
    dues = {"paymentToken": APPROVED_TOKEN, "tierId": str((await create_tier(db)).id)}
    await read_json(unverified_client.put("/me", json=EARLIER_PROFILE))
    await read_json(unverified_client.post("/me/membership/payments", json=dues))
    card = await read_json(unverified_client.get("/me/card"))
    await read_json(member_client.post("/connections", json={"cardToken": card["cardToken"]}))
    return unverified_client


@pytest.fixture
async def earlier_user(db, earlier_client):
    return await find_user_by_email(db, EMAIL)


@pytest.fixture
def verify_elsewhere(create_client, inbox, request_challenge):
    async def verify_elsewhere(email=EMAIL):
        # A queued receipt would otherwise arrive after the link.
        await inbox.fetch_messages(email)
        client = await create_client()
        challenge = await request_challenge(email)
        return authorize_client(client, await verify_token(client, challenge.token))

    return verify_elsewhere


@pytest.fixture
async def owner_client(earlier_client, verify_elsewhere):
    return await verify_elsewhere()


async def reject_sign_up(client):
    """Switch `client` to the new account, and return that."""
    response = await client.post("/me/sign-up/rejection")
    authorize_client(client, response)
    return response.json()["user"]


async def fetch_contact(client):
    [contact] = get_item_values(await client.get("/connections"), "contact")
    return contact


async def test_verification_elsewhere_starts_a_review(owner_client):
    assert (await read_json(owner_client.get("/me")))["needsSignUpReview"] is True


async def test_verification_on_the_same_device_needs_no_review(
    request_challenge, unverified_client
):
    session = await read_json(verify_token(unverified_client, (await request_challenge()).token))

    assert session["user"]["needsSignUpReview"] is False


async def test_account_that_a_link_creates_needs_no_review(verify_elsewhere):
    client = await verify_elsewhere()

    assert (await read_json(client.get("/me")))["needsSignUpReview"] is False


async def test_review_hides_the_details_from_an_earlier_scanner(member_client, owner_client):
    assert (await fetch_contact(member_client))["email"] is None


async def test_review_hides_the_directory_entry(member_client, owner_client):
    assert get_item_values(await member_client.get("/directory"), "name") == []


async def test_review_replaces_the_membership_link(
    anonymous_client, earlier_client, verify_elsewhere
):
    membership = await read_json(earlier_client.get("/me/membership"))

    await verify_elsewhere()

    assert (await anonymous_client.get(membership["verificationUrl"])).status_code == 404


async def test_review_removes_the_earlier_device(db, earlier_client, verify_elsewhere):
    await read_json(earlier_client.post("/devices", json={"token": "earlier", "platform": "ios"}))

    await verify_elsewhere()

    assert (await db.scalars(select(DeviceToken))).all() == []


async def test_confirmation_restores_the_profile(owner_client):
    account = await read_json(owner_client.post("/me/sign-up/confirmation"))

    assert account.items() >= (EARLIER_PROFILE | {"needsSignUpReview": False}).items()


async def test_confirmation_restores_scanned_cards(member_client, owner_client):
    await read_json(owner_client.post("/me/sign-up/confirmation"))
    await read_json(owner_client.put("/me", json=OWNER_PROFILE | {"sharesContactDetails": False}))

    assert (await fetch_contact(member_client))["email"] == EMAIL


async def test_confirmed_account_cannot_be_rejected(owner_client):
    await read_json(owner_client.post("/me/sign-up/confirmation"))

    response = await owner_client.post("/me/sign-up/rejection")

    assert response.json()["code"] == "sign_up_confirmed"


async def test_rejection_leaves_an_earlier_scanner_with_a_deleted_user(member_client, owner_client):
    await reject_sign_up(owner_client)
    await read_json(owner_client.put("/me", json=OWNER_PROFILE))

    expected = {"name": "Deleted user", "email": None, "phone": None}
    assert (await fetch_contact(member_client)).items() >= expected.items()


async def test_rejection_hides_the_profile_from_earlier_conversations(
    attendee, db, earlier_user, member, member_client, verify_elsewhere
):
    await create_group(db, earlier_user, [member, attendee])
    await create_message(db, await create_room(db, [earlier_user, member]), earlier_user)

    account = await reject_sign_up(await verify_elsewhere())

    assert (await member_client.get(f"/profiles/{account['id']}")).status_code == 404


async def test_rejection_leaves_attendee_lists(
    db, earlier_user, member, member_client, verify_elsewhere
):
    event = await create_event(db)
    await create_ticket(db, earlier_user, event, is_listed=True)
    await create_ticket(db, member, event)

    await reject_sign_up(await verify_elsewhere())

    assert get_item_values(await member_client.get(f"/events/{event.id}/attendees"), "id") == []


async def test_rejection_starts_an_empty_profile(owner_client):
    account = await reject_sign_up(owner_client)

    expected = {"email": EMAIL, "name": "", "needsProfileSetup": True, "needsSignUpReview": False}
    assert account.items() >= expected.items()


async def test_rejection_keeps_an_assigned_staff_role(db, earlier_user, verify_elsewhere):
    earlier_user.has_staff_role = True
    await db.commit()

    assert (await reject_sign_up(await verify_elsewhere()))["role"] == "staff"


async def test_rejection_is_refused_while_a_payment_is_pending(
    db, gateway, unverified_client, verify_elsewhere
):
    async with suspend_payment(gateway, pay_dues(unverified_client, await create_tier(db))) as task:
        client = await verify_elsewhere()
        response = await client.post("/me/sign-up/rejection")
    (await task).raise_for_status()

    assert response.json()["code"] == "payment_in_progress"


async def test_rejection_does_not_deadlock_with_a_ticket_cancellation(
    db, earlier_user, owner_client, staff_user
):
    ticket = await create_ticket(db, earlier_user)
    await lock_registration(db, ticket.registration_id)

    rejection = asyncio.create_task(owner_client.post("/me/sign-up/rejection"))
    await wait_until_blocked(db)
    await cancel_tickets_as_staff(db, staff_user, ticket.registration_id)
    await db.commit()

    assert (await rejection).status_code == 200


async def test_rejection_transfers_the_purchases_and_nothing_else(
    create_client, db, member, member_client, verify_elsewhere
):
    person = await create_account_history(db, create_client, Person(member, member_client))
    person.user.is_email_verified = False
    await db.commit()

    account = await reject_sign_up(await verify_elsewhere(person.user.email))

    table_names = {
        table.name
        for table in metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "users.id"
        and await db.scalar(select(exists().where(foreign_key.parent == account["id"])))
    }
    assert table_names == {
        *["memberships", "membership_terms", "registrations", "tickets", "waitlist_entries"],
        *["payments", "audit_entries", "auth_sessions"],
    }
