import asyncio
from collections import Counter

import pytest
from sqlalchemy import select

from lapel.accounts.attempts import MAIL_LIMIT
from lapel.accounts.invitations import send_invitation
from lapel.accounts.models import EmailChallenge
from lapel.clock import get_current_time
from tests.support.accounts import EMAIL, read_challenge, verify_code, verify_token
from tests.support.factories import create_user


@pytest.fixture
async def invitation_token(db, inbox):
    invitee = await create_user(db, email=EMAIL, is_claimed=False, is_email_verified=False)
    await send_invitation(db, invitee)
    await db.commit()
    return (await read_challenge(inbox)).token


async def submit_wrong_codes(client, challenge, attempt_count):
    await asyncio.gather(*[verify_code(client, challenge.wrong_code) for _ in range(attempt_count)])


async def test_link_request_answers_the_same_for_every_address(anonymous_client, user):
    known = await anonymous_client.post("/auth/link", json={"email": EMAIL})
    unknown = await anonymous_client.post("/auth/link", json={"email": "nobody@example.org"})

    assert (known.status_code, known.content) == (202, unknown.content)


async def test_link_is_sent_without_the_mail_job(anonymous_client, inbox, smtp_server):
    await anonymous_client.post("/auth/link", json={"email": EMAIL})

    assert [message["To"] for message in smtp_server.messages] == [EMAIL]


async def test_link_signs_in_to_the_existing_account(anonymous_client, request_challenge, user):
    challenge = await request_challenge()

    response = await verify_token(anonymous_client, challenge.token)

    assert response.json()["user"]["id"] == str(user.id)


async def test_code_creates_the_account_of_an_unknown_address(anonymous_client, request_challenge):
    challenge = await request_challenge()

    account = (await verify_code(anonymous_client, challenge.code)).json()["user"]

    assert (account["email"], account["needsProfileSetup"]) == (EMAIL, True)


async def test_token_and_code_are_stored_as_hashes(db, request_challenge):
    challenge = await request_challenge()

    row = await db.scalar(select(EmailChallenge))

    assert {row.token_hash, row.code_hash}.isdisjoint({challenge.token, challenge.code})


async def test_link_works_once_under_parallel_use(anonymous_client, request_challenge):
    challenge = await request_challenge()

    responses = await asyncio.gather(
        *[verify_token(anonymous_client, challenge.token) for _ in range(5)]
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 4}


async def test_using_the_code_consumes_the_link(anonymous_client, request_challenge, user):
    challenge = await request_challenge()

    await verify_code(anonymous_client, challenge.code)

    assert (await verify_token(anonymous_client, challenge.token)).status_code == 422


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 422)])
async def test_link_lasts_15_minutes(
    anonymous_client, request_challenge, minutes, expected_status, advance_clock
):
    challenge = await request_challenge()
    advance_clock(minutes=minutes)

    response = await verify_token(anonymous_client, challenge.token)

    assert response.status_code == expected_status


async def test_new_request_keeps_the_earlier_code_valid(anonymous_client, request_challenge):
    first_challenge = await request_challenge()

    await request_challenge()

    assert (await verify_code(anonymous_client, first_challenge.code)).status_code == 200


async def test_code_is_bound_to_its_address(anonymous_client, request_challenge, user):
    challenge = await request_challenge("other@example.org")

    assert (await verify_code(anonymous_client, challenge.code, EMAIL)).status_code == 422


async def test_address_without_a_code_is_refused(anonymous_client, request_challenge):
    await request_challenge()

    assert (await verify_code(anonymous_client, None)).status_code == 422


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_5_attempts(
    anonymous_client, request_challenge, wrong_count, expected_status
):
    challenge = await request_challenge()

    await submit_wrong_codes(anonymous_client, challenge, wrong_count)

    assert (await verify_code(anonymous_client, challenge.code)).status_code == expected_status


async def test_wrong_codes_leave_the_link_valid(anonymous_client, request_challenge):
    challenge = await request_challenge()

    await submit_wrong_codes(anonymous_client, challenge, 20)

    assert (await verify_token(anonymous_client, challenge.token)).status_code == 200


async def test_new_mail_does_not_reset_the_daily_code_limit(anonymous_client, request_challenge):
    await submit_wrong_codes(anonymous_client, await request_challenge(), 20)

    challenge = await request_challenge()

    assert (await verify_code(anonymous_client, challenge.code)).status_code == 429


async def test_link_requests_are_limited_per_address(anonymous_client, request_challenge):
    for _ in range(MAIL_LIMIT.max_count):
        await request_challenge()

    response = await anonymous_client.post("/auth/link", json={"email": EMAIL})

    assert response.status_code == 429


async def test_suspended_user_cannot_use_a_link(anonymous_client, db, request_challenge, user):
    user.suspended_at = get_current_time()
    await db.commit()
    challenge = await request_challenge()

    assert (await verify_token(anonymous_client, challenge.token)).status_code == 403


async def test_landing_page_links_to_the_app(anonymous_client, request_challenge):
    challenge = await request_challenge()

    response = await anonymous_client.get(f"/auth/link/{challenge.token}")

    assert f'href="lapel://auth/link/{challenge.token}"' in response.text


async def test_landing_page_and_preview_consume_nothing(anonymous_client, request_challenge):
    challenge = await request_challenge()

    await anonymous_client.get(f"/auth/link/{challenge.token}")
    await anonymous_client.post("/auth/link/preview", json={"token": challenge.token})

    assert (await verify_token(anonymous_client, challenge.token)).status_code == 200


async def test_landing_page_of_an_unknown_link_is_404(anonymous_client):
    assert (await anonymous_client.get("/auth/link/unknown")).status_code == 404


@pytest.mark.parametrize(("days", "expected_status"), [(6, 200), (7, 422)])
async def test_invitation_lasts_7_days(
    anonymous_client, invitation_token, days, expected_status, advance_clock
):
    advance_clock(days=days)

    response = await verify_token(anonymous_client, invitation_token)

    assert response.status_code == expected_status


async def test_claiming_the_account_ends_its_invitation(
    anonymous_client, invitation_token, request_challenge
):
    await verify_token(anonymous_client, (await request_challenge()).token)

    assert (await verify_token(anonymous_client, invitation_token)).status_code == 422


async def test_parallel_links_create_one_account(anonymous_client, request_challenge):
    tokens = [(await request_challenge()).token for _ in range(3)]

    responses = await asyncio.gather(*[verify_token(anonymous_client, token) for token in tokens])

    assert len({response.json()["user"]["id"] for response in responses}) == 1
