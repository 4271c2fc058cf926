"""Authorises the routes under /g/{guest_token}."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Path
from sqlmodel import col, select

from stumpup.dependencies import DbSessionDep
from stumpup.errors import NotFoundError
from stumpup.fixtures.models import Fixture
from stumpup.formatting import get_first_name
from stumpup.squads.models import Membership, PaymentDetails, Squad


@dataclass(frozen=True)
class GuestAccess:
    fixture: Fixture
    squad: Squad
    payment_details: PaymentDetails | None
    organiser_first_name: str


async def authorise_guest(
    guest_token: Annotated[str, Path(pattern=r"^[\w-]+$")], db_session: DbSessionDep
) -> GuestAccess:
    result = await db_session.exec(
        select(Fixture, Squad, PaymentDetails, col(Membership.name))
        .join_from(Fixture, Squad)
        .join_from(Squad, Membership)
        .outerjoin_from(Squad, PaymentDetails)
        .where(Fixture.guest_token == guest_token, Membership.user_id == Squad.organiser_id)
    )
    row = result.first()
    if row is None:
        raise NotFoundError("guest_token matches no fixture")
    fixture, squad, payment_details, organiser_name = row
    return GuestAccess(fixture, squad, payment_details, get_first_name(organiser_name))


GuestAccessDep = Annotated[GuestAccess, Depends(authorise_guest)]
