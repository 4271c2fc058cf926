import pytest

from stumpup.notifications.models import Notification
from tests.recorders import record_events
from tests.requests import put_payment


@pytest.fixture
async def confirmed_attendee(organiser_client, unpaid_attendee):
    (await put_payment(organiser_client, unpaid_attendee, "paid")).raise_for_status()
    return unpaid_attendee


@pytest.mark.parametrize("payment", ["unpaid", "claimed", "waived"])
async def test_leaving_paid_state_deletes_confirmation(
    organiser_client, list_notifications, confirmed_attendee, payment
):
    await put_payment(organiser_client, confirmed_attendee, payment)

    assert await list_notifications() == []


async def test_undo_publishes_inbox_change(
    organiser_client, database_url, player, confirmed_attendee
):
    async with record_events(database_url) as events:
        await put_payment(organiser_client, confirmed_attendee, "unpaid")

    assert {"type": "inbox_changed", "userId": str(player.id)} in events


async def test_changing_paid_amount_keeps_confirmation(
    organiser_client, list_notifications, player, confirmed_attendee
):
    await put_payment(organiser_client, confirmed_attendee, "paid", 600)

    assert await list_notifications() == [("payment_confirmed", player.id)]


async def test_undo_keeps_confirmation_of_other_player(
    organiser_client, list_notifications, factory, fixture, player, confirmed_attendee
):
    other_attendee = await factory.create_attendee(fixture)
    await put_payment(organiser_client, other_attendee, "paid")

    await put_payment(organiser_client, other_attendee, "unpaid")

    assert await list_notifications() == [("payment_confirmed", player.id)]


async def test_undo_keeps_confirmation_of_other_fixture(
    organiser_client, factory, squad, player, confirmed_attendee
):
    other_fixture = await factory.create_fixture(squad)
    await put_payment(organiser_client, await factory.get_attendee(other_fixture, player), "paid")

    await put_payment(organiser_client, confirmed_attendee, "unpaid")

    assert [row.fixture_id for row in await factory.list_rows(Notification)] == [other_fixture.id]


async def test_undo_keeps_notification_of_other_kind(
    organiser_client, list_notifications, player, claimed_attendee
):
    await put_payment(organiser_client, claimed_attendee, "unpaid")
    await put_payment(organiser_client, claimed_attendee, "paid")

    await put_payment(organiser_client, claimed_attendee, "unpaid")

    assert await list_notifications() == [("payment_not_received", player.id)]
