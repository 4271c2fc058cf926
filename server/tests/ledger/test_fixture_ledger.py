from datetime import timedelta

from stumpup.schemas import serialize_timestamp
from stumpup.squads.models import PaymentDetails


async def test_member_row_has_every_field(find_ledger_row, unpaid_attendee, player):
    assert await find_ledger_row(unpaid_attendee) == {
        "id": str(unpaid_attendee.id),
        "userId": str(player.id),
        "name": "Dan Hughes",
        "isGuest": False,
        "isRemoved": False,
        "reference": "FIVES DAN H",
        "availability": "in",
        "payment": "unpaid",
        "paymentAmountPence": None,
        "paidAt": None,
        "owedPence": 500,
        "refundDuePence": 0,
        "canBeReminded": True,
        "reminderKind": "payment",
        "reminderCount": 0,
        "lastRemindedAt": None,
        "reminderAvailableAt": None,
    }


async def test_rows_are_sorted_by_availability_then_name(get_ledger, factory, fixture):
    for name, availability in [("Abe", "out"), ("Zoe", "in"), ("bea", "pending"), ("Yan", "in")]:
        await factory.create_guest(fixture, name, availability=availability)

    names = [row["name"] for row in (await get_ledger())["attendees"]]

    assert names == ["Yan", "Zoe", "Alex Doyle", "bea", "Dan Hughes", "Abe"]


async def test_rows_with_same_name_are_sorted_by_id(get_ledger, factory, fixture):
    guests = [await factory.create_guest(fixture, "Jay") for _ in range(5)]

    guest_ids = [row["id"] for row in (await get_ledger())["attendees"] if row["isGuest"]]

    assert guest_ids == sorted(str(guest.id) for guest in guests)


async def test_rows_of_other_fixtures_are_excluded(find_ledger_row, factory, squad):
    guest = await factory.create_guest(await factory.create_fixture(squad))

    assert await find_ledger_row(guest) is None


async def test_ledger_has_guest_url(get_ledger, fixture):
    assert (await get_ledger())["guestUrl"] == f"https://stumpup.example/g/{fixture.guest_token}"


async def test_ledger_has_next_reminder_time(get_ledger, factory, fixture):
    due_at = fixture.kickoff_at - timedelta(hours=48)
    await factory.update_row(fixture, next_reminder_at=due_at)

    assert (await get_ledger())["nextReminderAt"] == serialize_timestamp(due_at)


async def test_guest_has_guest_reference(find_ledger_row, factory, fixture):
    row = await find_ledger_row(await factory.create_guest(fixture))

    assert row["reference"] == "FIVES GUEST"


async def test_reference_is_null_without_payment_details(
    find_ledger_row, delete_row, factory, unpaid_attendee
):
    [payment_details] = await factory.list_rows(PaymentDetails)
    await delete_row(payment_details)

    assert (await find_ledger_row(unpaid_attendee))["reference"] is None


async def test_deleted_account_is_listed_as_former_player(
    find_ledger_row, delete_row, paid_attendee, player
):
    await delete_row(player)

    row = await find_ledger_row(paid_attendee)

    assert (row["name"], row["isGuest"]) == ("Former player", False)
    assert (row["userId"], row["reference"]) == (None, None)


async def test_account_deletion_changes_no_total(get_ledger, delete_row, paid_attendee, player):
    await delete_row(player)

    totals = (await get_ledger())["totals"]

    assert totals == {"collectedPence": 500, "expectedPence": 500, "outstandingPence": 0}


async def test_guest_cannot_be_reminded(find_ledger_row, factory, fixture):
    row = await find_ledger_row(await factory.create_guest(fixture, availability="in"))

    assert (row["canBeReminded"], row["reminderKind"]) == (False, None)


async def test_organiser_cannot_be_reminded(find_ledger_row, organiser_attendee):
    row = await find_ledger_row(organiser_attendee)

    assert (row["canBeReminded"], row["reminderKind"]) == (False, None)


async def test_pending_row_is_eligible_for_availability_reminder(find_ledger_row, pending_attendee):
    assert (await find_ledger_row(pending_attendee))["reminderKind"] == "availability"


async def test_row_inside_guard_has_guard_expiry(find_ledger_row, factory, unpaid_attendee):
    await factory.update_row(unpaid_attendee, last_reminded_at=factory.now - timedelta(hours=3))

    row = await find_ledger_row(unpaid_attendee)

    assert row["reminderAvailableAt"] == serialize_timestamp(factory.now + timedelta(hours=9))


async def test_guard_expiry_is_null_after_exactly_12_hours(
    find_ledger_row, factory, unpaid_attendee
):
    await factory.update_row(unpaid_attendee, last_reminded_at=factory.now - timedelta(hours=12))

    assert (await find_ledger_row(unpaid_attendee))["reminderAvailableAt"] is None
