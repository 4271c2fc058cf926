import re

import pytest
from hypothesis import given, settings, strategies

from stumpup.squads.references import build_reference, generate_reference_suffix


@pytest.mark.parametrize(
    ("display_name", "expected_suffix"),
    [
        ("Dan Hughes", "DAN H"),
        ("Siân O'Neill", "SIAN O"),
        ("Oluwaseyi Adebayo-Smith", "OLUWASEY A"),
        ("Mo", "MO"),
        ("⚽", "PLAYER"),
        ("Guest", "GUEST2"),
    ],
)
def test_suffix_derives_from_the_display_name(display_name, expected_suffix):
    assert generate_reference_suffix(display_name, set()) == expected_suffix


def test_used_suffix_is_numbered():
    assert generate_reference_suffix("Dan Hill", {"DAN H", "DAN H2"}) == "DAN H3"


def test_long_hint_is_truncated_instead_of_the_suffix():
    assert build_reference("Thursday football", "DAN H") == "THURSDAY FOO DAN H"


def test_empty_hint_leaves_only_the_suffix():
    assert build_reference("", "DAN H") == "DAN H"


@settings(derandomize=True, deadline=None)
@given(hint=strategies.text(max_size=18), display_name=strategies.text(max_size=40))
def test_reference_is_valid_for_a_bank_transfer(hint, display_name):
    reference = build_reference(hint, generate_reference_suffix(display_name, set()))

    assert re.fullmatch(r"[A-Z0-9 ]{1,18}", reference)
