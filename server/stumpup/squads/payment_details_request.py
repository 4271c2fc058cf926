"""Normalises and validates payment details as an organiser types or pastes them."""

import re
from typing import Annotated, Self

from pydantic import AfterValidator, Field, HttpUrl, ValidationError, model_validator
from pydantic_core import PydanticCustomError
from schwifty import IBAN

from stumpup.request_fields import build_field_error
from stumpup.schemas import (
    SINGLE_LINE,
    ApiSchema,
    Name,
    limit_text,
    remove_separators,
    trim_pasted_text,
)
from stumpup.squads.references import MAX_REFERENCE_LENGTH

MAX_PAYMENT_LINK_LENGTH = 500
# The lookahead keeps `host:443` from being read as a scheme.
URL_SCHEME_PATTERN = re.compile(r"([a-z][a-z0-9+.-]*):(?![0-9])", re.IGNORECASE)


def normalise_sort_code(text: str) -> str | None:
    digits = remove_separators(text)
    if digits and not re.fullmatch(r"[0-9]{6}", digits):
        raise PydanticCustomError("sort_code_invalid", "value must have 6 digits")
    return digits or None


def normalise_account_number(text: str) -> str | None:
    digits = remove_separators(text)
    if digits and not re.fullmatch(r"[0-9]{8}", digits):
        raise PydanticCustomError("account_number_invalid", "value must have 8 digits")
    return digits or None


def normalise_iban(text: str) -> str | None:
    iban = remove_separators(text).upper()
    if iban and not (iban.isascii() and IBAN(iban, allow_invalid=True).is_valid):
        raise PydanticCustomError("iban_invalid", "value must be an IBAN with a valid checksum")
    return iban or None


def parse_payment_link(link: str) -> HttpUrl:
    invalid_link_error = PydanticCustomError(
        "payment_link_invalid", "value must be a URL with a domain, and no spaces or credentials"
    )
    try:
        url = HttpUrl(link)
    except ValidationError as error:
        raise invalid_link_error from error
    has_domain = "." in (url.host or "").strip(".")
    if not has_domain or url.username or url.password or " " in link or not link.isprintable():
        raise invalid_link_error
    return url


def normalise_payment_link(text: str) -> str | None:
    link = trim_pasted_text(text)
    if not link:
        return None
    scheme_match = URL_SCHEME_PATTERN.match(link)
    if scheme_match and scheme_match[1].lower() != "https":
        raise PydanticCustomError("payment_link_not_https", "URL scheme must be https")
    return str(parse_payment_link(link if scheme_match else f"https://{link}"))


SortCode = Annotated[str, AfterValidator(normalise_sort_code)]
AccountNumber = Annotated[str, AfterValidator(normalise_account_number)]
Iban = Annotated[str, AfterValidator(normalise_iban)]
PaymentLink = Annotated[
    str, Field(max_length=MAX_PAYMENT_LINK_LENGTH), AfterValidator(normalise_payment_link)
]
ReferenceHint = Annotated[
    str, limit_text(min_length=0, max_length=MAX_REFERENCE_LENGTH), SINGLE_LINE
]


class PaymentDetailsRequest(ApiSchema):
    """A blank nullable field is stored as null. At least one payment method is required."""

    account_name: Name
    sort_code: SortCode | None = None
    account_number: AccountNumber | None = None
    iban: Iban | None = None
    payment_link_url: PaymentLink | None = None
    reference_hint: ReferenceHint = ""

    @model_validator(mode="after")
    def validate_payment_methods(self) -> Self:
        if self.account_number and not self.sort_code:
            raise build_field_error(
                "sort_code", "sort_code_required", "value is required with accountNumber"
            )
        if self.sort_code and not self.account_number:
            raise build_field_error(
                "account_number", "account_number_required", "value is required with sortCode"
            )
        if not (self.account_number or self.iban or self.payment_link_url):
            raise build_field_error(
                "account_number",
                "payment_method_required",
                "one of accountNumber, iban and paymentLinkUrl is required",
            )
        return self
