"""Turns the events of a conversation into frames for this worker's sockets.

The recipients are read for each event, so no worker holds a subscription that could go stale.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.blocks import build_block_condition
from lapel.accounts.models import Block, User
from lapel.messaging.access import HAS_ACCESS, get_send_restriction
from lapel.messaging.history import SELECT_MESSAGES
from lapel.messaging.models import Conversation, ConversationMember, ConversationType, Message
from lapel.messaging.schemas import ChatMessage, ReadMarker
from lapel.messaging.sockets.frames import (
    DeletedMessageFrame,
    NewMessageFrame,
    PeerReadFrame,
    TypingFrame,
    UnreadFrame,
)
from lapel.messaging.sockets.registry import SocketRegistry
from lapel.messaging.summaries import CONVERSATION_NAME
from lapel.messaging.unread import SELECT_UNREAD_STATES

SELECT_FRAME_CONTENT = SELECT_MESSAGES.add_columns(Conversation.type, CONVERSATION_NAME).join(
    Conversation
)
SELECT_MESSAGE = SELECT_FRAME_CONTENT.where(Message.id == bindparam("message_id"))
SELECT_RECIPIENTS = (
    select(ConversationMember.is_muted, func.array_agg(ConversationMember.user_id))
    .join(Conversation)
    .where(
        Conversation.id == bindparam("conversation_id"),
        HAS_ACCESS,
        ConversationMember.user_id.not_in(
            select(Block.blocker_id).where(Block.blocked_id == bindparam("sender_id"))
        ),
        # A block silences a direct conversation in both directions.
        ConversationMember.peer_id.is_(None)
        | ~build_block_condition(bindparam("sender_id"), ConversationMember.user_id),
    )
    .group_by(ConversationMember.is_muted)
)
SELECT_MEMBER_UNREAD_STATES = SELECT_UNREAD_STATES.add_columns(ConversationMember.user_id).where(
    Conversation.id == bindparam("conversation_id"),
    ConversationMember.user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid))),
)


async def get_recipient_ids_by_mute(
    db: AsyncSession, conversation_id: UUID, sender_id: UUID
) -> dict[bool, Sequence[UUID]]:
    """Return who may receive frames from `sender_id`, grouped by their `is_muted` setting."""
    parameters = {"conversation_id": conversation_id, "sender_id": sender_id}
    return {row[0]: row[1] for row in await db.execute(SELECT_RECIPIENTS, parameters)}


async def get_recipient_ids(db: AsyncSession, conversation_id: UUID, sender_id: UUID) -> set[UUID]:
    recipient_ids_by_mute = await get_recipient_ids_by_mute(db, conversation_id, sender_id)
    return set().union(*recipient_ids_by_mute.values())


async def build_message_frame(db: AsyncSession, message_id: UUID) -> NewMessageFrame:
    result = await db.execute(SELECT_MESSAGE, {"message_id": message_id})
    message, conversation_type, conversation_name = result.one()
    return NewMessageFrame(
        message=ChatMessage.model_validate(message),
        conversation_type=conversation_type,
        conversation_name=conversation_name,
        is_muted=False,
    )


async def send_unread_counts(
    db: AsyncSession, registry: SocketRegistry, conversation_id: UUID, user_ids: set[UUID]
) -> None:
    connected_ids = registry.filter_connected(user_ids)
    if not connected_ids:
        return
    parameters = {"conversation_id": conversation_id, "user_ids": connected_ids}
    for row in await db.execute(SELECT_MEMBER_UNREAD_STATES, parameters):
        frame = UnreadFrame.build_from(row, type="unread", conversation_id=conversation_id)
        registry.broadcast_frame([row.user_id], frame)


async def deliver_new_messages(
    db: AsyncSession, registry: SocketRegistry, message_ids: Sequence[UUID]
) -> None:
    for message_id in message_ids:
        frame = await build_message_frame(db, message_id)
        conversation_id, sender_id = frame.message.conversation_id, frame.message.sender_id
        recipient_ids_by_mute = await get_recipient_ids_by_mute(db, conversation_id, sender_id)
        for is_muted, user_ids in recipient_ids_by_mute.items():
            registry.broadcast_frame(user_ids, frame.model_copy(update={"is_muted": is_muted}))
            # A room's members count for themselves, which halves the frames of a large room.
            if frame.conversation_type != ConversationType.EVENT_ROOM:
                await send_unread_counts(db, registry, conversation_id, set(user_ids) - {sender_id})


async def deliver_deletions(
    db: AsyncSession, registry: SocketRegistry, message_ids: Sequence[UUID]
) -> None:
    """`message_ids` share one conversation and one sender, so they also share their recipients."""
    result = await db.execute(
        SELECT_FRAME_CONTENT.where(Message.id.in_(message_ids)).order_by(Message.sequence_number)
    )
    rows = result.all()
    conversation_id, sender_id = rows[0].Message.conversation_id, rows[0].Message.sender_id
    user_ids = await get_recipient_ids(db, conversation_id, sender_id)
    for row in rows:
        message = ChatMessage.model_validate(row.Message)
        frame = DeletedMessageFrame(
            conversation_id=conversation_id, message_id=message.id, message=message
        )
        registry.broadcast_frame(user_ids, frame)
    if rows[0].type != ConversationType.EVENT_ROOM:
        await send_unread_counts(db, registry, conversation_id, user_ids - {sender_id})


async def deliver_read_marker(
    db: AsyncSession, registry: SocketRegistry, ids: Sequence[UUID]
) -> None:
    conversation_id, reader_id, *peer_ids = ids
    await send_unread_counts(db, registry, conversation_id, {reader_id})
    for peer_id in registry.filter_connected(peer_ids):
        if not await get_send_restriction(db, reader_id, peer_id):
            reader = await db.get_one(ConversationMember, (conversation_id, reader_id))
            read_marker = ReadMarker.model_validate(reader)
            frame = PeerReadFrame(conversation_id=conversation_id, read_marker=read_marker)
            registry.broadcast_frame([peer_id], frame)


async def deliver_typing(db: AsyncSession, registry: SocketRegistry, ids: Sequence[UUID]) -> None:
    conversation_id, user_id = ids
    user = await db.get_one(User, user_id)
    registry.broadcast_frame(
        await get_recipient_ids(db, conversation_id, user_id) - {user_id},
        TypingFrame(conversation_id=conversation_id, user_id=user_id, user_name=user.name),
    )
