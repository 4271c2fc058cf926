import json
import secrets
from dataclasses import dataclass, field

import httpx
import pytest
import respx
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from jwt.utils import base64url_encode

from dev.social import generate_apple_key_settings
from stumpup.notifications.push.dispatch import PlatformPushSender
from stumpup.notifications.push.sender import PushPlatform, PushToken
from stumpup.settings import ApnsSettings, WebPushSettings


def generate_private_key():
    return ec.generate_private_key(ec.SECP256R1())


@dataclass
class AndroidDevice:
    endpoint: str = "https://fcm.googleapis.com/fcm/send/device-secret"
    private_key: ec.EllipticCurvePrivateKey = field(default_factory=generate_private_key)
    auth_secret: bytes = field(default_factory=lambda: secrets.token_bytes(16))

    def build_token(self, **key_overrides):
        public_key = self.private_key.public_key()
        point = public_key.public_bytes(Encoding.X962, PublicFormat.UncompressedPoint)
        keys = {"p256dh": point, "auth": self.auth_secret} | key_overrides
        encoded_keys = {name: base64url_encode(value).decode() for name, value in keys.items()}
        subscription = {"endpoint": self.endpoint, "keys": encoded_keys}
        return PushToken(PushPlatform.ANDROID, json.dumps(subscription))


@pytest.fixture
def android_device():
    return AndroidDevice()


@pytest.fixture
def vapid_key():
    return generate_private_key()


@pytest.fixture
def settings(settings, vapid_key):
    """Settings in which both push services are configured."""
    raw_key = vapid_key.private_numbers().private_value.to_bytes(32)
    settings.apns = ApnsSettings(**generate_apple_key_settings().model_dump())
    settings.web_push = WebPushSettings(
        vapid_private_key=base64url_encode(raw_key).decode(),
        vapid_subject="mailto:hello@stumpup.example",
    )
    return settings


@pytest.fixture
def push_service():
    """A respx route that receives every request, whatever its host, and accepts it."""
    return respx.Route().respond(200)


@pytest.fixture
def create_sender(settings, clock, push_service):
    router = respx.Router()
    router.add(push_service)
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(router.async_handler))
    return lambda: PlatformPushSender(settings, clock, http_client)


@pytest.fixture
def message():
    return {
        "title": "Siân's Fives",
        "body": "£5.00 to pay",
        "data": {"collapseId": "42", "url": "stumpup://f/1", "fixtureId": "1"},
    }
