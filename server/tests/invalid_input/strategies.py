"""Hypothesis strategies. Each example of `*_BATCHES` holds one value of every category."""

from hypothesis import strategies as st

from stumpup.schemas import MAX_TIMESTAMP_MS, MIN_TIMESTAMP_MS
from tests.routes import resolve_schema

WORDS = st.text("abcxyz019", min_size=1, max_size=6)
# Syntax of HTML, Jinja, SQL, CSV, iCalendar, URLs and mail headers, and awkward Unicode.
SPECIAL_FRAGMENTS = [
    *("<b>", "{{", "{0}", "%s", "'", '"', "\\", ";", ",", "=", "=?", "[", "#", "@", "/", " "),
    *("\N{ZERO WIDTH SPACE}", "\N{RIGHT-TO-LEFT OVERRIDE}", "\N{COMBINING ACUTE ACCENT}"),
    *("ß", "İ", "⚽", "\ufdfa", "\uffff", "\U0010ffff"),
]


def embed_in_words(characters):
    return st.tuples(WORDS, characters, WORDS).map("".join)


INVALID_TEXT_CATEGORIES = [
    embed_in_words(st.just("\0")),
    embed_in_words(st.sampled_from(["\n", "\r\n", "\x85", "\N{LINE SEPARATOR}"])),
    WORDS.map(lambda word: (word * 9000)[:9000]),
]
LONE_SURROGATE_TEXTS = embed_in_words(st.characters(categories=["Cs"]))
INVALID_FORM_TEXT_BATCHES = st.tuples(*INVALID_TEXT_CATEGORIES)
INVALID_TEXT_BATCHES = st.tuples(*INVALID_TEXT_CATEGORIES, LONE_SURROGATE_TEXTS)
# The integers include dates after the year 2100, and values that overflow BIGINT.
INVALID_NON_TEXT_BATCHES = st.tuples(
    st.integers(MAX_TIMESTAMP_MS + 1, 2**63),
    st.integers(2**63, 10**400),
    st.integers(-(2**64), -181),
    st.floats(min_value=1e19, allow_infinity=False),
    st.just(float("nan")),
    st.sampled_from([float("inf"), float("-inf")]),
    st.booleans(),
    st.dictionaries(WORDS, WORDS, max_size=1),
    st.lists(st.none() | WORDS | st.integers(min_value=2**53), min_size=1, max_size=2),
)
UNUSUAL_TEXTS = st.lists(
    st.sampled_from(SPECIAL_FRAGMENTS) | st.characters(exclude_categories=["Cc", "Cs"]),
    min_size=1,
    max_size=10,
).map("".join)


def build_edge_case_strategy(schema):
    """Return a strategy of values that have the type of `schema`, and may be accepted."""
    schema = resolve_schema(schema)
    match schema:
        case {"enum": values}:
            return st.sampled_from(values)
        case {"format": "uuid"}:
            return st.uuids().map(str)
        case {"type": "string"}:
            return UNUSUAL_TEXTS | UNUSUAL_TEXTS.map("monzo.me/{}".format)
        case {"type": "array", "items": item_schema}:
            return st.lists(build_edge_case_strategy(item_schema), max_size=5)
        case {"type": "number", "minimum": minimum, "maximum": maximum}:
            return st.floats(minimum, maximum)
    minimum = int(schema.get("minimum", MIN_TIMESTAMP_MS))
    maximum = int(schema.get("maximum", MAX_TIMESTAMP_MS))
    return st.sampled_from([maximum, minimum]) | st.integers(minimum, maximum)
