import json
from io import BytesIO
from zipfile import ZipFile

import pytest

from lapel.checkout.staff_actions import issue_ticket
from tests.support.account_history import COLLEAGUE_NOTES, PHONE, Person, create_account_history
from tests.support.factories import create_membership, create_ticket_type, create_user


@pytest.fixture
async def person(db, create_client, member, member_client):
    return await create_account_history(db, create_client, Person(member, member_client))


async def download_archive(client):
    return ZipFile(BytesIO((await client.get("/me/data.zip")).raise_for_status().content))


async def download_data(client):
    return json.loads((await download_archive(client)).read("data.json"))


async def test_every_used_feature_has_data(person):
    user_data = await download_data(person.client)

    assert user_data["profile"]["phone"] == PHONE
    assert [name for name, section in user_data.items() if not section] == ["refunds"]


async def test_archive_holds_the_profile_photo_and_each_sent_photo(person):
    archive = await download_archive(person.client)

    assert sum(name.startswith("photos/") for name in archive.namelist()) == 4


async def test_secrets_and_the_data_of_others_are_omitted(person, member):
    text = json.dumps(await download_data(person.client))

    private_values = [person.user.password_hash, member.email, COLLEAGUE_NOTES]
    assert [value for value in private_values if value in text] == []


async def test_new_account_receives_no_rows_of_others(person, attendee_client):
    user_data = await download_data(attendee_client)

    assert [name for name, section in user_data.items() if section] == ["profile", "signIns"]


async def test_assigned_membership_requires_verification(db, create_client):
    user = await create_user(db, is_email_verified=False)
    await create_membership(db, user, requires_verification=True)

    response = await (await create_client(user)).get("/me/data.zip")

    assert response.json()["code"] == "verification_required"


async def test_door_sale_requires_verification(db, create_client, staff_user):
    user = await create_user(db, is_email_verified=False)
    ticket_type = await create_ticket_type(db)
    await issue_ticket(
        db, staff_user, ticket_type.id, name="Ben", email=user.email, is_complimentary=False
    )

    response = await (await create_client(user)).get("/me/data.zip")

    assert response.json()["code"] == "verification_required"
