from datetime import timedelta

import pytest

from lapel.clock import get_current_time
from tests.support.checkout import (
    BUYER_AND_GUEST,
    GUEST,
    buy_tickets,
    create_registration,
    fetch_tickets,
)
from tests.support.factories import create_event, create_ticket, create_ticket_type, create_user
from tests.support.responses import get_item_values


async def create_past_ticket(db, user):
    event = await create_event(db, starts_at=get_current_time() - timedelta(days=7))
    return await create_ticket(db, user, event)


async def test_buyer_sees_every_seat_and_a_guest_only_their_own(db, create_client, attendee_client):
    guest_client = await create_client(await create_user(db, **GUEST))

    await buy_tickets(attendee_client, await create_ticket_type(db), **BUYER_AND_GUEST)

    assert [ticket["seatNumber"] for ticket in await fetch_tickets(attendee_client)] == [1, 2]
    assert [ticket["seatNumber"] for ticket in await fetch_tickets(guest_client)] == [2]


async def test_hold_is_listed_as_an_order_without_tickets(db, attendee_client):
    hold = await create_registration(attendee_client, await create_ticket_type(db))

    my_tickets = (await attendee_client.get("/me/tickets")).json()

    assert (my_tickets["events"], my_tickets["unpaidRegistrations"]) == ([], [hold])


async def test_ended_event_moves_to_the_past_list(db, attendee, attendee_client):
    ticket = await create_past_ticket(db, attendee)

    response = await attendee_client.get("/me/tickets/past-events")

    assert get_item_values(response, "id") == [str(ticket.event_id)]
    assert await fetch_tickets(attendee_client) == []


async def test_past_ticket_can_be_opened(db, attendee, attendee_client):
    ticket = await create_past_ticket(db, attendee)

    response = await attendee_client.get(f"/events/{ticket.event_id}/tickets")

    assert response.json()["tickets"][0]["ticketCode"] == ticket.ticket_code


@pytest.mark.parametrize(
    ("url", "expected_count"), [("/me/tickets", 6), ("/me/tickets/past-events", 2)]
)
async def test_statement_count_is_constant(
    db, attendee, attendee_client, record_statements, url, expected_count
):
    for _ in range(3):
        await create_ticket(db, attendee)
        await create_past_ticket(db, attendee)
        await create_registration(attendee_client, await create_ticket_type(db))

    with record_statements() as statements:
        await attendee_client.get(url)

    assert len(statements) == expected_count
