import asyncio
from datetime import date
from uuid import uuid4

import pytest

from tests.support.factories import create_membership, create_user
from tests.support.responses import get_item_values


@pytest.fixture
def new_member(tier):
    return {
        "name": "Ines Duarte",
        "email": "ines@example.org",
        "tierId": str(tier.id),
        "expiryDate": "2028-03-15",
    }


@pytest.fixture
async def member_url(attendee, enroll_attendee):
    await enroll_attendee(member_number="004218", expiry_date=date(2027, 9, 1))
    return f"/staff/members/{attendee.id}"


@pytest.fixture
def current_values(tier):
    return {"tierId": str(tier.id), "expiryDate": "2027-09-01", "expectedExpiryDate": "2027-09-01"}


@pytest.mark.parametrize(("sends_invitation", "expected_count"), [(True, 1), (False, 0)])
async def test_invitation_is_optional(
    staff_client, new_member, inbox, sends_invitation, expected_count
):
    await staff_client.post(
        "/staff/members", json=new_member | {"sendsInvitation": sends_invitation}
    )

    assert len(await inbox.fetch_messages("ines@example.org")) == expected_count


async def test_member_number_keeps_leading_zeros(staff_client, new_member):
    response = await staff_client.post("/staff/members", json=new_member | {"memberNumber": "007"})

    assert response.json()["membership"]["memberNumber"] == "007"


async def test_member_number_is_unique(staff_client, member_url, new_member):
    body = new_member | {"memberNumber": "004218"}

    response = await staff_client.post("/staff/members", json=body)

    assert response.json()["fieldErrors"] == {"memberNumber": "Another member has this number."}


async def test_adding_an_existing_account_keeps_its_profile(attendee, staff_client, new_member):
    response = await staff_client.post(
        "/staff/members", json=new_member | {"email": attendee.email}
    )

    assert response.json()["name"] == "Noor Haddad"


async def test_member_cannot_be_added_twice(member, staff_client, new_member):
    response = await staff_client.post("/staff/members", json=new_member | {"email": member.email})

    assert response.json()["code"] == "already_member"


async def test_added_membership_needs_verification(db, create_client, staff_client, new_member):
    user = await create_user(db, email="ines@example.org", is_email_verified=False)

    await staff_client.post("/staff/members", json=new_member)

    response = await (await create_client(user)).get("/me/membership")
    assert response.json()["needsVerification"] is True


async def test_payment_without_an_invoice_needs_verification(
    attendee, enroll_attendee, staff_client, tier, fetch_membership
):
    attendee.is_email_verified = False
    await enroll_attendee(is_pending=True, expiry_date=None)
    body = {"tierId": str(tier.id), "amountCents": 18000, "expectedExpiryDate": None}

    await staff_client.post(f"/staff/members/{attendee.id}/payments", json=body)

    assert (await fetch_membership())["needsVerification"] is True


async def test_edit_keeps_a_bought_membership_usable(
    db, attendee, staff_client, member_url, current_values, fetch_membership
):
    attendee.is_email_verified = False
    await db.commit()
    body = current_values | {"expiryDate": "2028-01-01"}

    await staff_client.put(f"{member_url}/membership", json=body)

    assert (await fetch_membership())["expiryDate"] == "2028-01-01"


async def test_lifetime_grant_is_audited(staff_client, member_url, current_values):
    await staff_client.put(f"{member_url}/membership", json=current_values | {"expiryDate": None})

    response = await staff_client.get("/staff/audit-entries")

    assert get_item_values(response, "summary") == [
        "Changed a membership from Fellow (No. 004218, through Sep 1, 2027)"
        " to Fellow (No. 004218, lifetime)"
    ]


async def test_edit_of_a_stale_copy_is_refused(staff_client, member_url, current_values):
    body = current_values | {"expectedExpiryDate": "2026-09-01"}

    response = await staff_client.put(f"{member_url}/membership", json=body)

    assert response.json()["code"] == "membership_changed"


async def test_ending_a_membership_removes_member_rights(staff_client, attendee_client, member_url):
    await staff_client.delete(f"{member_url}/membership")

    assert (await attendee_client.get("/me")).json()["role"] == "attendee"


async def test_number_of_an_ended_membership_is_not_reused(staff_client, member_url, new_member):
    await staff_client.delete(f"{member_url}/membership")

    response = await staff_client.post("/staff/members", json=new_member)

    assert response.json()["membership"]["memberNumber"] == "004219"


async def test_repeated_recording_extends_the_term_once(
    staff_client, member_url, current_values, fetch_membership
):
    body = current_values | {"amountCents": 15000}

    await asyncio.gather(
        *(staff_client.post(f"{member_url}/payments", json=body) for _ in range(3))
    )

    membership = await fetch_membership()
    assert membership["expiryDate"] == "2028-09-01"
    assert [payment["amountCents"] for payment in membership["payments"]] == [15000]


async def test_granted_role_opens_staff_endpoints(staff_client, attendee_client, member_url):
    await staff_client.put(f"{member_url}/staff-role")

    assert (await attendee_client.get("/staff/members")).status_code == 200


async def test_removed_role_keeps_the_membership(db, staff_client, create_client):
    user = await create_user(db, has_staff_role=True)
    await create_membership(db, user)

    await staff_client.delete(f"/staff/members/{user.id}/staff-role")

    response = await (await create_client(user)).get("/me")
    assert response.json()["role"] == "member"


async def test_last_verified_staff_user_keeps_the_role(db, staff_user, staff_client):
    await create_user(db, has_staff_role=True, is_email_verified=False)

    response = await staff_client.delete(f"/staff/members/{staff_user.id}/staff-role")

    assert response.json()["code"] == "last_staff"


async def test_concurrent_removals_leave_one_staff_user(db, create_client):
    users = [await create_user(db, has_staff_role=True) for _ in range(4)]
    requests = [
        (await create_client(user)).delete(f"/staff/members/{user.id}/staff-role") for user in users
    ]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [204, 204, 204, 422]


async def test_unknown_person_is_not_found(staff_client):
    assert (await staff_client.get(f"/staff/members/{uuid4()}")).status_code == 404


async def test_adding_a_pending_member_activates_the_membership(
    attendee, enroll_attendee, staff_client, new_member, fetch_membership
):
    await enroll_attendee(is_pending=True, expiry_date=None)

    await staff_client.post("/staff/members", json=new_member | {"email": attendee.email})

    assert (await fetch_membership())["status"] == "active"
