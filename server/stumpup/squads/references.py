"""Bank transfer references: the squad's hint followed by a suffix that identifies the payer."""

import re
import unicodedata
from collections.abc import Container
from functools import lru_cache
from itertools import chain, count

MAX_REFERENCE_LENGTH = 18
MAX_FIRST_NAME_LENGTH = 8
GUEST_REFERENCE_SUFFIX = "GUEST"


def _split_reference_words(text: str) -> list[str]:
    """Return the words of `text` in A-Z and 0-9, without accents or punctuation."""
    return re.sub(r"[^A-Z0-9 ]", "", unicodedata.normalize("NFKD", text).upper()).split()


def generate_reference_suffix(display_name: str, used_suffixes: Container[str]) -> str:
    """Return `DAN H` for `Dan Hughes`, or `DAN H2` if `used_suffixes` contains that."""
    first_name, *other_names = _split_reference_words(display_name) or ["PLAYER"]
    last_initial = other_names[-1][0] if other_names else ""
    base_suffix = f"{first_name[:MAX_FIRST_NAME_LENGTH]} {last_initial}".strip()
    candidates = chain([base_suffix], (f"{base_suffix}{number}" for number in count(2)))
    return next(
        suffix
        for suffix in candidates
        if suffix not in used_suffixes and suffix != GUEST_REFERENCE_SUFFIX
    )


# A ledger builds one reference per row from the same hint.
@lru_cache
def _normalise_hint(reference_hint: str) -> str:
    return " ".join(_split_reference_words(reference_hint))


def build_reference(reference_hint: str, suffix: str) -> str:
    """Join both parts in at most 18 characters, truncating `reference_hint` if necessary."""
    max_hint_length = MAX_REFERENCE_LENGTH - len(suffix) - 1
    hint = _normalise_hint(reference_hint)[:max_hint_length].strip()
    return f"{hint} {suffix}".strip()
