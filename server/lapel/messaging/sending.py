"""Stores a message exactly once, and announces typing."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.clock import get_current_time
from lapel.errors import RateLimitError
from lapel.messaging.access import get_member, require_reachable_peer
from lapel.messaging.attachments import claim_attachment
from lapel.messaging.models import Conversation, ConversationType, Message
from lapel.messaging.schemas import MessageRequest
from lapel.messaging.summaries import count_members
from lapel.pubsub.service import Topic, publish_event

MAX_MESSAGES_PER_MINUTE = 120
MAX_TYPING_ROOM_SIZE = 50

# An advisory lock, because a member import locks the rows of its users for many seconds.
LOCK_SENDER = select(func.pg_advisory_xact_lock(func.uuid_hash(bindparam("sender_id", type_=Uuid))))
SELECT_EARLIER_SENDS = select(
    select(Message.id)
    .where(
        Message.sender_id == bindparam("sender_id"),
        Message.conversation_id == bindparam("conversation_id"),
        Message.client_message_id == bindparam("client_message_id"),
    )
    .label("duplicate_id"),
    select(func.count())
    .where(Message.sender_id == bindparam("sender_id"), Message.sent_at > bindparam("window_start"))
    .label("recent_count"),
)
# The row lock lasts until the commit, so sequence numbers and their events have the same order.
ADVANCE_COUNTERS = (
    update(Conversation)
    .where(Conversation.id == bindparam("conversation_id"))
    .values(
        last_sequence_number=Conversation.last_sequence_number + 1,
        updated_sequence_number=Conversation.updated_sequence_number + 1,
        last_message_at=bindparam("sent_at"),
    )
    .returning(Conversation.last_sequence_number, Conversation.updated_sequence_number)
    .execution_options(synchronize_session=False)
)
INSERT_MESSAGE = insert(Message).returning(Message.id)


class SendResult(NamedTuple):
    message_id: UUID
    is_duplicate: bool


async def append_message(
    db: AsyncSession, sender_id: UUID, request: MessageRequest, sent_at: datetime
) -> UUID:
    """Give the message the conversation's next sequence numbers, store it and publish it."""
    parameters = {"conversation_id": request.conversation_id, "sent_at": sent_at}
    counters = (await db.execute(ADVANCE_COUNTERS, parameters)).one()
    values = {
        "sender_id": sender_id,
        "client_message_id": request.client_message_id,
        "body": request.body,
        "image_id": request.image_id,
        "sequence_number": counters.last_sequence_number,
        "updated_sequence_number": counters.updated_sequence_number,
    }
    message_id = (await db.scalars(INSERT_MESSAGE, parameters | values)).one()
    await publish_event(db, Topic.MESSAGE_CREATED, [message_id])
    return message_id


async def send_message(db: AsyncSession, sender_id: UUID, request: MessageRequest) -> SendResult:
    # Serializes one sender across workers, which makes the duplicate check and the limit exact.
    await db.execute(LOCK_SENDER, {"sender_id": sender_id})
    member = await get_member(db, sender_id, request.conversation_id)

    now = get_current_time()
    parameters = {
        "sender_id": sender_id,
        "conversation_id": request.conversation_id,
        "client_message_id": request.client_message_id,
        "window_start": now - timedelta(minutes=1),
    }
    duplicate_id, recent_count = (await db.execute(SELECT_EARLIER_SENDS, parameters)).one()
    if duplicate_id:
        return SendResult(duplicate_id, is_duplicate=True)
    if recent_count >= MAX_MESSAGES_PER_MINUTE:
        message = f"You can send {MAX_MESSAGES_PER_MINUTE} messages a minute. Wait a moment."
        raise RateLimitError("rate_limited", message)

    await require_reachable_peer(db, sender_id, member.peer_id)
    if request.image_id:
        await claim_attachment(db, sender_id, request.image_id)
    return SendResult(await append_message(db, sender_id, request, now), is_duplicate=False)


async def announce_typing(db: AsyncSession, user_id: UUID, conversation_id: UUID) -> None:
    member = await get_member(db, user_id, conversation_id)
    is_room = member.conversation.type == ConversationType.EVENT_ROOM
    if not is_room or await count_members(db, conversation_id) <= MAX_TYPING_ROOM_SIZE:
        await publish_event(db, Topic.USER_TYPING, [conversation_id, user_id])
