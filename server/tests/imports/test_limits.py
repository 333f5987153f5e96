import io
import random
from contextlib import suppress
from zipfile import ZipFile

import pytest

from lapel.errors import InvalidInputError, TooLargeError
from lapel.imports.members.parsing import parse_member_file
from lapel.imports.schemas import ImportOptions
from lapel.imports.sheets import MEGABYTE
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
    "long row": (b"," * 1_000_001, "1,000,000 characters"),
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


@pytest.mark.parametrize(
    ("megabytes", "limit_text"), [(501, "500 MB uncompressed"), (101, "100 MB of text")]
)
async def test_workbook_that_expands_too_far_names_the_limit(staff_client, megabytes, limit_text):
    output = io.BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr("xl/sharedStrings.xml", "")
        archive.infolist()[0].file_size = megabytes * MEGABYTE

    response = await post_members(staff_client, output.getvalue())

    assert response.status_code == 413
    assert limit_text in response.json()["message"]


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
            parse_member_file(io.BytesIO(corrupted_content), ImportOptions())


@pytest.mark.parametrize(
    ("limit_name", "expected_text"),
    [
        ("sheets.MAX_LINE_LENGTH", "A row is too long"),
        ("tables.MAX_TEXT_LENGTH", "too much text"),
    ],
)
async def test_text_of_a_workbook_is_limited(staff_client, monkeypatch, limit_name, expected_text):
    monkeypatch.setattr(f"lapel.imports.{limit_name}", 10)

    response = await post_members(staff_client, create_xlsx_bytes(ROWS))

    assert expected_text in response.json()["message"]
