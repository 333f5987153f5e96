import asyncio
from uuid import uuid4

from lapel.clock import get_current_time
from tests.support.factories import create_connection, create_membership, create_user
from tests.support.responses import get_item_values


async def open_direct(client, peer_id):
    return await client.post("/conversations", json={"type": "direct", "memberIds": [str(peer_id)]})


async def create_directory_member(db):
    user = await create_user(db, directory_visible=True)
    await create_membership(db, user)
    return user


async def test_user_can_message_their_contact(db, sender_client, sender, recipient):
    await create_connection(db, sender, recipient)

    response = await open_direct(sender_client, recipient.id)

    assert response.json()["peer"]["name"] == recipient.name
    assert response.json()["memberIds"] == [str(sender.id), str(recipient.id)]


async def test_user_can_message_someone_who_saved_them(db, sender_client, sender, recipient):
    await create_connection(db, recipient, sender)

    response = await open_direct(sender_client, recipient.id)

    assert response.status_code == 201


async def test_member_can_message_a_directory_member(db, member_client):
    listed_user = await create_directory_member(db)

    response = await open_direct(member_client, listed_user.id)

    assert response.status_code == 201


async def test_non_member_cannot_message_a_directory_member(db, attendee_client):
    listed_user = await create_directory_member(db)

    response = await open_direct(attendee_client, listed_user.id)

    assert response.status_code == 403


async def test_member_cannot_message_a_stranger_outside_the_directory(member_client, recipient):
    response = await open_direct(member_client, recipient.id)

    assert response.json()["code"] == "not_connected"


async def test_unknown_user_is_refused_like_a_stranger(member_client):
    response = await open_direct(member_client, uuid4())

    assert response.json()["code"] == "not_connected"


async def test_user_cannot_message_themselves(sender_client, sender):
    response = await open_direct(sender_client, sender.id)

    assert response.status_code == 422


async def test_recipient_can_reply_without_a_connection(db, member_client, open_socket):
    listed_user = await create_directory_member(db)
    conversation_id = (await open_direct(member_client, listed_user.id)).json()["id"]

    reply = await (await open_socket(listed_user)).send_message(conversation_id)

    assert reply["type"] == "message:new"


async def test_concurrent_requests_of_a_pair_create_one_conversation(
    db, sender_client, recipient_client, sender, recipient
):
    await create_connection(db, sender, recipient)

    responses = await asyncio.gather(
        open_direct(sender_client, recipient.id), open_direct(recipient_client, sender.id)
    )

    assert responses[0].json()["id"] == responses[1].json()["id"]


async def test_empty_conversation_is_listed_only_for_its_starter(
    db, sender_client, recipient_client, sender, recipient
):
    await create_connection(db, sender, recipient)

    await open_direct(sender_client, recipient.id)

    assert get_item_values(await sender_client.get("/conversations"), "type") == ["direct"]
    assert get_item_values(await recipient_client.get("/conversations"), "type") == []


async def test_suspended_peer_cannot_be_messaged(db, direct_id, sender_socket, recipient):
    recipient.suspended_at = get_current_time()
    await db.commit()

    reply = await sender_socket.send_message(direct_id)

    assert reply["code"] == "peer_unavailable"


async def test_staff_cannot_read_a_private_conversation(direct_id, staff_client):
    response = await staff_client.get(f"/conversations/{direct_id}/messages")

    assert response.status_code == 404


async def test_direct_conversation_cannot_be_left(direct_id, sender_client, sender):
    response = await sender_client.delete(f"/conversations/{direct_id}/members/{sender.id}")

    assert response.json()["code"] == "cannot_leave"
