"""Derives the text/plain part of a mail from its HTML, so that each mail has one template."""

import re
from collections.abc import Iterator
from html.parser import HTMLParser
from itertools import count, repeat

CELL_SEPARATOR = "\t"
PARAGRAPH_TAGS = ["h1", "h2", "h3", "h4", "h5", "h6", "ol", "p", "pre", "table", "ul"]
SEPARATORS_BY_TAG = {"br": "\n", "tr": "\n", "td": CELL_SEPARATOR, "th": CELL_SEPARATOR}


class PlainTextParser(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.text = ""
        self.link_url = ""
        self.link_start_index = 0
        self.is_preformatted = False
        # One iterator of item markers for each open list.
        self.list_markers: list[Iterator[str]] = []

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        attributes = dict(attrs)
        starts_paragraph = tag in PARAGRAPH_TAGS and not self.list_markers
        self.text += "\n\n" if starts_paragraph else SEPARATORS_BY_TAG.get(tag, "")
        if attributes.get("role") == "article":
            # The head and the hidden preheader come before it.
            self.text = ""
        elif tag == "a":
            self.link_url, self.link_start_index = attributes.get("href") or "", len(self.text)
        elif tag == "ul":
            self.list_markers.append(repeat("-"))
        elif tag == "ol":
            first_number = int(attributes.get("start") or 1)
            self.list_markers.append(f"{number}." for number in count(first_number))
        elif tag == "li":
            self.text += f"\n{next(self.list_markers[-1])} "
        elif tag == "pre":
            self.is_preformatted = True

    def handle_endtag(self, tag: str) -> None:
        if tag == "a":
            self.text += self.format_link_url()
        elif tag in ("ol", "ul"):
            self.list_markers.pop()
        elif tag == "pre":
            self.is_preformatted = False

    def handle_data(self, data: str) -> None:
        self.text += data.expandtabs() if self.is_preformatted else re.sub(r"\s+", " ", data)

    def format_link_url(self) -> str:
        label = self.text[self.link_start_index :]
        if self.link_url in (label, f"https://{label}", f"mailto:{label}"):
            return ""
        preceding_text = self.text[: self.link_start_index].rpartition("\n")[2]
        return f" ({self.link_url})" if preceding_text.strip() else f": {self.link_url} "


def format_line(line: str) -> str:
    cells = [" ".join(cell.split()) for cell in line.strip().split(CELL_SEPARATOR)]
    return (": " if len(cells) == 2 else " | ").join(cells)


def convert_to_plain_text(html: str) -> str:
    parser = PlainTextParser()
    parser.feed(html)
    text = "\n".join(map(format_line, parser.text.split("\n")))
    return re.sub(r"\n{3,}", "\n\n", text).strip()
