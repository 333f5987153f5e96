import pytest

from tests.support.checkout import create_registration
from tests.support.factories import create_ticket_type


@pytest.fixture
async def hold(db, attendee_client):
    return await create_registration(attendee_client, await create_ticket_type(db))
