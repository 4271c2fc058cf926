from collections.abc import Mapping
from dataclasses import dataclass, field

from stumpup.notifications.push.sender import PushResult, PushToken


@dataclass(frozen=True)
class RecordedPush:
    token: str
    title: str
    body: str
    data: dict[str, str]


@dataclass
class FakePushSender:
    """Returns `result` for every message, and records those that it reports as sent."""

    result: PushResult = PushResult.SENT
    pushes: list[RecordedPush] = field(default_factory=list)

    async def send(
        self, token: PushToken, title: str, body: str, data: Mapping[str, str]
    ) -> PushResult:
        if self.result is PushResult.SENT:
            self.pushes.append(RecordedPush(token.value, title, body, dict(data)))
        return self.result
