"""Configures logging so that no line holds a code, token, guest URL or bank detail."""

import logging
import re
import traceback

from asyncpg import PostgresError

SECRET_PATH_PATTERN = re.compile(r"(/(?:g|join|invites)/).+", re.IGNORECASE)
POSTGRES_ERROR_FIELDS = {"sqlstate", "table_name", "column_name", "constraint_name"}


def redact_secret_paths(record: logging.LogRecord) -> bool:
    # uvicorn's formatter unpacks `args`, so they are rewritten instead of the message.
    record.args = tuple(
        SECRET_PATH_PATTERN.sub(r"\1[redacted]", argument)
        if isinstance(argument, str)
        else argument
        for argument in record.args or ()
    )
    return True


def _describe_exception(error: BaseException) -> str:
    if isinstance(error, PostgresError):
        fields = error.as_dict().items()
        return " ".join(f"{key}={value}" for key, value in fields if key in POSTGRES_ERROR_FIELDS)
    if isinstance(error, OSError) and error.strerror:
        return error.strerror
    return "[redacted]"


def _list_exception_chain(error: BaseException) -> list[BaseException]:
    """Return `error` and its causes, each once, because a chain can contain a cycle."""
    chain = [error]
    for member in chain:
        group_members = member.exceptions if isinstance(member, BaseExceptionGroup) else ()
        for cause in (member.__cause__ or member.__context__, *group_members):
            if cause is not None and cause not in chain:
                chain.append(cause)
    return chain


def _format_exception(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    return f"Traceback:\n{frames}{type(error).__name__}: {_describe_exception(error)}"


def redact_exception_messages(record: logging.LogRecord) -> bool:
    """Log a traceback without its messages, in which PostgreSQL and Pydantic quote values."""
    if record.exc_info and (error := record.exc_info[1]):
        tracebacks = map(_format_exception, _list_exception_chain(error))
        record.exc_text = "\nCaused by:\n".join(tracebacks)
        record.exc_info = None
    return True


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(redact_exception_messages)
    # At INFO, httpx logs the URL of every push, which contains the device's token.
    logging.basicConfig(
        level=logging.WARNING, format="%(levelname)s: %(name)s: %(message)s", handlers=[handler]
    )
    logging.getLogger("uvicorn.error").addFilter(redact_exception_messages)
    logging.getLogger("uvicorn.access").addFilter(redact_secret_paths)
