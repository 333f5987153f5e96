from tests.support.factories import create_connection
from tests.support.messaging_factories import create_block, create_message, create_numbered_messages
from tests.support.responses import get_item_values


async def test_block_refuses_direct_messages_in_both_directions(
    db, direct_id, sender, recipient, sender_socket, recipient_socket
):
    await create_block(db, recipient, sender)

    assert (await sender_socket.send_message(direct_id))["code"] == "peer_unavailable"
    assert (await recipient_socket.send_message(direct_id))["code"] == "peer_blocked"


async def test_blocked_user_cannot_start_a_conversation(db, sender, recipient, sender_client):
    await create_connection(db, sender, recipient)
    await create_block(db, recipient, sender)

    body = {"type": "direct", "memberIds": [str(recipient.id)]}
    response = await sender_client.post("/conversations", json=body)

    assert response.status_code == 403


async def test_blocked_user_gets_no_typing_or_read_frame(
    db, direct_id, sender, recipient, sender_socket, recipient_socket, collect_frame_types
):
    await create_numbered_messages(db, direct_id, sender, 1)
    await create_block(db, recipient, sender)

    await recipient_socket.send_frame("typing", conversationId=direct_id)
    await recipient_socket.send_frame("read", conversationId=direct_id, sequenceNumber=1)
    await recipient_socket.wait_until_handled()

    assert await collect_frame_types(sender_socket, sender) == []


async def test_blocker_gets_no_frame_from_the_blocked_user_in_a_room(
    db, room_id, sender, recipient, sender_socket, recipient_socket, collect_frame_types
):
    await create_block(db, recipient, sender)

    await sender_socket.send_frame("typing", conversationId=room_id)
    await sender_socket.send_message(room_id)

    assert await collect_frame_types(recipient_socket, recipient) == []


async def test_blocked_user_causes_no_preview_or_unread_count(
    db, group_id, sender, recipient, third_user, recipient_client
):
    await create_message(db, group_id, third_user, "Visible")
    await create_message(db, group_id, sender, "Hidden")
    await create_block(db, recipient, sender)

    [group] = (await recipient_client.get("/conversations")).json()["items"]

    assert (group["lastMessage"]["body"], group["unreadCount"]) == ("Visible", 1)


async def test_history_omits_the_blocked_user(
    db, group_id, sender, recipient, third_user, recipient_client
):
    await create_message(db, group_id, third_user, "Visible")
    await create_message(db, group_id, sender, "Hidden")
    await create_block(db, recipient, sender)

    response = await recipient_client.get(f"/conversations/{group_id}/messages")

    assert get_item_values(response, "body") == ["Visible"]
    assert response.json()["hiddenSenderIds"] == [str(sender.id)]
