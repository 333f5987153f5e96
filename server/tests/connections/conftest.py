import pytest

from tests.support.factories import create_membership, create_user


@pytest.fixture
def create_listed_member(db):
    async def create_listed_member(**overrides):
        user = await create_user(db, **{"directory_visible": True} | overrides)
        await create_membership(db, user)
        return user

    return create_listed_member


@pytest.fixture
async def listed_member(create_listed_member):
    return await create_listed_member(name="Tomás Reyes", phone="+1 202 555 0177")
