from datetime import datetime

from sqlmodel import Field, SQLModel


class RateCounter(SQLModel, table=True):
    __tablename__ = "rate_counters"

    # A hash, so that the table holds no email or IP address.
    key_hash: str = Field(primary_key=True)
    count: int
    expires_at: datetime = Field(index=True)
