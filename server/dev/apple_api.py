"""Fakes Sign in with Apple's REST API, which the server calls with an authorization code."""

import respx

from stumpup.auth.apple import APPLE_ID_ORIGIN


def intercept_apple_requests() -> respx.MockRouter:
    """Return a context manager within which no HTTPX request leaves the process."""
    router = respx.mock(base_url=APPLE_ID_ORIGIN, assert_all_called=False)
    router.post("/auth/token").respond(json={"refresh_token": "fake-refresh-token"})
    router.post("/auth/revoke").respond()
    return router
