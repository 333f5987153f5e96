import csv
import io

import pytest

from lapel.clock import get_current_time
from tests.support.factories import create_connection, create_user, update_organization


async def test_card_url_is_public_page(member, member_client, anonymous_client):
    card = (await member_client.get("/me/card")).json()

    response = await anonymous_client.get(card["url"])

    assert member.email in response.text


async def test_card_page_is_not_indexed(member, anonymous_client):
    response = await anonymous_client.get(f"/cards/{member.card_token}")

    assert '<meta name="robots" content="noindex">' in response.text


async def test_card_page_spells_an_interest_as_the_organization_does(db, anonymous_client):
    await update_organization(db, interest_tags=["ESG"])
    user = await create_user(db, interests=["esg"])

    response = await anonymous_client.get(f"/cards/{user.card_token}")

    assert ">ESG<" in response.text


async def test_card_page_escapes_profile_text(db, anonymous_client):
    user = await create_user(db, name='"><script>', company='"><script>', bio="<script>")

    response = await anonymous_client.get(f"/cards/{user.card_token}")

    assert "<script>" not in response.raise_for_status().text


async def test_user_id_is_not_a_card_token(member, anonymous_client):
    response = await anonymous_client.get(f"/cards/{member.id.hex}")

    assert response.status_code == 404


@pytest.mark.parametrize("suffix", ["", ".vcf"])
async def test_reset_revokes_previous_link(member, member_client, anonymous_client, suffix):
    await member_client.post("/me/card/reset")

    response = await anonymous_client.get(f"/cards/{member.card_token}{suffix}")

    assert response.status_code == 404


async def test_reset_returns_working_link(member_client, anonymous_client):
    card = (await member_client.post("/me/card/reset")).json()

    response = await anonymous_client.get(card["url"])

    assert response.status_code == 200


async def test_card_of_suspended_user_is_not_found(db, anonymous_client):
    user = await create_user(db, suspended_at=get_current_time())

    response = await anonymous_client.get(f"/cards/{user.card_token}")

    assert response.status_code == 404


async def test_vcard_splits_family_name(member, anonymous_client):
    response = await anonymous_client.get(f"/cards/{member.card_token}.vcf")

    assert "\r\nN:Okafor;Amara;;;\r\n" in response.text


@pytest.mark.parametrize("extension", ["vcf", "csv"])
@pytest.mark.parametrize("has_card", [True, False])
async def test_export_has_email_only_after_scan(
    db, member, attendee, member_client, extension, has_card
):
    await create_connection(db, member, attendee, has_card=has_card)

    response = await member_client.get(f"/connections.{extension}")

    assert (attendee.email in response.raise_for_status().text) == has_card


async def test_csv_export_escapes_formulas(db, member, member_client):
    await create_connection(db, member, await create_user(db, name="=1+1"))

    response = await member_client.get("/connections.csv")

    [row] = csv.DictReader(io.StringIO(response.content.decode("utf-8-sig")))
    assert row["Name"] == "'=1+1"
