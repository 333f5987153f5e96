from datetime import UTC, datetime
from uuid import uuid4

import pytest

from lapel.news.markdown import render_markdown
from lapel.news.models import PostAudience
from tests.support.factories import create_post

PUBLIC_URL = "https://lapel.example.org"


async def test_page_renders_the_markdown_body(db, anonymous_client):
    post = await create_post(db, body="Voting closes on **Friday**.")

    response = await anonymous_client.get(f"/posts/{post.id}/view")

    assert "Voting closes on <strong>Friday</strong>." in response.text


async def test_open_graph_description_is_escaped_plain_text(db, anonymous_client):
    post = await create_post(db, body='**Vote** "now" <b>')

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


def test_raw_html_is_escaped():
    assert render_markdown("<script>", PUBLIC_URL) == "<p>&lt;script&gt;</p>\n"


@pytest.mark.parametrize("url", ["javascript:alert(1)", "JAVA&#83;CRIPT:a", "data:text/html,a"])
def test_link_with_another_scheme_stays_text(url):
    assert "<a" not in render_markdown(f"[Vote]({url})", PUBLIC_URL)


def test_relative_image_url_becomes_absolute():
    assert f'src="{PUBLIC_URL}/images/1"' in render_markdown("![Chart](/images/1)", PUBLIC_URL)
