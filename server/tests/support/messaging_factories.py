"""Committed conversations and messages, created through the services."""

from uuid import uuid4

from lapel.accounts.models import Block
from lapel.clock import get_current_time
from lapel.messaging import conversations, groups, sending
from lapel.messaging.models import Message
from lapel.messaging.schemas import MessageRequest
from tests.support.factories import create_connection, create_event, create_ticket, save_row


async def create_direct_conversation(db, user, peer):
    await create_connection(db, user, peer)
    conversation_id = await conversations.open_direct_conversation(db, user, peer.id)
    await db.commit()
    return conversation_id


async def create_group(db, owner, invitees, name="Mentoring committee"):
    for invitee in invitees:
        await create_connection(db, owner, invitee)
    group_id = await groups.create_group(db, owner.id, name, {user.id for user in invitees})
    await db.commit()
    return group_id


async def create_room(db, users, event=None):
    """Give each of `users` a ticket and join them to the event's room."""
    event = event or await create_event(db)
    for user in users:
        await create_ticket(db, user, event)
        room_id = await conversations.join_event_room(db, user, event.id)
    await db.commit()
    return room_id


async def create_message(db, conversation_id, sender, body="Hello", sent_at=None):
    request = MessageRequest(
        conversation_id=conversation_id, client_message_id=uuid4().hex, body=body
    )
    message_id = await sending.append_message(db, sender.id, request, sent_at or get_current_time())
    await db.commit()
    return message_id


async def create_numbered_messages(db, conversation_id, sender, count, sent_at=None):
    """Insert the messages "1" to `count` into an empty conversation, without publishing them."""
    db.add_all(
        Message(
            conversation_id=conversation_id,
            sender_id=sender.id,
            client_message_id=str(number),
            sequence_number=number,
            updated_sequence_number=number,
            body=str(number),
            sent_at=sent_at or get_current_time(),
        )
        for number in range(1, count + 1)
    )
    conversation = await groups.lock_conversation(db, conversation_id)
    conversation.last_sequence_number = conversation.updated_sequence_number = count
    await db.commit()


async def create_block(db, blocker, blocked_user):
    return await save_row(db, Block(blocker_id=blocker.id, blocked_id=blocked_user.id))
