"""Publishes events to every worker through PostgreSQL's NOTIFY."""

from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "lapel_events"
# NOTIFY payloads are limited to 8,000 bytes.
MAX_IDS_PER_PAYLOAD = 150


class Topic(StrEnum):
    # User ids. A session was revoked, or a ticket, role or block changed.
    ACCESS_CHANGED = "access_changed"
    # Notification ids.
    NOTIFICATION_CREATED = "notification_created"


class PublishedEvent(BaseModel):
    topic: Topic
    ids: Sequence[UUID]


async def publish_event(db: AsyncSession, topic: Topic, ids: Sequence[UUID]) -> None:
    """Deliver `ids` to the listeners of `topic` when the transaction commits."""
    for start in range(0, len(ids), MAX_IDS_PER_PAYLOAD):
        event = PublishedEvent(topic=topic, ids=ids[start : start + MAX_IDS_PER_PAYLOAD])
        await db.execute(select(func.pg_notify(CHANNEL, event.model_dump_json())))
