"""A local SMTP server that keeps received emails in memory."""

import asyncio
import email
import email.policy
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session

from stumpup.settings import SmtpSettings

HOST = "127.0.0.1"


@dataclass(frozen=True)
class RecordedEmail:
    to: str
    subject: str
    text: str
    html: str
    message_id: str


def _get_body_text(message: EmailMessage, subtype: str) -> str:
    body = message.get_body(preferencelist=(subtype,))
    return str(body.get_content()) if body else ""


@dataclass
class Mailbox:
    """An aiosmtpd handler. If `refusal` is an SMTP reply, every recipient gets that reply."""

    emails: list[RecordedEmail] = field(default_factory=list)
    refusal: str | None = None
    on_email: Callable[[RecordedEmail], None] | None = None

    async def handle_RCPT(  # noqa: N802 (aiosmtpd's hook name)
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if self.refusal:
            return self.refusal
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(  # noqa: N802 (aiosmtpd's hook name)
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        recorded_email = RecordedEmail(
            to=envelope.rcpt_tos[0],
            subject=str(message["Subject"]),
            text=_get_body_text(message, "plain"),
            html=_get_body_text(message, "html"),
            message_id=str(message["Message-ID"]),
        )
        self.emails.append(recorded_email)
        if self.on_email:
            self.on_email(recorded_email)
        return "250 OK"


def build_sink_settings(port: int) -> SmtpSettings:
    return SmtpSettings(host=HOST, port=port, security="none", from_address="hello@stumpup.example")


@asynccontextmanager
async def run_smtp_sink(mailbox: Mailbox, port: int = 0) -> AsyncIterator[SmtpSettings]:
    """Yield the settings that reach a new sink.

    `port` is 0 for a free port, or one that the caller has bound with SO_REUSEPORT.
    """
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mailbox, hostname="localhost", enable_SMTPUTF8=True),
        HOST,
        port,
        reuse_port=port != 0,
    )
    async with server:
        yield build_sink_settings(server.sockets[0].getsockname()[1])
