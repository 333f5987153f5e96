import pytest

from tests.support.factories import create_event, create_ticket


@pytest.fixture
async def event(db):
    return await create_event(db)


@pytest.fixture
async def ticket(db, attendee, event):
    return await create_ticket(db, attendee, event)
