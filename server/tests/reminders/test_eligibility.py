import pytest

from stumpup.ledger.models import Availability, PaymentState
from stumpup.reminders.models import Reminder
from stumpup.squads.models import Membership
from tests.requests import get_error


@pytest.fixture
def get_reminder_kind(remind_attendee, factory):
    """Remind an attendee, and return the kind that was logged, or None if nothing was."""

    async def remind_and_get_kind(attendee):
        await remind_attendee(attendee)
        reminders = await factory.list_rows(Reminder)
        return reminders[0].kind if reminders else None

    return remind_and_get_kind


async def test_ineligible_attendee_is_refused(organiser_client, pending_attendee, factory):
    await factory.update_row(pending_attendee, availability=Availability.OUT)

    response = await organiser_client.post(f"/attendees/{pending_attendee.id}/remind")

    assert get_error(response) == (409, "reminder_not_eligible")


@pytest.mark.parametrize(
    ("availability", "payment", "expected_kind"),
    [
        (Availability.IN, PaymentState.UNPAID, "payment"),
        (Availability.IN, PaymentState.CLAIMED, None),
        (Availability.IN, PaymentState.PAID, None),
        (Availability.IN, PaymentState.WAIVED, None),
        (Availability.PENDING, PaymentState.UNPAID, "availability"),
        (Availability.PENDING, PaymentState.PAID, "availability"),
        (Availability.OUT, PaymentState.UNPAID, None),
    ],
)
async def test_kind_follows_availability_and_payment(
    get_reminder_kind, pending_attendee, factory, availability, payment, expected_kind
):
    await factory.update_row(pending_attendee, availability=availability, payment=payment)

    assert await get_reminder_kind(pending_attendee) == expected_kind


async def test_guest_is_not_eligible(get_reminder_kind, factory, fixture):
    guest = await factory.create_guest(fixture, availability=Availability.IN)

    assert await get_reminder_kind(guest) is None


async def test_organiser_is_not_eligible(get_reminder_kind, factory, fixture, organiser):
    attendee = await factory.get_attendee(fixture, organiser)

    assert await get_reminder_kind(attendee) is None


async def test_removed_member_is_not_eligible(get_reminder_kind, factory, unpaid_attendee):
    [membership] = await factory.list_rows(Membership, id=unpaid_attendee.membership_id)
    await factory.update_row(membership, removed_at=factory.now)

    assert await get_reminder_kind(unpaid_attendee) is None


async def test_cancelled_fixture_has_no_reminders(
    get_reminder_kind, factory, fixture, unpaid_attendee
):
    await factory.update_row(fixture, cancelled_at=factory.now)

    assert await get_reminder_kind(unpaid_attendee) is None


async def test_free_fixture_has_no_payment_reminders(
    get_reminder_kind, factory, fixture, unpaid_attendee
):
    await factory.update_row(fixture, fee_pence=0)

    assert await get_reminder_kind(unpaid_attendee) is None


@pytest.mark.usefixtures("squad")
async def test_squad_without_payment_details_has_no_payment_reminders(
    get_reminder_kind, factory, organiser
):
    fixture = await factory.create_fixture(await factory.create_squad(organiser))
    attendee = await factory.create_attendee(fixture, availability=Availability.IN)

    assert await get_reminder_kind(attendee) is None


@pytest.mark.parametrize(("capacity", "expected_kind"), [(2, None), (3, "availability")])
async def test_availability_reminder_needs_spare_capacity(
    get_reminder_kind, factory, fixture, pending_attendee, capacity, expected_kind
):
    await factory.update_row(fixture, capacity=capacity)
    await factory.create_attendee(fixture, availability=Availability.IN)
    await factory.create_guest(fixture, availability=Availability.IN)

    assert await get_reminder_kind(pending_attendee) == expected_kind


async def test_availability_reminders_end_at_kickoff(
    get_reminder_kind, set_offset_hours, pending_attendee
):
    set_offset_hours(0)

    assert await get_reminder_kind(pending_attendee) is None


async def test_manual_payment_reminder_works_after_schedule_ends(
    get_reminder_kind, set_offset_hours, unpaid_attendee
):
    set_offset_hours(200)

    assert await get_reminder_kind(unpaid_attendee) == "payment"
