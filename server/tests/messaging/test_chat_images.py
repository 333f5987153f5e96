from datetime import timedelta

import pytest
import time_machine

from lapel.clock import get_current_time
from lapel.files.jobs import delete_scheduled_files
from lapel.files.service import get_image_directory
from lapel.messaging.jobs import delete_expired_attachments
from tests.support.images import create_image_bytes


async def upload_image(client, conversation_id):
    files = {"file": ("photo.jpg", create_image_bytes())}
    return await client.post(f"/conversations/{conversation_id}/images", files=files)


async def has_image_files(context, image_id):
    await delete_scheduled_files(context)
    return (context.settings.upload_directory / get_image_directory(image_id)).exists()


async def expire_uploads(context):
    with time_machine.travel(get_current_time() + timedelta(days=8)):
        await delete_expired_attachments(context)


@pytest.fixture
async def image_id(direct_id, sender_client):
    return (await upload_image(sender_client, direct_id)).json()["id"]


@pytest.fixture
async def image_message(direct_id, image_id, sender_socket):
    return (await sender_socket.send_message(direct_id, "", imageId=image_id))["message"]


async def test_image_needs_no_text(image_message):
    assert (image_message["body"], image_message["image"]["width"]) == ("", 80)


async def test_member_can_download_the_image(image_message, recipient_client):
    response = await recipient_client.get(image_message["imageUrl"])

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_non_member_cannot_download_the_image(image_message, staff_client):
    response = await staff_client.get(image_message["imageUrl"])

    assert response.status_code == 404


async def test_image_has_no_public_url(image_message, image_id, anonymous_client):
    response = await anonymous_client.get(f"/images/{image_id}")

    assert response.status_code == 404


async def test_non_member_cannot_upload(direct_id, staff_client):
    response = await upload_image(staff_client, direct_id)

    assert response.status_code == 404


async def test_upload_of_another_user_cannot_be_attached(direct_id, image_id, recipient_socket):
    reply = await recipient_socket.send_message(direct_id, imageId=image_id)

    assert reply["code"] == "upload_expired"


async def test_upload_is_attached_once(direct_id, image_message, image_id, sender_socket):
    reply = await sender_socket.send_message(direct_id, imageId=image_id)

    assert reply["code"] == "upload_expired"


async def test_deleting_the_message_erases_the_image(
    context, image_message, image_id, sender_client
):
    await sender_client.delete(f"/messages/{image_message['id']}")

    assert (await sender_client.get(image_message["imageUrl"])).status_code == 404
    assert not await has_image_files(context, image_id)


async def test_unattached_upload_expires(context, image_id):
    await expire_uploads(context)

    assert not await has_image_files(context, image_id)


async def test_attached_image_does_not_expire(context, image_message, image_id):
    await expire_uploads(context)

    assert await has_image_files(context, image_id)
