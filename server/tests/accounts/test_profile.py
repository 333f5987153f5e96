import pytest

from tests.support.factories import create_membership
from tests.support.images import create_image_bytes


async def upload_photo(client):
    response = await client.post("/me/photo", files={"file": ("me.jpg", create_image_bytes())})
    return response.raise_for_status().json()["photoUrl"]


async def test_saving_the_profile_completes_setup(unverified_client):
    response = await unverified_client.put("/me", json={"name": "Inês Duarte"})

    assert response.json()["needsProfileSetup"] is False


async def test_profile_setup_records_the_terms(unverified_client):
    response = await unverified_client.put("/me", json={"name": "Inês", "acceptsTerms": True})

    assert response.json()["hasAcceptedTerms"] is True


async def test_new_account_is_hidden_and_shares_nothing(unverified_client):
    account = (await unverified_client.get("/me")).json()

    assert (account["directoryVisible"], account["sharesContactDetails"]) == (False, False)


@pytest.mark.parametrize(("change", "expected"), [({}, "Keel Bank"), ({"company": " "}, None)])
async def test_omitted_field_is_kept_and_blank_one_is_cleared(user_client, change, expected):
    await user_client.put("/me", json={"name": "Inês", "company": "Keel Bank"})

    response = await user_client.put("/me", json={"name": "Inês"} | change)

    assert response.json()["company"] == expected


async def test_profile_update_changes_neither_role_nor_email(user, user_client):
    body = {"name": "Inês", "role": "staff", "hasStaffRole": True, "email": "new@example.org"}

    account = (await user_client.put("/me", json=body)).json()

    assert (account["role"], account["email"]) == ("attendee", user.email)


@pytest.mark.parametrize(("length", "expected_status"), [(500, 200), (501, 422)])
async def test_bio_allows_500_code_points(user_client, length, expected_status):
    response = await user_client.put("/me", json={"name": "Inês", "bio": "🎓" * length})

    assert response.status_code == expected_status


async def test_staff_can_also_be_members(db, staff_client, staff_user):
    await create_membership(db, staff_user)

    account = (await staff_client.get("/me")).json()

    assert (account["role"], account["isMember"]) == ("staff", True)


async def test_new_photo_replaces_the_previous_one(user_client):
    previous_url = await upload_photo(user_client)

    photo_url = await upload_photo(user_client)

    assert (await user_client.get(photo_url)).status_code == 200
    assert (await user_client.get(previous_url)).status_code == 404


async def test_removed_photo_is_no_longer_served(user_client):
    photo_url = await upload_photo(user_client)

    await user_client.delete("/me/photo")

    assert (await user_client.get(photo_url)).status_code == 404


async def test_account_takes_two_statements(member_client, record_statements):
    with record_statements() as statements:
        await member_client.get("/me")

    assert len(statements) == 2
