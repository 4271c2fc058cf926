import logging

import httpx
import pytest

from stumpup.logs import configure_logging, redact_exception_messages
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


def format_logged_error(error):
    record = logging.makeLogRecord({"exc_info": (type(error), error, error.__traceback__)})
    redact_exception_messages(record)
    return logging.Formatter().format(record)


@pytest.fixture
def chained_error():
    error = RuntimeError("sort_code=040004")
    error.__cause__ = ExceptionGroup("sort_code=040004", [KeyError("sort_code=040004"), error])
    return error


def test_traceback_omits_every_message_of_the_chain(chained_error):
    assert "040004" not in format_logged_error(chained_error)


@pytest.mark.parametrize("class_name", ["RuntimeError", "ExceptionGroup", "KeyError"])
def test_traceback_names_each_exception_of_the_chain_once(chained_error, class_name):
    assert format_logged_error(chained_error).count(class_name) == 1


def test_traceback_keeps_operating_system_message():
    assert "No space left" in format_logged_error(OSError(28, "No space left"))
