"""Collects the router of every domain package."""

from fastapi import APIRouter

from stumpup.auth.router import router as auth_router
from stumpup.errors import ErrorResponse
from stumpup.events.router import router as events_router
from stumpup.fixtures.router import router as fixtures_router
from stumpup.guests.router import router as guests_router
from stumpup.ledger.router import router as ledger_router
from stumpup.notifications.router import router as notifications_router
from stumpup.pages.router import router as pages_router
from stumpup.reminders.router import router as reminders_router
from stumpup.squads.router import router as squads_router
from stumpup.users.router import router as users_router

router = APIRouter(
    responses={"4XX": {"model": ErrorResponse}},
    generate_unique_id_function=lambda route: route.name,
)
# Routes are matched in order, so those that live updates refetch come first.
router.include_router(ledger_router)
router.include_router(fixtures_router)
router.include_router(squads_router)
router.include_router(auth_router)
router.include_router(users_router)
router.include_router(reminders_router)
router.include_router(notifications_router)
router.include_router(events_router)
router.include_router(guests_router)
router.include_router(pages_router)
