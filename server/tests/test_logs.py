import logging

import httpx
import pytest

from stumpup.logs import configure_logging
from tests.servers import serve_app


@pytest.mark.parametrize(
    ("path", "expected_path"),
    [
        ("/g/V1StGXR8_Z5jdHi6B-myT", "/g/[redacted]"),
        ("/g/V1StGXR8_Z5jdHi6B-myT/calendar.ics?name=Jay", "/g/[redacted]"),
        ("/join/K7QM4XTD", "/join/[redacted]"),
        ("/JOIN/K7QM4XTD", "/JOIN/[redacted]"),
        ("/invites/k7qm 4xtd/join", "/invites/[redacted]"),
        ("/health", "/health"),
    ],
)
async def test_access_log_omits_guest_token_and_invite_code(app, caplog, path, expected_path):
    configure_logging()
    caplog.set_level(logging.INFO, "uvicorn.access")

    async with serve_app(app) as address, httpx.AsyncClient(trust_env=False) as client:
        await client.get(f"http://{address}{path}")

    [log_message] = caplog.messages
    assert f'"GET {expected_path} HTTP/1.1"' in log_message
