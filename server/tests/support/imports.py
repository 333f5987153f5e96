"""Requests to the import endpoints."""

import json

from lapel.csv_writing import unescape_cell
from tests.support.spreadsheets import create_csv_bytes, read_csv_response

EMAIL = "zoe@example.org"
MEMBER_ROW = {
    "name": "Zoë Bjørnstad",
    "email": EMAIL,
    "company": "Keel, Inc.",
    "memberNumber": "00412",
    "tier": "Fellow",
    "startDate": "2019-04-21",
    "expiryDate": "2041-04-30",
}


def create_table_file(default_row, *row_overrides):
    """Return a CSV file with `default_row` once for each of `row_overrides`, or just once."""
    rows = [default_row | overrides for overrides in row_overrides or [{}]]
    header = list(dict.fromkeys(name for row in rows for name in row))
    return create_csv_bytes([header, *([row.get(name) for name in header] for row in rows)])


def create_member_file(*row_overrides):
    return create_table_file(MEMBER_ROW, *row_overrides)


async def post_file(client, path, content, fields):
    data = {
        name: value if isinstance(value, str) else json.dumps(value)
        for name, value in fields.items()
    }
    return await client.post(path, files={"file": ("upload", content)}, data=data)


async def post_members(client, content, **fields):
    return await post_file(client, "/staff/member-imports", content, fields)


async def import_members(client, *row_overrides, **fields):
    response = await post_members(client, create_member_file(*row_overrides), **fields)
    return response.raise_for_status().json()


async def fetch_member(client, email=EMAIL):
    """Return the member export's row for `email`, or None."""
    rows = read_csv_response(await client.get("/staff/members.csv"))
    row = next((row for row in rows if row["email"] == email), None)
    return row and {column_name: unescape_cell(cell) for column_name, cell in row.items()}


async def post_agenda(client, event, content, **fields):
    return await post_file(client, f"/staff/events/{event.id}/agenda-imports", content, fields)


def get_counts(report):
    return report["createdCount"], report["updatedCount"], report["unchangedCount"]


def get_row_errors(report):
    return {error["rowNumber"]: error["message"] for error in report["rowErrors"]}
