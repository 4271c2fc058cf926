from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Index, text
from sqlmodel import Field, SQLModel

from stumpup.database import build_enum_column, build_identity_column


class NotificationKind(StrEnum):
    INVITATION = auto()
    PAYMENT_REMINDER = auto()
    AVAILABILITY_REMINDER = auto()
    FIXTURE_CHANGED = auto()
    FIXTURE_CANCELLED = auto()
    PAYMENT_CLAIMED = auto()
    PAYMENT_CONFIRMED = auto()
    PAYMENT_NOT_RECEIVED = auto()
    PLACE_AVAILABLE = auto()
    PAYMENT_DETAILS_CHANGED = auto()


class Channel(StrEnum):
    PUSH = auto()
    EMAIL = auto()


class FailureReason(StrEnum):
    EMAIL_REFUSED = auto()
    MAIL_UNAVAILABLE = auto()
    NO_LONGER_ELIGIBLE = auto()
    EXPIRED = auto()


class Notification(SQLModel, table=True):
    """An inbox entry, which is also in the outbox while `next_attempt_at` is set."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "id"),
        Index(None, "named_user_id", postgresql_where=text("named_user_id IS NOT NULL")),
        Index(None, "next_attempt_at", "id", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    id: int = Field(default=None, sa_column=build_identity_column())
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    squad_id: UUID = Field(foreign_key="squads.id", ondelete="CASCADE", index=True)
    fixture_id: UUID | None = Field(
        default=None, foreign_key="fixtures.id", ondelete="CASCADE", index=True
    )
    # No foreign key: both rows are deleted with their fixture, and PostgreSQL caches the check as
    # a table scan if `reminders` is small at first.
    reminder_id: int | None = Field(default=None, sa_type=BigInteger)
    # The user whose name is in `title`, so that deleting their account deletes this row.
    named_user_id: UUID | None = Field(default=None, foreign_key="users.id", ondelete="CASCADE")
    kind: NotificationKind = Field(sa_column=build_enum_column(NotificationKind))
    title: str
    body: str
    is_read: bool = False
    created_at: datetime

    # During an attempt, this is the expiry of its lease.
    next_attempt_at: datetime | None = None
    attempt_count: int = 0
    max_attempt_count: int = 1
