from datetime import UTC, datetime

import pytest

from tests.support.factories import create_event


@pytest.fixture
async def event(db):
    """March 18 and 19, 2041, in New York, which is then four hours behind UTC."""
    return await create_event(
        db,
        starts_at=datetime(2041, 3, 18, 12, tzinfo=UTC),
        ends_at=datetime(2041, 3, 19, 22, tzinfo=UTC),
    )
