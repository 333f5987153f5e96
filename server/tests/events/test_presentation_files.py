import asyncio
import sys
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from lapel import subprocesses
from lapel.errors import InvalidInputError, NotFoundError, TooLargeError
from lapel.events import presentations
from lapel.events.presentation_files import COMPOUND_FILE_SIGNATURE
from lapel.files.jobs import delete_scheduled_files
from tests.support.agenda import (
    create_nested_pdf_bytes,
    create_pdf_bytes,
    create_pptx_bytes,
    create_session,
)
from tests.support.factories import create_event
from tests.support.images import create_image_bytes

ENCRYPTION_ENTRIES = f"/Encrypt<</Filter/Standard/V 1/R 2/P -4/O({'o' * 32})/U({'u' * 32})>>"


@pytest.fixture
async def store_file(db, context):
    """Returns an async function that stores `content` in a transaction of its own."""
    default_session = await create_session(db)

    async def store_file(content, file_name="slides.pdf", session_id=default_session.id):
        async with context.session_factory() as upload_db:
            presentation = await presentations.store_presentation(
                upload_db,
                context.settings.upload_directory,
                BytesIO(content),
                session_id=session_id,
                title="Slides",
                file_name=file_name,
            )
            await upload_db.commit()
        return presentation

    return store_file


async def fetch_first_page(client, presentation):
    response = await client.get(f"/presentations/{presentation.id}/pages/1")
    return Image.open(BytesIO(response.raise_for_status().content))


def list_directories(settings):
    return set(settings.upload_directory.glob("presentations/*"))


async def test_pdf_page_is_served_as_an_image(store_file, attendee_client):
    presentation = await store_file(create_pdf_bytes())

    page = await fetch_first_page(attendee_client, presentation)

    assert page.getpixel((800, 450)) == pytest.approx((255, 0, 0), abs=2)


async def test_agenda_lists_a_presentation_under_its_session(db, store_file, attendee_client):
    session = await create_session(db)
    await store_file(create_pdf_bytes(page_count=2), session_id=session.id)

    response = await attendee_client.get(f"/events/{session.event_id}/agenda")

    assert response.json()["sessions"][0]["presentations"][0]["pageCount"] == 2


@pytest.mark.parametrize(
    ("page_size", "expected_size"),
    [((10**9, 10**9), (1600, 1600)), ((1, 10**9), (1, 2400)), ((0.5, 0.25), (1600, 800))],
)
async def test_absurd_page_size_is_scaled(store_file, attendee_client, page_size, expected_size):
    presentation = await store_file(create_pdf_bytes(page_size=page_size))

    page = await fetch_first_page(attendee_client, presentation)

    assert page.size == expected_size


async def test_concurrent_uploads_all_render(store_file):
    uploads = [store_file(create_pdf_bytes(page_count=2)) for _ in range(4)]

    stored_presentations = await asyncio.gather(*uploads)

    assert [presentation.page_count for presentation in stored_presentations] == [2] * 4


async def test_image_becomes_one_jpeg_page(store_file, attendee_client):
    presentation = await store_file(create_image_bytes(image_format="PNG"), "poster.png")

    page = await fetch_first_page(attendee_client, presentation)

    assert (presentation.page_count, page.format) == (1, "JPEG")


async def test_office_file_is_served_unchanged(store_file, attendee_client):
    content = create_pptx_bytes()
    presentation = await store_file(content, "Slides.PPTX")

    response = await attendee_client.get(f"/presentations/{presentation.id}/file")

    assert response.content == content


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces RLIMIT_AS.")
async def test_pdf_that_exhausts_memory_is_refused(store_file):
    with pytest.raises(InvalidInputError, match="too complex"):
        await store_file(create_nested_pdf_bytes())


async def test_pdf_that_exceeds_the_render_timeout_is_refused(store_file, monkeypatch):
    monkeypatch.setattr(subprocesses, "TIMEOUT_SECONDS", 0.01)

    with pytest.raises(InvalidInputError, match="too complex"):
        await store_file(create_pdf_bytes(page_count=500))


async def test_pdf_of_501_pages_is_refused(store_file):
    with pytest.raises(TooLargeError, match="500 pages"):
        await store_file(create_pdf_bytes(page_count=501))


@pytest.mark.parametrize(
    ("content", "file_name", "expected_code"),
    [
        (create_pdf_bytes(trailer_entries=ENCRYPTION_ENTRIES), "encrypted.pdf", "encrypted_file"),
        (create_pdf_bytes()[:60], "truncated.pdf", "damaged_file"),
        (create_pdf_bytes(page_count=0), "no-pages.pdf", "damaged_file"),
        (create_pptx_bytes()[:40], "truncated.pptx", "damaged_file"),
        (COMPOUND_FILE_SIGNATURE, "encrypted.pptx", "damaged_file"),
        (b"<html></html>", "renamed.pdf", "unsupported_file"),
        (b"", "empty.pdf", "unsupported_file"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
async def test_unreadable_file_is_refused(store_file, content, file_name, expected_code):
    with pytest.raises(InvalidInputError) as error:
        await store_file(content, file_name)

    assert error.value.code == expected_code


async def test_upload_to_a_deleted_session_leaves_no_files(store_file, settings):
    previous_directories = list_directories(settings)

    with pytest.raises(NotFoundError):
        await store_file(create_pdf_bytes(), session_id=uuid4())

    assert list_directories(settings) == previous_directories


async def test_deletion_removes_the_files(db, context, store_file, settings):
    presentation = await store_file(create_pdf_bytes())

    await presentations.delete_session_presentations(db, [presentation.session_id])
    await db.commit()
    await delete_scheduled_files(context)

    assert str(presentation.id) not in {path.name for path in list_directories(settings)}


@pytest.mark.parametrize("resource", ["file", "pages/1"])
async def test_presentation_requires_sign_in(store_file, anonymous_client, resource):
    presentation = await store_file(create_pdf_bytes())

    response = await anonymous_client.get(f"/presentations/{presentation.id}/{resource}")

    assert response.status_code == 401


@pytest.mark.parametrize("resource", ["file", "pages/1"])
async def test_presentation_of_a_draft_is_hidden(db, store_file, member_client, resource):
    session = await create_session(db, await create_event(db, published=False))
    presentation = await store_file(create_pdf_bytes(), session_id=session.id)

    response = await member_client.get(f"/presentations/{presentation.id}/{resource}")

    assert response.status_code == 404


@pytest.mark.parametrize("page_number", [0, 2])
async def test_page_out_of_range_is_not_found(store_file, attendee_client, page_number):
    presentation = await store_file(create_pdf_bytes())

    response = await attendee_client.get(f"/presentations/{presentation.id}/pages/{page_number}")

    assert response.status_code == 404


async def test_upload_over_100_megabytes_is_refused(db, staff_client):
    session = await create_session(db)

    response = await staff_client.post(
        f"/staff/sessions/{session.id}/presentations",
        files={"file": create_pdf_bytes()},
        headers={"Content-Length": str(101 * 1024 * 1024)},
    )

    assert response.status_code == 413
    assert "100 MB" in response.json()["message"]
