import asyncio
from datetime import timedelta

import pytest

from lapel.clock import get_current_time
from tests.support.factories import create_connection, create_event, create_ticket
from tests.support.responses import get_item_values


async def scan_card(client, user, **fields):
    return await client.post("/connections", json={"cardToken": user.card_token, **fields})


async def create_attended_event(db, holders, *, hours_since_start):
    event = await create_event(
        db, starts_at=get_current_time() - timedelta(hours=hours_since_start)
    )
    for holder in holders:
        await create_ticket(db, holder, event)
    return event


async def test_scan_creates_connection(member, attendee_client):
    response = await scan_card(attendee_client, member)

    assert (response.status_code, response.json()["contact"]["name"]) == (201, member.name)


async def test_scan_leaves_card_owner_contacts_unchanged(member, member_client, attendee_client):
    await scan_card(attendee_client, member)

    assert get_item_values(await member_client.get("/connections"), "id") == []


async def test_second_scan_returns_existing_connection(db, member, attendee, attendee_client):
    connection = await create_connection(db, attendee, member)

    response = await scan_card(attendee_client, member)

    assert (response.status_code, response.json()["id"]) == (200, str(connection.id))


async def test_concurrent_scans_create_one_connection(member, attendee_client):
    responses = await asyncio.gather(*(scan_card(attendee_client, member) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]


async def test_own_card_is_refused(member, member_client):
    response = await scan_card(member_client, member)

    assert (response.status_code, response.json()["code"]) == (422, "own_card")


async def test_request_without_contact_is_refused(member_client):
    response = await member_client.post("/connections", json={})

    assert response.status_code == 422


async def test_event_defaults_to_shared_event_in_progress(db, member, attendee, attendee_client):
    event = await create_attended_event(db, [member, attendee], hours_since_start=1)

    response = await scan_card(attendee_client, member)

    assert response.json()["metAtEventId"] == str(event.id)


async def test_event_requires_tickets_of_both_users(db, member, attendee, attendee_client):
    await create_attended_event(db, [attendee], hours_since_start=1)

    response = await scan_card(attendee_client, member)

    assert response.json()["metAtEventId"] is None


@pytest.mark.parametrize("hours_since_start", [-1, 48])
async def test_event_must_be_in_progress(db, member, attendee, attendee_client, hours_since_start):
    await create_attended_event(db, [member, attendee], hours_since_start=hours_since_start)

    response = await scan_card(attendee_client, member)

    assert response.json()["metAtEventId"] is None


async def test_queued_scan_keeps_event_at_scan_time(db, member, attendee, attendee_client):
    event = await create_attended_event(db, [member, attendee], hours_since_start=48)

    response = await scan_card(attendee_client, member, scannedAt=event.starts_at.isoformat())

    assert response.json()["metAtEventId"] == str(event.id)


async def test_future_scan_time_is_ignored(db, member, attendee, attendee_client):
    event = await create_attended_event(db, [member, attendee], hours_since_start=-48)

    response = await scan_card(attendee_client, member, scannedAt=event.starts_at.isoformat())

    assert response.json()["metAtEventId"] is None


async def test_first_scan_of_existing_contact_sets_event(db, member, attendee, attendee_client):
    await create_connection(db, attendee, member)
    event = await create_attended_event(db, [member, attendee], hours_since_start=1)

    response = await scan_card(attendee_client, member)

    assert response.json()["metAtEventId"] == str(event.id)
