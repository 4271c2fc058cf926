"""Sends to iOS devices through the Apple Push Notification service."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from http import HTTPStatus

import httpx

from stumpup.apple_tokens import sign_apple_token
from stumpup.clock import Clock
from stumpup.notifications.push.posting import MESSAGE_LIFETIME, post_message
from stumpup.notifications.push.sender import PushResult, PushToken
from stumpup.settings import ApnsSettings

APNS_ORIGINS = {
    "production": "https://api.push.apple.com",
    "sandbox": "https://api.sandbox.push.apple.com",
}
# APNs refuses a provider token that is replaced within 20 minutes or is older than 60.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
# 400 BadDeviceToken is not included, because a wrong `environment` setting also causes it.
UNREGISTERED_STATUSES = {HTTPStatus.GONE}


class ApnsSender:
    def __init__(
        self, settings: ApnsSettings, topic: str, clock: Clock, http_client: httpx.AsyncClient
    ) -> None:
        self._settings = settings
        self._topic = topic
        self._clock = clock
        self._http_client = http_client
        self._renew_provider_token(clock.get_time())

    async def send(
        self, token: PushToken, title: str, body: str, data: Mapping[str, str]
    ) -> PushResult:
        now = self._clock.get_time()
        if now >= self._provider_token_expires_at:
            self._renew_provider_token(now)
        request = self._http_client.build_request(
            "POST",
            f"{APNS_ORIGINS[self._settings.environment]}/3/device/{token.value}",
            headers={
                "authorization": f"bearer {self._provider_token}",
                "apns-topic": self._topic,
                "apns-push-type": "alert",
                "apns-expiration": str(int((now + MESSAGE_LIFETIME).timestamp())),
                "apns-collapse-id": data["collapseId"],
            },
            json={**data, "aps": {"alert": {"title": title, "body": body}, "sound": "default"}},
        )
        return await post_message(self._http_client, request, UNREGISTERED_STATUSES)

    def _renew_provider_token(self, now: datetime) -> None:
        self._provider_token = sign_apple_token(self._settings, now)
        self._provider_token_expires_at = now + PROVIDER_TOKEN_LIFETIME
