"""One delivery attempt: push first, then email. Nothing here uses the database."""

import asyncio
import logging
import time
from dataclasses import dataclass, field
from urllib.parse import urlsplit
from uuid import uuid5

from stumpup.context import AppContext
from stumpup.mail.sending import EmailRefusedError, MailUnavailableError, send_email
from stumpup.notifications.emails import render_notification_email
from stumpup.notifications.leasing import Delivery
from stumpup.notifications.models import Channel, FailureReason, Notification
from stumpup.notifications.push.sender import PushResult, PushSender, PushToken

logger = logging.getLogger(__name__)

# Push gets this fraction of an attempt's timeout, so that the email fallback has the rest.
PUSH_TIMEOUT_FRACTION = 1 / 3


@dataclass(frozen=True)
class Attempt:
    """`result` is the channel that accepted the message, or the reason why none did.

    It is None if a notification without an email fallback has reached only the inbox.
    """

    delivery: Delivery
    result: Channel | FailureReason | None
    push_results: dict[PushToken, PushResult] = field(default_factory=dict)

    @property
    def is_sent(self) -> bool:
        return isinstance(self.result, Channel)

    @property
    def is_temporary_failure(self) -> bool:
        if self.is_sent:
            return False
        has_failed_push = PushResult.FAILED in self.push_results.values()
        return has_failed_push or self.result is FailureReason.MAIL_UNAVAILABLE


async def attempt_delivery(
    context: AppContext, delivery: Delivery, timeout_seconds: float
) -> Attempt:
    if delivery.obsolete_reason:
        return Attempt(delivery, delivery.obsolete_reason)
    deadline = time.monotonic() + timeout_seconds
    channels = delivery.policy.channels

    tokens = delivery.push_tokens if Channel.PUSH in channels else set()
    push_timeout_seconds = timeout_seconds * PUSH_TIMEOUT_FRACTION
    pushes = [
        _send_push(context.push_sender, token, delivery.notification, push_timeout_seconds)
        for token in tokens
    ]
    push_results = dict(zip(tokens, await asyncio.gather(*pushes), strict=True))
    if PushResult.SENT in push_results.values():
        return Attempt(delivery, Channel.PUSH, push_results)
    if Channel.EMAIL not in channels:
        return Attempt(delivery, None, push_results)

    email_result = await _send_email(context, delivery, deadline - time.monotonic())
    return Attempt(delivery, email_result, push_results)


def _build_deduplication_id(notification: Notification) -> str:
    """Return an id that is the same on every attempt, so that a repeat replaces the first copy."""
    return uuid5(notification.user_id, str(notification.id)).hex


async def _send_push(
    push_sender: PushSender, token: PushToken, notification: Notification, timeout_seconds: float
) -> PushResult:
    data = {
        "collapseId": _build_deduplication_id(notification),
        "url": f"stumpup://f/{notification.fixture_id}",
        "fixtureId": str(notification.fixture_id),
    }
    try:
        async with asyncio.timeout(timeout_seconds):
            return await push_sender.send(token, notification.title, notification.body, data)
    except Exception as error:
        # No error may prevent the email fallback. Its message can contain the token.
        logger.warning(
            "Push of notification_id=%s raised %s", notification.id, type(error).__name__
        )
        return PushResult.FAILED


async def _send_email(
    context: AppContext, delivery: Delivery, timeout_seconds: float
) -> Channel | FailureReason:
    notification = delivery.notification
    base_url = context.settings.public_base_url
    try:
        await send_email(
            context.settings.smtp,
            delivery.email_address,
            render_notification_email(
                notification.kind,
                notification.title,
                delivery.squad,
                delivery.fixture,
                delivery.organiser_name,
                base_url,
            ),
            message_id=f"<{_build_deduplication_id(notification)}@{urlsplit(base_url).hostname}>",
            timeout_seconds=timeout_seconds,
        )
    except EmailRefusedError:
        return FailureReason.EMAIL_REFUSED
    except MailUnavailableError:
        return FailureReason.MAIL_UNAVAILABLE
    except Exception as error:
        # Propagating would resend the whole batch at every lease expiry. The error's message can
        # contain the address.
        logger.error("Email of notification_id=%s raised %s", notification.id, type(error).__name__)
        return FailureReason.MAIL_UNAVAILABLE
    return Channel.EMAIL
