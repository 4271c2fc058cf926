"""Operations on a request schema's fields as a whole."""

from typing import LiteralString

from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError
from sqlmodel import SQLModel

from stumpup.schemas import ApiSchema


def build_field_error(
    field_name: str, code: LiteralString, message: LiteralString
) -> ValidationError:
    """Return an error located at `field_name`. A model validator's own errors name no field."""
    error = PydanticCustomError(code, message)
    return ValidationError.from_exception_data(
        "request", [{"type": error, "loc": (to_camel(field_name),), "input": None}]
    )


def get_changed_values(request: ApiSchema, row: SQLModel) -> dict[str, object]:
    """Return the values of `request` that differ from those of `row`, omitting `MISSING` ones."""
    return {
        field_name: value
        for field_name, value in request.model_dump(by_alias=False).items()
        if value != getattr(row, field_name)
    }
