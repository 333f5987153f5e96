import pytest

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    "body",
    [
        r'{"name": "a\u0000b"}',
        r'{"name": "a\ud800"}',
        r'{"name": "Ana", "interests": ["\u0000"]}',
        '{"name": NaN}',
        '{"name": ',
    ],
)
async def test_unstorable_body_is_refused(attendee_client, body):
    response = await attendee_client.put("/me", content=body, headers=JSON_HEADERS)

    assert response.status_code == 422


async def test_validation_error_does_not_echo_the_password(anonymous_client):
    body = {"email": "not an address", "password": "s3cret"}

    response = await anonymous_client.post("/auth/signup", json=body)

    assert response.json() == {
        "code": "invalid_input",
        "message": "Some details need a fix.",
        "fieldErrors": {
            "email": "Enter a valid email address.",
            "password": "Use at least 8 characters.",
        },
    }


async def test_oversized_json_body_is_refused_with_the_limit(attendee_client):
    response = await attendee_client.put("/me", json={"name": "a" * 1_100_000})

    assert response.status_code == 413
    assert "1 MB" in response.json()["message"]


async def test_oversized_chunked_body_is_refused(attendee_client):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * 500_000

    response = await attendee_client.put("/me", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413
