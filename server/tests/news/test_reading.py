from datetime import timedelta

from lapel.clock import get_current_time
from lapel.news.models import PostAudience, PostKind
from tests.support.factories import create_post
from tests.support.responses import get_item_values


async def test_posts_are_listed_newest_first(db, attendee_client):
    await create_post(db, title="Older", published_at=get_current_time() - timedelta(days=1))
    await create_post(db, title="Newer")

    response = await attendee_client.get("/posts")

    assert get_item_values(response, "title") == ["Newer", "Older"]


async def test_kind_filters_posts(db, attendee_client):
    await create_post(db, kind=PostKind.ANNOUNCEMENT)
    await create_post(db, kind=PostKind.NEWSLETTER)

    response = await attendee_client.get("/posts", params={"kind": "newsletter"})

    assert get_item_values(response, "kind") == ["newsletter"]


async def test_scheduled_post_is_not_listed(db, attendee_client):
    await create_post(db, published_at=get_current_time() + timedelta(hours=1))

    response = await attendee_client.get("/posts")

    assert get_item_values(response, "id") == []


async def test_member_reads_member_post(db, member_client):
    post = await create_post(db, audience=PostAudience.MEMBERS)

    response = await member_client.get(f"/posts/{post.id}")

    assert response.json()["body"] == post.body


async def test_member_post_is_hidden_from_attendee(db, member, attendee_client):
    post = await create_post(db, audience=PostAudience.MEMBERS)

    response = await attendee_client.get(f"/posts/{post.id}")

    assert response.status_code == 404


async def test_draft_is_hidden_from_member(db, member_client):
    post = await create_post(db, published_at=None)

    response = await member_client.get(f"/posts/{post.id}")

    assert response.status_code == 404


async def test_staff_reads_draft(db, staff_client):
    post = await create_post(db, published_at=None)

    response = await staff_client.get(f"/posts/{post.id}")

    assert response.status_code == 200


async def test_post_list_takes_two_statements(db, member_client, record_statements):
    await create_post(db)

    with record_statements() as statements:
        await member_client.get("/posts")

    assert len(statements) == 2
