import pytest
import time_machine

from lapel.clock import get_current_time
from lapel.files.jobs import MIN_UNUSED_IMAGE_AGE, delete_scheduled_files, delete_unused_images
from tests.support.factories import create_event, create_user
from tests.support.images import create_image_bytes


@pytest.fixture
async def image(staff_client):
    response = await staff_client.post("/staff/images", files={"file": create_image_bytes()})
    return response.json()


@pytest.fixture
def image_directory(settings, image):
    return settings.upload_directory / "images" / image["id"]


async def run_cleanup(context, delay=MIN_UNUSED_IMAGE_AGE):
    with time_machine.travel(get_current_time() + delay):
        await delete_unused_images(context)
    await delete_scheduled_files(context)


async def test_unattached_image_is_deleted(context, image_directory):
    await run_cleanup(context)

    assert not image_directory.exists()


async def test_recent_upload_is_kept(context, image_directory):
    await run_cleanup(context, delay=MIN_UNUSED_IMAGE_AGE / 2)

    assert image_directory.exists()


async def test_removed_logo_is_deleted(context, staff_client, image, image_directory):
    await staff_client.patch("/staff/organization", json={"logoImageId": image["id"]})
    await staff_client.patch("/staff/organization", json={"logoImageId": None})

    await run_cleanup(context)

    assert not image_directory.exists()


async def test_event_cover_is_kept(db, context, image, image_directory):
    await create_event(db, cover_image_id=image["id"])

    await run_cleanup(context)

    assert image_directory.exists()


async def test_profile_photo_is_kept(db, context, image, image_directory):
    await create_user(db, photo_image_id=image["id"])

    await run_cleanup(context)

    assert image_directory.exists()


async def test_image_in_draft_post_is_kept(context, staff_client, image, image_directory):
    post = {"kind": "newsletter", "title": "Spring", "body": f"![Gala]({image['url']})"}
    await staff_client.post("/staff/posts", json=post)

    await run_cleanup(context)

    assert image_directory.exists()
