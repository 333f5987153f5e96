"""Tries each input limit against a real server process whose memory is capped."""

import asyncio
import json
import resource
import sys
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from httpx2 import AsyncClient
from websockets.frames import CloseCode

from tests.security.uploads import UPLOADS
from tests.support.agenda import create_pdf_bytes, create_session
from tests.support.images import create_image_bytes
from tests.support.messaging_factories import create_numbered_messages, create_room
from tests.support.workers import Worker

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="prlimit requires Linux")

MEGABYTE = 1024 * 1024
MEMORY_CAP_BYTES = 1024 * MEGABYTE
IMAGES = "/staff/images"
PRESENTATIONS = "/staff/sessions/{session.id}/presentations"
MEMBER_IMPORTS = "/staff/member-imports"
AGENDA_IMPORTS = "/staff/events/{session.event_id}/agenda-imports"


@pytest.fixture(scope="module")
async def worker(settings):
    worker = Worker(settings)
    try:
        await worker.start_process()
        resource.prlimit(worker.process.pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES,) * 2)
        yield worker
    finally:
        await worker.kill_process()


@pytest.fixture
async def client(worker, staff_client):
    base_url = f"http://127.0.0.1:{worker.port}"
    async with AsyncClient(
        base_url=base_url, headers=staff_client.headers, timeout=120, trust_env=False
    ) as client:
        yield client


@pytest.fixture
async def upload_file(db, client):
    session = await create_session(db)

    async def upload_file(path, content):
        files = {"file": ("upload", BytesIO(content))}
        return await client.post(
            path.format(session=session), files=files, data={"title": "Slides"}
        )

    return upload_file


def create_expanding_workbook(megabytes):
    """Return a small XLSX file in which one cell expands to `megabytes`."""
    buffer = BytesIO()
    with (
        ZipFile(BytesIO(UPLOADS["members.xlsx"])) as source,
        ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=1) as target,
    ):
        for name in source.namelist():
            start, cell_text, end = source.read(name).partition(b"Ines Duarte")
            with target.open(name, "w") as entry:
                entry.writelines([start, *[b"a" * MEGABYTE] * (megabytes if cell_text else 0), end])
    return buffer.getvalue()


def create_large_image(size, image_format):
    fast_encoder_options = {"compress_level": 1, "lossless": True, "method": 0}
    return create_image_bytes(size, image_format, "RGBA", **fast_encoder_options)


def create_schedule(entry_count):
    template = {"schedule": {"conference": {"days": [{"rooms": {"Hall": [None]}}]}}}
    return json.dumps(template).encode().replace(b"null", b"{}," * (entry_count - 1) + b"{}")


def assert_refusal(response, limit_text):
    assert response.status_code in (413, 422)
    assert limit_text in response.text


@pytest.mark.parametrize(
    ("path", "create_content", "limit_text"),
    [
        (IMAGES, lambda: bytes(21 * MEGABYTE), "20 MB"),
        (IMAGES, lambda: create_image_bytes((8001, 8000), "PNG", "1"), "64 megapixels"),
        (IMAGES, lambda: create_large_image((6001, 4000), "WEBP"), "24 megapixels"),
        (IMAGES, lambda: create_image_bytes((65_536, 1), "PNG"), "65,535 pixels"),
        (PRESENTATIONS, lambda: bytes(101 * MEGABYTE), "100 MB"),
        (PRESENTATIONS, lambda: create_pdf_bytes(page_count=501), "500 pages"),
        (MEMBER_IMPORTS, lambda: bytes(51 * MEGABYTE), "50 MB"),
        (MEMBER_IMPORTS, lambda: b"Email\n" + b"a@example.org\n" * 100_001, "100,000 rows"),
        (MEMBER_IMPORTS, lambda: create_expanding_workbook(501), "500 MB uncompressed"),
        (MEMBER_IMPORTS, lambda: create_expanding_workbook(499), "1 GB of memory"),
        (AGENDA_IMPORTS, lambda: create_schedule(entry_count=17_000_000), "1 GB of memory"),
    ],
)
async def test_upload_past_a_limit_is_refused(upload_file, path, create_content, limit_text):
    assert_refusal(await upload_file(path, create_content()), limit_text)


@pytest.mark.parametrize(
    ("path", "create_content"),
    [
        (IMAGES, lambda: create_image_bytes().ljust(20 * MEGABYTE)),
        (PRESENTATIONS, lambda: create_image_bytes().ljust(100 * MEGABYTE)),
    ],
)
async def test_upload_at_the_size_limit_is_accepted(upload_file, path, create_content):
    assert (await upload_file(path, create_content())).status_code == 201


@pytest.mark.parametrize(("size", "image_format"), [((8000, 8000), "PNG"), ((6000, 4000), "WEBP")])
async def test_simultaneous_images_at_the_pixel_limit_are_accepted(upload_file, size, image_format):
    content = create_large_image(size, image_format)

    responses = await asyncio.gather(
        upload_file(IMAGES, content), upload_file(PRESENTATIONS, content)
    )

    assert [response.status_code for response in responses] == [201, 201]


async def test_json_body_limit(client):
    assert_refusal(await client.put("/me", json={"name": "a" * MEGABYTE}), "1 MB")


async def test_deeply_nested_json_is_refused(client):
    headers = {"Content-Type": "application/json"}

    assert (await client.put("/me", content="[" * MEGABYTE, headers=headers)).is_client_error


async def test_page_size_limit(client):
    assert_refusal(await client.get("/events?limit=101"), "100")


@pytest.mark.parametrize(("length", "limit_text"), [(7, "8 characters"), (257, "256 characters")])
async def test_password_length_limit(client, length, limit_text):
    body = {"email": "ines@example.org", "password": "a" * length}

    assert_refusal(await client.post("/auth/signup", json=body), limit_text)


async def test_frame_size_limit(worker, open_socket):
    socket = await open_socket(port=worker.port)

    await socket.connection.send("a" * (64 * 1024 + 1))
    await socket.receive_frames_until_closed()

    assert socket.connection.close_code == CloseCode.MESSAGE_TOO_BIG


async def test_message_rate_limit(db, worker, open_socket, attendee):
    room_id = await create_room(db, [attendee])
    await create_numbered_messages(db, room_id, attendee, count=120)
    socket = await open_socket(attendee, port=worker.port)

    reply = await socket.send_message(room_id)

    assert reply["status"] == 429
    assert "120 messages" in reply["message"]
