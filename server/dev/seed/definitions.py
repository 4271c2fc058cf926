"""The types in which the seed data is declared."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import time
from enum import IntEnum

from stumpup.ledger.models import Availability, PaymentState
from stumpup.notifications.models import Channel, FailureReason
from stumpup.squads.payment_details_request import PaymentDetailsRequest

Weekday = IntEnum("Weekday", "MONDAY TUESDAY WEDNESDAY THURSDAY FRIDAY SATURDAY SUNDAY")


@dataclass(frozen=True)
class UserSeed:
    name: str
    email: str
    # The delivery result of every seeded reminder to this user.
    reminder_result: Channel | FailureReason = Channel.PUSH


GuestName = str


@dataclass(frozen=True)
class Venue:
    venue_name: str
    venue_address: str
    lat: float | None = None
    lng: float | None = None


@dataclass(frozen=True)
class Event:
    """`offset_hours` counts from kick-off, or from the current time on an upcoming fixture."""

    offset_hours: float


@dataclass(frozen=True)
class AvailabilityChange(Event):
    attendee: UserSeed
    availability: Availability


@dataclass(frozen=True)
class PaymentChange(Event):
    attendee: UserSeed | GuestName
    payment: PaymentState


@dataclass(frozen=True)
class ReminderToOne(Event):
    attendee: UserSeed


class ReminderToAll(Event):
    pass


@dataclass(frozen=True)
class FeeChange(Event):
    fee_pence: int


@dataclass(frozen=True)
class VenueChange(Event):
    venue: Venue


class Cancellation(Event):
    pass


@dataclass(frozen=True, kw_only=True)
class FixtureSeed:
    """A fixture's initial rows, and the `events` that change them.

    Guests start as in and unpaid. A member who is in no list is in, and pays in advance.
    """

    venue: Venue | None = None
    notes: str = ""
    out: Sequence[UserSeed] = ()
    pending: Sequence[UserSeed] = ()
    unpaid: Sequence[UserSeed] = ()
    guests: Sequence[GuestName] = ()
    events: Sequence[Event] = ()


@dataclass(frozen=True, kw_only=True)
class SquadSeed:
    name: str
    sport: str
    invite_code: str
    organiser: UserSeed
    players: Sequence[UserSeed]
    payment_details: PaymentDetailsRequest
    venue: Venue
    weekday: Weekday
    kickoff_time: time
    duration_min: int = 60
    fee_pence: int
    capacity: int | None = None
    # Week 0 is the next fixture, and -1 the previous one. An omitted week has the defaults.
    fixtures_by_week: Mapping[int, FixtureSeed]

    @property
    def members(self) -> list[UserSeed]:
        return [self.organiser, *self.players]
