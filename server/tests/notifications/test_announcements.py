from uuid import uuid4

import pytest

from stumpup.ledger.models import Availability
from stumpup.notifications import announcements
from stumpup.notifications.delivery import deliver_notifications
from stumpup.notifications.models import Notification
from stumpup.squads.models import Membership
from tests.delivery_helpers import commit_call

PAYMENT_ANNOUNCEMENTS = [
    announcements.notify_payment_claimed,
    announcements.notify_payment_confirmed,
    announcements.notify_payment_not_received,
]


@pytest.fixture
def create_notifications(context, factory, squad, fixture):
    async def announce_and_list_notifications(notify, *args, **kwargs):
        await commit_call(context, notify, squad, fixture, *args, **kwargs)
        return await factory.list_rows(Notification)

    return announce_and_list_notifications


def get_user_ids(notifications):
    return {notification.user_id for notification in notifications}


async def test_invitation_names_squad_date_and_fee(create_notifications):
    [notification] = await create_notifications(announcements.notify_invitation)

    assert notification.body == "Thursday Fives · Thu 14 Jan, 19:00 · £5.00"


async def test_announcement_reaches_only_active_players(
    create_notifications, factory, fixture, player
):
    await factory.create_guest(fixture)
    await factory.create_attendee(fixture, removed_at=factory.now)
    former_member_row = await factory.create_attendee(fixture)
    [membership] = await factory.list_rows(Membership, id=former_member_row.membership_id)
    await factory.update_row(membership, removed_at=factory.now)

    notifications = await create_notifications(announcements.notify_fixture_cancelled)

    assert get_user_ids(notifications) == {player.id}


async def test_announcement_ignores_guard(create_notifications, factory, pending_attendee, player):
    await factory.update_row(pending_attendee, last_reminded_at=factory.now)

    notifications = await create_notifications(announcements.notify_fixture_cancelled)

    assert get_user_ids(notifications) == {player.id}


@pytest.mark.usefixtures("invitation")
async def test_announcement_does_not_start_guard(context, factory, pending_attendee):
    await deliver_notifications(context)

    assert (await factory.reload_row(pending_attendee)).last_reminded_at is None


@pytest.mark.parametrize(
    ("changed_fields", "expected_titles"),
    [
        (["kickoff_at"], ["Kick-off moved to Thu 14 Jan, 19:00"]),
        (["fee_pence", "notes"], ["Fee changed to £5.00"]),
        (["venue_name", "venue_address"], ["Venue changed to Kirkstall Sports Hub"]),
        (["venue_address"], ["New address for Kirkstall Sports Hub"]),
        (["kickoff_at", "fee_pence"], ["Fixture changed"]),
        (["notes", "capacity", "duration_min", "lat", "lng"], []),
    ],
)
async def test_change_title_names_what_changed(
    create_notifications, changed_fields, expected_titles
):
    notifications = await create_notifications(announcements.notify_fixture_changed, changed_fields)

    assert [notification.title for notification in notifications] == expected_titles


async def test_body_lists_several_changes(create_notifications, fixture):
    fixture.fee_pence = 0

    [notification] = await create_notifications(
        announcements.notify_fixture_changed, ["venue_name", "fee_pence"]
    )

    assert notification.body == (
        "Thursday Fives · Thu 14 Jan · Venue changed to Kirkstall Sports Hub · Now free to play"
    )


async def test_place_available_reaches_organiser_and_pending_players(
    create_notifications, factory, fixture, organiser, player
):
    await factory.create_attendee(fixture, availability=Availability.IN)
    await factory.create_attendee(fixture, availability=Availability.OUT)

    notifications = await create_notifications(
        announcements.notify_place_available, actor_user_id=uuid4()
    )

    assert get_user_ids(notifications) == {organiser.id, player.id}


async def test_place_available_skips_actor(create_notifications, organiser, player):
    notifications = await create_notifications(
        announcements.notify_place_available, actor_user_id=organiser.id
    )

    assert get_user_ids(notifications) == {player.id}


async def test_claim_reaches_organiser(create_notifications, unpaid_attendee, organiser):
    [row] = await create_notifications(announcements.notify_payment_claimed, unpaid_attendee)

    assert (row.user_id, row.title) == (organiser.id, "Dan Hughes says they've paid")


async def test_guest_claim_names_guest(create_notifications, factory, fixture):
    guest = await factory.create_guest(fixture, "<b>A&B</b>")

    [notification] = await create_notifications(announcements.notify_payment_claimed, guest)

    assert notification.title == "<b>A&B</b> says they've paid"


async def test_claim_is_deleted_with_claimant_account(
    create_notifications, unpaid_attendee, player_client, factory
):
    await create_notifications(announcements.notify_payment_claimed, unpaid_attendee)

    await player_client.delete("/me")

    assert await factory.list_rows(Notification) == []


@pytest.mark.parametrize(
    "notify", [announcements.notify_payment_confirmed, announcements.notify_payment_not_received]
)
async def test_payment_decision_reaches_only_its_player(
    create_notifications, factory, fixture, unpaid_attendee, player, notify
):
    await factory.create_attendee(fixture)

    notifications = await create_notifications(notify, unpaid_attendee)

    assert get_user_ids(notifications) == {player.id}


async def test_confirmation_names_paid_amount(create_notifications, unpaid_attendee):
    unpaid_attendee.payment_amount_pence = 450

    [row] = await create_notifications(announcements.notify_payment_confirmed, unpaid_attendee)

    assert row.body == "Thursday Fives · £4.50 for Thu 14 Jan"


@pytest.mark.parametrize("notify", PAYMENT_ANNOUNCEMENTS)
async def test_organiser_is_not_notified_of_own_payment(
    create_notifications, factory, fixture, organiser, notify
):
    attendee = await factory.get_attendee(fixture, organiser)

    assert await create_notifications(notify, attendee) == []
