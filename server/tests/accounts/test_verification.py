import pytest

from lapel.accounts.service import find_user_by_email
from tests.support.accounts import EMAIL, read_challenge, sign_in, verify_token
from tests.support.factories import create_membership, create_ticket, create_user


@pytest.fixture
async def token(inbox, unverified_client):
    return (await read_challenge(inbox)).token


@pytest.fixture
async def unverified_user(db, unverified_client):
    return await find_user_by_email(db, EMAIL)


async def test_verification_with_the_bearer_token_keeps_the_session(token, unverified_client):
    await verify_token(unverified_client, token)

    assert (await unverified_client.get("/me")).json()["isEmailVerified"] is True


async def test_verification_with_the_bearer_token_keeps_the_password(token, unverified_client):
    await verify_token(unverified_client, token)

    assert (await sign_in(unverified_client)).status_code == 200


async def test_first_verification_elsewhere_clears_the_password(anonymous_client, token):
    await verify_token(anonymous_client, token)

    assert (await sign_in(anonymous_client)).status_code == 401


async def test_first_verification_with_another_accounts_token_revokes_the_sessions(
    attendee_client, token, unverified_client
):
    await verify_token(attendee_client, token)

    assert (await unverified_client.get("/me")).status_code == 401


async def test_first_verification_elsewhere_clears_the_pending_email(
    anonymous_client, db, token, unverified_user
):
    unverified_user.pending_email = "other@example.org"
    await db.commit()

    response = await verify_token(anonymous_client, token)

    assert response.json()["user"]["pendingEmail"] is None


async def test_first_verification_elsewhere_resets_the_card_link(
    anonymous_client, token, unverified_client
):
    card = (await unverified_client.get("/me/card")).json()

    await verify_token(anonymous_client, token)

    assert (await anonymous_client.get(card["url"])).status_code == 404


async def test_later_link_keeps_the_password(anonymous_client, request_challenge, user):
    await verify_token(anonymous_client, (await request_challenge()).token)

    assert (await sign_in(anonymous_client)).status_code == 200


async def test_staff_role_counts_after_verification(db, token, unverified_client, unverified_user):
    unverified_user.has_staff_role = True
    await db.commit()

    role_before = (await unverified_client.get("/me")).json()["role"]
    role_after = (await verify_token(unverified_client, token)).json()["user"]["role"]

    assert (role_before, role_after) == ("attendee", "staff")


@pytest.mark.parametrize(("is_assigned", "expected_role"), [(True, "attendee"), (False, "member")])
async def test_only_an_assigned_membership_needs_verification(
    db, unverified_client, unverified_user, is_assigned, expected_role
):
    await create_membership(db, unverified_user, requires_verification=is_assigned)

    assert (await unverified_client.get("/me")).json()["role"] == expected_role


async def test_verification_claims_assigned_tickets(
    attendee, db, token, unverified_client, unverified_user
):
    ticket = await create_ticket(db, attendee, holder_user_id=None, holder_email=EMAIL)

    await verify_token(unverified_client, token)

    await db.refresh(ticket)
    assert ticket.holder_user_id == unverified_user.id


async def test_link_claims_an_imported_account(anonymous_client, db, request_challenge):
    imported_user = await create_user(db, email=EMAIL, is_claimed=False, is_email_verified=False)
    await create_membership(db, imported_user, requires_verification=True)

    response = await verify_token(anonymous_client, (await request_challenge()).token)

    expected = {"role": "member", "needsProfileSetup": True, "directoryVisible": False}
    assert response.json()["user"].items() >= expected.items()


async def test_verification_mail_can_be_sent_again(inbox, unverified_client):
    await unverified_client.post("/me/verification-mail")

    assert len(await inbox.fetch_messages(EMAIL)) == 2
