from datetime import timedelta

import pytest

from stumpup.jobs import run_due_jobs


@pytest.fixture
async def fixture(factory, fixture):
    """The default fixture, with its first reminder due 48 hours before kick-off."""
    next_reminder_at = fixture.kickoff_at - timedelta(hours=48)
    return await factory.update_row(fixture, next_reminder_at=next_reminder_at)


@pytest.fixture
async def reserved_attendee(organiser_client, unpaid_attendee):
    """An attendee whose payment reminder is in the outbox."""
    await organiser_client.post(f"/fixtures/{unpaid_attendee.fixture_id}/remind")
    return unpaid_attendee


@pytest.fixture
def set_offset_hours(clock, fixture):
    """Set the clock to a number of hours from kick-off."""

    def set_clock(offset_hours):
        clock.frozen_at = fixture.kickoff_at + timedelta(hours=offset_hours)

    return set_clock


@pytest.fixture
def run_jobs_at(context, set_offset_hours):
    async def run_jobs(*offsets_hours):
        for offset_hours in offsets_hours:
            set_offset_hours(offset_hours)
            await run_due_jobs(context)

    return run_jobs


@pytest.fixture
def remind_attendee(organiser_client):
    async def post_reminder(attendee):
        response = await organiser_client.post(f"/attendees/{attendee.id}/remind")
        return response.json()

    return post_reminder


@pytest.fixture
def get_log(organiser_client, fixture):
    async def get_reminder_log():
        response = await organiser_client.get(f"/fixtures/{fixture.id}/reminders")
        return response.json()

    return get_reminder_log
