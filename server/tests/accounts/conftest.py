import pytest

from lapel.accounts.passwords import hash_password
from tests.support.accounts import EMAIL, PASSWORD, authorize_client, read_challenge
from tests.support.factories import create_user


@pytest.fixture
async def user(db):
    """A verified account with `EMAIL` and `PASSWORD`."""
    return await create_user(db, email=EMAIL, password_hash=await hash_password(PASSWORD))


@pytest.fixture
async def user_client(create_client, user):
    return await create_client(user)


@pytest.fixture
async def unverified_client(create_client, inbox):
    """A client that has just signed up with `EMAIL` and `PASSWORD`."""
    client = await create_client()
    response = await client.post("/auth/signup", json={"email": EMAIL, "password": PASSWORD})
    return authorize_client(client, response)


@pytest.fixture
def request_challenge(anonymous_client, inbox):
    async def request_challenge(email=EMAIL):
        response = await anonymous_client.post("/auth/link", json={"email": email})
        response.raise_for_status()
        return await read_challenge(inbox, email)

    return request_challenge
