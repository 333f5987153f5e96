import pytest

from lapel.formatting import format_money


@pytest.mark.parametrize(
    ("currency", "expected_text"),
    [("JPY", "¥24,950"), ("USD", "$249.50"), ("KWD", "KWD24.950"), ("RSD", "RSD249.50")],
)
def test_amount_is_in_the_minor_unit_of_its_currency(currency, expected_text):
    assert format_money(24950, currency) == expected_text
