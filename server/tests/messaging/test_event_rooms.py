import pytest

from lapel.messaging.access import shares_conversation
from lapel.registrations.models import TicketStatus
from tests.support.factories import create_event, create_ticket
from tests.support.messaging_factories import create_message, create_room
from tests.support.responses import get_item_values


async def join_room(client, event):
    return await client.post(
        "/conversations", json={"type": "event_room", "eventId": str(event.id)}
    )


@pytest.mark.parametrize(
    ("ticket_status", "expected_status"),
    [
        (TicketStatus.CONFIRMED, 201),
        (TicketStatus.CHECKED_IN, 201),
        (TicketStatus.HELD, 403),
        (TicketStatus.CANCELLED, 403),
    ],
)
async def test_room_requires_a_valid_ticket(
    db, sender_client, sender, ticket_status, expected_status
):
    event = await create_event(db)
    await create_ticket(db, sender, event, status=ticket_status)

    response = await join_room(sender_client, event)

    assert response.status_code == expected_status


async def test_staff_join_without_a_ticket(db, staff_client):
    response = await join_room(staff_client, await create_event(db, title="Risk Roundtable"))

    assert response.json()["name"] == "Risk Roundtable"


async def test_room_of_an_unpublished_event_is_not_found(db, sender_client):
    response = await join_room(sender_client, await create_event(db, published=False))

    assert response.status_code == 404


async def test_room_starts_muted(room_id, sender_client):
    assert get_item_values(await sender_client.get("/conversations"), "isMuted") == [True]


async def test_joining_again_keeps_the_mute_setting(db, sender_client, sender):
    event = await create_event(db)
    room_id = await create_room(db, [sender], event)
    await sender_client.put(f"/conversations/{room_id}/mute", json={"isMuted": False})

    response = await join_room(sender_client, event)

    assert response.json()["isMuted"] is False


async def test_room_does_not_reveal_its_members(room_id, sender_client, sender):
    room = (await sender_client.get(f"/conversations/{room_id}")).json()

    assert (room["memberCount"], room["memberIds"], room["members"]) == (2, [str(sender.id)], [])


async def test_left_room_is_not_listed(room_id, sender_client, sender):
    await sender_client.delete(f"/conversations/{room_id}/members/{sender.id}")

    assert get_item_values(await sender_client.get("/conversations"), "id") == []


async def test_only_a_room_member_who_wrote_is_visible(db, room_id, sender, recipient):
    await create_message(db, room_id, sender)

    assert await shares_conversation(db, recipient.id, sender.id)
    assert not await shares_conversation(db, sender.id, recipient.id)


async def test_group_members_are_visible_to_each_other(db, group_id, recipient, third_user):
    assert await shares_conversation(db, recipient.id, third_user.id)


async def test_room_message_causes_no_unread_frame(
    db, room_id, sender, recipient, recipient_socket, collect_frame_types
):
    await create_message(db, room_id, sender)

    assert await collect_frame_types(recipient_socket, recipient) == ["message:new"]
