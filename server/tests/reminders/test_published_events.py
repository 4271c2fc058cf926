import pytest

from stumpup.notifications.delivery import deliver_notifications
from stumpup.reminders.scheduler import reserve_due_reminders
from tests.delivery_helpers import PERMANENT_REFUSAL
from tests.events.frames import build_fixture_event
from tests.recorders import record_events


@pytest.fixture
def fixture_event(fixture):
    return build_fixture_event(fixture)


@pytest.fixture
def inbox_event(player):
    return {"type": "inbox_changed", "userId": str(player.id)}


async def test_reservation_refreshes_inbox_and_ledger(
    context, database_url, set_offset_hours, inbox_event, fixture_event
):
    set_offset_hours(-48)

    async with record_events(database_url) as events:
        await reserve_due_reminders(context)

    assert events == [inbox_event, fixture_event]


@pytest.mark.usefixtures("reserved_attendee")
async def test_sent_reminder_refreshes_ledger(context, database_url, fixture_event):
    async with record_events(database_url) as events:
        await deliver_notifications(context)

    assert events == [fixture_event]


@pytest.mark.usefixtures("reserved_attendee")
async def test_failed_reminder_refreshes_ledger_and_inbox(
    context, database_url, mailbox, inbox_event, fixture_event
):
    mailbox.refusal = PERMANENT_REFUSAL

    async with record_events(database_url) as events:
        await deliver_notifications(context)

    assert events == [fixture_event, inbox_event]


@pytest.mark.usefixtures("reserved_attendee")
async def test_reading_reminder_refreshes_inbox(player_client, database_url, inbox_event):
    async with record_events(database_url) as events:
        await player_client.post("/notifications/read")

    assert events == [inbox_event]
