"""The production `PushSender`, which selects APNs or Web Push by the token's platform."""

from collections.abc import Mapping

import httpx

from stumpup.clock import Clock
from stumpup.notifications.push.apns import ApnsSender
from stumpup.notifications.push.sender import PushPlatform, PushResult, PushSender, PushToken
from stumpup.notifications.push.web_push import WebPushSender
from stumpup.settings import Settings


class PlatformPushSender:
    def __init__(self, settings: Settings, clock: Clock, http_client: httpx.AsyncClient) -> None:
        self._senders: dict[PushPlatform, PushSender] = {}
        if settings.apns:
            self._senders[PushPlatform.IOS] = ApnsSender(
                settings.apns, settings.application_id, clock, http_client
            )
        if settings.web_push:
            self._senders[PushPlatform.ANDROID] = WebPushSender(
                settings.web_push, clock, http_client
            )

    async def send(
        self, token: PushToken, title: str, body: str, data: Mapping[str, str]
    ) -> PushResult:
        """Return `FAILED` for an unconfigured platform, so that delivery falls back to email."""
        sender = self._senders.get(token.platform)
        return await sender.send(token, title, body, data) if sender else PushResult.FAILED
