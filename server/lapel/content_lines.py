"""The content lines that iCalendar (RFC 5545) and vCard (RFC 2426) share."""

import re
from collections.abc import Iterable

MAX_LINE_BYTES = 75
LINE_BREAKS = re.compile(r"\r\n?")
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0a-\x1f\x7f]")
TEXT_ESCAPES = str.maketrans({"\\": "\\\\", ";": "\\;", ",": "\\,", "\n": "\\n"})

# A property name with any parameters, and its value.
ContentLine = tuple[str, str | None]


def escape_text(text: str | None) -> str:
    """Return `text` as a TEXT value, or as one component of a structured value."""
    return LINE_BREAKS.sub("\n", text or "").translate(TEXT_ESCAPES)


def fold_line(line: str) -> str:
    """Split `line` into segments of at most `MAX_LINE_BYTES`, never inside a UTF-8 sequence."""
    segments = [""]
    for character in line:
        if len((segments[-1] + character).encode()) > MAX_LINE_BYTES:
            segments.append(" ")
        segments[-1] += character
    return "\r\n".join(segments)


def serialize_content_lines(lines: Iterable[ContentLine]) -> str:
    """Serialize the `lines` that have a value. The caller applies `escape_text` to TEXT values."""
    return "".join(
        fold_line(f"{name}:{CONTROL_CHARACTERS.sub('', value)}") + "\r\n"
        for name, value in lines
        if value
    )
