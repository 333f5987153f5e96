import pytest
from sqlalchemy import select

from lapel.messaging.models import Message
from tests.support.accounts import read_challenge
from tests.support.factories import create_membership, create_user
from tests.support.messaging_factories import create_message, create_room

UNKNOWN_EMAIL = "nobody@example.org"


@pytest.fixture
def request_code(anonymous_client, inbox):
    async def request_code(email):
        await anonymous_client.post("/delete-account", data={"email": email})
        return await read_challenge(inbox, email)

    return request_code


@pytest.fixture
def submit_code(anonymous_client):
    async def submit_code(email, code, **fields):
        form = {"email": email, "verificationCode": code} | fields
        return await anonymous_client.post("/delete-account/confirmation", data=form)

    return submit_code


async def test_response_is_the_same_for_an_unknown_address(anonymous_client, attendee):
    known = await anonymous_client.post("/delete-account", data={"email": attendee.email})
    unknown = await anonymous_client.post("/delete-account", data={"email": UNKNOWN_EMAIL})

    assert known.text.replace(attendee.email, UNKNOWN_EMAIL) == unknown.text


async def test_invalid_address_shows_its_error(anonymous_client):
    response = await anonymous_client.post("/delete-account", data={"email": "a@b"})

    assert "Enter a valid email address.</p>" in response.text


async def test_code_deletes_an_imported_account(db, request_code, submit_code):
    user = await create_user(db, is_claimed=False, is_email_verified=False)
    await create_membership(db, user, requires_verification=True)
    challenge = await request_code(user.email)

    await submit_code(user.email, challenge.code)

    await db.refresh(user)
    assert user.email is None


async def test_checkbox_erases_messages(db, attendee, request_code, submit_code):
    await create_message(db, await create_room(db, [attendee]), attendee)
    challenge = await request_code(attendee.email)

    await submit_code(attendee.email, challenge.code, erasesMessages="true")

    assert await db.scalar(select(Message.body)) == ""


async def test_code_of_another_address_deletes_nothing(
    attendee, attendee_client, request_code, submit_code
):
    challenge = await request_code(UNKNOWN_EMAIL)

    response = await submit_code(attendee.email, challenge.code)

    assert "That code is wrong" in response.text
    assert (await attendee_client.get("/me")).status_code == 200


async def test_last_staff_user_sees_the_refusal(staff_user, request_code, submit_code):
    challenge = await request_code(staff_user.email)

    response = await submit_code(staff_user.email, challenge.code)

    assert "Give someone else the staff role first." in response.text
