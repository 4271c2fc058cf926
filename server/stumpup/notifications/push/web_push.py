"""Sends to Android devices by Web Push, with RFC 8291 encryption and VAPID."""

import json
import logging
from collections.abc import Mapping
from datetime import timedelta
from http import HTTPStatus

import httpx
from py_vapid import Vapid
from pywebpush import WebPusher, WebPushException

from stumpup.clock import Clock
from stumpup.notifications.push.posting import MESSAGE_LIFETIME, post_message
from stumpup.notifications.push.sender import PushResult, PushToken
from stumpup.notifications.push.subscriptions import WebPushSubscription
from stumpup.settings import WebPushSettings

# A client supplies the endpoint, so without this restriction it could select any host.
ALLOWED_ORIGIN = "https://fcm.googleapis.com"
VAPID_TOKEN_LIFETIME = timedelta(hours=12)
UNREGISTERED_STATUSES = {HTTPStatus.NOT_FOUND, HTTPStatus.GONE}

logger = logging.getLogger(__name__)


class WebPushSender:
    def __init__(
        self, settings: WebPushSettings, clock: Clock, http_client: httpx.AsyncClient
    ) -> None:
        self._vapid = Vapid.from_string(settings.vapid_private_key.get_secret_value())
        self._vapid_subject = settings.vapid_subject
        self._clock = clock
        self._http_client = http_client

    async def send(
        self, token: PushToken, title: str, body: str, data: Mapping[str, str]
    ) -> PushResult:
        payload = json.dumps({"title": title, "body": body, "data": dict(data)}, ensure_ascii=False)
        try:
            subscription = WebPushSubscription.model_validate_json(token.value)
            ciphertext = WebPusher(subscription.model_dump()).encode(payload.encode())["body"]
        except (ValueError, WebPushException) as error:
            logger.warning("Web Push subscription is invalid: error=%s", type(error).__name__)
            return PushResult.UNREGISTERED
        if not subscription.endpoint.startswith(f"{ALLOWED_ORIGIN}/"):
            logger.warning("Web Push endpoint is not on origin=%s", ALLOWED_ORIGIN)
            return PushResult.UNREGISTERED
        request = self._http_client.build_request(
            "POST", subscription.endpoint, headers=self._build_headers(), content=ciphertext
        )
        return await post_message(self._http_client, request, UNREGISTERED_STATUSES)

    def _build_headers(self) -> dict[str, str]:
        expires_at = self._clock.get_time() + VAPID_TOKEN_LIFETIME
        claims = {
            "aud": ALLOWED_ORIGIN,
            "sub": self._vapid_subject,
            "exp": int(expires_at.timestamp()),
        }
        return {
            **self._vapid.sign(claims),
            "Content-Encoding": "aes128gcm",
            "TTL": str(int(MESSAGE_LIFETIME.total_seconds())),
            # Android defers a message of normal urgency while the device is in Doze mode.
            "Urgency": "high",
        }
