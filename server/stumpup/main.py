"""The production entry point: `uvicorn stumpup.main:app`. Import fails on a missing setting."""

from stumpup.app import create_app
from stumpup.auth.signing_keys import JWKS_URLS, JwksSigningKeys
from stumpup.clock import SystemClock
from stumpup.logs import configure_logging
from stumpup.notifications.push.dispatch import PlatformPushSender
from stumpup.notifications.push.posting import create_http_client
from stumpup.settings import Settings

configure_logging()
settings = Settings()
clock = SystemClock()
push_sender = PlatformPushSender(settings, clock, create_http_client())
app = create_app(settings, clock, push_sender, JwksSigningKeys(JWKS_URLS))
