"""Builds the iCalendar file of a fixture."""

from datetime import datetime

from icalendar import STATUS, Calendar, Event

from stumpup.fixtures.models import Fixture
from stumpup.formatting import format_fee
from stumpup.squads.models import Squad

PRODUCT_ID = "-//Stump Up//Fixtures//EN"


def build_calendar_file(squad: Squad, fixture: Fixture, now: datetime) -> bytes:
    """Omits the guest URL, which would show the payment details to anyone sharing the calendar."""
    event = Event.new(
        uid=fixture.id,
        stamp=now,
        start=fixture.kickoff_at,
        end=fixture.ends_at,
        summary=squad.name,
        location=", ".join(filter(None, [fixture.venue_name, fixture.venue_address])),
        description=f"Fee: {format_fee(fixture.fee_pence)}\n\n{fixture.notes}".strip(),
        status=STATUS.CANCELLED if fixture.cancelled_at else STATUS.CONFIRMED,
    )
    if fixture.lat is not None and fixture.lng is not None:
        event.add("geo", (fixture.lat, fixture.lng))
    calendar = Calendar(version="2.0", prodid=PRODUCT_ID)
    calendar.add_component(event)
    content: bytes = calendar.to_ical()
    return content
