from fastapi import APIRouter, status

from stumpup.auth.dependencies import CurrentUserDep
from stumpup.dependencies import DbSessionDep
from stumpup.notifications import inbox
from stumpup.notifications.schemas import (
    NotificationCursor,
    NotificationPageResponse,
    NotificationReadRequest,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    user: CurrentUserDep, db_session: DbSessionDep, cursor: NotificationCursor | None = None
) -> NotificationPageResponse:
    return await inbox.list_notifications(db_session, user.id, cursor)


@router.post("/notifications/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_notifications_read(
    user: CurrentUserDep, db_session: DbSessionDep, body: NotificationReadRequest | None = None
) -> None:
    await inbox.mark_notifications_read(db_session, user.id, body.ids if body else None)
