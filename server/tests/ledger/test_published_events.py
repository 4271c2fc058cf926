from uuid import uuid4

import pytest

from tests.events.frames import build_fixture_event
from tests.recorders import record_events
from tests.requests import put_own_availability


@pytest.mark.parametrize(
    ("method", "path_template", "body"),
    [
        ("PUT", "/fixtures/{fixture.id}/availability", {"availability": "in"}),
        ("POST", "/fixtures/{fixture.id}/claim", None),
        ("POST", "/fixtures/{fixture.id}/guests", {"id": str(uuid4()), "name": "Jay"}),
        ("PUT", "/attendees/{attendee.id}/payment", {"payment": "waived"}),
        ("PUT", "/attendees/{attendee.id}/availability", {"availability": "out"}),
        ("DELETE", "/attendees/{attendee.id}", None),
    ],
)
async def test_write_publishes_fixture_change(
    organiser_client, database_url, fixture, unpaid_attendee, method, path_template, body
):
    path = path_template.format(fixture=fixture, attendee=unpaid_attendee)

    async with record_events(database_url) as events:
        await organiser_client.request(method, path, json=body)

    assert events == [build_fixture_event(fixture)]


async def test_refused_write_publishes_nothing(player_client, database_url, full_fixture):
    async with record_events(database_url) as events:
        await put_own_availability(player_client, full_fixture, "in")

    assert events == []
