"""Builds the titles and bodies that serve as both inbox text and push text."""

from collections.abc import Collection
from datetime import datetime
from functools import lru_cache
from typing import NamedTuple

from stumpup.fixtures.models import Fixture
from stumpup.formatting import format_date, format_date_time, format_fee, format_pence
from stumpup.ledger.models import Attendee
from stumpup.notifications.models import NotificationKind
from stumpup.reminders.models import ReminderKind


class Message(NamedTuple):
    kind: NotificationKind
    title: str
    body: str


def format_date_body(squad_name: str, kickoff_at: datetime) -> str:
    return f"{squad_name} · {format_date(kickoff_at)}"


def format_details_body(squad_name: str, kickoff_at: datetime, fee_pence: int) -> str:
    return f"{squad_name} · {format_date_time(kickoff_at)} · {format_fee(fee_pence)}"


def format_payment_body(squad_name: str, fixture: Fixture, attendee: Attendee) -> str:
    amount_pence = attendee.payment_amount_pence
    amount = format_pence(fixture.fee_pence if amount_pence is None else amount_pence)
    return f"{squad_name} · {amount} for {format_date(fixture.kickoff_at)}"


# The scheduler asks for the same message once per recipient of a fixture.
@lru_cache
def build_reminder_message(
    kind: ReminderKind, squad_name: str, kickoff_at: datetime, fee_pence: int
) -> Message:
    if kind is ReminderKind.PAYMENT:
        return Message(
            NotificationKind.PAYMENT_REMINDER,
            f"{format_pence(fee_pence)} to pay",
            format_date_body(squad_name, kickoff_at),
        )
    return Message(
        NotificationKind.AVAILABILITY_REMINDER,
        "Are you playing?",
        format_details_body(squad_name, kickoff_at, fee_pence),
    )


def build_change_message(
    squad_name: str, fixture: Fixture, changed_fields: Collection[str]
) -> Message | None:
    """Return None unless `changed_fields` includes the kick-off, the venue or the fee."""
    changes = []
    if "kickoff_at" in changed_fields:
        changes.append(f"Kick-off moved to {format_date_time(fixture.kickoff_at)}")
    if "venue_name" in changed_fields:
        changes.append(f"Venue changed to {fixture.venue_name}")
    elif "venue_address" in changed_fields:
        changes.append(f"New address for {fixture.venue_name}")
    if "fee_pence" in changed_fields:
        fee = format_pence(fixture.fee_pence)
        changes.append(f"Fee changed to {fee}" if fixture.fee_pence else "Now free to play")
    if not changes:
        return None
    body = format_date_body(squad_name, fixture.kickoff_at)
    if len(changes) == 1:
        return Message(NotificationKind.FIXTURE_CHANGED, changes[0], body)
    return Message(
        NotificationKind.FIXTURE_CHANGED, "Fixture changed", " · ".join([body, *changes])
    )
