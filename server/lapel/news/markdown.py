"""Converts a post's Markdown to HTML that is safe in a page or a mail."""

from urllib.parse import urljoin

from markdown_it import MarkdownIt
from markupsafe import Markup

ALLOWED_URL_PREFIXES = ("http://", "https://", "mailto:")


class PostParser(MarkdownIt):
    """Escapes raw HTML, makes URLs absolute, and leaves a link with another scheme as text."""

    def __init__(self, public_url: str) -> None:
        super().__init__("js-default", {"html": False, "breaks": True})
        self.public_url = public_url

    def normalizeLink(self, url: str) -> str:  # noqa: N802
        try:
            return urljoin(self.public_url, super().normalizeLink(url))
        except ValueError:
            return ""

    def validateLink(self, url: str) -> bool:  # noqa: N802
        return url.lower().startswith(ALLOWED_URL_PREFIXES)


def render_markdown(text: str, public_url: str) -> Markup:
    return Markup(PostParser(public_url).render(text))
