import asyncio
from uuid import uuid4

import pytest

from lapel.registrations.models import TicketStatus
from tests.support.checkout import BUYER_AND_GUEST, GUEST, buy_tickets
from tests.support.factories import create_event, create_ticket, create_ticket_type
from tests.support.responses import get_item_values


@pytest.fixture
async def event(db):
    return await create_event(db)


@pytest.fixture
async def registration(db, attendee_client, event):
    ticket_type = await create_ticket_type(db, event)
    return await buy_tickets(attendee_client, ticket_type, **BUYER_AND_GUEST)


async def fetch_attendees(client, event, **params):
    return await client.get(f"/staff/events/{event.id}/attendees", params=params)


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({}, ["Émile Roy", "Zoe Park"]),
        ({"query": "emi"}, ["Émile Roy"]),
        ({"query": "finance@solano"}, ["Émile Roy"]),
        ({"query": "7kq2-m9xd-4tvb"}, ["Zoe Park"]),
        ({"status": "cancelled"}, ["Zoe Park"]),
    ],
)
async def test_list_is_filtered(db, staff_client, attendee, event, params, expected_names):
    cancelled_seat = {"ticket_code": "7KQ2M9XD4TVB", "status": TicketStatus.CANCELLED}
    await create_ticket(db, attendee, event, holder_name="Zoe Park", **cancelled_seat)
    await create_ticket(
        db, attendee, event, holder_name="Émile Roy", holder_email="finance@solano.example.org"
    )
    await create_ticket(db, attendee, holder_name="Emil of another event")

    response = await fetch_attendees(staff_client, event, **params)

    assert get_item_values(response, "holderName") == expected_names


async def test_list_takes_two_statements(staff_client, event, registration, record_statements):
    with record_statements() as statements:
        await fetch_attendees(staff_client, event)

    assert len(statements) == 2


async def test_door_ticket_can_be_paid_and_checked_in_at_once(db, staff_client):
    ticket_type = await create_ticket_type(db)
    body = {"ticketTypeId": str(ticket_type.id), "isComplimentary": False, "isCheckedIn": True}

    ticket = (await staff_client.post("/staff/tickets", json=body | GUEST)).json()

    assert (ticket["status"], ticket["paymentMethod"]) == ("checked_in", "manual")


async def test_retried_issuance_returns_the_first_ticket(db, staff_client):
    ticket_type = await create_ticket_type(db)
    body = {"ticketTypeId": str(ticket_type.id), "isComplimentary": False, "issuanceId": "sale-1"}

    responses = await asyncio.gather(
        *(staff_client.post("/staff/tickets", json=body | GUEST) for _ in range(3))
    )

    assert len({response.json()["id"] for response in responses}) == 1


async def test_complimentary_ticket_has_no_payment(db, staff_client):
    ticket_type = await create_ticket_type(db)
    body = {"ticketTypeId": str(ticket_type.id), "name": "Ben Adeyemi", "isComplimentary": True}

    ticket = (await staff_client.post("/staff/tickets", json=body)).json()

    assert (ticket["status"], ticket["priceCents"], ticket["paymentId"]) == ("confirmed", 0, None)


async def test_cancelling_one_seat_keeps_the_other(staff_client, event, registration):
    url = f"/staff/registrations/{registration['id']}/cancellation"

    await staff_client.post(url, json={"ticketId": registration["tickets"][1]["id"]})

    response = await fetch_attendees(staff_client, event, status="confirmed")
    assert get_item_values(response, "holderName") == ["Noor Haddad"]


async def test_announcement_is_mailed_to_buyers_and_guests(
    staff_client, attendee, event, registration, inbox
):
    announcement = {"title": "Doors open at 8", "body": "Use the north entrance."}

    await staff_client.post(f"/staff/events/{event.id}/announcements", json=announcement)

    for email in (attendee.email, GUEST["email"]):
        assert "Doors open at 8" in [mail["Subject"] for mail in await inbox.fetch_messages(email)]


@pytest.mark.parametrize(
    "route",
    [
        "GET /staff/events/{id}/attendees",
        "POST /staff/events/{id}/announcements",
        "POST /staff/tickets",
        "POST /staff/registrations/{id}/cancellation",
    ],
)
async def test_attendees_are_for_staff_only(attendee_client, route):
    response = await attendee_client.request(*route.format(id=uuid4()).split())

    assert response.status_code == 403
