import asyncio

import pytest

from lapel.accounts.models import NotificationCategory
from lapel.accounts.preferences import build_unsubscribe_path


async def set_preference(client, category, is_enabled):
    await client.put(f"/me/notification-preferences/{category}", json={"isEnabled": is_enabled})


async def get_muted_categories(client):
    return (await client.get("/me")).json()["mutedCategories"]


@pytest.fixture
def unsubscribe_path(user):
    return build_unsubscribe_path(user.unsubscribe_token, NotificationCategory.NEWS)


async def test_parallel_changes_are_all_kept(user_client):
    await asyncio.gather(
        *[set_preference(user_client, category, False) for category in NotificationCategory]
    )

    assert set(await get_muted_categories(user_client)) == set(NotificationCategory)


async def test_category_can_be_enabled_again(user_client):
    await set_preference(user_client, "news", False)

    await set_preference(user_client, "news", True)

    assert await get_muted_categories(user_client) == []


async def test_unsubscribe_page_changes_nothing(anonymous_client, unsubscribe_path, user_client):
    (await anonymous_client.get(unsubscribe_path)).raise_for_status()

    assert await get_muted_categories(user_client) == []


async def test_one_click_post_mutes_the_category_once(
    anonymous_client, unsubscribe_path, user_client
):
    for _ in range(2):
        await anonymous_client.post(unsubscribe_path, data={"List-Unsubscribe": "One-Click"})

    assert await get_muted_categories(user_client) == ["news"]


async def test_unknown_unsubscribe_token_is_404(anonymous_client):
    assert (await anonymous_client.post("/unsubscribe/news/unknown")).status_code == 404
