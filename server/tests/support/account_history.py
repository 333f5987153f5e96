"""A person who has used every feature. Each of their personal values contains `MARKER`."""

from dataclasses import dataclass

from httpx2 import AsyncClient

from dev.fake_gateway import APPROVED_TOKEN
from lapel.accounts.models import User
from lapel.accounts.passwords import hash_password
from lapel.clock import get_current_time
from lapel.messaging.digests import send_digest
from lapel.messaging.schemas import MessageRequest
from lapel.messaging.sending import send_message
from tests.support.accounts import PASSWORD
from tests.support.agenda import create_session
from tests.support.checkout import buy_tickets, create_refundable_ticket_type, create_registration
from tests.support.factories import (
    create_connection,
    create_ticket,
    create_ticket_type,
    create_tier,
    create_user,
)
from tests.support.images import create_image_bytes
from tests.support.messaging_factories import create_block, create_room
from tests.support.responses import read_json

MARKER = "quillon"
PHONE = "+1 202 555 0187"
CONTACT = {"name": "Ines Quillon", "email": "quillon@example.org"}
COLLEAGUE_NOTES = "Met at the summit"
IMAGE_UPLOAD = {"file": ("photo.jpg", create_image_bytes())}


@dataclass
class Person:
    user: User
    client: AsyncClient


async def create_profile(db, create_client):
    user = await create_user(
        db,
        **CONTACT,
        password_hash=await hash_password(PASSWORD),
        title="Quillon chair",
        company="Quillon & Co",
        bio="Quillon’s biography",
        phone=PHONE,
        interests=["quillon studies"],
        directory_visible=True,
    )
    client = await create_client(user)
    email_change = {"email": "quillon@example.com", "currentPassword": PASSWORD}
    dues = {"paymentToken": APPROVED_TOKEN, "tierId": str((await create_tier(db)).id)}
    await read_json(client.post("/me/photo", files=IMAGE_UPLOAD))
    await read_json(client.put("/me/pending-email", json=email_change))
    await read_json(client.post("/auth/link", json={"email": user.email}))
    await read_json(client.post("/me/membership/payments", json=dues))
    return Person(user, client)


async def add_ticket_history(db, person, colleague):
    ticket_type = await create_refundable_ticket_type(db)
    colleague_contact = {"name": colleague.user.name, "email": colleague.user.email}
    attendees = [CONTACT, colleague_contact, {"name": CONTACT["name"]}, {"name": "Guest"}]
    order = await buy_tickets(person.client, ticket_type, quantity=4, attendees=attendees)
    transfer_url = f"/tickets/{order['tickets'][3]['id']}/transfer"
    await read_json(person.client.post(transfer_url, json=colleague_contact))

    guest_order = {"quantity": 2, "attendees": [colleague_contact, CONTACT]}
    await buy_tickets(colleague.client, ticket_type, **guest_order)
    await create_registration(colleague.client, ticket_type, **guest_order)
    await create_registration(person.client, ticket_type)

    sold_out_type = await create_ticket_type(db, capacity=0)
    await read_json(person.client.put(f"/ticket-types/{sold_out_type.id}/waitlist"))
    await read_json(person.client.put(f"/me/starred-sessions/{(await create_session(db)).id}"))


async def send_photo_message(db, person, conversation_id):
    url = f"/conversations/{conversation_id}/images"
    image = await read_json(person.client.post(url, files=IMAGE_UPLOAD))
    request = MessageRequest(
        conversation_id=conversation_id,
        client_message_id="1",
        body="Quillon here",
        image_id=image["id"],
    )
    result = await send_message(db, person.user.id, request)
    await db.commit()
    return result.message_id


async def add_network_history(db, person, colleague):
    blocked_user = await create_user(db)
    await create_connection(db, colleague.user, person.user, has_card=True, notes=COLLEAGUE_NOTES)
    await create_connection(db, person.user, colleague.user, notes="Quillon’s note")
    await create_connection(db, person.user, blocked_user, tags=["quillon’s tag"])

    member_ids = [str(colleague.user.id), str(blocked_user.id)]
    for body in (
        {"type": "direct", "memberIds": member_ids[:1]},
        {"type": "group", "memberIds": member_ids, "name": "Committee"},
    ):
        conversation = await read_json(person.client.post("/conversations", json=body))
        await send_photo_message(db, person, conversation["id"])
    room_id = await create_room(db, [person.user, colleague.user])
    await send_photo_message(db, person, room_id)
    await read_json(person.client.post(f"/conversations/{room_id}/images", files=IMAGE_UPLOAD))
    await create_block(db, person.user, blocked_user)


async def add_alert_history(db, person, colleague):
    await send_digest(db, colleague.user.id, cutoff_time=get_current_time())
    await db.commit()
    await read_json(person.client.post("/devices", json={"token": MARKER, "platform": "ios"}))
    for reporter, subject in [(person, colleague), (colleague, person)]:
        report = {"userId": str(subject.user.id), "reason": "other", "details": MARKER}
        await read_json(reporter.client.post("/reports", json=report))


async def add_staff_history(db, person, staff_client):
    await read_json(staff_client.put(f"/staff/members/{person.user.id}/staff-role"))
    ticket = await create_ticket(db, person.user)
    scan = {"eventId": str(ticket.event_id), "ticketCode": ticket.ticket_code}
    await read_json(person.client.post("/checkin", json=scan))
    await read_json(staff_client.delete(f"/staff/members/{person.user.id}/staff-role"))


async def create_account_history(db, create_client, colleague):
    person = await create_profile(db, create_client)
    await add_ticket_history(db, person, colleague)
    await add_network_history(db, person, colleague)
    await add_alert_history(db, person, colleague)
    await add_staff_history(
        db, person, await create_client(await create_user(db, has_staff_role=True))
    )
    return person
