import pytest

from tests.support.accounts import (
    EMAIL,
    PASSWORD,
    authorize_client,
    read_challenge,
    sign_in,
    verify_code,
    verify_token,
)

NEW_PASSWORD = "a different password"


async def change_password(client, **proof):
    return await client.put("/me/password", json={"newPassword": NEW_PASSWORD} | proof)


async def test_new_password_replaces_the_old_one(user_client):
    await change_password(user_client, currentPassword=PASSWORD)

    assert (await sign_in(user_client, password=NEW_PASSWORD)).status_code == 200
    assert (await sign_in(user_client, password=PASSWORD)).status_code == 401


async def test_wrong_current_password_is_a_field_error(user_client):
    response = await change_password(user_client, currentPassword="wrong password")

    assert (response.status_code, *response.json()["fieldErrors"]) == (422, "currentPassword")


async def test_bearer_token_alone_cannot_set_a_first_password(attendee_client):
    assert (await change_password(attendee_client)).json()["code"] == "identity_unconfirmed"


async def test_change_revokes_only_the_other_sessions(create_client, user, user_client):
    other_client = await create_client(user)

    await change_password(user_client, currentPassword=PASSWORD)

    assert (await other_client.get("/me")).status_code == 401
    assert (await user_client.get("/me")).status_code == 200


async def test_change_revokes_unused_links(anonymous_client, request_challenge, user_client):
    challenge = await request_challenge()

    await change_password(user_client, currentPassword=PASSWORD)

    assert (await verify_token(anonymous_client, challenge.token)).status_code == 422


async def test_change_mails_a_notice(inbox, user_client):
    await change_password(user_client, currentPassword=PASSWORD)

    [message] = await inbox.fetch_messages(EMAIL)
    assert message["Subject"] == "Your password was changed"


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 422)])
async def test_link_replaces_the_old_password_for_15_minutes(
    anonymous_client, request_challenge, user, minutes, expected_status, advance_clock
):
    challenge = await request_challenge()
    client = authorize_client(
        anonymous_client, await verify_token(anonymous_client, challenge.token)
    )
    advance_clock(minutes=minutes)

    response = await change_password(client)

    assert response.status_code == expected_status


async def test_link_confirms_only_its_own_session(anonymous_client, request_challenge, user_client):
    await verify_token(anonymous_client, (await request_challenge()).token)

    assert (await change_password(user_client)).status_code == 422


async def test_confirmation_code_replaces_the_old_password(inbox, user_client):
    await user_client.post("/me/confirmation-code")
    challenge = await read_challenge(inbox)

    assert (await change_password(user_client, verificationCode=challenge.code)).status_code == 200


async def test_confirmation_code_cannot_sign_in(anonymous_client, inbox, user_client):
    await user_client.post("/me/confirmation-code")
    challenge = await read_challenge(inbox)

    assert (await verify_code(anonymous_client, challenge.code)).json()["code"] == "invalid_code"
