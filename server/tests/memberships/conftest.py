from datetime import UTC, datetime

import pytest

from tests.support.factories import create_membership, create_tier


@pytest.fixture(autouse=True)
def set_current_time(time_machine):
    """Today is March 15, 2027 in every test of this directory."""
    time_machine.move_to(datetime(2027, 3, 15, 12, tzinfo=UTC))


@pytest.fixture
async def tier(db):
    return await create_tier(db, name="Fellow", price_cents=18000)


@pytest.fixture
def enroll_attendee(db, attendee, tier):
    """Returns an async function that gives `attendee` a membership of `tier`."""
    return lambda **overrides: create_membership(db, attendee, tier, **overrides)


@pytest.fixture
def fetch_membership(attendee_client):
    async def fetch_membership():
        return (await attendee_client.get("/me/membership")).raise_for_status().json()

    return fetch_membership
