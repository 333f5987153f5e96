import asyncio
from datetime import datetime

import pytest

from lapel.clock import get_current_time
from lapel.registrations.models import Registration, TicketStatus
from tests.support.checkin import (
    build_queued_scan,
    fetch_checkin_times,
    fetch_conflicts,
    scan_ticket,
    send_batch,
)
from tests.support.factories import create_event, create_ticket, create_user

EARLIER_TIME = "2025-03-18T08:52:00Z"
LATER_TIME = "2025-03-18T09:10:00Z"


@pytest.mark.parametrize("times", [(EARLIER_TIME, LATER_TIME), (LATER_TIME, EARLIER_TIME)])
async def test_earliest_scan_wins_in_any_arrival_order(staff_client, event, ticket, times):
    for scanned_at in times:
        await send_batch(staff_client, event, build_queued_scan(ticket, scanned_at))

    [conflict] = await fetch_conflicts(staff_client, event)
    assert (conflict["checkedInAt"], conflict["scannedAt"]) == (EARLIER_TIME, LATER_TIME)


async def test_earlier_scan_moves_the_time_of_the_registration(db, staff_client, event, ticket):
    await scan_ticket(staff_client, ticket)

    await send_batch(staff_client, event, build_queued_scan(ticket, EARLIER_TIME))

    registration = await db.get_one(Registration, ticket.registration_id, populate_existing=True)
    assert registration.checked_in_at == datetime.fromisoformat(EARLIER_TIME)


async def test_conflict_names_both_staff_users(db, create_client, staff_client, event, ticket):
    other_client = await create_client(await create_user(db, name="Aiko", has_staff_role=True))
    await scan_ticket(staff_client, ticket)

    await send_batch(other_client, event, build_queued_scan(ticket, EARLIER_TIME))

    [conflict] = await fetch_conflicts(staff_client, event)
    assert (conflict["firstStaffName"], conflict["staffName"]) == ("Aiko", "Grace Lindqvist")


async def test_parallel_retries_of_a_batch_apply_it_once(staff_client, event, ticket):
    scans = [build_queued_scan(ticket, time) for time in (EARLIER_TIME, LATER_TIME)]

    responses = await asyncio.gather(*(send_batch(staff_client, event, *scans) for _ in range(4)))

    assert sorted(response["newConflictCount"] for response in responses) == [0, 0, 0, 1]


async def test_scan_whose_response_was_lost_is_no_conflict(staff_client, event, ticket):
    await scan_ticket(staff_client, ticket, scanId="scan-1")

    await send_batch(staff_client, event, build_queued_scan(ticket, EARLIER_TIME, scanId="scan-1"))

    assert await fetch_conflicts(staff_client, event) == []


async def test_admission_despite_a_lost_refusal_is_a_conflict(staff_client, event, ticket):
    await send_batch(staff_client, event, build_queued_scan(ticket, EARLIER_TIME))
    await scan_ticket(staff_client, ticket, scanId="scan-2")

    await send_batch(staff_client, event, build_queued_scan(ticket, LATER_TIME, scanId="scan-2"))

    assert len(await fetch_conflicts(staff_client, event)) == 1


async def test_admission_after_cancellation_is_a_conflict(db, staff_client, attendee, event):
    ticket = await create_ticket(db, attendee, event, status=TicketStatus.CANCELLED)

    await send_batch(staff_client, event, build_queued_scan(ticket, EARLIER_TIME))

    [conflict] = await fetch_conflicts(staff_client, event)
    assert (conflict["reason"], conflict["checkedInAt"]) == ("cancelled", None)


async def test_admission_with_a_transferred_code_is_a_conflict(
    staff_client, attendee_client, event, ticket
):
    transfer = {"name": "Ben Adeyemi", "email": "ben@example.org"}
    await attendee_client.post(f"/tickets/{ticket.id}/transfer", json=transfer)

    await send_batch(staff_client, event, build_queued_scan(ticket, EARLIER_TIME))

    [conflict] = await fetch_conflicts(staff_client, event)
    assert conflict["reason"] == "unknown"


async def test_batch_leaves_a_ticket_of_another_event_unused(db, staff_client, event, ticket):
    await send_batch(staff_client, await create_event(db), build_queued_scan(ticket, EARLIER_TIME))

    assert await fetch_checkin_times(staff_client, event) == [None]


async def test_scan_that_the_device_refused_leaves_the_ticket_unused(staff_client, event, ticket):
    await send_batch(staff_client, event, build_queued_scan(ticket, LATER_TIME, isAdmitted=False))

    assert await fetch_checkin_times(staff_client, event) == [None]


async def test_refused_second_scan_is_no_conflict(staff_client, event, ticket):
    admission = build_queued_scan(ticket, EARLIER_TIME)
    refusal = build_queued_scan(ticket, LATER_TIME, isAdmitted=False)

    response = await send_batch(staff_client, event, admission, refusal)

    assert [item["result"] for item in response["results"]] == ["checked_in", "already_checked_in"]
    assert response["newConflictCount"] == 0


async def test_device_can_withdraw_its_admission(staff_client, event, ticket):
    scan = build_queued_scan(ticket, EARLIER_TIME)

    await send_batch(staff_client, event, scan, scan | {"isAdmitted": False})

    assert await fetch_checkin_times(staff_client, event) == [None]


async def test_next_admission_replaces_a_withdrawn_one(staff_client, event, ticket):
    scan = build_queued_scan(ticket, EARLIER_TIME)
    await send_batch(staff_client, event, scan, build_queued_scan(ticket, LATER_TIME))

    await send_batch(staff_client, event, scan | {"isAdmitted": False})

    assert await fetch_checkin_times(staff_client, event) == [LATER_TIME]
    assert await fetch_conflicts(staff_client, event) == []


async def test_retried_batch_does_not_revert_an_undo(staff_client, event, ticket):
    scan = build_queued_scan(ticket, EARLIER_TIME)
    await send_batch(staff_client, event, scan)
    await staff_client.delete(f"/checkin/tickets/{ticket.id}")

    await send_batch(staff_client, event, scan)

    assert await fetch_checkin_times(staff_client, event) == [None]


async def test_future_scan_time_is_limited_to_the_present(staff_client, event, ticket):
    await send_batch(staff_client, event, build_queued_scan(ticket, "2150-01-01T00:00:00Z"))

    [checked_in_at] = await fetch_checkin_times(staff_client, event)
    assert datetime.fromisoformat(checked_in_at) <= get_current_time()


async def test_batch_takes_eleven_statements(db, staff_client, attendee, event, record_statements):
    tickets = [await create_ticket(db, attendee, event) for _ in range(5)]
    scans = [build_queued_scan(ticket, EARLIER_TIME) for ticket in tickets]

    with record_statements() as statements:
        await send_batch(staff_client, event, *scans)

    assert len(statements) == 11
