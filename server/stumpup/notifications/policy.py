"""The channels and retry schedule of each kind of notification."""

from dataclasses import dataclass
from datetime import timedelta

from stumpup.notifications.models import Channel, NotificationKind


@dataclass(frozen=True)
class DeliveryPolicy:
    channels: tuple[Channel, ...]
    retry_delays_min: tuple[int, ...]

    @property
    def max_attempt_count(self) -> int:
        return len(self.retry_delays_min) + 1

    def get_retry_delay(self, attempt_count: int) -> timedelta:
        return timedelta(minutes=self.retry_delays_min[attempt_count - 1])


# Six hours in total, which is the longest mail outage that an announcement survives.
BACKOFF_DELAYS_MIN = (1, 2, 4, 8, 15, 30, 60, 60, 60, 60, 60)

REMINDER_POLICY = DeliveryPolicy((Channel.PUSH, Channel.EMAIL), retry_delays_min=(5, 5))
ANNOUNCEMENT_POLICY = DeliveryPolicy((Channel.PUSH, Channel.EMAIL), BACKOFF_DELAYS_MIN)
PUSH_ONLY_POLICY = DeliveryPolicy((Channel.PUSH,), retry_delays_min=(1, 2))
EMAIL_ONLY_POLICY = DeliveryPolicy((Channel.EMAIL,), BACKOFF_DELAYS_MIN)

DELIVERY_POLICIES = {
    NotificationKind.PAYMENT_REMINDER: REMINDER_POLICY,
    NotificationKind.AVAILABILITY_REMINDER: REMINDER_POLICY,
    NotificationKind.INVITATION: ANNOUNCEMENT_POLICY,
    NotificationKind.FIXTURE_CHANGED: ANNOUNCEMENT_POLICY,
    NotificationKind.FIXTURE_CANCELLED: ANNOUNCEMENT_POLICY,
    NotificationKind.PAYMENT_CLAIMED: PUSH_ONLY_POLICY,
    NotificationKind.PAYMENT_CONFIRMED: PUSH_ONLY_POLICY,
    NotificationKind.PAYMENT_NOT_RECEIVED: PUSH_ONLY_POLICY,
    NotificationKind.PLACE_AVAILABLE: PUSH_ONLY_POLICY,
    NotificationKind.PAYMENT_DETAILS_CHANGED: EMAIL_ONLY_POLICY,
}
