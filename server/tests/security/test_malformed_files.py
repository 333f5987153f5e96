import csv
import io
import json

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL.ExifTags import Base
from PIL.Image import Exif

from tests.security.access_table import Request
from tests.security.strategies import (
    INSTANTS,
    any_text,
    any_value,
    configure_fuzzing,
    draw_corruption,
)
from tests.support.images import create_image_bytes

AGENDA_IMPORT_PATH = "/staff/events/{event_id}/agenda-imports"
MEMBER_ROW = {
    **{"Name": "Ines Duarte", "Company": "Fieldstone", "Phone": "555 0100", "Member number": ""},
    **{
        "Tier": "Fellow",
        "Status": "Active",
        "Start date": "2020-01-31",
        "Expiry date": "2031-01-31",
    },
}
SESSION_ROW = {
    **{"ID": "", "Title": "Keynote", "Date": "2031-03-18", "Start": "9:00", "End": ""},
    **{"Duration": "45", "Room": "Hall", "Speakers": "Helen Varga", "Description": "Rates"},
}
SCHEDULE_ENTRY = {
    **{"guid": "", "title": "Keynote", "date": "2031-03-18T09:00:00+01:00", "start": "09:00"},
    **{"duration": "00:45", "room": "Hall", "abstract": "Rates", "persons": [{"name": "Helen"}]},
}
DATES_AND_TIMES = [
    *["31/02/2031", "99999", "00000", "1/1/²", "٢٠٣١-٠٣-١٨", "2199-12-31", "1900-01-01", "Never"],
    *["24:00", "99:99", "9:00+99:99", "13-25 PM", "0", "999:59", "9:99:99", "999h 9999m", "h"],
]
cell_text = any_text | st.sampled_from([*DATES_AND_TIMES, *INSTANTS, "9" * 18, "ﷺ" * 100])


def vary_each_field(record, values):
    """Generate one copy of `record` for each of its fields, with that field from `values`."""
    replacements = st.fixed_dictionaries(dict.fromkeys(record, values))
    return replacements.map(lambda new: [record | {name: new[name]} for name in record])


def encode_csv(rows):
    output = io.StringIO()
    writer = csv.DictWriter(output, rows[0].keys())
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue().encode("utf-8-sig", errors="replace")


def create_rotated_image(image_format):
    exif = Exif()
    exif.update({Base.Orientation: 6, Base.Make: "Camera", Base.XResolution: 72})
    return create_image_bytes(image_format=image_format, exif=exif)


async def upload_file(world, path, content):
    body = {"file": ("upload", content)}
    request = Request("POST", path.format(**world.values), {}, "form", body)
    return (await world.send_request("staff", request)).status_code


@configure_fuzzing(example_count=25)
@given(rows=vary_each_field(MEMBER_ROW | {"Email": ""}, cell_text))
async def test_member_cells_cause_no_server_error(world, rows):
    rows = [row | {"Email": f"{row['Email']}{index}@example.org"} for index, row in enumerate(rows)]

    assert await upload_file(world, "/staff/member-imports", encode_csv(rows)) < 500


@configure_fuzzing(example_count=25)
@given(rows=vary_each_field(SESSION_ROW, cell_text))
async def test_agenda_cells_cause_no_server_error(world, rows):
    assert await upload_file(world, AGENDA_IMPORT_PATH, encode_csv(rows)) < 500


@configure_fuzzing(example_count=25)
@given(entries=vary_each_field(SCHEDULE_ENTRY, cell_text | any_value))
async def test_schedule_values_cause_no_server_error(world, entries):
    schedule = {"schedule": {"conference": {"days": [{"rooms": {"Hall": entries}}]}}}

    assert await upload_file(world, AGENDA_IMPORT_PATH, json.dumps(schedule).encode()) < 500


@pytest.mark.filterwarnings("ignore:::PIL")
@pytest.mark.parametrize("image_format", ["GIF", "JPEG", "PNG", "WEBP"])
@configure_fuzzing(example_count=15)
@given(data=st.data())
async def test_corrupt_image_causes_no_server_error(world, image_format, data):
    content = create_rotated_image(image_format)

    assert await upload_file(world, "/staff/images", data.draw(draw_corruption(content))) < 500


async def test_image_with_a_mistyped_exif_tag_is_accepted(world):
    text_tag, integer_tag = Base.Make.to_bytes(2), Base.ImageWidth.to_bytes(2)
    content = create_rotated_image("JPEG").replace(text_tag, integer_tag, 1)

    assert await upload_file(world, "/staff/images", content) == 201
