import asyncio

import pytest
from sqlalchemy import select

from lapel.accounts.sessions import revoke_sessions
from lapel.notifications.models import DeviceToken


async def register_device(client, token="phone-token"):
    return await client.post("/devices", json={"token": token, "platform": "ios"})


async def list_tokens(db, user):
    return sorted(await db.scalars(select(DeviceToken.token).filter_by(user_id=user.id)))


async def test_each_session_has_its_own_token(db, member, create_client):
    await register_device(await create_client(member), "phone-token")
    await register_device(await create_client(member), "tablet-token")

    assert await list_tokens(db, member) == ["phone-token", "tablet-token"]


async def test_token_belongs_to_its_latest_user_only(
    db, member, attendee, member_client, attendee_client
):
    await register_device(member_client)

    await register_device(attendee_client)

    assert await list_tokens(db, member) == []
    assert await list_tokens(db, attendee) == ["phone-token"]


async def test_rotated_token_replaces_the_previous_one(db, member, member_client):
    await register_device(member_client, "old-token")

    await register_device(member_client, "new-token")

    assert await list_tokens(db, member) == ["new-token"]


async def test_revoking_the_session_deletes_its_token(db, member, member_client):
    await register_device(member_client)

    await revoke_sessions(db, member.id)

    assert await list_tokens(db, member) == []


async def test_concurrent_registrations_of_one_session_succeed(member_client):
    responses = await asyncio.gather(
        *(register_device(member_client, f"token-{index}") for index in range(4))
    )

    assert {response.status_code for response in responses} == {204}


@pytest.mark.parametrize("token", ["", "x" * 513, "a\x00b"], ids=["empty", "long", "nul"])
async def test_invalid_token_is_refused(member_client, token):
    response = await register_device(member_client, token)

    assert response.status_code == 422


async def test_registration_requires_sign_in(anonymous_client):
    response = await register_device(anonymous_client)

    assert response.status_code == 401
