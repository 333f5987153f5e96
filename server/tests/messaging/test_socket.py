from uuid import UUID, uuid4

import pytest

from lapel.accounts.models import NotificationCategory
from lapel.messaging.sockets import router
from lapel.messaging.sockets.registry import MAX_QUEUED_FRAMES, ClientSocket, CloseCode
from lapel.notifications.service import notify_users
from lapel.pubsub.service import Topic, publish_event


@pytest.mark.parametrize("text", ['{"type":"auth","token":"wrong"}', '{"type":"ping"}', "{"])
async def test_first_frame_must_authenticate(open_socket, text):
    socket = await open_socket()

    await socket.connection.send(text)

    [frame] = await socket.receive_frames_until_closed()
    assert frame["code"] == "sign_in_required"
    assert socket.connection.close_code == CloseCode.SIGN_IN_REQUIRED


async def test_socket_without_a_first_frame_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(router, "HANDSHAKE_TIMEOUT_SECONDS", 0.01)

    socket = await open_socket()

    assert await socket.receive_frames_until_closed() == []


@pytest.mark.parametrize(
    "data",
    [
        "{",
        "[]",
        "[" * 10_000,
        b"\xff",
        '{"type":"unknown"}',
        '{"type":"typing","conversationId":"x"}',
        f'{{"type":"read","conversationId":"{UUID(int=1)}","sequenceNumber":{2**40}}}',
    ],
    ids=lambda data: repr(data[:30]),
)
async def test_malformed_frame_gets_an_error_and_keeps_the_socket(sender_socket, data):
    await sender_socket.connection.send(data)

    [frame] = await sender_socket.wait_until_handled()
    assert frame["status"] == 422


async def test_open_socket_holds_no_database_connection(context, sender_socket):
    await sender_socket.wait_until_handled()

    assert context.engine.pool.checkedout() == 0


async def test_full_queue_closes_the_socket():
    socket = ClientSocket(user_id=uuid4(), session_id=uuid4())

    for _ in range(MAX_QUEUED_FRAMES + 2):
        socket.send_text("{}")

    assert socket.queue.get_nowait() == CloseCode.TRY_AGAIN
    assert socket.queue.empty()


async def test_access_change_is_announced_on_a_valid_session(db, sender, sender_socket):
    await publish_event(db, Topic.ACCESS_CHANGED, [sender.id])
    await db.commit()

    assert await sender_socket.receive_frame("access:changed")


async def test_notification_reaches_only_its_user(
    db, sender, sender_socket, recipient, recipient_socket
):
    category = NotificationCategory.NEWS
    await notify_users(db, [recipient.id], category, title="Elections", body="Vote", path="/news")
    await db.commit()

    frame = await recipient_socket.receive_frame("notification:new")
    assert frame["notification"]["title"] == "Elections"
    assert await sender_socket.wait_until_handled() == []


def test_frames_are_in_the_openapi_document(app):
    assert {"SendMessageFrame", "NewMessageFrame"} <= app.openapi()["components"]["schemas"].keys()
