from tests.support.messaging_factories import create_message, create_numbered_messages
from tests.support.responses import get_item_values


async def get_unread_counts(client):
    return get_item_values(await client.get("/conversations"), "unreadCount")


async def mark_read(socket, conversation_id, sequence_number):
    await socket.send_frame("read", conversationId=conversation_id, sequenceNumber=sequence_number)
    await socket.wait_until_handled()


async def test_own_messages_are_not_unread(db, direct_id, sender, recipient, recipient_client):
    await create_message(db, direct_id, sender)
    await create_message(db, direct_id, recipient)

    assert await get_unread_counts(recipient_client) == [1]


async def test_count_stops_at_100(db, direct_id, sender, recipient_client):
    await create_numbered_messages(db, direct_id, sender, 105)

    assert await get_unread_counts(recipient_client) == [100]


async def test_recipient_gets_the_new_count(direct_id, sender_socket, recipient_socket):
    await sender_socket.send_message(direct_id)

    frame = await recipient_socket.receive_frame("unread")
    assert (frame["conversationId"], frame["unreadCount"]) == (str(direct_id), 1)


async def test_read_marker_never_moves_back(
    db, direct_id, sender, recipient_socket, recipient_client
):
    await create_numbered_messages(db, direct_id, sender, 3)

    await mark_read(recipient_socket, direct_id, 2)
    await mark_read(recipient_socket, direct_id, 1)

    assert await get_unread_counts(recipient_client) == [1]


async def test_read_marker_does_not_cover_future_messages(
    db, direct_id, sender, recipient_socket, recipient_client
):
    await mark_read(recipient_socket, direct_id, 1000)

    await create_message(db, direct_id, sender)

    assert await get_unread_counts(recipient_client) == [1]


async def test_read_marker_that_does_not_advance_is_acknowledged(direct_id, recipient_socket):
    await recipient_socket.send_frame("read", conversationId=direct_id, sequenceNumber=0)

    assert (await recipient_socket.receive_frame("unread"))["conversationId"] == str(direct_id)


async def test_refused_read_marker_names_its_conversation(direct_id, third_user, open_socket):
    socket = await open_socket(third_user)

    await socket.send_frame("read", conversationId=direct_id, sequenceNumber=1)

    frame = await socket.receive_frame("error")
    assert (frame["status"], frame["conversationId"]) == (404, str(direct_id))


async def test_reading_updates_the_other_devices(
    db, direct_id, sender, recipient, recipient_socket, open_socket
):
    await create_numbered_messages(db, direct_id, sender, 2)
    other_device = await open_socket(recipient)

    await mark_read(recipient_socket, direct_id, 2)

    assert (await other_device.receive_frame("unread"))["unreadCount"] == 0


async def test_direct_peer_sees_the_read_marker(
    db, direct_id, sender, sender_client, sender_socket, recipient_socket
):
    await create_numbered_messages(db, direct_id, sender, 2)

    await mark_read(recipient_socket, direct_id, 2)

    read_marker = (await sender_socket.receive_frame("read"))["readMarker"]
    response = await sender_client.get(f"/conversations/{direct_id}")
    assert read_marker["lastReadSequenceNumber"] == 2
    assert response.json()["peerReadMarker"] == read_marker


async def test_mark_all_read_clears_only_the_callers_counts(
    db, direct_id, group_id, sender, third_user, sender_client, recipient_client
):
    await create_message(db, direct_id, sender)
    await create_message(db, group_id, third_user)

    await recipient_client.post("/conversations/read")

    assert await get_unread_counts(recipient_client) == [0, 0]
    assert await get_unread_counts(sender_client) == [1, 0]


async def test_summary_omits_muted_conversations(db, direct_id, room_id, sender, recipient_client):
    await create_message(db, direct_id, sender)
    await create_message(db, room_id, sender)

    response = await recipient_client.get("/conversations/unread")

    assert [state["id"] for state in response.json()["conversations"]] == [str(direct_id)]
