from datetime import date, time, timedelta

import pytest

from tests.support.agenda import fetch_agenda
from tests.support.factories import create_event
from tests.support.imports import (
    create_table_file,
    get_counts,
    get_row_errors,
    post_agenda,
)
from tests.support.spreadsheets import create_xlsx_bytes

SESSION_ROW = {
    "Title": "Lunch",
    "Date": "2041-03-18",
    "Start": "13:00",
    "End": "14:30",
    "Room": "Main Hall",
}
EXPECTED_TIMES = ("2041-03-18T17:00:00Z", "2041-03-18T18:30:00Z")


async def import_rows(client, event, *row_overrides):
    response = await post_agenda(client, event, create_table_file(SESSION_ROW, *row_overrides))
    return response.raise_for_status().json()


async def fetch_times(client, event):
    [session] = (await fetch_agenda(client, event))["sessions"]
    return session["startsAt"], session["endsAt"]


@pytest.mark.parametrize(
    "values",
    [
        {"Date": "Mon, March 18, 2041", "Start": "1pm", "End": "2:30 p.m."},
        {"Date": "18.03.2041", "Start": "13.00", "End": "14h30"},
        {"Date": "", "Start": "3/18/2041 1:00 PM", "End": "3/18/2041 2:30 PM"},
        {"Date": "", "Start": "2041-03-18T18:00:00+01:00", "End": "2041-03-18T18:30:00Z"},
        {"Start": "1:00–2:30 PM", "End": ""},
        {"Start": "13:00-14:30", "End": ""},
        {"Date": "", "Start": "51578.5416666667", "End": "51578.6041666667"},
        {"End": "", "Duration": "90"},
        {"End": "", "Duration": "90.0"},
        {"End": "", "Duration": "1 h 30 min"},
    ],
)
async def test_time_spelling_gives_the_same_session(staff_client, event, values):
    await import_rows(staff_client, event, values)

    assert await fetch_times(staff_client, event) == EXPECTED_TIMES


async def test_workbook_with_typed_cells_gives_the_same_session(staff_client, event):
    header = ["Session", "Day", "Start time", "Duration"]
    row = ["Lunch", date(2041, 3, 18), time(13), timedelta(minutes=90)]

    await post_agenda(staff_client, event, create_xlsx_bytes([header, row]))

    assert await fetch_times(staff_client, event) == EXPECTED_TIMES


async def test_one_day_event_needs_no_dates(db, staff_client, event):
    one_day_event = await create_event(db, starts_at=event.starts_at)

    await import_rows(staff_client, one_day_event, {"Date": ""})

    assert await fetch_times(staff_client, one_day_event) == EXPECTED_TIMES


async def test_session_can_end_after_midnight(staff_client, event):
    await import_rows(staff_client, event, {"Start": "23:00", "End": "01:00"})

    assert (await fetch_times(staff_client, event))[1] == "2041-03-19T05:00:00Z"


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"Title": ""}, "The title is missing"),
        ({"Date": ""}, "The date is missing"),
        ({"Start": "25:00"}, "“25:00” isn’t a time"),
        ({"End": ""}, "The end time or duration is missing"),
        ({"Start": "11:30", "End": "1:00"}, "The end isn’t after the start"),
    ],
)
async def test_invalid_row_names_its_cause(staff_client, event, values, expected_message):
    report = await import_rows(staff_client, event, values)

    assert get_row_errors(report) == {2: expected_message}


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("Aiko Tanaka; Ben Ade, CPA", ["Aiko Tanaka", "Ben Ade, CPA"]),
        ("Aiko Tanaka, Ben Ade and Dev Rao", ["Aiko Tanaka", "Ben Ade", "Dev Rao"]),
        ("Tanaka, Aiko", ["Tanaka, Aiko"]),
        ("Ben Ade\nBEN ADE", ["Ben Ade"]),
    ],
)
async def test_speaker_cell_is_split_into_names(staff_client, event, text, expected_names):
    await import_rows(staff_client, event, {"Speakers": text})

    speakers = (await fetch_agenda(staff_client, event))["speakers"]
    assert [speaker["name"] for speaker in speakers] == expected_names


@pytest.mark.parametrize(
    "changes", [{"Start": "12:00", "Room": "Terrace"}, {"Date": "2041-03-19"}, {"Title": "Buffet"}]
)
async def test_revised_row_without_an_id_updates_its_session(staff_client, event, changes):
    await import_rows(staff_client, event)

    assert get_counts(await import_rows(staff_client, event, changes)) == (0, 1, 0)


async def test_file_for_another_day_does_not_move_a_session_of_the_same_title(staff_client, event):
    await import_rows(staff_client, event)
    next_day = {"Date": "2041-03-19"}

    report = await import_rows(staff_client, event, next_day, next_day | {"Title": "Workshop"})

    assert get_counts(report) == (2, 0, 0)


async def test_session_outside_the_event_is_reported(staff_client, event):
    report = await import_rows(staff_client, event, {"Date": "2040-03-18"})

    assert "It has 1 session outside the event’s times." in report["notes"]
