from datetime import date

import pytest

from lapel.clock import get_current_time
from lapel.memberships.models import Benefit
from tests.support.factories import save_row, update_organization


async def test_non_member_receives_a_null_status(fetch_membership):
    assert await fetch_membership() == {"status": None, "needsVerification": False, "payments": []}


async def test_card_carries_its_boundary_dates(enroll_attendee, fetch_membership):
    await enroll_attendee(member_number="004218", expiry_date=date(2027, 4, 4))

    membership = await fetch_membership()

    expected_fields = {
        "memberNumber": "004218",
        "tier": "Fellow",
        "status": "active",
        "renewalStartDate": "2027-02-03",
        "expiryDate": "2027-04-04",
        "graceEndDate": "2027-05-04",
        "nextExpiryDate": "2028-04-04",
        "timezone": "UTC",
    }
    assert membership.items() >= expected_fields.items()


async def test_status_uses_the_organization_time_zone(db, enroll_attendee, fetch_membership):
    await enroll_attendee(expiry_date=date(2027, 3, 15))

    await update_organization(db, timezone="Pacific/Kiritimati")

    assert (await fetch_membership())["status"] == "grace"


async def test_lifetime_membership_is_active(enroll_attendee, fetch_membership):
    await enroll_attendee(expiry_date=None)

    membership = await fetch_membership()

    assert (membership["status"], membership["nextExpiryDate"]) == ("active", None)


async def test_benefits_keep_their_order(db, tier, enroll_attendee, fetch_membership):
    await enroll_attendee()
    await save_row(db, Benefit(tier_id=tier.id, position=1, title="Journal"))
    await save_row(db, Benefit(tier_id=tier.id, position=0, title="Lounges"))

    membership = await fetch_membership()

    assert [benefit["title"] for benefit in membership["benefits"]] == ["Lounges", "Journal"]


async def test_assigned_membership_is_hidden_until_verification(
    attendee, enroll_attendee, fetch_membership
):
    attendee.is_email_verified = False
    await enroll_attendee(requires_verification=True)

    assert await fetch_membership() == {"status": None, "needsVerification": True, "payments": []}


@pytest.mark.parametrize(
    ("expiry_date", "expected_label"),
    [
        (date(2027, 3, 15), "Active"),
        (date(2027, 2, 13), "Grace period"),
        (date(2027, 2, 12), "Expired"),
    ],
)
async def test_verification_page_shows_name_tier_and_status(
    enroll_attendee, fetch_membership, anonymous_client, expiry_date, expected_label
):
    await enroll_attendee(expiry_date=expiry_date)

    response = await anonymous_client.get((await fetch_membership())["verificationUrl"])

    assert all(text in response.text for text in ["Noor Haddad", "Fellow", expected_label])


async def test_verification_page_is_noindex(enroll_attendee, fetch_membership, anonymous_client):
    await enroll_attendee()

    response = await anonymous_client.get((await fetch_membership())["verificationUrl"])

    assert '<meta name="robots" content="noindex">' in response.text


async def test_suspended_member_fails_verification(attendee, enroll_attendee, anonymous_client):
    attendee.suspended_at = get_current_time()
    membership = await enroll_attendee()

    response = await anonymous_client.get(f"/memberships/{membership.verification_token}")

    assert response.status_code == 404


async def test_business_card_token_fails_verification(attendee, enroll_attendee, anonymous_client):
    await enroll_attendee()

    response = await anonymous_client.get(f"/memberships/{attendee.card_token}")

    assert response.status_code == 404


async def test_assigned_membership_of_an_unverified_address_fails_verification(
    attendee, enroll_attendee, anonymous_client
):
    attendee.is_email_verified = False
    membership = await enroll_attendee(requires_verification=True)

    response = await anonymous_client.get(f"/memberships/{membership.verification_token}")

    assert response.status_code == 404
