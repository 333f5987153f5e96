from hypothesis import given, seed
from hypothesis import strategies as st

from lapel.content_lines import escape_text, fold_line, serialize_content_lines

printable_text = st.text(st.characters(exclude_categories=["Cc", "Cs"]), min_size=40)


def test_text_escapes_separators_and_line_breaks():
    assert escape_text("a\\b;c,d\r\ne\rf") == r"a\\b\;c\,d\ne\nf"


def test_line_without_value_is_omitted():
    assert serialize_content_lines([("TITLE", None), ("ORG", ""), ("FN", "Noor")]) == "FN:Noor\r\n"


def test_unescaped_value_cannot_add_a_property():
    assert serialize_content_lines([("URL", "a\r\nEND:VCARD\x07")]) == "URL:aEND:VCARD\r\n"


@seed(1)
@given(printable_text)
def test_folded_segments_have_at_most_75_bytes(line):
    assert max(len(segment.encode()) for segment in fold_line(line).split("\r\n")) <= 75


@seed(1)
@given(printable_text)
def test_unfolding_restores_the_line(line):
    assert fold_line(line).replace("\r\n ", "") == line
