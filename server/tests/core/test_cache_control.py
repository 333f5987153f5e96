from tests.support.images import create_image_bytes


async def test_api_response_is_not_cacheable(attendee_client):
    response = await attendee_client.get("/me")

    assert response.headers["Cache-Control"] == "no-store"


async def test_public_image_stays_cacheable(staff_client):
    upload_response = await staff_client.post("/staff/images", files={"file": create_image_bytes()})

    response = await staff_client.get(upload_response.json()["url"])

    assert "immutable" in response.headers["Cache-Control"]
