from datetime import UTC, datetime
from uuid import uuid4

import pytest

from lapel.news.models import PostAudience
from tests.support.factories import create_post


async def test_page_renders_the_markdown_body(db, anonymous_client):
    post = await create_post(db, body="Voting closes on **Friday**.")

    response = await anonymous_client.get(f"/posts/{post.id}/view")

    assert "Voting closes on <strong>Friday</strong>." in response.text


async def test_open_graph_description_is_escaped(db, anonymous_client):
    post = await create_post(db, excerpt='Vote "now" <b>')

    response = await anonymous_client.get(f"/posts/{post.id}/view")

    assert '"og:description" content="Vote &#34;now&#34; &lt;b&gt;"' in response.text


@pytest.mark.parametrize(
    "overrides",
    [
        {"audience": PostAudience.MEMBERS},
        {"published_at": None},
        {"published_at": datetime(2099, 1, 1, tzinfo=UTC)},
    ],
    ids=["members-only", "draft", "scheduled"],
)
async def test_private_post_looks_like_an_unknown_one(db, anonymous_client, overrides):
    post_id = str((await create_post(db, **overrides)).id)
    unknown_id = str(uuid4())

    response = await anonymous_client.get(f"/posts/{post_id}/view")

    unknown_response = await anonymous_client.get(f"/posts/{unknown_id}/view")
    assert response.status_code == 404
    assert response.text.replace(post_id, unknown_id) == unknown_response.text


async def test_open_graph_image_is_the_cover(db, anonymous_client, upload_image, settings):
    image = await upload_image()
    post = await create_post(db, cover_image_id=image["id"])

    response = await anonymous_client.get(f"/posts/{post.id}/view")

    assert f'"og:image" content="{settings.public_url}{image["url"]}"' in response.text
