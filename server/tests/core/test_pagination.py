import pytest

from lapel.clock import get_current_time
from lapel.pagination import encode_cursor
from tests.support.factories import create_post
from tests.support.responses import get_item_values


async def test_cursor_continues_between_rows_with_equal_sort_value(db, attendee_client):
    published_at = get_current_time()
    posts = [await create_post(db, published_at=published_at) for _ in range(3)]

    first_page = await attendee_client.get("/posts", params={"limit": 2})
    cursor = first_page.json()["nextCursor"]
    second_page = await attendee_client.get("/posts", params={"cursor": cursor})

    listed_ids = get_item_values(first_page, "id") + get_item_values(second_page, "id")
    assert sorted(listed_ids) == sorted(str(post.id) for post in posts)


async def test_full_last_page_has_no_cursor(db, attendee_client):
    await create_post(db)

    response = await attendee_client.get("/posts", params={"limit": 1})

    assert response.json()["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["é", "e30=", encode_cursor(["yesterday", 1])])
async def test_malformed_cursor_is_refused(attendee_client, cursor):
    response = await attendee_client.get("/posts", params={"cursor": cursor})

    assert response.json()["code"] == "invalid_cursor"


async def test_oversized_page_is_refused_with_the_limit(attendee_client):
    response = await attendee_client.get("/posts", params={"limit": 101})

    assert response.json()["fieldErrors"] == {"limit": "Enter 100 or less."}
