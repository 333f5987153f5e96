"""Reads messages: backwards for history, and forwards by change for synchronization."""

from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, all_, bindparam, select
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
SELECT_BLOCKED_IDS = select(Block.blocked_id).where(Block.blocker_id == bindparam("user_id"))
SELECT_HISTORY = SELECT_MESSAGES.where(
    Message.conversation_id == bindparam("conversation_id"),
    Message.sender_id != all_(bindparam("hidden_sender_ids", type_=ARRAY(Uuid))),
)
SELECT_CHANGES = SELECT_HISTORY.where(Message.updated_sequence_number > bindparam("after"))


async def fetch_message_page(
    db: AsyncSession,
    member: ConversationMember,
    page_request: PageRequest,
    *,
    statement: Select[Message],
    sort_column: InstrumentedAttribute[int],
    is_descending: bool,
    after: int = 0,
) -> MessagePage:
    hidden_sender_ids = sorted(await db.scalars(SELECT_BLOCKED_IDS, {"user_id": member.user_id}))
    page = await fetch_page(
        db,
        statement,
        page_request,
        item_schema=ChatMessage,
        sort_key=[sort_column],
        is_descending=is_descending,
        parameters={
            "conversation_id": member.conversation_id,
            "hidden_sender_ids": hidden_sender_ids,
            "after": after,
        },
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
        statement=SELECT_HISTORY,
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
        statement=SELECT_CHANGES,
        sort_column=Message.updated_sequence_number,
        is_descending=False,
        after=after,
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
