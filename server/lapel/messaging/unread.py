"""Read markers and unread counts."""

from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.blocks import build_block_condition
from lapel.clock import get_current_time
from lapel.messaging.access import HAS_ACCESS, get_member
from lapel.messaging.models import Conversation, ConversationMember, Message
from lapel.messaging.schemas import UnreadState, UnreadSummary
from lapel.pubsub.service import Topic, publish_event

# The app shows "99+", so older messages are never counted.
COUNTED_MESSAGE_LIMIT = 100

# The expressions below apply to a statement that joins `ConversationMember` and `Conversation`.
IS_VISIBLE_MESSAGE = (Message.conversation_id == Conversation.id) & ~build_block_condition(
    ConversationMember.user_id, Message.sender_id
)
IS_UNREAD_MESSAGE = (
    IS_VISIBLE_MESSAGE
    & (Message.sequence_number > ConversationMember.last_read_sequence_number)
    & (Message.sequence_number > Conversation.last_sequence_number - COUNTED_MESSAGE_LIMIT)
    & (Message.sequence_number <= Conversation.last_sequence_number)
    & (Message.sender_id != ConversationMember.user_id)
    & ~Message.deleted
)
UNREAD_COUNT = (
    select(func.count()).where(IS_UNREAD_MESSAGE).correlate_except(Message).scalar_subquery()
)
HAS_NEWER_MESSAGES = (
    Conversation.last_sequence_number > ConversationMember.last_read_sequence_number
)

SELECT_UNREAD_STATES = (
    select(
        Conversation.id,
        Conversation.last_sequence_number,
        ConversationMember.last_read_sequence_number,
        ConversationMember.is_muted,
        UNREAD_COUNT.label("unread_count"),
    )
    .join_from(ConversationMember, Conversation)
    .where(HAS_ACCESS)
)
SELECT_BADGE_STATES = SELECT_UNREAD_STATES.where(
    ConversationMember.user_id == bindparam("user_id"),
    ~ConversationMember.is_muted,
    HAS_NEWER_MESSAGES,
)


async def get_unread_summary(db: AsyncSession, user_id: UUID) -> UnreadSummary:
    """Return the unmuted conversations that have unread messages."""
    rows = await db.execute(SELECT_BADGE_STATES, {"user_id": user_id})
    return UnreadSummary(
        conversations=[UnreadState.model_validate(row) for row in rows if row.unread_count]
    )


async def mark_read(
    db: AsyncSession, user_id: UUID, conversation_id: UUID, sequence_number: int
) -> None:
    """Advance the read marker to `sequence_number`. It never moves back or past the end."""
    member = await get_member(db, user_id, conversation_id)
    read_sequence_number = min(sequence_number, member.conversation.last_sequence_number)
    advanced_user_id = await db.scalar(
        update(ConversationMember)
        .where(
            ConversationMember.conversation_id == conversation_id,
            ConversationMember.user_id == user_id,
            ConversationMember.last_read_sequence_number < read_sequence_number,
        )
        .values(last_read_sequence_number=read_sequence_number, last_read_at=get_current_time())
        .returning(ConversationMember.user_id)
    )
    if advanced_user_id:
        await publish_read_marker(db, member)
    else:
        # The reader's outbox waits for an acknowledgement, and the peer has nothing to learn.
        await publish_event(db, Topic.CONVERSATION_READ, [conversation_id, user_id])


async def mark_all_read(db: AsyncSession, user_id: UUID) -> None:
    members = await db.scalars(
        update(ConversationMember)
        .where(
            ConversationMember.user_id == user_id,
            ConversationMember.conversation_id == Conversation.id,
            HAS_NEWER_MESSAGES,
        )
        .values(
            last_read_sequence_number=Conversation.last_sequence_number,
            last_read_at=get_current_time(),
        )
        .returning(ConversationMember)
    )
    for member in members:
        await publish_read_marker(db, member)


async def publish_read_marker(db: AsyncSession, member: ConversationMember) -> None:
    peer_ids = [member.peer_id] if member.peer_id else []
    ids = [member.conversation_id, member.user_id, *peer_ids]
    await publish_event(db, Topic.CONVERSATION_READ, ids)
