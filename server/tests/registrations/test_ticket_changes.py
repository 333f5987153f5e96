from datetime import timedelta

import pytest

from lapel.clock import get_current_time
from lapel.registrations.holders import claim_assigned_tickets, has_valid_ticket
from lapel.registrations.models import Ticket, TicketStatus
from lapel.registrations.ticket_codes import format_ticket_code
from tests.support.checkout import GUEST, buy_tickets, fetch_tickets
from tests.support.factories import create_event, create_ticket, create_ticket_type, create_user
from tests.support.smtp import get_text

EVERY_CHANGE = pytest.mark.parametrize(
    ("method", "action"), [("POST", "transfer"), ("POST", "cancellation"), ("PUT", "holder")]
)


@pytest.fixture
async def ticket(db, attendee):
    return await create_ticket(db, attendee, is_listed=True)


@pytest.fixture
async def second_seat(db, attendee_client):
    registration = await buy_tickets(attendee_client, await create_ticket_type(db), quantity=2)
    return await db.get_one(Ticket, registration["tickets"][1]["id"])


async def transfer_ticket(client, ticket, recipient):
    body = {"name": recipient.name, "email": recipient.email.upper()}
    return await client.post(f"/tickets/{ticket.id}/transfer", json=body)


async def test_new_holder_gets_a_new_code(attendee_client, member, member_client, ticket):
    await transfer_ticket(attendee_client, ticket, member)

    [received_ticket] = await fetch_tickets(member_client)
    assert received_ticket["ticketCode"] not in (None, ticket.ticket_code)


async def test_new_holder_is_mailed_the_code(db, attendee_client, member, inbox, ticket):
    await transfer_ticket(attendee_client, ticket, member)

    await db.refresh(ticket)
    [message] = await inbox.fetch_messages(member.email)
    assert format_ticket_code(ticket.ticket_code) in get_text(message)


async def test_transferred_seat_has_the_scanner_number(
    attendee_client, member, member_client, staff_client, second_seat
):
    await transfer_ticket(attendee_client, second_seat, member)

    [ticket] = await fetch_tickets(member_client)
    scan = {"eventId": ticket["eventId"], "ticketCode": ticket["ticketCode"]}
    scanned_ticket = (await staff_client.post("/checkin", json=scan)).json()["ticket"]
    assert (ticket["seatNumber"], ticket["seatCount"]) == (2, 2)
    assert (scanned_ticket["seatNumber"], scanned_ticket["seatCount"]) == (2, 2)


async def test_transfer_mail_names_the_seat(attendee_client, member, inbox, second_seat):
    await transfer_ticket(attendee_client, second_seat, member)

    [message] = await inbox.fetch_messages(member.email)
    assert "Seat 2 of 2" in get_text(message)


async def test_buyer_never_sees_a_transferred_code(db, attendee_client, member, ticket):
    responses = [
        await transfer_ticket(attendee_client, ticket, member),
        await attendee_client.get(f"/registrations/{ticket.registration_id}"),
        await attendee_client.get("/me/tickets"),
    ]

    await db.refresh(ticket)
    assert not any(ticket.ticket_code in response.raise_for_status().text for response in responses)


async def test_transfer_moves_event_access(db, attendee, attendee_client, member, ticket):
    await transfer_ticket(attendee_client, ticket, member)

    assert await has_valid_ticket(db, member.id, ticket.event_id)
    assert not await has_valid_ticket(db, attendee.id, ticket.event_id)


async def test_transfer_clears_the_attendee_list_opt_in(attendee_client, member, ticket):
    response = await transfer_ticket(attendee_client, ticket, member)

    assert response.json()["isListed"] is False


async def test_repeated_transfer_changes_nothing(attendee_client, member, member_client, ticket):
    await transfer_ticket(attendee_client, ticket, member)
    expected_tickets = await fetch_tickets(member_client)

    response = await transfer_ticket(attendee_client, ticket, member)

    assert response.status_code == 200
    assert await fetch_tickets(member_client) == expected_tickets


async def test_unverified_recipient_gets_the_ticket_on_verification(db, attendee_client, ticket):
    recipient = await create_user(db, is_email_verified=False)
    await transfer_ticket(attendee_client, ticket, recipient)
    assert not await has_valid_ticket(db, recipient.id, ticket.event_id)

    await claim_assigned_tickets(db, recipient)

    assert await has_valid_ticket(db, recipient.id, ticket.event_id)


@EVERY_CHANGE
async def test_buyer_cannot_change_a_transferred_seat(
    attendee_client, member, ticket, method, action
):
    await transfer_ticket(attendee_client, ticket, member)

    response = await attendee_client.request(method, f"/tickets/{ticket.id}/{action}", json=GUEST)

    assert (response.status_code, response.json()["code"]) == (403, "ticket_transferred")


@EVERY_CHANGE
async def test_checked_in_seat_cannot_be_changed(db, attendee, attendee_client, method, action):
    ticket = await create_ticket(db, attendee, status=TicketStatus.CHECKED_IN)

    response = await attendee_client.request(method, f"/tickets/{ticket.id}/{action}", json=GUEST)

    assert response.json()["code"] == "ticket_checked_in"


@EVERY_CHANGE
@pytest.mark.parametrize("column", ["starts_at", "change_deadline"])
async def test_changes_end_at_the_deadline(db, attendee, attendee_client, method, action, column):
    event = await create_event(db, **{column: get_current_time() - timedelta(minutes=1)})
    ticket = await create_ticket(db, attendee, event)

    response = await attendee_client.request(method, f"/tickets/{ticket.id}/{action}", json=GUEST)

    assert response.json()["code"] == "deadline_passed"


@EVERY_CHANGE
async def test_ticket_of_another_user_is_not_found(member_client, ticket, method, action):
    response = await member_client.request(method, f"/tickets/{ticket.id}/{action}", json=GUEST)

    assert response.status_code == 404


async def test_guest_cannot_transfer_the_seat(db, attendee_client, member, member_client):
    guests = [{"name": member.name, "email": member.email}]
    await buy_tickets(attendee_client, await create_ticket_type(db), attendees=guests)
    [ticket] = await fetch_tickets(member_client)

    response = await member_client.post(f"/tickets/{ticket['id']}/transfer", json=GUEST)

    assert response.json()["code"] == "buyer_only"


async def test_renaming_keeps_the_code(attendee_client, ticket):
    response = await attendee_client.put(
        f"/tickets/{ticket.id}/holder", json={"name": "Dr. Haddad"}
    )

    assert response.json()["holderName"] == "Dr. Haddad"
    assert response.json()["ticketCode"] == ticket.ticket_code


async def test_opt_in_lists_only_the_buyer(db, attendee_client):
    ticket_type = await create_ticket_type(db)

    registration = await buy_tickets(attendee_client, ticket_type, quantity=2, isListed=True)

    assert [ticket["isListed"] for ticket in registration["tickets"]] == [True, False]
