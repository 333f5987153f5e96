from sqlalchemy import select

from lapel.audit.models import AuditEntry
from lapel.registrations.models import Registration, WaitlistEntry
from tests.support.factories import create_ticket, create_ticket_type, save_row

TICKET_TYPE_BODY = {
    "name": "General admission",
    "priceCents": 24900,
    "currency": "USD",
    "capacity": 10,
    "memberOnly": False,
}


async def test_new_ticket_type_is_offered_to_attendees(staff_client, attendee_client, event):
    await staff_client.post(f"/staff/events/{event.id}/ticket-types", json=TICKET_TYPE_BODY)

    response = await attendee_client.get(f"/events/{event.id}")
    assert response.json()["ticketTypes"][0]["remainingCount"] == 10


async def test_sales_must_end_after_they_start(staff_client, event):
    period = {"salesStartAt": "2090-01-10T00:00:00Z", "salesEndAt": "2090-01-01T00:00:00Z"}

    response = await staff_client.post(
        f"/staff/events/{event.id}/ticket-types", json=TICKET_TYPE_BODY | period
    )

    assert list(response.json()["fieldErrors"]) == ["salesEndAt"]


async def test_capacity_cannot_go_below_sold(db, staff_client):
    ticket_type = await create_ticket_type(db, sold=11)

    response = await staff_client.put(
        f"/staff/ticket-types/{ticket_type.id}", json=TICKET_TYPE_BODY
    )

    assert "at least 11" in response.json()["fieldErrors"]["capacity"]


async def test_raised_capacity_is_offered_to_waitlist(db, staff_client, attendee, inbox):
    ticket_type = await create_ticket_type(db, capacity=9, sold=9)
    await save_row(db, WaitlistEntry(ticket_type_id=ticket_type.id, user_id=attendee.id))

    await staff_client.put(f"/staff/ticket-types/{ticket_type.id}", json=TICKET_TYPE_BODY)

    [message] = await inbox.fetch_messages(attendee.email)
    assert "A seat opened up" in message["Subject"]


async def test_price_change_is_audited(db, staff_client):
    ticket_type = await create_ticket_type(db, price_cents=19900)

    await staff_client.put(f"/staff/ticket-types/{ticket_type.id}", json=TICKET_TYPE_BODY)

    assert "from $199.00 to $249.00" in await db.scalar(select(AuditEntry.summary))


async def test_unused_ticket_type_can_be_deleted(db, staff_client, event):
    ticket_type = await create_ticket_type(db, event)

    await staff_client.delete(f"/staff/ticket-types/{ticket_type.id}")

    response = await staff_client.get(f"/staff/events/{event.id}")
    assert response.json()["ticketTypes"] == []


async def test_ticket_type_with_registration_cannot_be_deleted(db, staff_client, attendee):
    await create_ticket(db, attendee)
    ticket_type_id = await db.scalar(select(Registration.ticket_type_id))

    response = await staff_client.delete(f"/staff/ticket-types/{ticket_type_id}")

    assert response.json()["code"] == "ticket_type_has_registrations"
