"""The base class and field types of every request and response schema."""

import unicodedata
from datetime import UTC, datetime, timedelta
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    PlainValidator,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)
MAX_FEE_PENCE = 100_000
MAX_NAME_LENGTH = 40


class ApiSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def serialize_timestamp(value: datetime) -> int:
    return (value - UNIX_EPOCH) // MILLISECOND


MIN_TIMESTAMP_MS = serialize_timestamp(datetime(2000, 1, 1, tzinfo=UTC))
MAX_TIMESTAMP_MS = serialize_timestamp(datetime(2100, 1, 1, tzinfo=UTC))


def parse_timestamp(value: object) -> datetime:
    if isinstance(value, datetime):
        return value
    if type(value) is not int or not MIN_TIMESTAMP_MS <= value <= MAX_TIMESTAMP_MS:
        raise PydanticCustomError(
            "timestamp_invalid", "value must be UTC milliseconds between the years 2000 and 2100"
        )
    return UNIX_EPOCH + value * MILLISECOND


def validate_single_line(text: str) -> str:
    if any(unicodedata.category(character) in {"Cc", "Zl", "Zp"} for character in text):
        raise PydanticCustomError("control_character", "text must not contain control characters")
    return text


def validate_multiline(text: str) -> str:
    return "\n".join(validate_single_line(line) for line in text.splitlines())


def trim_pasted_text(text: str) -> str:
    """Return `text` without outer spaces, or the invisible formatting characters that apps add."""
    return "".join(char for char in text if unicodedata.category(char) != "Cf").strip()


def remove_separators(text: str) -> str:
    """Return `text` without any kind of space, dash or invisible formatting character."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKC", text).replace("\N{MINUS SIGN}", "")
        if not character.isspace() and unicodedata.category(character) not in {"Pd", "Cf"}
    )


def limit_text(*, min_length: int, max_length: int) -> StringConstraints:
    """Return constraints that trim a string and then check its length."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


SINGLE_LINE = AfterValidator(validate_single_line)
MULTILINE = AfterValidator(validate_multiline)

Timestamp = Annotated[
    datetime,
    PlainValidator(parse_timestamp),
    PlainSerializer(serialize_timestamp, when_used="json"),
    WithJsonSchema({"type": "integer", "description": "UTC milliseconds"}),
]
FeePence = Annotated[int, Field(strict=True, ge=0, le=MAX_FEE_PENCE)]
Name = Annotated[str, limit_text(min_length=1, max_length=MAX_NAME_LENGTH), SINGLE_LINE]
