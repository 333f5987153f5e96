import pytest

from lapel.news.markdown import MAX_EXCERPT_LENGTH, build_excerpt, render_markdown

PUBLIC_URL = "https://lapel.example.org"


def test_raw_html_is_escaped():
    assert render_markdown("<script>", PUBLIC_URL) == "<p>&lt;script&gt;</p>\n"


@pytest.mark.parametrize("url", ["javascript:alert(1)", "JAVA&#83;CRIPT:a", "data:text/html,a"])
def test_link_with_another_scheme_stays_text(url):
    assert "<a" not in render_markdown(f"[Vote]({url})", PUBLIC_URL)


def test_relative_image_url_becomes_absolute():
    assert f'src="{PUBLIC_URL}/images/1"' in render_markdown("![Chart](/images/1)", PUBLIC_URL)


@pytest.mark.parametrize(
    "text", ["https://example.org", "[https://example.org](https://example.org)"]
)
def test_url_becomes_one_link(text):
    html = render_markdown(text, PUBLIC_URL)

    assert html == '<p><a href="https://example.org">https://example.org</a></p>\n'


def test_link_excludes_the_punctuation_around_a_url():
    html = render_markdown("(www.example.org/a?b&c).", PUBLIC_URL)

    assert '(<a href="https://www.example.org/a?b&amp;c">www.example.org/a?b&amp;c</a>).' in html


def test_quote_in_a_bare_url_adds_no_attribute():
    assert '"onclick' not in render_markdown('https://example.org/"onclick="a', PUBLIC_URL)


@pytest.mark.parametrize(
    ("text", "expected_excerpt"),
    [
        ("Vote by **Friday**.\n\nThank you.", "Vote by Friday."),
        ("## Results\n\n![Chart](/images/1)\n\nPay [rose](https://example.org).", "Pay rose."),
        ("M&A <b> 501(c)(3)", "M&A <b> 501(c)(3)"),
        ("![Chart](/images/1)", ""),
    ],
)
def test_excerpt_is_the_first_paragraph_as_plain_text(text, expected_excerpt):
    assert build_excerpt(text) == expected_excerpt


def test_long_excerpt_is_truncated():
    assert len(build_excerpt("a" * 500)) == MAX_EXCERPT_LENGTH
