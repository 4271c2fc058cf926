"""The HTTP exchange that APNs and Web Push share."""

import logging
from collections.abc import Container
from datetime import timedelta

import httpx

from stumpup.notifications.push.sender import PushResult

# How long a push service keeps a message for an offline device.
MESSAGE_LIFETIME = timedelta(hours=24)
REQUEST_TIMEOUT_SECONDS = 4
# APNs treats frequent reconnection as abuse, and httpx closes an idle connection after 5 s.
KEEPALIVE_EXPIRY_SECONDS = 240

logger = logging.getLogger(__name__)


def create_http_client() -> httpx.AsyncClient:
    """Return a client with HTTP/2, which APNs requires."""
    limits = httpx.Limits(keepalive_expiry=KEEPALIVE_EXPIRY_SECONDS)
    return httpx.AsyncClient(http2=True, timeout=REQUEST_TIMEOUT_SECONDS, limits=limits)


async def post_message(
    http_client: httpx.AsyncClient, request: httpx.Request, unregistered_statuses: Container[int]
) -> PushResult:
    # Only the host is logged, because the path contains the device's token.
    host = request.url.host
    try:
        response = await http_client.send(request, follow_redirects=False)
    except httpx.RequestError as error:
        logger.warning("Push to host=%s failed with error=%s", host, type(error).__name__)
        return PushResult.FAILED
    if response.is_success:
        return PushResult.SENT
    if response.status_code in unregistered_statuses:
        return PushResult.UNREGISTERED
    logger.warning("Push to host=%s failed with status_code=%d", host, response.status_code)
    return PushResult.FAILED
