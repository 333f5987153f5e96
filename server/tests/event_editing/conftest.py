from datetime import UTC, datetime

import pytest

from tests.support.factories import create_event


@pytest.fixture
async def event(db):
    """9:00 AM to 5:00 PM in New York, before daylight saving time begins."""
    return await create_event(db, starts_at=datetime(2090, 2, 1, 14, tzinfo=UTC))


@pytest.fixture
def event_body():
    """The request body that leaves the fixture `event` unchanged."""
    return {
        "title": "Annual Summit",
        "description": "",
        "startsAt": "2090-02-01T09:00:00-05:00",
        "endsAt": "2090-02-01T17:00:00-05:00",
        "timezone": "America/New_York",
        "venueName": "Harbor Convention Center",
        "venueAddress": "200 Pier Avenue",
        "tags": [],
    }
