from typing import Literal
from uuid import UUID

from stumpup.fixtures.schemas import FixtureSummaryResponse
from stumpup.schemas import ApiSchema, Timestamp
from stumpup.squads.models import Role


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
