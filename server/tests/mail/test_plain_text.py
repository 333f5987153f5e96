import pytest

from lapel.mail.plain_text import convert_to_plain_text

URL = "https://example.org"


@pytest.mark.parametrize(
    ("html", "expected_text"),
    [
        (f'<p><a href="{URL}">View event</a></p>', f"View event: {URL}"),
        (f'<p>Read <a href="{URL}">the rules</a>.</p>', f"Read the rules ({URL})."),
        (f'<p>See <a href="{URL}">{URL}</a></p>', f"See {URL}"),
    ],
)
def test_link_shows_its_url_once(html, expected_text):
    assert convert_to_plain_text(html) == expected_text


@pytest.mark.parametrize(
    ("html", "expected_text"),
    [
        ("<ul><li>Tax</li><li>Audit</li></ul>", "- Tax\n- Audit"),
        ('<ol start="2"><li><p>Rank</p></li><li><p>Send</p></li></ol>', "2. Rank\n3. Send"),
    ],
)
def test_list_keeps_its_markers(html, expected_text):
    assert convert_to_plain_text(html) == expected_text


@pytest.mark.parametrize(
    ("cells", "expected_text"),
    [
        ("<th>Amount</th><td>$180</td>", "Amount: $180"),
        ("<td>CFO</td><td>$262,000</td><td>+5%</td>", "CFO | $262,000 | +5%"),
        ("<td>CFO</td><td></td><td>+5%</td>", "CFO |  | +5%"),
    ],
)
def test_table_cells_are_separated(cells, expected_text):
    assert convert_to_plain_text(f"<table><tr>{cells}</tr></table>") == expected_text


def test_preformatted_text_keeps_its_lines():
    assert convert_to_plain_text("<pre>=A1\n=B2</pre><p>Done</p>") == "=A1\n=B2\n\nDone"
