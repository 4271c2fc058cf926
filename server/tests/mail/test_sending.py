import socket
from dataclasses import replace

import pytest

from dev.smtp_sink import Mailbox, run_smtp_sink
from stumpup.mail.sending import EmailContent, EmailRefusedError, MailUnavailableError, send_email

RECIPIENT = "dan@example.com"
CONTENT = EmailContent("£5.00 to pay · Siân's 🏐", "Pay Siân £5.00", "<p>Pay Siân £5.00</p>")


class MessageRefusingMailbox(Mailbox):
    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        return "554 Message refused"


@pytest.fixture
def server_socket():
    """A bound socket, which refuses connections until `listen` is called and never replies."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket


@pytest.fixture
def socket_smtp_settings(settings, server_socket):
    return settings.smtp.model_copy(update={"port": server_socket.getsockname()[1]})


@pytest.mark.parametrize("recipient", [RECIPIENT, "o'neill+fives@example.com", "siân@example.com"])
async def test_email_is_delivered_to_recipient(settings, mailbox, recipient):
    await send_email(settings.smtp, recipient, CONTENT)

    assert [email.to for email in mailbox.emails] == [recipient]


async def test_non_ascii_content_is_delivered_unchanged(settings, mailbox):
    await send_email(settings.smtp, RECIPIENT, CONTENT)

    [email] = mailbox.emails
    assert EmailContent(email.subject, email.text.strip(), email.html.strip()) == CONTENT


async def test_encoded_word_in_subject_is_not_decoded(settings, mailbox):
    subject = "=?utf-8?q?Thursday=0AFives?="

    await send_email(settings.smtp, RECIPIENT, replace(CONTENT, subject=subject))

    assert mailbox.emails[0].subject.replace("\N{WORD JOINER}", "") == subject


async def test_given_message_id_is_used(settings, mailbox):
    await send_email(settings.smtp, RECIPIENT, CONTENT, message_id="<7@stumpup.example>")

    assert mailbox.emails[0].message_id == "<7@stumpup.example>"


async def test_default_message_id_has_sender_domain(settings, mailbox):
    await send_email(settings.smtp, RECIPIENT, CONTENT)

    assert mailbox.emails[0].message_id.endswith("@stumpup.example>")


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("550 No such user", EmailRefusedError), ("451 Try again later", MailUnavailableError)],
)
async def test_recipient_reply_code_selects_error(settings, mailbox, reply, expected_error):
    mailbox.refusal = reply

    with pytest.raises(expected_error):
        await send_email(settings.smtp, RECIPIENT, CONTENT)


async def test_refused_message_is_a_permanent_error():
    async with run_smtp_sink(MessageRefusingMailbox()) as smtp_settings:
        with pytest.raises(EmailRefusedError):
            await send_email(smtp_settings, RECIPIENT, CONTENT)


async def test_refused_connection_is_a_temporary_error(socket_smtp_settings):
    with pytest.raises(MailUnavailableError):
        await send_email(socket_smtp_settings, RECIPIENT, CONTENT)


async def test_unresponsive_server_times_out(socket_smtp_settings, server_socket):
    server_socket.listen()

    with pytest.raises(MailUnavailableError, match="TimeoutError"):
        await send_email(socket_smtp_settings, RECIPIENT, CONTENT, timeout_seconds=0.01)


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_server_without_required_tls_is_not_used(settings, security):
    smtp_settings = settings.smtp.model_copy(update={"security": security})

    with pytest.raises(MailUnavailableError):
        await send_email(smtp_settings, RECIPIENT, CONTENT)
