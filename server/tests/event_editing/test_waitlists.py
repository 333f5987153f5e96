from datetime import UTC, datetime

import pytest

from lapel.registrations.models import WaitlistEntry
from tests.support.checkout import fetch_ticket_option
from tests.support.factories import create_ticket_type, save_row


@pytest.fixture
async def ticket_type(db, event):
    return await create_ticket_type(db, event, capacity=1)


@pytest.fixture
async def entry(db, attendee, ticket_type):
    return await save_row(db, WaitlistEntry(ticket_type_id=ticket_type.id, user_id=attendee.id))


async def test_staff_see_how_many_people_wait(staff_client, event, entry):
    response = await staff_client.get(f"/staff/events/{event.id}")

    assert response.json()["ticketTypes"][0]["waitlistCount"] == 1


async def test_earlier_start_shortens_an_offer(
    db, staff_client, event, event_body, ticket_type, entry
):
    ticket_type.sold, entry.offer_expires_at = 1, event.starts_at
    await db.commit()
    body = event_body | {"startsAt": "2090-02-01T12:00:00Z"}

    await staff_client.put(f"/staff/events/{event.id}", json=body)

    await db.refresh(entry)
    assert entry.offer_expires_at == datetime(2090, 2, 1, 12, tzinfo=UTC)


async def test_postponement_offers_a_seat_that_was_freed_after_the_start(
    db, staff_client, attendee_client, event, event_body, ticket_type, entry
):
    event.starts_at = datetime(2020, 2, 1, tzinfo=UTC)
    await db.commit()

    await staff_client.put(f"/staff/events/{event.id}", json=event_body)

    assert (await fetch_ticket_option(attendee_client, ticket_type))["remainingCount"] == 1


async def test_event_with_a_waitlist_cannot_be_unpublished(staff_client, event, entry):
    response = await staff_client.delete(f"/staff/events/{event.id}/publication")

    assert response.status_code == 422
