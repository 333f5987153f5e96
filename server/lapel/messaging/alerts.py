"""Which messages reach a user outside the app, by push or by digest mail."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from lapel.accounts.models import NotificationCategory, User
from lapel.accounts.preferences import build_subscribed_condition
from lapel.formatting import truncate_text
from lapel.messaging.models import Conversation, ConversationMember, ConversationType, Message
from lapel.messaging.unread import IS_UNREAD_MESSAGE
from lapel.notifications.models import DeviceToken
from lapel.notifications.push import PushMessage
from lapel.notifications.push_delivery import MAX_PUSH_BODY_LENGTH, PendingPush

# Applies to a statement that joins `Conversation`, `ConversationMember` and that member's `User`.
IS_ALERTED_MEMBER = and_(
    Conversation.type != ConversationType.EVENT_ROOM,
    ~ConversationMember.is_muted,
    build_subscribed_condition(NotificationCategory.MESSAGES),
)
# One row for each unread message and each member whom it alerts.
SELECT_ALERTING_MESSAGES = (
    select(Message)
    .join(Message.conversation)
    .join(ConversationMember, ConversationMember.conversation_id == Conversation.id)
    .join(User, User.id == ConversationMember.user_id)
    .options(
        contains_eager(Message.conversation),
        joinedload(Message.sender, innerjoin=True).load_only(User.name),
    )
    .where(IS_ALERTED_MEMBER, IS_UNREAD_MESSAGE)
)
SELECT_MESSAGE_DEVICES = (
    SELECT_ALERTING_MESSAGES.add_columns(DeviceToken)
    .join(DeviceToken, DeviceToken.user_id == User.id)
    .where(Message.id == bindparam("message_id"))
)


def format_preview(message: Message) -> str:
    return truncate_text(message.body, MAX_PUSH_BODY_LENGTH) or "Photo"


def build_push_message(message: Message) -> PushMessage:
    group_name, sender_name = message.conversation.name, message.sender.name
    preview = format_preview(message)
    path = f"/conversations/{message.conversation_id}"
    return PushMessage(
        id=str(message.id),
        title=group_name or sender_name,
        body=f"{sender_name}: {preview}" if group_name else preview,
        data={"path": path},
    )


async def list_message_pushes(db: AsyncSession, message_ids: Sequence[UUID]) -> list[PendingPush]:
    # An event names one message, and an array parameter would make PostgreSQL plan each execution.
    return [
        PendingPush(row.DeviceToken, build_push_message(row.Message))
        for message_id in message_ids
        for row in await db.execute(SELECT_MESSAGE_DEVICES, {"message_id": message_id})
    ]
