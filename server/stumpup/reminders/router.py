from fastapi import APIRouter

from stumpup.dependencies import AppContextDep, CurrentTimeDep, DbSessionDep
from stumpup.fixtures.dependencies import OrganiserFixtureDep
from stumpup.ledger.dependencies import OrganiserAttendeeDep
from stumpup.reminders import log, manual
from stumpup.reminders.schemas import (
    RemindAttendeeResponse,
    ReminderLogResponse,
    RemindFixtureResponse,
)

router = APIRouter(tags=["reminders"])


@router.post("/attendees/{attendee_id}/remind")
async def remind_attendee(
    access: OrganiserAttendeeDep,
    context: AppContextDep,
    db_session: DbSessionDep,
    now: CurrentTimeDep,
) -> RemindAttendeeResponse:
    return await manual.remind_attendee(context, db_session, access.attendee, now)


@router.post("/fixtures/{fixture_id}/remind")
async def remind_fixture(
    access: OrganiserFixtureDep, db_session: DbSessionDep, now: CurrentTimeDep
) -> RemindFixtureResponse:
    return await manual.remind_fixture(db_session, access.fixture, now)


@router.get("/fixtures/{fixture_id}/reminders")
async def get_reminder_log(
    access: OrganiserFixtureDep, db_session: DbSessionDep
) -> ReminderLogResponse:
    return await log.get_reminder_log(db_session, access.squad, access.fixture)
