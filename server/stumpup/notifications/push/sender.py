"""The interface through which the server sends push notifications."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Protocol


class PushPlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class PushResult(StrEnum):
    SENT = auto()
    FAILED = auto()
    UNREGISTERED = auto()


@dataclass(frozen=True)
class PushToken:
    platform: PushPlatform
    value: str


class PushSender(Protocol):
    async def send(
        self, token: PushToken, title: str, body: str, data: Mapping[str, str]
    ) -> PushResult:
        """Send one message. `UNREGISTERED` is a failure after which `token` must be deleted."""
        ...
