from tests.support.factories import create_tier
from tests.support.responses import get_item_values

TIER_BODY = {"name": "Student", "priceCents": 4500, "currency": "USD"}


async def test_created_tier_is_for_sale(staff_client, attendee_client):
    await staff_client.post("/staff/tiers", json=TIER_BODY)

    response = await attendee_client.get("/tiers")

    assert get_item_values(response, "name") == ["Student"]


async def test_offer_names_the_next_expiry_date(tier, attendee_client):
    response = await attendee_client.get("/tiers")

    assert get_item_values(response, "nextExpiryDate") == ["2028-03-15"]


async def test_offer_ignores_a_membership_that_awaits_verification(
    attendee, attendee_client, enroll_attendee
):
    attendee.is_email_verified = False
    await enroll_attendee(requires_verification=True)

    response = await attendee_client.get("/tiers")

    assert get_item_values(response, "nextExpiryDate") == ["2028-03-15"]


async def test_unpriced_tier_is_listed_only_for_staff(db, staff_client):
    await create_tier(db, name="Honorary", price_cents=None)

    assert get_item_values(await staff_client.get("/tiers"), "name") == []
    assert get_item_values(await staff_client.get("/staff/tiers"), "name") == ["Honorary"]


async def test_tier_name_is_unique_in_any_letter_case(tier, staff_client):
    response = await staff_client.post("/staff/tiers", json=TIER_BODY | {"name": "FELLOW"})

    assert response.json()["fieldErrors"] == {"name": "Another tier has this name."}


async def test_update_replaces_the_benefits(tier, staff_client):
    url = f"/staff/tiers/{tier.id}"
    await staff_client.put(url, json=TIER_BODY | {"benefits": [{"title": "Journal"}]})

    await staff_client.put(url, json=TIER_BODY | {"benefits": [{"title": "Lounges"}]})

    [benefits] = get_item_values(await staff_client.get("/staff/tiers"), "benefits")
    assert [benefit["title"] for benefit in benefits] == ["Lounges"]


async def test_price_change_is_audited(tier, staff_client):
    await staff_client.put(f"/staff/tiers/{tier.id}", json=TIER_BODY | {"name": "Fellow"})

    response = await staff_client.get("/staff/audit-entries")

    assert get_item_values(response, "summary") == [
        "Changed the tier Fellow ($180.00) to Fellow ($45.00)"
    ]


async def test_unused_tier_can_be_deleted(tier, staff_client):
    await staff_client.delete(f"/staff/tiers/{tier.id}")

    assert get_item_values(await staff_client.get("/staff/tiers"), "id") == []


async def test_tier_with_members_cannot_be_deleted(tier, enroll_attendee, staff_client):
    await enroll_attendee()

    response = await staff_client.delete(f"/staff/tiers/{tier.id}")

    assert response.json()["code"] == "tier_in_use"


async def test_tier_list_takes_four_statements(db, tier, attendee_client, record_statements):
    await create_tier(db)

    with record_statements() as statements:
        await attendee_client.get("/tiers")

    assert len(statements) == 4


async def test_staff_tier_list_takes_two_statements(db, tier, staff_client, record_statements):
    await create_tier(db)

    with record_statements() as statements:
        await staff_client.get("/staff/tiers")

    assert len(statements) == 2
