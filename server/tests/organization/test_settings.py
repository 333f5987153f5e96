import pytest
from sqlalchemy import select

from lapel.audit.models import AuditEntry
from lapel.schemas import TIME_ZONE_NAMES
from tests.support.factories import update_organization


async def test_saved_name_is_public(staff_client, anonymous_client):
    await staff_client.patch("/staff/organization", json={"name": "Guild of Actuaries"})

    response = await anonymous_client.get("/organization")
    assert response.json()["name"] == "Guild of Actuaries"


async def test_interest_tags_keep_their_first_spelling(staff_client):
    body = {"interestTags": ["ESG", "Risk", "esg"]}

    response = await staff_client.patch("/staff/organization", json=body)

    assert response.json()["interestTags"] == ["ESG", "Risk"]


async def test_omitted_field_keeps_its_value(db, staff_client):
    await update_organization(db, timezone="Europe/Oslo")

    response = await staff_client.patch("/staff/organization", json={"currency": "NOK"})

    assert response.json()["timezone"] == "Europe/Oslo"


async def test_blank_payment_instructions_turn_invoices_off(db, staff_client):
    await update_organization(db, payment_instructions="Pay by bank transfer.")

    await staff_client.patch("/staff/organization", json={"paymentInstructions": " "})

    assert (await staff_client.get("/organization")).json()["acceptsInvoices"] is False


async def test_changed_payment_instructions_are_audited(db, staff_client, staff_user):
    await staff_client.patch("/staff/organization", json={"paymentInstructions": "IBAN NO93"})

    assert await db.scalar(select(AuditEntry.actor_id)) == staff_user.id


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("termsUrl", "ftp://example.org/terms"),
        ("privacyUrl", "example.org/privacy"),
        ("supportEmail", "office"),
        ("currency", "Dollars"),
        ("name", None),
    ],
)
async def test_invalid_setting_is_reported_at_its_field(staff_client, field_name, value):
    response = await staff_client.patch("/staff/organization", json={field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_member_cannot_change_settings(member_client):
    response = await member_client.patch("/staff/organization", json={"name": "Guild"})

    assert response.status_code == 403


async def test_every_offered_time_zone_is_valid(staff_client):
    response = await staff_client.get("/staff/regional-options")

    zone_names = {option["value"] for option in response.json()["timeZones"]}
    assert {"UTC", "Europe/Oslo"} <= zone_names <= TIME_ZONE_NAMES


async def test_only_current_currencies_are_offered(staff_client):
    response = await staff_client.get("/staff/regional-options")

    codes = {option["value"] for option in response.json()["currencies"]}
    assert codes & {"EUR", "DEM"} == {"EUR"}


async def test_time_zone_unknown_to_postgresql_is_refused(staff_client, monkeypatch):
    monkeypatch.setattr("lapel.schemas.TIME_ZONE_NAMES", {"Europe/Newtown"})

    response = await staff_client.patch("/staff/organization", json={"timezone": "Europe/Newtown"})

    assert response.status_code == 422
