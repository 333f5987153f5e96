"""Derives the text/plain part of a mail from its HTML, so that each mail has one template."""

import re
from html.parser import HTMLParser

BLOCK_TAGS = {"br", "h1", "h2", "h3", "li", "p", "tr"}


class PlainTextParser(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.parts: list[str] = []
        self.link_url: str | None = None

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag == "body":
            self.parts.clear()
        elif tag == "a":
            self.link_url = dict(attrs).get("href")
        elif tag in BLOCK_TAGS:
            self.parts.append("\n")

    def handle_endtag(self, tag: str) -> None:
        if tag == "a" and self.link_url:
            self.parts.append(f": {self.link_url} ")

    def handle_data(self, data: str) -> None:
        self.parts.append(re.sub(r"\s+", " ", data))


def convert_to_plain_text(html: str) -> str:
    parser = PlainTextParser()
    parser.feed(html)
    lines = (" ".join(line.split()) for line in "".join(parser.parts).split("\n"))
    return "\n\n".join(line for line in lines if line)
