from datetime import UTC, datetime

import pytest

from lapel.clock import get_current_time
from tests.support.agenda import create_session
from tests.support.factories import create_event

STARTS_AT = datetime(2099, 1, 15, 14, tzinfo=UTC)


async def test_calendar_file_is_public_and_in_utc(db, anonymous_client):
    event = await create_event(db, starts_at=STARTS_AT)

    response = await anonymous_client.get(f"/events/{event.id}/calendar.ics")

    assert "DTSTART:20990115T140000Z\r\n" in response.text


async def test_calendar_file_marks_a_cancellation(db, anonymous_client):
    event = await create_event(db, cancelled_at=get_current_time())

    response = await anonymous_client.get(f"/events/{event.id}/calendar.ics")

    assert "STATUS:CANCELLED\r\n" in response.text


async def test_personal_calendar_has_the_stars_of_one_event(db, attendee_client):
    event = await create_event(db)
    await create_session(db, event, title="Not starred")
    for session in [await create_session(db, event, title="Starred"), await create_session(db)]:
        await attendee_client.put(f"/me/starred-sessions/{session.id}")

    response = await attendee_client.get(f"/events/{event.id}/my-agenda.ics")

    summaries = [line for line in response.text.splitlines() if line.startswith("SUMMARY")]
    assert summaries == ["SUMMARY:Starred"]


async def test_personal_calendar_without_stars_is_refused(db, attendee_client):
    event = await create_event(db)

    response = await attendee_client.get(f"/events/{event.id}/my-agenda.ics")

    assert response.json()["code"] == "empty_agenda"


@pytest.mark.parametrize("resource", ["view", "calendar.ics"])
async def test_draft_is_not_public(db, anonymous_client, resource):
    event = await create_event(db, published=False)

    response = await anonymous_client.get(f"/events/{event.id}/{resource}")

    assert response.status_code == 404
    assert event.title not in response.text


async def test_open_graph_title_is_escaped(db, anonymous_client):
    event = await create_event(db, title='M&A "Day" <b>')

    response = await anonymous_client.get(f"/events/{event.id}/view")

    assert '"og:title" content="M&amp;A &#34;Day&#34; &lt;b&gt;"' in response.text


async def test_page_shows_times_in_the_events_time_zone(db, anonymous_client):
    event = await create_event(db, starts_at=STARTS_AT, timezone="America/New_York")

    response = await anonymous_client.get(f"/events/{event.id}/view")

    assert "9:00 AM EST" in response.text


async def test_page_links_to_the_app(db, anonymous_client):
    event = await create_event(db)

    response = await anonymous_client.get(f"/events/{event.id}/view")

    assert f'href="lapel://events/{event.id}/view"' in response.text
