from dataclasses import dataclass
from datetime import UTC, datetime, timedelta


@dataclass
class SettableClock:
    """Returns `frozen_at`, or the real time while that is None."""

    frozen_at: datetime | None = None

    def get_time(self) -> datetime:
        return self.frozen_at or datetime.now(UTC)

    def advance(self, duration: timedelta) -> None:
        self.frozen_at = self.get_time() + duration
