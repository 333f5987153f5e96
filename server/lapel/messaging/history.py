"""Reads messages: backwards for history, and forwards by change for synchronization."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from lapel.accounts.models import Block, User
from lapel.errors import NotFoundError
from lapel.messaging.access import HAS_ACCESS, get_member
from lapel.messaging.models import Conversation, ConversationMember, Message
from lapel.messaging.schemas import ChatMessage, MessagePage
from lapel.pagination import PageRequest, fetch_page

# Loads what `ChatMessage` needs.
SELECT_MESSAGES = select(Message).options(
    joinedload(Message.sender, innerjoin=True).load_only(
        User.name, User.title, User.company, User.photo_image_id
    ),
    joinedload(Message.image),
)


async def fetch_message_page(
    db: AsyncSession,
    member: ConversationMember,
    page_request: PageRequest,
    *,
    condition: ColumnElement[bool],
    sort_column: InstrumentedAttribute[int],
    is_descending: bool,
) -> MessagePage:
    select_blocked_ids = select(Block.blocked_id).where(Block.blocker_id == member.user_id)
    hidden_sender_ids = sorted(await db.scalars(select_blocked_ids))
    statement = SELECT_MESSAGES.where(Message.conversation_id == member.conversation_id, condition)
    if hidden_sender_ids:
        statement = statement.where(Message.sender_id.not_in(hidden_sender_ids))
    page = await fetch_page(
        db,
        statement,
        page_request,
        item_schema=ChatMessage,
        sort_key=[sort_column],
        is_descending=is_descending,
    )
    return MessagePage.build_from(
        page,
        updated_sequence_number=member.conversation.updated_sequence_number,
        last_read_sequence_number=member.last_read_sequence_number,
        hidden_sender_ids=hidden_sender_ids,
    )


async def list_messages(
    db: AsyncSession, user_id: UUID, conversation_id: UUID, page_request: PageRequest
) -> MessagePage:
    """Return the history, newest first."""
    return await fetch_message_page(
        db,
        await get_member(db, user_id, conversation_id),
        page_request,
        condition=true(),
        sort_column=Message.sequence_number,
        is_descending=True,
    )


async def list_message_changes(
    db: AsyncSession, user_id: UUID, conversation_id: UUID, page_request: PageRequest, after: int
) -> MessagePage:
    """Return the messages created or deleted since the updated sequence number `after`."""
    return await fetch_message_page(
        db,
        await get_member(db, user_id, conversation_id),
        page_request,
        condition=Message.updated_sequence_number > after,
        sort_column=Message.updated_sequence_number,
        is_descending=False,
    )


async def get_message(db: AsyncSession, user_id: UUID, message_id: UUID) -> Message:
    """Return the message, or raise NotFoundError unless `user_id` can read its conversation."""
    message = await db.scalar(
        select(Message)
        .join(Conversation)
        .join(ConversationMember)
        .where(Message.id == message_id, ConversationMember.user_id == user_id, HAS_ACCESS)
    )
    if message is None:
        raise NotFoundError("message")
    return message
