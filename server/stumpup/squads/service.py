"""Creates, edits, hands over and deletes squads. Every `squad` argument must be locked."""

from datetime import datetime
from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.database import reload_row
from stumpup.errors import ConflictError, ErrorCode, NotFoundError
from stumpup.events.publishing import publish_access_change, publish_squad_change
from stumpup.fixtures.expressions import match_upcoming_fixture
from stumpup.fixtures.models import Fixture
from stumpup.reminders.schedule import reschedule_squad_reminders
from stumpup.request_fields import get_changed_values
from stumpup.squads.dependencies import require_organiser
from stumpup.squads.invites import generate_invite_code
from stumpup.squads.locking import lock_squad_contents
from stumpup.squads.member_queries import find_membership, list_members
from stumpup.squads.members import add_member
from stumpup.squads.models import Squad
from stumpup.squads.payment_details import delete_payment_details
from stumpup.squads.schemas import SquadCreateRequest, SquadUpdateRequest
from stumpup.users.models import User

MAX_ORGANISED_SQUAD_COUNT = 50


async def _enforce_squad_limit(db_session: AsyncSession, user_id: UUID) -> None:
    result = await db_session.exec(select(func.count()).where(Squad.organiser_id == user_id))
    if result.one() >= MAX_ORGANISED_SQUAD_COUNT:
        raise ConflictError(
            ErrorCode.SQUAD_LIMIT_REACHED,
            f"user_id={user_id} already organises {MAX_ORGANISED_SQUAD_COUNT} squads",
        )


async def create_squad(
    db_session: AsyncSession, user: User, request: SquadCreateRequest, now: datetime
) -> None:
    # The lock on `user` serialises copies of one request, and the squad limit check.
    await reload_row(db_session, user, lock=True)
    existing_squad = await db_session.get(Squad, request.id)
    if existing_squad is not None:
        require_organiser(existing_squad, user.id)
        return
    await _enforce_squad_limit(db_session, user.id)

    squad = Squad(
        **request.model_dump(by_alias=False),
        organiser_id=user.id,
        invite_code=generate_invite_code(),
        created_at=now,
    )
    db_session.add(squad)
    await db_session.flush()
    await add_member(db_session, squad, user, now)


async def update_squad(
    db_session: AsyncSession, squad: Squad, request: SquadUpdateRequest, now: datetime
) -> None:
    changed_values = get_changed_values(request, squad)
    squad.sqlmodel_update(changed_values)
    if "reminder_lead_hours" in changed_values:
        await reschedule_squad_reminders(db_session, squad, now)
    await publish_squad_change(db_session, squad.id)


async def transfer_squad(db_session: AsyncSession, squad: Squad, user_id: UUID) -> None:
    """Make `user_id` the organiser, and delete the previous organiser's payment details."""
    if user_id == squad.organiser_id:
        return
    membership = await find_membership(db_session, squad, user_id)
    if membership is None or not membership.is_active:
        raise NotFoundError(f"user_id={user_id} is not a member of squad_id={squad.id}")
    await _enforce_squad_limit(db_session, user_id)

    squad.organiser_id = user_id
    await delete_payment_details(db_session, squad)
    await publish_squad_change(db_session, squad.id)


async def delete_squad(db_session: AsyncSession, squad: Squad, now: datetime) -> None:
    result = await db_session.exec(
        select(func.count()).where(Fixture.squad_id == squad.id, match_upcoming_fixture(now))
    )
    upcoming_count = result.one()
    if upcoming_count > 0:
        raise ConflictError(
            ErrorCode.SQUAD_HAS_UPCOMING_FIXTURES,
            f"squad_id={squad.id} has upcoming_count={upcoming_count} fixtures",
        )

    members = await list_members(db_session, squad)
    await lock_squad_contents(db_session, [squad])
    await db_session.delete(squad)
    await publish_squad_change(db_session, squad.id)
    await publish_access_change(db_session, [member.user_id for member in members])
