import asyncio
from collections import Counter
from uuid import uuid4

import pytest
from sqlalchemy import select

from lapel.events.models import Event
from lapel.registrations.models import Registration, Ticket, TicketStatus
from lapel.registrations.ticket_codes import format_ticket_code
from tests.support.checkin import fetch_checkin_times, fetch_ticket_list, scan_ticket
from tests.support.checkout import BUYER_AND_GUEST, buy_tickets, fetch_status, wait_until_blocked
from tests.support.factories import create_event, create_ticket, create_ticket_type


@pytest.fixture
async def two_seats(db, attendee_client, event):
    await buy_tickets(attendee_client, await create_ticket_type(db, event), **BUYER_AND_GUEST)
    return (await db.scalars(select(Ticket).order_by(Ticket.seat_number))).all()


async def test_first_scan_checks_in_the_holder(staff_client, ticket):
    response = await scan_ticket(staff_client, ticket)

    assert (response["result"], response["attendeeName"]) == ("checked_in", "Noor Haddad")


async def test_response_has_the_stored_state_of_the_ticket(staff_client, event, ticket):
    response = await scan_ticket(staff_client, ticket)

    assert (await fetch_ticket_list(staff_client, event))["items"] == [response["ticket"]]


async def test_second_scan_reports_the_earlier_time(staff_client, ticket):
    first_response = await scan_ticket(staff_client, ticket)

    response = await scan_ticket(staff_client, ticket)

    assert response["result"] == "already_checked_in"
    assert response["checkedInAt"] == first_response["checkedInAt"]


async def test_retry_repeats_the_first_result(staff_client, ticket):
    first_response = await scan_ticket(staff_client, ticket, scanId="scan-1")

    assert await scan_ticket(staff_client, ticket, scanId="scan-1") == first_response


async def test_reused_scan_id_does_not_admit_another_code(staff_client, ticket):
    await scan_ticket(staff_client, ticket, scanId="scan-1")

    response = await scan_ticket(staff_client, ticket, scanId="scan-1", ticketCode="7KQ2M9XD4TVB")

    assert response["result"] == "invalid"


async def test_code_is_accepted_in_any_case_and_grouping(staff_client, ticket):
    typed_code = format_ticket_code(ticket.ticket_code).lower()

    response = await scan_ticket(staff_client, ticket, ticketCode=typed_code)

    assert response["result"] == "checked_in"


@pytest.mark.parametrize(
    ("status", "expected_reason"),
    [(TicketStatus.HELD, "unpaid"), (TicketStatus.CANCELLED, "cancelled")],
)
async def test_unusable_ticket_is_invalid(db, staff_client, attendee, status, expected_reason):
    ticket = await create_ticket(db, attendee, status=status)

    response = await scan_ticket(staff_client, ticket)

    assert (response["result"], response["reason"]) == ("invalid", expected_reason)


@pytest.mark.parametrize(
    "code", ["7KQ2M9XD4TVB", "", "\x00", "https://example.org/" * 200], ids=len
)
async def test_any_other_text_is_an_unknown_code(staff_client, ticket, code):
    response = await scan_ticket(staff_client, ticket, ticketCode=code)

    assert (response["result"], response["reason"]) == ("invalid", "unknown")


async def test_ticket_of_another_event_is_named_and_stays_unused(db, staff_client, event, ticket):
    other_event = await create_event(db, title="CFO Dinner")

    response = await scan_ticket(staff_client, ticket, eventId=str(other_event.id))

    assert (response["reason"], response["otherEventTitle"]) == ("wrong_event", event.title)
    assert await fetch_checkin_times(staff_client, event) == [None]


async def test_unknown_event_is_not_found(staff_client):
    response = await staff_client.post("/checkin", json={"eventId": str(uuid4()), "ticketCode": ""})

    assert response.status_code == 404


async def test_first_seat_scanned_checks_in_the_registration(
    staff_client, attendee_client, two_seats
):
    await scan_ticket(staff_client, two_seats[1])

    assert await fetch_status(attendee_client, {"id": two_seats[1].registration_id}) == "checked_in"


async def test_each_seat_is_checked_in_separately(staff_client, two_seats):
    responses = await asyncio.gather(*(scan_ticket(staff_client, seat) for seat in two_seats))

    assert [response["result"] for response in responses] == ["checked_in", "checked_in"]


async def test_twenty_parallel_scans_give_one_checkin(staff_client, ticket):
    responses = await asyncio.gather(*(scan_ticket(staff_client, ticket) for _ in range(20)))

    result_counts = Counter(response["result"] for response in responses)
    assert result_counts == {"checked_in": 1, "already_checked_in": 19}


@pytest.mark.parametrize(
    ("earlier_model", "later_model"), [(Event, Registration), (Registration, Ticket)]
)
async def test_scan_keeps_the_lock_order(db, staff_client, ticket, earlier_model, later_model):
    await db.execute(select(earlier_model.id).with_for_update())
    scan = asyncio.create_task(scan_ticket(staff_client, ticket))
    await wait_until_blocked(db)

    unlocked_id = await db.scalar(select(later_model.id).with_for_update(skip_locked=True))
    await db.commit()
    await scan

    assert unlocked_id is not None


async def test_scan_takes_three_statements(staff_client, ticket, record_statements):
    with record_statements() as statements:
        await scan_ticket(staff_client, ticket)

    assert len(statements) == 3


async def test_undone_ticket_can_be_checked_in_again(staff_client, ticket):
    await scan_ticket(staff_client, ticket)

    await staff_client.delete(f"/checkin/tickets/{ticket.id}")

    assert (await scan_ticket(staff_client, ticket))["result"] == "checked_in"


async def test_retry_after_undo_does_not_check_in(staff_client, event, ticket):
    await scan_ticket(staff_client, ticket, scanId="scan-1")
    await staff_client.delete(f"/checkin/tickets/{ticket.id}")

    await scan_ticket(staff_client, ticket, scanId="scan-1")

    assert await fetch_checkin_times(staff_client, event) == [None]


@pytest.mark.parametrize(("scan_count", "expected_status"), [(1, "confirmed"), (2, "checked_in")])
async def test_registration_follows_its_remaining_checkins_after_undo(
    staff_client, attendee_client, two_seats, scan_count, expected_status
):
    for seat in two_seats[:scan_count]:
        await scan_ticket(staff_client, seat)

    await staff_client.delete(f"/checkin/tickets/{two_seats[0].id}")

    status = await fetch_status(attendee_client, {"id": two_seats[0].registration_id})
    assert status == expected_status


@pytest.mark.parametrize(
    "route",
    [
        "POST /checkin",
        "POST /checkin/batch",
        "DELETE /checkin/tickets/{id}",
        "GET /checkin/events",
        "GET /checkin/events/{id}/tickets",
        "GET /checkin/events/{id}/conflicts",
    ],
)
async def test_checkin_is_for_staff_only(attendee_client, route):
    response = await attendee_client.request(*route.format(id=uuid4()).split())

    assert response.status_code == 403
