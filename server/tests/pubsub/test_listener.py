import asyncio
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from lapel.pubsub import listener
from lapel.pubsub.service import Topic, publish_event


async def test_only_committed_events_are_delivered(db, settings):
    committed_id = uuid4()

    async with listener.listen_for_events(settings.database_url) as events:
        await publish_event(db, Topic.ACCESS_CHANGED, [uuid4()])
        await db.rollback()
        await publish_event(db, Topic.ACCESS_CHANGED, [committed_id])
        await db.commit()

        assert (await anext(events)).ids == [committed_id]


async def test_unanswered_probe_ends_the_events(monkeypatch):
    monkeypatch.setattr(listener, "PROBE_INTERVAL_SECONDS", 0)
    silent_connection = AsyncMock(**{"execute.side_effect": TimeoutError})

    with pytest.raises(TimeoutError):
        await anext(listener.read_events(silent_connection, asyncio.Queue()))
