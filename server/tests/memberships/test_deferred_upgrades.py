from datetime import date

import pytest

from lapel.clock import get_current_time
from tests.support.accounts import read_challenge, verify_token
from tests.support.checkout import pay_dues
from tests.support.factories import create_membership, create_tier, create_user
from tests.support.imports import EMAIL, get_counts, import_members
from tests.support.responses import read_json

PURCHASE = {"tier": "Student", "expiryDate": "2040-01-31", "status": "active"}
UPGRADE = {"tier": "Patron", "expiryDate": "2042-04-30"}


@pytest.fixture
async def buyer(db):
    return await create_user(db, email=EMAIL, is_email_verified=False)


@pytest.fixture
async def membership(db, buyer):
    tier = await create_tier(db, name="Student")
    return await create_membership(db, buyer, tier, expiry_date=date(2040, 1, 31))


@pytest.fixture
async def buyer_client(create_client, buyer, membership):
    return await create_client(buyer)


async def verify_address(client, inbox):
    await read_json(client.post("/me/verification-mail"))
    await read_json(verify_token(client, (await read_challenge(inbox, EMAIL)).token))


async def edit_membership(staff_client, membership, **changes):
    expiry_date = str(membership.expiry_date)
    body = {
        "tierId": str(membership.tier_id),
        "expiryDate": expiry_date,
        "expectedExpiryDate": expiry_date,
    }
    url = f"/staff/members/{membership.user_id}/membership"
    await read_json(staff_client.put(url, json=body | changes))


async def test_unverified_buyer_keeps_only_the_purchase(buyer_client, staff_client):
    await import_members(staff_client, UPGRADE)

    assert (await read_json(buyer_client.get("/me/membership"))).items() >= PURCHASE.items()


@pytest.mark.parametrize(("cell", "expected_date"), [("2042-04-30", "2042-04-30"), ("Never", None)])
async def test_verification_applies_the_upgrade(
    buyer_client, inbox, staff_client, cell, expected_date
):
    await import_members(staff_client, UPGRADE | {"expiryDate": cell})

    await verify_address(buyer_client, inbox)

    detail = await read_json(buyer_client.get("/me/membership"))
    assert (detail["tier"], detail["expiryDate"]) == ("Patron", expected_date)


async def test_revised_file_replaces_the_upgrade(buyer_client, inbox, staff_client):
    await import_members(staff_client, UPGRADE)
    await import_members(staff_client, UPGRADE | {"tier": "Fellow"})

    await verify_address(buyer_client, inbox)

    assert (await read_json(buyer_client.get("/me/membership")))["tier"] == "Fellow"


async def test_upgrade_does_not_shorten_a_later_renewal(
    buyer_client, db, inbox, membership, staff_client
):
    await import_members(staff_client, UPGRADE)
    membership.expiry_date = date(2043, 1, 31)
    await db.commit()

    await verify_address(buyer_client, inbox)

    assert (await read_json(buyer_client.get("/me/membership")))["expiryDate"] == "2043-01-31"


async def test_buyer_is_not_charged_for_a_year_that_the_upgrade_covers(
    buyer_client, db, membership, staff_client
):
    membership.expiry_date = get_current_time().date()
    await db.commit()
    await import_members(staff_client, UPGRADE)

    response = await pay_dues(buyer_client)

    assert (response.status_code, response.json().get("code")) == (403, "verification_required")


async def test_recorded_payment_extends_the_upgrade(buyer_client, inbox, membership, staff_client):
    await import_members(staff_client, UPGRADE)
    body = {
        "tierId": str(membership.tier_id),
        "amountCents": 18000,
        "expectedExpiryDate": PURCHASE["expiryDate"],
    }
    await read_json(staff_client.post(f"/staff/members/{membership.user_id}/payments", json=body))
    # Delivers the receipt, so that the verification mail is the latest one.
    await inbox.fetch_messages(EMAIL)

    await verify_address(buyer_client, inbox)

    assert (await read_json(buyer_client.get("/me/membership")))["expiryDate"] == "2043-04-30"


async def test_tier_that_staff_set_later_replaces_the_imported_tier(
    buyer_client, db, inbox, membership, staff_client
):
    tier = await create_tier(db, name="Fellow")
    await import_members(staff_client, UPGRADE)
    await edit_membership(staff_client, membership, tierId=str(tier.id))

    await verify_address(buyer_client, inbox)

    detail = await read_json(buyer_client.get("/me/membership"))
    assert (detail["tier"], detail["expiryDate"]) == ("Fellow", UPGRADE["expiryDate"])


async def test_expiry_date_that_staff_set_later_replaces_the_imported_date(
    buyer_client, inbox, membership, staff_client
):
    await import_members(staff_client, UPGRADE)
    await edit_membership(staff_client, membership, expiryDate="2041-06-30")

    await verify_address(buyer_client, inbox)

    detail = await read_json(buyer_client.get("/me/membership"))
    assert (detail["tier"], detail["expiryDate"]) == (UPGRADE["tier"], "2041-06-30")


async def test_repeated_import_changes_nothing(membership, staff_client):
    await import_members(staff_client, UPGRADE)

    assert get_counts(await import_members(staff_client, UPGRADE)) == (0, 0, 1)


async def test_unverified_buyer_cannot_delete_the_upgrade(buyer_client, staff_client):
    await import_members(staff_client, UPGRADE)

    assert (await buyer_client.delete("/me")).json()["code"] == "verification_required"
