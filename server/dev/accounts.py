"""The test logins."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.schemas import AccountResponse, SessionRequest
from dev.seed.users import ALEX, CHLOE, DAN, OWEN
from stumpup.auth.schemas import SessionResponse
from stumpup.auth.sign_in import create_session, get_or_create_user

DESCRIPTIONS_BY_USER = {
    ALEX: "Organises two squads, plays in two",
    DAN: "Player, owes for three weeks",
    CHLOE: "Player, says she's paid",
    OWEN: "Player, hasn't replied yet",
}

ACCOUNTS = [
    *(
        AccountResponse(email=user.email, display_name=user.name, description=description)
        for user, description in DESCRIPTIONS_BY_USER.items()
    ),
    AccountResponse(email="new@example.com", display_name=None, description="New user, no squads"),
]


async def sign_in_without_code(
    db_session: AsyncSession, request: SessionRequest, now: datetime
) -> SessionResponse:
    """Create a session for `request.email`. A user who has a display name keeps it."""
    user = await get_or_create_user(db_session, request.email, now)
    user.display_name = user.display_name or request.display_name
    return await create_session(db_session, user, now)
