import pytest

from lapel.messaging.erasure import anonymize_user_messages
from tests.support.messaging_factories import create_message, create_numbered_messages
from tests.support.responses import get_item_values


@pytest.fixture
async def message_id(db, group_id, sender):
    return await create_message(db, group_id, sender, "Confidential")


async def test_deletion_erases_the_body(group_id, message_id, sender_client, recipient_client):
    await sender_client.delete(f"/messages/{message_id}")

    [message] = (await recipient_client.get(f"/conversations/{group_id}/messages")).json()["items"]
    assert (message["deleted"], message["body"]) == (True, "")


async def test_members_get_the_deletion_and_a_lower_count(
    message_id, sender_client, recipient_socket
):
    await sender_client.delete(f"/messages/{message_id}")

    assert (await recipient_socket.receive_frame("message:deleted"))["messageId"] == str(message_id)
    assert (await recipient_socket.receive_frame("unread"))["unreadCount"] == 0


async def test_only_the_sender_can_delete(message_id, recipient_client):
    response = await recipient_client.delete(f"/messages/{message_id}")

    assert response.status_code == 403


async def test_message_is_not_found_outside_its_conversation(message_id, staff_client):
    response = await staff_client.delete(f"/messages/{message_id}")

    assert response.status_code == 404


async def test_repeated_deletion_is_one_change(group_id, message_id, sender_client):
    await sender_client.delete(f"/messages/{message_id}")
    await sender_client.delete(f"/messages/{message_id}")

    response = await sender_client.get(f"/conversations/{group_id}/message-changes?after=1")
    assert get_item_values(response, "updatedSequenceNumber") == [2]


async def test_retry_does_not_restore_a_deleted_message(direct_id, sender_socket, sender_client):
    reply = await sender_socket.send_message(direct_id, clientMessageId="a")
    await sender_client.delete(f"/messages/{reply['message']['id']}")

    reply = await sender_socket.send_message(direct_id, clientMessageId="a")

    assert reply["message"]["deleted"] is True


@pytest.mark.parametrize(
    ("erases_messages", "expected_body"), [(False, "Confidential"), (True, "")]
)
async def test_account_deletion_erases_messages_on_request(
    db, group_id, message_id, sender, recipient_client, erases_messages, expected_body
):
    await anonymize_user_messages(db, sender.id, erases_messages=erases_messages)
    await db.commit()

    response = await recipient_client.get(f"/conversations/{group_id}/messages")
    assert get_item_values(response, "body") == [expected_body]


async def test_delivery_of_many_deletions_takes_three_statements(
    db, direct_id, sender, recipient_socket, record_statements
):
    await create_numbered_messages(db, direct_id, sender, 100)
    await anonymize_user_messages(db, sender.id, erases_messages=True)

    with record_statements() as statements:
        await db.commit()
        await recipient_socket.receive_frame("conversations:changed")

    assert len(statements) == 3


async def test_account_deletion_leaves_groups(db, group_id, sender, recipient_client):
    await anonymize_user_messages(db, sender.id, erases_messages=False)
    await db.commit()

    response = await recipient_client.get(f"/conversations/{group_id}")
    assert str(sender.id) not in response.json()["memberIds"]
