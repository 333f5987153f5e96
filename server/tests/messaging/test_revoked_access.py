"""Access that ends while a socket is open."""

from sqlalchemy import delete, update

from lapel.accounts.models import AuthSession
from lapel.clock import get_current_time
from lapel.messaging.conversations import join_event_room
from lapel.messaging.sockets.registry import CloseCode
from lapel.pubsub.service import Topic, publish_event
from lapel.registrations.models import Ticket, TicketStatus
from tests.support.factories import create_event
from tests.support.messaging_factories import create_message, create_room
from tests.support.responses import get_item_values


async def cancel_tickets(db, user):
    await db.execute(
        update(Ticket).filter_by(holder_user_id=user.id).values(status=TicketStatus.CANCELLED)
    )
    await db.commit()


async def test_removed_member_gets_no_message(
    db, group_id, sender, sender_client, recipient, recipient_socket, collect_frame_types
):
    await sender_client.delete(f"/conversations/{group_id}/members/{recipient.id}")

    await create_message(db, group_id, sender)

    assert "message:new" not in await collect_frame_types(recipient_socket, recipient)


async def test_cancelled_registrant_gets_no_message(
    db, room_id, sender, recipient, recipient_socket, collect_frame_types
):
    await cancel_tickets(db, recipient)

    await create_message(db, room_id, sender)

    assert await collect_frame_types(recipient_socket, recipient) == []


async def test_cancelled_registrant_cannot_send(db, room_id, sender, sender_socket):
    await cancel_tickets(db, sender)

    assert (await sender_socket.send_message(room_id))["status"] == 404


async def test_cancelled_registrant_no_longer_sees_the_room(db, room_id, sender, sender_client):
    await cancel_tickets(db, sender)

    assert get_item_values(await sender_client.get("/conversations"), "id") == []


async def test_former_staff_user_gets_no_message(
    db, sender, staff_user, open_socket, collect_frame_types
):
    event = await create_event(db)
    room_id = await create_room(db, [sender], event)
    await join_event_room(db, staff_user, event.id)
    socket = await open_socket(staff_user)
    staff_user.has_staff_role = False

    await create_message(db, room_id, sender)

    assert await collect_frame_types(socket, staff_user) == []


async def test_suspension_closes_the_socket_before_the_next_message(
    db, room_id, sender, recipient, recipient_socket
):
    recipient.suspended_at = get_current_time()
    await publish_event(db, Topic.ACCESS_CHANGED, [recipient.id])

    await create_message(db, room_id, sender)

    assert await recipient_socket.receive_frames_until_closed() == []


async def test_sign_out_closes_only_that_sessions_socket(
    db, direct_id, sender, recipient_client, recipient_socket, open_socket
):
    token = recipient_client.headers["Authorization"].removeprefix("Bearer ")
    signed_out_socket = await open_socket(token=token)
    (await recipient_client.post("/auth/logout")).raise_for_status()

    await create_message(db, direct_id, sender)

    assert await signed_out_socket.receive_frames_until_closed() == []
    assert signed_out_socket.connection.close_code == CloseCode.SIGN_IN_REQUIRED
    assert await recipient_socket.receive_message()


async def test_revoked_session_cannot_send_before_its_event_arrives(
    db, direct_id, sender, sender_socket, recipient_client
):
    await db.execute(delete(AuthSession).filter_by(user_id=sender.id))
    await db.commit()

    await sender_socket.send_frame(
        "message:send", conversationId=direct_id, clientMessageId="a", body="Hello"
    )

    await sender_socket.receive_frames_until_closed()
    response = await recipient_client.get(f"/conversations/{direct_id}/messages")
    assert get_item_values(response, "id") == []
