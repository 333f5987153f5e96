import pytest
from sqlalchemy import func, select

from lapel.accounts.jobs import delete_expired_auth_rows
from lapel.accounts.models import AttemptCounter, AuthSession, EmailChallenge
from lapel.accounts.sessions import encode_bearer_token
from lapel.clock import get_current_time


async def test_sign_out_revokes_only_its_session(create_client, user, user_client):
    other_client = await create_client(user)

    await user_client.post("/auth/logout")

    assert (await user_client.get("/me")).status_code == 401
    assert (await other_client.get("/me")).status_code == 200


async def test_session_id_signs_out_without_the_token(anonymous_client, user_client):
    session_id = (await user_client.get("/me")).json()["sessionId"]

    await anonymous_client.post("/auth/logout", json={"sessionId": session_id})

    assert (await user_client.get("/me")).status_code == 401


async def test_sign_out_is_idempotent(user_client):
    await user_client.post("/auth/logout")

    assert (await user_client.post("/auth/logout")).status_code == 204


async def test_sign_out_everywhere_revokes_every_session(create_client, user, user_client):
    other_client = await create_client(user)

    await user_client.post("/auth/logout-everywhere")

    assert (await user_client.get("/me")).status_code == 401
    assert (await other_client.get("/me")).status_code == 401


async def test_token_signed_with_another_key_is_refused(user_client):
    session_id = (await user_client.get("/me")).json()["sessionId"]
    token = encode_bearer_token("another key of at least 32 characters", session_id)

    response = await user_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_token_of_a_suspended_user_is_refused(db, user, user_client):
    user.suspended_at = get_current_time()
    await db.commit()

    assert (await user_client.get("/me")).status_code == 401


async def test_session_expires_after_90_days_without_use(user_client, advance_clock):
    advance_clock(days=90, minutes=1)

    assert (await user_client.get("/me")).status_code == 401


async def test_use_extends_the_session(user_client, advance_clock):
    advance_clock(days=89)

    await user_client.get("/me")
    advance_clock(days=89)

    assert (await user_client.get("/me")).status_code == 200


@pytest.mark.parametrize("model", [AttemptCounter, AuthSession, EmailChallenge])
@pytest.mark.parametrize(("days", "expects_rows"), [(0, True), (91, False)])
async def test_job_deletes_only_expired_rows(
    context, db, unverified_client, model, days, expects_rows, advance_clock
):
    advance_clock(days=days)

    await delete_expired_auth_rows(context)

    assert bool(await db.scalar(select(func.count()).select_from(model))) is expects_rows
