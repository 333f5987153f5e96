from datetime import timedelta

import pytest

from lapel.clock import get_current_time
from tests.support.agenda import create_session, create_speaker
from tests.support.factories import create_event, create_ticket_type

EVENT_PATHS = ["/events/{}", "/events/{}/agenda"]


async def test_ticket_type_has_its_remaining_count(db, attendee_client):
    ticket_type = await create_ticket_type(db, capacity=50, sold=8)

    response = await attendee_client.get(f"/events/{ticket_type.event_id}")

    assert response.json()["ticketTypes"][0]["remainingCount"] == 42


async def test_cancelled_event_stays_readable(db, attendee_client):
    event = await create_event(db, cancelled_at=get_current_time())

    response = await attendee_client.get(f"/events/{event.id}")

    assert response.json()["cancelledAt"] is not None


@pytest.mark.parametrize("path", EVENT_PATHS)
async def test_event_requires_sign_in(db, anonymous_client, path):
    event = await create_event(db)

    response = await anonymous_client.get(path.format(event.id))

    assert response.status_code == 401


@pytest.mark.parametrize("path", EVENT_PATHS)
async def test_draft_is_hidden_from_member(db, member_client, path):
    event = await create_event(db, published=False)

    response = await member_client.get(path.format(event.id))

    assert response.status_code == 404


@pytest.mark.parametrize("path", EVENT_PATHS)
async def test_staff_reads_draft(db, staff_client, path):
    event = await create_event(db, published=False)

    response = await staff_client.get(path.format(event.id))

    assert response.status_code == 200


async def test_agenda_has_the_events_sessions_by_start_time(db, attendee_client):
    event = await create_event(db)
    await create_session(db, event, title="Second", starts_at=event.starts_at + timedelta(hours=1))
    await create_session(db, event, title="First")
    await create_session(db, title="At another event")

    response = await attendee_client.get(f"/events/{event.id}/agenda")

    assert [session["title"] for session in response.json()["sessions"]] == ["First", "Second"]


async def test_session_keeps_its_speaker_order(db, attendee_client):
    session = await create_session(db)
    panelist = await create_speaker(db, session, name="Ben Adeyemi", position=1)
    host = await create_speaker(db, session, name="Helen Varga", position=0)

    response = await attendee_client.get(f"/events/{session.event_id}/agenda")

    assert response.json()["sessions"][0]["speakerIds"] == [str(host.id), str(panelist.id)]


async def test_speakers_are_sorted_without_accents(db, attendee_client):
    session = await create_session(db)
    await create_speaker(db, session, name="Zoe Park")
    await create_speaker(db, session, name="Émile Roy")

    response = await attendee_client.get(f"/events/{session.event_id}/agenda")

    assert [speaker["name"] for speaker in response.json()["speakers"]] == ["Émile Roy", "Zoe Park"]
