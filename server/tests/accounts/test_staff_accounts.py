import asyncio

import pytest
from typer.testing import CliRunner

from lapel.accounts import commands
from lapel.accounts.staff_accounts import require_not_last_staff
from lapel.cli import cli
from lapel.clock import get_current_time
from lapel.errors import InvalidInputError
from tests.support.accounts import EMAIL, PASSWORD, sign_in
from tests.support.factories import create_user


@pytest.fixture
def run_create_staff(context, monkeypatch):
    monkeypatch.setattr(commands, "load_settings", lambda: context.settings)
    arguments = ["create-staff", "--email", EMAIL.upper(), "--name", "Inês", "--password-stdin"]

    async def run_create_staff(password):
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, input=f"{password}\n")

    return run_create_staff


async def test_created_staff_user_can_sign_in(anonymous_client, run_create_staff):
    await run_create_staff(PASSWORD)

    assert (await sign_in(anonymous_client)).json()["user"]["role"] == "staff"


async def test_promotion_revokes_existing_sessions(run_create_staff, unverified_client):
    await run_create_staff("a different password")

    assert (await unverified_client.get("/me")).status_code == 401


async def test_promotion_of_an_unverified_account_starts_a_review(
    run_create_staff, unverified_client
):
    await run_create_staff(PASSWORD)

    assert (await sign_in(unverified_client)).json()["user"]["needsSignUpReview"] is True


async def test_short_password_fails_with_the_limit(run_create_staff):
    result = await run_create_staff("short")

    assert result.exit_code == 1
    assert "at least 8 characters" in result.output


@pytest.mark.parametrize(
    "other_values", [{"is_email_verified": False}, {"suspended_at": get_current_time()}]
)
async def test_last_usable_staff_user_cannot_be_removed(db, staff_user, other_values):
    await create_user(db, has_staff_role=True, **other_values)

    with pytest.raises(InvalidInputError):
        await require_not_last_staff(db, staff_user.id)


async def test_one_of_two_staff_users_can_be_removed(db, staff_user):
    await create_user(db, has_staff_role=True)

    await require_not_last_staff(db, staff_user.id)
