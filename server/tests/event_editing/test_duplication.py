from datetime import timedelta

from tests.support.agenda import create_session, create_speaker
from tests.support.factories import create_ticket, create_ticket_type

DUPLICATION = {"title": "Spring Summit", "startsAt": "2090-04-02T09:00:00-04:00"}


async def duplicate_event(staff_client, event):
    response = await staff_client.post(f"/staff/events/{event.id}/duplicates", json=DUPLICATION)
    return response.raise_for_status().json()


async def test_copy_is_a_draft(staff_client, event):
    copy = await duplicate_event(staff_client, event)

    assert copy["published"] is False


async def test_copy_keeps_the_duration(staff_client, event):
    copy = await duplicate_event(staff_client, event)

    assert (copy["startsAt"], copy["endsAt"]) == ("2090-04-02T13:00:00Z", "2090-04-02T21:00:00Z")


async def test_copied_ticket_type_has_no_sales(db, staff_client, attendee, event):
    await create_ticket(db, attendee, event)

    copy = await duplicate_event(staff_client, event)

    assert [ticket_type["sold"] for ticket_type in copy["ticketTypes"]] == [0]


async def test_sale_period_keeps_local_time_across_daylight_saving(db, staff_client, event):
    await create_ticket_type(db, event, sales_end_at=event.starts_at - timedelta(days=32))

    copy = await duplicate_event(staff_client, event)

    assert copy["ticketTypes"][0]["salesEndAt"] == "2090-03-01T14:00:00Z"


async def test_copied_session_has_the_copied_speaker(db, staff_client, event):
    source_speaker = await create_speaker(db, await create_session(db, event))

    copy = await duplicate_event(staff_client, event)

    agenda = (await staff_client.get(f"/events/{copy['id']}/agenda")).json()
    [speaker_id] = agenda["sessions"][0]["speakerIds"]
    assert speaker_id == agenda["speakers"][0]["id"] != str(source_speaker.id)
