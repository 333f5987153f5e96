import json

import pytest
from sqlalchemy import select

from lapel.audit.models import AuditEntry
from lapel.events.models import Presentation
from tests.support.agenda import fetch_agenda
from tests.support.factories import save_row
from tests.support.imports import get_counts, get_row_errors, post_agenda

ENTRY = {
    "guid": "a1",
    "title": "Where rates go next",
    "abstract": "In short.",
    "description": "At length.\r\nWith charts.",
    "date": "2041-03-18T09:00:00-04:00",
    "duration": "00:45",
    "room": "Main Hall",
    "persons": [{"id": 7, "public_name": "Helen Varga", "biography": "Economist."}],
}


@pytest.fixture
def import_schedule(staff_client, event):
    """Returns a function that imports `ENTRY` once for each of its overrides."""

    async def import_schedule(*overrides, time_zone_name=None, **fields):
        day = {"date": "2041-03-18", "rooms": {"Annex": [ENTRY | values for values in overrides]}}
        schedule = {"schedule": {"conference": {"time_zone_name": time_zone_name, "days": [day]}}}
        response = await post_agenda(staff_client, event, json.dumps(schedule).encode(), **fields)
        return response.raise_for_status().json(), await fetch_agenda(staff_client, event)

    return import_schedule


async def test_only_staff_can_import(member_client, event):
    assert (await post_agenda(member_client, event, b"{}")).status_code == 403


async def test_session_and_speaker_are_imported(import_schedule):
    _, agenda = await import_schedule({})

    [session], [speaker] = agenda["sessions"], agenda["speakers"]
    assert session["description"] == "In short.\n\nAt length.\nWith charts."
    assert session["speakerIds"] == [speaker["id"]]
    assert (speaker["name"], speaker["bio"]) == ("Helen Varga", "Economist.")


@pytest.mark.parametrize(
    ("duration", "expected_end"),
    [("00:45", "2041-03-18T13:45:00Z"), ("1:02:30", "2041-03-19T15:30:00Z")],
)
async def test_duration_gives_the_end(import_schedule, duration, expected_end):
    _, agenda = await import_schedule({"duration": duration})

    assert agenda["sessions"][0]["endsAt"] == expected_end


@pytest.mark.parametrize(
    ("time_zone_name", "expected_start"),
    [("Europe/Berlin", "2041-03-18T08:00:00Z"), (None, "2041-03-18T13:00:00Z")],
)
async def test_time_without_an_offset_uses_the_zone_of_the_file_or_event(
    import_schedule, time_zone_name, expected_start
):
    entry = {"date": None, "start": "09:00"}

    _, agenda = await import_schedule(entry, time_zone_name=time_zone_name)

    assert agenda["sessions"][0]["startsAt"] == expected_start


async def test_missing_room_is_taken_from_the_enclosing_key(import_schedule):
    _, agenda = await import_schedule({"room": None})

    assert agenda["sessions"][0]["room"] == "Annex"


async def test_dry_run_saves_nothing(import_schedule):
    report, agenda = await import_schedule({}, dryRun=True)

    assert (report["createdCount"], agenda["sessions"], agenda["speakers"]) == (1, [], [])


async def test_revised_session_keeps_its_id_and_presentation(db, import_schedule):
    _, agenda = await import_schedule({})
    file_values = {"mime_type": "application/pdf", "file_extension": "pdf", "page_count": 1}
    session_id = agenda["sessions"][0]["id"]
    await save_row(
        db, Presentation(session_id=session_id, title="Deck", download_size_bytes=1, **file_values)
    )

    report, agenda = await import_schedule({"title": "Renamed", "date": "2041-03-19T10:00:00Z"})

    [session] = agenda["sessions"]
    assert get_counts(report) == (0, 1, 0)
    assert (session["title"], session["presentations"][0]["title"]) == ("Renamed", "Deck")


async def test_session_missing_from_a_revision_is_kept_and_reported(import_schedule):
    await import_schedule({}, {"guid": "b2", "title": "Lunch"})

    report, agenda = await import_schedule({})

    assert len(agenda["sessions"]) == 2
    assert "The agenda keeps 1 session not in this file." in report["notes"]


async def test_sessions_that_share_an_id_stay_separate_when_repeated(import_schedule):
    await import_schedule({}, {"title": "Lunch"})

    report, _ = await import_schedule({"title": "Lunch"}, {})

    assert get_counts(report) == (0, 0, 2)


@pytest.mark.parametrize("person", [{"id": 8, "name": "Helen Varga"}, {"id": 7, "name": "Ben Ade"}])
async def test_speakers_who_share_only_a_name_or_an_id_stay_separate(import_schedule, person):
    _, agenda = await import_schedule({}, {"guid": "b2", "persons": [person]})

    assert len(agenda["speakers"]) == 2


async def test_missing_biography_keeps_the_stored_one(import_schedule):
    await import_schedule({})

    _, agenda = await import_schedule({"persons": [{"id": 7, "public_name": "Dr. Helen Varga"}]})

    [speaker] = agenda["speakers"]
    assert (speaker["name"], speaker["bio"]) == ("Dr. Helen Varga", "Economist.")


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"duration": "soon"}, "“Where rates go next”: “soon” isn’t a duration"),
        ({"persons": "Helen"}, "The value of “persons” has the wrong type"),
    ],
)
async def test_invalid_session_is_skipped_with_its_cause(import_schedule, values, expected_message):
    report, _ = await import_schedule({}, values)

    assert (report["createdCount"], get_row_errors(report)) == (1, {2: expected_message})


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        (b'{"talks": []}', "frab or pretalx"),
        pytest.param(b'{"a": ' + b"[" * 10_000, "frab or pretalx", id="deep nesting"),
        (b'// Draft\n{"schedule": {}}', "valid JSON"),
    ],
)
async def test_other_json_is_refused_with_its_cause(staff_client, event, content, expected_text):
    response = await post_agenda(staff_client, event, content)

    assert expected_text in response.json()["message"]


async def test_import_writes_one_audit_entry(db, import_schedule):
    await import_schedule({}, {"guid": "b2"})

    assert "2 new" in (await db.scalars(select(AuditEntry.summary))).one()
