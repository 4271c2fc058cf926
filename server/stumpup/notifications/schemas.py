from typing import Annotated
from uuid import UUID

from pydantic import Field

from stumpup.notifications.models import NotificationKind
from stumpup.schemas import ApiSchema, Timestamp

NotificationId = Annotated[int, Field(strict=True, ge=1, lt=2**53)]
NotificationCursor = Annotated[str, Field(pattern=r"^[0-9]{1,16}$")]


class NotificationReadRequest(ApiSchema):
    """Without `ids`, all of the caller's notifications are marked as read."""

    ids: Annotated[list[NotificationId], Field(max_length=1000)] | None = None


class NotificationResponse(ApiSchema):
    id: int
    kind: NotificationKind
    title: str
    body: str
    fixture_id: UUID
    created_at: Timestamp
    is_read: bool


class NotificationPageResponse(ApiSchema):
    """Newest first. `unreadCount` covers all pages."""

    items: list[NotificationResponse]
    next_cursor: str | None
    unread_count: int
