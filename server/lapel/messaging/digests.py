"""Mails a user one digest once a direct or group message has been unread for 15 minutes.

A digest also covers the user's newer unread messages, so two are at least 15 minutes apart.
"""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import NotificationCategory, User
from lapel.accounts.preferences import build_unsubscribe_path
from lapel.accounts.service import get_email
from lapel.clock import get_current_time
from lapel.context import AppContext
from lapel.mail.models import OutgoingMail
from lapel.mail.service import enqueue_mail
from lapel.messaging.alerts import IS_ALERTED_MEMBER, SELECT_ALERTING_MESSAGES, format_preview
from lapel.messaging.models import Conversation, ConversationMember, Message
from lapel.messaging.unread import HAS_NEWER_MESSAGES, IS_UNREAD_MESSAGE

DIGEST_DELAY = timedelta(minutes=15)
# Bounds each scan. Only an outage of this length makes a message miss its digest.
SCAN_WINDOW = timedelta(days=1)
# The queued mail quotes messages, so an undeliverable one is not kept for long.
MAIL_LIFETIME = timedelta(days=1)
MAX_CONVERSATION_COUNT = 10
MAX_PREVIEW_COUNT = 3

IS_UNMAILED = Message.sequence_number > ConversationMember.last_mailed_sequence_number


async def list_due_user_ids(db: AsyncSession, cutoff_time: datetime) -> Sequence[UUID]:
    select_due_message = (
        select(Message.id)
        .where(IS_UNREAD_MESSAGE, IS_UNMAILED, Message.sent_at <= cutoff_time)
        .correlate_except(Message)
    )
    user_ids = await db.scalars(
        select(ConversationMember.user_id)
        .distinct()
        .join(Conversation)
        .join(User, User.id == ConversationMember.user_id)
        .where(
            Conversation.last_message_at > cutoff_time - SCAN_WINDOW,
            Conversation.last_sequence_number > ConversationMember.last_mailed_sequence_number,
            HAS_NEWER_MESSAGES,
            IS_ALERTED_MEMBER,
            # Unlike EXISTS, a scalar subquery is never planned as a scan of every message.
            select_due_message.limit(1).scalar_subquery().is_not(None),
        )
    )
    return user_ids.all()


async def lock_unmailed_messages(
    db: AsyncSession, user_id: UUID
) -> dict[ConversationMember, list[Message]]:
    """Return the messages by locked membership, both oldest first."""
    rows = await db.execute(
        SELECT_ALERTING_MESSAGES.add_columns(ConversationMember)
        .where(User.id == user_id, IS_UNMAILED)
        .order_by(Message.sent_at, Message.sequence_number)
        # A locked membership is being read or muted, so it needs no mail.
        .with_for_update(of=ConversationMember, skip_locked=True)
    )
    messages_by_member = defaultdict(list)
    for row in rows:
        messages_by_member[row.ConversationMember].append(row.Message)
    return messages_by_member


def summarize_conversation(messages: list[Message]) -> dict[str, object]:
    latest_message = messages[-1]
    return {
        "id": latest_message.conversation_id,
        "group_name": latest_message.conversation.name,
        "message_count": len(messages),
        "previews": [
            {
                "sender_id": message.sender_id,
                "sender_name": message.sender.name,
                "text": format_preview(message),
            }
            for message in messages[-MAX_PREVIEW_COUNT:]
        ],
    }


def enqueue_digest(db: AsyncSession, user: User, message_lists: list[list[Message]]) -> None:
    message_count = sum(map(len, message_lists))
    # An unverified address may be someone else's, so its mail has neither names nor text.
    quoted_lists = message_lists[:MAX_CONVERSATION_COUNT] if user.is_email_verified else []
    enqueue_mail(
        db,
        recipient=get_email(user),
        subject=f"You have {message_count} unread message{'' if message_count == 1 else 's'}",
        template_name="message_digest",
        variables={
            "conversations": [summarize_conversation(messages) for messages in quoted_lists],
            "first_conversation_id": message_lists[0][0].conversation_id,
        },
        lifetime=MAIL_LIFETIME,
        unsubscribe_path=build_unsubscribe_path(
            user.unsubscribe_token, NotificationCategory.MESSAGES
        ),
    )


async def delete_queued_digests(db: AsyncSession, sender_id: UUID) -> None:
    """Delete the unsent digests that quote `sender_id`."""
    quotation = {"conversations": [{"previews": [{"sender_id": str(sender_id)}]}]}
    await db.execute(delete(OutgoingMail).where(OutgoingMail.variables.contains(quotation)))


async def send_digest(db: AsyncSession, user_id: UUID, cutoff_time: datetime) -> None:
    # The lock keeps two workers from each mailing a part of one digest.
    user = await db.get(User, user_id, with_for_update={"key_share": True, "skip_locked": True})
    if user is None:
        return
    messages_by_member = await lock_unmailed_messages(db, user_id)
    message_lists = list(messages_by_member.values())
    if any(messages[0].sent_at <= cutoff_time for messages in message_lists):
        enqueue_digest(db, user, message_lists)
        for member, messages in messages_by_member.items():
            member.last_mailed_sequence_number = max(item.sequence_number for item in messages)


async def send_message_digests(context: AppContext) -> None:
    cutoff_time = get_current_time() - DIGEST_DELAY
    async with context.session_factory() as db:
        user_ids = await list_due_user_ids(db, cutoff_time)
    for user_id in user_ids:
        if context.shutdown_event.is_set():
            return
        async with context.session_factory.begin() as db:
            await send_digest(db, user_id, cutoff_time)
