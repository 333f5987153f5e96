import pytest
from sqlalchemy import delete, update

from lapel.events import agenda_cache
from lapel.events.agenda import build_agenda
from lapel.events.models import AgendaSession, Event, Presentation, SessionSpeaker, Speaker
from tests.support.agenda import create_session, create_speaker, fetch_agenda
from tests.support.factories import create_event, save_row


@pytest.fixture
async def event(db):
    """An event with one session, which has a speaker and a presentation."""
    event = await create_event(db)
    session = await create_session(db, event)
    await create_speaker(db, session)
    presentation = Presentation(
        session_id=session.id,
        title="Slides",
        mime_type="application/pdf",
        file_extension="pdf",
        page_count=1,
        download_size_bytes=1000,
    )
    await save_row(db, presentation)
    return event


async def commit_statement(db, statement):
    await db.execute(statement)
    await db.commit()


@pytest.mark.parametrize(
    "statement",
    [
        update(Event).values(title="Renamed"),
        update(AgendaSession).values(room="Room 2"),
        update(Speaker).values(name="Ben Adeyemi"),
        delete(SessionSpeaker),
        delete(Presentation),
    ],
    ids=lambda statement: statement.table.name,
)
async def test_changed_row_invalidates_agenda(db, event, attendee_client, statement):
    previous_agenda = await fetch_agenda(attendee_client, event)

    await commit_statement(db, statement)

    assert await fetch_agenda(attendee_client, event) != previous_agenda


async def test_agenda_read_during_an_edit_is_not_cached(db, event, attendee_client, monkeypatch):
    async def add_session_and_build_agenda(*arguments):
        await create_session(db, event, title="Added")
        return await build_agenda(*arguments)

    with monkeypatch.context() as patch:
        patch.setattr(agenda_cache, "build_agenda", add_session_and_build_agenda)
        await fetch_agenda(attendee_client, event)

    await commit_statement(db, delete(AgendaSession).filter_by(title="Added"))

    assert len((await fetch_agenda(attendee_client, event))["sessions"]) == 1


async def test_cached_draft_is_hidden_from_attendee(db, staff_client, attendee_client):
    draft = await create_event(db, published=False)
    await fetch_agenda(staff_client, draft)

    response = await attendee_client.get(f"/events/{draft.id}/agenda")

    assert response.status_code == 404


async def test_full_cache_evicts_its_oldest_entry(db, event, attendee_client, monkeypatch):
    monkeypatch.setattr(agenda_cache, "entries_by_event_id", {})
    monkeypatch.setattr(agenda_cache, "MAX_ENTRY_COUNT", 1)
    other_event = await create_event(db)
    await fetch_agenda(attendee_client, event)

    await fetch_agenda(attendee_client, other_event)

    assert list(agenda_cache.entries_by_event_id) == [other_event.id]


async def test_uncached_agenda_takes_seven_statements(
    db, event, attendee_client, record_statements
):
    await create_speaker(db, await create_session(db, event))

    with record_statements() as statements:
        await fetch_agenda(attendee_client, event)

    assert len(statements) == 7


async def test_cached_agenda_takes_three_statements(event, attendee_client, record_statements):
    await fetch_agenda(attendee_client, event)

    with record_statements() as statements:
        await fetch_agenda(attendee_client, event)

    assert len(statements) == 3
