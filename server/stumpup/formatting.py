"""Formats amounts, times and names for messages, pages and exports."""

import textwrap
from datetime import datetime
from zoneinfo import ZoneInfo

LOCAL_TIME_ZONE = ZoneInfo("Europe/London")


def format_pence(amount_pence: int) -> str:
    """Return `amount_pence` as `£1,234.50`."""
    pounds, pence = divmod(amount_pence, 100)
    return f"£{pounds:,}.{pence:02}"


def format_decimal_pounds(amount_pence: int) -> str:
    """Return `amount_pence` as `1234.50`."""
    pounds, pence = divmod(amount_pence, 100)
    return f"{pounds}.{pence:02}"


def format_date(value: datetime) -> str:
    """Return `value` in Europe/London as `Thu 14 Jan`."""
    local_time = value.astimezone(LOCAL_TIME_ZONE)
    return f"{local_time:%a} {local_time.day} {local_time:%b}"


def format_time(value: datetime) -> str:
    """Return `value` in Europe/London as `19:00`."""
    return f"{value.astimezone(LOCAL_TIME_ZONE):%H:%M}"


def format_date_time(value: datetime) -> str:
    """Return `value` in Europe/London as `Thu 14 Jan, 19:00`."""
    return f"{format_date(value)}, {format_time(value)}"


def format_fee(fee_pence: int) -> str:
    """Return `fee_pence` as `£5.00`, or `Free` if it is 0."""
    return format_pence(fee_pence) if fee_pence else "Free"


def get_first_name(display_name: str) -> str:
    return display_name.partition(" ")[0]


def group_characters(text: str, group_length: int, separator: str = " ") -> str:
    """Return `12-34-56` for `text="123456"`, `group_length=2` and `separator="-"`."""
    return separator.join(textwrap.wrap(text, group_length))
