from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field, SQLModel

from stumpup.database import build_enum_column
from stumpup.notifications.push.sender import PushPlatform


class SocialProvider(StrEnum):
    APPLE = auto()
    GOOGLE = auto()


class AuthSession(SQLModel, table=True):
    __tablename__ = "auth_sessions"

    token_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    last_used_at: datetime
    push_platform: PushPlatform | None = Field(
        default=None, sa_column=build_enum_column(PushPlatform, nullable=True)
    )
    push_token: str | None = Field(default=None, index=True)


class SignInCode(SQLModel, table=True):
    __tablename__ = "sign_in_codes"

    email: str = Field(primary_key=True)
    code_hash: str
    expires_at: datetime
    failed_attempt_count: int = 0


class SocialIdentity(SQLModel, table=True):
    __tablename__ = "social_identities"

    provider: str = Field(primary_key=True)
    subject: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # Apple requires this token to be revoked when the account is deleted.
    refresh_token: str | None = None
