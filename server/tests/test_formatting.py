from datetime import UTC, datetime

import pytest

from stumpup.formatting import format_date_time, format_decimal_pounds, format_fee, format_pence


@pytest.mark.parametrize(
    ("amount_pence", "expected"),
    [(0, "£0.00"), (5, "£0.05"), (435, "£4.35"), (4_000_000, "£40,000.00")],
)
def test_amount_is_formatted_as_pounds_and_pence(amount_pence, expected):
    assert format_pence(amount_pence) == expected


def test_decimal_pounds_have_no_symbol_or_separator():
    assert format_decimal_pounds(123_450) == "1234.50"


def test_zero_fee_is_formatted_as_free():
    assert format_fee(0) == "Free"


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (datetime(2027, 1, 7, 19, 0, tzinfo=UTC), "Thu 7 Jan, 19:00"),
        (datetime(2027, 6, 30, 23, 30, tzinfo=UTC), "Thu 1 Jul, 00:30"),
    ],
)
def test_time_is_formatted_in_europe_london(value, expected):
    assert format_date_time(value) == expected
