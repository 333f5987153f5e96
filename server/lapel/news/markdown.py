"""Converts a post's Markdown to HTML that is safe in a page or a mail, and to an excerpt."""

from itertools import pairwise

from markdown_it import MarkdownIt
from markdown_it.token import Token
from markupsafe import Markup

from lapel.formatting import truncate_text
from lapel.templating import link_urls

ALLOWED_URL_PREFIXES = ("http://", "https://", "mailto:")
# The time to parse unclosed brackets grows with `maxNesting`, which is 100 by default.
PARSER_OPTIONS = {"html": False, "breaks": True, "maxNesting": 20}
MAX_EXCERPT_LENGTH = 160


class PostParser(MarkdownIt):
    """Escapes raw HTML, makes URLs absolute, and leaves a link with another scheme as text."""

    def __init__(self, public_url: str) -> None:
        super().__init__("js-default", PARSER_OPTIONS)
        self.public_url = public_url

    def normalizeLink(self, url: str) -> str:  # noqa: N802
        return super().normalizeLink(self.public_url + url if url.startswith("/") else url)

    def validateLink(self, url: str) -> bool:  # noqa: N802
        return url.lower().startswith(ALLOWED_URL_PREFIXES)


def link_bare_urls(inline_tokens: list[Token]) -> None:
    is_in_link = False
    for token in inline_tokens:
        if token.tag == "a":
            is_in_link = token.type == "link_open"
        elif token.type == "text" and not is_in_link:
            token.type, token.content = "html_inline", str(link_urls(token.content))


def render_markdown(text: str, public_url: str) -> Markup:
    parser = PostParser(public_url)
    block_tokens = parser.parse(text)
    for token in block_tokens:
        link_bare_urls(token.children or [])
    return Markup(parser.renderer.render(block_tokens, parser.options, {}))


def build_excerpt(text: str) -> str:
    """Return the first paragraph of `text` that has words, without its formatting."""
    parser = MarkdownIt("js-default", PARSER_OPTIONS)
    for opening_token, token in pairwise(parser.parse(text)):
        if opening_token.type == "paragraph_open":
            html = parser.renderer.render([token], parser.options, {})
            if paragraph := Markup(html).striptags():
                return truncate_text(paragraph, MAX_EXCERPT_LENGTH)
    return ""
