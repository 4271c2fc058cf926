"""Configures logging so that no line holds a guest token, invite code or push token."""

import logging
import re

SECRET_PATH_PATTERN = re.compile(r"(/(?:g|join|invites)/).+", re.IGNORECASE)


def redact_secret_paths(record: logging.LogRecord) -> bool:
    # uvicorn's formatter unpacks `args`, so they are rewritten instead of the message.
    record.args = tuple(
        SECRET_PATH_PATTERN.sub(r"\1[redacted]", argument)
        if isinstance(argument, str)
        else argument
        for argument in record.args or ()
    )
    return True


def configure_logging() -> None:
    # At INFO, httpx logs the URL of every push, which contains the device's token.
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s: %(name)s: %(message)s")
    logging.getLogger("uvicorn.access").addFilter(redact_secret_paths)
