"""Stores a message exactly once, and announces typing."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.clock import get_current_time
from lapel.errors import NotFoundError, RateLimitError
from lapel.messaging.access import (
    IS_REQUESTED_MEMBER,
    SEND_RESTRICTION,
    SendRestrictedError,
    get_member,
)
from lapel.messaging.attachments import claim_attachment
from lapel.messaging.models import Conversation, ConversationMember, ConversationType, Message
from lapel.messaging.schemas import MessageRequest, SendRestriction
from lapel.messaging.summaries import count_members
from lapel.pubsub.service import Topic, publish_event

MAX_MESSAGES_PER_MINUTE = 120
MAX_TYPING_ROOM_SIZE = 50

# An advisory lock, because a member import locks the rows of its users for many seconds.
LOCK_SENDER = select(func.pg_advisory_xact_lock(func.uuid_hash(bindparam("user_id", type_=Uuid))))

IS_OWN_MESSAGE = Message.sender_id == bindparam("user_id")
SELECT_DUPLICATE_ID = select(Message.id).where(
    IS_OWN_MESSAGE,
    Message.conversation_id == bindparam("conversation_id"),
    Message.client_message_id == bindparam("client_message_id"),
)
SELECT_RECENT_COUNT = select(func.count()).where(
    IS_OWN_MESSAGE, Message.sent_at > bindparam("window_start")
)
SELECT_PEER_RESTRICTION = select(SEND_RESTRICTION).where(User.id == ConversationMember.peer_id)
SELECT_SEND_STATE = (
    select(
        SELECT_DUPLICATE_ID.label("duplicate_id"),
        SELECT_RECENT_COUNT.label("recent_count"),
        SELECT_PEER_RESTRICTION.label("restriction"),
    )
    .join_from(ConversationMember, Conversation)
    .where(IS_REQUESTED_MEMBER)
)

# The row lock lasts until the commit, so sequence numbers and their events have the same order.
NEW_COUNTERS = (
    update(Conversation)
    .where(Conversation.id == bindparam("conversation_id"))
    .values(
        last_sequence_number=Conversation.last_sequence_number + 1,
        updated_sequence_number=Conversation.updated_sequence_number + 1,
        last_message_at=bindparam("sent_at"),
    )
    .returning(Conversation.last_sequence_number, Conversation.updated_sequence_number)
    .cte()
)
INSERT_MESSAGE = (
    insert(Message)
    .values(
        # SQLAlchemy applies no Python-side defaults to a statement that has an UPDATE in its WITH.
        id=func.gen_random_uuid(),
        deleted=False,
        conversation_id=bindparam("conversation_id"),
        sent_at=bindparam("sent_at"),
        sequence_number=select(NEW_COUNTERS.c.last_sequence_number).scalar_subquery(),
        updated_sequence_number=select(NEW_COUNTERS.c.updated_sequence_number).scalar_subquery(),
    )
    .returning(Message.id)
    # Skips the ORM's bulk insert, which is slower for one row.
    .execution_options(dml_strategy="raw")
)


class SendResult(NamedTuple):
    message_id: UUID
    is_duplicate: bool


async def append_message(
    db: AsyncSession, sender_id: UUID, request: MessageRequest, sent_at: datetime
) -> UUID:
    """Give the message the conversation's next sequence numbers, store it and publish it."""
    parameters = {
        "conversation_id": request.conversation_id,
        "sender_id": sender_id,
        "client_message_id": request.client_message_id,
        "body": request.body,
        "image_id": request.image_id,
        "sent_at": sent_at,
    }
    message_id = (await db.scalars(INSERT_MESSAGE, parameters)).one()
    await publish_event(db, Topic.MESSAGE_CREATED, [message_id])
    return message_id


async def send_message(db: AsyncSession, sender_id: UUID, request: MessageRequest) -> SendResult:
    # Serializes one sender across workers, which makes the duplicate check and the limit exact.
    await db.execute(LOCK_SENDER, {"user_id": sender_id})

    now = get_current_time()
    parameters = {
        "user_id": sender_id,
        "conversation_id": request.conversation_id,
        "client_message_id": request.client_message_id,
        "window_start": now - timedelta(minutes=1),
    }
    state = (await db.execute(SELECT_SEND_STATE, parameters)).one_or_none()
    if state is None:
        raise NotFoundError("conversation")
    if state.duplicate_id:
        return SendResult(state.duplicate_id, is_duplicate=True)
    if state.recent_count >= MAX_MESSAGES_PER_MINUTE:
        message = f"You can send {MAX_MESSAGES_PER_MINUTE} messages a minute. Wait a moment."
        raise RateLimitError("rate_limited", message)
    if state.restriction:
        raise SendRestrictedError(SendRestriction(state.restriction))

    if request.image_id:
        await claim_attachment(db, sender_id, request.image_id)
    return SendResult(await append_message(db, sender_id, request, now), is_duplicate=False)


async def announce_typing(db: AsyncSession, user_id: UUID, conversation_id: UUID) -> None:
    member = await get_member(db, user_id, conversation_id)
    is_room = member.conversation.type == ConversationType.EVENT_ROOM
    if not is_room or await count_members(db, conversation_id) <= MAX_TYPING_ROOM_SIZE:
        await publish_event(db, Topic.USER_TYPING, [conversation_id, user_id])
