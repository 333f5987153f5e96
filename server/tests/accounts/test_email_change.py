import pytest

from lapel.accounts.service import find_user_by_email
from tests.support.accounts import EMAIL, PASSWORD, read_challenge, sign_in, verify_token
from tests.support.factories import create_membership, create_ticket, create_user

NEW_EMAIL = "ines.duarte@example.org"


async def request_change(client, email=NEW_EMAIL):
    return await client.put("/me/pending-email", json={"email": email, "currentPassword": PASSWORD})


async def complete_change(client, token):
    return await client.post("/me/pending-email/verify", json={"token": token})


@pytest.fixture
async def token(inbox, user_client):
    await request_change(user_client)
    return (await read_challenge(inbox, NEW_EMAIL)).token


async def test_change_requires_proof_of_identity(user_client):
    response = await user_client.put("/me/pending-email", json={"email": NEW_EMAIL})

    assert response.json()["code"] == "identity_unconfirmed"


async def test_unverified_new_address_has_no_effect(user_client):
    account = (await request_change(user_client)).json()

    assert (account["email"], account["pendingEmail"]) == (EMAIL, NEW_EMAIL)


async def test_verified_new_address_signs_in(token, user_client):
    await complete_change(user_client, token)

    assert (await sign_in(user_client, NEW_EMAIL)).status_code == 200


async def test_previous_address_gets_a_notice(inbox, token, user_client):
    await complete_change(user_client, token)

    [message] = await inbox.fetch_messages(EMAIL)
    assert message["Subject"] == "Your email address was changed"


async def test_change_claims_tickets_of_the_new_address(attendee, db, token, user, user_client):
    ticket = await create_ticket(db, attendee, holder_user_id=None, holder_email=NEW_EMAIL)

    await complete_change(user_client, token)

    await db.refresh(ticket)
    assert ticket.holder_user_id == user.id


async def test_change_link_cannot_sign_in(anonymous_client, token):
    assert (await verify_token(anonymous_client, token)).status_code == 422


async def test_change_link_is_refused_for_another_account(attendee_client, token):
    assert (await complete_change(attendee_client, token)).status_code == 422


async def test_cancelled_change_cannot_be_completed(token, user_client):
    await user_client.delete("/me/pending-email")

    assert (await complete_change(user_client, token)).status_code == 422


async def test_address_of_another_account_is_refused(attendee, user_client):
    assert (await request_change(user_client, attendee.email)).json()["code"] == "email_taken"


async def test_address_taken_after_the_request_is_refused(db, token, user_client):
    await create_user(db, email=NEW_EMAIL)

    assert (await complete_change(user_client, token)).json()["code"] == "email_taken"


async def test_change_cannot_activate_an_assigned_membership(db, unverified_client):
    await create_membership(db, await find_user_by_email(db, EMAIL), requires_verification=True)

    assert (await request_change(unverified_client)).json()["code"] == "verification_required"


async def test_change_cannot_activate_a_role_assigned_meanwhile(db, inbox, unverified_client):
    await request_change(unverified_client)
    challenge = await read_challenge(inbox, NEW_EMAIL)
    (await find_user_by_email(db, EMAIL)).has_staff_role = True
    await db.commit()

    response = await complete_change(unverified_client, challenge.token)

    assert response.json()["code"] == "verification_required"


async def test_tickets_follow_the_new_address(db, token, user, user_client):
    ticket = await create_ticket(db, user)

    await complete_change(user_client, token)

    await db.refresh(ticket)
    assert ticket.holder_email == NEW_EMAIL
