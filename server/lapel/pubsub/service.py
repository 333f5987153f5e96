"""Publishes events to every worker through PostgreSQL's NOTIFY."""

from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "lapel_events"
# NOTIFY payloads are limited to 8,000 bytes.
MAX_IDS_PER_PAYLOAD = 150

NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload", type_=Text)))


class Topic(StrEnum):
    # User ids. A session was revoked, or a ticket, role or block changed.
    ACCESS_CHANGED = "access_changed"
    # Notification ids.
    NOTIFICATION_CREATED = "notification_created"
    # Message ids.
    MESSAGE_CREATED = "message_created"
    # Ids of one sender's messages in one conversation.
    MESSAGE_DELETED = "message_deleted"
    # Ids of the users whose conversations changed in name, members or settings.
    CONVERSATIONS_CHANGED = "conversations_changed"
    # The conversation's id, the reader's id and, in a direct conversation, the peer's id.
    CONVERSATION_READ = "conversation_read"
    # The conversation's id and the typing user's id.
    USER_TYPING = "user_typing"


class PublishedEvent(BaseModel):
    topic: Topic
    ids: Sequence[UUID]


async def publish_event(db: AsyncSession, topic: Topic, ids: Sequence[UUID]) -> None:
    """Deliver `ids` to the listeners of `topic` when the transaction commits."""
    for start in range(0, len(ids), MAX_IDS_PER_PAYLOAD):
        event = PublishedEvent(topic=topic, ids=ids[start : start + MAX_IDS_PER_PAYLOAD])
        await db.execute(NOTIFY, {"payload": event.model_dump_json()})
