from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field
from pydantic_core import PydanticCustomError

from stumpup.fixtures.schemas import FixtureSummaryResponse
from stumpup.schemas import ApiSchema, FeePence, Name, Timestamp
from stumpup.squads.models import DEFAULT_REMINDER_LEAD_HOURS, Role


def normalise_lead_hours(lead_hours: list[int]) -> list[int]:
    if len(set(lead_hours)) < len(lead_hours):
        raise PydanticCustomError("lead_hours_duplicate", "lead hours must be distinct")
    return sorted(lead_hours, reverse=True)


LeadHours = Annotated[
    list[Annotated[int, Field(strict=True, ge=1, le=168)]],
    Field(max_length=5),
    AfterValidator(normalise_lead_hours),
]


class SquadCreateRequest(ApiSchema):
    id: UUID
    name: Name
    sport: Name
    default_fee_pence: FeePence
    reminder_lead_hours: LeadHours = Field(default=list(DEFAULT_REMINDER_LEAD_HOURS))


class SquadUpdateRequest(ApiSchema):
    """An omitted field keeps its value."""

    name: Name | MISSING = MISSING
    sport: Name | MISSING = MISSING
    default_fee_pence: FeePence | MISSING = MISSING
    reminder_lead_hours: LeadHours | MISSING = MISSING


class OrganiserRequest(ApiSchema):
    user_id: UUID


class SquadResponse(ApiSchema):
    """`owedPence`, `debtorCount` and `claimCount` cover all other rows for the organiser, and
    only the caller's own rows for a player.
    """

    id: UUID
    name: str
    sport: str
    default_fee_pence: int
    currency: Literal["GBP"] = "GBP"
    organiser_id: UUID
    organiser_name: str
    reminder_lead_hours: list[int]
    created_at: Timestamp
    role: Role
    member_count: int
    has_payment_details: bool
    owed_pence: int
    debtor_count: int
    claim_count: int
    next_fixture: FixtureSummaryResponse | None


class MemberResponse(ApiSchema):
    user_id: UUID
    name: str
    role: Role
    joined_at: Timestamp


class PaymentDetailsResponse(ApiSchema):
    account_name: str
    sort_code: str | None
    account_number: str | None
    iban: str | None
    payment_link_url: str | None
    reference_hint: str


class FixturePaymentDetailsResponse(PaymentDetailsResponse):
    """`prefilledPaymentLinkUrl` also carries the amount that the caller has to pay."""

    reference: str
    prefilled_payment_link_url: str | None


class InviteResponse(ApiSchema):
    code: str
    url: str


class InvitePreviewResponse(ApiSchema):
    squad_id: UUID
    squad_name: str
    sport: str
    organiser_name: str
    member_count: int
    is_member: bool
