import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text

from lapel.clock import get_current_time
from lapel.imports.members.storage import lock_existing_users
from lapel.messaging.schemas import MessageRequest
from lapel.messaging.sending import send_message
from lapel.messaging.sockets import frame_handler
from tests.support.factories import create_user
from tests.support.messaging_factories import (
    create_direct_conversation,
    create_numbered_messages,
    create_room,
)
from tests.support.responses import get_item_values


async def test_recipient_gets_the_acknowledged_message(direct_id, sender_socket, recipient_socket):
    acknowledgement = await sender_socket.send_message(direct_id, "Room 2 at ten")

    message = await recipient_socket.receive_message()
    assert message == acknowledgement["message"]
    assert (message["body"], message["sequenceNumber"]) == ("Room 2 at ten", 1)


async def test_direct_message_takes_eight_statements(
    direct_id, sender_socket, recipient_socket, record_statements
):
    with record_statements() as statements:
        await sender_socket.send_message(direct_id)
        await recipient_socket.receive_frame("unread")

    assert len(statements) == 8


async def test_frame_carries_the_recipients_mute_setting(
    group_id, sender_socket, recipient_socket, recipient_client
):
    await recipient_client.put(f"/conversations/{group_id}/mute", json={"isMuted": True})

    acknowledgement = await sender_socket.send_message(group_id)

    assert acknowledgement["isMuted"] is False
    assert (await recipient_socket.receive_frame("message:new"))["isMuted"] is True


async def test_concurrent_retries_store_one_message(direct_id, sender, sender_client, open_socket):
    sockets = [await open_socket(sender) for _ in range(3)]

    await asyncio.gather(*(item.send_message(direct_id, clientMessageId="a") for item in sockets))

    response = await sender_client.get(f"/conversations/{direct_id}/messages")
    assert get_item_values(response, "sequenceNumber") == [1]


async def test_two_senders_can_use_the_same_client_id(direct_id, sender_socket, recipient_socket):
    await sender_socket.send_message(direct_id, "First", clientMessageId="a")
    await recipient_socket.receive_message()

    reply = await recipient_socket.send_message(direct_id, "Second", clientMessageId="a")

    assert reply["message"]["body"] == "Second"


async def test_length_counts_code_points(direct_id, sender_socket):
    reply = await sender_socket.send_message(direct_id, "😀" * 2000)

    assert reply["type"] == "message:new"


async def test_error_names_the_length_limit_and_the_message(direct_id, sender_socket):
    reply = await sender_socket.send_message(direct_id, "x" * 2001, clientMessageId="a")

    assert (reply["clientMessageId"], reply["message"]) == ("a", "Use at most 2,000 characters.")


@pytest.mark.parametrize("body", ["", " \n", "a\x00b", "\ud800", None, 7])
async def test_invalid_body_is_refused(direct_id, sender_socket, body):
    reply = await sender_socket.send_message(direct_id, body)

    assert reply["status"] == 422


async def test_non_member_cannot_send(direct_id, third_user, open_socket):
    reply = await (await open_socket(third_user)).send_message(direct_id)

    assert reply["status"] == 404


async def test_rate_limit_ignores_messages_older_than_a_minute(
    db, direct_id, sender, sender_socket
):
    sent_at = get_current_time() - timedelta(seconds=61)
    await create_numbered_messages(db, direct_id, sender, 120, sent_at)

    reply = await sender_socket.send_message(direct_id)

    assert reply["type"] == "message:new"


async def test_retry_is_acknowledged_at_the_rate_limit(db, direct_id, sender, sender_socket):
    await create_numbered_messages(db, direct_id, sender, 120)

    reply = await sender_socket.send_message(direct_id, clientMessageId="120")

    assert reply["message"]["sequenceNumber"] == 120


async def test_typing_reaches_the_other_members(group_id, sender_socket, recipient_socket):
    await sender_socket.send_frame("typing", conversationId=group_id)

    assert (await recipient_socket.receive_frame("typing"))["userName"] == "Tomás Reyes"


async def test_repeated_typing_frames_are_dropped(
    direct_id, sender_socket, recipient, recipient_socket, collect_frame_types, monkeypatch
):
    monkeypatch.setattr(frame_handler, "MIN_TYPING_INTERVAL_SECONDS", 60)

    for _ in range(3):
        await sender_socket.send_frame("typing", conversationId=direct_id)
    await sender_socket.wait_until_handled()

    assert await collect_frame_types(recipient_socket, recipient) == ["typing"]


@pytest.mark.parametrize(("member_count", "expected_types"), [(50, ["typing"]), (51, [])])
async def test_room_of_more_than_50_members_sends_no_typing(
    db,
    sender,
    sender_socket,
    recipient,
    recipient_socket,
    collect_frame_types,
    member_count,
    expected_types,
):
    other_members = [await create_user(db) for _ in range(member_count - 2)]
    room_id = await create_room(db, [sender, recipient, *other_members])

    await sender_socket.send_frame("typing", conversationId=room_id)
    await sender_socket.wait_until_handled()

    assert await collect_frame_types(recipient_socket, recipient) == expected_types


async def test_member_import_does_not_delay_a_message(context, db, sender, recipient):
    conversation_id = await create_direct_conversation(db, sender, recipient)
    request = MessageRequest(conversation_id=conversation_id, client_message_id="1", body="Hello")
    await lock_existing_users(db, [sender.email])

    async with context.session_factory.begin() as sender_db:
        await sender_db.execute(text("SET LOCAL lock_timeout = '1s'"))
        result = await send_message(sender_db, sender.id, request)

    assert not result.is_duplicate
