import io
import random
from contextlib import suppress
from functools import partial
from zipfile import ZipFile

import pytest

from lapel import subprocesses
from lapel.errors import InvalidInputError, TooLargeError
from lapel.imports.execution import FileTooComplexError, call_in_subprocess
from lapel.imports.limits import MEGABYTE
from lapel.imports.members.parsing import parse_member_file
from lapel.imports.schemas import ImportOptions
from tests.support.imports import MEMBER_ROW, post_agenda, post_members
from tests.support.spreadsheets import create_csv_bytes, create_xls_bytes, create_xlsx_bytes

ROWS = [list(MEMBER_ROW), list(MEMBER_ROW.values())]
UNUSABLE_FILES = {
    "empty": (b"", "is empty"),
    "header only": (b"Name,Email\n", "no rows"),
    "binary": (bytes(range(255)) * 5, "can’t be read"),
    "truncated xlsx": (create_xlsx_bytes(ROWS)[:500], "can’t be read"),
    "truncated xls": (create_xls_bytes(ROWS)[:600], "can’t be read"),
    "unclosed quote": (b'Name,Email\n"Ann,a@example.org\nBen,b@example.org', "Row 2 has a"),
    "too many rows": (b"Email\n" + b"a@example.org\n" * 100_001, "100,000 rows"),
}


@pytest.mark.parametrize("name", UNUSABLE_FILES)
async def test_unusable_file_is_refused_with_its_cause(staff_client, name):
    content, expected_text = UNUSABLE_FILES[name]

    response = await post_members(staff_client, content)

    assert response.status_code == 422
    assert expected_text in response.json()["message"]


async def test_oversized_file_names_the_limit(staff_client):
    response = await post_members(staff_client, bytes(50 * MEGABYTE + 1))

    assert response.status_code == 413
    assert "50 MB" in response.json()["message"]


async def test_workbook_that_expands_too_far_names_the_limit(staff_client):
    output = io.BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr("xl/sharedStrings.xml", "")
        archive.infolist()[0].file_size = 501 * MEGABYTE

    response = await post_members(staff_client, output.getvalue())

    assert response.status_code == 413
    assert "500 MB uncompressed" in response.json()["message"]


async def test_workbook_with_too_many_rows_names_the_limit(staff_client):
    extra_rows = b"<row><c><v>1</v></c></row>" * 100_000 + b"</sheetData>"
    output = io.BytesIO()
    with ZipFile(io.BytesIO(create_xlsx_bytes(ROWS))) as source, ZipFile(output, "w") as archive:
        for path in source.namelist():
            archive.writestr(path, source.read(path).replace(b"</sheetData>", extra_rows))

    response = await post_members(staff_client, output.getvalue())

    assert "100,000 rows" in response.json()["message"]


async def test_schedule_with_too_many_sessions_names_the_limit(staff_client, event):
    entries = b",".join([b"{}"] * 100_001)
    content = b'{"schedule": {"conference": {"days": [{"rooms": {"A": [%s]}}]}}}' % entries

    response = await post_agenda(staff_client, event, content)

    assert response.json()["code"] == "too_many_rows"


async def test_agenda_with_too_many_speakers_names_the_limit(staff_client, event):
    speaker_lists = [";".join(f"{row} {index}" for index in range(50)) for row in range(2001)]
    rows = [["Panel", "2041-03-18 13:00", 60, speakers] for speakers in speaker_lists]
    content = create_csv_bytes([["Title", "Start", "Duration", "Speakers"], *rows])

    response = await post_agenda(staff_client, event, content)

    assert "100,000 speakers" in response.json()["message"]


@pytest.mark.parametrize("column_mapping", ["{", "[]", {"role": "name"}, {"email": "Courriel"}])
async def test_invalid_column_mapping_is_a_field_error(staff_client, column_mapping):
    response = await post_members(
        staff_client, create_csv_bytes(ROWS), columnMapping=column_mapping
    )

    assert list(response.json()["fieldErrors"]) == ["columnMapping"]


@pytest.mark.parametrize("create_file", [create_csv_bytes, create_xls_bytes, create_xlsx_bytes])
def test_corrupted_file_raises_only_a_refusal(create_file):
    generator = random.Random(1)
    content = create_file(ROWS)

    for _ in range(60):
        corrupted_content = bytearray(content)
        for index in generator.sample(range(len(content)), 4):
            corrupted_content[index] = generator.randrange(256)
        with suppress(InvalidInputError, TooLargeError):
            parse_member_file(bytes(corrupted_content), ImportOptions())


def test_result_that_would_exhaust_the_worker_is_refused():
    with pytest.raises(FileTooComplexError):
        call_in_subprocess(partial(bytes, 101 * MEGABYTE))


async def test_workbook_that_exceeds_the_timeout_is_refused(staff_client, monkeypatch):
    monkeypatch.setattr(subprocesses, "TIMEOUT_SECONDS", 0.01)

    response = await post_members(staff_client, create_xlsx_bytes(ROWS))

    assert response.json()["code"] == "file_too_complex"
