"""Normalization of imported text, and its quotation in messages."""

import re
import unicodedata

from lapel.formatting import truncate_text
from lapel.imports.errors import InvalidRowError

INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\u200b\ufeff\ud800-\udfff]")
NON_ALPHANUMERIC_CHARACTERS = re.compile(r"[\W_]")
MAX_EXCERPT_LENGTH = 60


def clean_line(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).split())


def clean_paragraphs(text: str) -> str:
    return "\n".join(map(clean_line, text.splitlines())).strip()


def normalize_name(name: str) -> str:
    """Return a key that is equal for names that differ only in letter case or spacing."""
    return unicodedata.normalize("NFKC", clean_line(name)).casefold()


def normalize_keyword(keyword: str) -> str:
    """Like `normalize_name`, but also ignore punctuation, so that "e-Mail" equals "email"."""
    return NON_ALPHANUMERIC_CHARACTERS.sub("", normalize_name(keyword).replace("#", "number"))


def build_excerpt(text: str) -> str:
    return truncate_text(text, MAX_EXCERPT_LENGTH)


def quote_text(text: str) -> str:
    return f"“{build_excerpt(text)}”"


def format_count(count: int, noun: str) -> str:
    return f"1 {noun}" if count == 1 else f"{count:,} {noun}s"


def validate_length(text: str, label: str, max_length: int) -> str:
    if len(text) > max_length:
        raise InvalidRowError(f"The {label} is longer than {max_length:,} characters")
    return text
