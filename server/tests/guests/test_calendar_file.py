from datetime import UTC, datetime

import pytest
from icalendar import Calendar


@pytest.fixture
def get_calendar(anonymous_client, guest_path):
    async def get_calendar_response():
        return (await anonymous_client.get(f"{guest_path}/calendar.ics")).raise_for_status()

    return get_calendar_response


def parse_event(response):
    [event] = Calendar.from_ical(response.content).events
    return event


async def test_file_has_calendar_media_type(get_calendar):
    assert (await get_calendar()).headers["Content-Type"] == "text/calendar; charset=utf-8"


async def test_file_starts_with_required_properties(get_calendar):
    assert (await get_calendar()).text.startswith("BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:")


async def test_summer_kickoff_after_midnight_is_written_in_utc(get_calendar, factory, fixture):
    await factory.update_row(fixture, kickoff_at=datetime.fromisoformat("2027-07-01T00:30+01:00"))

    assert "DTSTART:20270630T233000Z\r\n" in (await get_calendar()).text


async def test_event_ends_after_fixture_duration(get_calendar, factory, fixture):
    await factory.update_row(fixture, duration_min=90)

    assert parse_event(await get_calendar()).end == datetime(2027, 1, 14, 20, 30, tzinfo=UTC)


async def test_address_punctuation_is_escaped(get_calendar, factory, fixture):
    await factory.update_row(fixture, venue_address="Pitch 2, Mill Lane; Leeds")

    response = await get_calendar()

    assert r"LOCATION:Kirkstall Sports Hub\, Pitch 2\, Mill Lane\; Leeds" in response.text


async def test_summary_is_literal_squad_name(get_calendar, factory, squad):
    await factory.update_row(squad, name="Siân's <b>A&B</b> ⚽")

    assert parse_event(await get_calendar()).summary == "Siân's <b>A&B</b> ⚽"


async def test_description_has_fee_and_multiline_notes(get_calendar, factory, fixture):
    notes = "Bring bibs\nEND:VEVENT\n" + "⚽" * 60
    await factory.update_row(fixture, notes=notes)

    assert parse_event(await get_calendar()).description == f"Fee: £5.00\n\n{notes}"


async def test_uid_is_fixture_id(get_calendar, fixture):
    assert parse_event(await get_calendar()).uid == str(fixture.id)


async def test_event_has_venue_coordinates(get_calendar, factory, fixture):
    await factory.update_row(fixture, lat=53.8155, lng=-1.6017)

    assert "GEO:53.8155;-1.6017\r\n" in (await get_calendar()).text


async def test_cancelled_fixture_has_cancelled_status(get_calendar, factory, fixture):
    await factory.update_row(fixture, cancelled_at=factory.now)

    assert "STATUS:CANCELLED\r\n" in (await get_calendar()).text


async def test_file_gives_no_access_to_payment_details(get_calendar, fixture):
    response = await get_calendar()

    assert not any(secret in response.text for secret in ["01234567", fixture.guest_token])
