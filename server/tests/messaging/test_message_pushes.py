import pytest

from dev.fake_push_sender import FakePushSender
from lapel.messaging.conversations import set_muted
from lapel.pubsub.service import PublishedEvent, Topic
from lapel.push_listener import push_event
from tests.support.messaging_factories import create_block, create_message
from tests.support.notifications import create_device


@pytest.fixture
async def push_message(db, context, sender, recipient):
    """Returns an async function that sends a message as `sender` and returns its pushes."""
    await create_device(db, sender, "sender-token")
    await create_device(db, recipient, "recipient-token")

    async def push_message(conversation_id, body="Hello"):
        push_sender = FakePushSender()
        message_id = await create_message(db, conversation_id, sender, body)
        event = PublishedEvent(topic=Topic.MESSAGE_CREATED, ids=[message_id])
        await push_event(context, push_sender, event)
        return list(push_sender.sent_pushes)

    return push_message


async def test_direct_message_is_pushed_to_the_recipient_only(push_message, direct_id):
    [push] = await push_message(direct_id)

    assert push.device_token == "recipient-token"
    assert (push.message.title, push.message.body) == ("Tomás Reyes", "Hello")
    assert push.message.data == {"path": f"/conversations/{direct_id}"}


async def test_group_push_names_the_group_and_the_sender(push_message, group_id):
    [push] = await push_message(group_id)

    assert (push.message.title, push.message.body) == ("Mentoring committee", "Tomás Reyes: Hello")


async def test_long_message_is_truncated(push_message, direct_id):
    [push] = await push_message(direct_id, "x" * 2000)

    assert push.message.body == "x" * 199 + "…"


async def test_muted_conversation_is_not_pushed(db, push_message, recipient, direct_id):
    await set_muted(db, recipient.id, direct_id, is_muted=True)

    assert await push_message(direct_id) == []


async def test_muted_category_is_not_pushed(push_message, recipient, direct_id):
    recipient.muted_categories = ["messages"]

    assert await push_message(direct_id) == []


async def test_blocked_sender_is_not_pushed(db, push_message, sender, recipient, group_id):
    await create_block(db, recipient, sender)

    assert await push_message(group_id) == []


async def test_unmuted_event_room_is_not_pushed(db, push_message, recipient, room_id):
    await set_muted(db, recipient.id, room_id, is_muted=False)

    assert await push_message(room_id) == []
