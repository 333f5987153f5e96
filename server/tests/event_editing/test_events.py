from datetime import timedelta
from uuid import uuid4

import pytest

from lapel.clock import get_current_time
from tests.support.factories import create_event, create_ticket, create_ticket_type
from tests.support.responses import get_item_values


async def test_published_event_is_listed_for_attendees(staff_client, attendee_client, event_body):
    await staff_client.post("/staff/events", json=event_body | {"published": True})

    response = await attendee_client.get("/events")
    assert get_item_values(response, "title") == ["Annual Summit"]


async def test_new_event_is_a_hidden_draft(staff_client, attendee_client, event_body):
    creation = await staff_client.post("/staff/events", json=event_body)

    response = await attendee_client.get(f"/events/{creation.json()['id']}")
    assert response.status_code == 404


async def test_member_cannot_create_event(member_client, event_body):
    response = await member_client.post("/staff/events", json=event_body)

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("endsAt", "2090-02-01T09:00:00-05:00"),
        ("startsAt", "2090-02-01T09:00:00"),
        ("timezone", "Eastern"),
        ("title", " "),
        ("coverImageId", "3f0c8a52-0000-4000-8000-000000000000"),
    ],
)
async def test_invalid_value_is_reported_at_its_field(staff_client, event_body, field_name, value):
    response = await staff_client.post("/staff/events", json=event_body | {field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_publishing_makes_draft_visible(db, staff_client, attendee_client):
    draft = await create_event(db, published=False)

    await staff_client.put(f"/staff/events/{draft.id}/publication")

    assert (await attendee_client.get(f"/events/{draft.id}")).status_code == 200


async def test_unpublishing_hides_event(staff_client, attendee_client, event):
    await staff_client.delete(f"/staff/events/{event.id}/publication")

    assert (await attendee_client.get(f"/events/{event.id}")).status_code == 404


@pytest.mark.parametrize("path_suffix", ["", "/publication"])
async def test_event_with_registration_is_neither_deleted_nor_unpublished(
    db, staff_client, attendee, event, path_suffix
):
    await create_ticket(db, attendee, event)

    response = await staff_client.delete(f"/staff/events/{event.id}{path_suffix}")

    assert response.json()["code"] == "event_has_registrations"


async def test_event_without_registrations_can_be_deleted(db, staff_client, event):
    await create_ticket_type(db, event)

    await staff_client.delete(f"/staff/events/{event.id}")

    assert (await staff_client.get(f"/staff/events/{event.id}")).status_code == 404


async def test_cancelled_event_cannot_be_edited(db, staff_client, event_body):
    event = await create_event(db, cancelled_at=get_current_time())

    response = await staff_client.put(f"/staff/events/{event.id}", json=event_body)

    assert response.json()["code"] == "event_cancelled"


async def test_unknown_event_cannot_be_edited(staff_client, event_body):
    response = await staff_client.put(f"/staff/events/{uuid4()}", json=event_body)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [
        ({"status": "upcoming"}, ["Draft", "Published"]),
        ({"status": "draft"}, ["Draft"]),
        ({"status": "past"}, ["Ended"]),
        ({"query": "publ"}, ["Published"]),
    ],
)
async def test_event_list_is_filtered(db, staff_client, params, expected_titles):
    await create_event(db, title="Draft", published=False)
    await create_event(db, title="Published")
    await create_event(db, title="Ended", starts_at=get_current_time() - timedelta(days=2))

    response = await staff_client.get("/staff/events", params=params)

    assert get_item_values(response, "title") == expected_titles


async def test_event_list_takes_two_statements(db, staff_client, record_statements):
    for _ in range(3):
        await create_ticket_type(db)

    with record_statements() as statements:
        await staff_client.get("/staff/events")

    assert len(statements) == 2
