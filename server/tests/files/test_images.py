from io import BytesIO

import pytest
from PIL import ExifTags, Image

from lapel.files.jobs import delete_scheduled_files
from lapel.files.service import delete_image, get_image_directory, store_image
from tests.support.images import create_image_bytes

ROTATE_90_DEGREES = 6


@pytest.fixture
async def private_image(db, settings, attendee):
    source = BytesIO(create_image_bytes())
    image = await store_image(
        db, settings.upload_directory, source, uploader_id=attendee.id, is_public=False
    )
    await db.commit()
    return image


async def upload_image(client, content):
    return await client.post("/staff/images", files={"file": ("photo.jpg", content)})


async def upload_and_fetch_image(client, content, variant="full"):
    upload_response = await upload_image(client, content)
    response = await client.get(upload_response.json()["url"], params={"variant": variant})
    return Image.open(BytesIO(response.content))


async def test_image_is_stored_upright(staff_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_DEGREES

    image = await upload_and_fetch_image(staff_client, create_image_bytes((80, 40), exif=exif))

    assert image.size == (40, 80)


async def test_image_is_stored_without_metadata(staff_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Amara Okafor"

    image = await upload_and_fetch_image(staff_client, create_image_bytes(exif=exif))

    assert dict(image.getexif()) == {}


async def test_thumbnail_is_scaled_down(staff_client):
    image = await upload_and_fetch_image(staff_client, create_image_bytes((1280, 720)), "thumbnail")

    assert image.size == (640, 360)


async def test_file_that_is_not_an_image_is_refused(staff_client):
    response = await upload_image(staff_client, b"<svg></svg>")

    assert response.json()["code"] == "invalid_image"


async def test_image_over_64_megapixels_is_refused(staff_client):
    response = await upload_image(staff_client, create_image_bytes((8001, 8000), "PNG", mode="1"))

    assert response.status_code == 413


async def test_private_image_has_no_public_url(private_image, anonymous_client):
    response = await anonymous_client.get(f"/images/{private_image.id}")

    assert response.status_code == 404


async def test_deleting_image_removes_its_files(db, context, private_image):
    await delete_image(db, private_image.id)
    await db.commit()

    await delete_scheduled_files(context)

    assert not (context.settings.upload_directory / get_image_directory(private_image.id)).exists()
