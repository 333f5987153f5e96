from datetime import UTC, datetime

import pytest

from tests.support.factories import create_post
from tests.support.responses import get_item_values

POST_BODY = {"kind": "newsletter", "title": "Spring letter", "body": "Hello"}
PUBLISHED_POST_BODY = POST_BODY | {"status": "published"}


@pytest.mark.parametrize(
    ("status", "expected_titles"),
    [("draft", []), ("scheduled", []), ("published", ["Spring letter"])],
)
async def test_readers_see_only_published_post(
    staff_client, member_client, status, expected_titles
):
    publication = {"status": status, "scheduledAt": "2090-01-01T09:00:00Z"}

    (await staff_client.post("/staff/posts", json=POST_BODY | publication)).raise_for_status()

    assert get_item_values(await member_client.get("/posts"), "title") == expected_titles


@pytest.mark.parametrize("scheduled_at", [None, "2020-01-01T09:00:00Z"])
async def test_schedule_must_be_in_the_future(staff_client, scheduled_at):
    publication = {"status": "scheduled", "scheduledAt": scheduled_at}

    response = await staff_client.post("/staff/posts", json=POST_BODY | publication)

    assert list(response.json()["fieldErrors"]) == ["scheduledAt"]


async def test_editing_keeps_the_publication_time(db, staff_client):
    post = await create_post(db, published_at=datetime(2020, 1, 1, tzinfo=UTC))

    response = await staff_client.put(f"/staff/posts/{post.id}", json=PUBLISHED_POST_BODY)

    assert response.json()["publishedAt"] == "2020-01-01T00:00:00Z"


async def test_editing_updates_the_excerpt(db, staff_client):
    post = await create_post(db, excerpt="Voting closes on Friday.")

    await staff_client.put(f"/staff/posts/{post.id}", json=PUBLISHED_POST_BODY)

    assert get_item_values(await staff_client.get("/posts"), "excerpt") == ["Hello"]


async def test_first_image_is_the_cover(staff_client, upload_image):
    second_url, first_url = [(await upload_image())["url"] for _ in range(2)]
    body = f"![Hall]({first_url}) ![Stage]({second_url})"

    await staff_client.post("/staff/posts", json=PUBLISHED_POST_BODY | {"body": body})

    response = await staff_client.get("/posts")
    assert get_item_values(response, "coverThumbnailUrl") == [f"{first_url}?variant=thumbnail"]


async def test_retried_creation_stores_one_post(staff_client):
    for _ in range(2):
        await staff_client.post("/staff/posts", json=PUBLISHED_POST_BODY | {"clientId": "a1"})

    assert get_item_values(await staff_client.get("/staff/posts"), "title") == ["Spring letter"]


async def test_deleted_post_is_gone(db, staff_client):
    post = await create_post(db)

    await staff_client.delete(f"/staff/posts/{post.id}")

    assert (await staff_client.get(f"/staff/posts/{post.id}")).status_code == 404


@pytest.mark.parametrize("status", ["draft", "scheduled", "published"])
async def test_status_filters_staff_posts(db, staff_client, status):
    await create_post(db)
    await create_post(db, published_at=None)
    await create_post(db, published_at=datetime(2090, 1, 1, tzinfo=UTC))

    response = await staff_client.get("/staff/posts", params={"status": status})

    assert get_item_values(response, "status") == [status]


async def test_staff_post_list_pages_past_a_draft(db, staff_client):
    await create_post(db, title="Older")
    await create_post(db, published_at=None)
    cursor = (await staff_client.get("/staff/posts", params={"limit": 1})).json()["nextCursor"]

    response = await staff_client.get("/staff/posts", params={"cursor": cursor})

    assert get_item_values(response, "title") == ["Older"]


async def test_staff_post_list_takes_two_statements(db, staff_client, record_statements):
    for _ in range(3):
        await create_post(db)

    with record_statements() as statements:
        await staff_client.get("/staff/posts")

    assert len(statements) == 2
