"""Sends email over SMTP."""

import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib

from stumpup.settings import SmtpSettings

SENDER_NAME = "Stump Up"
SMTP_TIMEOUT_SECONDS = 8
MIN_PERMANENT_REPLY_CODE = 500


@dataclass(frozen=True)
class EmailContent:
    subject: str
    text: str
    html: str


class EmailRefusedError(Exception):
    """The mail server permanently refused the recipient or the message."""


class MailUnavailableError(Exception):
    """The mail server is unreachable, misconfigured or busy, so a retry can succeed."""


def _build_message(
    from_address: str, recipient: str, content: EmailContent, message_id: str | None
) -> EmailMessage:
    message = EmailMessage(SMTP.clone(cte_type="7bit"))
    message["From"] = formataddr((SENDER_NAME, from_address))
    message["To"] = recipient
    # "=?" starts an RFC 2047 encoded word, with which a squad name could add a header line.
    message["Subject"] = content.subject.replace("=?", "=\N{WORD JOINER}?")
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = message_id or make_msgid(domain=from_address.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(content.text)
    message.add_alternative(content.html, subtype="html")
    return message


def _build_reply_error(reply_code: int) -> EmailRefusedError | MailUnavailableError:
    is_permanent = reply_code >= MIN_PERMANENT_REPLY_CODE
    error_class = EmailRefusedError if is_permanent else MailUnavailableError
    return error_class(f"mail server replied with reply_code={reply_code}")


async def send_email(
    smtp_settings: SmtpSettings,
    recipient: str,
    content: EmailContent,
    *,
    message_id: str | None = None,
    timeout_seconds: float = SMTP_TIMEOUT_SECONDS,
) -> None:
    """Send `content` to `recipient`, or raise `EmailRefusedError` or `MailUnavailableError`.

    `message_id` has the form `<id@domain>`.
    """
    password = smtp_settings.password
    try:
        async with asyncio.timeout(timeout_seconds):
            await aiosmtplib.send(
                _build_message(smtp_settings.from_address, recipient, content, message_id),
                recipients=[recipient],
                hostname=smtp_settings.host,
                port=smtp_settings.port,
                username=smtp_settings.username,
                password=password.get_secret_value() if password else None,
                use_tls=smtp_settings.security == "tls",
                start_tls=smtp_settings.security == "starttls",
            )
    except aiosmtplib.SMTPRecipientsRefused as error:
        raise _build_reply_error(error.recipients[0].code) from error
    except aiosmtplib.SMTPDataError as error:
        raise _build_reply_error(error.code) from error
    except (aiosmtplib.SMTPException, OSError) as error:
        raise MailUnavailableError(
            f"SMTP session with host={smtp_settings.host} failed: {error!r}"
        ) from error
