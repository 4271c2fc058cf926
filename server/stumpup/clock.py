"""The source of the current time, injected so that dev and tests can set it."""

from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current time as an aware datetime."""
        ...


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)
