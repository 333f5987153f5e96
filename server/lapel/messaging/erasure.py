"""Deletes the content of messages. The row remains, so that sequence numbers have no gaps."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.errors import NotAllowedError
from lapel.files.models import Image
from lapel.files.service import delete_image
from lapel.messaging.attachments import delete_pending_attachments
from lapel.messaging.groups import delete_member, list_member_ids, lock_conversation
from lapel.messaging.history import get_message
from lapel.messaging.models import Conversation, ConversationMember, ConversationType, Message
from lapel.pubsub.service import Topic, publish_event


async def erase_matching_messages(
    db: AsyncSession, conversation: Conversation, condition: ColumnElement[bool]
) -> None:
    """Erase the messages of the locked `conversation` that match `condition`."""
    result = await db.scalars(
        select(Message)
        .where(Message.conversation_id == conversation.id, ~Message.deleted, condition)
        .order_by(Message.sequence_number)
    )
    messages = result.all()
    for message in messages:
        conversation.updated_sequence_number += 1
        message.updated_sequence_number = conversation.updated_sequence_number
        message.deleted = True
        message.body = ""
        if message.image_id:
            await delete_image(db, message.image_id)
            message.image_id = None
    await publish_event(db, Topic.MESSAGE_DELETED, [message.id for message in messages])


async def erase_message(db: AsyncSession, message_id: UUID) -> None:
    """Erase the body and image of any message. Idempotent; the caller authorizes."""
    conversation_id = await db.scalar(select(Message.conversation_id).filter_by(id=message_id))
    if conversation_id:
        conversation = await lock_conversation(db, conversation_id)
        await erase_matching_messages(db, conversation, Message.id == message_id)


async def delete_own_message(db: AsyncSession, user_id: UUID, message_id: UUID) -> None:
    message = await get_message(db, user_id, message_id)
    if message.sender_id != user_id:
        raise NotAllowedError("sender_only", "You can delete only your own messages.")
    await erase_message(db, message_id)


async def anonymize_user_messages(
    db: AsyncSession, user_id: UUID, *, erases_messages: bool
) -> None:
    """Remove a deleted account from its groups and rooms, and optionally erase what it sent.

    A message stores no name, so clearing the `User` row anonymizes the messages that remain.
    """
    conversation_ids = await db.scalars(
        union(
            select(ConversationMember.conversation_id).filter_by(user_id=user_id),
            select(Message.conversation_id).filter_by(sender_id=user_id),
        )
    )
    # A fixed lock order prevents a deadlock between two deletions.
    for conversation_id in sorted(conversation_ids):
        conversation = await lock_conversation(db, conversation_id)
        if erases_messages:
            await erase_matching_messages(db, conversation, Message.sender_id == user_id)
        if conversation.type == ConversationType.DIRECT:
            member_ids = await list_member_ids(db, conversation_id)
            await publish_event(db, Topic.CONVERSATIONS_CHANGED, member_ids)
        else:
            await delete_member(db, conversation, user_id)
    await delete_pending_attachments(db, Image.uploader_id == user_id)
