import asyncio
from collections import Counter

import pytest
from sqlalchemy import update

from lapel.accounts import sign_in as sign_in_service
from lapel.accounts.attempts import IP_ADDRESS_LIMIT, PASSWORD_LIMIT
from lapel.accounts.models import AttemptCounter
from lapel.clock import get_current_time
from tests.support.accounts import EMAIL, PASSWORD, sign_in, verify_token


async def sign_up(client, **overrides):
    return await client.post(
        "/auth/signup", json={"email": EMAIL, "password": PASSWORD} | overrides
    )


async def exhaust_password_attempts(client):
    for _ in range(PASSWORD_LIMIT.max_count):
        await sign_in(client, password="wrong password")


async def test_sign_up_creates_an_attendee_whatever_role_it_requests(anonymous_client):
    response = await sign_up(anonymous_client, role="staff")

    assert response.json()["user"]["role"] == "attendee"


@pytest.mark.parametrize(("body", "expected"), [({}, False), ({"acceptsTerms": True}, True)])
async def test_sign_up_records_whether_the_terms_were_accepted(anonymous_client, body, expected):
    response = await sign_up(anonymous_client, **body)

    assert response.json()["user"]["hasAcceptedTerms"] is expected


async def test_sign_up_refuses_an_existing_address_in_any_letter_case(anonymous_client, user):
    response = await sign_up(anonymous_client, email=EMAIL.upper())

    assert response.json()["code"] == "email_taken"


async def test_parallel_sign_ups_create_one_account(anonymous_client):
    responses = await asyncio.gather(*[sign_up(anonymous_client) for _ in range(5)])

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 4}


async def test_sign_in_trims_and_lowercases_the_address(anonymous_client, user):
    response = await sign_in(anonymous_client, email=f"  {EMAIL.upper()} ")

    assert response.json()["user"]["id"] == str(user.id)


async def test_wrong_password_and_unknown_address_get_the_same_response(anonymous_client, user):
    known = await sign_in(anonymous_client, password="wrong password")
    unknown = await sign_in(anonymous_client, email="nobody@example.org")

    assert (known.status_code, known.json()) == (401, unknown.json())


async def test_last_character_of_a_long_password_counts(anonymous_client):
    (await sign_up(anonymous_client, password="é" * 255 + "a")).raise_for_status()

    response = await sign_in(anonymous_client, password="é" * 255 + "b")

    assert response.status_code == 401


async def test_suspended_user_cannot_sign_in(anonymous_client, db, user):
    user.suspended_at = get_current_time()
    await db.commit()

    response = await sign_in(anonymous_client)

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


async def test_password_cleared_during_hashing_starts_no_session(
    anonymous_client, db, monkeypatch, user
):
    async def clear_password_and_approve(password, password_hash):
        user.password_hash = None
        await db.commit()
        return True

    monkeypatch.setattr(sign_in_service, "verify_password", clear_password_and_approve)

    assert (await sign_in(anonymous_client)).status_code == 401


async def test_hashing_holds_no_connection(anonymous_client, context, monkeypatch, user):
    connection_counts = []

    async def record_connection_count(password, password_hash):
        connection_counts.append(context.engine.pool.checkedout())
        return True

    monkeypatch.setattr(sign_in_service, "verify_password", record_connection_count)

    await sign_in(anonymous_client)

    assert connection_counts == [0]


async def test_correct_password_is_refused_past_the_limit(anonymous_client, user):
    await exhaust_password_attempts(anonymous_client)

    assert (await sign_in(anonymous_client)).status_code == 429


async def test_password_limit_ends_after_15_minutes(anonymous_client, user, advance_clock):
    await exhaust_password_attempts(anonymous_client)
    advance_clock(minutes=15)

    response = await sign_in(anonymous_client)

    assert response.status_code == 200


async def test_link_works_past_the_password_limit(anonymous_client, request_challenge, user):
    await exhaust_password_attempts(anonymous_client)
    challenge = await request_challenge()

    assert (await verify_token(anonymous_client, challenge.token)).status_code == 200


async def test_parallel_guesses_do_not_exceed_the_limit(anonymous_client, user):
    guesses = [sign_in(anonymous_client, password=f"guess {index}") for index in range(15)]

    responses = await asyncio.gather(*guesses)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 5}


async def test_parallel_correct_passwords_are_not_limited(anonymous_client, user):
    responses = await asyncio.gather(*[sign_in(anonymous_client) for _ in range(15)])

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(
    ("attempt_count", "expected_status"), [(2_000 * 5, 200), (IP_ADDRESS_LIMIT.max_count, 429)]
)
async def test_ip_address_limit_admits_a_venue(
    anonymous_client, db, user, attempt_count, expected_status
):
    await sign_in(anonymous_client)
    await db.execute(update(AttemptCounter).values(attempt_count=attempt_count))
    await db.commit()

    assert (await sign_in(anonymous_client)).status_code == expected_status
