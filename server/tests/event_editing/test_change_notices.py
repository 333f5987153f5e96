from sqlalchemy import select

from lapel.notifications.models import Notification
from tests.support.factories import create_ticket
from tests.support.smtp import get_text

LATER_START = {"startsAt": "2090-02-01T10:30:00-05:00"}
OTHER_VENUE = {"venueName": "The Exchange"}


async def test_holder_is_mailed_the_new_local_time(
    db, staff_client, attendee, inbox, event, event_body
):
    await create_ticket(db, attendee, event)

    await staff_client.put(f"/staff/events/{event.id}", json=event_body | LATER_START)

    [message] = await inbox.fetch_messages(attendee.email)
    assert "Feb 1, 2090 at 10:30 AM EST" in get_text(message)


async def test_holder_is_notified_of_new_venue(db, staff_client, attendee, event, event_body):
    await create_ticket(db, attendee, event)

    await staff_client.put(f"/staff/events/{event.id}", json=event_body | OTHER_VENUE)

    titles = await db.scalars(select(Notification.title).filter_by(user_id=attendee.id))
    assert titles.all() == ["New venue for Annual Summit"]


async def test_guest_is_mailed_the_new_venue(db, staff_client, attendee, inbox, event, event_body):
    await create_ticket(db, attendee, event, holder_user_id=None, holder_email="guest@example.org")

    await staff_client.put(f"/staff/events/{event.id}", json=event_body | OTHER_VENUE)

    [message] = await inbox.fetch_messages("guest@example.org")
    assert "The venue is now The Exchange" in get_text(message)


async def test_new_description_sends_no_mail(db, staff_client, attendee, inbox, event, event_body):
    await create_ticket(db, attendee, event)

    await staff_client.put(f"/staff/events/{event.id}", json=event_body | {"description": "New"})

    assert await inbox.fetch_messages(attendee.email) == []


async def test_correction_to_ended_event_sends_no_mail(
    db, staff_client, attendee, inbox, event, event_body
):
    await create_ticket(db, attendee, event)
    past_times = {"startsAt": "2020-02-01T09:00:00Z", "endsAt": "2020-02-01T17:00:00Z"}

    await staff_client.put(f"/staff/events/{event.id}", json=event_body | past_times)

    assert await inbox.fetch_messages(attendee.email) == []
