import pytest

from tests.support.images import create_image_bytes


@pytest.fixture
def upload_image(staff_client):
    async def upload_image():
        response = await staff_client.post("/staff/images", files={"file": create_image_bytes()})
        return response.raise_for_status().json()

    return upload_image
