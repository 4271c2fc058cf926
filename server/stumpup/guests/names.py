"""Validates, compares and generates guest names."""

import unicodedata
from collections.abc import Iterable
from itertools import count

from pydantic import TypeAdapter

from stumpup.schemas import Name, remove_separators

NAME_ADAPTER = TypeAdapter[str](Name)


def parse_guest_name(typed_name: str) -> str | None:
    """Return the trimmed `typed_name`, or None if it is blank. Raises `ValidationError`."""
    return NAME_ADAPTER.validate_python(typed_name) if remove_separators(typed_name) else None


def normalise_name(name: str) -> str:
    """Return a comparison key that ignores case, spacing and the style of apostrophe."""
    words = unicodedata.normalize("NFKC", name).casefold().split()
    return " ".join(words).replace("\N{RIGHT SINGLE QUOTATION MARK}", "'")


def generate_guest_name(used_names: Iterable[str]) -> str:
    """Return the first of `Guest 1`, `Guest 2`, ... that is not in `used_names`."""
    used_keys = {normalise_name(name) for name in used_names}
    candidates = (f"Guest {number}" for number in count(1))
    return next(name for name in candidates if normalise_name(name) not in used_keys)
